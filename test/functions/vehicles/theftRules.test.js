import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { armingShown, isArmed } from '../../../functions/features/vehicles/rules/arming.js';
import { lagosClock } from '../../../functions/shared/time.js';
import { at, drive, fenceAt, north } from '../../support/drives.js';
import { fixOf, parkedCar, signsIn } from '../../support/parkedCar.js';

// Second 0 is 10:00 in Lagos.
const HOUR = 3600;
const TEN_AT_NIGHT = 12 * HOUR;

describe('when it is armed', () => {
    test('by hand, it is armed the moment that it has stopped, and rings for ignition and lost power', async () => {
        const car = await parkedCar();
        const stoppedAt = await car.drive(10, 0, 2000);
        await car.arm(stoppedAt + 5);
        await car.fix(300, 2010);
        await car.say(400, { ignition: true });
        await car.say(410, { ignition: true, externalPower: false });
        assert.deepEqual(signsIn(car), ['ignition 400', 'powerLost 410']);
        assert.ok(car.events.every(({ type }) => type === 'theftSign'));
    });

    test('by hand on the move, it lets a red light pass and waits until it has parked', async () => {
        const car = await parkedCar();
        await car.fix(10, 100, 36).then(() => car.fix(20, 200, 36));
        await car.arm(21);
        const parkedAt = await car.drive((await car.drive(20, 200, 1000)) + 90, 1000, 2000);
        assert.deepEqual([await car.isArmedAt(parkedAt + 200), await car.isArmedAt(parkedAt + 300)], [false, true]);
        assert.deepEqual(signsIn(car), []);
    });

    test('the way to the market may be uploaded after it was armed there', async () => {
        const car = await parkedCar();
        await car.arm(700);
        await car.report({ positions: drive(at(10), [{ kmh: 36, seconds: 600 }]) }, at(800));
        for (const second of [810, 900, 1000]) await car.fix(second, 6000);
        assert.deepEqual(signsIn(car), []);
    });

    test('a clock that is an hour slow neither hides a theft nor makes one of the morning’s drive', async () => {
        for (const isNightOver of [false, true]) {
            const car = await parkedCar();
            const slowFix = (second, ...rest) =>
                car.report({ positions: [fixOf([second, ...rest])] }, at(second + HOUR));
            await slowFix(10, 0);
            await car.night(HOUR + 20);
            if (isNightOver) await car.night(HOUR + 200, false);
            for (const leg of [1, 2, 3, 4]) await slowFix(200 + 10 * leg, 110 * leg, 40);
            assert.equal(signsIn(car).length, isNightOver ? 0 : 1);
        }
    });

    test('Night spares a fuel stop whose last fix was at speed, unless home was within reach', async () => {
        for (const [lastFixM, signs] of [
            [8700, []],
            [500, ['ignition 3600']],
        ]) {
            const car = await parkedCar({ fences: [fenceAt(north(0))] });
            await car.drive(10, 0, 9000);
            await car.night(2000);
            await car.say(2100, { ignition: true });
            for (const left of [2, 1, 0]) await car.fix(3030 - 10 * left, lastFixM + 100 * left, 36);
            await car.say(3060, { ignition: false });
            await car.say(3600, { ignition: true });
            assert.deepEqual(signsIn(car), signs);
        }
    });

    test('a tap on Night arms a car that has just come home, but a schedule leaves time to open the gate', async () => {
        for (const isScheduled of [false, true]) {
            const car = await parkedCar({ fences: [fenceAt(north(0))] });
            await car.drive(10, 0, 9000);
            await car.say(2100, { ignition: true });
            for (const left of [2, 1, 0]) await car.fix(3000 - 10 * left, 1500 + 100 * left, 36);
            await car.say(3120, { ignition: false });
            await car.night(3130, true, { isScheduled });
            assert.deepEqual([isArmed(car.vehicle), await car.isArmedAt(3240)], [!isScheduled, true]);
        }
    });

    test('a place where it once spent a night is not home a month later', async () => {
        const [car, DAY] = [await parkedCar(), 24 * HOUR];
        await car.drive(DAY, 0, 5000);
        await car.drive(2 * DAY, 5000, 0);
        await car.drive(40 * DAY, 0, 5000);
        await car.night(40 * DAY + TEN_AT_NIGHT);
        assert.equal(isArmed(car.vehicle), false);
    });

    test('Night waits for one that is out, through dinner, a fuel stop and the gate', async () => {
        const car = await parkedCar();
        const evening = 24 * HOUR + TEN_AT_NIGHT;
        await car.drive(evening - 2 * HOUR, 0, 5000);
        await car.night(evening);
        const { isAway, dueAt } = armingShown(car.vehicle);
        assert.deepEqual([isAway, lagosClock(dueAt)], [true, '03:00']);

        await car.say(evening + 600, { ignition: true });
        const atGate = await car.drive((await car.drive(evening + 600, 5000, 2000)) + 900, 2000, 0);
        await car.say(atGate + 1, { ignition: false });
        await car.say(atGate + 60, { ignition: true });
        await car.say(atGate + 90, { ignition: false });
        assert.deepEqual([await car.isArmedAt(atGate + 209), await car.isArmedAt(atGate + 210)], [false, true]);
        assert.deepEqual(signsIn(car), []);
    });

    test('Night arms it anywhere until its home is known, and in a new place from 03:00', async () => {
        const [unknown, elsewhere] = [await parkedCar(), await parkedCar({ fences: [fenceAt(north(9000))] })];
        for (const car of [unknown, elsewhere]) await car.night(TEN_AT_NIGHT);
        assert.deepEqual([isArmed(unknown.vehicle), isArmed(elsewhere.vehicle)], [true, false]);
        assert.ok(await elsewhere.isArmedAt(TEN_AT_NIGHT + 5 * HOUR));
        await elsewhere.night(TEN_AT_NIGHT + 8 * HOUR, false);
        await elsewhere.night(TEN_AT_NIGHT + 24 * HOUR);
        assert.ok(isArmed(elsewhere.vehicle));
    });

    test('Night spares one that is warming up, but not one whose ignition always reads on', async () => {
        const car = await parkedCar();
        await car.say(TEN_AT_NIGHT - 60, { ignition: true });
        await car.night(TEN_AT_NIGHT);
        assert.equal(await car.isArmedAt(TEN_AT_NIGHT + 600), false);
        await car.say(TEN_AT_NIGHT + HOUR, { ignition: true });
        assert.deepEqual([isArmed(car.vehicle), signsIn(car)], [true, []]);
    });

    test('after it is disarmed, Night arms it again once it is back, or in an hour if it never left', async () => {
        const [driven, left] = [await parkedCar(), await parkedCar()];
        for (const car of [driven, left]) await car.night(10).then(() => car.disarm(20));
        const backAt = await driven.drive(await driven.drive(600, 0, 1000), 1000, 0);
        assert.deepEqual([await driven.isArmedAt(backAt + 300), signsIn(driven)], [true, []]);
        assert.deepEqual([await left.isArmedAt(HOUR + 19), await left.isArmedAt(HOUR + 20)], [false, true]);
    });

    test('the end of Night leaves one that was armed by hand, and hides no theft that is uploaded later', async () => {
        const [byHand, jammed] = [await parkedCar(), await parkedCar()];
        await byHand.arm(5);
        for (const car of [byHand, jammed]) await car.night(10).then(() => car.night(HOUR, false));
        assert.deepEqual([isArmed(byHand.vehicle), isArmed(jammed.vehicle)], [true, false]);
        await jammed.report({ positions: drive(at(100), [{ kmh: 50, seconds: 60 }]) }, at(2 * HOUR));
        assert.deepEqual(signsIn(jammed), [`moved ${2 * HOUR}`]);
    });
});

describe('during a theft', () => {
    async function stolenCar() {
        const car = await parkedCar();
        await car.arm(1);
        await car.fix(10, 210, 54).then(() => car.fix(20, 320, 54));
        return car;
    }

    test('each stop is told once, and so is a crawl, but not a corner', async () => {
        const car = await stolenCar();
        const speeds = [15, 50, 15, 0, 0, 10, 60, 20, 18, 15, 0];
        for (const [index, kmh] of speeds.entries()) await car.fix(30 + 10 * index, 350 + 50 * index, kmh);
        assert.deepEqual(signsIn(car), ['moved 20', 'stopped 60', 'movingAgain 90', 'slowed 120']);
        assert.equal(car.vehicle.engine.command, null);
    });

    test('no cut is offered without engine control, or on an old fix', async () => {
        const [plain, late] = [await stolenCar(), await stolenCar()];
        await plain.fix(30, 350, 0, { canCut: false });
        await late.report({ positions: [fixOf([30, 350])], canCut: true }, at(90));
        assert.deepEqual([signsIn(plain), signsIn(late)], [['moved 20'], ['moved 20']]);
    });

    test('a repeated alarm is told once, and silence belongs to the theft', async () => {
        const car = await stolenCar();
        for (const second of [30, 40]) {
            await car.say(
                second,
                {},
                { sensed: [{ type: 'towed', at: at(second) }], nextReportDueAt: at(second + 55) },
            );
        }
        await car.waitUntil(Infinity);
        assert.deepEqual(signsIn(car), ['moved 20', 'towed 30', 'silent 95']);
        assert.equal(car.events.length, 3);
    });
});
