import { addFamilyCar } from './familyCar.js';
import { DAY_MS, HOUR_MS, lagosDayStart, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { pairDevice } from '../world/firmware.js';
import { SAFETY_PIN as pin } from '../world/owner.js';
import { pairSensor } from '../world/sensors.js';

const MONTH_DAYS = 30;

// A request that is lost or a minute late is left out, since a door must ring if its lock's word does not come.
const FAULTS = ['requestRepeated', 'replyLost', 'replyLate', 'timerLost', 'timerDoubled', 'timerLate', 'sweepMissed'];

const NIGHTS = { mode: 'night', days: EVERY_DAY, startMin: 22 * 60, endMin: 6 * 60 };

async function furnish(world, traits) {
    let [log, count] = [[], 0];
    const lock = await pairDevice(world, {
        ...traits('lock'),
        report: () => ({ state: { bolt: 'locked' }, events: log }),
        delivered: ({ events }) => (log = log.filter((entry) => !events.includes(entry))),
    });
    await lock.reportNow();

    function unlock() {
        log = [
            ...log,
            { boot: 1, seq: ++count, at: lock.now(), method: 'fingerprint', result: 'success', credentialId: 1 },
        ];
        // A lock can be slower to wake its radio than the sensor on its door.
        world.time.after(world.dice.between(0, 4 * SECOND_MS), lock.reportNow);
    }
    return {
        lock: { ...lock, unlock },
        door: await pairSensor(world, traits('doorSensor')),
        hall: await pairSensor(world, traits('motionSensor')),
    };
}

/**
 * A month of ordinary life, with Night on a schedule, Away on most days, and the router off for hours at least once a
 * day. Nobody is rung or alarmed. A burglar and a car thief at the end show that both were being watched all along.
 */
async function familyMonth(world) {
    const { dice, time, providers, events, owner, check } = world;
    const homeId = owner.uid;
    world.weather.possible = new Set(FAULTS);
    // A month of sweeps each minute would take minutes to run. Fewer only make a lost timer later.
    world.cloud.sweepEveryMs = 2 * HOUR_MS;
    const cutOff = new Set();
    const devices = await furnish(world, (kind) => ({
        kind,
        heartbeatSec: 2 * 3600,
        isCutOff: () => cutOff.has(kind),
    }));
    const { lock, door, hall } = devices;
    const car = await addFamilyCar(world, { kind: 'tracker', heartbeatSec: 2 * 3600 });
    await owner.call('notifications.registerPush', { pushToken: dice.id() });
    await owner.call('arming.saveSchedule', { homeId, schedule: [NIGHTS] });

    const pause = (leastSec, mostSec) => time.sleep(dice.between(leastSec * SECOND_MS, mostSec * SECOND_MS));
    const setMode = async (mode) => (await owner.tap('arming.setMode', { homeId, mode, pin })) || setMode(mode);

    async function cutPower() {
        for (const { name } of Object.values(devices)) cutOff.add(name);
        await time.sleep(dice.between(10 * MINUTE_MS, 9 * HOUR_MS));
        // Each device finds the router again in its own time.
        for (const { name, reportNow } of Object.values(devices)) {
            time.after(dice.between(20, 45) * SECOND_MS, () => cutOff.delete(name) && reportNow());
        }
    }

    async function walkThrough() {
        door.sense('opened');
        await pause(1, 5);
        hall.sense('motion');
    }

    async function enterByFinger() {
        lock.unlock();
        await pause(1, 8);
        await walkThrough();
    }

    async function enterByMetalKey() {
        await walkThrough();
        await pause(1, 20);
        await setMode('off');
    }

    async function liveDay(dayStart) {
        const until = (hour) => time.sleep(dayStart + hour * HOUR_MS - time.now());
        async function potterUntil(hour, act) {
            for (await act(); time.now() < dayStart + (hour - 1) * HOUR_MS; await act()) await pause(600, 3500);
            await until(hour);
        }
        await until(3);
        hall.sense('motion');
        await until(6);
        await pause(2, 90);
        await potterUntil(8, walkThrough);
        if (dice.chance(0.8)) {
            // They walk out while the phone may still be waiting for its answer.
            await Promise.all([setMode('away'), pause(5, 50).then(walkThrough)]);
            await until(dice.between(13, 18));
            await dice.pick([enterByFinger, enterByFinger, enterByMetalKey])();
        }
        await potterUntil(21.9, walkThrough);
        await until(23);
        if (dice.chance(0.3)) await enterByFinger();
    }

    let isLiving = true;
    events.once('storm', async () => {
        const firstDay = lagosDayStart(time.now()) + DAY_MS;
        for (let day = 0; day < MONTH_DAYS; day++) {
            await Promise.all([liveDay, car.liveDay].map((live) => live(firstDay + day * DAY_MS)));
            const alarming = providers.sent.find(({ urgent, data }) => urgent || data?.level === 'security');
            check('familyLifeIsQuiet', !alarming, `Ordinary life sent: ${alarming?.body}`);
        }
        isLiving = false;
    });

    events.once('storm', async () => {
        for (await pause(600, 14 * 3600); isLiving; await pause(600, 14 * 3600)) await cutPower();
    });

    async function lastCheck() {
        await setMode('night');
        await time.sleep(MINUTE_MS);
        door.sense('opened');
        await time.sleep(10 * MINUTE_MS);
        check(
            'familyLifeIsQuiet',
            providers.sent.some(({ urgent }) => urgent),
            'The home was not being watched at all.',
        );
        await car.steal();
        const rang = providers.sent.some(({ urgent, data }) => urgent && data.kind === 'theft');
        check('familyLifeIsQuiet', rang, 'The car was not being watched at all.');
    }

    return { lastCheck };
}

/** It is too long to take its turn among the other scenarios, so it runs only when it is named. */
export const MONTH = { name: 'month', stormMin: ((MONTH_DAYS + 2) * DAY_MS) / MINUTE_MS, stories: [familyMonth] };
