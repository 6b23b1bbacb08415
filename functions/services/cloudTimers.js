import { getFunctions } from 'firebase-admin/functions';

import { REGION } from './settings.js';
import { DAY_MS } from '../shared/time.js';

// Cloud Tasks reaches 30 days at most, and the sweep's minute is exact enough for anything so far off.
const REACH_MS = 2 * DAY_MS;
// A task that lands early on a slow clock would find its job not yet due.
const CLOCK_MARGIN_MS = 100;

/** Has Cloud Tasks hand `job` to the function of a queue in `queues.js`, at `dueAt`. */
export const cloudTimers = {
    async at(dueAt, job, queueName) {
        if (dueAt - Date.now() > REACH_MS) return;
        const queue = getFunctions().taskQueue(`locations/${REGION}/functions/${queueName}`);
        await queue.enqueue(job, { scheduleTime: new Date(dueAt + CLOCK_MARGIN_MS) });
    },
};
