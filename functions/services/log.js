import { error as logError } from 'firebase-functions/logger';

import { Refusal } from './refusal.js';

/** Logs where a failure arose but not its message, in which a provider or library may quote a number or a code. */
export const logFailure = (during) => (error) => {
    const frames = String(error?.stack)
        .split('\n')
        .filter((line) => /^\s+at /.test(line));
    logError(`Failed: ${during}`, { name: error?.name, code: error?.code, frames });
};

/** The platform logs whatever a function throws, message and all, so it is given only a bare error. */
export const withSafeLog =
    (during, handler) =>
    async (...inputs) => {
        try {
            return await handler(...inputs);
        } catch (error) {
            if (error instanceof Refusal) throw error;
            logFailure(during)(error);
            throw new Error(`Failed: ${during}`);
        }
    };
