/**
 * The picture of a camera's event. `stills/{deviceId}/kept/{stillId}` holds its `id` and `deleteAt`. It is written with
 * the event, and so before any bytes: an upload is taken only where there is one, and a crash can hide no picture.
 *
 * The record does not lie under the account, and its job names no owner, so that both outlast a deleted account until
 * the bytes have gone.
 */
import { checkWatcher } from './access.js';
import { readAsCamera } from './callingCamera.js';
import { deleteBytes, getBytes, putBytes } from './storedBytes.js';
import { invalid, Refusal } from '../../services/refusal.js';
import { keyedHash } from '../../services/secrets.js';
import { Transaction } from '../../services/Transaction.js';
import { devicePath } from '../../shared/paths.js';
import { STILL_KEPT_MS } from '../../shared/retention.js';
import { DAY_MS, MINUTE_MS } from '../../shared/time.js';
import { notAllowed } from '../homes/access.js';

export const ERASE_STILL_TASK = 'cameras.eraseStill';
export const ERASE_STILLS_TASK = 'cameras.eraseStills';

const STILLS_AT_ONCE = 100;
// An upload that was under way when its camera was removed has landed by then.
const SECOND_PASS_MS = 10 * MINUTE_MS;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const recordsPath = (deviceId) => `stills/${deviceId}/kept`;
const recordPath = (deviceId, stillId) => `${recordsPath(deviceId)}/${stillId}`;
const bytesPath = (deviceId, stillId) => `stills/${deviceId}/${stillId}.jpg`;

/** The server's own name for the event that a camera calls `eventId`. After a factory reset its ids may begin again. */
export const stillIdOf = ({ deviceId, resets = 0 }, eventId) =>
    keyedHash('still', deviceId, resets, eventId).slice(0, 12);

function scheduleErasing(tx, deviceId, stillId, at) {
    tx.schedule({
        type: ERASE_STILL_TASK,
        key: `${deviceId}:${stillId}`,
        at,
        ownerId: null,
        payload: { deviceId, stillId },
    });
}

export function expectStill(tx, device, id) {
    const { deleteAt } = tx.set(recordPath(device.id, id), { id, deleteAt: tx.now + STILL_KEPT_MS });
    scheduleErasing(tx, device.id, id, deleteAt);
}

export async function wantsStill(server, key, eventId) {
    const tx = new Transaction(server);
    const [, record] = await readAsCamera(tx, key, recordPath(key.deviceId, stillIdOf(key, eventId)));
    return { wanted: Boolean(server.mediaStore) && tx.now + DAY_MS < record?.deleteAt };
}

export async function takeStill(server, key, eventId, body) {
    if (!body.subarray(0, JPEG_START.length).equals(JPEG_START)) throw invalid({ path: [], message: 'Send a JPEG.' });
    const { wanted } = await wantsStill(server, key, eventId);
    if (wanted) await putBytes(server, bytesPath(key.deviceId, stillIdOf(key, eventId)), body);
    return { wanted };
}

export async function serveStill(server, watcher, stillId) {
    const tx = new Transaction(server);
    const [device, record] = await Promise.all([
        tx.peek(devicePath(watcher)),
        tx.peek(recordPath(watcher.id, stillId)),
    ]);
    checkWatcher(watcher, device);
    if (watcher.holder === 'viewer') throw notAllowed('history');
    const bytes =
        server.mediaStore && tx.now < record?.deleteAt && (await getBytes(server, bytesPath(device.id, stillId)));
    if (!bytes) throw new Refusal('noStill', 'There is no picture of that event.', { status: 'not-found' });
    return bytes;
}

export async function eraseStill(tx, { deviceId, stillId }) {
    await deleteBytes(tx.server, [bytesPath(deviceId, stillId)]);
    tx.delete(recordPath(deviceId, stillId));
}

export const eraseStillsSoon = (tx, { id: deviceId }) =>
    tx.schedule({ type: ERASE_STILLS_TASK, key: deviceId, at: tx.now, ownerId: null, payload: { deviceId } });

/** Deletes a removed camera's stills, a page at a time. */
export async function eraseStills(tx, { deviceId }) {
    const ids = (await tx.list(recordsPath(deviceId), { limit: STILLS_AT_ONCE })).map(({ id }) => id);
    await deleteBytes(
        tx.server,
        ids.map((id) => bytesPath(deviceId, id)),
    );
    for (const id of ids) {
        tx.delete(recordPath(deviceId, id));
        scheduleErasing(tx, deviceId, id, tx.now + SECOND_PASS_MS);
    }
    if (ids.length === STILLS_AT_ONCE) eraseStillsSoon(tx, { id: deviceId });
}
