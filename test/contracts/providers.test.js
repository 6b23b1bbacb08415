/** What Maigadi needs of an operator's providers. `docs/deploying.md` says how to run this against your own. */
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { loadProviders, PROVIDER_LIMIT_MS } from '../../functions/services/providers.js';
import { withTimeLimit } from '../../functions/shared/timeLimit.js';
import { newNumber } from '../support/numbers.js';

const LOCAL = { name: '../dev/functions/providers.js', to: newNumber(), token: 'local' };
const OPERATORS = {
    name: process.env.MAIGADI_PROVIDERS,
    to: process.env.MAIGADI_CONTRACT_PHONE,
    token: process.env.MAIGADI_CONTRACT_PUSH_TOKEN,
};

const { name, to, token } = OPERATORS.name ? OPERATORS : LOCAL;
const { providers, missing } = await loadProviders(name);
const { sms, push, mediaStore } = providers;
if (!to) throw new Error('Set MAIGADI_CONTRACT_PHONE to a number of yours, which will get real messages.');
if (push && !token) throw new Error('Set MAIGADI_CONTRACT_PUSH_TOKEN to the push token of a phone of yours.');

const inTime = (call) => withTimeLimit(call, PROVIDER_LIMIT_MS);
const isRefusal = (error) => !['TimeoutError', 'AbortError'].includes(error.name);
const send = (provider, message) => provider.send({ idempotencyKey: randomUUID(), ...message });

test('the module exports all three providers', () => assert.deepEqual(missing, []));

describe('sms', { skip: !sms }, () => {
    test('accepts a full-length text with a link, within the server’s time limit', async () => {
        const body = 'Maigadi test, not an SOS. 6.52440,3.37920 https://example.com/s/'.padEnd(160, 'x');
        await assert.doesNotReject(inTime(send(sms, { to, body })));
    });

    test('accepts five texts at once, as an SOS sends them', async () => {
        const texts = [1, 2, 3, 4, 5].map((count) => send(sms, { to, body: `Maigadi test ${count} of 5.` }));
        await assert.doesNotReject(inTime(Promise.all(texts)));
    });

    test('accepts a repeated key, if it says that it is idempotent', { skip: !sms?.idempotent }, async () => {
        const text = { to, body: 'Maigadi test. This must arrive only once.', idempotencyKey: randomUUID() };
        await assert.doesNotReject(inTime(send(sms, text)));
        await assert.doesNotReject(inTime(send(sms, text)));
    });

    test('rejects a text that it cannot send, so that Maigadi never calls it sent', async () => {
        await assert.rejects(inTime(send(sms, { to: 'not a number', body: 'Maigadi test.' })), isRefusal);
    });
});

describe('push', { skip: !push }, () => {
    const message = { to, title: 'Maigadi test', body: 'Ilé ìdáná, Ɗakin girki', data: { level: 'test' } };

    test('accepts an urgent and an ordinary message, within the server’s time limit', async () => {
        for (const urgent of [true, false]) {
            await assert.doesNotReject(inTime(send(push, { ...message, tokens: [token], urgent })));
        }
    });

    test('one dead token does not fail the message for the owner’s other phones', async () => {
        await assert.doesNotReject(inTime(send(push, { ...message, tokens: ['not a token', token], urgent: false })));
    });

    test('rejects when no phone can be reached, so that an alarm goes by text', async () => {
        await assert.rejects(inTime(send(push, { ...message, tokens: ['not a token'], urgent: true })), isRefusal);
    });
});

describe('mediaStore', { skip: !mediaStore }, () => {
    function newPath(context) {
        const path = `contract-tests/${randomUUID()}/evidence.jpg`;
        context.after(() => mediaStore.delete(path));
        return path;
    }
    const someBytes = (length) => new Uint8Array(randomBytes(length));
    const holds = async (path, bytes) => Buffer.from(await mediaStore.get(path)).equals(bytes);

    test('gives back the very bytes that were put, and a second put replaces them', async (context) => {
        const path = newPath(context);
        for (const bytes of [someBytes(1_000_000), someBytes(10)]) {
            await mediaStore.put(path, bytes);
            assert.ok(await holds(path, bytes));
        }
    });

    test('delete removes one item, leaves the others, and can run twice', async (context) => {
        const [gone, kept, bytes] = [newPath(context), newPath(context), someBytes(10)];
        await Promise.all([gone, kept].map((path) => mediaStore.put(path, bytes)));
        await mediaStore.delete(gone);
        await mediaStore.delete(gone);
        assert.ok(!(await mediaStore.get(gone).catch(() => null)));
        assert.ok(await holds(kept, bytes));
    });
});
