import { mayEngineBeCut } from '../../../functions/shared/engine.js';

/** Those of the server's `risks` that the devices, as they now stand, have not put to rest. */
export function risksStillOpen(risks, devices) {
    return risks.filter(({ deviceId, engineCut }) => {
        const device = devices.find(({ id }) => id === deviceId);
        // One that was removed meanwhile has confirmed nothing.
        if (!device) return true;
        return engineCut ? mayEngineBeCut(device) : device.lock.pinCount > 0;
    });
}
