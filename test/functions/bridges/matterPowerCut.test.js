/** The bridge keeps Matter in its real files here. Each cut loses whatever was unsaved, and says goodbye to no device. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { Time } from '@matter/main';

import { MINUTE_MS } from '../../../functions/shared/time.js';
import { bridgedHome, until } from '../../support/bridgedHome.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
const { rig, bridge, add, createPin, live, search, share, logOf } = await bridgedHome({ after }, world);
after(world.stop);
const matter = await rig.matter();

/** Cuts the power as a device emits `event` for the `count`th time, and then restores it. */
async function cutPowerAt(event, count = 1) {
    await new Promise((resolve) => event.on(() => void (--count === 0 && resolve(rig.powerOff()))));
    await rig.powerOn();
}

/** The function that this gives waits for the bridge to say that it has no network, and gives its document of then. */
function withholdNetwork(t) {
    const { mock } = t.mock.method(matter, 'openNetwork', () => assert.fail('There is no network yet.'));
    return async () => {
        const waiting = await bridge.becomes((stored) => stored.bridge.links.matter === false);
        mock.restore();
        await bridge.becomes((stored) => stored.bridge.links.matter);
        return waiting;
    };
}

test('a lock', async (t) => {
    const door = await matter.addLock();
    const guestsOnLock = () => door.state().users.filter(({ userName }) => userName === 'Maigadi');
    assert.equal((await share(door.code)).status, 'done');
    await rig.powerOff();
    await rig.powerOn();
    const [lock] = await add('lock');

    await t.test('that was shared a moment ago still gives the entries made while the bridge was off', async () => {
        const guest = await createPin(lock, { name: 'Bisi', pin: '570912' });
        await guest.answered();
        await rig.bridge.save();
        await rig.powerOff();
        await door.tryPin('570912');
        await rig.powerOn();
        await guest.change('revoke');
        await until(async () => (await logOf(lock)).some(({ guestName }) => guestName === 'Bisi'));
    });

    await t.test('gets a whole PIN and loses it, whichever step of the change the power fails at', async () => {
        let steps = 0;
        door.events.lockUserChange.on(() => void steps++);
        const uncut = await createPin(lock);
        await uncut.answered();
        const stepsToAdd = steps;
        assert.ok(stepsToAdd >= 2);
        await Promise.all([cutPowerAt(door.events.lockUserChange), uncut.change('revoke')]);
        assert.equal(guestsOnLock().length, 0);

        for (let step = 1; step <= stepsToAdd; step++) {
            const [, guest] = await Promise.all([cutPowerAt(door.events.lockUserChange, step), createPin(lock)]);
            assert.equal((await guest.answered()).status, 'active');
            assert.deepEqual([guestsOnLock().length, door.state().yearDaySchedules.length], [1, 1]);
            assert.equal(await door.tryPin('048213'), true);
            await guest.change('revoke');
            assert.deepEqual([guestsOnLock().length, door.state().credentials.length], [0, 1]);
        }
    });

    await t.test('keeps an unsent entry and its PIN’s slot through a start in 1970, ahead of the router', async (t) => {
        const guest = await createPin(lock, { name: 'Ngozi', pin: '915306' });
        await guest.answered();
        rig.router.setUp(false);
        await door.tryPin('915306');
        await until(() => rig.savedState.devices[lock.id].memory.entries.some((one) => one.passwordId === guest.id));
        await rig.powerOff();

        const [enteredAt, bootedAt] = [world.now(), Date.now()];
        world.setClock(enteredAt + MINUTE_MS);
        t.mock.getter(Time.prototype, 'nowMs', () => Date.now() - bootedAt);
        t.mock.getter(Time.prototype, 'now', () => new Date(Time.nowMs));
        const restoreNetwork = withholdNetwork(t);
        rig.router.setUp(true);
        await rig.powerOn();
        await restoreNetwork();

        await guest.change('revoke');
        assert.equal(guestsOnLock().length, 0);
        const entries = (await logOf(lock)).filter(({ guestName }) => guestName === 'Ngozi');
        assert.deepEqual(
            entries.map(({ at }) => at),
            [enteredAt],
        );
    });
});

test('a device that was found before a power cut stays on offer while the bridge waits for its network', async (t) => {
    await share((await matter.addSensors()).code);
    const { found } = (await bridge.read()).bridge;
    await rig.powerOff();
    const restoreNetwork = withholdNetwork(t);
    await rig.powerOn();
    assert.deepEqual((await restoreNetwork()).bridge.found, found);
    await add('doorSensor');
});

test('an opening that a sensor tells again after a power cut counts once', async () => {
    const sensors = await matter.addSensors();
    await share(sensors.code);
    const [door] = await add('doorSensor');
    for (const open of [true, false]) {
        await sensors.setOpen(open);
        await door.becomes(({ sensor }) => sensor.open === open);
    }
    const { heardTriggers } = await door.read();
    await rig.bridge.save();
    await rig.powerOff();
    await rig.powerOn();
    await live(MINUTE_MS);
    const bridged = rig.bridge.devices.get(door.id);
    await until(() => bridged.isReachable && !bridged.isUntold);
    assert.deepEqual((await door.read()).heardTriggers, heardTriggers);
});

test('if the power fails just as a device accepts the bridge, sharing it again says what to do', async (t) => {
    const sensors = await matter.addSensors();
    // A real device takes seconds to accept, by when the server knows that the search is running.
    const link = rig.bridge.links.matter;
    const [searchNow, isRunning] = [link.search.bind(link), (stored) => stored.bridge.search.status === 'running'];
    t.mock.method(link, 'search', (...asked) => bridge.becomes(isRunning).then(() => searchNow(...asked)));
    const cut = cutPowerAt(sensors.node.lifecycle.commissioned);
    await Promise.all([cut, search({ through: 'matter', code: sensors.code })]);
    await bridge.becomes((stored) => stored.bridge.search.reason === 'restarted');
    await sensors.share();
    assert.equal((await share(sensors.code)).reason, 'alreadyShared');
});
