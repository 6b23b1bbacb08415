import { logIfBug } from './log.js';
import { platform } from './platform.js';
import { SECOND_MS } from '../functions/shared/time.js';
import { Problem } from '../utils/problemWords.js';

const STALL_LIMIT_MS = 20 * SECOND_MS;

// Left free for the app's own state, and above all for an SOS's queue.
const RESERVED_BYTES = 50e6;
const NO_SPACE = /ENOSPC|no space|enough space|quota/i;

// A refused download tells only its status, and that only in the words of its error.
const STATUS = /status:? (\d{3})/;
const REFUSALS = {
    403: 'Watching when you are out is turned off for this camera, or the minutes for it are used up. Try again on the same Wi-Fi as the camera.',
    404: 'The camera has no video from that time.',
    413: 'That clip is too large to download when you are out. Try again on the same Wi-Fi as the camera.',
    504: 'The camera did not answer. Check its power and its network.',
};

const phoneFull = () => new Problem('phoneFull', { message: 'This phone is full. Free some space, then try again.' });
const brokenOff = () => new Problem('brokenDownload', { message: 'The download broke off. Try again.' });

/** Fetches a source into the app's file at `path` and gives its size in bytes. A failure leaves no file. */
export async function download(path, { uri, onFetched }, cancel) {
    const { files } = platform;
    const isFull = async () => (await files.freeBytes()) < RESERVED_BYTES;
    if (await isFull()) throw phoneFull();

    const abort = new AbortController();
    const signal = cancel ? AbortSignal.any([abort.signal, cancel]) : abort.signal;
    let timer;
    function onProgress() {
        clearTimeout(timer);
        timer = setTimeout(() => abort.abort(), STALL_LIMIT_MS);
    }
    try {
        onProgress();
        const bytes = await files.download(path, uri, { signal, onProgress });
        onFetched?.(bytes);
        if (bytes > 0 && !signal.aborted) return bytes;
    } catch (error) {
        logIfBug(error, 'downloading from a camera');
        if (NO_SPACE.test(error) || (await isFull())) throw phoneFull();
        const [, status] = STATUS.exec(error) ?? [];
        if (status in REFUSALS) throw new Problem('refusedDownload', { message: REFUSALS[status] });
    } finally {
        clearTimeout(timer);
    }
    await files.remove(path);
    throw brokenOff();
}
