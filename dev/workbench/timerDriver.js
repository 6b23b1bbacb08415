import { DAY_MS, MINUTE_MS } from '../../functions/shared/time.js';
import { postJson } from '../postJson.js';
import { URLS } from '../thisCopy.js';

// Node can fire a timer a millisecond early, when its job would not yet be due.
const MARGIN_MS = 3;

// The launcher sets this for the Functions emulator, which would boot a process for every timer in a rush.
const MOST_AT_ONCE = Number(process.env.MAIGADI_TIMERS_AT_ONCE ?? Infinity);

const waiting = new Set();
const due = [];
let running = 0;

const call = (name, data) =>
    postJson(`${URLS.functions}/${name}`, { data }).catch((error) => console.error(`${name}: ${error.message}`));

async function run(job) {
    due.push(job);
    if (running >= MOST_AT_ONCE) return;
    running++;
    while (due.length > 0) await call('timer', due.shift());
    running--;
}

/** Stands in for Cloud Tasks, whose emulator ignores delays. The sweep is enough for anything a day away. */
export function setTimer({ dueAt, job }) {
    const delayMs = dueAt - Date.now();
    if (delayMs >= DAY_MS) return;
    const timer = setTimeout(() => waiting.delete(timer) && run(job), Math.max(0, delayMs) + MARGIN_MS);
    waiting.add(timer);
}

export function dropTimers() {
    waiting.clear();
    due.length = 0;
}

export const startSweeping = () => setInterval(call, MINUTE_MS, 'sweep', {});
