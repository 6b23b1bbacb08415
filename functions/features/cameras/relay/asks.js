/**
 * Every request but live video goes through the relay as an ask: `{ method, path, query }`, with the number of the piece
 * that holds its body in `bodyPiece`. The camera's `answer` is `{ status, size }`, and one piece of bytes. Each further
 * piece of a long answer is another ask, which names the first as its `file`, and an `offset`.
 */
import { relayRefusal } from './allowance.js';
import {
    addAsk,
    awaitChange,
    cameraSilent,
    keepOpen,
    piecePath,
    readAsWatcher,
    relayPath,
    takeNumber,
} from './session.js';
import { invalid, Refusal } from '../../../services/refusal.js';
import { transact } from '../../../services/transact.js';
import { Transaction } from '../../../services/Transaction.js';
import { MAX_RELAYED_SEGMENT_BYTES, PIECE_BYTES } from '../../../shared/cameras.js';
import { clamp } from '../../../shared/clamp.js';
import { SECOND_MS } from '../../../shared/time.js';
import { readAsCamera } from '../callingCamera.js';
import { getBytes, putBytes } from '../storedBytes.js';

// A camera must not turn or speak long after it was asked to.
const COMMAND_LIFE_MS = 5 * SECOND_MS;
const FILE_LIFE_MS = 18 * SECOND_MS;
const HOLD_MS = 25 * SECOND_MS;
const PIECES_AHEAD = 2;
const MAX_FILE_BYTES = 100e6;
// A file counts against the account's minutes as much as live video of its size would.
const LIVE_BYTES_PER_MS = 25;

/** Runs `change(tx, device)` on the camera's open relay. */
const inRelay = (server, watcher, spentMs, change) =>
    transact(server, async (tx) => {
        const [device] = await readAsWatcher(tx, watcher, relayPath(watcher));
        await keepOpen(tx, device, { spentMs });
        return change(tx, device);
    });

async function storeBody(server, watcher, body) {
    const bodyPiece = await inRelay(server, watcher, 0, takeNumber);
    await putBytes(server, piecePath(watcher, 'asks', bodyPiece), body);
    return { bodyPiece };
}

function refusalFor(status) {
    if (status !== 404) return new Refusal('cameraFault', 'The camera could not do that.', { httpStatus: 502 });
    return new Refusal('notRecorded', 'The camera has no video from that time.', { status: 'not-found' });
}

/** Gives the ask's number `n` and the whole answer's `size`, once the camera has answered. */
async function askCamera(server, watcher, ask, { lifeMs, spentMs = 0 }) {
    const n = await inRelay(server, watcher, spentMs, (tx, device) => addAsk(tx, device, ask, lifeMs));
    const answerIn = ({ asks }) => asks.find((each) => each.n === n)?.answer;
    const answer = await awaitChange(server, relayPath(watcher), lifeMs, answerIn);
    if (!answer) throw cameraSilent();
    if (answer.status !== 200) throw refusalFor(answer.status);
    return { n, size: answer.size };
}

export async function relayCommand(server, watcher, request, body) {
    const ask = { ...request, ...(body && (await storeBody(server, watcher, body))) };
    await askCamera(server, watcher, ask, { lifeMs: COMMAND_LIFE_MS });
}

/** Has the camera put the whole of a short answer in the media store, and gives the numbers of its pieces. */
export async function storeAnswer(server, watcher, request) {
    const ask = (more) =>
        askCamera(server, watcher, { ...request, ...more }, { lifeMs: FILE_LIFE_MS, spentMs: SECOND_MS });
    const { n: file, size } = await ask();
    if (size > MAX_RELAYED_SEGMENT_BYTES) throw refusalFor(500);
    const offsets = Array.from({ length: Math.ceil(size / PIECE_BYTES) - 1 }, (_, index) => (index + 1) * PIECE_BYTES);
    const later = await Promise.all(offsets.map((offset) => ask({ file, offset })));
    return [file, ...later.map(({ n }) => n)];
}

async function fetchPiece(server, watcher, ask, options) {
    const answer = await askCamera(server, watcher, ask, options);
    const bytes = await getBytes(server, piecePath(watcher, 'asks', answer.n));
    if (!bytes) throw cameraSilent();
    return { ...answer, bytes };
}

/** Gives a file's `size` and its `pieces`. The camera is asked for each only shortly before the phone takes it. */
export async function relayFile(server, watcher, request) {
    const first = await fetchPiece(server, watcher, request, { lifeMs: FILE_LIFE_MS, spentMs: SECOND_MS });
    const { n: file, size } = first;
    if (size > MAX_FILE_BYTES) {
        const message = 'That clip is too large to download when you are out. Save it on the same Wi-Fi as the camera.';
        throw new Refusal('tooLarge', message, { httpStatus: 413 });
    }

    async function* pieces() {
        const options = { lifeMs: PIECES_AHEAD * FILE_LIFE_MS, spentMs: Math.round(PIECE_BYTES / LIVE_BYTES_PER_MS) };
        const coming = [];
        let offset = PIECE_BYTES;
        yield first.bytes;
        while (offset < size || coming.length > 0) {
            for (; offset < size && coming.length < PIECES_AHEAD; offset += PIECE_BYTES) {
                // A failure is held as a value until its turn, since nothing is waiting for it yet.
                coming.push(
                    fetchPiece(server, watcher, { ...request, file, offset }, options).catch((error) => ({ error })),
                );
            }
            const piece = await coming.shift();
            if (piece.size !== size) throw piece.error ?? refusalFor(500);
            yield piece.bytes;
        }
    }
    return { size, pieces: pieces() };
}

/** The camera's held request for the asks that come `after` the last that it took. */
export async function awaitAsks(server, key, { after }) {
    const camera = { id: key.deviceId };
    const [device, relay] = await readAsCamera(new Transaction(server), key, relayPath(camera));
    const openMs = relay?.openUntil - server.clock.now();
    if (relayRefusal(server, device) || !(openMs > 0)) return { open: false, asks: [] };

    function newIn({ asks }) {
        const fresh = asks.filter(({ n, endsAt, answer }) => n > after && !answer && server.clock.now() < endsAt);
        return fresh.length > 0 && fresh;
    }
    const asks = newIn(relay) || (await awaitChange(server, relayPath(camera), Math.min(HOLD_MS, openMs), newIn));
    const withBodies = (asks ?? []).map(async ({ endsAt, bodyPiece, ...ask }) => {
        const body = bodyPiece && (await getBytes(server, piecePath(camera, 'asks', bodyPiece)));
        return { ...ask, ...(body && { body: body.toString('base64') }) };
    });
    return { open: true, asks: await Promise.all(withBodies) };
}

export async function takeAnswer(server, key, { n, status, size, body }) {
    const camera = { id: key.deviceId };
    const isAwaited = (ask) => ask.n === n && !ask.live && !ask.answer && server.clock.now() < ask.endsAt;
    const [, relay] = await readAsCamera(new Transaction(server), key, relayPath(camera));
    const { method, offset = 0 } = relay?.asks.find(isAwaited) ?? {};
    if (!method) return { wanted: false };

    if (method === 'GET' && status === 200) {
        if (body.length !== clamp(size - offset, 0, PIECE_BYTES)) {
            throw invalid({
                path: ['size'],
                message: `Send ${PIECE_BYTES} bytes from the offset, or all that is left.`,
            });
        }
        await putBytes(server, piecePath(camera, 'asks', n), body);
    }
    await transact(server, async (tx) => {
        const { asks } = await tx.get(relayPath(camera));
        const answered = asks.map((ask) => (ask.n === n ? { n, endsAt: ask.endsAt, answer: { status, size } } : ask));
        tx.update(relayPath(camera), { asks: answered });
    });
    return { wanted: true };
}
