import { incidentActions } from './actions.js';
import { alertMessage } from './alerts.js';
import { ERASE_TASK, eraseForDevice, onDeviceRemoved } from './erasure.js';
import { format1Tasks } from './format1.js';
import { ALERT_MESSAGE, DUE_TASK, onDue, REVIEW_TASK, reviewOpen } from './lifecycle.js';
import { SIRENS_TASK, sirensDue } from './sirens.js';
import { DEVICE_KINDS } from '../../shared/devices.js';

export const incidents = {
    actions: incidentActions,
    messages: { [ALERT_MESSAGE]: alertMessage },
    tasks: { [DUE_TASK]: onDue, [REVIEW_TASK]: reviewOpen, [SIRENS_TASK]: sirensDue, ...format1Tasks },
    upkeepTasks: { [ERASE_TASK]: eraseForDevice },
    deviceFamily: { kinds: Object.keys(DEVICE_KINDS), onRemove: onDeviceRemoved },
    expiring: ['incidents'],
};
