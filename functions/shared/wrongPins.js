import { DAY_MS, SECOND_MS } from './time.js';

const FREE_TRIES = 3;
const FIRST_WAIT_MS = 15 * SECOND_MS;
const LONGEST_WAIT_MS = DAY_MS;

export const NO_WRONG_PINS = { count: 0, waitUntil: 0 };

export const PIN_REFUSALS = { wrongPin: 'Wrong PIN.', pinLocked: 'Too many wrong PINs.' };

const waitAfter = (count) =>
    count < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (count - FREE_TRIES), LONGEST_WAIT_MS);

/** From the third wrong safety PIN in a row, each one doubles the wait before the next try. */
export function afterWrongPin(tries, now) {
    const count = tries.count + 1;
    return { count, waitUntil: now + waitAfter(count) };
}

/**
 * How long to wait before the next try. A wait that is impossibly long is ignored, because a flat battery can set a
 * phone's clock back by years.
 */
export function pinWaitMs({ count, waitUntil }, now) {
    const leftMs = waitUntil - now;
    return leftMs > 0 && leftMs <= waitAfter(count) ? leftMs : 0;
}

/** Why a change that usually takes no PIN needs one now, by the reason of its refusal. */
export const PIN_PROMPTS = {
    pinDuringSos: 'While an SOS is on, this needs your safety PIN.',
    pinForContact: 'This needs your safety PIN, so that nobody else can take away all of your contacts.',
    pinForVehicle: 'While a vehicle is armed or stolen, this needs your safety PIN.',
};
