/** How an alarm finds its owner: a push, then one text if the push fails or nobody sees it in time. */
import { unseenAlarmNotice } from './notices.js';
import { alarmNotice, alarmOf } from '../../shared/detectors.js';
import { findDevice, scheduleForDevice, updateDevice } from '../devices/records.js';
import { notify, textOwner } from '../notifications/notify.js';

const markTexted = (tx, device) => updateDevice(tx, device, { detector: { ...device.detector, textDueAt: null } });

export async function raiseAlarm(tx, device) {
    const pushReceipt = { type: 'detectors.pushOutcome', payload: { deviceId: device.id } };
    await notify(tx, device, { ...alarmNotice(alarmOf(device)), pushReceipt });
    if (device.channels.sms) markTexted(tx, device);
    else scheduleForDevice(tx, device, { type: 'detectors.textDue', at: device.detector.textDueAt });
}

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
