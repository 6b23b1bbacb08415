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

// The field that a device has if it can have each of these. Asking for an empty collection costs seconds on 2G.
const ONLY_WITH = {
    passwords: 'lock',
    accessEvents: 'lock',
    keyNames: 'lock',
    vehicle: 'vehicle',
    tracks: 'vehicle',
    trips: 'vehicle',
    engineCommands: 'vehicle',
};

// A token opens a private link, and an export is made to be passed on.
const withoutTokens = (field, value) => (field === 'shareToken' ? undefined : value);
const LINK_IN_TEXT = /\/s\/[\w-]{32,}/g;

const toJson = (value) => JSON.stringify(value, withoutTokens).replace(LINK_IN_TEXT, '/s/removed');

/** An object's JSON without its closing brace, so that more fields can follow. */
const leftOpen = (fields) => toJson(fields).slice(0, -1);

/**
 * Hands the whole account to `write` as JSON, in pieces of at most one page, with a document on each line. A home that
 * this person has only joined belongs to its owner's export, so here it is just one of the profile's `memberships`.
 * `openPages` is as in `services/liveData.js`. `onPart(collection, name)` hears what is being read.
 */
export async function collectData(profile, now, { openPages, write, onPart }) {
    const openList = async (path, matching) => {
        const nextPage = openPages(path, matching);
        return { firstPage: await nextPage(), nextPage };
    };
    const writeDocuments = (page) => write(page.map(toJson).join(',\n'));

    async function writeList(label, { firstPage, nextPage }, writePage = writeDocuments) {
        write(`${label}:[\n`);
        for (let page = firstPage; page.length > 0; page = await nextPage()) {
            if (page !== firstPage) write(',\n');
            await writePage(page);
        }
        write(']');
    }

    async function writeParents(name, parents) {
        for (const parent of parents) {
            onPart(name, parent.name);
            const children = OWNER_COLLECTIONS[name].filter((child) => !ONLY_WITH[child] || parent[ONLY_WITH[child]]);
            const open = async (child) => [child, await openList(userPath(profile.id, name, parent.id, child))];
            const lists = (await Promise.all(children.map(open))).filter(([, { firstPage }]) => firstPage.length > 0);
            // A tracker's `vehicle` field is a short copy of its collection of that name, which takes its place.
            const replaced = Object.fromEntries(lists.map(([child]) => [child, undefined]));
            write((parent === parents[0] ? '' : ',\n') + leftOpen({ ...parent, ...replaced }));
            for (const [child, list] of lists) await writeList(`,\n"${child}"`, list);
            write('}');
        }
    }

    write(leftOpen({ about: { exportedAt: now, times: 'Milliseconds since 1 January 1970, UTC' }, profile }));
    await writeList(',\n"invitations":{"sent"', await openList('invitations', { ownerId: profile.id }));
    await writeList(',\n"received"', await openList('invitations', { phone: profile.phone }));
    write('}');
    for (const [name, children] of Object.entries(OWNER_COLLECTIONS)) {
        onPart(name);
        const writePage = children.length > 0 ? (parents) => writeParents(name, parents) : writeDocuments;
        await writeList(`,\n"${name}"`, await openList(userPath(profile.id, name)), writePage);
    }
    write('}\n');
}
