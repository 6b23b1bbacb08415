/**
 * One try of a message: its words, its address, and the call to the provider. A recipient is one of:
 * - `{ channel: 'sms', phone }`, or `{ channel: 'sms', uid }` for an account's own number;
 * - `{ channel: 'push', uid }` for an account's trusted phones. It may name one `phoneId`, or an `exceptPhoneId`.
 *   For a phone that has just been signed out, it gives that phone's `pushToken` instead.
 */
import { logFailure } from './log.js';
import { vaultPath } from './privatePaths.js';
import { PROVIDER_LIMIT_MS } from './providers.js';
import { withoutSilentPhones } from './sosSilence.js';
import { withTimeLimit } from '../shared/timeLimit.js';

// A provider that rejects with one of these has stopped waiting for its gateway, which may still send the message.
const GAVE_UP_WAITING = ['TimeoutError', 'AbortError'];

function addressSms({ phone }, vault, { body }) {
    const to = phone ?? vault?.phone;
    return to && { letter: { to, body }, ifAccepted: 'sent' };
}

function addressPush({ phoneId, exceptPhoneId, pushToken }, vault, { tag, title, body, data, urgent }) {
    const letterTo = (tokens) => ({ to: vault.phone, tokens, tag, title, body, data, urgent });
    if (pushToken) return vault?.phone && { letter: letterTo([pushToken]), ifAccepted: 'sent' };

    const meant = Object.entries(vault?.phones ?? {})
        .filter(([id]) => (phoneId ? id === phoneId : id !== exceptPhoneId))
        .map(([, phone]) => phone);
    const phones = meant.filter((phone) => phone.pushToken && (phoneId || phone.trusted));
    if (phones.length === 0) return null;
    const unheard = phones.every((phone) => phone.muted) || meant.some((phone) => !phone.trusted);
    return {
        letter: letterTo(phones.map((phone) => phone.pushToken)),
        ifAccepted: urgent && unheard ? 'muted' : 'sent',
    };
}

const ADDRESSERS = { sms: addressSms, push: addressPush };

async function write(tx, { type, ownerId, about, queuedAt }, recipient) {
    const [words, vault] = await Promise.all([
        tx.server.messages[type].compose(tx, { ownerId, about, queuedAt }, recipient),
        recipient.uid && tx.get(vaultPath(recipient.uid)),
    ]);
    if (!words) return { words: null, answer: 'dropped' };
    const address = (from) => tx.server[recipient.channel] && ADDRESSERS[recipient.channel](recipient, from, words);
    const addressed = address(await withoutSilentPhones(tx, recipient, vault, words));
    if (addressed) return { words, ...addressed };
    return address(vault) ? { words, answer: 'refused', isHeld: true } : { words, answer: 'notSetUp' };
}

/** Words one try from what `tx` can read. The draft has either a `letter` for the provider, or its `answer` already. */
export async function draftTry(tx, { message, delivery: { number, recipient, tries } }) {
    const written = await write(tx, message, recipient).catch((error) => {
        logFailure(`wording of ${message.type}`)(error);
        return { words: null, answer: 'refused' };
    });
    return { messageId: message.id, number, attempt: tries, channel: recipient.channel, ...written };
}

/**
 * Gives the provider's `answer`: "accepted", "refused" or "unanswered". If the provider is still at work when the time
 * limit passes, `late` is a promise of what it answers in the end.
 */
export async function askProvider(server, channel, letter) {
    const call = async () => {
        try {
            await server[channel].send(letter);
            return 'accepted';
        } catch (error) {
            logFailure(`${channel} provider`, {
                sent: [letter.title, letter.body, ...Object.values(letter.data ?? {})],
            })(error);
            return GAVE_UP_WAITING.includes(error?.name) ? 'unanswered' : 'refused';
        }
    };
    const late = call();
    try {
        return { answer: await withTimeLimit(late, PROVIDER_LIMIT_MS) };
    } catch (error) {
        logFailure(`${channel} provider`)(error);
        return { answer: 'unanswered', late };
    }
}

/** Gives what `recordAnswers` takes for this draft, and as `late` a promise of the same for a late answer. */
export async function sendDraft(server, { channel, letter, ifAccepted, ...draft }) {
    if (!letter) return draft;
    const answered = (answer) => ({ ...draft, answer: answer === 'accepted' ? ifAccepted : answer });
    const idempotencyKey = `${draft.messageId}-${draft.number}`;
    const { answer, late } = await askProvider(server, channel, { ...letter, idempotencyKey });
    return { ...answered(answer), late: late?.then(answered) };
}
