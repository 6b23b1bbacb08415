import { useKeptTrips } from './useKeptTrips.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { useNewestFirst } from '../../../hooks/useNewestFirst.js';
import { tripDays } from '../utils/tripDays.js';

const PAGE_TRIPS = 30;

/** `days` is null until the server or the phone's own copy has answered. `showMore` is null at the end. */
export function useTripDays(device) {
    const [heard, pageAfter] = useNewestFirst(devicePath(device, 'trips'), 'startAt', PAGE_TRIPS);
    const ended = useKeptTrips(device.id, heard, PAGE_TRIPS);
    if (!ended) return { days: null };

    const { underway } = device.vehicle.history;
    const earlier = ended.filter(({ id }) => id !== underway?.id);
    return {
        days: tripDays(underway ? [{ ...underway, underway: true }, ...earlier] : earlier),
        showMore: pageAfter(ended),
    };
}
