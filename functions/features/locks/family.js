import { z } from 'zod';

import { eventsSchema, logEvents, stampSchema } from './accessLog.js';
import { NO_WRONG_ENTRIES } from './doorRules.js';
import { applyPinReport, desiredPins, mentionsPins, revokeAllPins, unconfirmedPinNames } from './pinSync.js';
import { summaryOf, tablePath, updateLock } from './pinTable.js';
import { refuseUnlock } from './unlockRequests.js';
import { emit } from '../notifications/emit.js';
import { idSchema } from '../../shared/fields.js';
import { LOCK_KINDS, MAX_GUEST_PINS, pinLengthOf } from '../../shared/locks.js';

function onClaim(tx, device) {
    const quietDoor = { bolt: null, wrongEntries: NO_WRONG_ENTRIES, refusedUnlock: null };
    updateLock(tx, device, { ...quietDoor, pinLength: pinLengthOf(device.model), ...summaryOf([]) });
}

async function applyBolt(tx, device, bolt) {
    updateLock(tx, device, { bolt });
    if (bolt === 'jammed' && device.lock.bolt !== 'jammed') await emit(tx, device, 'lockJammed');
}

async function onReport(tx, device, report) {
    const { fresh, state, events, unlockRequest } = report;
    if (fresh) await applyBolt(tx, device, state.bolt);
    const entries = await logEvents(tx, device, events);
    if (mentionsPins(report)) await applyPinReport(tx, device, report, entries);
    if (unlockRequest) await refuseUnlock(tx, device, unlockRequest);
}

async function windDown(tx, device) {
    await revokeAllPins(tx, device);
    return unconfirmedPinNames(tx, device);
}

export const lockFamily = {
    kinds: LOCK_KINDS,
    stateFields: {
        bolt: z.enum(['locked', 'unlocked', 'jammed']),
        usedPins: z.array(idSchema).max(MAX_GUEST_PINS).optional(),
    },
    reportFields: { events: eventsSchema, unlockRequest: stampSchema.omit({ at: true }).optional() },
    reads: (device, report) => (!report || mentionsPins(report) ? [tablePath(device)] : []),
    desired: desiredPins,
    onClaim,
    onReport,
    windDown,
};
