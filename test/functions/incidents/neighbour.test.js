import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { HOUR_MS, lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector } from '../../support/household.js';
import { newNumber } from '../../support/numbers.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

async function homeWithNeighbour() {
    const { home, gas, act } = await homeWithDetector(world);
    const ada = { id: randomUUID(), name: 'Ada', phone: newNumber() };
    await home.call('contacts.save', ada);
    await act('setNeighbour', { contactId: ada.id });
    const adasTexts = () => world.sms.to(ada.phone).map(({ body }) => body);
    const notes = () => home.pushes().filter(({ urgent }) => !urgent);
    return { home, gas, act, ada, adasTexts, notes };
}

test('an unseen alarm is texted once, at two minutes, and the owner hears so only once it is sent', async () => {
    const { home, gas, adasTexts, notes } = await homeWithNeighbour();
    const time = lagosClock(world.now());
    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS - 1);
    assert.deepEqual(adasTexts(), []);
    world.sms.behaviour = () => Promise.reject(new Error('Down'));
    await world.pass(1);
    assert.deepEqual(notes(), []);
    world.sms.behaviour = null;
    await world.pass(10 * SECOND_MS);
    assert.match(notes()[0].body, /so Ada was texted/);
    await gas.report('alarm');
    await world.pass(10 * MINUTE_MS);
    assert.deepEqual(adasTexts(), [
        `Maigadi: Gas alarm: Cooker (Kitchen) at ${time}. ${home.phone} has not answered. ` +
            'Warn them or call 112. No doorbell or flame.',
    ]);
});

test('short alarms do not put it off, and it goes to the contact’s present number', async () => {
    const { home, gas, ada, adasTexts } = await homeWithNeighbour();
    await home.call('contacts.save', Object.assign(ada, { phone: newNumber() }));
    for (const status of ['alarm', 'normal', 'alarm', 'normal']) {
        await gas.report(status);
        await world.pass(30 * SECOND_MS);
    }
    assert.equal(adasTexts().length, 1);
    assert.match(adasTexts()[0], /on and off since/);
});

const callsItOff = {
    'the owner sees it after their own text': ({ gas }) => gas.see(),
    'nobody is chosen any more': ({ act }) => act('setNeighbour', { contactId: null }),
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

test('a deleted contact gets nothing, and the owner is told', async () => {
    const { home, gas, ada, adasTexts, notes } = await homeWithNeighbour();
    await gas.report('alarm');
    await home.call('contacts.remove', { id: ada.id });
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual([adasTexts(), notes()[0].title], [[], 'Neighbour not texted']);
});

test('everybody who was texted gets the all-clear after five clear minutes, even if no longer chosen', async () => {
    const { home, gas, act, adasTexts, notes } = await homeWithNeighbour();
    await gas.report('alarm');
    await world.pass(3 * MINUTE_MS);
    await act('setNeighbour', { contactId: null });
    await gas.report('normal');
    await world.pass(5 * MINUTE_MS - 1);
    assert.deepEqual([home.texts().length, adasTexts().length], [1, 1]);
    await world.pass(1);
    for (const texts of [home.texts(), adasTexts()])
        assert.match(texts[1], /^Maigadi: All clear\. .* Back to normal at/);

    const { id, ending, people } = await gas.incident();
    assert.deepEqual([ending, notes().at(-1).title, notes().at(-1).tag], ['cleared', 'All clear', id]);
    assert.deepEqual(
        people.map(({ name, told }) => [name, told.text.outcome, told.allClearText.outcome]),
        [null, 'Ada'].map((name) => [name, 'sent', 'sent']),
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
        for (const texts of [home.texts(), adasTexts()]) assert.match(texts.join('\n'), /^(Maigadi: All clear\. .*)?$/);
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
    assert.match(adasTexts().slice(1).join('\n'), /^Maigadi: All clear\. .*$/);
});

test('another user’s contact cannot be chosen', async () => {
    const [{ ada }, { act }] = [await homeWithNeighbour(), await homeWithDetector(world)];
    await assert.rejects(act('setNeighbour', { contactId: ada.id }), { reason: 'noSuchContact' });
});
