import { addDevices, moveCamera, search, SEARCH_TASK, searchDue } from './actions.js';
import { bridgeFamilies, bridgeRemoved, LOST_TASK, lostDue, REMOVED_TASK } from './family.js';
import { bridgeSync } from './sync.js';
import { deviceRoute } from '../devices/credentials.js';

export const bridges = {
    actions: { 'bridges.search': search, 'bridges.addDevices': addDevices, 'bridges.moveCamera': moveCamera },
    tasks: { [SEARCH_TASK]: searchDue, [REMOVED_TASK]: bridgeRemoved },
    upkeepTasks: { [LOST_TASK]: lostDue },
    deviceRoutes: [deviceRoute(/^\/v1\/bridge\/sync$/, bridgeSync)],
    deviceFamily: bridgeFamilies,
};
