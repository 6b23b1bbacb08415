import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DoorLock } from '@matter/main/clusters/door-lock';

import { HOUSEHOLD_PIN } from '../../../dev/devices/bridge/matterDevices.js';
import { searchPath } from '../../../functions/features/bridges/records.js';
import { MAY_STILL_OPEN } from '../../../functions/shared/locks.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { bridgedHome, until } from '../../support/bridgedHome.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
// One home serves every test, because each Matter device takes seconds to start.
const { home, rig, bridge, add, createPin, live, search, share, titles, logOf } = await bridgedHome({ after }, world);
after(world.stop);
const matter = await rig.matter();

test('a mistyped sharing code says so, and no code is left on the server', async () => {
    await assert.rejects(search({ through: 'matter', code: '1234' }), /11 digits/);
    assert.equal((await share('3497 011 2333')).reason, 'badCode');
    assert.equal(await world.read(searchPath({ ownerId: home.uid, id: bridge.id })), null);
    assert.ok(!JSON.stringify(await bridge.read()).includes('34970112333'));
});

test('the library’s own lock', async (t) => {
    const door = await matter.addLock();
    assert.equal((await share(door.code)).status, 'done');
    const [lock] = await add('lock');
    const guestsOnLock = () => door.state().users.filter(({ userName }) => userName === 'Maigadi');

    await t.test('opens for a PIN made in the app, and not for a frozen or revoked one', async () => {
        const guest = await createPin(lock);
        assert.equal((await guest.answered()).status, 'active');
        assert.equal(await door.tryPin('048213'), true);
        assert.equal((await until(async () => (await logOf(lock))[0])).guestName, 'Chidi');

        for (const [verb, opens] of [
            ['freeze', false],
            ['unfreeze', true],
            ['revoke', false],
        ]) {
            await guest.change(verb);
            assert.equal(await door.tryPin('048213'), opens, verb);
        }
        assert.equal(await door.tryPin(HOUSEHOLD_PIN), true);
    });

    await t.test('is given the dates and an overnight shift as its own schedules', async () => {
        const [validFrom, validTo] = [world.now(), world.now() + 14 * DAY_MS];
        const guest = await createPin(lock, { validFrom, validTo, weekly: { days: [7], startMin: 1140, endMin: 360 } });
        assert.equal((await guest.answered()).removeAt, null);

        const [{ localStartTime, localEndTime }] = door.state().yearDaySchedules;
        assert.deepEqual(
            [localStartTime, localEndTime],
            [validFrom, validTo].map((at) => (at + HOUR_MS) / SECOND_MS),
        );
        const shifts = door.state().weekDaySchedules.map(({ daysMask, startHour, endHour }) => {
            return [
                Object.keys(daysMask)
                    .filter((day) => daysMask[day])
                    .join(),
                startHour,
                endHour,
            ];
        });
        assert.deepEqual(
            [...shifts],
            [
                ['sunday', 19, 23],
                ['monday', 0, 6],
            ],
        );
        await guest.change('revoke');
    });

    await t.test('is told that a one-time PIN is one, and loses it after its first use', async () => {
        const guest = await createPin(lock, { once: true });
        assert.equal((await guest.answered()).removeAt, world.now() + DAY_MS);
        assert.equal(guestsOnLock()[0].userType, DoorLock.UserType.DisposableUser);
        assert.equal(await door.tryPin('048213'), true);
        assert.equal((await guest.becomes(({ live }) => !live)).usedAt, world.now());
        assert.equal(await door.tryPin('048213'), false);
    });

    await t.test('may still open for a used PIN that the bridge cannot take off, and the owner is told', async (t) => {
        const guest = await createPin(lock, { once: true });
        await guest.answered();
        const { keypad } = rig.bridge.devices.get(lock.id).outside;
        const { mock } = t.mock.method(keypad, 'clear', () => Promise.reject(new Error('The lock did not answer.')));
        await door.tryPin('048213');
        await guest.becomes(({ used }) => used);
        assert.ok(!titles().includes(MAY_STILL_OPEN));
        await live(2 * MINUTE_MS);
        await until(() => titles().includes(MAY_STILL_OPEN));

        mock.restore();
        await live(MINUTE_MS);
        await guest.becomes(({ live: isLive }) => !isLive);
        assert.deepEqual([guestsOnLock().length, (await lock.read()).lock.doubts], [0, []]);
    });

    await t.test('is not given back a one-time PIN that it has used up, even if its event was lost', async () => {
        const guest = await createPin(lock, { once: true });
        await guest.answered();
        await door.disableUser(guestsOnLock()[0].userIndex);
        await guest.ask('freeze');
        assert.equal((await guest.becomes(({ live }) => !live)).used, true);
        assert.equal(guestsOnLock().length, 0);
    });

    await t.test('refuses the household’s own PIN for a guest, and is left with no half-made user', async () => {
        const guest = await createPin(lock, { pin: HOUSEHOLD_PIN });
        assert.equal((await guest.answered()).status, 'syncFailed');
        assert.equal(guestsOnLock().length, 0);
        await guest.change('revoke');
        assert.equal(await door.tryPin(HOUSEHOLD_PIN), true);
    });

    await t.test('keeps a user that the maker’s app has put where a guest was', async () => {
        const guest = await createPin(lock);
        await guest.answered();
        const [{ userIndex }] = guestsOnLock();
        await door.removeUser(userIndex);
        await guest.becomes(({ missing }) => missing);
        await door.addHouseholdPin(userIndex, '739173');
        await guest.change('revoke');
        assert.equal(await door.tryPin('739173'), true);
    });

    await t.test(
        'tells of an entry made during a power cut, and takes a revoke that waited for the bridge',
        async () => {
            const guest = await createPin(lock, { name: 'Ngozi', pin: '915306' });
            await guest.answered();
            await rig.powerOff();
            assert.equal(await door.tryPin('915306'), true);
            await guest.ask('revoke');
            await rig.powerOn();
            await guest.answered();
            assert.equal(await door.tryPin('915306'), false);
            assert.equal((await logOf(lock)).filter(({ guestName }) => guestName === 'Ngozi').length, 1);
        },
    );

    await t.test('was never asked to open by the bridge, and is given up when it is removed', async () => {
        assert.deepEqual([...new Set(door.boltCommands)], ['Maker']);
        await (await createPin(lock)).answered();
        await home.call('devices.remove', { deviceId: lock.id, anyway: true });
        await until(() => door.node.state.operationalCredentials.fabrics.length === 1);
        assert.equal(guestsOnLock().length, 0);
    });
});

test('a lock with no one-time users refuses such a PIN, and with no schedules the bridge keeps the time', async () => {
    const door = await matter.addLock({ hasSchedules: false, hasOneTimeUsers: false });
    await share(door.code);
    const [lock] = await add('lock');
    const oneTime = await createPin(lock, { pin: '915306', once: true });
    assert.equal((await oneTime.answered()).refusal, 'noOneTimePins');
    assert.equal(await door.tryPin('915306'), false);

    const guest = await createPin(lock, { validTo: world.now() + MINUTE_MS });
    assert.equal((await guest.answered()).removeAt, world.now() + MINUTE_MS);
    assert.equal(await door.tryPin('048213'), true);
    await live(MINUTE_MS);
    await guest.becomes(({ removeAt }) => removeAt === null);
    assert.equal(await door.tryPin('048213'), false);
});

test('the library’s smoke and carbon monoxide alarm is two detectors, and each rings', async () => {
    const alarm = await matter.addAlarm();
    await share(alarm.code);
    const [smoke] = await add('smokeDetector', 'coDetector');
    await alarm.setCarbonMonoxide(true);
    await until(() => titles().some((title) => /Carbon monoxide/.test(title)));
    assert.equal((await smoke.read()).detector.status, 'normal');
    await alarm.setSmoke(true);
    await until(() => titles().some((title) => /Smoke/.test(title)));
});

test('the library’s door and motion sensors report', async () => {
    const sensors = await matter.addSensors();
    await share(sensors.code);
    const [door, motion] = await add('doorSensor', 'motionSensor');
    assert.equal((await door.read()).sensor.open, false);
    await Promise.all([sensors.setOpen(true), sensors.setMotion(true)]);
    await door.becomes(({ sensor }) => sensor.open);
    await motion.becomes(({ sensor }) => sensor.recent.length === 1);
});
