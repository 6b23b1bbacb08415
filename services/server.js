import { noteServerTime, phoneNow, timeNow } from './clock.js';
import { newId } from './ids.js';
import { logIfBug } from './log.js';
import { platform } from './platform.js';
import { CALL_LIMIT_MS, withTimeLimit } from '../functions/shared/timeLimit.js';
import { PIN_PROMPTS } from '../functions/shared/wrongPins.js';
import { isRetryable, Problem } from '../utils/problemWords.js';

/** The ID token, renewed if it has expired, or undefined when nobody is signed in. */
export async function idToken() {
    const { auth } = platform.backend;
    await auth.authStateReady();
    return auth.currentUser?.getIdToken();
}

async function post(name, body, { signal, withoutToken }) {
    const token = !withoutToken && (await idToken());
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    const url = `${platform.backend.functionsUrl}/${name}`;
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return response.json().catch(() => ({}));
}

/** Speaks the callable protocol itself, because the SDK cannot abort a call, which could then land much later. */
export async function callFunction(name, data, { limitMs = CALL_LIMIT_MS, withoutToken = false } = {}) {
    const body = JSON.stringify({ data });
    const abort = new AbortController();
    const answered = post(name, body, { signal: abort.signal, withoutToken });
    const { result, error } = await withTimeLimit(answered, limitMs).catch((failure) => {
        abort.abort();
        logIfBug(failure, 'calling the server');
        throw new Problem(failure.name === 'TimeoutError' ? 'noAnswer' : 'offline');
    });
    if (result) return result;
    const { reason, ...details } = error?.details ?? {};
    if (reason) throw new Problem(reason, { message: error.message, ...details });
    throw new Problem(error?.status === 'UNAUTHENTICATED' ? 'badToken' : 'serverFault');
}

/**
 * Sends a change with the present time, so that the server refuses one that the network held up. If it is refused as
 * out of date, the app's clock is corrected from the refusal.
 */
export async function sendWithTime(sendAt) {
    const send = () => sendAt(timeNow());
    const askedAt = phoneNow();
    try {
        return await send();
    } catch (error) {
        if (error.reason !== 'outOfDate') throw error;
        noteServerTime(error.details.serverTime, askedAt);
        return send();
    }
}

/** Firestore's security rules never say why they refuse a write. This throws "outOfDate" if `sentAt` was the reason. */
export const checkDate = (sentAt) => callFunction('owner', { action: 'account.checkDate', id: newId(), sentAt });

let promptForPin = null;

/** Registers the app's one `prompt(sendWith, why)`, which asks for the safety PIN and settles as `sendWith(pin)` does. */
export function onPinNeeded(prompt) {
    promptForPin = prompt;
    return () => void (promptForPin = null);
}

/** The server may want the safety PIN for a change, as during an SOS. Closing the prompt cannot undo a PIN that was sent. */
async function sendAskingForPin(sendWith) {
    let why;
    try {
        return await sendWith();
    } catch (refusal) {
        why = PIN_PROMPTS[refusal.reason];
        if (!why || !promptForPin) throw refusal;
    }
    let underway = null;
    const send = (pin) => (underway = sendWith(pin).finally(() => (underway = null)));
    return promptForPin(send, why).catch((error) => underway ?? Promise.reject(error));
}

let unanswered = null;

/** Runs one of the owner's actions. A retry of the last unanswered one keeps its id, so it cannot happen twice. */
export async function callOwner(action, input = {}, options) {
    const request = JSON.stringify([action, input]);
    const id = unanswered?.request === request ? unanswered.id : newId();
    unanswered = null;
    try {
        return await sendAskingForPin((safetyPin) =>
            sendWithTime((sentAt) => callFunction('owner', { action, id, input, safetyPin, sentAt }, options)),
        );
    } catch (error) {
        if (isRetryable(error)) unanswered = { request, id };
        throw error;
    }
}

/** Runs a repeatable action that no tap asked for, and leaves alone the id that `callOwner` keeps for a retry. */
export const callInBackground = (action, input) => callFunction('owner', { action, id: newId(), input });

/** SOS has a function of its own, which is kept warm. */
export const callSos = (action, input) => callFunction('sos', { action, id: newId(), input });
