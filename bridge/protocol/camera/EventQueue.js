import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_CAMERA_EVENTS, viewsOf } from '../../../functions/shared/cameras.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

const STILL_WAITS_MS = [0, 2, 10, 30, 60].map((seconds) => seconds * SECOND_MS);

/**
 * Keeps a camera's events until the server has answered a report of them. Their stills are uploaded afterwards, so that
 * no alert waits for a picture.
 */
export class EventQueue {
    #camera;
    #waiting;

    constructor(camera, saved = []) {
        this.#camera = camera;
        this.#waiting = saved;
    }

    /**
     * What is kept through a restart. An event's age and still are not, so its still is then taken from the recording.
     */
    get saved() {
        return this.#waiting.map(({ id, type, at }) => ({ id, type, at }));
    }

    note(type) {
        const at = this.#camera.now();
        const id = randomBytes(8).toString('hex');
        this.#waiting.push({ id, type, at, notedAt: performance.now(), still: this.#takeStill() });
        if (this.#waiting.length <= MAX_CAMERA_EVENTS) return;
        // When a long outage fills the queue, motion is dropped before a doorbell or an impact is.
        const oldestMotion = this.#waiting.findIndex((event) => event.type === 'motion');
        this.#waiting.splice(Math.max(0, oldestMotion), 1);
    }

    list() {
        const ageOf = (notedAt) => notedAt && Math.round(performance.now() - notedAt);
        return this.#waiting.map(({ id, type, at, notedAt }) => ({ id, type, at, ageMs: ageOf(notedAt) }));
    }

    /** Resolves once the stills of the `reported` events have been sent, the newest first, or given up. */
    async delivered(reported) {
        const done = this.#waiting.filter((event) => reported.some(({ id }) => id === event.id));
        this.#waiting = this.#waiting.filter((event) => !done.includes(event));
        await Promise.all(done.reverse().map((event) => this.#sendStill(event)));
    }

    async #takeStill(at) {
        const { source, onError } = this.#camera;
        try {
            const picture = await (source.still ?? source.snapshot).call(source, viewsOf(source.kind)[0], at);
            return picture && Buffer.from(await new Blob([picture]).arrayBuffer());
        } catch (error) {
            onError(error);
            return null;
        }
    }

    async #sendStill({ id, type, at, still = this.#takeStill(at) }) {
        const { callServer, onError } = this.#camera;
        const body = await still;
        if (!body) return;
        let failure;
        for (const waitMs of STILL_WAITS_MS) {
            if (waitMs > 0) await sleep(waitMs, null, { ref: false });
            try {
                // The server drops most motion as too frequent, so asking first spares the household's data.
                const { wanted = true } = type === 'motion' && (await callServer(`stills/${id}`, { method: 'GET' }));
                if (wanted) await callServer(`stills/${id}`, { body });
                return;
            } catch (error) {
                failure = error;
                if (error.status < 500) break;
            }
        }
        onError(failure);
    }
}
