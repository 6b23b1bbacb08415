/** "I should be home by 21:00." An account has one check-in at a time, and only the PIN stops it or puts it off. */
import { z } from 'zod';

import { jobKey } from './session/records.js';
import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { safetyPinSchema } from '../../shared/account.js';
import { idSchema, timeSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';
import { CHECK_IN_GRACE_MS, CHECK_IN_LONGEST_MS, CHECK_IN_MORE_MS, noteSchema } from '../../shared/sos.js';
import { checkedInText, missedCheckInText } from '../../shared/sosTexts.js';
import { DAY_MS, lagosClock } from '../../shared/time.js';
import {
    alertedSince,
    factsOf,
    latestNews,
    noteAlert,
    noteOutcomes,
    recipientOf,
    warnedSince,
} from '../contacts/contactTexts.js';
import { openThreat, threatReminder, warningWords, warnLater } from '../contacts/duressWarnings.js';
import { issueLink, LINK_OUTLIVES_MS } from '../contacts/links.js';
import { refuseWithoutContacts } from '../contacts/refusals.js';
import { emitForAccount } from '../notifications/emit.js';
import { checkSafetyPin, countPinTry } from '../safetyPin/checks.js';
import { isDuressPin } from '../safetyPin/hashes.js';

/**
 * A check-in is `{ id, userId, note, status, dueAt, alertAt, contacts }`. Its status is "waiting", "reminded" or "missed".
 * `contacts` is empty until they are texted, at `alertAt`.
 */
export const checkInPath = ({ userId, id }) => userPath(userId, 'checkIns', id);

/** Contacts are texted that a check-in was missed, and again if it is then confirmed after all. */
function textMissed(tx, { userId, id, dueAt, contacts }, link) {
    noteAlert(tx, userId, contacts);
    const about = { userId, id, facts: { ...factsOf(link), dueAt } };
    tx.send('sos.checkInMissed', { ownerId: userId, about, to: contacts.map(recipientOf) });
}

export const missedMessage = {
    async compose(tx, { about }) {
        return (await tx.get(checkInPath(about))) && { body: missedCheckInText(about.facts, tx.now) };
    },
    onOutcomes: (tx, { about }, outcomes) => noteOutcomes(tx, checkInPath(about), outcomes),
};

/** A duress `warning` goes in the text's place, so that the time taken does not show which PIN was typed. */
function textConfirmed(tx, { userId, dueAt, contacts }, link, warning) {
    const facts = { ...factsOf(link), dueAt, confirmedAt: tx.now };
    const about = { userId, facts, warning, news: latestNews(tx.current(vaultPath(userId))) };
    tx.send('sos.checkInConfirmed', { ownerId: warning ? null : userId, about, to: contacts.map(recipientOf) });
}

export const confirmedMessage = {
    async compose(tx, { about: { userId, facts, news, warning } }, { phone }) {
        const [vault, profile] = await Promise.all([tx.get(vaultPath(userId)), tx.get(userPath(userId))]);
        const warned = warningWords(warning, phone);
        if (warned) return warned;
        if (!profile || alertedSince(news, vault, phone) || warnedSince(news, vault, phone)) return null;
        const reminder = await threatReminder(tx, userId, { phone, deed: 'checked in' });
        return reminder ?? { body: checkedInText(facts, tx.now) };
    },
};

const MISSED_LASTS_MS = 7 * DAY_MS;

const isInReach = (dueAt, now) => dueAt > now && dueAt <= now + CHECK_IN_LONGEST_MS;

const waitingUntil = (dueAt) => ({ status: 'waiting', dueAt, alertAt: dueAt + CHECK_IN_GRACE_MS });

const putOff = ({ dueAt }, now) =>
    waitingUntil(Math.min(Math.max(dueAt, now) + CHECK_IN_MORE_MS, now + CHECK_IN_LONGEST_MS));

const nextLookAt = ({ status, dueAt, alertAt }) =>
    ({ waiting: dueAt, reminded: alertAt, missed: alertAt + MISSED_LASTS_MS })[status];

/** What the timer makes of a check-in: `effect` is "remind", "alert" or "lapse". A late reminder keeps its whole grace. */
function advanceCheckIn(checkIn, now) {
    if (checkIn.status === 'waiting') {
        return { state: { ...checkIn, status: 'reminded', alertAt: now + CHECK_IN_GRACE_MS }, effect: 'remind' };
    }
    if (checkIn.status === 'reminded') {
        return { state: { ...checkIn, status: 'missed', alertAt: now }, effect: 'alert' };
    }
    return { state: checkIn, effect: 'lapse' };
}

function saveCheckIn(tx, checkIn) {
    const { id, userId: ownerId } = tx.set(checkInPath(checkIn), checkIn);
    tx.schedule({ type: 'sos.checkInDue', key: jobKey(checkIn), at: nextLookAt(checkIn), ownerId, payload: { id } });
}

function deleteCheckIn(tx, checkIn) {
    tx.delete(checkInPath(checkIn));
    tx.unschedule('sos.checkInDue', jobKey(checkIn));
    tx.update(vaultPath(checkIn.userId), { checkIn: null });
}

const remind = (tx, { id: checkInId, userId, dueAt, alertAt }) =>
    emitForAccount(tx, userId, 'checkInDue', { checkInId, dueAt, alertAt });

function alert(tx, checkIn) {
    const { id, userId, status, dueAt, note } = checkIn;
    const contacts = tx.current(vaultPath(userId)).contacts.map((contact) => ({ ...contact, state: 'sending' }));
    const expiresAt = nextLookAt(checkIn);
    const link = issueLink(tx, { kind: 'checkIn', userId, status, dueAt, note, contacts, expiresAt });
    tx.update(vaultPath(userId), { checkIn: { id, linkPath: link.path } });
    textMissed(tx, tx.update(checkInPath(checkIn), { contacts }), link);
}

const EFFECTS = { remind, alert, lapse: deleteCheckIn };

export async function checkInDue(tx, { ownerId: userId, id }) {
    const paths = [checkInPath({ userId, id }), vaultPath(userId), userPath(userId)];
    const [checkIn, , profile] = await Promise.all(paths.map((path) => tx.get(path)));
    if (!checkIn || !profile) return;
    const { state, effect } = advanceCheckIn(checkIn, tx.now);
    saveCheckIn(tx, state);
    await EFFECTS[effect](tx, state);
}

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
        if (vault.checkIn)
            throw new Refusal('checkInActive', 'You already have a check-in. Open it and tap “Check in now” first.');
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
    // The check-in is read together with the vault, so that the two agree on whether it was missed.
    reads: ({ id }, userId) => [checkInPath({ userId, id }), userPath(userId)],
};
