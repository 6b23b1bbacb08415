import { withCamera } from './camera/withCamera.js';
import { SimulatedDevice } from './SimulatedDevice.js';

export class Camera extends withCamera(SimulatedDevice) {
    constructor({ capabilities = ['ptz', 'talk', 'localRecord', 'battery'], ...options }) {
        // Only a battery camera has settings to collect, so only its heartbeat is quick.
        const battery = capabilities.includes('battery') && { batteryPct: 78, heartbeatSec: 5 };
        super({ model: 'MG-C1', capabilities, ...battery, ...options });
    }
}

export class DashCam extends Camera {
    constructor(options) {
        super({ model: 'MG-V2', capabilities: ['localRecord'], ...options });
    }
}
