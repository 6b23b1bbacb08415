import { z } from 'zod';

import { eventsSchema, isAccepted, logEvents, stampSchema } from './accessLog.js';
import { isArrival, noteArrivals, noteLogComplete } from './arrivals.js';
import { NO_WRONG_ENTRIES } from './doorRules.js';
import { announceOwner, notePinsErased } from './handOver.js';
import { forgetKeys, keyHoldersPath } from './keyHolders.js';
import { applyPinReport, desiredPins, mentionsPins, workingPinNames } from './pinSync.js';
import { summaryOf, tablePath, updateLock } from './pinTable.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { idSchema, timeSchema } from '../../shared/fields.js';
import { LOCK_KINDS, MAX_GUEST_PINS, pinLengthOf } from '../../shared/locks.js';
import { comesAfter, hasSameCounters } from '../devices/order.js';
import { askDevice } from '../devices/requests.js';
import { emit } from '../notifications/emit.js';

/** A lock may ask to be opened, as when a visitor rings. The answer is always no, and the owner hears why. */
async function refuseUnlock(tx, device, { fresh, unlockRequest: { boot, seq } }) {
    const last = device.lock.refusedUnlock;
    // In the newest report, counters lower than the last request's mean that the lock has lost count.
    if (fresh ? hasSameCounters({ boot, seq }, last) : !comesAfter({ boot, seq }, last)) return;
    askDevice(tx, device, { item: 'unlockRefused', value: { boot, seq }, lapses: true });
    updateLock(tx, device, { refusedUnlock: { boot, seq, at: tx.now } });
    await emit(tx, device, 'unlockRefused');
}

/**
 * The fields of `device.lock`, of which a lock from format 1 lacks those marked with a star:
 *
 * - `bolt`: "locked", "unlocked" or "jammed", or null until it reports
 * - `pinLength`
 * - `pinCount`, `offerCount`, `doubts`: how many guest PINs it may hold, how many changes to them are waiting for it,
 *   and the `{ name, validTo }` of each guest whom it has failed to shut out
 * - `wrongEntries`: see `doorRules.js`
 * - `refusedUnlock`: the `{ boot, seq, at }` of its last request to be opened
 * - `householdKeys`*: how many fingerprints, cards and household PINs it holds, or null if it does not say
 * - `keysUnchecked`*, `pinsErased`*: notices that the owner has yet to dismiss
 * - `logWantedTo`*, `logKnownTo`*: for somebody who is overdue, the time up to which its log is awaited, and the time up
 *   to which it was last known to be complete
 * - `logKnownFrom`*: for a lock whose entries are lost while its bridge is off, when that complete stretch began
 */
function startAfresh(tx, device) {
    const unheard = { bolt: null, householdKeys: null, wrongEntries: NO_WRONG_ENTRIES, refusedUnlock: null };
    updateLock(tx, device, { ...unheard, pinLength: device.via?.pinLength ?? pinLengthOf(device.model) });
    announceOwner(tx, device);
}

function onClaim(tx, device) {
    startAfresh(tx, device);
    updateLock(tx, device, { ...summaryOf([]), keysUnchecked: true });
}

const forgetKeysOf = (tx, { ownerId, id }) => forgetKeys(tx, ownerId, ({ deviceId }) => deviceId === id);

async function onReset(tx, device) {
    startAfresh(tx, device);
    await notePinsErased(tx, device);
    await forgetKeysOf(tx, device);
}

async function applyBolt(tx, device, bolt) {
    updateLock(tx, device, { bolt });
    if (bolt === 'jammed' && device.lock.bolt !== 'jammed') await emit(tx, device, 'lockJammed');
}

async function onReport(tx, device, report) {
    const { fresh, state, events, unlockRequest } = report;
    if (fresh) await applyBolt(tx, device, state.bolt);
    if (fresh) updateLock(tx, device, { householdKeys: state.householdKeys ?? null });
    const entries = await logEvents(tx, device, report);
    const alreadyTold = await callFamilies(tx, device, 'onKeysAccepted', entries.filter(isAccepted), report);
    await noteArrivals(tx, device, entries, alreadyTold.flat());
    if (mentionsPins(report)) await applyPinReport(tx, device, report, entries);
    if (unlockRequest) await refuseUnlock(tx, device, report);
    if (fresh && events.length === 0) await noteLogComplete(tx, device, report);
}

const reads = (device, report) => [
    ...(!report || mentionsPins(report) ? [tablePath(device)] : []),
    ...(report?.events.some(isArrival) ? [keyHoldersPath(device.ownerId)] : []),
];

/**
 * A guest PIN that a bridge itself puts on the lock and takes off. The bridge sends the whole list when it changes, and
 * with every acknowledgement. `removeAt` is when the PIN must next come off. The bridge moves that on, or drops the
 * entry, only once it has read the lock back. Two minutes after it, the owner is told that the PIN may still open the
 * door. `missing` says that a PIN should be on the lock and is not, and `removeAt` may then be null.
 */
const timedPinSchema = z.object({ id: idSchema, removeAt: timeSchema.nullable(), missing: z.boolean().default(false) });

export const lockFamily = {
    kinds: LOCK_KINDS,
    stateFields: {
        bolt: z.enum(['locked', 'unlocked', 'jammed']),
        usedPins: z.array(idSchema).max(MAX_GUEST_PINS).optional(),
        householdKeys: z.int().min(0).optional(),
    },
    reportFields: {
        events: eventsSchema,
        unlockRequest: stampSchema.omit({ at: true }).optional(),
        timedPins: z.array(timedPinSchema).max(MAX_GUEST_PINS).optional(),
        // For a lock whose entries are lost while its bridge is off, how long the bridge has been listening to it.
        logUnbrokenMs: z.int().min(0).optional(),
    },
    reads,
    desired: desiredPins,
    onClaim,
    onReport,
    onReset,
    onRemove: forgetKeysOf,
    removalRisks: workingPinNames,
};
