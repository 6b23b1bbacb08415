import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { useOnScreen } from '../../../hooks/useOnScreen.js';
import { timeNow } from '../../../services/clock.js';
import { selectOffline, selectSlow } from '../../../services/connection.js';
import { logError } from '../../../services/log.js';
import { takeStill } from '../services/stills.js';
import { selectStill } from '../slice.js';

const FRESH_MS = 5 * MINUTE_MS;
const POWER_SAVE_FRESH_MS = HOUR_MS;

/**
 * The camera's last still, renewed sparingly while it is on screen and `inReach`, when it is also kept ready for a tap.
 * Unless the camera `isWatched`, a still never comes through the relay, since a camera uploads only for a viewer.
 */
export function useStill(device, camera, { inReach, isWatched = false }) {
    const dispatch = useDispatch();
    const still = useSelector((state) => selectStill(state, device.id));
    const offline = useSelector(selectOffline);
    // A slow link has alarms and devices to load first.
    const mustWait = useSelector(selectSlow) && !isWatched;
    // At a cold start this goes by the cached device, so the token does not wait for the listeners.
    const wanted = useOnScreen() && !offline && !mustWait && inReach;

    async function renew() {
        const freshMs = device.camera?.powerSave ? POWER_SAVE_FRESH_MS : FRESH_MS;
        const mayAsk = isWatched || (await camera.connect()) !== 'relay';
        const isFresh = still && Math.abs(timeNow() - still.at) < freshMs;
        if (mayAsk && !isFresh && camera.can.snapshot) await dispatch(takeStill(device.id, camera));
    }

    // Nobody asked for this, so a failure shows only as the old still's age.
    const refresh = useEffectEvent(() =>
        renew().catch((error) => {
            logError(error, 'renewing a camera’s still');
            camera.reconnect();
        }),
    );
    useEffect(() => {
        if (!wanted) return;
        refresh();
        const timer = setInterval(() => refresh(), MINUTE_MS);
        return () => clearInterval(timer);
    }, [wanted]);

    return still;
}
