import { useSelector } from 'react-redux';

import { useNow } from '../../../hooks/useNow.js';
import { selectLive } from '../../../services/connection.js';
import { connectionStatus } from '../utils/describe.js';

const REASSURING_TONES = ['safe', 'live'];

/** The `{ tone, words }` of `describe(device, now)`. Good news loses its colour while it comes from the cache. */
export function useDeviceStatus(device, describe = connectionStatus) {
    const live = useSelector(selectLive);
    const status = describe(device, useNow());
    return !live && REASSURING_TONES.includes(status.tone) ? { ...status, tone: 'neutral' } : status;
}
