import { HOUSEHOLD_PIN, newHousehold } from './household.js';
import { newKey } from './sosClient.js';
import { armingOf } from '../../functions/shared/arming.js';
import { homePath } from '../../functions/shared/homes.js';

export const trigger = (type, fields = { ageMs: 0 }) => ({ id: newKey(), type, ...fields });

/** A household on the test server `world`, with a safety PIN, a `door` and a `hall` motion sensor, and in `mode`. */
export async function armedHome(world, mode = 'off') {
    const home = await newHousehold(world);
    const homeId = home.uid;
    await home.setPin();

    async function add(kind, name, state, traits) {
        const device = await home.addDevice({ kind, name, ...traits });
        const send = (...triggers) => device.sync({ state, triggers });
        await send();
        return { ...device, send };
    }

    async function addLock() {
        const lock = await add('lock', 'Front lock', { bolt: 'locked' });
        let seq = 0;
        const entry = (fields) => ({ boot: 1, seq: ++seq, at: world.now(), method: 'fingerprint', ...fields });
        const log = (entries) => lock.sync({ state: { bolt: 'locked' }, events: entries.map(entry) });
        return {
            ...lock,
            accept: (fields) => log([{ result: 'success', credentialId: 1, ...fields }]),
            refuse: (count) => log(Array(count).fill({ result: 'fail' })),
        };
    }

    const door = await add('doorSensor', 'Front door', { open: false }, { place: 'Porch' });
    const hall = await add('motionSensor', 'Hall', {});
    const setMode = (next, proof = { pin: HOUSEHOLD_PIN }) =>
        home.call('arming.setMode', { homeId, mode: next, ...proof });
    await setMode(mode);

    return {
        ...home,
        ...{ homeId, add, addLock, setMode },
        door: { ...door, open: (fields) => door.send(trigger('opened', fields)) },
        hall: { ...hall, move: (fields) => hall.send(trigger('motion', fields)) },
        arming: async () => armingOf(await world.read(homePath({ ownerId: homeId, id: homeId }))),
        rings: () => home.pushes().filter(({ urgent }) => urgent),
        titles: () => home.pushes().map(({ title }) => title),
        breakIn: async () => (await home.incidents()).findLast(({ kind }) => kind === 'breakIn'),
    };
}
