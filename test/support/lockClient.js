import { activityOf } from './household.js';
import { DAY_MS } from '../../functions/shared/time.js';

/** A six-digit lock on `owner`'s account in a test server's `world`, with both ends of its PIN sync. */
export async function addLock(world, owner, traits) {
    const device = await owner.addDevice({ kind: 'lock', model: 'MG-L6', name: 'Back door', ...traits });
    const sync = (report) => device.sync({ state: { bolt: 'locked' }, ...report });
    const answer = (desired, verdict = { ok: true }) =>
        sync({ acks: desired.map(({ item, rev }) => ({ item, rev, ...verdict })) });
    const guest = (fields) => ({
        deviceId: device.id,
        name: 'Chidi',
        pin: '048213',
        validFrom: world.now(),
        validTo: world.now() + DAY_MS,
        ...fields,
    });
    let seq = 0;

    async function createPin(fields) {
        const { passwordId } = await owner.call('locks.createPin', guest(fields));
        return {
            id: passwordId,
            read: () => world.read(`${device.path}/passwords/${passwordId}`),
            ask: (verb, input) => owner.call(`locks.${verb}Pin`, { deviceId: device.id, passwordId, ...input }),
        };
    }

    await sync();
    return {
        ...device,
        sync,
        answer,
        guest,
        createPin,
        confirm: async (verdict) => answer((await sync()).desired, verdict),
        event: (fields) => ({ boot: 1, seq: ++seq, at: world.now(), method: 'card', result: 'success', ...fields }),
        log: () => world.list(`${device.path}/accessEvents`, { orderBy: ['at', 'desc'] }),
        table: () => world.read(`vaults/${owner.uid}/devices/${device.id}/pinTables/guests`),
        doubts: async () => (await device.read()).lock.doubts.map(({ name }) => name),
        async alerts() {
            const entries = await activityOf(world, owner.uid, device.id);
            return entries
                .filter(({ level }) => level === 'security')
                .map(({ title }) => title)
                .sort();
        },
    };
}
