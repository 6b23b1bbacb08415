/** Turns each effect of `alarmRules.js` into an event. An alarm's pushes and texts are sent by its incident. */
import { updatePart } from '../../records/devices.js';
import { episodeId, HAZARDS } from '../../shared/detectors.js';
import { newEvent } from '../../shared/events/index.js';
import { CLEAR_FOR_MS } from '../../shared/incidents.js';
import { clear, end, findOpen, join, raise } from '../incidents/lifecycle.js';
import { emit } from '../notifications/emit.js';

const scopeOf = ({ ownerId, id, kind }) => ({ ownerId, kind: HAZARDS[kind], subjectId: id });

const eventOf = (tx, device, type) => newEvent(type, { device, at: tx.now });

async function raiseAlarm(tx, device) {
    // A new episode while the last still stands means that its "clear" was lost. An old alarm must not muffle this one.
    const open = await findOpen(tx, scopeOf(device));
    const isStale = open?.status === 'active' && tx.now - open.activeSince >= CLEAR_FOR_MS;
    if (isStale) await end(tx, open, { ending: 'replaced' });

    const event = eventOf(tx, device, 'detectorAlarm');
    const incident = await raise(tx, scopeOf(device), event, episodeId(device.id, device.detector.episode));
    updatePart(tx, device, 'detector', { incidentId: incident.id });
}

const clearAlarm = (tx, device) => clear(tx, scopeOf(device), eventOf(tx, device, 'detectorNormal'));

/** It has cleared by the time that its push is worded, so that push is a quiet note of an earlier alarm. */
async function raiseLateAlarm(tx, device) {
    await raise(tx, scopeOf(device), eventOf(tx, device, 'lateAlarm'));
    await clearAlarm(tx, device);
}

export const EFFECTS = {
    alarm: raiseAlarm,
    lateAlarm: raiseLateAlarm,
    allClear: clearAlarm,
    fault: (tx, device) => emit(tx, device, 'detectorFault'),
    test: (tx, device) => emit(tx, device, 'detectorTest'),
};

export async function tellOfSilenceInAlarm(tx, device) {
    const data = { incidentId: device.detector.incidentId, since: device.lastSeenAt };
    await join(tx, scopeOf(device), await emit(tx, device, 'silentInAlarm', data));
}
