import {
    acknowledge,
    ask,
    followTiming,
    isOnOffer,
    itemOf,
    markUsed,
    offerOf,
    passTime,
    statusOf,
} from './pinRules.js';
import { readPins, savePins, unsealPin } from './pinTable.js';
import { findDevice } from '../../records/devices.js';
import { doubtEndsAt, isKnownShut, isOffTheLock, nextOpening } from '../../shared/locks.js';
import { SECOND_MS } from '../../shared/time.js';
import { nextRevision } from '../devices/requests.js';
import { emit } from '../notifications/emit.js';

// If the lock takes longer than this over a new PIN, its owner has probably stopped watching.
const OWNER_WAITS_MS = 10 * SECOND_MS;

export function askLock(tx, device, pin, state) {
    const asked = ask(pin, { state, rev: nextRevision(tx, device) }, tx.now);
    // A bridge may put the PIN on the lock, and lose power before it can say when that must come off.
    const isInBridgesHands = device.via && device.online && state === 'active' && !pin.removeAt;
    return isInBridgesHands ? followTiming(asked, { removeAt: nextOpening(pin, tx.now)?.to }) : asked;
}

export async function desiredPins(tx, device) {
    if (device.lock.offerCount === 0) return [];
    const offers = (await readPins(tx, device)).filter(isOnOffer).map((pin) => offerOf(pin, unsealPin));
    // In the order asked, so that a revoke frees its slot before a retried PIN needs it.
    return offers.sort((one, other) => one.rev - other.rev);
}

const isGuestEntry = ({ result, passwordId }) => result === 'success' && passwordId;

export const mentionsPins = ({ acks, events, state, timedPins }) =>
    Boolean(timedPins) || acks.length > 0 || state.usedPins?.length > 0 || events.some(isGuestEntry);

/** Takes in a lock's answers, and the one-time PINs that it has used up. A use counts even in an overtaken report. */
export async function applyPinReport(tx, device, { acks, state, timedPins, fresh, fellSilent }, entries) {
    function withUse(pin) {
        const entry = entries.find((each) => isGuestEntry(each) && each.passwordId === pin.id);
        if (!entry && !state.usedPins?.includes(pin.id)) return pin;
        return markUsed(pin, entry && !entry.clockWrong ? entry.at : null, () => nextRevision(tx, device), tx.now);
    }
    const withAnswers = (pin) =>
        acks.filter(({ item }) => item === itemOf(pin.id)).reduce((next, ack) => acknowledge(next, ack, tx.now), pin);
    const entryOf = (pin) => timedPins.find(({ id }) => id === pin.id);
    const withTiming = (pin) => (timedPins && (fresh || fellSilent) ? followTiming(pin, entryOf(pin)) : pin);
    const before = await readPins(tx, device);
    const pins = before.map(withUse).map(withTiming).map(withAnswers);
    await savePins(tx, device, pins);

    const isNew = (pin, index) => !before[index].confirmed && statusOf(pin) === 'active' && pin.validTo > tx.now;
    for (const { id, deviceId, name, createdAt } of pins.filter(isNew)) {
        if (tx.now - createdAt > OWNER_WAITS_MS)
            await emit(tx, device, 'pinSaved', { deviceId, passwordId: id, guestName: name });
    }
}

export async function pinsDue(tx, ids) {
    const device = await findDevice(tx, ids);
    if (!device) return;
    const aged = (pin) => passTime(pin, () => nextRevision(tx, device), tx.now);
    await savePins(tx, device, (await readPins(tx, device)).map(aged));
}

/** The guests whose PINs may open the door, now or later. */
export async function workingPinNames(tx, device) {
    const mayWork = (pin) => doubtEndsAt(pin) > tx.now && !isKnownShut(pin) && !isOffTheLock(pin);
    return (await readPins(tx, device)).filter(mayWork).map((pin) => pin.name);
}
