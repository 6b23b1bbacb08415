import { queuedPath } from './evidenceQueue.js';
import { EVIDENCE_FORMATS } from '../../../functions/shared/sos.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { CALL_LIMIT_MS, withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { logFailure, logUnlessTimeout } from '../../../services/log.js';
import { platform } from '../../../services/platform.js';
import { Problem } from '../../../utils/problemWords.js';

const FOLDER = 'sosCopies';

const copies = new Set();

// The name is what the police or a lawyer will see.
const copyPath = (what, at, format) => `${FOLDER}/SOS-${what}-${formatLagos(at, 'yyyy-MM-dd-HHmmss')}.${format}`;

async function writeCopy(path, bytes) {
    await platform.files.write(path, bytes);
    copies.add(path);
}

async function copyOf(item) {
    const path = copyPath(item.type, item.createdAt, item.format);
    if (copies.has(path)) return path;
    const read = async () =>
        item.onPhone ? platform.files.read(queuedPath(item)) : platform.mediaStore.get(item.storagePath);
    const bytes = await withTimeLimit(read(), 3 * CALL_LIMIT_MS).catch(logUnlessTimeout('loading evidence', null));
    if (!bytes) throw new Problem('noEvidence', { message: 'It did not load. Check your connection and try again.' });
    await writeCopy(path, bytes);
    return path;
}

export const evidenceUri = async (item) => platform.files.uri(await copyOf(item));

export const shareEvidence = async (item) => platform.files.share(await copyOf(item), EVIDENCE_FORMATS[item.format]);

export async function shareTrail({ startedAt }, trail) {
    const rows = trail.map(({ lat, lng, at }) => [formatLagos(at, "yyyy-MM-dd'T'HH:mm:ss'+01:00'"), lat, lng]);
    const path = copyPath('trail', startedAt, 'csv');
    await writeCopy(path, new TextEncoder().encode(['time,lat,lng', ...rows, ''].join('\r\n')));
    await platform.files.share(path, 'text/csv');
}

/** A copy made for playing or sharing must not outlive the evidence itself. */
export async function discardCopies() {
    copies.clear();
    await platform.files.clearFolder(FOLDER).catch(logFailure('discarding copies of evidence'));
}
