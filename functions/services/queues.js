/**
 * The queues that timers wait in. Each has a function of its own name, so that upkeep, such as a whole city's devices
 * going silent in a power cut, shares neither a queue nor an instance with an alarm.
 */
import { createHash } from 'node:crypto';

export const URGENT_QUEUE = 'timer';

// Many households choose the same minute to arm. That rush must not delay an alarm, nor wait behind a power cut's upkeep.
export const TIMETABLE_QUEUE = 'timetable';

// Cloud Tasks sends at most 500 tasks a second from one queue. One can be added here, but none may be taken away.
export const UPKEEP_QUEUES = ['upkeep1', 'upkeep2', 'upkeep3', 'upkeep4'];

export const QUEUES = [URGENT_QUEUE, TIMETABLE_QUEUE, ...UPKEEP_QUEUES];

/** A job is urgent unless a feature lists its task among its `timetableTasks` or `upkeepTasks`, or stored it as `upkeep`. */
export function queueFor(server, { type, key, upkeep = Object.hasOwn(server.upkeepTasks, type) }) {
    if (!upkeep) return Object.hasOwn(server.timetableTasks, type) ? TIMETABLE_QUEUE : URGENT_QUEUE;
    const spread = createHash('sha256').update(String(key)).digest().readUInt32BE();
    return UPKEEP_QUEUES[spread % UPKEEP_QUEUES.length];
}

/** Asks for `{ type, key }` to be run at `dueAt`. */
export const setTimer = (server, { dueAt, queue, ...job }) => server.timers.at(dueAt, job, queue);
