/**
 * The private links that contacts are texted. A link is the document `shareLinks/<hash of its token>`, and holds:
 * - `kind`: "sos", "threat", "checkIn" or "drill". For "stolen", see `vehicles/stolen/links.js`;
 * - `ownerId`, which is null for one that must outlive the account, and `expiresAt`, which is null while an SOS is on;
 * - `vehicles`: a `{ path, last }` for each tracker that it shows, where `last` is the final place of a removed one;
 * - for an SOS, the `sessionId`, and `continuedBy`, the path of a later link whose page it shows instead.
 * Any other kind holds all that its page says, with its `contacts` and their `answers`.
 */
import { randomBytes } from 'node:crypto';

import { vaultPath } from '../../services/privatePaths.js';
import { keyedHash } from '../../services/secrets.js';
import { settings } from '../../services/settings.js';
import { devicePath, userPath } from '../../shared/paths.js';
import { shareLink } from '../../shared/sos.js';
import { DAY_MS } from '../../shared/time.js';

export const LINK_OUTLIVES_MS = DAY_MS;
const TOKEN_BYTES = 16;

export const linkPath = (shareToken) => `shareLinks/${keyedHash('shareToken', shareToken)}`;

export const linkUrl = (shareToken) =>
    shareLink(settings().MAIGADI_LINK_URL ?? settings().MAIGADI_PUBLIC_URL, shareToken);

/** The one place that decides which vehicles a link shows. `subject` is its session, check-in, threat or drill. */
export function vehiclesFor(tx, subject) {
    const inDanger = subject.kind === 'threat' || subject.status === 'active' || subject.status === 'missed';
    // Whoever holds the SIM can start an SOS, and their phone knows its link.
    const ids = inDanger && !subject.untrusted ? tx.current(userPath(subject.userId)).beaconIds : null;
    return (ids ?? []).map((id) => ({ path: devicePath({ ownerId: subject.userId, id }), last: null }));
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

/** Gives null both for a link that has expired and for one that never existed. */
export async function findLink({ store, clock }, shareToken) {
    async function liveLinkAt(path) {
        const [{ data: link }] = await store.read([path]);
        return link && (link.expiresAt ?? Infinity) > clock.now() ? link : null;
    }
    const link = await liveLinkAt(linkPath(shareToken));
    return (link?.continuedBy && (await liveLinkAt(link.continuedBy))) || link;
}
