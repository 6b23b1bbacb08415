/**
 * A contact who uses Maigadi is rung as for an alarm, besides being texted. Finding them takes queries, so it is a job
 * that follows the texts. The owner is shown nothing of it, since that would tell anybody which numbers have an account.
 */
import { scheduleForSession, sessionPath, sessionTask } from './records.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { displayPhone } from '../../../shared/phone.js';
import { MINUTE_MS } from '../../../shared/time.js';
import { linkUrl } from '../../contacts/links.js';
import { findUid } from '../../phones/records.js';

const RINGS = 3;
const BETWEEN_RINGS_MS = MINUTE_MS;

export function ringContacts(tx, session, { at = tx.now, round = 1 } = {}) {
    scheduleForSession(tx, session, 'sos.ringDue', at, { round });
}

export const ringDue = sessionTask(async (tx, session, { round }) => {
    if (session.status !== 'active') return;
    const { userId, id, contacts } = session;
    const uids = await Promise.all(contacts.map(({ phone }) => findUid(tx.server.store, phone)));
    const to = uids.flatMap((uid, index) => (uid ? { channel: 'push', uid, who: String(index) } : []));
    tx.send('sos.ring', { ownerId: userId, about: { userId, id }, to });
    if (to.length > 0 && round < RINGS) ringContacts(tx, session, { at: tx.now + BETWEEN_RINGS_MS, round: round + 1 });
});

/**
 * Somebody who has answered on the link's page is not rung again. Nor is anybody rung whose own SOS is on, since they may
 * be hiding from the same robber.
 */
export const ringMessage = {
    giveUpMs: BETWEEN_RINGS_MS,
    async compose(tx, { about }, { uid, who }) {
        const [session, theirVault] = await Promise.all([tx.get(sessionPath(about)), tx.get(vaultPath(uid))]);
        if (session?.status !== 'active' || theirVault?.activeSosId) return null;
        if (session.answers?.some((answer) => answer.who === who)) return null;
        const [name, number] = [session.name.trim(), displayPhone(session.phone)];
        return {
            tag: `sos-${session.id}`,
            title: `SOS from ${name || number}`,
            body: `${name ? `${name} (${number})` : number} needs help. Tap to see where they are.`,
            data: { level: 'sos', sosLink: `${linkUrl(session.shareToken)}?as=${who}` },
            urgent: true,
        };
    },
};
