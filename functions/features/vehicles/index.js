import { clearPowerWarning, commandEngine, deleteGeofence, saveGeofence, setDrivingAlerts } from './actions.js';
import { DUE_TASK, onDue } from './advance.js';
import { trackerFamily } from './family.js';

export const vehicles = {
    actions: {
        'vehicles.saveGeofence': saveGeofence,
        'vehicles.deleteGeofence': deleteGeofence,
        'vehicles.setDrivingAlerts': setDrivingAlerts,
        'vehicles.clearPowerWarning': clearPowerWarning,
        'vehicles.commandEngine': commandEngine,
    },
    upkeepTasks: { [DUE_TASK]: onDue },
    deviceFamily: trackerFamily,
    expiring: ['tracks', 'trips', 'engineCommands'],
};
