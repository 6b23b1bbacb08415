import { reviewArrivals } from './arrivals.js';
import { lockFamily } from './family.js';
import { dismissNotice } from './handOver.js';
import { keyHolderActions } from './keyHolderActions.js';
import { ARRIVALS_DUE_TASK } from './keyHolders.js';
import { pinActions } from './pinActions.js';
import { pinsDue } from './pinSync.js';
import { PINS_DUE_TASK } from './pinTable.js';

export const locks = {
    actions: { ...pinActions, ...keyHolderActions, 'locks.dismissNotice': dismissNotice },
    tasks: { [PINS_DUE_TASK]: pinsDue, [ARRIVALS_DUE_TASK]: reviewArrivals },
    expiring: ['passwords', 'accessEvents'],
    deviceFamily: lockFamily,
};
