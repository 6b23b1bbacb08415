import { DAY_MS, SECOND_MS } from './time.js';

const FREE_TRIES = 3;
const FIRST_WAIT_MS = 15 * SECOND_MS;
const LONGEST_WAIT_MS = DAY_MS;

export const NO_WRONG_PINS = { count: 0, waitUntil: 0 };

/** From the third wrong safety PIN in a row, each one doubles the wait before the next try. */
export function afterWrongPin(tries, now) {
    const count = tries.count + 1;
    const waitMs = count < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (count - FREE_TRIES), LONGEST_WAIT_MS);
    return { count, waitUntil: now + waitMs };
}
