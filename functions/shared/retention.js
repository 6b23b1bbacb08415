/** The privacy page states these. */
import { DAY_MS } from './time.js';

export const ACTIVITY_KEPT_MS = 90 * DAY_MS;
export const ACCESS_LOG_KEPT_MS = 365 * DAY_MS;
export const HISTORY_KEPT_MS = 365 * DAY_MS;
export const STILL_KEPT_MS = 7 * DAY_MS;
export const SOS_KEPT_MS = 30 * DAY_MS;
