/**
 * A forgotten PIN. The phone that asked may choose a new one after a wait, in which the owner can hear of it and stop
 * it. The old PIN holds until then, so the account is never open to a code alone.
 */
import { z } from 'zod';

import { RESET_NOTICE, resetAskedNotice, tellOthers } from './notices.js';
import { cancelPinResets, savePhone } from './records.js';
import { trustPhone } from './trust.js';
import { openAllowance } from '../../services/rateLimit.js';
import { Refusal } from '../../services/refusal.js';
import { PIN_RESET_WAIT_MS, safetyPinSchema } from '../../shared/account.js';
import { userPath } from '../../shared/paths.js';
import { pinResetText, pinWasResetText } from '../../shared/sosTexts.js';
import { DAY_MS } from '../../shared/time.js';
import { NO_WRONG_PINS } from '../../shared/wrongPins.js';
import { hashSafetyPin, withChangedPin } from '../account/pinHashes.js';
import { refuseWithoutPin, saveSafetyPins, withSalt } from '../account/safetyPin.js';
import { sendWorded } from '../format1Messages.js';
import { textOwner } from '../notifications/notify.js';
import { nameForText } from '../sos/texts.js';

const RESETS_DAILY = { name: 'pinResets', max: 3, windowMs: DAY_MS, message: 'Too many resets were asked for.' };

function tellContacts(tx, { uid, vault }, write) {
    const body = write({ name: nameForText(tx.current(userPath(uid)).displayName), phone: vault.phone });
    for (const { phone: to } of vault.contacts ?? []) sendWorded(tx, { ownerId: uid, channel: 'sms', to, body });
}

export const askPinReset = {
    schema: z.object({}),
    evenUntrusted: true,
    async run(tx, _input, caller) {
        const { uid, phoneId, vault } = caller;
        refuseWithoutPin(vault);
        if (vault.phones[phoneId].pinResetAt) return;
        const [spend] = await Promise.all([
            openAllowance(tx, RESETS_DAILY, [uid, caller.trusted]),
            tx.get(userPath(uid)),
        ]);
        spend();

        const pinResetAt = tx.now + PIN_RESET_WAIT_MS;
        savePhone(tx, uid, phoneId, { pinResetAt });
        const notice = resetAskedNotice(pinResetAt, tx.now);
        tellOthers(tx, caller, notice);
        // Reaches an owner who has lost the phone that asked, and has their number back.
        textOwner(tx, uid, notice);
        tellContacts(tx, caller, pinResetText);
    },
};

export const finishPinReset = {
    schema: z.object({ pin: safetyPinSchema }),
    evenUntrusted: true,
    unstored: withSalt,
    async run(tx, { pin }, caller) {
        const { uid, phoneId, vault } = caller;
        const { pinResetAt } = vault.phones[phoneId];
        if (!pinResetAt) throw new Refusal('noPinReset', 'This phone has no reset waiting. It may have been stopped.');
        if (pinResetAt > tx.now) {
            throw new Refusal('pinResetNotDue', 'The wait is not over.', { retryInMs: pinResetAt - tx.now });
        }
        cancelPinResets(tx, uid);
        await Promise.all([trustPhone(tx, caller, RESET_NOTICE), tx.get(userPath(uid))]);
        // A kidnapper can wait the reset out. Refusing it would leave a forgetful owner with no way to end either.
        if (vault.activeSosId || vault.checkIn) tellContacts(tx, caller, pinWasResetText);
        const pins = withChangedPin({ sealingHashes: vault.sealingHashes }, null, hashSafetyPin(uid, pin));
        return saveSafetyPins(tx, uid, { ...pins, wrongPins: NO_WRONG_PINS, untrustedWrongPins: NO_WRONG_PINS });
    },
};
