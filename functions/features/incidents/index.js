import { incidentActions } from './actions.js';
import { alertMessage } from './alerts.js';
import { format1Tasks } from './format1.js';
import { ALERT_MESSAGE, DUE_TASK, endWithDevice, onDue } from './lifecycle.js';
import { DEVICE_KINDS } from '../../shared/devices.js';

export const incidents = {
    actions: incidentActions,
    messages: { [ALERT_MESSAGE]: alertMessage },
    tasks: { [DUE_TASK]: onDue, ...format1Tasks },
    deviceFamily: { kinds: Object.keys(DEVICE_KINDS), onRemove: endWithDevice },
    expiring: ['incidents'],
};
