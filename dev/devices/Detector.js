import { button, SimulatedDevice } from './SimulatedDevice.js';
import { SENSITIVITIES } from '../../functions/shared/devices.js';
import { SECOND_MS } from '../../functions/shared/time.js';

export class Detector extends SimulatedDevice {
    alarm = false;
    fault = false;
    sensitivity = 'med';

    #testEndsAt = 0;
    #alarmUntold = false;

    constructor({ testSec = 15, ...options }) {
        super({ model: 'MG-D1', capabilities: ['battery'], batteryPct: 86, heartbeatSec: 10, ...options });
        this.testSec = testSec;
    }

    get testing() {
        return !this.alarm && Date.now() < this.#testEndsAt;
    }

    report() {
        const status = ((this.alarm || this.#alarmUntold) && 'alarm') || (this.fault && 'fault') || 'normal';
        return { state: { status, sensitivity: this.sensitivity, testing: this.testing } };
    }

    delivered({ state }) {
        if (state.status !== 'alarm') return;
        this.#alarmUntold = false;
        if (!this.alarm) this.reportNow();
    }

    obey(desired) {
        if (this.fault) return { ok: false, reason: 'fault' };
        if (desired.item === 'sensitivity') this.sensitivity = desired.value;
        else if (desired.item === 'test') this.react({ testing: true });
        else return super.obey(desired);
        return { ok: true };
    }

    erase() {
        this.sensitivity = 'med';
    }

    react({ alarm = this.alarm, fault = this.fault, testing }) {
        this.#alarmUntold ||= alarm && !this.alarm;
        Object.assign(this, { alarm, fault });
        if (alarm || testing === false) this.#testEndsAt = 0;
        else if (testing) this.#testEndsAt = Date.now() + this.testSec * SECOND_MS;
    }

    facts() {
        return {
            Air: this.alarm ? 'ALARM' : 'clear',
            Sensor: (this.fault && 'faulty') || (this.testing && 'testing') || 'working',
            Sensitivity: SENSITIVITIES[this.sensitivity],
        };
    }

    controls() {
        return [
            button(this.alarm ? 'Clear the air' : 'Raise alarm', { alarm: !this.alarm }),
            button(this.fault ? 'Mend sensor' : 'Break sensor', { fault: !this.fault }),
            button('Press test button', { testing: true }),
        ];
    }
}
