/** Format 1 had no homes. Its devices work without these fields, but a member's queries and the rules need them. */
import { updateDevice, updatePart } from '../../records/devices.js';
import { getHousehold, saveHome } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { homeIdOf, MAX_NEIGHBOURS, shownToOf } from '../../shared/homes.js';
import { userPath } from '../../shared/paths.js';
import { adoptAlarm } from '../incidents/format1.js';

/** Puts every device in its home, and makes each detector's chosen contact a neighbour of the first home. */
export async function adoptDevices(tx, uid) {
    const [devices, vault, { homes }] = await Promise.all([
        tx.list(userPath(uid, 'devices'), { peek: true }),
        tx.get(vaultPath(uid)),
        getHousehold(tx, uid),
    ]);
    for (const device of devices.filter(({ homeId, detector }) => !homeId || detector?.neighbourId)) {
        updateDevice(tx, device, { homeId: homeIdOf(device), shownTo: shownToOf(device) });
        if (!device.detector) continue;
        // A standing alarm is moved first, while its detector still says who was texted.
        await adoptAlarm(tx, device);
        updatePart(tx, device, 'detector', { neighbourId: null });
    }
    const chosen = (vault.contacts ?? [])
        .filter(({ id }) => devices.some(({ detector }) => detector?.neighbourId === id))
        .map(({ id, name, phone }) => ({ id, name, phone, language: 'en', textAtOnce: false }));
    const others = homes[uid].neighbours.filter(({ phone }) => !chosen.some((contact) => contact.phone === phone));
    const neighbours = [...others, ...chosen].slice(0, MAX_NEIGHBOURS);
    if (chosen.length > 0) await saveHome(tx, { ...homes[uid], neighbours });
}

/** The caller's home as it stands once `adoptDevices` has run. */
export async function adoptedHome(tx, { ownerId, home }) {
    await adoptDevices(tx, ownerId);
    return (await getHousehold(tx, ownerId)).homes[home.id];
}
