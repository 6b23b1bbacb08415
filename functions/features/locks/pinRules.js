/**
 * The life of one guest PIN. `asked` is the owner's latest wish and `confirmed` the lock's latest word, each
 * `{ state, rev, at }` with a state of "active", "frozen" or "revoked". `failed` means that the wish was refused or
 * went unanswered, `inDoubt` that this happened to a freeze or a revoke, and `barredAt` when the owner shut it out.
 */
import { isSettled, needsShuttingOut } from '../../shared/locks.js';
import { DAY_MS, MINUTE_MS } from '../../shared/time.js';
import { ANSWER_LIMIT_MS } from '../devices/requests.js';

const ASK_AGAIN_MS = MINUTE_MS;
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
        barredAt: bars ? (pin.barredAt ?? now) : null,
        sealedPin: state === 'revoked' ? null : pin.sealedPin,
    };
}

const fail = (pin) => ({ ...pin, failed: true, inDoubt: needsShuttingOut(pin) });

/** Only an answer to the latest wish counts, however late it comes. */
export function acknowledge(pin, { rev, ok, reason }, now) {
    if (rev !== pin.asked.rev || isSettled(pin)) return pin;
    if (!ok) return fail({ ...pin, refusal: reason || 'refused' });
    const confirmed = { state: pin.asked.state, rev, at: now };
    return { ...pin, confirmed, failed: false, refusal: null, inDoubt: false, sealedPin: null };
}

/** When time alone next changes `pin`, or Infinity. */
export function deadlineOf(pin) {
    if (!isSettled(pin) && !pin.failed) return pin.asked.at + ANSWER_LIMIT_MS;
    if (pin.refusal && needsShuttingOut(pin)) return pin.asked.at + ASK_AGAIN_MS;
    return pin.asked.state === 'revoked' ? Infinity : pin.validTo + EXPIRED_KEPT_MS;
}

/** Times out a wish, repeats a refused freeze or revoke, or frees the slot of a PIN that expired long ago. */
export function passTime(pin, takeRev, now) {
    if (now < deadlineOf(pin)) return pin;
    if (!isSettled(pin) && !pin.failed) return fail(pin);
    if (pin.refusal && needsShuttingOut(pin)) return fail(ask(pin, { state: pin.asked.state, rev: takeRev() }, now));
    return ask(pin, { state: 'revoked', rev: takeRev() }, now);
}

/** The desired item for the lock. It carries the digits for as long as the lock may lack them. */
export function offerOf(pin, unseal) {
    const { state, rev } = pin.asked;
    const { validFrom, validTo, sealedPin } = pin;
    const value =
        state === 'revoked' ? { state } : { state, validFrom, validTo, ...(sealedPin && { pin: unseal(pin) }) };
    return { item: itemOf(pin.id), rev, value };
}
