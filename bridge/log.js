/** What the bridge prints about a failure. An installer may paste it anywhere, so it holds no password or PIN. */

const PROGRAMMING_ERRORS = [TypeError, RangeError, ReferenceError, SyntaxError];
const LOGIN_IN_ADDRESS = /(?<=:\/\/)\S+@/g;
// Node quotes the value that it could not use, which may be a PIN or a secret.
const QUOTED = /["'].*["']/s;
const FRAME_IN_A_FILE = /^\s+at (?!.*\bnode:).*:\d+:\d+\)?$/;

const placesLogged = new Set();

/** `fetch` throws a TypeError when the network fails too, but that one has a `cause`. */
export const isProgrammingError = (error) => PROGRAMMING_ERRORS.some((type) => error instanceof type) && !error.cause;

const framesOf = (error) => error.stack.split('\n').filter((line) => FRAME_IN_A_FILE.test(line));

/** Gives the reason for a failure. A programming error also gets the files and lines that led to it. */
export function describeError(error) {
    const reason = String(error.cause?.message ?? error.message).replace(LOGIN_IN_ADDRESS, '…@');
    if (!isProgrammingError(error)) return reason;
    return [`${error.name}: ${reason.replace(QUOTED, '…')}`, ...framesOf(error)].join('\n');
}

/** A programming error comes back at every retry, so it is logged only once for each place that throws one. */
export function log(doing, error) {
    if (isProgrammingError(error)) {
        const [place = error.message] = framesOf(error);
        if (placesLogged.has(place)) return;
        placesLogged.add(place);
    }
    console.error(`Failed while ${doing}: ${describeError(error)}`);
}
