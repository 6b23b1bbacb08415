import { orderBy, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { withoutSpikes } from '../../../functions/shared/fixes.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { trackStart, unpackFixes } from '../../../functions/shared/tracks.js';
import { useLiveList } from '../../../hooks/useLiveList.js';

/** A trip's points, or null while they load. They are fetched only for a trip that is opened. */
export function useTripRoute(device, { routeFrom, routeTo }) {
    const [first, last] = [trackStart(routeFrom), trackStart(routeTo)];
    const hours = useMemo(
        () => [where('startAt', '>=', first), where('startAt', '<=', last), orderBy('startAt')],
        [first, last],
    );
    const tracks = useLiveList(devicePath(device, 'tracks'), hours);
    return useMemo(
        () => tracks && withoutSpikes(tracks.flatMap(unpackFixes).filter(({ at }) => at >= routeFrom && at <= routeTo)),
        [tracks, routeFrom, routeTo],
    );
}
