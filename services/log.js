/**
 * Logger is where the app sends every failure that it has no words for. The entry point hands one to `start` as `logger`.
 *
 * @typedef {object} Logger
 * @property {(error: unknown, during: string) => void} error Must not throw. `during` is a fixed phrase. An error's
 *     message can quote a PIN, a number or an address, so a logger should not let it leave the phone.
 */
import { platform } from './platform.js';
import { Problem } from '../utils/problemWords.js';

// These are the everyday failures of a poor connection, and the user has been told of them.
const isExpected = (error) => error instanceof Problem || ['TimeoutError', 'AbortError'].includes(error?.name);

export function logError(error, during) {
    if (!isExpected(error)) platform.logger?.error(error, during);
}

// `fetch` also throws a TypeError when there is no network.
const isBug = (error) =>
    ['TypeError', 'ReferenceError', 'RangeError'].includes(error?.name) &&
    !/^(network|failed to fetch|fetch failed)/i.test(error.message);

/** For a call that the phone or a provider often refuses, as when a permission is off. It logs only programming errors. */
export function logIfBug(error, during) {
    if (isBug(error)) logError(error, during);
}

/** For the `catch` of work that the app can carry on without: logs the failure, and gives `fallback` in its place. */
export const logFailure = (during, fallback) => (error) => {
    logError(error, during);
    return fallback;
};
