/** A code by SMS proves only who holds the SIM. Where there is a safety PIN, a phone is trusted once it has given it. */
import { askForPin, signInNotice, tellOthers, TRUSTED_NOTICE } from './notices.js';
import { listPhones, makeRoom, otherPhones, savePhone } from './records.js';
import { newId } from '../../services/secrets.js';

export async function addPhone(tx, { uid, vault }, name) {
    const phoneId = newId();
    const trusted = !vault.safetyPinHash;
    const others = await listPhones(tx, uid);
    await makeRoom(tx, uid, others, { trusted });
    savePhone(tx, uid, phoneId, { name, signedInAt: tx.now, trusted, pinResetAt: null, pushToken: null });
    if (others.length > 0) tellOthers(tx, { uid, phoneId }, signInNotice({ trusted }));
    return { phoneId, trusted };
}

export async function trustPhone(tx, caller, notice = TRUSTED_NOTICE) {
    const others = await otherPhones(tx, caller);
    await makeRoom(tx, caller.uid, others, { trusted: true });
    savePhone(tx, caller.uid, caller.phoneId, { trusted: true });
    if (others.length > 0) tellOthers(tx, caller, notice);
}

/** For the first PIN. Any other phone got in by the code alone, and may be the very reason that a PIN is being set. */
export async function distrustOthers(tx, caller) {
    for (const { id } of await otherPhones(tx, caller)) {
        savePhone(tx, caller.uid, id, { trusted: false });
        askForPin(tx, caller.uid, id);
    }
}
