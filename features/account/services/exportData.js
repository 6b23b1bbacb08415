import { SECOND_MS } from '../../../functions/shared/time.js';
import { timeNow } from '../../../services/clock.js';
import { openPages } from '../../../services/liveData.js';
import { platform } from '../../../services/platform.js';
import { isRetryable, Problem } from '../../../utils/problemWords.js';
import { collectData } from '../utils/collectData.js';

// It stays until the next export or sign-out, because Android may read it after the share sheet has closed.
const FILE = 'maigadi-data.json';
const RETRY_AFTER_MS = 5 * SECOND_MS;
// About five minutes without a connection.
const MAX_TRIES = 60;

// An export that was stopped removes its file as it ends, so the next one waits for that.
let lastExport = Promise.resolve();

/**
 * Writes the account to a file, a page at a time, and offers it to the share sheet. A page that fails is asked for
 * again, so a break in the link loses nothing. `onProgress` gets `{ part, name, bytes, waiting }`. Once `signal` has
 * aborted, it resolves with no file left and nothing shared.
 */
export async function shareMyData(profile, { signal, onProgress }) {
    let progress = { part: 'profile', bytes: 0, waiting: false };
    const report = (change) => onProgress((progress = { ...progress, ...change }));

    // A race against one lasting promise would keep every page in memory until the end.
    function unlessStopped(work) {
        let stop;
        return new Promise((resolve, reject) => {
            stop = () => reject(new Problem('stopped'));
            if (signal.aborted) return stop();
            signal.addEventListener('abort', stop);
            work().then(resolve, reject);
        }).finally(() => signal.removeEventListener('abort', stop));
    }

    async function readPatiently(nextPage) {
        for (let tries = 1; ; tries++) {
            try {
                return await unlessStopped(nextPage);
            } catch (error) {
                if (!isRetryable(error) || tries === MAX_TRIES) throw error;
                report({ waiting: true });
                await unlessStopped(() => new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS)));
            }
        }
    }

    const writeAccount = (append) =>
        collectData(profile, timeNow(), {
            openPages(path, matching) {
                const nextPage = openPages(path, matching);
                return () => readPatiently(nextPage);
            },
            write(text) {
                const bytes = new TextEncoder().encode(text);
                append(bytes);
                report({ bytes: progress.bytes + bytes.length, waiting: false });
            },
            onPart: (part, name) => report({ part, name }),
        });

    const written = lastExport.then(() => platform.files.writeInPieces(FILE, writeAccount));
    lastExport = Promise.allSettled([written]);
    await written.catch((error) => signal.aborted || Promise.reject(error));
    if (!signal.aborted) await platform.files.share(FILE, 'application/json');
}
