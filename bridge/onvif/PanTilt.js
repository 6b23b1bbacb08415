import { SECOND_MS } from '../../functions/shared/time.js';

const SPEED = 0.5;
const VELOCITIES = { left: { x: -SPEED }, right: { x: SPEED }, up: { y: SPEED }, down: { y: -SPEED } };
const STOP_TRIES = 5;

/** Turns a camera, and sees that it stops `moveLifeMs` after the last move, whether or not it can time that itself. */
export class PanTilt {
    #options;
    #refusesTimeout = false;
    #timer = null;
    #queue = Promise.resolve();
    #newest = null;

    /** `withDevice(work)` calls `work` with the camera's `OnvifDevice`. */
    constructor(options) {
        this.#options = options;
    }

    move(direction) {
        const { moveLifeMs } = this.#options;
        this.#stopIn(moveLifeMs, STOP_TRIES);
        return this.#send(async (device) => {
            const move = this.#moveAt(VELOCITIES[direction]);
            const timed = { ...move, timeout: moveLifeMs };
            if (!this.#refusesTimeout && (await device.askIfAble('continuousMove', timed))) return;
            await device.ask('continuousMove', move);
            this.#refusesTimeout = true;
        });
    }

    /** Some cameras have no Stop, and some accept it and go on turning, so a speed of zero is sent as well. */
    async stop(triesLeft = STOP_TRIES) {
        clearTimeout(this.#timer);
        const { profileToken } = this.#options;
        try {
            await this.#send(async (device) => {
                const halted = await device.askIfAble('continuousMove', this.#moveAt({}));
                await device[halted ? 'askIfAble' : 'ask']('stop', { profileToken, panTilt: true });
            });
        } catch (error) {
            if (triesLeft > 1 && error.reason !== 'wrongLogin') this.#stopIn(SECOND_MS, triesLeft - 1);
            throw error;
        }
    }

    #moveAt(velocity) {
        return { ...velocity, profileToken: this.#options.profileToken, onlySendPanTilt: true };
    }

    #stopIn(waitMs, triesLeft) {
        clearTimeout(this.#timer);
        this.#timer = setTimeout(() => this.stop(triesLeft).catch(this.#options.onError), waitMs).unref();
    }

    /**
     * Commands go one at a time, so that a stop cannot overtake its move. One that is still waiting when a newer one
     * comes is dropped.
     */
    #send(command) {
        this.#newest = command;
        const run = () => (this.#newest === command ? this.#options.withDevice(command) : undefined);
        return (this.#queue = this.#queue.then(run, run));
    }
}
