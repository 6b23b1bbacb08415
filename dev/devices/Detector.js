import { button, SimulatedDevice } from './SimulatedDevice.js';

export class Detector extends SimulatedDevice {
    alarm = false;

    constructor(options) {
        super({ model: 'MG-D1', capabilities: ['battery'], batteryPct: 86, checkInSec: 10, ...options });
    }

    report() {
        return { state: { status: this.alarm ? 'alarm' : 'normal' } };
    }

    react({ alarm = this.alarm }) {
        this.alarm = alarm;
    }

    facts() {
        return { Air: this.alarm ? 'ALARM' : 'clear' };
    }

    controls() {
        return [button(this.alarm ? 'Clear the air' : 'Raise alarm', { alarm: !this.alarm })];
    }
}
