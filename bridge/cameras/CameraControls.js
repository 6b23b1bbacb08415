import { setTimeout as sleep } from 'node:timers/promises';

import { MOVE_LIFE_MS } from '../../functions/shared/cameras.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';
import { followMotion } from '../onvif/motionEvents.js';
import { OnvifDevice } from '../onvif/OnvifDevice.js';
import { PanTilt } from '../onvif/PanTilt.js';

const SUBSCRIBE_AGAIN_MS = { usually: 20 * SECOND_MS, refused: 10 * MINUTE_MS, wrongLogin: 30 * MINUTE_MS };
// Somebody may switch a camera's own detection off, and it does not say so.
const EVENTS_TRUSTED_MS = 12 * HOUR_MS;
// The picture goes on changing for this long after the last command to turn.
const SETTLE_MS = 5 * SECOND_MS;

/** What ONVIF adds to a camera's video: turning, and its own judgement of motion. */
export class CameraControls {
    /** Whether the camera says that something is moving now. */
    saysMoving = false;

    #placeOf;
    #onError;
    #panTilt;
    #connecting = null;
    #isSubscribed = false;
    #toldMotionMs = -Infinity;
    #turnedMs = -Infinity;

    /** `placeOf()` gives its present `onvif` settings, host and login. */
    constructor(placeOf, onError) {
        this.#placeOf = placeOf;
        this.#onError = onError;
        this.#panTilt = new PanTilt({
            withDevice: (work) => this.#withDevice(work),
            profileToken: placeOf().turningProfile,
            moveLifeMs: MOVE_LIFE_MS,
            onError: (error) => onError('stopping', error),
        });
    }

    /** Many cameras accept a subscription and never send anything, so one is believed only once it has. */
    get tellsOfMotion() {
        return this.#isSubscribed && performance.now() - this.#toldMotionMs < EVENTS_TRUSTED_MS;
    }

    get isTurning() {
        return performance.now() - this.#turnedMs < SETTLE_MS;
    }

    move(direction) {
        this.#turnedMs = performance.now();
        return this.#panTilt.move(direction);
    }

    stop() {
        return this.#panTilt.stop();
    }

    /** Calls `onMotion` whenever the camera says that something moves, until `signal` aborts. */
    async listen(onMotion, signal) {
        const onChange = (isMoving) => {
            this.saysMoving = isMoving;
            if (!isMoving) return;
            [this.#isSubscribed, this.#toldMotionMs] = [true, performance.now()];
            onMotion();
        };
        const { sourceNames } = this.#placeOf();
        for (let lastReason = null; !signal.aborted;) {
            try {
                await this.#withDevice((device) => followMotion(device, { sourceNames, onChange, signal }));
            } catch (error) {
                if (error.reason !== lastReason && !signal.aborted) this.#onError('asking for the events of', error);
                lastReason = error.reason;
            }
            this.#isSubscribed = false;
            await sleep(SUBSCRIBE_AGAIN_MS[lastReason] ?? SUBSCRIBE_AGAIN_MS.usually, null, { ref: false });
        }
    }

    /** A power cut resets the camera's clock, which makes it refuse the login until that has been read again. */
    async #withDevice(work) {
        const wasConnected = Boolean(this.#connecting);
        try {
            return await work(await (this.#connecting ??= OnvifDevice.connect(this.#placeOf())));
        } catch (error) {
            this.#connecting = null;
            if (wasConnected && error.reason === 'wrongLogin') return this.#withDevice(work);
            throw error;
        }
    }
}
