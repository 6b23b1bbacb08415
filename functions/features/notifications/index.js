import { markRead } from './activity.js';
import { emit, EVENT_MESSAGE, eventMessage, QUIET_OVER_TASK, quietOver, textIfUnseen, UNSEEN_TASK } from './emit.js';
import { TEST_MESSAGE, testDue, testMessage, testPush } from './lockScreenTest.js';
import { noteContact, noteSilence, OUTAGE_MESSAGE, OUTAGE_TASK, outageDue, outageMessage } from './outage.js';
import { updateDevice, updatePart } from '../../records/devices.js';
import { DEVICE_KINDS, isBatteryLow } from '../../shared/devices.js';

// Well above the threshold, so that a reading which wavers round it alerts once.
const RECHARGED_PCT = 30;

/** A device's `notices` field. */
const NOTHING_TOLD = {
    lowBatteryTold: false,
    // It has fallen silent, it has yet to join an outage, and when it was last heard again after a silence.
    silent: false,
    silenceUntold: false,
    backAt: null,
};

async function watchBattery(tx, device) {
    const [low, told] = [isBatteryLow(device), device.notices.lowBatteryTold];
    updatePart(tx, device, 'notices', { lowBatteryTold: low || (told && device.batteryPct < RECHARGED_PCT) });
    if (low && !told) await emit(tx, device, 'lowBattery', { batteryPct: device.batteryPct });
}

export const notifications = {
    actions: {
        'notifications.markRead': markRead,
        'notifications.testPush': testPush,
    },
    messages: { [EVENT_MESSAGE]: eventMessage, [OUTAGE_MESSAGE]: outageMessage, [TEST_MESSAGE]: testMessage },
    tasks: { 'notifications.testDue': testDue, [UNSEEN_TASK]: textIfUnseen },
    upkeepTasks: { [OUTAGE_TASK]: outageDue, [QUIET_OVER_TASK]: quietOver },
    deviceFamily: {
        kinds: Object.keys(DEVICE_KINDS),
        onClaim: (tx, device) => updateDevice(tx, device, { notices: NOTHING_TOLD }),
        onReport(tx, device) {
            noteContact(tx, device);
            return watchBattery(tx, device);
        },
        onSilence: noteSilence,
    },
    expiring: ['activity'],
};
