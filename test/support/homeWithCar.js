import { randomUUID } from 'node:crypto';

import { north } from './drives.js';
import { HOUSEHOLD_PIN as pin, newHousehold } from './household.js';
import { SECOND_MS } from '../../functions/shared/time.js';

export const DESCRIPTION = {
    plate: ' lnd  482 kj',
    make: 'Toyota <b>Corolla',
    colour: 'silver',
    phone: '0803 000 0009',
};

export const ringsOf = (person) => person.pushes().flatMap(({ urgent, body }) => (urgent ? body : []));
export const titlesOf = (person) => person.pushes().map(({ title }) => title);

/** A household with a safety PIN, and a `car` that is parked at home. */
export async function homeWithCar(world, traits) {
    const home = await newHousehold(world);
    await home.setPin();
    const tracker = await home.addDevice({
        kind: 'tracker',
        name: 'Corolla',
        capabilities: ['engineControl'],
        ...traits,
    });
    const car = {
        ...tracker,
        act: (action, input, who = home) => who.call(`vehicles.${action}`, { deviceId: tracker.id, ...input }),
        share: (shownTo) => home.call('homes.shareDevice', { deviceId: tracker.id, shownTo }),
        async isAt(metres, speedKmh = 0) {
            await world.pass(10 * SECOND_MS);
            return tracker.sync({ positions: [{ ...north(metres), at: world.now(), speedKmh }] });
        },
        driveOff: () => car.isAt(210, 58).then(() => car.isAt(370, 58)),
    };
    await car.isAt(0);
    // As the app calls once its prompt has been answered.
    const callWithPin = (action, input, safetyPin = pin) =>
        world.call('owner', { action, id: randomUUID(), input, safetyPin }, home.idToken);
    return { home, car, callWithPin, setMode: (mode) => home.call('arming.setMode', { homeId: home.uid, mode, pin }) };
}
