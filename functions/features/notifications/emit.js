/** The one way from an event to people. A feature says what happened, and `shared/events/` says how it is told. */
import { saveEntry } from './activity.js';
import { addressOf, peopleToTell } from './audience.js';
import { onePartText } from './onePartText.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { findDevice, scheduleForDevice, updatePart } from '../../records/devices.js';
import { homeFieldsOf } from '../../records/homes.js';
import { newId } from '../../services/secrets.js';
import { describeEvent, EVENT_TYPES, newEvent, quietAfterTelling } from '../../shared/events/index.js';
import { may } from '../../shared/homes.js';
import { channelsFor, pushMessageOf } from '../../shared/notices.js';
import { devicePath, userPath } from '../../shared/paths.js';

export const EVENT_MESSAGE = 'notifications.event';
export const QUIET_OVER_TASK = 'notifications.quietOver';
export const UNSEEN_TASK = 'notifications.textIfUnseen';

const unseenKey = (deviceId, type) => `${deviceId}:${type}`;

async function peopleFor(tx, type, source) {
    const people = await peopleToTell(tx, source);
    return people.filter(({ hasApp, role }) => hasApp && (EVENT_TYPES[type].toStaff || may(role, 'history')));
}

/** Gives the recipients of a type of event, whether it belongs in Activity, and who has chosen not to see it there. */
export async function routeEvent(tx, type, source) {
    const people = await peopleFor(tx, type, source);
    const wanting = (channel) => people.filter(({ toggles }) => channelsFor(EVENT_TYPES[type], toggles)[channel]);
    const to = ['push', 'sms'].flatMap((channel) => wanting(channel).map((person) => addressOf(person, channel)));
    const hiddenFrom = people.filter((person) => !wanting('inApp').includes(person)).map(({ id }) => id);
    return { to, inActivity: hiddenFrom.length < people.length, hiddenFrom };
}

/** False once `uid` has left the device's home, or is no longer shown the device. */
export async function isStillTold(tx, uid, type, device) {
    const people = await peopleFor(tx, type, { ownerId: device.ownerId, device, quick: true });
    return people.some(({ id }) => id === uid);
}

/** Words an event for the outbox. A push replaces any earlier one with the same `tag`. */
export function messageOf(event, { channel, tag, entryId }, now) {
    if (channel === 'sms') return { body: onePartText(event, (short) => describeEvent(short, now)) };
    const { type, deviceId, data } = event;
    const about = Object.entries({ type, entryId, deviceId, incidentId: data.incidentId }).filter(([, value]) => value);
    const carried = (EVENT_TYPES[type].pushFields ?? []).map((field) => [field, String(data[field] ?? '')]);
    return pushMessageOf({ ...describeEvent(event, now), tag, data: Object.fromEntries([...about, ...carried]) });
}

/** Whoever was texted at once needs no second text. */
function awaitSighting(tx, ownerId, about, to) {
    const { type, deviceId } = about.event;
    const uidsOn = (wanted) => to.filter(({ channel }) => channel === wanted).map(({ uid }) => uid);
    const payload = { about, pushed: uidsOn('push'), texted: uidsOn('sms') };
    const at = tx.now + EVENT_TYPES[type].textIfUnseenMs;
    tx.schedule({ type: UNSEEN_TASK, key: unseenKey(deviceId, type), at, ownerId, payload });
}

export const callOffText = (tx, device, type) => tx.unschedule(UNSEEN_TASK, unseenKey(device.id, type));

/** Reading Activity counts as seeing it too. */
export async function textIfUnseen(tx, { ownerId, about, pushed, texted }) {
    const profiles = await Promise.all(pushed.map((uid) => tx.peek(userPath(uid))));
    if (profiles.some((profile) => profile?.activityReadAt >= about.event.at)) return;
    const to = pushed.filter((uid) => !texted.includes(uid)).map((uid) => ({ channel: 'sms', uid }));
    tx.send(EVENT_MESSAGE, { ownerId, about, to });
}

async function tell(tx, source, event, phones) {
    const id = newId();
    const { to, inActivity, hiddenFrom } = await routeEvent(tx, event.type, source);
    if (inActivity) saveEntry(tx, source.ownerId, id, { ...event, hiddenFrom });
    tx.send(EVENT_MESSAGE, {
        ownerId: source.ownerId,
        about: { id, event },
        to: to.map((recipient) => (recipient.channel === 'push' ? { ...recipient, ...phones } : recipient)),
    });
    if (EVENT_TYPES[event.type].textIfUnseenMs) awaitSighting(tx, source.ownerId, { id, event }, to);
}

/**
 * False if the event falls within its type's quiet period. `device.quiet[type]` is what `quietAfterTelling` gave, and
 * the `data` of any event that is `held` until then.
 */
function passesQuietPeriod(tx, device, { type, data }) {
    const { quietMs, holds } = EVENT_TYPES[type];
    if (!quietMs) return true;
    const quiet = tx.current(devicePath(device)).quiet?.[type];
    if (!quiet || tx.now >= quiet.until) {
        updatePart(tx, device, 'quiet', { [type]: { ...quietAfterTelling(type, quiet, tx.now), held: null } });
        return true;
    }
    if (!holds) return false;
    if (!quiet.held) scheduleForDevice(tx, device, { type: QUIET_OVER_TASK, at: quiet.until, subject: type });
    updatePart(tx, device, 'quiet', { [type]: { ...quiet, held: data } });
    return false;
}

/** An event of a device which `tx` has read, at this moment. `by` is the `{ id, name }` of whoever caused it. */
async function eventOf(tx, device, type, data = {}, { by = null } = {}) {
    return { ...newEvent(type, { device, data, at: tx.now }), ...(await homeFieldsOf(tx, device)), by };
}

/** Tells of something that happened to a device, and gives the event. It takes what `eventOf` takes. */
export async function emit(tx, device, type, data, options) {
    const event = await eventOf(tx, device, type, data, options);
    if (passesQuietPeriod(tx, device, event)) await tell(tx, { ownerId: device.ownerId, device }, event);
    await callFamilies(tx, device, 'onEvent', event);
    return event;
}

/** Notes in Activity what an action's `caller` did. Somebody who shares their home with nobody needs no such note. */
export async function noteInActivity(tx, { home, by }, device, type, data) {
    if (home.people.length > 1) await emit(tx, device, type, data, { by });
}

/** Tells a person about their own account. `phones` may limit the push to `{ phoneId }` or `{ exceptPhoneId }`. */
export const emitForAccount = (tx, ownerId, type, data, phones) =>
    tell(tx, { ownerId }, newEvent(type, { data, at: tx.now }), phones);

export async function quietOver(tx, { subject: type, ...ids }) {
    const device = await findDevice(tx, ids);
    const data = device?.quiet[type].held;
    if (!data) return;
    updatePart(tx, device, 'quiet', { [type]: { ...device.quiet[type], held: null } });
    if (EVENT_TYPES[type].holds(device, { at: tx.now, data }, tx.now)) await emit(tx, device, type, data);
}

function subjectPathOf({ type, deviceId, data }, ownerId) {
    const path = EVENT_TYPES[type].subject?.(data);
    if (path) return userPath(ownerId, ...path);
    return deviceId ? devicePath({ ownerId, id: deviceId }) : userPath(ownerId);
}

export const eventMessage = {
    async compose(tx, { ownerId, about: { id, event } }, { channel, uid }) {
        const { holds, quietMs } = EVENT_TYPES[event.type];
        const subject = await tx.get(subjectPathOf(event, ownerId));
        if (!subject || (holds && !holds(subject, event, tx.now))) return null;
        if (event.deviceId && uid !== ownerId) {
            const device = await findDevice(tx, { ownerId, ...event });
            if (!device || !(await isStillTold(tx, uid, event.type, device))) return null;
        }
        // A condition that comes and goes has one place among the phone's notifications.
        const tag = holds && quietMs ? `${event.deviceId}-${event.type}` : id;
        return messageOf({ ...event, subject }, { channel, tag, entryId: id }, tx.now);
    },
};
