/** The privacy page states these. */
import { DAY_MS } from './time.js';

export const ACTIVITY_KEPT_MS = 90 * DAY_MS;
export const ACCESS_LOG_KEPT_MS = 365 * DAY_MS;
export const HISTORY_KEPT_MS = 365 * DAY_MS;
export const STILL_KEPT_MS = 7 * DAY_MS;
export const SOS_KEPT_MS = 30 * DAY_MS;
// A robber can force a PIN out of the owner, so for this long no PIN deletes an SOS that has evidence.
export const EVIDENCE_HELD_MS = DAY_MS;

/** The hold runs from when the server heard of the end, as `deleteAt` does, since a phone's clock can be set back. */
export const evidenceHeldUntil = ({ deleteAt }) => deleteAt - SOS_KEPT_MS + EVIDENCE_HELD_MS;
