import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { CameraControls } from './CameraControls.js';
import { urlWithLogin } from './findCameras.js';
import { MOTION_EVERY_MS } from './timeline.js';
import { VIDEO_FAULTS } from '../../functions/shared/ipCameras.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';
import { capture } from '../rtsp/ffmpeg.js';
import { LiveVideo } from '../rtsp/LiveVideo.js';
import { MotionDetector } from '../rtsp/MotionDetector.js';

const RETRY_WAITS_MS = [1, 2, 4, 8].map((seconds) => seconds * SECOND_MS);
// A camera locks its owner out too, after a few wrong passwords in a row.
const REFUSED_WAIT_MS = 10 * MINUTE_MS;
const FAILURES_BEFORE_LOOKING = 15;

/**
 * One camera, or one channel of an NVR, as its link lists it. It is watched and recorded only between `open` and `close`,
 * which is while it is in the app.
 */
export class IpCamera {
    roles = ['camera'];
    heartbeatSec = 60;
    isReachable = false;
    /** One of `VIDEO_FAULTS`, from when a connection fails until video arrives again. */
    fault = null;
    /** While it is open: its `Recorder`, its `CameraControls` if it has ONVIF, and its `LiveVideo` if that is arriving. */
    recorder = null;
    controls = null;
    live = null;

    #link;
    #trueNow = null;
    #guess = null;
    #running = null;
    #lastSeq = 0;
    #motionMs = -Infinity;

    /** `settings` are described in `findCameras.js`. */
    constructor(id, settings, link) {
        Object.assign(this, { id, settings, store: link.store, network: link.network });
        this.#link = link;
    }

    get name() {
        return this.settings.name;
    }

    get model() {
        return this.settings.model;
    }

    get host() {
        return new URL(this.settings.url).hostname;
    }

    get turns() {
        return Boolean(this.settings.onvif?.turningProfile);
    }

    /** `trueNow()` gives the time, or null while the bridge does not know it. */
    open(trueNow) {
        this.#trueNow = trueNow;
        this.recorder ??= this.store.openRecorder(this.id, (error) => this.#log('recording', error));
        const since = (this.recorder.files.at(-1)?.to ?? 0) + MINUTE_MS;
        this.#guess = trueNow() === null ? { since, aheadMs: since - performance.now() } : null;
        this.#connect();
    }

    /** Takes new settings, as when its password or its address has changed. */
    change(settings) {
        const isSame = isDeepStrictEqual(this.settings, { ...this.settings, ...settings });
        Object.assign(this.settings, settings);
        if (this.#running && !(isSame && this.isReachable)) this.#connect();
    }

    async close() {
        this.#running?.abort();
        [this.#running, this.live, this.isReachable] = [null, null, false];
        await this.recorder?.finish();
    }

    /** After a power cut with no internet, it counts on from its last recording, so that it can go on recording. */
    now() {
        return this.#guess ? Math.round(performance.now() + this.#guess.aheadMs) : this.#trueNow();
    }

    /** Once the time is known, all that was dated by a guess is put right. */
    checkClock() {
        if (!this.#guess || this.#trueNow() === null) return;
        const shiftMs = this.#trueNow() - this.now();
        this.recorder.redate(this.#guess.since - MINUTE_MS / 2, shiftMs);
        this.live?.redate(shiftMs);
        this.#guess = null;
    }

    #connect() {
        this.#running?.abort();
        const { signal } = (this.#running = new AbortController());
        const placeOf = () => ({ ...this.settings, ...this.settings.onvif, host: this.host });
        this.controls = this.settings.onvif && new CameraControls(placeOf, (doing, error) => this.#log(doing, error));
        this.controls?.listen(() => this.#noteMotion(), signal);
        this.#keepWatching(signal);
    }

    async #keepWatching(signal) {
        for (let failures = 0, lastReason = null; !signal.aborted; failures++) {
            this.live = null;
            const error = await this.#watch(signal).catch((thrown) => thrown);
            if (signal.aborted) return;
            if (this.live?.segments.length > 1) [failures, lastReason] = [0, null];
            if (error.reason !== lastReason) this.#log('watching', error);
            // One refusal may only mean that the camera is still starting.
            const isRefused = error.reason === 'wrongLogin' && lastReason === 'wrongLogin';
            [lastReason, this.live] = [error.reason, null];
            this.fault = VIDEO_FAULTS.includes(error.reason) ? error.reason : 'unreachable';
            this.#setReachable(false);
            this.recorder.finish();
            if (isRefused || (failures + 1) % FAILURES_BEFORE_LOOKING === 0) this.#link.lookFor(this);
            const waitMs = isRefused ? REFUSED_WAIT_MS : (RETRY_WAITS_MS[failures] ?? RETRY_WAITS_MS.at(-1));
            await sleep(waitMs, null, { ref: false });
        }
    }

    async #watch(signal) {
        const detector = new MotionDetector(() => this.#onMovingPicture());
        const stream = {
            ...this.settings,
            url: urlWithLogin(this.settings),
            onGlimpses: (bytes) => detector.take(bytes),
        };
        for await (const { header, samples } of capture(stream, signal)) {
            signal.throwIfAborted();
            this.live ??= new LiveVideo({
                header,
                // A number is skipped, which tells the relay and the recorder that there was a break.
                firstSeq: this.#lastSeq + 2,
                now: () => this.now(),
                onSegment: (segment) => this.#onSegment(header, segment),
            });
            this.live.add(samples);
        }
    }

    #onSegment(header, segment) {
        [this.#lastSeq, this.fault] = [segment.seq, null];
        this.recorder.add(header, segment);
        this.#setReachable(true);
        this.#link.emit('heard', this.id);
    }

    /** The camera's own detection comes first, because its owner may have told it to ignore the street. */
    #onMovingPicture() {
        if (!this.controls?.tellsOfMotion || this.controls.saysMoving) this.#noteMotion();
    }

    #noteMotion() {
        if (!this.#running || this.controls?.isTurning || performance.now() - this.#motionMs < MOTION_EVERY_MS) return;
        this.#motionMs = performance.now();
        this.recorder.mark(this.now());
        this.#link.emit('sensed', this.id, 'motion');
    }

    #setReachable(isReachable) {
        if (isReachable === this.isReachable) return;
        this.isReachable = isReachable;
        this.#link.emit('change');
    }

    #log(doing, error) {
        this.#link.log(`${doing} ${this.name} at ${this.host}`, error);
    }
}
