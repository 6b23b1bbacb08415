import { SECOND_MS } from './time.js';

/** How long the app waits for an answer, and so the greatest age at which the server still carries a call out. */
export const CALL_LIMIT_MS = 20 * SECOND_MS;

/** Rejects with a "TimeoutError" when `work` takes longer than `limitMs`. The work itself is not stopped. */
export function withTimeLimit(work, limitMs) {
    let timer;
    const limit = new Promise((_resolve, reject) => {
        const expire = () => reject(Object.assign(new Error('No answer in time.'), { name: 'TimeoutError' }));
        timer = setTimeout(expire, limitMs);
    });
    return Promise.race([work, limit]).finally(() => clearTimeout(timer));
}
