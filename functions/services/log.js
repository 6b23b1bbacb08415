/**
 * The server's only way to log. An operator needs a failure's cause, but a provider or a library may quote a number, a
 * name, a place or a code in it. So whatever could be one is taken out first.
 */
import { error as logError } from 'firebase-functions/logger';

import { Refusal } from './refusal.js';

const REMOVED = '…';
const MAX_READ_CHARS = 4000;
const MAX_CAUSE_CHARS = 300;
const MAX_CAUSES = 4;

const QUOTATION = /"(?:\\.|[^"\\])*(?:"|$)|(?<!\w)'(?:[^']|'(?=\w))*'|`[^`]*`|“[^”]*”/g;
// A quotation after one of these words is safe to log, since it is a name in our code or a service's own error.
const BEFORE_A_SAFE_QUOTATION = /(?:reading|setting|property|field|argument|"(?:message|error|code|reason)":) ?$/;
const PERSONAL = [
    // Addresses and paths, ids and tokens, coordinates, and then phone numbers, PINs and codes.
    /\S*[/@]\S*/g,
    /\+?(?=[\w-]*\d)[\w-]{12,}|[\w-]{28,}/g,
    /\d+(?:[.,]\d+)+/g,
    /\+?\d(?:[ ()-]{0,2}\d){3,}/g,
];

const bare = (word = '') => word.replace(/[^\p{L}\p{N}]/gu, '');

/** Removes each run of words that comes from the `sent` texts, and each single word of theirs that could be a name. */
function withoutEchoOf(sent, text) {
    const known = sent.join(' ').split(/\s+/).map(bare);
    const words = text.split(/\s+/);
    // A provider that quotes our text may cut it off in the middle of a word.
    const begins = (part) => part && known.some((word) => word === part || (part.length > 2 && word.startsWith(part)));
    const echoes = (index) => words[index] === REMOVED || begins(bare(words[index]));
    const isPersonal = (word, index) =>
        echoes(index) && (/[^a-z]/.test(bare(word)) || echoes(index - 1) || echoes(index + 1));
    return words.map((word, index) => (isPersonal(word, index) ? REMOVED : word)).join(' ');
}

function withoutQuotations(text) {
    return text.replace(QUOTATION, (quotation, at) => {
        const isJsonKey = /[{,] ?$/.test(text.slice(0, at)) && text[at + quotation.length] === ':';
        return isJsonKey || BEFORE_A_SAFE_QUOTATION.test(text.slice(0, at)) ? ` ${quotation.slice(1, -1)} ` : REMOVED;
    });
}

function withoutPersonalData(text, sent) {
    const unquoted = withoutQuotations(String(text).slice(0, MAX_READ_CHARS));
    const cleaned = PERSONAL.reduce((rest, pattern) => rest.replace(pattern, REMOVED), unquoted);
    return withoutEchoOf(sent, cleaned)
        .replace(/…(?: …)+/g, REMOVED)
        .slice(0, MAX_CAUSE_CHARS);
}

function causeOf(error, sent) {
    const causes = [];
    for (let each = error; each && causes.length < MAX_CAUSES; each = each.cause) {
        causes.push(withoutPersonalData(each.message ?? each, sent));
    }
    return causes.join(', because: ');
}

/** Makes the function that logs an error. `sent` lists any texts that the failed call was given, which it may repeat. */
export const logFailure =
    (during, { sent = [] } = {}) =>
    (error) => {
        const frames = String(error?.stack)
            .split('\n')
            .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
        logError(`Failed: ${during}`, { name: error?.name, code: error?.code, cause: causeOf(error, sent), frames });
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
