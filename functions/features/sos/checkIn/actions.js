/** "I should be home by 21:00." An account has one at a time, and only the PIN stops it or puts it off. */
import { z } from 'zod';

import { checkInPath, textConfirmed } from './contactTexts.js';
import { deleteCheckIn, isInReach, putOff, saveCheckIn, waitingUntil } from './timer.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { Refusal } from '../../../services/refusal.js';
import { safetyPinSchema } from '../../../shared/account.js';
import { noteSchema } from '../../../shared/checkIn.js';
import { idSchema, timeSchema } from '../../../shared/fields.js';
import { userPath } from '../../../shared/paths.js';
import { lagosClock } from '../../../shared/time.js';
import { openThreat, warnLater } from '../../contacts/duressWarnings.js';
import { LINK_OUTLIVES_MS } from '../../contacts/links.js';
import { refuseWithoutContacts } from '../../contacts/refusals.js';
import { checkSafetyPin, countPinTry } from '../../safetyPin/checks.js';
import { isDuressPin } from '../../safetyPin/hashes.js';

const withPin = z.object({ id: idSchema, pin: safetyPinSchema.optional() });

async function ownCheckIn(tx, userId, id) {
    const [checkIn] = await Promise.all([tx.get(checkInPath({ userId, id })), tx.get(userPath(userId))]);
    if (!checkIn) throw new Refusal('noSuchCheckIn', 'That check-in is already over.', { status: 'not-found' });
    return checkIn;
}

export const startCheckIn = {
    schema: z.object({ dueAt: timeSchema, note: noteSchema.default('') }),
    run(tx, { dueAt, note }, { uid: userId, vault, callId: id }) {
        if (!tx.server.sms) throw new Refusal('notSetUp', 'Text messages are not set up, so nobody could be told.');
        refuseWithoutContacts(vault, 'A check-in');
        if (!vault.safetyPinHash) throw new Refusal('noSafetyPin', 'A check-in needs a safety PIN. Set one first.');
        if (vault.checkIn) throw new Refusal('checkInActive', 'You already have a check-in. Confirm it first.');
        if (!isInReach(dueAt, tx.now)) {
            const message = `Choose a time in the next 24 hours. It is ${lagosClock(tx.now)} in Lagos.`;
            throw new Refusal('outOfReach', message, { field: 'dueAt' });
        }
        tx.update(vaultPath(userId), { checkIn: { id, linkPath: null } });
        saveCheckIn(tx, { id, userId, note, contacts: [], ...waitingUntil(dueAt) });
        return { id };
    },
};

export const putOffCheckIn = {
    schema: withPin,
    async run(tx, { id, pin }, caller) {
        const checkIn = await ownCheckIn(tx, caller.uid, id);
        if (checkIn.status === 'missed') {
            throw new Refusal('checkInMissed', 'Your contacts are already being texted. Check in to tell them.');
        }
        const refusal = await checkSafetyPin(tx, caller, pin, { note: checkIn.note });
        if (refusal) return refusal;
        saveCheckIn(tx, { ...checkIn, ...putOff(checkIn, tx.now) });
    },
};

async function tellOfCheckIn(tx, checkIn, linkPath, warning) {
    const link = await tx.get(linkPath);
    if (!link) return;
    const closed = { status: 'confirmed', confirmedAt: tx.now, expiresAt: tx.now + LINK_OUTLIVES_MS };
    tx.update(linkPath, { ...closed, note: '', vehicles: [] });
    textConfirmed(tx, checkIn, link, warning);
}

export const confirmCheckIn = {
    schema: withPin,
    async run(tx, { id, pin }, caller) {
        const checkIn = await ownCheckIn(tx, caller.uid, id);
        const refusal = countPinTry(tx, caller, pin);
        if (refusal) return refusal;

        const warning = isDuressPin(caller, pin) ? openThreat(tx, caller.uid, { note: checkIn.note }) : null;
        if (checkIn.status === 'missed') await tellOfCheckIn(tx, checkIn, caller.vault.checkIn.linkPath, warning);
        warnLater(tx, caller.uid, warning, { besides: checkIn.contacts });
        deleteCheckIn(tx, checkIn);
    },
    // In one trip with the vault, so that the two agree on whether it was missed.
    reads: ({ id }, userId) => [checkInPath({ userId, id }), userPath(userId)],
};
