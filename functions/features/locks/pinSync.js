import { acknowledge, ask, isOnOffer, itemOf, offerOf, passTime } from './pinRules.js';
import { unsealPin } from './pinSecrets.js';
import { readPins, savePins } from './pinTable.js';
import { findDevice } from '../devices/records.js';
import { nextRevision } from '../devices/requests.js';

export const askLock = (tx, device, pin, state) => ask(pin, { state, rev: nextRevision(tx, device) }, tx.now);

export async function desiredPins(tx, device) {
    if (device.lock.offerCount === 0) return [];
    const offers = (await readPins(tx, device)).filter(isOnOffer).map((pin) => offerOf(pin, unsealPin));
    // In the order asked, so that a revoke frees its slot before a retried PIN needs it.
    return offers.sort((one, other) => one.rev - other.rev);
}

export async function applyPinAcks(tx, device, acks) {
    if (acks.length === 0) return;
    const answered = (pin) =>
        acks.filter(({ item }) => item === itemOf(pin.id)).reduce((next, ack) => acknowledge(next, ack, tx.now), pin);
    await savePins(tx, device, (await readPins(tx, device)).map(answered));
}

export async function pinsDue(tx, ids) {
    const device = await findDevice(tx, ids);
    if (!device) return;
    const aged = (pin) => passTime(pin, () => nextRevision(tx, device), tx.now);
    await savePins(tx, device, (await readPins(tx, device)).map(aged));
}

/** Asks a lock that `tx` has read to drop every guest PIN. */
export async function revokeAllPins(tx, device) {
    const revoked = (pin) => (pin.asked.state === 'revoked' ? pin : askLock(tx, device, pin, 'revoked'));
    await savePins(tx, device, (await readPins(tx, device)).map(revoked));
}

/** The guests whose PINs have not expired, and whose revoke the lock has not confirmed. */
export async function unconfirmedPinNames(tx, device) {
    return (await readPins(tx, device)).filter((pin) => pin.validTo > tx.now).map((pin) => pin.name);
}
