import { userPath } from '../../../functions/shared/paths.js';

/** Every collection that the rules let an owner read, with those under each of its documents. */
export const OWNER_COLLECTIONS = {
    devices: ['passwords', 'accessEvents', 'keyNames', 'vehicle', 'tracks', 'trips', 'engineCommands'],
    activity: [],
    incidents: [],
    homes: [],
    joinRequests: [],
    contacts: [],
    checkIns: [],
    keyHolders: [],
    phones: [],
    sosSessions: ['trail', 'evidence'],
};

const byName = async (names, read) =>
    Object.fromEntries(await Promise.all(names.map(async (name) => [name, await read(name)])));

// Each of these opens a private link, and an export is made to be passed on.
const withoutTokens = (field, value) => (['shareToken', 'stolenReport'].includes(field) ? undefined : value);

/**
 * The whole account as JSON. A home that this person has only joined belongs to its owner's export, so here it is just
 * one of the profile's `memberships`. `readAll(path, matching)` gives a collection's documents.
 */
export async function collectData(profile, readAll, now) {
    async function readTree(name) {
        const trees = [];
        for (const parent of await readAll(userPath(profile.id, name))) {
            const readChild = (child) => readAll(userPath(profile.id, name, parent.id, child));
            const children = Object.entries(await byName(OWNER_COLLECTIONS[name], readChild));
            trees.push({ ...parent, ...Object.fromEntries(children.filter(([, found]) => found.length > 0)) });
        }
        return trees;
    }

    const about = { exportedAt: now, times: 'Milliseconds since 1 January 1970, UTC' };
    const invitations = {
        sent: await readAll('invitations', { ownerId: profile.id }),
        received: await readAll('invitations', { phone: profile.phone }),
    };
    const account = { about, profile, invitations, ...(await byName(Object.keys(OWNER_COLLECTIONS), readTree)) };
    return JSON.stringify(account, withoutTokens, 1);
}
