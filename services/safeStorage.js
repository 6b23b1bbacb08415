import { logError } from './log.js';
import { SECOND_MS } from '../functions/shared/time.js';
import { withTimeLimit } from '../functions/shared/timeLimit.js';
import { pause } from '../utils/pause.js';

// Past this the app opens without the key, because SOS must not wait on a stuck disk.
export const READ_LIMIT_MS = 15 * SECOND_MS;
export const WRITE_AGAIN_MS = 10 * SECOND_MS;
// Android writes a row of more than 2 MB and then cannot read it back.
export const MAX_VALUE_BYTES = 1_900_000;
const READ_TRIES = 3;
const READ_AGAIN_MS = 200;

/**
 * Guards a `{ getItem, setItem, removeItem }` for redux-persist, which takes a failed read for an empty one and writes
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

    async function read(key, triesLeft) {
        try {
            return await storage.getItem(key);
        } catch (error) {
            if (triesLeft === 1) throw error;
            await pause(READ_AGAIN_MS);
            return read(key, triesLeft - 1);
        }
    }

    function put(key, value) {
        if (value === null) return storage.removeItem(key);
        if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) throw new RangeError('Too large to keep.');
        return storage.setItem(key, value);
    }

    /** A key's writes go one at a time, and one that a newer write has overtaken is dropped. */
    function write(key, value) {
        const entry = keys.get(key);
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
        async getItem(key) {
            const entry = { turns: 0, queue: Promise.resolve() };
            keys.set(key, entry);
            try {
                return await withTimeLimit(read(key, READ_TRIES), READ_LIMIT_MS);
            } catch (error) {
                logError(error, 'reading from storage');
                mark(entry, { unread: true });
                return null;
            }
        },

        async setItem(key, value) {
            if (!keys.get(key).unread) await write(key, value);
        },

        /** Removes even what could not be read, and rejects if it is still there. */
        async removeItem(key) {
            const entry = keys.get(key);
            mark(entry, { unread: false });
            await write(key, null);
            await entry.queue;
            if (entry.unwritten) throw new Error('The phone’s storage refused a removal.');
        },
    };
}
