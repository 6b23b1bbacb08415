/** Which home a device is in, who is shown it, and how each of them hears of it. */
import { z } from 'zod';

import { adoptDevices } from './format1.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { findDevice, requireVisibleDevice, scheduleForDevice, updateDevice } from '../../records/devices.js';
import { getHousehold, homeOf, householdPath, refuseWhileArmed } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import { rewriteDocuments } from '../../services/rewriteDocuments.js';
import { idSchema } from '../../shared/fields.js';
import { channelsOf, homeIdOf, maySee, roleIn, SHOWN_TO_ROLE, shownToOf } from '../../shared/homes.js';
import { userPath } from '../../shared/paths.js';
import { isWholeHomeEntry } from '../incidents/erasure.js';
import { reviewOpen } from '../incidents/lifecycle.js';

export const RESHARE_TASK = 'homes.reshareActivity';

export const sharingOf = (device) => ({ homeId: homeIdOf(device), shownTo: shownToOf(device) });

const isSharedAs = (document, { homeId, shownTo }) => document.homeId === homeId && document.shownTo === shownTo;

async function viewersOf(tx, device) {
    const { people } = await homeOf(tx, device);
    return people.filter(({ role }) => role !== 'owner' && maySee(role, device)).map(({ id, role }) => `${id}:${role}`);
}

/** Changes a device's `homeId` or `shownTo`. Its alarms and its past Activity follow it. */
export async function reshare(tx, device, changes) {
    const sharing = { ...sharingOf(device), ...changes };
    if (isSharedAs(sharingOf(device), sharing)) return;
    await adoptDevices(tx, device.ownerId);
    // This must not run at the same time as the deletion of a home or the removal of a member.
    tx.serialiseOn(householdPath(device.ownerId));

    const [before, after] = [await viewersOf(tx, device), await viewersOf(tx, updateDevice(tx, device, sharing))];
    if (before.some((viewer) => !after.includes(viewer))) await callFamilies(tx, device, 'onAccessLost');
    if (sharing.homeId !== homeIdOf(device)) await callFamilies(tx, device, 'onHomeChange');
    scheduleForDevice(tx, device, { type: RESHARE_TASK, at: tx.now });
    await reviewOpen(tx, device);
}

/** A past alarm names its home's address and people, so it stays there, for the owner alone, when its device moves out. */
export async function reshareActivity(tx, ids) {
    const device = await findDevice(tx, ids);
    if (!device) return;
    const [{ id, ownerId }, sharing, home] = [device, sharingOf(device), await homeOf(tx, device)];
    const alarmShownTo = ({ homeId }) => (homeId === sharing.homeId ? sharing.shownTo : 'owner');

    function forEntry(entry) {
        if (isWholeHomeEntry(entry)) return entry;
        return { ...entry, ...(entry.data?.incidentId ? { shownTo: alarmShownTo(entry) } : sharing) };
    }
    function forIncident(incident) {
        if (incident.status !== 'ended') return incident;
        const shownTo = alarmShownTo(incident);
        const readerIds = incident.readerIds.filter((uid) => maySee(roleIn(home, uid), { shownTo }));
        return { ...incident, shownTo, readerIds };
    }
    await Promise.all([
        rewriteDocuments(tx.server, userPath(ownerId, 'activity'), [['deviceId', '==', id]], forEntry),
        rewriteDocuments(tx.server, userPath(ownerId, 'incidents'), [['subjectId', '==', id]], forIncident),
    ]);
}

/** A tracker and its dash cam are one vehicle. Each must name the other, since a link that was replaced leaves one end. */
async function withPartner(tx, device) {
    const linkOf = (one) => one.dashCamId ?? one.camera?.trackerId;
    const partner = linkOf(device) && (await findDevice(tx, { ownerId: device.ownerId, deviceId: linkOf(device) }));
    return partner && linkOf(partner) === device.id ? [device, partner] : [device];
}

async function reshareWithPartner(tx, { deviceId, ...changes }, caller) {
    const devices = await withPartner(tx, await requireVisibleDevice(tx, caller, deviceId));
    for (const device of devices) await reshare(tx, device, changes);
}

const moveDevice = {
    schema: z.object({ deviceId: idSchema, homeId: idSchema }),
    async run(tx, input, caller) {
        if (!Object.hasOwn((await getHousehold(tx, caller.uid)).homes, input.homeId)) {
            throw new Refusal('noSuchHome', 'A device can move only to a home that you own.', { status: 'not-found' });
        }
        refuseWhileArmed(caller.home, await requireVisibleDevice(tx, caller, input.deviceId), 'move');
        await reshareWithPartner(tx, input, caller);
    },
};

const shareDevice = {
    schema: z.object({ deviceId: idSchema, shownTo: z.enum(SHOWN_TO_ROLE.owner) }),
    run: reshareWithPartner,
};

const setChannel = {
    schema: z.object({ deviceId: idSchema, channel: z.enum(['push', 'sms', 'inApp']), on: z.boolean() }),
    async run(tx, { deviceId, channel, on }, caller) {
        const path = userPath(caller.uid);
        const [device, profile] = await Promise.all([requireVisibleDevice(tx, caller, deviceId), tx.get(path)]);
        const channels = { ...channelsOf(device, profile), [channel]: on };
        if (caller.role === 'owner') updateDevice(tx, device, { channels });
        else tx.update(path, { deviceChannels: { ...profile.deviceChannels, [deviceId]: channels } });
    },
};

export const sharingActions = {
    'homes.moveDevice': moveDevice,
    'homes.setChannel': setChannel,
    'homes.shareDevice': shareDevice,
};
