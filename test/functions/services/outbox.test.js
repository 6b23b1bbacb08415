import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sweep } from '../../../functions/services/jobs.js';
import { transact } from '../../../functions/services/transact.js';
import { Transaction } from '../../../functions/services/Transaction.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { startMemoryServer } from '../../support/memoryServer.js';

const [ADA, BOLA] = ['+2348030000001', '+2348030000002'];

const refuse = () => Promise.reject(new Error('Down'));
const wait = (delayMs) => new Promise((wake) => setTimeout(wake, delayMs));
const byText = (phone) => ({ channel: 'sms', phone });

/** A type of message that says what `news/today` holds, and keeps the outcomes that it hears. */
async function startNews(t) {
    const world = startMemoryServer(t);
    const { server } = world;
    server.messages.news = {
        giveUpMs: 20 * MINUTE_MS,
        compose: (tx) => tx.get('news/today'),
        async onOutcomes(tx, _message, outcomes) {
            const { heard = [] } = (await tx.get('outcomes/all')) ?? {};
            tx.set('outcomes/all', { heard: [...heard, ...outcomes.map(({ outcome }) => outcome)] });
        },
    };

    function queue(tx, to) {
        tx.set('news/today', { body: 'Rain' });
        tx.send('news', { ownerId: 'someone', to });
    }

    return {
        ...world,
        ...{ queue, sms: server.sms },
        async send(to = [byText(ADA)]) {
            transact(server, (tx) => queue(tx, to));
            await world.pass(0);
        },
        texts: (phone = ADA) => server.sms.to(phone).map(({ body }) => body),
        heard: async () => (await world.list('outcomes'))[0]?.heard,
    };
}

test('a refused message is worded afresh at its retry, and goes only to whoever lacks it', async (t) => {
    const { sms, send, put, pass, texts, heard, list } = await startNews(t);
    sms.behaviour = ({ to }) => to === BOLA && refuse();
    await send([ADA, BOLA].map(byText));
    sms.behaviour = null;
    await put('news/today', { body: 'Sun' });
    await pass(MINUTE_MS);
    assert.deepEqual([texts(ADA), texts(BOLA)], [['Rain'], ['Sun']]);
    assert.deepEqual(await heard(), ['sent', 'retrying', 'sent']);
    assert.deepEqual(await list('jobs'), []);
});

test('a message that no longer holds is dropped', async (t) => {
    const { sms, send, put, pass, texts, heard } = await startNews(t);
    sms.behaviour = refuse;
    await send();
    sms.behaviour = null;
    await put('news/today', null);
    await pass(MINUTE_MS);
    assert.deepEqual([texts(), await heard()], [[], ['retrying', 'dropped']]);
});

test('a message that is always refused fails in the end', async (t) => {
    const { sms, send, pass, heard, list } = await startNews(t);
    sms.behaviour = refuse;
    await send();
    await pass(HOUR_MS);
    assert.deepEqual([(await heard()).slice(-2), await list('jobs')], [['retrying', 'failed'], []]);
});

for (const [delaySec, copies] of [
    [6, 1],
    [25, 1],
    [60, 2],
    [240, 2],
]) {
    test(`a gateway that accepts after ${delaySec} s sends ${copies}, and the text is recorded as sent`, async (t) => {
        const { sms, send, pass, heard, list } = await startNews(t);
        sms.behaviour = () => wait(delaySec * SECOND_MS);
        await send();
        await pass(HOUR_MS);
        assert.equal(sms.sent.length, copies);
        assert.deepEqual(await heard(), [...Array(copies).fill('unknown'), 'sent']);
        assert.deepEqual(await list('jobs'), []);
    });
}

const SILENT_PROVIDERS = {
    'never answers': () => new Promise(() => {}),
    'has a time limit of its own': () => Promise.reject(new DOMException('Too slow', 'TimeoutError')),
};
for (const [name, behaviour] of Object.entries(SILENT_PROVIDERS)) {
    test(`a provider that ${name} is asked twice under one key, and the outcome stays unknown`, async (t) => {
        const { sms, send, pass, heard, list } = await startNews(t);
        sms.behaviour = t.mock.fn(behaviour);
        await send([ADA, BOLA].map(byText));
        await pass(HOUR_MS);
        const keys = sms.behaviour.mock.calls.map((call) => call.arguments[0].idempotencyKey);
        assert.deepEqual([keys.slice(2), new Set(keys).size], [keys.slice(0, 2), 2]);
        assert.deepEqual([new Set(await heard()), await list('jobs')], [new Set(['unknown']), []]);
    });
}

test('a provider that drops repeats is asked until it answers', async (t) => {
    const { sms, send, pass, texts } = await startNews(t);
    Object.assign(sms, { idempotent: true, behaviour: SILENT_PROVIDERS['never answers'] });
    await send();
    await pass(10 * MINUTE_MS);
    sms.behaviour = null;
    await pass(HOUR_MS);
    assert.deepEqual(texts(), ['Rain']);
});

for (const delaySec of [10, 60]) {
    test(`a provider that takes ${delaySec} s to refuse is retried until it is back`, async (t) => {
        const { sms, send, pass, texts, heard } = await startNews(t);
        sms.behaviour = () => wait(delaySec * SECOND_MS).then(refuse);
        await send();
        await pass(10 * MINUTE_MS);
        sms.behaviour = null;
        await pass(HOUR_MS);
        assert.deepEqual([texts(), (await heard()).at(-1)], [['Rain'], 'sent']);
    });
}

test('a push to ten people is one job, one read beside the commit, and one commit of outcomes', async (t) => {
    const { server, put, send, heard } = await startNews(t);
    const uids = Array.from({ length: 10 }, (_, index) => `person${index}`);
    const phones = { one: { trusted: true, pushToken: 'one' }, two: { trusted: true, pushToken: 'two' } };
    for (const uid of uids) await put(`vaults/${uid}`, { phone: ADA, phones });
    const [reads, commits] = ['read', 'commit'].map((name) => t.mock.method(server.store, name).mock);

    await send(uids.map((uid) => ({ channel: 'push', uid })));
    const sizes = ({ calls }) => calls.map((call) => call.arguments[0].length);
    assert.deepEqual({ reads: sizes(reads), commits: sizes(commits) }, { reads: [10, 1, 1], commits: [2, 2] });
    assert.equal(server.push.sent.flatMap(({ tokens }) => tokens).length, 20);
    assert.deepEqual(await heard(), Array(10).fill('sent'));
});

test('words that were written beside a slow commit are written again', async (t) => {
    const { server, send, pass, texts } = await startNews(t);
    const { commit } = server.store;
    const slowToAnswer = async (writes) => (await Promise.all([commit(writes), wait(4 * SECOND_MS)]))[0];
    t.mock.method(server.store, 'commit', slowToAnswer, { times: 1 });
    await send();
    await commit([{ path: 'news/today', data: { body: 'Sun' } }]);
    await pass(MINUTE_MS);
    assert.deepEqual(texts(), ['Sun']);
});

test('a type that cannot take its outcome is told later, and the message does not go again', async (t) => {
    const { server, send, pass, texts, heard } = await startNews(t);
    t.mock.method(server.messages.news, 'onOutcomes', refuse, { times: 1 });
    await send();
    await pass(MINUTE_MS);
    await sweep(server);
    assert.deepEqual([texts(), await heard()], [['Rain'], ['sent']]);
});

test('a crash between the commit and the send delays a message and does not lose it', async (t) => {
    const { server, queue, pass, texts } = await startNews(t);
    const tx = new Transaction(server);
    queue(tx, [byText(ADA)]);
    await server.store.commit(tx.writes());
    for (let minute = 0; minute < 3; minute++) {
        await pass(MINUTE_MS);
        await sweep(server);
    }
    assert.deepEqual(texts(), ['Rain']);
});
