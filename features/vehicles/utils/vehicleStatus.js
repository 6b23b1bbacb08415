import { isMoving } from '../../../functions/shared/fixes.js';
import { ageInWords, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { connectionStatus } from '../../devices/utils/describe.js';

const MOVING_FRESH_MS = 2 * MINUTE_MS;
const STOPPED_FRESH_MS = 10 * MINUTE_MS;
// The clock on screen ticks more slowly than fixes arrive, and a tracker's may run a little fast.
const CLOCK_SLACK_MS = 90 * SECOND_MS;

/** What the newest fix lets us say. Only the fix's own age counts: a heartbeat does not make it fresh. */
export function motionStatus({ online, vehicle: { position } }, now) {
    if (!position) return { tone: 'caution', words: 'No position yet' };
    const ageMs = now - position.at;
    const isFresh = ageMs > -CLOCK_SLACK_MS && ageMs < (isMoving(position) ? MOVING_FRESH_MS : STOPPED_FRESH_MS);
    if (!online || !isFresh) return { tone: 'caution', words: 'Last known position', stale: true };
    if (position.speedKmh === null) return { tone: 'live', words: 'Located' };
    return isMoving(position) ? { tone: 'live', words: 'Moving' } : { tone: 'safe', words: 'Stopped' };
}

export function vehicleStatus(device, now) {
    const { position } = device.vehicle;
    if (!device.online) return connectionStatus(device, now);
    const { tone, words, stale } = motionStatus(device, now);
    if (!position) return { tone, words };
    const age = ageInWords(position.at, now);
    if (stale) return { tone, words: `Last seen ${age}` };
    return { tone, words: `${isMoving(position) ? `${Math.round(position.speedKmh)} km/h` : words}, ${age}` };
}
