import { z } from 'zod';

import { eventsSchema, logEvents, stampSchema } from './accessLog.js';
import { NO_WRONG_ENTRIES } from './doorRules.js';
import { applyPinAcks, desiredPins, revokeAllPins, unconfirmedPinNames } from './pinSync.js';
import { summaryOf, tablePath, updateLock } from './pinTable.js';
import { refuseUnlock } from './unlockRequests.js';
import { LOCK_KINDS, pinLengthOf } from '../../shared/locks.js';
import { emit } from '../notifications/emit.js';

function onClaim(tx, device) {
    const quietDoor = { bolt: null, wrongEntries: NO_WRONG_ENTRIES, refusedUnlock: null };
    updateLock(tx, device, { ...quietDoor, pinLength: pinLengthOf(device.model), ...summaryOf([]) });
}

async function applyBolt(tx, device, bolt) {
    updateLock(tx, device, { bolt });
    if (bolt === 'jammed' && device.lock.bolt !== 'jammed') await emit(tx, device, 'lockJammed');
}

async function onReport(tx, device, { fresh, state, events, acks, unlockRequest }) {
    if (fresh) await applyBolt(tx, device, state.bolt);
    await logEvents(tx, device, events);
    await applyPinAcks(tx, device, acks);
    if (unlockRequest) await refuseUnlock(tx, device, unlockRequest);
}

async function windDown(tx, device) {
    await revokeAllPins(tx, device);
    return unconfirmedPinNames(tx, device);
}

export const lockFamily = {
    kinds: LOCK_KINDS,
    stateFields: { bolt: z.enum(['locked', 'unlocked', 'jammed']) },
    reportFields: { events: eventsSchema, unlockRequest: stampSchema.omit({ at: true }).optional() },
    reads: (device, report) => (!report || report.acks.length > 0 ? [tablePath(device)] : []),
    desired: desiredPins,
    onClaim,
    onReport,
    windDown,
};
