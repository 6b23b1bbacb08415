/** A code by SMS proves only who holds the SIM. Where there is a safety PIN, a phone is trusted once it has given it. */
import { listPhones, makeRoomForPhone, otherPhones, savePhone } from './records.js';
import { emitForAccount } from '../notifications/emit.js';

/** Tells of something that one phone did. Its push goes to every trusted phone but that one. */
export const tellOthers = (tx, { uid, phoneId }, type, data) =>
    emitForAccount(tx, uid, type, { ...data, phoneId }, { exceptPhoneId: phoneId });

/** Gives whether the new phone is trusted. */
export async function addPhone(tx, { uid, vault, phoneId }, name) {
    const trusted = !vault.safetyPinHash;
    const others = await listPhones(tx, uid);
    await makeRoomForPhone(tx, uid, others, { trusted });
    savePhone(tx, uid, phoneId, { name, signedInAt: tx.now, trusted, pinResetAt: null, pushToken: null });
    if (others.length > 0) await tellOthers(tx, { uid, phoneId }, 'phoneSignedIn', { trusted });
    return trusted;
}

export async function trustPhone(tx, caller, eventType = 'phoneTrusted') {
    const others = await otherPhones(tx, caller);
    await makeRoomForPhone(tx, caller.uid, others, { trusted: true });
    savePhone(tx, caller.uid, caller.phoneId, { trusted: true });
    if (others.length > 0) await tellOthers(tx, caller, eventType);
}

/** For the first PIN. Any other phone got in by the code alone, and may be the very reason that a PIN is being set. */
export async function distrustOthers(tx, caller) {
    for (const { id } of await otherPhones(tx, caller)) {
        savePhone(tx, caller.uid, id, { trusted: false, trustLostAt: tx.now });
        await emitForAccount(tx, caller.uid, 'pinNeeded', { phoneId: id }, { phoneId: id });
    }
}
