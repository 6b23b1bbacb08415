import { z } from 'zod';

import { nameSchema, timeSchema, withoutSeparators } from './fields.js';
import { DAY_MS } from './time.js';

export const LOCK_KINDS = ['lock', 'videoLock'];
export const ACCESS_METHODS = ['fingerprint', 'pin', 'card', 'guestPin'];
export const MAX_GUEST_PINS = 100;
const MAX_VALID_DAYS = 365;

export const NOT_SAVED = 'Not saved to the lock. Bring your phone near the lock and retry.';
export const MAY_STILL_OPEN = 'This PIN may still open the door';
export const mayStillOpenWords = (count) => (count > 1 ? 'These PINs may still open the door' : MAY_STILL_OPEN);
export const NO_REMOTE_UNLOCK = 'Maigadi never unlocks a door remotely';

const PIN_LENGTH_BY_MODEL = new Map([['MG-L6', 6]]);
const USUAL_PIN_LENGTH = 7;

export const pinLengthOf = (model) => PIN_LENGTH_BY_MODEL.get(model) ?? USUAL_PIN_LENGTH;

/** Why `pin` will not do for a lock that takes `pinLength` digits, or null if it will. */
export function pinProblem(pin, pinLength) {
    if (!/^\d*$/.test(pin)) return 'Use digits only.';
    if (pin.length !== pinLength) return `This lock takes a PIN of ${pinLength} digits.`;
    if (/^(\d)\1*$/.test(pin)) return 'One repeated digit is too easy to guess.';
    if ('0123456789'.includes(pin) || '9876543210'.includes(pin)) return 'A straight run is too easy to guess.';
    return null;
}

// The bytes from here up would make the digits 0 to 5 more likely than the rest.
const FAIR_BYTES = 250;

/** `fillRandom` is a cryptographic `getRandomValues`. */
export function generatePin(pinLength, fillRandom) {
    for (;;) {
        const bytes = [...fillRandom(new Uint8Array(pinLength))].filter((byte) => byte < FAIR_BYTES);
        const pin = bytes.map((byte) => byte % 10).join('');
        if (!pinProblem(pin, pinLength)) return pin;
    }
}

function validityProblem({ validFrom, validTo }, now) {
    if (validTo <= validFrom) return 'The end must be after the start.';
    if (validTo <= now) return 'That end is already past.';
    if (validTo - validFrom > MAX_VALID_DAYS * DAY_MS) return `A PIN can last at most ${MAX_VALID_DAYS} days.`;
    return null;
}

/** The one rule for a new guest PIN. The form passes a `time` that reads its own day and time fields. */
export function guestPinSchema({ pinLength, clock, time = timeSchema }) {
    const flag = (context, message, path) => message && context.addIssue({ code: 'custom', message, path });
    const pin = z
        .string('Enter a PIN.')
        .overwrite(withoutSeparators)
        .superRefine((digits, context) => void flag(context, pinProblem(digits, pinLength), []));
    return z
        .object({ name: nameSchema, pin, validFrom: time, validTo: time })
        .superRefine((guest, context) => void flag(context, validityProblem(guest, clock.now()), ['validTo']));
}

/** True once the lock has confirmed the latest thing that the owner asked for. */
export const isSettled = ({ asked, confirmed }) => confirmed?.rev === asked.rev;

/** These refusals say that the lock does not hold the PIN. After any other, it may. */
export const isOffTheLock = ({ asked, refusal }) => asked.state !== 'revoked' && ['full', 'unknown'].includes(refusal);

/** The owner has frozen or revoked it, and the lock may hold it. */
export const needsShuttingOut = (password) => password.asked.state !== 'active' && !isOffTheLock(password);

/** A lock enforces the dates by itself, so the doubt ends with them. */
export const mayStillOpen = (password, now) => password.inDoubt && password.validTo > now;
