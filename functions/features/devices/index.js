import { deviceRoute } from './credentials.js';
import { hello } from './hello.js';
import { claim, lookUp } from './pairing.js';
import { PURGE_TASK, purgeDevice, remove } from './remove.js';
import { answerDue } from './requests.js';
import { GROUP_TASK, groupDue, HEARTBEAT_TASK, heartbeatDue } from './silence.js';
import { sync } from './sync.js';

export const devices = {
    actions: { 'devices.lookUp': lookUp, 'devices.claim': claim, 'devices.remove': remove },
    tasks: { 'devices.answerDue': answerDue },
    upkeepTasks: {
        [HEARTBEAT_TASK]: heartbeatDue,
        [GROUP_TASK]: groupDue,
        [PURGE_TASK]: purgeDevice,
    },
    // Without its timer, no device of a group would ever show as offline.
    neverSetAside: [GROUP_TASK],
    deviceRoutes: [deviceRoute(/^\/v1\/hello$/, hello), deviceRoute(/^\/v1\/sync$/, sync)],
    expiring: ['announcements'],
};
