import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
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
    return { home, gas, act, ada, adasTexts };
}

test('an unseen alarm is texted once, at two minutes, and the owner hears so only once it is sent', async () => {
    const { home, gas, adasTexts } = await homeWithNeighbour();
    const time = lagosClock(world.now());
    await gas.report('alarm');
    await world.pass(2 * MINUTE_MS - 1);
    assert.deepEqual(adasTexts(), []);
    world.sms.behaviour = () => Promise.reject(new Error('Down'));
    await world.pass(1);
    assert.equal(home.pushes().length, 1);
    world.sms.behaviour = null;
    await world.pass(10 * SECOND_MS);
    assert.match(home.pushes()[1].body, /so Ada was texted/);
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
    assert.match(adasTexts()[0], /Back to normal at/);
});

const callsItOff = {
    'the owner sees it after their own text': ({ act }) => act('markSeen', { episode: 1, dismissed: false }),
    'nobody is chosen any more': ({ act }) => act('setNeighbour', { contactId: null }),
    'the detector is removed': ({ home, gas }) => home.call('devices.remove', { deviceId: gas.id }),
};
for (const [cause, happen] of Object.entries(callsItOff)) {
    test(`nothing more is sent when ${cause}`, async () => {
        const house = await homeWithNeighbour();
        await house.gas.report('alarm');
        await world.pass(MINUTE_MS);
        await happen(house);
        await world.pass(5 * MINUTE_MS);
        assert.deepEqual([house.adasTexts(), house.home.pushes().length], [[], 1]);
    });
}

test('a deleted contact gets nothing, and the owner is told', async () => {
    const { home, gas, ada, adasTexts } = await homeWithNeighbour();
    await gas.report('alarm');
    await home.call('contacts.remove', { id: ada.id });
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual([adasTexts(), home.pushes().at(-1).title], [[], 'Neighbour not texted']);
});

test('another user’s contact cannot be chosen', async () => {
    const [{ ada }, { act }] = [await homeWithNeighbour(), await homeWithDetector(world)];
    await assert.rejects(act('setNeighbour', { contactId: ada.id }), { reason: 'noSuchContact' });
});
