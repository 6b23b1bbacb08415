import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { selectNetworkReports, selectNetworkType } from '../../../services/connection.js';

/**
 * Calls `onHop` when a player must let go of its address, or it would take its token to whatever holds that address on
 * another network. A hop between two Wi-Fi networks is reported just as a change of signal is, so on the local `route`
 * every report has the camera prove itself again.
 */
export function useNetworkHop(camera, route, onHop) {
    const store = useStore();
    const hop = useEffectEvent(() => {
        camera.reconnect();
        onHop();
    });

    useEffect(() => {
        let before = store.getState();
        let wanted = true;
        const stop = store.subscribe(() => {
            const [was, now] = [before, store.getState()];
            before = now;
            if (selectNetworkType(now) !== selectNetworkType(was)) hop();
            else if (route === 'local' && selectNetworkReports(now) !== selectNetworkReports(was)) {
                camera.isStillLocal().then((isThere) => wanted && !isThere && hop());
            }
        });
        return () => {
            wanted = false;
            stop();
        };
    }, [store, camera, route]);
}
