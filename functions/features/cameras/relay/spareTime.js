/**
 * Live video shares its instances with alarms. Requests that arrive together would all be worked on together, and an alarm
 * would wait behind them at each of its steps. So they begin one by one, each when the instance has been idle for a moment
 * since the one before.
 */
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '../../../shared/time.js';

const IDLE_BETWEEN_MS = 4;
const LOOK_EVERY_MS = 5;
// A player holds about three seconds of video, so it plays on through a busy spell of this length.
const LONGEST_WAIT_MS = SECOND_MS;

let nextTurn = Promise.resolve();

const idleMs = () => performance.eventLoopUtilization().idle;

async function idleForAMoment(giveUpAt) {
    const enoughMs = idleMs() + IDLE_BETWEEN_MS;
    while (idleMs() < enoughMs && performance.now() < giveUpAt) await sleep(LOOK_EVERY_MS);
}

/** Gives what `work()` gives. Work that comes alone begins at once. */
export function inSpareTime(work) {
    const [turn, giveUpAt] = [nextTurn, performance.now() + LONGEST_WAIT_MS];
    nextTurn = turn.then(() => idleForAMoment(giveUpAt));
    return turn.then(work);
}
