import { EventEmitter } from 'node:events';

/**
 * The Matter devices that have been shared with the bridge. The library is large and announces itself on the network,
 * so it is loaded only in a home that has such a device. `openNetwork()` gives the library's `Network` to use.
 */
export class MatterLink extends EventEmitter {
    isReady = true;

    #options;
    #inUse;
    #opening = null;
    #controller = null;

    constructor(options) {
        super();
        this.#options = options;
        this.#inUse = options.openFile('matter-in-use');
    }

    get devices() {
        return this.#controller?.devices ?? [];
    }

    async start() {
        if (this.#inUse.data.isInUse) await this.#open();
    }

    async stop() {
        await Promise.allSettled([this.#opening]);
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
        return (this.#opening ??= this.#load().catch((error) => {
            this.isReady = false;
            this.emit('change');
            throw error;
        }));
    }

    async #load() {
        const { MatterController } = await import('./MatterController.js');
        this.#controller = new MatterController({ ...this.#options, emit: (...event) => this.emit(...event) });
        await this.#controller.start();
    }
}
