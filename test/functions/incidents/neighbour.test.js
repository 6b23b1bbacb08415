import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR_MS, lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector } from '../../support/household.js';
import { newNumber } from '../../support/numbers.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

async function homeWithNeighbour() {
    const { home, gas } = await homeWithDetector(world);
    const ada = await home.addNeighbour();
    const adasTexts = () => world.sms.to(ada.phone).map(({ body }) => body);
    const notes = () => home.pushes().filter(({ urgent }) => !urgent);
    return { home, gas, ada, adasTexts, notes };
}

test('an unseen alarm is texted once, at two minutes, and Activity says so only once it is sent', async () => {
    const { home, gas, adasTexts } = await homeWithNeighbour();
    const time = lagosClock(world.now());
    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS - 1);
    assert.deepEqual(adasTexts(), []);
    world.sms.behaviour = () => Promise.reject(new Error('Down'));
    await world.pass(1);
    assert.equal((await home.activity()).length, 1);
    world.sms.behaviour = null;
    await world.pass(10 * SECOND_MS);
    assert.match((await home.activity())[1].body, /^Ada was texted/);
    await gas.report('alarm');
    await world.pass(10 * MINUTE_MS);
    assert.deepEqual(adasTexts(), [
        `GAS alarm at Home, Kitchen, ${time}. Warn them or call 112. No doorbell or flame. Owner: ${home.phone} (Maigadi)`,
    ]);
});

test('short alarms do not put it off, and it goes to the contact’s present number', async () => {
    const { home, gas, ada, adasTexts } = await homeWithNeighbour();
    await home.call('homes.saveNeighbour', Object.assign(ada, { phone: newNumber() }));
    for (const status of ['alarm', 'normal', 'alarm', 'normal']) {
        await gas.report(status);
        await world.pass(30 * SECOND_MS);
    }
    assert.equal(adasTexts().length, 1);
    assert.match(adasTexts()[0], /went off at .* Please check on them/);
});

const callsItOff = {
    'the owner sees it after their own text': ({ gas }) => gas.see(),
    'they are taken off the list': ({ home, ada }) => home.call('homes.removeNeighbour', ada),
    'the detector is removed': ({ home, gas }) => home.call('devices.remove', { deviceId: gas.id }),
};
for (const [cause, happen] of Object.entries(callsItOff)) {
    test(`the neighbour is not texted when ${cause}`, async () => {
        const house = await homeWithNeighbour();
        await house.gas.report('alarm');
        await world.pass(MINUTE_MS);
        await happen(house);
        await world.pass(5 * MINUTE_MS);
        assert.deepEqual(house.adasTexts(), []);
    });
}

test('everybody who was texted gets the all-clear after five clear minutes, even if no longer chosen', async () => {
    const { home, gas, ada, adasTexts, notes } = await homeWithNeighbour();
    await gas.report('alarm');
    await world.pass(3 * MINUTE_MS);
    await home.call('homes.removeNeighbour', ada);
    await gas.report('normal');
    await world.pass(5 * MINUTE_MS - 1);
    assert.deepEqual([home.texts().length, adasTexts().length], [1, 1]);
    await world.pass(1);
    assert.match(home.texts()[1], /^Maigadi: All clear\. .* Back to normal at/);
    assert.match(adasTexts()[1], /^GAS alarm is over at .* All clear\./);

    const { id, ending, people } = await gas.incident();
    assert.deepEqual([ending, notes().at(-1).title, notes().at(-1).tag], ['cleared', 'All clear', id]);
    assert.deepEqual(
        people.map(({ name, told }) => [name, told.text.outcome, told.allClearText.outcome]),
        ['', 'Ada'].map((name) => [name, 'sent', 'sent']),
    );
});

for (const dismissAfterMs of [10 * SECOND_MS, 3 * MINUTE_MS, null]) {
    test(`providers that return after three hours send at most a quiet note (dismissed: ${dismissAfterMs})`, async () => {
        const { home, gas, adasTexts } = await homeWithNeighbour();
        world.push.behaviour = world.sms.behaviour = () => Promise.reject(new Error('Down'));
        await gas.report('alarm');
        await world.pass(dismissAfterMs ?? 6 * MINUTE_MS);
        if (dismissAfterMs) await gas.see({ dismissed: true });
        await gas.report('normal');
        await world.pass(3 * HOUR_MS);
        world.push.behaviour = world.sms.behaviour = null;
        await world.pass(HOUR_MS);
        assert.deepEqual(
            home.pushes().map(({ title, urgent }) => [title, urgent]),
            [['All clear', false]],
        );
        for (const texts of [home.texts(), adasTexts()]) assert.match(texts.join('\n'), /^(.*All clear\. .*)?$/);
    });
}

test('an all-clear that a new alarm overtakes waits for the end of that one', async () => {
    const { gas, adasTexts } = await homeWithNeighbour();
    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS);
    await gas.report('normal');
    world.sms.behaviour = () => Promise.reject(new Error('Down'));
    await world.pass(5 * MINUTE_MS);
    await gas.report('alarm');
    await gas.see();
    world.sms.behaviour = null;
    await world.pass(HOUR_MS);
    assert.equal(adasTexts().length, 1);
    await gas.report('normal');
    await world.pass(5 * MINUTE_MS);
    assert.match(adasTexts().slice(1).join('\n'), /^GAS alarm is over .*$/);
});

test('so does an all-clear whose first try the gateway never answered', async () => {
    const { gas, adasTexts } = await homeWithNeighbour();
    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS);
    await gas.report('normal');
    world.sms.behaviour = () => Promise.reject(new DOMException('No answer', 'TimeoutError'));
    await world.pass(5 * MINUTE_MS);
    await gas.report('alarm');
    await gas.see();
    world.sms.behaviour = null;
    await world.pass(HOUR_MS);
    const textsBefore = adasTexts().length;
    await gas.report('normal');
    await world.pass(5 * MINUTE_MS);
    assert.match(adasTexts().slice(textsBefore).join('\n'), /^GAS alarm is over .*$/);
});

test('texts that were refused and then called off leave room for the one that is needed', async () => {
    const { home, gas, adasTexts } = await homeWithNeighbour();
    world.sms.behaviour = () => Promise.reject(new Error('Down'));
    for (let round = 0; round < 2; round++) {
        await gas.report('alarm');
        await world.pass(2 * MINUTE_MS);
        await gas.see();
        await gas.report('normal');
        await world.pass(2 * MINUTE_MS);
    }
    world.sms.behaviour = null;
    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual([home.texts().length, adasTexts().length], [1, 1]);
});

test('a text that was held up until the alarm had stopped is followed by another when it returns', async () => {
    const { home, gas, adasTexts } = await homeWithNeighbour();
    world.sms.behaviour = () => Promise.reject(new Error('Down'));
    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS);
    await gas.report('normal');
    world.sms.behaviour = null;
    await world.pass(2 * MINUTE_MS);
    assert.match(home.texts().at(-1), /Back to normal/);

    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS);
    assert.match(home.texts().at(-1), /Get everyone out/);
    assert.match(adasTexts().at(-1), /call 112/);
});

test('a gateman is texted at once in his own language, even if the owner has seen it', async () => {
    const { home, gas, adasTexts } = await homeWithNeighbour();
    await home.call('homes.save', { homeId: home.uid, name: 'Lekki' });
    const musa = await home.addNeighbour({ name: 'Musa', language: 'ha', textAtOnce: true });
    await gas.report('alarm');
    await gas.see();
    await world.pass(5 * MINUTE_MS);
    assert.match(musa.texts().join('\n'), /^GAS: Kararrawa na kara a Lekki, Kitchen, .* kira 112\..*$/);
    assert.deepEqual(adasTexts(), []);
});

test('a home texts at most five people, and no number twice', async () => {
    const { home, ada } = await homeWithNeighbour();
    await assert.rejects(home.addNeighbour({ phone: ada.phone }), { reason: 'duplicateNeighbour' });
    await assert.rejects(home.addNeighbour({ phone: home.phone }), { reason: 'alreadyMember' });
    for (let count = 1; count < 5; count++) await home.addNeighbour();
    await assert.rejects(home.addNeighbour(), { reason: 'tooManyNeighbours' });
});

test('nobody reads "All clear" while another detector still senses the same leak', async () => {
    const { home, gas, adasTexts, notes } = await homeWithNeighbour();
    const store = await home.addDevice({ kind: 'gasDetector', name: 'Store' });
    for (const detector of [gas, store]) await detector.sync({ state: { status: 'alarm' } });
    await world.pass(2 * MINUTE_MS);
    for (const detector of [gas, store]) {
        await detector.sync({ state: { status: 'normal' } });
        await world.pass(5 * MINUTE_MS);
        const told = [...adasTexts(), ...notes().map(({ title }) => title)];
        assert.equal(told.filter((words) => /All clear/.test(words)).length, detector === store ? 2 : 0);
    }
});

for (const [before, then, lastText] of [
    [['alarm', 'normal', 'alarm', 'normal'], 'alarm', /No doorbell/],
    [['alarm', 'normal'], 'normal', /All clear/],
]) {
    test(`a neighbour who was asked only to check is texted again when the detector goes on to read "${then}"`, async () => {
        const { gas, adasTexts } = await homeWithNeighbour();
        for (const status of before) await gas.report(status);
        await world.pass(2 * MINUTE_MS);
        await gas.report(then);
        await world.pass(5 * MINUTE_MS);
        assert.match(adasTexts()[0], /check on them/);
        assert.match(adasTexts()[1], lastText);
    });
}

test('a short return of the alarm does not use up the text that a lasting one needs', async () => {
    const { gas, adasTexts } = await homeWithNeighbour();
    for (const statuses of [['alarm', 'normal', 'alarm', 'normal'], ['alarm', 'normal'], ['alarm']]) {
        for (const status of statuses) await gas.report(status);
        await world.pass(4 * MINUTE_MS);
    }
    assert.deepEqual(
        adasTexts().map((text) => /No doorbell/.test(text)),
        [false, true],
    );
});
