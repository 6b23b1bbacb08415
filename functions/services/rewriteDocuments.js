import { isDeepStrictEqual } from 'node:util';

const PAGE_SIZE = 200;
const TRIES_FOR_A_PAGE = 25;

/**
 * Replaces each document of `collection` that matches `where` with `rewrite(data)`, or deletes it if that is null. It is
 * for more documents than one transaction holds, so it commits a page at a time, and must be safe to run again.
 */
export async function rewriteDocuments({ store }, collection, where, rewrite) {
    let after;
    for (let tries = 1; tries <= TRIES_FOR_A_PAGE; tries++) {
        const page = await store.query(collection, { where, after, limit: PAGE_SIZE });
        const writes = page
            .map((seen) => ({ path: seen.path, data: rewrite(seen.data), seen }))
            .filter(({ data, seen }) => !isDeepStrictEqual(data, seen.data));
        // The page is read again if any of it has changed meanwhile.
        if (writes.length > 0 && !(await store.commit(writes))) continue;
        if (page.length < PAGE_SIZE) return;
        [after, tries] = [page.at(-1), 0];
    }
    throw new Error('A page of documents could not be committed.');
}
