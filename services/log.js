/**
 * Logger is where the app sends every failure that it has no words for. The entry point hands one to `start` as `logger`.
 *
 * @typedef {object} Logger
 * @property {(error: unknown, during: string) => void} error Must not throw. `during` is a fixed phrase. An error's
 *     message can quote a PIN, a number or an address, so a logger should not let it leave the phone.
 */
import { platform } from './platform.js';
import { Problem } from '../utils/problemWords.js';

// The server gives these reasons for a call that breaks its schema, which the app should never have sent.
const MALFORMED_CALL_REASONS = ['invalid', 'unknownAction'];
// `fetch` throws a TypeError with one of these messages when there is no network.
const NO_NETWORK = /^(network|failed to fetch|fetch failed)/i;

function isBug(error) {
    if (error instanceof Problem) return MALFORMED_CALL_REASONS.includes(error.reason);
    return ['TypeError', 'ReferenceError', 'RangeError'].includes(error?.name) && !NO_NETWORK.test(error.message);
}

/** Logs any failure except an ordinary Problem, which has words for the user, and work that the app itself aborted. */
export function logError(error, during) {
    const isExpected = error instanceof Problem ? !isBug(error) : error?.name === 'AbortError';
    if (!isExpected) platform.logger?.error(error, during);
}

/** For a call that the phone or a provider often refuses, as when a permission is off. It logs only programming errors. */
export function logIfBug(error, during) {
    if (isBug(error)) logError(error, during);
}

/** For the `catch` of work that the app can carry on without: logs the failure, and gives `fallback` in its place. */
export const logFailure = (during, fallback) => (error) => {
    logError(error, during);
    return fallback;
};

/** As `logFailure`, for work that waits on the network, where running out of time means only a poor connection. */
export const logUnlessTimeout = (during, fallback) => (error) => {
    if (error?.name !== 'TimeoutError') logError(error, during);
    return fallback;
};
