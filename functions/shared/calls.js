import { SECOND_MS } from './time.js';

/** How long the app waits for an answer, and so the greatest age at which the server still carries a call out. */
export const CALL_LIMIT_MS = 20 * SECOND_MS;
