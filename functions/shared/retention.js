/** The privacy page states these, with those of `sos.js` and `tracks.js`. */
import { DAY_MS } from './time.js';

export const ACTIVITY_KEPT_MS = 90 * DAY_MS;
export const EVENT_KEPT_MS = 365 * DAY_MS;
