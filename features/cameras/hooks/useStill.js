import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { useOnScreen } from '../../../hooks/useOnScreen.js';
import { selectOffline } from '../../../services/connection.js';
import { takeStill } from '../services/stills.js';
import { selectStill } from '../slice.js';

const FRESH_MS = 5 * MINUTE_MS;
const POWER_SAVE_FRESH_MS = HOUR_MS;

/** The camera's last still, renewed sparingly while it is on screen and `inReach`, when it is also kept ready for a tap. */
export function useStill(device, camera, inReach) {
    const dispatch = useDispatch();
    const still = useSelector((state) => selectStill(state, device.id));
    const offline = useSelector(selectOffline);
    // At a cold start this goes by the cached device, so the token does not wait for the listeners.
    const wanted = useOnScreen() && !offline && inReach;

    const refresh = useEffectEvent(() => {
        const fresh =
            still && Math.abs(Date.now() - still.at) < (device.camera.powerSave ? POWER_SAVE_FRESH_MS : FRESH_MS);
        const work = fresh || !camera.can.snapshot ? camera.connect?.() : dispatch(takeStill(device.id, camera));
        // Nobody asked for this, so a failure shows only as the old still's age.
        work?.catch(camera.reconnect);
    });
    useEffect(() => {
        if (!wanted) return;
        refresh();
        const timer = setInterval(() => refresh(), MINUTE_MS);
        return () => clearInterval(timer);
    }, [wanted]);

    return still;
}
