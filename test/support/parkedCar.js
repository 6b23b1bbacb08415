import { at, north, secondOf } from './drives.js';
import { theftSignsOf, vehicleInMemory } from '../../dev/drives/replayDrive.js';
import { armByHand, disarmByHand, followNight, isArmed } from '../../functions/features/vehicles/rules/arming.js';

export const fixOf = ([second, metres, speedKmh = 0, accuracyM]) => ({
    ...north(metres),
    at: at(second),
    speedKmh,
    accuracyM,
});

export const signsIn = ({ events }) => theftSignsOf(events).map((sign) => `${sign.type} ${secondOf(sign.at)}`);

/** A vehicle whose methods take their time in seconds. */
export async function parkedCar(fields) {
    const car = vehicleInMemory(fields);
    const actions = {
        fix: (second, metres, speedKmh, report) =>
            car.report({ positions: [fixOf([second, metres, speedKmh])], canCut: true, ...report }, at(second)),
        say: (second, state, report) => car.report({ state, ...report }, at(second)),
        arm: (second) => car.change(armByHand, at(second)),
        disarm: (second) => car.change((_vehicle, now) => disarmByHand(now), at(second)),
        night: (second, isOn = true, how = {}) =>
            car.change((vehicle, now) => followNight(vehicle, isOn, now, how), at(second)),
        isArmedAt: (second) => car.waitUntil(at(second)).then(() => isArmed(car.vehicle)),

        /** Drives at 36 km/h with a fix each 10 s, and stops. Gives the second of the fix that shows it stopped. */
        async drive(second, fromM, toM) {
            const legs = Math.abs(toM - fromM) / 100;
            for (let leg = 1; leg <= legs; leg++)
                await car.fix(second + 10 * leg, fromM + ((toM - fromM) * leg) / legs, 36);
            await car.fix(second + 10 * legs + 10, toM, 0);
            return second + 10 * legs + 10;
        },
    };
    await Object.assign(car, actions).fix(0, 0);
    return car;
}
