import { z } from 'zod';

import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { safetyPinSchema } from '../../shared/account.js';
import { newEvent } from '../../shared/events/index.js';
import { idSchema } from '../../shared/fields.js';
import { voidPassesOf } from '../cameras/access.js';
import { refuseDuringSos, refuseDuringSosOrCheckIn } from '../contacts/refusals.js';
import { messageOf } from '../notifications/emit.js';
import { otherPhones, removePhone, removePhones } from '../phones/records.js';
import { checkSafetyPin } from '../safetyPin/checks.js';

export const signOut = {
    schema: z.object({}),
    repeatable: true,
    evenUntrusted: true,
    async run(tx, _input, { uid, phoneId, trusted, vault }) {
        // An untrusted phone is never refused, since that would tell a stranger about the owner's SOS or check-in.
        if (trusted) refuseDuringSosOrCheckIn(vault, 'sign out');
        await removePhone(tx, uid, phoneId);
    },
};

export const SIGNED_OUT_MESSAGE = 'phones.signedOut';

/** A phone whose app is closed would otherwise stop ringing for alarms without a word. */
export const signedOutMessage = {
    upkeep: true,
    async compose(tx, { ownerId }, { pushToken }) {
        const phones = Object.values((await tx.get(vaultPath(ownerId)))?.phones ?? {});
        if (phones.some((phone) => phone.pushToken === pushToken)) return null;
        return messageOf(newEvent('signedOut', { at: tx.now }), { channel: 'push', tag: 'signedOut' }, tx.now);
    },
};

const othersSchema = z.object({ pin: safetyPinSchema.optional(), evenDuringSos: z.boolean().default(false) });

/**
 * Signs out the phone with `phoneId`, or else all but the caller's. It takes the PIN, so that whoever holds one phone
 * cannot cut the others off. A phone that is running an SOS goes only once the owner has been warned.
 */
async function signOutPhones(tx, { phoneId, pin, evenDuringSos }, caller) {
    const { uid, vault } = caller;
    // A format 1 SOS does not say which phone runs it until its next report.
    if (vault.sosPhoneIds?.includes(caller.phoneId) ?? true) refuseDuringSos(vault, 'sign other phones out');

    const chosen = (await otherPhones(tx, caller)).filter(({ id }) => !phoneId || id === phoneId);
    if (phoneId && chosen.length === 0) {
        throw new Refusal('noSuchPhone', 'That phone is no longer signed in.', { status: 'not-found' });
    }
    if (!evenDuringSos && chosen.some(({ id }) => vault.sosPhoneIds?.includes(id))) {
        throw new Refusal('sosOnThatPhone', 'An SOS is running on that phone. Signing it out would stop its sharing.');
    }
    const refusal = await checkSafetyPin(tx, caller, pin);
    if (refusal) return refusal;

    await removePhones(tx, uid, chosen);
    voidPassesOf(tx, uid);
    const pushTokens = chosen.flatMap(({ id }) => vault.phones[id]?.pushToken ?? []);
    tx.send(SIGNED_OUT_MESSAGE, {
        ownerId: uid,
        to: pushTokens.map((pushToken) => ({ channel: 'push', uid, pushToken })),
    });
}

export const signOutOne = { schema: othersSchema.extend({ phoneId: idSchema }), run: signOutPhones };

export const signOutOthers = { schema: othersSchema, run: signOutPhones };
