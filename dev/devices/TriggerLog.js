import { randomBytes } from 'node:crypto';

const MAX_TRIGGERS = 100;

/** The triggers that a simulated device has sensed and the server has yet to answer. They outlast a power cut. */
export class TriggerLog {
    #device;
    #unsent = [];

    constructor(device) {
        this.#device = device;
    }

    add(type) {
        const { powered, boot } = this.#device;
        if (!powered) return;
        const trigger = { id: randomBytes(4).toString('hex'), type, boot, timerMs: performance.now() };
        this.#unsent = [...this.#unsent, trigger].slice(-MAX_TRIGGERS);
    }

    /** Like most cheap sensors it has no clock, only a timer that a restart sets back. */
    forReport() {
        return this.#unsent.map(({ boot, timerMs, ...trigger }) =>
            boot === this.#device.boot ? { ...trigger, ageMs: Math.floor(performance.now() - timerMs) } : trigger,
        );
    }

    /** Drops the triggers that a report carried, or all of them. */
    forget(sent = this.#unsent) {
        this.#unsent = this.#unsent.filter(({ id }) => !sent.some((one) => one.id === id));
    }
}
