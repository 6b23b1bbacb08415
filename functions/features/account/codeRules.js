import { Refusal } from '../../services/refusal.js';
import { sameHash } from '../../services/secrets.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../shared/time.js';

export const RESEND_AFTER_MS = 30 * SECOND_MS;
const CODE_LIFE_MS = 10 * MINUTE_MS;
const LOCK_MS = 10 * MINUTE_MS;
const MAX_FAILURES = 5;

/** A number's document in `signInCodes`. `usedBy` is the `{ tryHash, until }` of the try that used its last code. */
export const NO_CODE = { codeHash: null, sentAt: 0, failures: 0, lockedUntil: 0, usedBy: null };

export const codeExpired = () => new Refusal('codeExpired', 'That code has expired or was used. Ask for a new one.');

const wait = (reason, message, retryInMs) => new Refusal(reason, message, { status: 'resource-exhausted', retryInMs });

const locked = (retryInMs) => wait('locked', 'Too many wrong codes. Sign-in is locked for 10 minutes.', retryInMs);

export function issueCode(state, { codeHash }, now) {
    if (state.lockedUntil > now) return { state, refusal: locked(state.lockedUntil - now) };
    const resendInMs = state.sentAt + RESEND_AFTER_MS - now;
    if (state.codeHash && resendInMs > 0) {
        return { state, refusal: wait('codeJustSent', 'A code was sent a moment ago.', resendInMs) };
    }
    return { state: { ...state, codeHash, sentAt: now, expiresAt: now + DAY_MS } };
}

/** A code works once, except that the very same try, known by its `tryHash`, may be repeated while the code lasts. */
export function tryCode(state, { codeHash, tryHash }, now) {
    if (state.lockedUntil > now) return { state, refusal: locked(state.lockedUntil - now) };
    if (tryHash && state.usedBy?.tryHash === tryHash && now < state.usedBy.until) return { state, isRepeat: true };
    const until = state.sentAt + CODE_LIFE_MS;
    if (!state.codeHash || now >= until) return { state, refusal: codeExpired() };
    if (sameHash(state.codeHash, codeHash)) return { state: { ...state, ...NO_CODE, usedBy: { tryHash, until } } };

    const triesLeft = MAX_FAILURES - state.failures - 1;
    if (triesLeft === 0) {
        return { state: { ...state, ...NO_CODE, lockedUntil: now + LOCK_MS }, refusal: locked(LOCK_MS) };
    }
    const message = `Wrong code. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
    return {
        state: { ...state, failures: state.failures + 1 },
        refusal: new Refusal('wrongCode', message, { status: 'permission-denied', triesLeft }),
    };
}
