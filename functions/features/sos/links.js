import { randomBytes } from 'node:crypto';

import { vehiclesFor } from './beacons.js';
import { vaultPath } from '../../services/privatePaths.js';
import { keyedHash } from '../../services/secrets.js';
import { settings } from '../../services/settings.js';
import { userPath } from '../../shared/paths.js';
import { shareLink } from '../../shared/sos.js';
import { DAY_MS } from '../../shared/time.js';

export const LINK_OUTLIVES_MS = DAY_MS;
const TOKEN_BYTES = 16;

export const linkPath = (shareToken) => `shareLinks/${keyedHash('shareToken', shareToken)}`;

export const linkUrl = (shareToken) =>
    shareLink(settings().MAIGADI_LINK_URL ?? settings().MAIGADI_PUBLIC_URL, shareToken);

/** A session's own link, whose token the phone made. */
export function saveLink(tx, session) {
    const { id: sessionId, userId: ownerId, shareToken, endedAt } = session;
    // An end may be heard late, or dated by a wrong clock, and no contact should be sent a link that is already dead.
    const allTold = session.contacts.every(({ state }) => state === 'sent');
    const expiresAt = endedAt === null ? null : (allTold ? endedAt : tx.now) + LINK_OUTLIVES_MS;
    tx.set(linkPath(shareToken), { kind: 'sos', ownerId, sessionId, expiresAt, vehicles: vehiclesFor(tx, session) });
}

/** A link that no phone knows, and that holds what its page says. `tx` must have read the vault and the profile. */
export function issueLink(tx, subject) {
    const { userId, ...fields } = subject;
    const shareToken = randomBytes(TOKEN_BYTES).toString('hex');
    const link = tx.set(linkPath(shareToken), {
        ownerId: userId,
        name: tx.current(userPath(userId)).displayName,
        phone: tx.current(vaultPath(userId)).phone,
        issuedAt: tx.now,
        vehicles: vehiclesFor(tx, subject),
        ...fields,
    });
    return { ...link, path: linkPath(shareToken), url: linkUrl(shareToken) };
}

/** Null alike for a link that has expired and one that never was. */
export async function findLink({ store, clock }, shareToken) {
    const [{ data: link }] = await store.read([linkPath(shareToken)]);
    return link && (link.expiresAt ?? Infinity) > clock.now() ? link : null;
}
