/**
 * Delivers what `tx.send` stored. A message has an `ownerId`, and is one of:
 * - `{ channel: 'sms', to, body }`, or with `toOwner: true` in place of `to`;
 * - `{ channel: 'push', tag, title, body, data, urgent }`, for the owner's trusted phones (but for
 *   `exceptPhoneId`), or just for `phoneId`.
 *
 * A refused one is retried for `giveUpMs`. With `receipt: { type, payload }`, that task hears each outcome: "sent" (a
 * provider accepted it), "muted" (so, but an urgent push that no phone may ring for, or that an untrusted phone was
 * left out of), "retrying", "failed" or "notSetUp".
 */
import { logFailure } from './log.js';
import { vaultPath } from './privatePaths.js';
import { PROVIDER_LIMIT_MS } from './providers.js';
import { MESSAGE_TASK } from './Transaction.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../shared/time.js';
import { withTimeLimit } from '../shared/timeLimit.js';

const FIRST_RETRY_MS = 10 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
const GIVE_UP_MS = DAY_MS;

async function addressSms(tx, ownerId, { to, toOwner, body }) {
    const number = toOwner ? (await tx.get(vaultPath(ownerId)))?.phone : to;
    return number && { message: { to: number, body }, outcome: 'sent' };
}

async function addressPush(tx, ownerId, { phoneId, exceptPhoneId, tag, title, body, data, urgent }) {
    const vault = await tx.get(vaultPath(ownerId));
    const meant = Object.entries(vault?.phones ?? {})
        .filter(([id]) => (phoneId ? id === phoneId : id !== exceptPhoneId))
        .map(([, phone]) => phone);
    const phones = meant.filter((phone) => phone.pushToken && (phoneId || phone.trusted));
    if (phones.length === 0) return null;
    const unheard = phones.every((phone) => phone.muted) || meant.some((phone) => !phone.trusted);
    return {
        message: { to: vault.phone, tokens: phones.map((phone) => phone.pushToken), tag, title, body, data, urgent },
        outcome: urgent && unheard ? 'muted' : 'sent',
    };
}

const ADDRESSERS = { sms: addressSms, push: addressPush };

export async function deliver(tx, job) {
    const provider = tx.server[job.payload.channel];
    const addressed = provider && (await ADDRESSERS[job.payload.channel](tx, job.ownerId, job.payload));
    if (!addressed) return 'notSetUp';
    try {
        await withTimeLimit(provider.send(addressed.message), PROVIDER_LIMIT_MS);
        return addressed.outcome;
    } catch (error) {
        logFailure(`${job.payload.channel} provider`)(error);
        const { queuedAt, giveUpMs = GIVE_UP_MS } = job.payload;
        return tx.now - queuedAt < giveUpMs ? 'retrying' : 'failed';
    }
}

export async function recordOutcome(tx, { key, ownerId, payload }, outcome) {
    // Gone means withdrawn meanwhile, as when the account was deleted.
    if (!(await tx.getJob(MESSAGE_TASK, key))) return;

    if (outcome === 'retrying') {
        const at = tx.now + Math.min(FIRST_RETRY_MS * 2 ** payload.tries, LONGEST_RETRY_MS);
        tx.schedule({ type: MESSAGE_TASK, key, at, ownerId, payload: { ...payload, tries: payload.tries + 1 } });
    } else {
        tx.unschedule(MESSAGE_TASK, key);
    }
    const { receipt } = payload;
    if (receipt) await tx.server.tasks[receipt.type](tx, { ...receipt.payload, ownerId, outcome });
}

export const outboxTasks = { [MESSAGE_TASK]: (tx, message) => tx.send(message) };
