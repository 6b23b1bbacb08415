import { useMemo } from 'react';

import { useMay } from '../../../hooks/useMay.js';
import { cameraFor } from '../services/camera.js';

// JSON.stringify keeps only these keys, at any depth and in this order.
const TRAITS = ['id', 'kind', 'capabilities', 'camera', 'localUrl', 'relays'];

/** All that a camera depends on, as text that changes with nothing else. */
const traitsOf = (device) => JSON.stringify(device, TRAITS);

/** The device's camera. It stays the same object through the device's reports, so that none restarts a stream. */
export function useCamera(device) {
    const traits = traitsOf(device);
    const onlyWatch = !useMay(device)('control');
    return useMemo(() => cameraFor(JSON.parse(traits), { onlyWatch }), [traits, onlyWatch]);
}
