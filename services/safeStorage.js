import { logError } from './log.js';
import { pause, SECOND_MS } from '../functions/shared/time.js';
import { withTimeLimit } from '../functions/shared/timeLimit.js';

// Past this the app opens without the key, because SOS must not wait on a stuck disk.
export const READ_LIMIT_MS = 15 * SECOND_MS;
export const WRITE_AGAIN_MS = 10 * SECOND_MS;
// Android writes a row of more than 2 MB and then cannot read it back.
export const MAX_VALUE_BYTES = 1_900_000;
const READ_TRIES = 3;
const READ_AGAIN_MS = 200;

/**
 * Guards AsyncStorage for redux-persist, which takes a failed read for an empty one and writes
 * over it. Here a key that could not be read is never written, and a failed write is tried again with the newest value.
 * `onHealth(working)` hears when any key starts failing, and when none is any more.
 */
export function createSafeStorage(storage, onHealth) {
    const keys = new Map();
    let working = true;

    function mark(entry, fields) {
        Object.assign(entry, fields);
        const allWell = [...keys.values()].every(({ unread, unwritten }) => !unread && !unwritten);
        if (allWell !== working) onHealth((working = allWell));
    }

    function entryOf(key) {
        if (!keys.has(key)) keys.set(key, { turns: 0, queue: Promise.resolve() });
        return keys.get(key);
    }

    async function tryAgain(ask, triesLeft) {
        try {
            return await ask();
        } catch (error) {
            if (triesLeft === 1) throw error;
            await pause(READ_AGAIN_MS);
            return tryAgain(ask, triesLeft - 1);
        }
    }

    /** Gives null if the storage fails, or does not answer in time. */
    async function read(key, ask) {
        try {
            const answer = await withTimeLimit(tryAgain(ask, READ_TRIES), READ_LIMIT_MS);
            mark(entryOf(key), { unread: false });
            return answer;
        } catch (error) {
            logError(error, 'reading from storage');
            mark(entryOf(key), { unread: true });
            return null;
        }
    }

    function put(key, value) {
        if (value === null) return storage.removeItem(key);
        if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) throw new RangeError('Too large to keep.');
        return storage.setItem(key, value);
    }

    /** A key's writes go one at a time, and one that a newer write has overtaken is dropped. */
    function write(key, value) {
        const entry = entryOf(key);
        const turn = ++entry.turns;
        clearTimeout(entry.retry);
        entry.queue = entry.queue.then(async () => {
            if (turn !== entry.turns) return;
            try {
                await put(key, value);
                mark(entry, { unwritten: false });
            } catch (error) {
                if (!entry.unwritten) logError(error, 'writing to storage');
                mark(entry, { unwritten: true });
                if (turn === entry.turns) entry.retry = setTimeout(() => write(key, value), WRITE_AGAIN_MS);
            }
        });
        return entry.queue;
    }

    return {
        getItem: (key) => read(key, () => storage.getItem(key)),

        wasUnreadable: (key) => Boolean(entryOf(key).unread),

        /** The keys that begin with `prefix`, or null if they could not be listed. */
        keysUnder: (prefix) =>
            read(prefix, async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))),

        /** Gives whether it was written. A null `value` removes the key. */
        async setItem(key, value) {
            const entry = entryOf(key);
            if (!entry.unread) await write(key, value);
            return !entry.unread && !entry.unwritten;
        },

        /** Removes even what could not be read, and rejects if it is still there. */
        async removeItem(key) {
            const entry = entryOf(key);
            mark(entry, { unread: false });
            await write(key, null);
            await entry.queue;
            if (entry.unwritten) throw new Error('The phone’s storage refused a removal.');
        },
    };
}
