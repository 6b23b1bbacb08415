import { withCamera } from './camera/withCamera.js';
import { SimulatedDevice } from './SimulatedDevice.js';

export class Camera extends withCamera(SimulatedDevice) {
    constructor({ capabilities = ['ptz', 'talk', 'localRecord', 'battery'], ...options }) {
        const battery = capabilities.includes('battery') && { batteryPct: 78 };
        super({ model: 'MG-C1', capabilities, ...battery, ...options });
    }
}

export class DashCam extends Camera {
    constructor(options) {
        super({ model: 'MG-V2', capabilities: ['localRecord'], ...options });
    }
}
