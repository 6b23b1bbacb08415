import { whenWords } from '../../../functions/shared/arming.js';
import { episodeId, HAZARDS } from '../../../functions/shared/detectors.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { alertNamesHome, homeIdOf, homeName as nameOfHome } from '../../../functions/shared/homes.js';
import { alarmSchema, CAUSES, INCIDENT_KINDS } from '../../../functions/shared/incidents.js';
import { lagosMoment } from '../../../functions/shared/time.js';

export const incidentRoute = (id) => `/incident/${id}`;

export const alarmTitle = ({ kind }) => INCIDENT_KINDS[kind].title;

export const sourceName = ({ name, homeName }) => (homeName ? `${name} at ${homeName}` : name);

export function alertTimes({ since, lostAt, test, trigger, happenedAt }, now) {
    const began = trigger
        ? `${CAUSES[trigger].title} ${whenWords(happenedAt, now)}`
        : `${test ? 'Tested' : 'Alarm'} at ${lagosMoment(since, now)}`;
    return lostAt ? `${began}, contact lost ${lagosMoment(lostAt, now)}` : began;
}

export const contactLostAt = (device) => (device.online || reportsAlarmsOnly(device) ? null : device.lastSeenAt);

/**
 * Builds an alarm from a detector and its `episode`, the count of its alarms. In format 1, pushes and stored alarms
 * named only those, and no incident.
 */
export function alarmOfEpisode({ deviceId, kind: deviceKind, name, place, episode, since }) {
    const first = { incidentId: episodeId(deviceId, episode), kind: HAZARDS[deviceKind], round: 1, ring: 1 };
    return { ...first, since, deviceId, deviceKind, name, place };
}

/** The alarm that a push's data carries, if it carries one. */
export const alarmOfPush = (data) =>
    data.level === 'alarm' ? alarmSchema.safeParse(data.incidentId ? data : alarmOfEpisode(data)).data : undefined;

/** The alarm that a detector's own document tells of, or null. */
export function standingAlarm(device, homes = []) {
    if (device.detector?.status !== 'alarm') return null;
    const { incidentId, episode, alarmSince: since } = device.detector;
    const alarm = alarmOfEpisode({ ...device, deviceId: device.id, episode, since });
    // The device's document may reach the phone before the incident and ring first, so it names the home as the
    // incident will.
    const home = homes.find(({ id }) => id === homeIdOf(device));
    const needsName = home && alertNamesHome(home, homes.length);
    return {
        ...alarm,
        homeName: needsName ? nameOfHome(home) : '',
        incidentId: incidentId ?? alarm.incidentId,
        lostAt: contactLostAt(device),
    };
}
