/**
 * The catalogue of everything that Maigadi tells people about.
 *
 * An event is `{ type, at, deviceId, device, data }`. `device` is the `{ kind, name, place }` that the device had at
 * the time, so that the event can still be worded after its removal. Both are null for an event about an account.
 * The server adds the device's `homeId`, `home` and `shownTo`, and `by` for something that a person did. A type whose
 * `data` speaks of any other device needs an entry in `features/notifications/mentions.js`.
 *
 * Each type gives the first two of these, and may give the rest:
 * - `level`: a key of `LEVELS` in `../notices.js`, which decides the channels that carry it.
 * - `words({ at, device, data, by, subject }, now)`: gives `{ title, body, advice }`. `advice` is a list of sentences
 *   about what to do at this moment, most important first. Activity leaves it out, and a text keeps as many as fit.
 *   A text also shortens every field whose key is `place` or ends in `name`, so keep what users typed under such keys.
 * - `holds(subject, event, now)`: whether a message about it is still true. It is asked at every try.
 * - `subject(data)`: the path, under the account, of the document that `holds` and `words` are given. It is the
 *   device unless this says otherwise. A message is dropped once its subject has been deleted.
 * - `quietMs`: the quiet period that follows each telling, for one device. The last one repeats. An event with `holds`
 *   that comes within a period is told when the period ends, if it still holds. Any other is left out.
 * - `textIfUnseenMs`: a text follows the push after this long, unless somebody has seen it.
 * - `channels`: those of `{ push, sms, inApp }` that differ from its level.
 * - `toStaff`: staff are told too. Otherwise they hear only of incidents.
 * - `route`: the screen that a tap opens, where that is not the device's. It may be a function of the event's `type` and
 *   `deviceId` and of its `pushFields`, which are the fields of `data` that a push carries too.
 * - `icon`: its icon in Activity, where that is not its level's.
 * - `isOver(data)`: whether the trouble has passed, so that Activity no longer colours it as trouble.
 */
import { accountEvents } from './account.js';
import { armingEvents } from './arming.js';
import { arrivalEvents } from './arrivals.js';
import { cameraEvents } from './cameras.js';
import { detectorEvents } from './detectors.js';
import { deviceEvents } from './devices.js';
import { homeEvents } from './homes.js';
import { incidentEvents } from './incidents.js';
import { lockEvents } from './locks.js';
import { theftEvents } from './theft.js';
import { vehicleEvents } from './vehicles.js';
import { titleWithHome } from '../notices.js';
import { HOUR_MS } from '../time.js';

// After this long with nothing to tell, a type's quiet periods start again from the shortest.
const SETTLED_MS = HOUR_MS;

export const EVENT_TYPES = {
    ...accountEvents,
    ...armingEvents,
    ...arrivalEvents,
    ...cameraEvents,
    ...detectorEvents,
    ...deviceEvents,
    ...homeEvents,
    ...incidentEvents,
    ...lockEvents,
    ...theftEvents,
    ...vehicleEvents,
};

export function newEvent(type, { device = null, data = {}, at }) {
    const { id: deviceId = null, kind, name, place } = device ?? {};
    return { type, at, deviceId, device: device && { kind, name, place }, data };
}

/** Gives `{ level, homeName, title, body, advice }`. */
export function describeEvent(event, now) {
    const { level, words } = EVENT_TYPES[event.type];
    return { level, homeName: event.home?.name, ...words(event, now) };
}

/**
 * Words a stored event for a list that shows its day, under the present name of its `device` if that is given. It also
 * takes an entry from format 1, which was stored in words, and a type that is newer than this app.
 */
export function describeEntry(entry, device = entry.device) {
    if (!Object.hasOwn(EVENT_TYPES, entry.type)) {
        return { title: 'New kind of alert', body: 'Update Maigadi to read it.', ...entry };
    }
    const notice = describeEvent({ ...entry, device }, entry.at);
    return { ...notice, title: titleWithHome(notice) };
}

/** The quiet period that begins when an event of `type` is told, given the `last` one: `{ count, until }`. */
export function quietAfterTelling(type, last, now) {
    const { quietMs } = EVENT_TYPES[type];
    const count = last && now < last.until + SETTLED_MS ? last.count + 1 : 1;
    return { count, until: now + quietMs[Math.min(count, quietMs.length) - 1] };
}
