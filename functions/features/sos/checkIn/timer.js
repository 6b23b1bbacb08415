import { checkInPath, textMissed } from './contactTexts.js';
import { advanceCheckIn, nextLookAt } from './rules.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { userPath } from '../../../shared/paths.js';
import { emitForAccount } from '../../notifications/emit.js';
import { jobKey } from '../jobKey.js';
import { issueLink } from '../links.js';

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
