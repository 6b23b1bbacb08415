import { MINUTE_MS, SECOND_MS } from '../../shared/time.js';
import { comesAfter } from '../devices/report.js';

export const UNSEEN_LIMIT_MS = 30 * SECOND_MS;
export const FAULT_QUIET_MS = 10 * MINUTE_MS;

export const UNHEARD_DETECTOR = {
    status: 'offline',
    sensitivity: 'med',
    episode: 0,
    alarmSince: null,
    alarmSeenAt: null,
    alertDismissedAt: null,
    textDueAt: null,
    lastAlarm: null,
    lastNormal: null,
    // The report up to which the owner has been told of every alarm.
    toldThrough: null,
    faultToldAt: null,
    testing: false,
    testedAt: null,
};

const change = (state, fields, ...effects) => ({ state: { ...state, ...fields }, effects });

function onAlarm(state, _report, now) {
    if (state.status === 'alarm') return change(state);
    const episode = { episode: state.episode + 1, alarmSince: now, alarmSeenAt: null, alertDismissedAt: null };
    // A detector that keeps crossing its threshold must not keep putting the text off.
    const textDueAt = state.textDueAt ?? now + UNSEEN_LIMIT_MS;
    return change(state, { ...episode, status: 'alarm', textDueAt }, 'alarm');
}

function onNormal(state, { boot, seq, testing }, now) {
    const normal = { status: 'normal', lastNormal: testing ? state.lastNormal : { boot, seq } };
    if (state.status !== 'alarm') return change(state, normal);
    const ended = { lastAlarm: { since: state.alarmSince, endedAt: now }, toldThrough: { boot, seq } };
    return change(state, { ...normal, ...ended, alarmSince: null, alertDismissedAt: null }, 'allClear');
}

function onFault(state, _report, now) {
    if (state.status === 'alarm' || state.status === 'fault') return change(state);
    const justTold = state.faultToldAt !== null && now - state.faultToldAt < FAULT_QUIET_MS;
    if (justTold) return change(state, { status: 'fault' });
    return change(state, { status: 'fault', faultToldAt: now }, 'fault');
}

const STATUS_RULES = { alarm: onAlarm, normal: onNormal, fault: onFault };

/** Applies the newest `{ boot, seq, status, testing }`. An alarm is latched: only a "normal" outside a test ends it. */
export function applyReading(state, report, now) {
    const { testing = false } = report;
    if (testing && state.status === 'alarm') return change(state, { testing });

    const next = STATUS_RULES[report.status](state, report, now);
    const testBegins = testing && !state.testing && report.status !== 'alarm';
    if (testBegins) return change(next.state, { testing, testedAt: now }, ...next.effects, 'test');
    return change(next.state, { testing }, ...next.effects);
}

/**
 * Of overtaken reports only an alarm counts. It stands unless a newer "normal" has come, and even then the owner is
 * told if it is the only word of that alarm.
 */
export function applyLateReading(state, report, now) {
    if (report.status !== 'alarm' || state.status === 'alarm') return change(state);
    if (comesAfter(report, state.lastNormal)) return onAlarm(state, report, now);
    if (comesAfter(report, state.toldThrough)) return change(state, { toldThrough: state.lastNormal }, 'lateAlarm');
    return change(state);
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
    return { ...state, alarmSeenAt: state.alarmSeenAt ?? now, alertDismissedAt, textDueAt: null };
}
