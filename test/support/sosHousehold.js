import assert from 'node:assert/strict';

import { addContacts, newKey, sosIdentity } from './sosClient.js';
import { transact } from '../../functions/services/transact.js';
import { userPath } from '../../functions/shared/paths.js';

/** A new owner with a name, a PIN and two contacts, on the test server `world`. */
export async function newSosHousehold(world, { name = 'Amina Okafor', contactCount = 2 } = {}) {
    const owner = await world.signIn();
    const contacts = await addContacts(owner, contactCount);
    await owner.call('account.setSafetyPin', { pin: '2580' });
    await transact(world.server, async (tx) => {
        await tx.get(userPath(owner.uid));
        tx.update(userPath(owner.uid), { displayName: name });
    });

    function newSos(startedAt = world.now()) {
        const identity = sosIdentity(startedAt);
        const path = userPath(owner.uid, 'sosSessions', identity.id);
        const url = `${world.url}/s/${identity.shareToken}`;
        const report = (fields) => owner.sos('sos.report', { ...identity, status: 'active', ...fields });
        return {
            ...{ ...identity, identity, path, url, report },
            end: (fields) => report({ status: 'ended', endedAt: world.now(), ...fields }),
            read: () => world.read(path),
            page: async () => (await fetch(url)).text(),
        };
    }

    const texts = (index = 0) => world.sms.to(contacts[index].phone).map(({ body }) => body);
    /** The page at the link in a text, which is the first contact's latest unless another is given. */
    const open = async (text = texts().at(-1)) => (await fetch(world.url + /\/s\/\w+$/.exec(text)[0])).text();

    async function addCar({ name: carName = 'Corolla', shown = true, lat = 6.6018 } = {}) {
        const car = await owner.addDevice({ kind: 'tracker', name: carName, heartbeatSec: 86400 });
        const driveTo = (to) =>
            car.sync({ positions: [{ at: world.now(), lat: to, lng: 3.3515, speedKmh: 42, heading: 45 }] });
        await driveTo(lat);
        if (shown) await owner.call('sos.setBeacon', { deviceId: car.id, shown });
        return { ...car, driveTo };
    }

    async function assertNothingCutsOff(car, reason) {
        const changes = {
            'sos.setBeacon': { deviceId: car.id, shown: false },
            'devices.remove': { deviceId: car.id, anyway: true },
            'contacts.remove': contacts[0],
            'contacts.drill': {},
            'account.signOut': {},
            'account.delete': { pin: '2580' },
        };
        for (const [action, input] of Object.entries(changes)) {
            const call = { action, id: newKey(), input, safetyPin: '2580' };
            await assert.rejects(world.call('owner', call, owner.idToken), { reason }, action);
        }
    }

    return { ...owner, contacts, newSos, texts, open, addCar, assertNothingCutsOff };
}
