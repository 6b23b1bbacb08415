/**
 * The one notifier. A notice is `{ level, title, body }`. `level` is "alarm", "security" (a geofence exit, a jammed
 * lock), "upkeep" (a fault, a low battery) or another of `shared/notices.js`. It may add the push's `tag` and `data`,
 * a `pushReceipt` to hear what became of the push, and `advice` for the moment, which Activity does not keep.
 */
import anyAscii from 'any-ascii';

import { newId } from '../../services/secrets.js';
import { channelsFor, pushMessageOf, withAdvice } from '../../shared/notices.js';
import { userPath } from '../../shared/paths.js';
import { ACTIVITY_KEPT_MS } from '../../shared/retention.js';
import { sendWorded } from '../format1Messages.js';

export function textOwner(tx, ownerId, { title, ...notice }) {
    const body = withAdvice(notice);
    const words = body.startsWith(title) ? body : `${title}. ${body}`;
    // One accented letter would cut every part of the text from 160 characters to 70.
    sendWorded(tx, { ownerId, channel: 'sms', toOwner: true, body: anyAscii(`Maigadi: ${words}`) });
}

/** `delivery` says whose phones get it, and may add any other field of `services/outbox.js`. */
export const pushNotice = (tx, delivery, notice) =>
    sendWorded(tx, { ...delivery, channel: 'push', ...pushMessageOf({ ...notice, tag: notice.tag ?? newId() }) });

/** Sends a notice on exactly these `channels`. With a `deviceId`, tapping it opens that device. */
export function sendNotice(tx, { ownerId, deviceId = null, channels }, notice) {
    const id = newId();
    if (channels.push) {
        const data = { ...notice.data, ...(deviceId && { deviceId }) };
        pushNotice(tx, { ownerId, receipt: notice.pushReceipt ?? null }, { tag: id, ...notice, data });
    }
    if (channels.sms) textOwner(tx, ownerId, notice);
    if (channels.inApp) {
        const { level, title, body, data } = notice;
        const entry = { id, deviceId, about: data?.about ?? null, level, title, body };
        tx.set(userPath(ownerId, 'activity', id), { ...entry, at: tx.now, expiresAt: tx.now + ACTIVITY_KEPT_MS });
    }
}

/** Tells a device's owner about it. The device's toggles can mute only upkeep. */
export async function notify(tx, { ownerId, id, channels }, notice) {
    sendNotice(tx, { ownerId, deviceId: id, channels: channelsFor(notice.level, channels) }, notice);
}

/** Tells an owner about their account. Their notification defaults stand in for a device's toggles. */
export async function notifyAccount(tx, ownerId, notice) {
    const user = await tx.get(userPath(ownerId));
    if (user) sendNotice(tx, { ownerId, channels: channelsFor(notice.level, user.notificationDefaults) }, notice);
}
