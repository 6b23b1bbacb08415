import { lockFamily } from './family.js';
import { dismissNotice } from './handOver.js';
import { pinActions } from './pinActions.js';
import { pinsDue } from './pinSync.js';
import { PINS_DUE_TASK } from './pinTable.js';

export const locks = {
    actions: { ...pinActions, 'locks.dismissNotice': dismissNotice },
    tasks: { [PINS_DUE_TASK]: pinsDue },
    expiring: ['passwords', 'accessEvents'],
    deviceFamily: lockFamily,
};
