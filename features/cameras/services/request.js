import { SECOND_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { logIfBug } from '../../../services/log.js';
import { Problem } from '../../../utils/problemWords.js';

const ANSWER_LIMIT_MS = 8 * SECOND_MS;

export const unreachable = (message = 'The camera did not answer. Check its power and its network.') =>
    new Problem('cameraUnreachable', { message });

/** `{ ok, status, text }` from a camera or the relay. */
export async function request(url, { limitMs = ANSWER_LIMIT_MS, ...options } = {}) {
    const abort = new AbortController();
    const read = async (response) => ({ ok: response.ok, status: response.status, text: await response.text() });
    try {
        return await withTimeLimit(fetch(url, { ...options, signal: abort.signal }).then(read), limitMs);
    } catch (error) {
        logIfBug(error, 'sending a request to a camera');
        throw unreachable();
    } finally {
        abort.abort();
    }
}

/** Null for text that is not JSON, such as a Wi-Fi network's sign-in page. */
function readJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/** The Problem in a refusal that the relay or a camera has put into words, or else that it is `unreachable`. */
export function problemIn({ text }) {
    const { reason, message } = readJson(text)?.error ?? {};
    return typeof reason === 'string' && typeof message === 'string' ? new Problem(reason, { message }) : unreachable();
}

export async function fetchFromCamera(url, options) {
    const answer = await request(url, options);
    return (answer.ok && readJson(answer.text)) || Promise.reject(problemIn(answer));
}
