import { z } from 'zod';

import { checkSafetyPin, refuseWithoutPin, saveSafetyPins, withSalt } from './checks.js';
import { hashesForPhone, hashSafetyPin, withChangedPin, withDuressPin } from './hashes.js';
import { askPinReset, finishPinReset, RESET_MESSAGE, resetMessage } from './reset.js';
import { newSafetyPinSchema, safetyPinSchema } from '../../shared/account.js';
import { userPath } from '../../shared/paths.js';
import { refuseDuringSos } from '../contacts/refusals.js';
import { distrustOthers, trustPhone } from '../phones/trust.js';

const setSafetyPin = {
    schema: z.object({ pin: newSafetyPinSchema, oldPin: safetyPinSchema.optional() }),
    unstored: withSalt,
    async run(tx, { pin, oldPin }, caller) {
        const { uid, vault } = caller;
        refuseDuringSos(vault, 'change your safety PIN');
        const refusal = await checkSafetyPin(tx, caller, oldPin);
        if (refusal) return refusal;
        if (!vault.safetyPinHash) await distrustOthers(tx, caller);
        return saveSafetyPins(tx, uid, withChangedPin(vault, hashSafetyPin(uid, oldPin), hashSafetyPin(uid, pin)));
    },
};

/** A null `duressPin` removes it. The answer is the same whether or not there was one. */
const setDuressPin = {
    schema: z
        .object({ pin: safetyPinSchema, duressPin: newSafetyPinSchema.nullable() })
        .refine(({ pin, duressPin }) => pin !== duressPin, 'Choose different digits from your safety PIN.'),
    unstored: withSalt,
    async run(tx, { pin, duressPin }, caller) {
        const { uid, vault } = caller;
        refuseDuringSos(vault, 'change a PIN');
        refuseWithoutPin(vault);
        const refusal = await checkSafetyPin(tx, caller, pin);
        const chosen = duressPin && hashSafetyPin(uid, duressPin);
        return refusal ?? saveSafetyPins(tx, uid, withDuressPin(vault, hashSafetyPin(uid, pin), chosen));
    },
};

/** Lets the owner refuse fingerprints, because a forced one cannot warn the contacts as a duress PIN does. */
const setEndsByPinOnly = {
    schema: z.object({ pin: safetyPinSchema, endsByPinOnly: z.boolean() }),
    async run(tx, { pin, endsByPinOnly }, caller) {
        refuseDuringSos(caller.vault, 'change how it is ended');
        refuseWithoutPin(caller.vault);
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (!refusal) tx.update(userPath(caller.uid), { endsByPinOnly });
        return refusal;
    },
};

/** Gives the phone what it needs to check the PIN offline, and trusts it if it is new. */
const confirmSafetyPin = {
    schema: z.object({ pin: safetyPinSchema }),
    evenUntrusted: true,
    unstored: withSalt,
    async run(tx, { pin }, caller) {
        const { safetyPinId = null } = await tx.get(userPath(caller.uid));
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (!refusal && !caller.trusted) await trustPhone(tx, caller);
        return refusal ?? { safetyPinId, hashes: hashesForPhone(caller.uid, caller.vault) };
    },
};

export const safetyPin = {
    actions: {
        'account.setDuressPin': setDuressPin,
        'account.setEndsByPinOnly': setEndsByPinOnly,
        'account.setSafetyPin': setSafetyPin,
        'phones.askPinReset': askPinReset,
        'phones.finishPinReset': finishPinReset,
    },
    // On the warm function, since a phone that lacks the PIN's hashes needs it to end an SOS.
    sosActions: { 'sos.confirmPin': confirmSafetyPin },
    messages: { [RESET_MESSAGE]: resetMessage },
};
