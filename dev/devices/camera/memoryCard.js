import { createHash } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const KEPT_MS = 7 * DAY_MS;
const AROUND_EVENT_MS = { before: 3 * SECOND_MS, after: 10 * SECOND_MS };

function recordingIn(hour, { serial, kind }) {
    const [minute, length, luck] = createHash('sha256').update(`${serial}:${hour}`).digest();
    const from = hour * HOUR_MS + (minute % 58) * MINUTE_MS;
    const onTheRoad = luck % 8 ? 'loop' : 'impact';
    return { from, to: from + (8 + (length % 40)) * SECOND_MS, trigger: kind === 'dashCam' ? onTheRoad : 'motion' };
}

/** A card that holds each event, and one recording from each hour of the past week, always the same for one camera. */
export function listRecordings(camera, { from, to }, now) {
    const oldestAt = now - KEPT_MS;
    if (camera.faults.recordsNothing) return { oldestAt, recordings: [] };
    const { before, after } = AROUND_EVENT_MS;
    const recordings = camera.recordedEvents.map(({ trigger, at }) => ({
        from: at - before,
        to: Math.min(now, at + after),
        trigger,
    }));
    for (let hour = Math.floor(Math.max(from, oldestAt) / HOUR_MS); hour * HOUR_MS < Math.min(to, now); hour++) {
        recordings.push(recordingIn(hour, camera));
    }
    return { oldestAt, recordings: recordings.filter((each) => each.from >= from && each.from < to && each.to <= now) };
}
