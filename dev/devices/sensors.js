import { button, SimulatedDevice } from './SimulatedDevice.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const CHIRP_MS = 3 * SECOND_MS;

const ON_A_BATTERY = { capabilities: ['battery'], batteryPct: 92, heartbeatSec: 10 };

export class DoorSensor extends SimulatedDevice {
    open = false;

    constructor(options) {
        super({ model: 'MG-S1', ...ON_A_BATTERY, ...options });
    }

    report() {
        return { state: { open: this.open } };
    }

    react({ open = this.open }) {
        if (open && !this.open) this.triggers.add('opened');
        this.open = Boolean(open);
    }

    facts() {
        return { Door: this.open ? 'open' : 'shut' };
    }

    controls() {
        return [button(this.open ? 'Shut the door' : 'Open the door', { open: !this.open })];
    }
}

export class MotionSensor extends SimulatedDevice {
    constructor(options) {
        super({ model: 'MG-S2', ...ON_A_BATTERY, ...options });
    }

    react({ motion }) {
        if (motion) this.triggers.add('motion');
    }

    controls() {
        return [button('Walk past', { motion: true })];
    }
}

export class Siren extends SimulatedDevice {
    sounding = false;

    #stop;

    constructor(options) {
        super({ model: 'MG-S3', ...ON_A_BATTERY, listens: true, ...options });
    }

    report() {
        return { state: { sounding: this.sounding } };
    }

    obey(desired) {
        const { item, value } = desired;
        if (item === 'siren') this.#soundFor(value.sounding ? value.expiresAt - Date.now() : 0);
        else if (item !== 'test') return super.obey(desired);
        else if (!this.sounding) this.#soundFor(CHIRP_MS);
        return { ok: true };
    }

    erase() {
        this.#soundFor(0);
    }

    unplug() {
        this.#soundFor(0);
        super.unplug();
    }

    facts() {
        return { Siren: this.sounding ? 'SOUNDING' : 'quiet' };
    }

    // It stops by itself, so that losing the internet cannot leave it sounding.
    #soundFor(spanMs) {
        clearTimeout(this.#stop);
        this.sounding = spanMs > 0;
        if (!this.sounding) return;
        this.#stop = setTimeout(() => {
            this.sounding = false;
            this.reportNow();
        }, spanMs);
    }
}
