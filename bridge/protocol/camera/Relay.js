import { setTimeout as sleep } from 'node:timers/promises';

import { answerRequest } from './answers.js';
import { fileOf, packUploads, segmentsToSend } from './liveUploads.js';
import { PIECE_BYTES } from '../../../functions/shared/cameras.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

const SEGMENT_CHECK_MS = 50;
const RETRY_MS = SECOND_MS;
// Longer than the server holds a request for asks.
const CALL_LIMIT_MS = 40 * SECOND_MS;
const KEPT_FILES = 4;

const isFinal = ({ status }) => status >= 400 && status < 500 && status !== 409 && status !== 429;

/** A camera's side of the relay. It sends live video and answers phones' requests only for as long as the server asks. */
export class Relay {
    #camera;
    #running = new AbortController();
    // By name: each loop that is running, and whether it has been `wantedAgain` since it last called the server.
    #loops = new Map();
    // Each answer that is sent in several pieces is kept here, by the number of its first ask, so that all its pieces
    // are cut from the same file.
    #files = new Map();
    #laterPieces = Promise.resolve();
    #lastAsk = 0;

    constructor(camera) {
        this.#camera = camera;
    }

    /** Takes the value of the desired item `relay`. */
    start({ view }) {
        if (view) this.#sendLive(view);
        this.#keepUp('asks', (call) => this.#takeAsks(call));
    }

    stop() {
        this.#running.abort();
        this.#running = new AbortController();
        this.#loops = new Map();
        this.#files.clear();
    }

    /** Repeats `step` until it gives false, through any failure that may pass. */
    async #keepUp(name, step) {
        const [loops, { signal }] = [this.#loops, this.#running];
        if (loops.has(name)) return void (loops.get(name).wantedAgain = true);
        const loop = { wantedAgain: true };
        loops.set(name, loop);
        const call = (path, body) =>
            this.#camera.callServer(`relay/${path}`, {
                body,
                signal: AbortSignal.any([signal, AbortSignal.timeout(CALL_LIMIT_MS)]),
            });

        // The server's "no more" can arrive just after its next "start", and the loop must then go on.
        while (loop.wantedAgain && !signal.aborted) {
            loop.wantedAgain = false;
            try {
                if (await step(call)) loop.wantedAgain = true;
            } catch (error) {
                if (signal.aborted) break;
                if (!loop.hasFailed) this.#camera.onError(error);
                Object.assign(loop, { hasFailed: true, wantedAgain: !isFinal(error) });
                await sleep(RETRY_MS);
            }
        }
        loops.delete(name);
    }

    #sendLive(view) {
        const { source } = this.#camera;
        let sent = {};
        this.#camera.lastReachedBy = 'relay';
        this.#keepUp(view, async (call) => {
            const send = ({ chunks, body }) =>
                call(`live/${view}?${new URLSearchParams({ chunks: JSON.stringify(chunks) })}`, body);
            const segments = segmentsToSend((await source.segments(view)) ?? [], sent.segment);
            if (segments.length === 0) {
                await sleep(SEGMENT_CHECK_MS);
                // With nothing to upload, no reply will say that the viewers have gone, so this stops when the relay
                // closes.
                return this.#loops.has('asks');
            }

            const header = await source.header(view);
            const files = sent.header?.equals(header) ? [] : [{ header: true, bytes: header }];
            for (const [index, segment] of segments.entries()) {
                const file = await fileOf(source, view, segment, index === 0 && segment.seq !== sent.segment?.seq + 1);
                if (file) files.push(file);
            }
            let reply = { wanted: true };
            for (const upload of packUploads(files)) if (reply.wanted) reply = await send(upload);
            sent = reply.wanted && !reply.needsHeader ? { header, segment: segments.at(-1) } : {};
            return reply.wanted;
        });
    }

    async #takeAsks(call) {
        const { open, asks } = await call('asks', { after: this.#lastAsk });
        for (const ask of asks) {
            this.#lastAsk = ask.n;
            const answer = () => this.#answer(call, ask).catch(this.#camera.onError);
            if (ask.live) this.#sendLive(ask.live);
            // A clip's pieces go one at a time, so that they leave room on the link for live video and talk.
            else if (ask.offset > 0) this.#laterPieces = this.#laterPieces.then(answer);
            else answer();
        }
        if (!open) this.#files.clear();
        return open;
    }

    async #answer(call, { n, method, path, query, body = '', file = n, offset = 0 }) {
        this.#camera.lastReachedBy = 'relay';
        // The server has already checked what this person may ask.
        const request = { method, path, query, body: Buffer.from(body, 'base64') };
        const answer = this.#files.get(file) ?? (await answerRequest(this.#camera, request, 'phone'));
        const { status, body: whole } = answer;

        this.#files.delete(file);
        if (offset + PIECE_BYTES < whole.size) this.#files.set(file, answer);
        if (this.#files.size > KEPT_FILES) this.#files.delete(this.#files.keys().next().value);

        const piece = Buffer.from(await whole.slice(offset, offset + PIECE_BYTES).arrayBuffer());
        const send = () => call(`answers/${n}?${new URLSearchParams({ status, size: whole.size })}`, piece);
        // A connection that has been idle often fails once, and a repeated answer is harmless.
        await send().catch((error) => (isFinal(error) ? Promise.reject(error) : send()));
    }
}
