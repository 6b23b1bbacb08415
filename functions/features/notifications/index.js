import { markRead } from './activity.js';
import { testDue, testOutcome, testPush } from './lockScreenTest.js';
import { watchBattery } from './lowBattery.js';
import { noteSilence, outageDue } from './outage.js';
import { registerPush } from './registration.js';
import { DEVICE_KINDS } from '../../shared/devices.js';
import { updateDevice } from '../devices/records.js';

export const notifications = {
    actions: {
        'notifications.markRead': markRead,
        'notifications.registerPush': registerPush,
        'notifications.testPush': testPush,
    },
    tasks: {
        'notifications.outageDue': outageDue,
        'notifications.testDue': testDue,
        'notifications.testOutcome': testOutcome,
    },
    deviceFamily: {
        kinds: Object.keys(DEVICE_KINDS),
        onClaim: (tx, device) => updateDevice(tx, device, { notices: { lowBatteryTold: false, silenceUntold: false } }),
        onReport: watchBattery,
        onSilence: noteSilence,
    },
    expiring: ['activity'],
};
