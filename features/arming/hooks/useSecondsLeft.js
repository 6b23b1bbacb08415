import { clamp } from '../../../functions/shared/clamp.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';

/** The whole seconds until the server's time `dueAt`. A wrong clock on the phone cannot make it more than `mostMs`. */
export function useSecondsLeft(dueAt, mostMs) {
    return Math.ceil(clamp(dueAt - useNow(SECOND_MS), 0, mostMs) / SECOND_MS);
}
