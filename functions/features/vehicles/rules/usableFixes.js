import { HISTORY_KEPT_MS } from '../../../shared/retention.js';
import { MINUTE_MS } from '../../../shared/time.js';
import { inTimeOrder } from '../../../shared/tracks.js';

const CLOCK_SLACK_MS = MINUTE_MS;
const MAX_SPEED_KMH = 400;
// A receiver with no fix sends 0,0, or a hair beside it.
const NOWHERE_DEGREES = 0.001;

const within = (value, least, most) => typeof value === 'number' && value >= least && value <= most;

// Adding 0 turns -0 into 0, as packing does.
const rounded = (value, scale) => Math.round(value * scale) / scale + 0;

const isUsable = (fix, now) =>
    within(fix?.at, now - HISTORY_KEPT_MS, now + CLOCK_SLACK_MS) &&
    Boolean(fix.valid ?? true) &&
    within(fix.lat, -90, 90) &&
    within(fix.lng, -180, 180) &&
    Math.hypot(fix.lat, fix.lng) > NOWHERE_DEGREES;

const tidy = ({ at, lat, lng, speedKmh, heading }) => ({
    at: Math.floor(at),
    lat: rounded(lat, 1e7),
    lng: rounded(lng, 1e7),
    speedKmh: within(speedKmh, 0, MAX_SPEED_KMH) ? rounded(speedKmh, 100) : null,
    heading: within(heading, 0, 360) ? rounded(heading, 1) % 360 : null,
});

/** The fixes worth keeping from whatever a tracker sent, oldest first. */
export const usableFixes = (positions, now) => inTimeOrder(positions.filter((fix) => isUsable(fix, now)).map(tidy));
