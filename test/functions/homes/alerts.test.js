import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const titles = (person) => person.pushes().map(({ title }) => title);

async function household(traits) {
    const { home, gas } = await homeWithDetector(world, traits);
    await home.call('homes.save', { homeId: home.uid, name: 'Lekki', address: '4 Admiralty Way' });
    const [wife, cook] = [await home.addMember('family'), await home.addMember('staff', { name: 'Bisi' })];
    return { home, gas, wife, cook, everybody: [home, wife, cook] };
}

test('every member is rung at once, and one dismissal silences nobody else', async () => {
    const { gas, wife, everybody } = await household();
    await gas.report('alarm');
    assert.deepEqual(everybody.map(titles), Array(3).fill(['Gas alarm · Lekki']));
    await gas.see({ dismissed: true });
    await world.pass(MINUTE_MS);
    assert.deepEqual(
        everybody.map((person) => [person.pushes().length, person.texts().length]),
        [
            [1, 0],
            [2, 1],
            [2, 1],
        ],
    );
    assert.match(wife.texts()[0], /^Maigadi, Lekki: Gas alarm: Cooker \(Kitchen\) at \S+ Get everyone out\./);

    await wife.call('incidents.setGoing', { incidentId: (await gas.incident()).id, going: true });
    const { people, address } = await gas.incident();
    assert.equal(address, '4 Admiralty Way');
    assert.deepEqual(
        people.map(({ seenRound, goingAt }) => [seenRound, goingAt]),
        [
            [1, null],
            [1, world.now()],
            [0, null],
        ],
    );
});

test('a neighbour who becomes a member is texted once', async () => {
    const { home, gas } = await homeWithDetector(world);
    const gateman = await home.invite('staff');
    await home.addNeighbour({ phone: gateman.phone });
    await gateman.accept();
    await gas.report('alarm');
    await world.pass(3 * MINUTE_MS);
    assert.equal(gateman.texts().filter((text) => /gas/i.test(text)).length, 1);
});

test('one person with two homes is told which, and a member hears only of their own', async () => {
    const { home, gas } = await homeWithDetector(world);
    const { homeId } = await home.call('homes.add', { name: 'Shop' });
    await gas.report('fault');
    const clerk = await home.addMember('family', { homeId });
    await gas.report('alarm');
    assert.deepEqual([titles(home), titles(clerk)], [['Detector fault · Home', 'Gas alarm · Home'], []]);
});

test('each person has their own channels, and staff get alarms only', async () => {
    const { home, gas, wife, cook, everybody } = await household();
    await wife.call('homes.setChannel', { deviceId: gas.id, channel: 'sms', on: true });
    await home.call('homes.setChannel', { deviceId: gas.id, channel: 'inApp', on: false });
    await gas.report('fault');
    assert.deepEqual([titles(wife), titles(cook)], [['Detector fault · Lekki'], []]);
    assert.deepEqual((await home.activity()).find(({ type }) => type === 'detectorFault').hiddenFrom, [home.uid]);
    await gas.report('alarm');
    assert.deepEqual(
        everybody.map((person) => person.texts().length),
        [0, 2, 0],
    );
});

test('a member who is removed gets nothing that was waiting, and one who joins is rung for a standing alarm', async () => {
    const { home, gas, wife } = await household();
    const brother = await home.invite('family');
    world.push.behaviour = world.sms.behaviour = () => Promise.reject(new Error('Down'));
    await gas.sync({ state: { status: 'alarm', batteryPct: 5 } });
    await home.call('homes.removeMember', { homeId: home.uid, memberId: wife.uid });
    world.push.behaviour = world.sms.behaviour = null;
    await world.pass(HOUR_MS);
    await brother.accept();
    await world.pass(SECOND_MS);
    assert.deepEqual(titles(brother), ['Gas alarm · Lekki']);

    await gas.report('normal');
    await world.pass(10 * MINUTE_MS);
    assert.deepEqual([titles(wife), wife.texts().length], [['You were removed from Lekki'], 1]);
    assert.ok(!(await gas.incident()).readerIds.includes(wife.uid));
});

test('a power cut names to family only the devices that they are shown, and hiding one hides its past', async () => {
    const { home, gas, wife, cook } = await household({ heartbeatSec: 10 });
    const study = await home.addDevice({ name: 'Study', heartbeatSec: 10 });
    await Promise.all([gas.report('normal'), study.report('fault')]);
    await home.call('homes.shareDevice', { deviceId: study.id, shownTo: 'owner' });
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual(
        [titles(home).at(-1), titles(wife).at(-1), titles(cook)],
        ['2 devices offline · Lekki', 'Device offline · Lekki', []],
    );
    const forFamily = (await home.activity()).filter(({ shownTo }) => ['family', 'everybody'].includes(shownTo));
    assert.match(forFamily.map(({ body }) => body).join('\n'), /^Cooker has been offline since \S+ .*$/);
});

test('a past alarm is hidden with its device, and does not follow it to another home’s people', async () => {
    const { home, gas, wife } = await household();
    for (const status of ['alarm', 'normal']) await gas.report(status);
    await world.pass(5 * MINUTE_MS);
    async function sharingAfter(action, changes) {
        await home.call(action, { deviceId: gas.id, ...changes });
        await world.pass(SECOND_MS);
        const { id, homeId, shownTo, readerIds } = await gas.incident();
        const entry = (await home.activity()).find((each) => each.id === id);
        assert.deepEqual([entry.homeId, entry.shownTo], [homeId, shownTo]);
        return [homeId, shownTo, readerIds];
    }
    const hidden = await sharingAfter('homes.shareDevice', { shownTo: 'family' });
    assert.deepEqual(hidden, [home.uid, 'family', [home.uid, wife.uid]]);
    const moved = await sharingAfter('homes.moveDevice', await home.call('homes.add', { name: 'Shop' }));
    assert.deepEqual(moved, [home.uid, 'owner', [home.uid]]);
});
