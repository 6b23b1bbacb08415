/** Takes a removed device out of the incidents and Activity, which are stored under the account and not under it. */
import { endWithDevice } from './lifecycle.js';
import { scheduleForDevice } from '../../records/devices.js';
import { rewriteDocuments } from '../../services/rewriteDocuments.js';
import { DEVICE_KINDS } from '../../shared/devices.js';
import { INCIDENT_KINDS } from '../../shared/incidents.js';
import { userPath } from '../../shared/paths.js';
import { DAY_MS, MINUTE_MS } from '../../shared/time.js';
import { eraseMentions } from '../notifications/mentions.js';

export const ERASE_TASK = 'incidents.eraseForDevice';

const STILL_TRYING = [undefined, 'retrying', 'unknown'];

/** An all-clear is worded from its incident at each try, and a neighbour who was told of a fire must still get one. */
const owesAllClear = ({ people, endedAt }, now) =>
    now < endedAt + DAY_MS &&
    people.some(({ owedAllClear, told }) => owedAllClear && STILL_TRYING.includes(told.allClearText?.outcome));

/** A break-in belongs to the home, and outlives the sensor that raised it. */
export const isWholeHomeEntry = ({ type, data }) => type === 'incident' && Boolean(INCIDENT_KINDS[data.kind].wholeHome);

/** Takes the device's name and place off an incident, an event or an Activity entry. */
function unnamed({ device: { kind }, ...rest }) {
    return { ...rest, device: { kind, name: `${DEVICE_KINDS[kind].label} (removed)`, place: '' } };
}

/** An incident that is not the device's own keeps only the moments when the device set off a break-in alarm. */
function incidentWithout(incident, deviceId) {
    const events = incident.events.flatMap((event) => {
        if (event.deviceId !== deviceId) return event;
        return event.type === 'intrusion' ? unnamed(event) : [];
    });
    return { ...(incident.deviceId === deviceId ? unnamed(incident) : incident), events };
}

export async function onDeviceRemoved(tx, device) {
    await endWithDevice(tx, device);
    scheduleForDevice(tx, device, { type: ERASE_TASK, at: tx.now });
}

export async function eraseForDevice(tx, { ownerId, deviceId: id }) {
    const keptForMs = [];
    function eraseIncident(incident) {
        if (incident.subjectId !== id) return incidentWithout(incident, id);
        if (!owesAllClear(incident, tx.now)) return null;
        keptForMs.push(tx.now - incident.endedAt);
        return incident;
    }
    const eraseEntry = (entry) => (isWholeHomeEntry(entry) ? unnamed(entry) : null);

    await Promise.all([
        rewriteDocuments(tx.server, userPath(ownerId, 'incidents'), [], eraseIncident),
        eraseMentions(tx.server, ownerId, id),
    ]);
    // This comes second, because an open break-in copies its device's name to its entry.
    await rewriteDocuments(tx.server, userPath(ownerId, 'activity'), [['deviceId', '==', id]], eraseEntry);
    if (keptForMs.length === 0) return;
    // Each wait is as long as all those before it.
    const waitMs = Math.max(MINUTE_MS, Math.min(...keptForMs));
    scheduleForDevice(tx, { ownerId, id }, { type: ERASE_TASK, at: tx.now + waitMs });
}
