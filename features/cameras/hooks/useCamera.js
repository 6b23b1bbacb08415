import { useMemo } from 'react';

import { cameraFor } from '../services/camera.js';

/** The device's camera. It stays the same object through the device's reports, so that none restarts a stream. */
export function useCamera({ id, kind, capabilities }) {
    const traits = JSON.stringify({ id, kind, capabilities });
    return useMemo(() => cameraFor(JSON.parse(traits)), [traits]);
}
