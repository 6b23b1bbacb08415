/** The cameras' use of the media store. Each call has a time limit, so that a store which hangs holds nothing up. */
import { logFailure } from '../../services/log.js';
import { PROVIDER_LIMIT_MS } from '../../services/providers.js';
import { Refusal } from '../../services/refusal.js';
import { withTimeLimit } from '../../shared/timeLimit.js';

const DELETES_AT_ONCE = 25;

/** A store may reject when it simply has no such bytes. This is how HTTP, a disk, S3 and Firebase say so. */
const isNotFound = (error) =>
    /\b(404|ENOENT|NoSuchKey|not-found)\b/.test([error?.code, error?.status, error?.statusCode, error].join(' '));

export async function putBytes({ mediaStore }, path, bytes) {
    try {
        await withTimeLimit(mediaStore.put(path, bytes), PROVIDER_LIMIT_MS);
    } catch (error) {
        logFailure('media store')(error);
        throw new Refusal('serverFault', 'The server could not store the video. Try again.', { status: 'unavailable' });
    }
}

/** Gives null if there are no such bytes, or if the store fails. Only a failure is logged. */
export async function getBytes({ mediaStore }, path) {
    const bytes = await withTimeLimit(mediaStore.get(path), PROVIDER_LIMIT_MS).catch((error) => {
        if (!isNotFound(error)) logFailure('media store')(error);
    });
    return bytes ? Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length) : null;
}

/** Throws if any is left, so that the job which called it runs again. */
export async function deleteBytes({ mediaStore }, paths) {
    for (let from = 0; from < paths.length; from += DELETES_AT_ONCE) {
        const deleting = paths.slice(from, from + DELETES_AT_ONCE).map((path) => mediaStore?.delete(path));
        await withTimeLimit(Promise.all(deleting), PROVIDER_LIMIT_MS);
    }
}
