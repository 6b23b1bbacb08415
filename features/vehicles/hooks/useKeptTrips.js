import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectKeptTrips, tripsReceived } from '../slice.js';

/** Keeps the newest `count` of the server's `trips` on the phone, and gives those until the server has answered. */
export function useKeptTrips(deviceId, trips, count) {
    const dispatch = useDispatch();
    const kept = useSelector((state) => selectKeptTrips(state, deviceId));
    useEffect(() => {
        if (trips) dispatch(tripsReceived({ deviceId, trips: trips.slice(0, count) }));
    }, [dispatch, deviceId, trips, count]);
    return trips ?? kept;
}
