import {
    clearPowerWarning,
    commandEngine,
    deleteGeofence,
    saveGeofence,
    seePowerWarning,
    setDrivingAlerts,
} from './actions.js';
import { DUE_TASK, onDue } from './advance.js';
import { armingActions } from './armingActions.js';
import { trackerFamily } from './family.js';
import { stolenActions } from './stolen/report.js';

export const vehicles = {
    actions: {
        'vehicles.saveGeofence': saveGeofence,
        'vehicles.deleteGeofence': deleteGeofence,
        'vehicles.setDrivingAlerts': setDrivingAlerts,
        'vehicles.clearPowerWarning': clearPowerWarning,
        'vehicles.seePowerWarning': seePowerWarning,
        'vehicles.commandEngine': commandEngine,
        ...armingActions,
        ...stolenActions,
    },
    upkeepTasks: { [DUE_TASK]: onDue },
    deviceFamily: trackerFamily,
    expiring: ['tracks', 'trips', 'engineCommands'],
};
