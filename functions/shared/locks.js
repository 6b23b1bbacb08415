import { z } from 'zod';

import { offers } from './bridges.js';
import { supports } from './devices.js';
import { LATEST_TIME, nameSchema, timeSchema, withoutSeparators } from './fields.js';
import { DAY_MS } from './time.js';
import { EVERY_DAY, nextShift, weeklyHoursSchema } from './weeklyHours.js';

export const LOCK_KINDS = ['lock', 'videoLock'];
export const ACCESS_METHODS = ['fingerprint', 'pin', 'card', 'guestPin'];
export const MAX_GUEST_PINS = 100;
const MAX_VALID_DAYS = 365;
const MAX_VALID_MS = MAX_VALID_DAYS * DAY_MS;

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

/** The `{ from, to }` in which a PIN's dates and weekly hours let it open, at `at` or next. Null if there is none. */
export function nextOpening({ validFrom, validTo, weekly }, at) {
    const shift = weekly ? nextShift(weekly, Math.max(at, validFrom)) : { from: validFrom, to: validTo };
    if (!shift || Math.max(at, shift.from) >= validTo) return null;
    return { from: Math.max(shift.from, validFrom), to: Math.min(shift.to, validTo) };
}

function validityProblem(guest, now) {
    const { validFrom, validTo, weekly } = guest;
    if (validTo <= validFrom) return 'The end must be after the start.';
    if (validTo <= now) return 'That end has already passed. Choose a later one.';
    if (validTo - validFrom > MAX_VALID_MS) return `A PIN can last at most ${MAX_VALID_DAYS} days.`;
    if (weekly?.days.length > 0 && !nextOpening(guest, now)) return 'None of the chosen days comes before this end.';
    return null;
}

const flag = (context, message, path) => void (message && context.addIssue({ code: 'custom', message, path }));

const isAllWeek = ({ days, startMin, endMin }) => days.length === EVERY_DAY.length && startMin === endMin;

/** A lock is never sent a limit that it has not said it enforces, because it would let the guest in regardless. */
function checkLimits({ once, weekly }, device, context) {
    flag(context, once && !supports(device, 'oneTimePins') && 'This lock cannot limit a PIN to one use.', ['once']);
    if (!weekly) return;
    flag(context, !supports(device, 'weeklyPins') && 'This lock cannot limit a PIN to weekly hours.', ['weekly']);
    flag(context, once && 'A PIN works either once or weekly, not both.', ['once']);
    flag(context, isAllWeek(weekly) && 'That is every hour of the week. Choose Dates instead.', ['weekly', 'days']);
}

/** The one rule for a new guest PIN on `device`. With neither `once` nor `weekly`, only its dates limit it. */
export function guestPinSchema(device, clock) {
    const pin = z
        .string('Enter a PIN.')
        .overwrite(withoutSeparators)
        .superRefine((digits, context) => flag(context, pinProblem(digits, device.lock.pinLength), []));
    return z
        .object({
            name: nameSchema,
            pin,
            validFrom: timeSchema,
            validTo: timeSchema,
            once: z.boolean().default(false),
            weekly: weeklyHoursSchema.nullable().default(null),
        })
        .superRefine((guest, context) => {
            flag(context, !offers(device, 'guestPins') && 'This lock does not take guest PINs.', ['pin']);
            checkLimits(guest, device, context);
            flag(context, validityProblem(guest, clock.now()), ['validTo']);
        });
}

/** A PIN's dates with a later end. If it would then last over 365 days, its start moves forward, but never past now. */
export const extendedDates = ({ validFrom }, validTo, now) => ({
    validFrom: Math.max(validFrom, Math.min(now, validTo - MAX_VALID_MS)),
    validTo,
});

/** The one rule for a later end to `password`. */
export const extensionSchema = (password, clock) =>
    z.object({ validTo: timeSchema }).superRefine(({ validTo }, context) => {
        const extended = { ...password, ...extendedDates(password, validTo, clock.now()) };
        const tooEarly = validTo <= password.validTo && 'Choose an end that is later than the present one.';
        flag(context, tooEarly || validityProblem(extended, clock.now()), ['validTo']);
    });

/** True once the lock has confirmed the latest thing that the owner asked for. */
export const isSettled = ({ asked, confirmed }) => confirmed?.rev === asked.rev;

/** These refusals say that the lock does not hold the PIN. After any other, it may. */
export const isOffTheLock = ({ asked, refusal }) =>
    asked.state !== 'revoked' && ['full', 'unknown', 'noOneTimePins'].includes(refusal);

/** The lock has said that the PIN is used up or frozen, and has not been asked to unfreeze it since. */
export const isKnownShut = (password) =>
    Boolean(password.used || password.stillFrozen || (password.confirmed?.state === 'frozen' && isSettled(password)));

/** The owner has frozen or revoked it, and the lock would go on opening for it if it did not hear. */
export const needsShuttingOut = (password) =>
    password.asked.state !== 'active' && !isOffTheLock(password) && !isKnownShut(password);

/**
 * The time after which a PIN surely cannot open the door. That is its end date, which the lock keeps by itself. There
 * is no such time while a bridge has yet to say that it took the PIN off.
 */
export const doubtEndsAt = ({ validTo, removeAt }) => (removeAt ? LATEST_TIME : validTo);

export const mayStillOpen = (password, now) =>
    Boolean(password.inDoubt || password.overstays) && doubtEndsAt(password) > now;
