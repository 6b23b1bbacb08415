/** Vehicles that the owner lets their contacts see in an emergency. The consent is `beaconIds`, on the profile. */
import { z } from 'zod';

import { requireVisibleDevice } from '../../records/devices.js';
import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { idSchema } from '../../shared/fields.js';
import { devicePath, userPath, vehiclePath } from '../../shared/paths.js';
import { refuseDuringSosOrCheckIn } from '../contacts/refusals.js';

const MAX_BEACONS = 5;

/** All that a contact may learn of a tracker. Its `live` document has the newest position, if it has one yet. */
export const beaconOf = ({ name, vehicle }, live) => ({
    name,
    position: (live ?? vehicle).position,
    powerLost: vehicle.powerLost,
});

export const setBeacon = {
    schema: z.object({ deviceId: idSchema, shown: z.boolean() }),
    async run(tx, { deviceId, shown }, caller) {
        const [{ beaconIds = [] }] = await Promise.all([
            tx.get(userPath(caller.uid)),
            requireVisibleDevice(tx, caller, deviceId, ['tracker']),
        ]);
        refuseDuringSosOrCheckIn(caller.vault, 'change which vehicles are shown');
        const others = beaconIds.filter((id) => id !== deviceId);
        if (shown && others.length >= MAX_BEACONS) {
            throw new Refusal('tooManyBeacons', `A link shows at most ${MAX_BEACONS} vehicles. Switch one off first.`);
        }
        tx.update(userPath(caller.uid), { beaconIds: shown ? [...others, deviceId] : others });
    },
};

/**
 * Copies a tracker's last position into a duress warning's link, before the tracker is removed. The removal cannot be
 * refused, because that would show a robber that a duress PIN has been typed.
 */
async function keepLastPlace(tx, linkPath, device) {
    if (!(await tx.get(linkPath))) return;
    const last = { ...beaconOf(device, await tx.get(vehiclePath(device, 'live'))), removedAt: tx.now };
    const withLast = (vehicle) => (vehicle.path === devicePath(device) ? { ...vehicle, last } : vehicle);
    tx.update(linkPath, { vehicles: tx.current(linkPath).vehicles.map(withLast) });
}

export const beaconFamily = {
    kinds: ['tracker'],
    async onRemove(tx, device) {
        const profilePath = userPath(device.ownerId);
        const [vault] = await Promise.all([tx.get(vaultPath(device.ownerId)), tx.get(profilePath)]);
        const beaconIds = tx.current(profilePath)?.beaconIds;
        if (beaconIds?.includes(device.id)) {
            refuseDuringSosOrCheckIn(vault, 'remove this tracker');
            tx.update(profilePath, { beaconIds: beaconIds.filter((id) => id !== device.id) });
        }
        await Promise.all((vault?.threat?.linkPaths ?? []).map((path) => keepLastPlace(tx, path, device)));
    },
};
