import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectIncidents } from './slice.js';
import { alarmOfEpisode, contactLostAt, standingAlarm } from './utils/alarms.js';
import { alarmOf, hasSeen, personIn } from '../../functions/shared/incidents.js';
import { selectUid } from '../../services/session.js';
import { selectDevices, selectDevicesUpdatedAt } from '../devices/slice.js';
import { selectHomes } from '../homes/selectors.js';

// Every heartbeat changes the list of devices, and must not redraw the banner on each open screen.
const sameAlerts = (one, other) =>
    one.length === other.length && one.every((alert, at) => shallowEqual(alert, other[at]));
const STABLE = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: sameAlerts } };

/** Whether a push or a detector tells of an alarm that the list of incidents has yet to catch up with. */
function isNews({ since }, incident, device, listedAt) {
    if (incident) return since > incident.activeSince;
    // If the list of devices is newer than the alarm and lacks its device, the device was removed and the alarm is
    // over.
    return since > ((device ? device.detector?.lastAlarm?.endedAt : listedAt) ?? 0);
}

function findAlarms(incidents, devices, { pushed, sightings }, uid, listedAt, homes) {
    const deviceOf = ({ deviceId }) => devices.find(({ id }) => id === deviceId);
    const active = incidents.filter(({ status }) => status === 'active');
    const alarms = new Map(active.map((incident) => [incident.id, alarmOf(incident, uid)]));

    for (const alarm of [
        ...devices.flatMap((device) => standingAlarm(device, homes) ?? []),
        ...Object.values(pushed),
    ]) {
        const [known, incident] = [alarms.get(alarm.incidentId), incidents.find(({ id }) => id === alarm.incidentId)];
        if (known ? alarm.ring > known.ring : isNews(alarm, incident, deviceOf(alarm), listedAt)) {
            alarms.set(alarm.incidentId, { ...alarm, round: Math.max(alarm.round, incident?.round ?? 0) });
        }
    }
    return [...alarms.values()]
        .map((alarm) => {
            const [device, sighting] = [deviceOf(alarm), sightings[alarm.incidentId]];
            const seen = sighting?.round >= alarm.round;
            const latest = device && { name: device.name, place: device.place, lostAt: contactLostAt(device) };
            return { ...alarm, ...latest, seen, dismissed: seen && sighting.dismissed };
        })
        .sort((one, other) => other.since - one.since);
}

function findTests(devices, { dismissedTests }) {
    return devices
        .filter(({ id, detector }) => detector?.testing && detector.testedAt > (dismissedTests[id] ?? 0))
        .map((device) => {
            const episode = { ...device, deviceId: device.id, episode: 0, since: device.detector.testedAt };
            return { ...alarmOfEpisode(episode), test: true };
        });
}

const selectKept = (state) => state.alarms;

/** Every real alarm, newest first: an `alarmSchema` value with `lostAt`, and `seen` and `dismissed` on this phone. */
export const selectAlarms = createSelector(
    [selectIncidents, selectDevices, selectKept, selectUid, selectDevicesUpdatedAt, selectHomes],
    findAlarms,
    STABLE,
);

export const selectAlarmOfDevice = (state, id) => selectAlarms(state).find(({ deviceId }) => deviceId === id);

const selectTests = createSelector([selectDevices, selectKept], findTests, STABLE);

/** What the alert screen shows. A test gets it only while there is no real alarm. */
export const selectAlerts = (state) => (selectAlarms(state).length > 0 ? selectAlarms(state) : selectTests(state));

export const selectHasOpenAlert = (state) => selectAlerts(state).some((alert) => !alert.dismissed);

export const selectUnreportedSighting = (state) => Object.values(state.alarms.sightings).find((one) => !one.reported);

/** Whether this person has seen the incident's latest round, on this phone or on another. */
export function selectHasSeen(state, incident) {
    const person = personIn(incident, selectUid(state));
    return !person || hasSeen(incident, person) || state.alarms.sightings[incident.id]?.round >= incident.round;
}
