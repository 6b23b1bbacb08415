import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { devicePath } from '../../../functions/shared/paths.js';
import { useNewestFirst } from '../../../hooks/useNewestFirst.js';
import { selectKeptTrips, tripsReceived } from '../slice.js';
import { tripDays } from '../utils/tripDays.js';

const PAGE_TRIPS = 30;

/** `days` is null until the server or the phone's own copy has answered. `showMore` is null with no more to ask for. */
export function useTripDays(device) {
    const { id } = device;
    const dispatch = useDispatch();
    const kept = useSelector((state) => selectKeptTrips(state, id));
    const [heard, pageAfter] = useNewestFirst(devicePath(device, 'trips'), 'startAt', PAGE_TRIPS);
    const [askedAfter, setAskedAfter] = useState(null);
    useEffect(() => {
        if (heard) dispatch(tripsReceived({ id, trips: heard.slice(0, PAGE_TRIPS) }));
    }, [dispatch, id, heard]);

    const ended = heard ?? kept;
    if (!ended) return { days: null };

    const { underway } = device.vehicle.history;
    const earlier = ended.filter((trip) => trip.id !== underway?.id);
    const addPage = pageAfter(ended);
    function showMore() {
        setAskedAfter(ended);
        addPage();
    }

    return {
        days: tripDays(underway ? [{ ...underway, underway: true }, ...earlier] : earlier),
        showMore: addPage && showMore,
        loadingMore: askedAfter === ended,
    };
}
