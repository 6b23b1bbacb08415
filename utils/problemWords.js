import { waitInWords } from '../functions/shared/time.js';

const WORDS = {
    offline: 'No connection',
    noAnswer: 'The server did not answer in time, so this may not have gone through. Try again.',
    serverFault: 'The server could not do that just now. Try again.',
    badToken: 'The server did not accept this phone’s sign-in. Check its date and time, or sign in again.',
    notAllowed: 'The server refused that change.',
};

/** A failure with words for the user: the server's own when it refused, else those above for `reason`. */
export class Problem extends Error {
    constructor(reason, { message = WORDS[reason], ...details } = {}) {
        super(message);
        Object.assign(this, { reason, details });
    }
}

export function problemWords(error) {
    if (!(error instanceof Problem)) return 'Something went wrong on this phone. Try again.';
    const { retryInMs } = error.details;
    return retryInMs ? `${error.message} Try again in ${waitInWords(retryInMs)}.` : error.message;
}

/** True when the same request may succeed if it is simply sent again. */
export const isRetryable = (error) => ['offline', 'noAnswer', 'serverFault', 'busy'].includes(error.reason);
