import { error as logError } from 'firebase-functions/logger';

/** Logs where a failure arose but not its message, in which a provider or library may quote a number or a code. */
export const logFailure = (during) => (error) => {
    const frames = String(error?.stack)
        .split('\n')
        .filter((line) => /^\s+at /.test(line));
    logError(`Failed: ${during}`, { name: error?.name, code: error?.code, frames });
};
