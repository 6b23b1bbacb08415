import { lockFamily } from './family.js';
import { pinActions } from './pinActions.js';
import { pinsDue } from './pinSync.js';
import { PINS_DUE_TASK } from './pinTable.js';

export const locks = {
    actions: pinActions,
    tasks: { [PINS_DUE_TASK]: pinsDue },
    expiring: ['passwords', 'accessEvents'],
    deviceFamily: lockFamily,
};
