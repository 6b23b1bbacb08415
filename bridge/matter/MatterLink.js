import { EventEmitter } from 'node:events';

import { SECOND_MS } from '../../functions/shared/time.js';

const OPEN_AGAIN_MS = 5 * SECOND_MS;

/**
 * The Matter devices that have been shared with the bridge. The library is large and announces itself on the network,
 * so it is loaded only in a home that has such a device. `openNetwork()` gives the library's `Network` to use,
 * or throws while there is none.
 */
export class MatterLink extends EventEmitter {
    isReady = true;

    #options;
    #inUse;
    #opening = null;
    #controller = null;
    #retryTimer = null;

    constructor(options) {
        super();
        this.#options = options;
        this.#inUse = options.openFile('matter-in-use');
    }

    get devices() {
        return this.#controller?.devices ?? [];
    }

    get hasListed() {
        return this.#controller?.hasListed ?? !this.#inUse.data.isInUse;
    }

    async start() {
        if (this.#inUse.data.isInUse) await this.#open();
    }

    async stop() {
        await Promise.allSettled([this.#opening]);
        clearTimeout(this.#retryTimer);
        await this.#controller?.stop();
    }

    async search({ code, limitSec }, signal) {
        this.#inUse.data.isInUse = true;
        await Promise.all([this.#inUse.save(), this.#open()]);
        return this.#controller.commission(code, limitSec, signal);
    }

    async release(id, idsInUse) {
        await this.#controller?.release(id, idsInUse);
    }

    #open() {
        return (this.#opening ??= this.#load());
    }

    async #load() {
        try {
            const network = await this.#options.openNetwork();
            const { MatterController } = await import('./MatterController.js');
            const emit = (...event) => this.emit(...event);
            this.#controller = new MatterController({ ...this.#options, network, emit });
            await this.#controller.start();
            this.isReady = true;
        } catch (error) {
            await Promise.allSettled([this.#controller?.stop()]);
            [this.isReady, this.#controller, this.#opening] = [false, null, null];
            // Whoever asked first is given the error, and logs it.
            clearTimeout(this.#retryTimer);
            this.#retryTimer = setTimeout(() => Promise.allSettled([this.#open()]), OPEN_AGAIN_MS);
            throw error;
        } finally {
            this.emit('change');
        }
    }
}
