import { addContacts, sosIdentity } from './sosClient.js';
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
    return { ...owner, contacts, newSos, texts };
}
