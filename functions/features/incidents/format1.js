/**
 * Format 1 had no incidents. A detector held its own ladder in `alarmSeenAt`, `textDueAt` and `neighbourDueAt`, with a
 * job for each deadline. The first report, job or action that touches such a detector moves its alarm into an incident.
 */
import { newPerson, RINGS_IN_A_ROUND, textWaitMs } from './ladder.js';
import { advance, markOpen, newIncident } from './lifecycle.js';
import { findDevice, updateDevice } from '../../records/devices.js';
import { deviceIdOfEpisode, episodeId, HAZARDS } from '../../shared/detectors.js';
import { newEvent } from '../../shared/events/index.js';
import { incidentPath } from '../../shared/incidents.js';
import { peopleToTell } from '../notifications/audience.js';

function personOf(listed, { status, alarmSeenAt, textDueAt, neighbourDueAt }, since) {
    const textAt = listed.hasApp ? textDueAt : neighbourDueAt;
    // A deadline was removed either by its text or by a sighting that came first.
    const texted = textAt === null && (alarmSeenAt ?? Infinity) >= since + textWaitMs(listed);
    const person = { ...newPerson(listed), textAt, texts: Number(texted), owedAllClear: texted && status === 'alarm' };
    if (!listed.hasApp) return person;
    const ringsLeft = textDueAt || neighbourDueAt ? RINGS_IN_A_ROUND - 1 : 0;
    return { ...person, seenRound: alarmSeenAt ? 1 : 0, seenAt: alarmSeenAt, rings: 1, rungAt: since, ringsLeft };
}

function incidentOf(device, audience) {
    const { id, ownerId, kind, detector } = device;
    const { since, endedAt = null } = detector.status === 'alarm' ? { since: detector.alarmSince } : detector.lastAlarm;
    const began = newEvent('detectorAlarm', { device, at: since });
    return {
        ...newIncident({ ownerId, kind: HAZARDS[kind], subjectId: id }, episodeId(id, detector.episode), began),
        status: endedAt ? 'cleared' : 'active',
        clearedAt: endedAt,
        alarmCount: 1,
        round: 1,
        events: endedAt ? [began, newEvent('detectorNormal', { device, at: endedAt })] : [began],
        people: audience.map((listed) => personOf(listed, detector, since)),
    };
}

/** Gives the detector in today's format. */
export async function adoptAlarm(tx, device) {
    if ('incidentId' in device.detector) return device;
    const { alarmSeenAt: _seen, faultToldAt: _told, textDueAt, neighbourDueAt, ...detector } = device.detector;
    const isOpen = detector.status === 'alarm' || textDueAt || neighbourDueAt;
    const incident = isOpen ? incidentOf(device, await peopleToTell(tx, { ownerId: device.ownerId, device })) : null;
    const updated = updateDevice(tx, device, { detector: { ...detector, incidentId: incident?.id ?? null } });
    if (incident) {
        await markOpen(tx, incident, incident.id);
        await advance(tx, incident);
    }
    return updated;
}

async function adoptAlarmOf(tx, ids) {
    const device = await findDevice(tx, ids);
    if (device?.detector) await adoptAlarm(tx, device);
}

/** Gives the incident `id` if that names an alarm from format 1, and otherwise null. */
export async function adoptAlarmById(tx, { ownerId, id }) {
    await adoptAlarmOf(tx, { ownerId, deviceId: deviceIdOfEpisode(id) });
    return tx.get(incidentPath({ ownerId, id }));
}

export const format1Tasks = { 'detectors.textDue': adoptAlarmOf, 'detectors.neighbourDue': adoptAlarmOf };
