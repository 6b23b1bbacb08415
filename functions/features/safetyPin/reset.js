/**
 * A forgotten PIN. The phone that asked may choose a new one after a wait, in which the owner can hear of it and stop
 * it. The old PIN holds until then, so the account is never open to a code alone.
 */
import { z } from 'zod';

import { refuseWithoutPin, saveSafetyPins, withSalt } from './checks.js';
import { hashSafetyPin, withChangedPin } from './hashes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { checkRateLimit } from '../../services/rateLimit.js';
import { Refusal } from '../../services/refusal.js';
import { newSafetyPinSchema, PIN_RESET_WAIT_MS } from '../../shared/account.js';
import { userPath } from '../../shared/paths.js';
import { pinResetText, pinWasResetText } from '../../shared/sosTexts.js';
import { DAY_MS } from '../../shared/time.js';
import { NO_WRONG_PINS } from '../../shared/wrongPins.js';
import { nameForText } from '../contacts/contactTexts.js';
import { cancelPinResets, savePhone } from '../phones/records.js';
import { tellOthers, trustPhone } from '../phones/trust.js';

const RESETS_DAILY = { name: 'pinResets', max: 3, windowMs: DAY_MS, message: 'Too many resets were asked for.' };

export const RESET_MESSAGE = 'phones.pinReset';

/** `pinResetAt` is the end of the wait for a reset that has been asked for, and null for one that has been done. */
function tellContacts(tx, { uid, phoneId, vault }, pinResetAt) {
    const to = (vault.contacts ?? []).map(({ phone }) => ({ channel: 'sms', phone }));
    tx.send(RESET_MESSAGE, { ownerId: uid, about: { phoneId, pinResetAt }, to });
}

export const resetMessage = {
    async compose(tx, { ownerId, about: { phoneId, pinResetAt } }) {
        const [vault, user] = await Promise.all([tx.get(vaultPath(ownerId)), tx.get(userPath(ownerId))]);
        const wasStopped = pinResetAt && vault?.phones[phoneId]?.pinResetAt !== pinResetAt;
        if (!user || wasStopped) return null;
        const owner = { name: nameForText(user.displayName), phone: user.phone };
        return { body: pinResetAt ? pinResetText(owner) : pinWasResetText(owner) };
    },
};

export const askPinReset = {
    schema: z.object({}),
    evenUntrusted: true,
    async run(tx, _input, caller) {
        const { uid, phoneId, vault } = caller;
        refuseWithoutPin(vault);
        if (vault.phones[phoneId].pinResetAt) return;
        const spend = await checkRateLimit(tx, RESETS_DAILY, [uid, caller.trusted]);
        spend();

        const pinResetAt = tx.now + PIN_RESET_WAIT_MS;
        savePhone(tx, uid, phoneId, { pinResetAt });
        await tellOthers(tx, caller, 'pinResetAsked', { pinResetAt });
        tellContacts(tx, caller, pinResetAt);
    },
};

export const finishPinReset = {
    schema: z.object({ pin: newSafetyPinSchema }),
    evenUntrusted: true,
    unstored: withSalt,
    async run(tx, { pin }, caller) {
        const { uid, phoneId, vault } = caller;
        const { pinResetAt } = vault.phones[phoneId];
        if (!pinResetAt) throw new Refusal('noPinReset', 'This phone has no reset waiting. It may have been stopped.');
        if (pinResetAt > tx.now) {
            throw new Refusal('pinResetNotDue', 'It is too soon to choose a new PIN.', {
                retryInMs: pinResetAt - tx.now,
            });
        }
        cancelPinResets(tx, uid);
        await Promise.all([trustPhone(tx, caller, 'pinWasReset'), tx.get(userPath(uid))]);
        // A kidnapper can wait the reset out. Refusing it would leave a forgetful owner with no way to end either.
        if (vault.activeSosId || vault.checkIn) tellContacts(tx, caller, null);
        const pins = withChangedPin({ sealingHashes: vault.sealingHashes }, null, hashSafetyPin(uid, pin));
        return saveSafetyPins(tx, uid, { ...pins, wrongPins: NO_WRONG_PINS, untrustedWrongPins: NO_WRONG_PINS });
    },
};
