import { keyedHash } from '../../services/secrets.js';
import { settings } from '../../services/settings.js';
import { shareLink } from '../../shared/sos.js';
import { DAY_MS } from '../../shared/time.js';

const LINK_OUTLIVES_MS = DAY_MS;

export const linkPath = (shareToken) => `shareLinks/${keyedHash('shareToken', shareToken)}`;

export const linkUrl = (shareToken) => shareLink(settings().MAIGADI_PUBLIC_URL, shareToken);

export function saveLink(tx, { id, userId, shareToken, endedAt }) {
    const expiresAt = endedAt === null ? null : endedAt + LINK_OUTLIVES_MS;
    tx.set(linkPath(shareToken), { ownerId: userId, sessionId: id, expiresAt });
}

/** Null alike for a link that has expired and one that never was. */
export async function findLink({ store, clock }, shareToken) {
    const [{ data: link }] = await store.read([linkPath(shareToken)]);
    return link && (link.expiresAt ?? Infinity) > clock.now() ? link : null;
}
