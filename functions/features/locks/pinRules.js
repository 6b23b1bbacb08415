/**
 * The life of one guest PIN. Its fields, of which a PIN from format 1 lacks those marked with a star:
 *
 * - `id`, `deviceId`, `name`, `createdAt`, `validFrom`, `validTo`
 * - `madeBy`*: the `{ id, name }` of the person who made it
 * - `once`*, `weekly`*: its other limits. `shared/weeklyHours.js` describes the second.
 * - `pinHash`, and `sealedPin` until the lock has the digits
 * - `digitsId`*: what the phone that made it calls its own copy of the digits
 * - `asked`, `confirmed`: the owner's latest request and the lock's latest answer. Each is `{ state, rev, at }`, with a
 *   state of "active", "frozen" or "revoked".
 * - `failed`: the request went unanswered, or the lock gave a `refusal`
 * - `inDoubt`: that happened to a freeze or a revoke, so the PIN may still open the door
 * - `barredAt`: when the owner froze or revoked it
 * - `stillFrozen`*: the lock had confirmed a freeze before the latest request, which does not undo that
 * - `extendedFrom`*: the end that the lock keeps to until it confirms a later one
 * - `used`*, `usedAt`*: a one-time PIN has opened the door, and when, if the lock has said
 * - `erased`*: a factory reset took it off the lock before the owner had revoked it
 * - `removeAt`*: only where a bridge times it, for a lock with no schedules: when the bridge must next take it off
 * - `overstays`*: that time has passed and the bridge has not said that it did, so the PIN may still open the door
 * - `missing`*: the bridge could not put it on the lock when its time came
 */
import { extendedDates, isKnownShut, isOffTheLock, isSettled, needsShuttingOut } from '../../shared/locks.js';
import { DAY_MS, LAGOS_OFFSET_MS, MINUTE_MS } from '../../shared/time.js';
import { ANSWER_LIMIT_MS } from '../devices/requests.js';

const ASK_AGAIN_MS = MINUTE_MS;
// Time for a bridge to wake the lock, try again and report.
const REMOVAL_LIMIT_MS = 2 * MINUTE_MS;
const EXPIRED_KEPT_MS = 7 * DAY_MS;

export const itemOf = (id) => `pin:${id}`;

export const isFinished = (pin) => pin.asked.state === 'revoked' && isSettled(pin);

export const isOnOffer = (pin) => !isSettled(pin) && !pin.refusal;

export function statusOf(pin) {
    if (isSettled(pin) || pin.asked.state === 'revoked') return pin.asked.state;
    return pin.failed ? 'syncFailed' : 'pendingSync';
}

/** Asking again does not lift a warning; only the lock's answer does. */
export function ask(pin, { state, rev }, now) {
    const bars = state !== 'active';
    return {
        confirmed: null,
        ...pin,
        asked: { state, rev, at: now },
        failed: false,
        refusal: null,
        inDoubt: bars && Boolean(pin.inDoubt),
        barredAt: bars ? (pin.barredAt ?? (pin.used ? null : now)) : null,
        stillFrozen: bars && !pin.used && isKnownShut(pin),
        sealedPin: state === 'revoked' ? null : pin.sealedPin,
    };
}

/** Asks for a later end. The PIN keeps its digits, and stays frozen if it is. */
export function extend(pin, { validTo, rev }, now) {
    const extendedFrom = pin.confirmed && (pin.extendedFrom ?? pin.validTo);
    return ask({ ...pin, ...extendedDates(pin, validTo, now), extendedFrom }, { state: pin.asked.state, rev }, now);
}

/** The lock says that a one-time PIN has opened the door. Revoking it frees its place on the lock. */
export function markUsed(pin, usedAt, takeRev, now) {
    if (!pin.once || pin.usedAt || (pin.used && !usedAt)) return pin;
    const used = { ...pin, used: true, usedAt, inDoubt: false };
    return pin.asked.state === 'revoked' ? used : ask(used, { state: 'revoked', rev: takeRev() }, now);
}

/** A lock that has been reset holds no PINs, so there is nothing left for it to confirm. */
export function markErased(pin, now) {
    const { state, rev } = pin.asked;
    const revoked = ask({ ...pin, erased: state !== 'revoked' }, { state: 'revoked', rev: rev + 1 }, now);
    return acknowledge(revoked, { rev: rev + 1, ok: true }, now);
}

/** Takes a bridge's entry for this PIN in `timedPins`. With none, it has no removal left to make. */
export function followTiming(pin, { removeAt = null, missing = false } = {}) {
    if (removeAt === (pin.removeAt ?? null)) return missing === Boolean(pin.missing) ? pin : { ...pin, missing };
    return { ...pin, removeAt, missing, overstays: false };
}

const overstaysAt = ({ removeAt, overstays }) => (removeAt && !overstays ? removeAt + REMOVAL_LIMIT_MS : Infinity);

const fail = (pin) => ({ ...pin, failed: true, inDoubt: needsShuttingOut(pin) });

/** Only an answer to the latest request counts, however late it comes. */
export function acknowledge(pin, { rev, ok, reason }, now) {
    if (rev !== pin.asked.rev || isSettled(pin)) return pin;
    if (!ok) return fail({ ...pin, refusal: reason || 'refused' });
    const confirmed = { state: pin.asked.state, rev, at: now };
    const timed = pin.asked.state === 'active' ? pin : followTiming(pin);
    return { ...timed, confirmed, failed: false, refusal: null, inDoubt: false, sealedPin: null, extendedFrom: null };
}

const isAskedAgain = (pin) => pin.refusal && pin.asked.state !== 'active' && !isOffTheLock(pin);

function requestDeadlineOf(pin) {
    if (!isSettled(pin) && !pin.failed) return pin.asked.at + ANSWER_LIMIT_MS;
    if (isAskedAgain(pin)) return pin.asked.at + ASK_AGAIN_MS;
    return pin.asked.state === 'revoked' ? Infinity : pin.validTo + EXPIRED_KEPT_MS;
}

/** When time alone next changes `pin`, or Infinity. */
export const deadlineOf = (pin) => Math.min(requestDeadlineOf(pin), overstaysAt(pin));

/**
 * Times out a request or a bridge's removal, repeats a refused freeze or revoke, or frees the slot of a PIN that expired
 * long ago.
 */
export function passTime(before, takeRev, now) {
    const pin = now < overstaysAt(before) ? before : { ...before, overstays: true };
    if (now < requestDeadlineOf(pin)) return pin;
    if (!isSettled(pin) && !pin.failed) return fail(pin);
    if (isAskedAgain(pin)) return fail(ask(pin, { state: pin.asked.state, rev: takeRev() }, now));
    return ask(pin, { state: 'revoked', rev: takeRev() }, now);
}

/** The desired item for the lock. It carries the digits for as long as the lock may lack them. */
export function offerOf(pin, unseal) {
    const { state, rev } = pin.asked;
    const { validFrom, validTo, once, weekly, sealedPin } = pin;
    if (state === 'revoked') return { item: itemOf(pin.id), rev, value: { state } };
    const value = {
        state,
        validFrom,
        validTo,
        ...(once && { once }),
        ...(weekly && { weekly: { ...weekly, utcOffsetMin: LAGOS_OFFSET_MS / MINUTE_MS } }),
        ...(sealedPin && { pin: unseal(pin) }),
    };
    return { item: itemOf(pin.id), rev, value };
}
