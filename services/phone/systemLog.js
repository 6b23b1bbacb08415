import { Problem } from '../../utils/problemWords.js';
import { logError } from '../log.js';

/** A Logger that writes to the phone's own log. It leaves out the message, in which a library may quote a PIN. */
export const systemLog = {
    error(error, during) {
        // Only a Problem's reason is a fixed word. A library may put anything in its error's `reason`.
        const code = error instanceof Problem ? error.reason : error?.code;
        const frames = String(error?.stack)
            .split('\n')
            .filter((line) => /^\s+at /.test(line));
        // eslint-disable-next-line no-console -- React Native sends the console to logcat and to iOS's log.
        console.warn([`Failed: ${during} (${error?.name}, ${code ?? 'no code'})`, ...frames].join('\n'));
    },
};

/** Logs what nothing caught. A release build otherwise drops a rejected promise without a word (polyfillPromise.js). */
export function logUncaughtErrors() {
    const { ErrorUtils, HermesInternal } = globalThis;
    const crash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
        logError(error, 'work that nothing was guarding');
        crash(error, isFatal);
    });
    HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_id, error) => logError(error, 'work that nothing was waiting for'),
    });
}
