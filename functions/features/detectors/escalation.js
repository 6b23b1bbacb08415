/** How an alarm finds its owner: a push, then one text if the push fails or nobody sees it in time. */
import { NEIGHBOUR_WAIT_MS, UNSEEN_LIMIT_MS } from './alarmRules.js';
import { NOTICES, unseenAlarmNotice } from './notices.js';
import { alarmNotice, alarmOf } from '../../shared/detectors.js';
import { findDevice, scheduleForDevice, updatePart } from '../devices/records.js';
import { notify, textOwner } from '../notifications/notify.js';

const markTexted = (tx, device) => updatePart(tx, device, 'detector', { textDueAt: null });

export async function raiseAlarm(tx, device) {
    const pushReceipt = { type: 'detectors.pushOutcome', payload: { deviceId: device.id } };
    await notify(tx, device, { ...alarmNotice(alarmOf(device)), pushReceipt });

    const { textDueAt, neighbourDueAt } = device.detector;
    // An earlier deadline has its timer already, and a wavering detector would pile more on the same instant.
    const isNewDeadline = textDueAt === tx.now + UNSEEN_LIMIT_MS;
    if (device.channels.sms) markTexted(tx, device);
    else if (isNewDeadline) scheduleForDevice(tx, device, { type: 'detectors.textDue', at: textDueAt });
    if (neighbourDueAt === tx.now + NEIGHBOUR_WAIT_MS) {
        scheduleForDevice(tx, device, { type: 'detectors.neighbourDue', at: neighbourDueAt });
    }
}

/** An alarm that was over when it arrived has no alert screen to be seen on, so it is texted at once. */
export const tellLateAlarm = (tx, device) =>
    notify(tx, { ...device, channels: { ...device.channels, sms: true } }, NOTICES.lateAlarm(device));

async function textIfOwed(tx, ids) {
    const device = await findDevice(tx, ids);
    if (!device?.detector.textDueAt) return;
    markTexted(tx, device);
    textOwner(tx, device.ownerId, unseenAlarmNotice(device));
}

export const escalationTasks = {
    'detectors.textDue': textIfOwed,
    'detectors.pushOutcome': (tx, { outcome, ...ids }) => outcome !== 'sent' && textIfOwed(tx, ids),
};
