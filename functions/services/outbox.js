/**
 * Delivers what `tx.send` stored. A message is `{ ownerId, channel: 'sms', to, body }` or
 * `{ ownerId, channel: 'push', title, body, data, urgent }`. With `receipt: { type, payload }`, that task hears each
 * outcome: "sent" (a provider accepted it), "retrying", "failed" or "notSetUp".
 */
import { logFailure } from './log.js';
import { vaultPath } from './privatePaths.js';
import { MESSAGE_TASK } from './Transaction.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../shared/time.js';
import { withTimeLimit } from '../shared/timeLimit.js';

export const PROVIDER_LIMIT_MS = 5 * SECOND_MS;
const FIRST_RETRY_MS = 10 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
const GIVE_UP_MS = DAY_MS;

async function providerCall(tx, { ownerId, payload: { channel, to, title, body, data, urgent } }) {
    const { sms, push } = tx.server;
    if (channel === 'sms') return sms && (() => sms.send({ to, body }));

    const vault = await tx.get(vaultPath(ownerId));
    const tokens = Object.values(vault?.phones ?? {}).flatMap((phone) => phone.pushToken ?? []);
    return push && tokens.length > 0 && (() => push.send({ to: vault.phone, tokens, title, body, data, urgent }));
}

export async function deliver(tx, job) {
    const call = await providerCall(tx, job);
    if (!call) return 'notSetUp';
    try {
        await withTimeLimit(call(), PROVIDER_LIMIT_MS);
        return 'sent';
    } catch (error) {
        logFailure(`${job.payload.channel} provider`)(error);
        return tx.now - job.payload.queuedAt < GIVE_UP_MS ? 'retrying' : 'failed';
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
