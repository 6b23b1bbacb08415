/** Some Activity entries speak of a device although they are not its own. Removing the device takes it out of them. */
import { startOf } from './outageRules.js';
import { rewriteDocuments } from '../../services/rewriteDocuments.js';
import { userPath } from '../../shared/paths.js';

/** For each such type of event, the entry without the device `deviceId`, or null if nothing is left to say. */
const WITHOUT_DEVICE = {
    outage(entry, deviceId) {
        // `unwatched` goes too, since it names places and Activity never shows it.
        const { unwatched: _, ...data } = entry.data;
        const devices = data.devices.filter(({ id }) => id !== deviceId);
        if (devices.length === data.devices.length) return entry;
        if (devices.length === 0) return null;
        const onlyId = devices.length === 1 ? devices[0].id : null;
        return { ...entry, deviceId: onlyId, data: { ...data, devices, since: startOf(devices) } };
    },
    notCameIn(entry, deviceId) {
        const doors = entry.data.doors.filter(({ id }) => id !== deviceId);
        return doors.length > 0 ? { ...entry, data: { ...entry.data, doors } } : null;
    },
    modeChanged(entry, deviceId) {
        if (entry.data.lockId !== deviceId) return entry;
        return { ...entry, data: { ...entry.data, lockId: null, byName: 'Somebody' } };
    },
    joinAsked: (entry, deviceId) => (entry.data.deviceId === deviceId ? null : entry),
};

export async function eraseMentions(server, ownerId, deviceId) {
    const erase = ([type, without]) =>
        rewriteDocuments(server, userPath(ownerId, 'activity'), [['type', '==', type]], (entry) =>
            without(entry, deviceId),
        );
    await Promise.all(Object.entries(WITHOUT_DEVICE).map(erase));
}
