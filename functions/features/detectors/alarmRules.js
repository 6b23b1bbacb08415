import { MINUTE_MS, SECOND_MS } from '../../shared/time.js';
import { comesAfter } from '../devices/order.js';

export const UNSEEN_LIMIT_MS = 30 * SECOND_MS;
export const NEIGHBOUR_WAIT_MS = 2 * MINUTE_MS;
const FAULT_QUIET_MS = 10 * MINUTE_MS;

export const UNHEARD_DETECTOR = {
    status: 'offline',
    sensitivity: 'med',
    episode: 0,
    alarmSince: null,
    alarmSeenAt: null,
    alertDismissedAt: null,
    textDueAt: null,
    neighbourId: null,
    neighbourDueAt: null,
    lastAlarm: null,
    // Each a `{ boot, seq }`: the newest report of each status, and the one up to which every alarm has been told.
    newest: { alarm: null, normal: null },
    toldThrough: null,
    faultToldAt: null,
    testing: false,
    testedAt: null,
};

const change = (state, fields, ...effects) => ({ state: { ...state, ...fields }, effects });

function onAlarm(state, now) {
    if (state.status === 'alarm') return change(state);
    const episode = { episode: state.episode + 1, alarmSince: now, alarmSeenAt: null, alertDismissedAt: null };
    // A detector that keeps crossing its threshold must not keep putting the texts off.
    const textDueAt = state.textDueAt ?? now + UNSEEN_LIMIT_MS;
    const neighbourDueAt = state.neighbourId ? (state.neighbourDueAt ?? now + NEIGHBOUR_WAIT_MS) : null;
    return change(state, { ...episode, status: 'alarm', textDueAt, neighbourDueAt }, 'alarm');
}

function onNormal(state, now, status = 'normal') {
    if (state.status !== 'alarm') return change(state, { status });
    const ended = { lastAlarm: { since: state.alarmSince, endedAt: now }, toldThrough: state.newest.normal };
    return change(state, { ...ended, status, alarmSince: null, alertDismissedAt: null }, 'allClear');
}

function onFault(state, now) {
    if (state.status === 'alarm' || state.status === 'fault') return change(state);
    const justTold = state.faultToldAt !== null && now - state.faultToldAt < FAULT_QUIET_MS;
    if (justTold) return change(state, { status: 'fault' });
    return change(state, { status: 'fault', faultToldAt: now }, 'fault');
}

const STATUS_RULES = { alarm: onAlarm, normal: onNormal, fault: onFault };

function noteOrder(state, { boot, seq, status, testing }) {
    const counts = status === 'alarm' || (status === 'normal' && !testing);
    if (!counts || !comesAfter({ boot, seq }, state.newest[status])) return state;
    return { ...state, newest: { ...state.newest, [status]: { boot, seq } } };
}

/** Applies the newest `{ boot, seq, status, testing }`. An alarm is latched: only a "normal" outside a test ends it. */
export function applyReading(before, report, now) {
    const state = noteOrder(before, report);
    const { testing = false } = report;
    if (testing && state.status === 'alarm') return change(state, { testing });

    const next = STATUS_RULES[report.status](state, now);
    const testBegins = testing && !state.testing && report.status !== 'alarm';
    if (testBegins) return change(next.state, { testing, testedAt: now }, ...next.effects, 'test');
    return change(next.state, { testing }, ...next.effects);
}

/** An overtaken report counts only for its place among alarms and "normal"s, so that no alarm goes untold. */
export function applyLateReading(before, report, now) {
    const state = noteOrder(before, report);
    const { alarm, normal } = state.newest;
    if (alarm && comesAfter(alarm, normal)) return onAlarm(state, now);
    // Something newer than this "normal" has come, so the present status is unknown until the next report.
    if (state.status === 'alarm') return comesAfter(normal, alarm) ? onNormal(state, now, 'offline') : change(state);
    const untold = report.status === 'alarm' && comesAfter(report, state.toldThrough);
    return untold ? change(state, { toldThrough: normal }, 'lateAlarm') : change(state);
}

export const applySilence = (state) => ({
    ...state,
    testing: false,
    status: state.status === 'alarm' ? 'alarm' : 'offline',
});

/** Somebody tapped or dismissed `episode`. `alarmSeenAt` is the one record of whether anybody has seen the latest. */
export function applySeen(state, { episode, dismissed }, now) {
    if (episode !== state.episode) return state;
    const alertDismissedAt = state.alertDismissedAt ?? (dismissed && state.status === 'alarm' ? now : null);
    return { ...state, alarmSeenAt: state.alarmSeenAt ?? now, alertDismissedAt, textDueAt: null, neighbourDueAt: null };
}
