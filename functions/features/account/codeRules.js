import { Refusal } from '../../services/refusal.js';
import { sameHash } from '../../services/secrets.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../shared/time.js';

export const RESEND_AFTER_MS = 30 * SECOND_MS;
const CODE_LIFE_MS = 10 * MINUTE_MS;
const LOCK_MS = 10 * MINUTE_MS;
const MAX_FAILURES = 5;

export const NO_CODE = { codeHash: null, sentAt: 0, failures: 0, lockedUntil: 0 };

const wait = (reason, message, retryInMs) => new Refusal(reason, message, { status: 'resource-exhausted', retryInMs });

const locked = (retryInMs) => wait('locked', 'Too many wrong codes. Sign-in is locked for 10 minutes.', retryInMs);

export function issueCode(state, codeHash, now) {
    if (state.lockedUntil > now) return { state, refusal: locked(state.lockedUntil - now) };
    const resendInMs = state.sentAt + RESEND_AFTER_MS - now;
    if (state.codeHash && resendInMs > 0) {
        return { state, refusal: wait('codeJustSent', 'A code was sent a moment ago.', resendInMs) };
    }
    return { state: { ...state, codeHash, sentAt: now, expiresAt: now + DAY_MS } };
}

export function tryCode(state, codeHash, now) {
    if (state.lockedUntil > now) return { state, refusal: locked(state.lockedUntil - now) };
    if (!state.codeHash || now >= state.sentAt + CODE_LIFE_MS) {
        return { state, refusal: new Refusal('codeExpired', 'That code has expired or was used. Ask for a new one.') };
    }
    if (sameHash(state.codeHash, codeHash)) return { state: { ...state, ...NO_CODE } };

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
