import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import { isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectLive } from '../../../services/connection.js';
import { selectDevice } from '../slice.js';
import { connectionStatus } from '../utils/describe.js';

/** The route's `id`, and the `device` that it names if that is on the account. */
export function useRouteDevice() {
    const { id } = useLocalSearchParams();
    return { id, device: useSelector((state) => selectDevice(state, id)) };
}

const REASSURING_TONES = ['safe', 'live'];

/**
 * The `{ tone, words }` of `describe(device, now)`. A reassuring tone turns neutral while the server is not answering,
 * because the stored status may be out of date.
 */
export function useDeviceStatus(device, describe = connectionStatus) {
    const live = useSelector(selectLive);
    const now = useNow();
    const described = describe(device, now);
    // Once a device is on another account, that is shown in place of its last report, unless the report was an alarm.
    const status = isClaimedElsewhere(device) && described.tone !== 'alarm' ? connectionStatus(device, now) : described;
    return !live && REASSURING_TONES.includes(status.tone) ? { ...status, tone: 'neutral' } : status;
}
