import { limit, orderBy } from 'firebase/firestore';
import { useMemo, useState } from 'react';

import { useKeptTrips } from './useKeptTrips.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { useLiveList } from '../../../hooks/useLiveList.js';
import { tripDays } from '../utils/tripDays.js';

const PAGE_TRIPS = 30;

/** `days` is null until the server or the phone's own copy has answered. `showMore` is null at the end. */
export function useTripDays(device) {
    const [count, setCount] = useState(PAGE_TRIPS);
    const newest = useMemo(() => [orderBy('startAt', 'desc'), limit(count)], [count]);
    const ended = useKeptTrips(device.id, useLiveList(devicePath(device, 'trips'), newest), PAGE_TRIPS);
    if (!ended) return { days: null };

    const { underway } = device.vehicle.history;
    const earlier = ended.filter(({ id }) => id !== underway?.id);
    return {
        days: tripDays(underway ? [{ ...underway, underway: true }, ...earlier] : earlier),
        showMore: ended.length >= count ? () => setCount(count + PAGE_TRIPS) : null,
    };
}
