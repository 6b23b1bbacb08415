import { serveDirectly } from './directRoutes.js';
import { EventQueue } from './EventQueue.js';
import { Relay } from './Relay.js';

// A phone hangs up whenever its user leaves the screen or seeks in a clip.
const HANG_UPS = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE', 'ECONNRESET'];

/**
 * One camera's whole side of `docs/device-protocol.md`: its key, the direct routes, the relay, and events with stills.
 *
 * The pictures come from a `source`, which has the `kind` and `capabilities` that the device announced. Any of its
 * methods may be async, and gives null where it has nothing:
 * - `segments(view)`: the last four or more, oldest first, as `functions/shared/playlists.js` describes them
 * - `header(view)`, `segment(view, seq)`: Buffers of fragmented MP4
 * - `withLeadIn(view, seq)`: a segment behind its lead-in, which is needed only if some have `leadInBytes`
 * - `snapshot(view, at)`: a JPEG, as a Buffer or a Blob. Without `at` it is of the present
 * - `still(view, at)`: optional, a smaller JPEG for an event
 * - with `localRecord`: `recordings(view, { from, to })`, and `clip(view, { from, to })` as a Buffer or a Blob
 * - with `ptz`: `move(direction)`, which must end by itself after a second, and `stop()`
 * - with `talk`: `talk({ talkId, rate }, bytes)`
 *
 * `callServer(path, { method, body, signal })` calls a route under `device/v1/` as this camera and gives the reply. It
 * sends a Buffer as it is and any other body as JSON, and a refusal throws an error that has a `status`.
 */
export class CameraEndpoint {
    /** How a phone last reached it: "local", "remote" or "relay". */
    lastReachedBy = null;
    /** Where each player that came directly was told to start. */
    starts = [];

    #relay = new Relay(this);
    #events;

    constructor({ source, callServer, onError, now = () => Date.now(), saved = {} }) {
        Object.assign(this, { source, callServer, onError, now, key: saved.key ?? null });
        this.#events = new EventQueue(this, saved.events);
    }

    /** What must outlast a power cut. Hand it back to the constructor. */
    get saved() {
        return { key: this.key, events: this.#events.saved };
    }

    /** Its fields of a report's `state.camera`. */
    get state() {
        return { keyId: this.key?.id ?? null, relays: true };
    }

    /** Its fields of the report itself. */
    report() {
        return { cameraEvents: this.#events.list() };
    }

    /** The server has answered `report`. Resolves, and never rejects, once the stills that follow it are done. */
    delivered({ cameraEvents }) {
        return this.#events.delivered(cameraEvents);
    }

    /** `type` is "motion", "doorbell" or "impact". Report at once afterwards. */
    noteEvent(type) {
        this.#events.note(type);
    }

    /** Carries out a desired item and gives `{ ok }`, or gives undefined for one that is not its own. */
    obey({ item, value }) {
        if (item === 'cameraKey') this.key = value;
        else if (item === 'relay') this.#relay.start(value);
        else return undefined;
        return { ok: true };
    }

    /** Answers a request whose `url` begins at `/v1/`. `address` is "local" or "remote", by the connection it came on. */
    async serve(request, response, address) {
        try {
            await serveDirectly(this, request, response, address);
        } catch (error) {
            response.destroy();
            if (!HANG_UPS.includes(error.code)) this.onError(error);
        }
    }

    stop() {
        this.#relay.stop();
    }

    /** Forgets all that belonged to its owner, after a removal or a factory reset. */
    erase() {
        this.stop();
        this.key = null;
        this.#events = new EventQueue(this);
    }
}
