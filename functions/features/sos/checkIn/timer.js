import { checkInPath, textMissed } from './contactTexts.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { CHECK_IN_GRACE_MS, CHECK_IN_LONGEST_MS, CHECK_IN_MORE_MS } from '../../../shared/checkIn.js';
import { userPath } from '../../../shared/paths.js';
import { DAY_MS } from '../../../shared/time.js';
import { issueLink } from '../../contacts/links.js';
import { emitForAccount } from '../../notifications/emit.js';
import { jobKey } from '../session/records.js';

const MISSED_LASTS_MS = 7 * DAY_MS;

export const isInReach = (dueAt, now) => dueAt > now && dueAt <= now + CHECK_IN_LONGEST_MS;

export const waitingUntil = (dueAt) => ({ status: 'waiting', dueAt, alertAt: dueAt + CHECK_IN_GRACE_MS });

export const putOff = ({ dueAt }, now) =>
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

export function saveCheckIn(tx, checkIn) {
    const { id, userId: ownerId } = tx.set(checkInPath(checkIn), checkIn);
    tx.schedule({ type: 'sos.checkInDue', key: jobKey(checkIn), at: nextLookAt(checkIn), ownerId, payload: { id } });
}

export function deleteCheckIn(tx, checkIn) {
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
