import { comesAfter, LONGEST_DELAY_MS } from '../devices/order.js';

/** A detector's `detector` field. */
export const UNHEARD_DETECTOR = {
    status: 'offline',
    sensitivity: 'med',
    // How many times it has gone into alarm, and the incident that the latest of those belongs to.
    episode: 0,
    incidentId: null,
    alarmSince: null,
    alertDismissedAt: null,
    // `{ since, endedAt }` of the last alarm that it said was over.
    lastAlarm: null,
    // Each a `{ boot, seq }`: the newest report of each status, the first report of the last alarm that was told, and
    // the "normal" that ended that alarm, which the server took in at `toldAt`.
    newest: { alarm: null, normal: null },
    toldFrom: null,
    toldThrough: null,
    toldAt: null,
    testing: false,
    testedAt: null,
};

const change = (state, fields, ...effects) => ({ state: { ...state, ...fields }, effects });

function onAlarm(state, now) {
    if (state.status === 'alarm') return change(state);
    const episode = { episode: state.episode + 1, alarmSince: now, alertDismissedAt: null };
    return change(state, { ...episode, status: 'alarm', toldFrom: state.newest.alarm }, 'alarm');
}

function onNormal(state, now, status = 'normal') {
    if (state.status !== 'alarm') return change(state, { status });
    const ended = { lastAlarm: { since: state.alarmSince, endedAt: now }, alarmSince: null, alertDismissedAt: null };
    return change(state, { ...ended, status, toldThrough: state.newest.normal, toldAt: now }, 'allClear');
}

function onFault(state) {
    if (state.status === 'alarm' || state.status === 'fault') return change(state);
    return change(state, { status: 'fault' }, 'fault');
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

/** Whether the report's counters lie within the last alarm that was told. */
export const isOfToldAlarm = ({ toldFrom, toldThrough, newest }, report) =>
    !comesAfter(report, toldThrough) && !comesAfter(toldFrom ?? newest.alarm, report);

/**
 * Whether the household has already been told of the alarm in this late report. Soon after an all-clear, that is true
 * of any report numbered before it, since those may still be on their way. Later, it is true only of a report from that
 * same alarm. Even that counts as new after a silence, because a brown-out can make a detector reuse its numbers.
 */
function isTold(state, report, now) {
    if (now - state.toldAt < LONGEST_DELAY_MS) return !comesAfter(report, state.toldThrough);
    return isOfToldAlarm(state, report) && !report.followsSilence;
}

/** An overtaken report counts only for its place among alarms and "normal"s, so that no alarm goes untold. */
export function applyLateReading(before, report, now) {
    const state = noteOrder(before, report);
    const { alarm, normal } = state.newest;
    if (report.status === 'alarm' && comesAfter(alarm, normal)) return onAlarm(state, now);
    // Something newer than this "normal" has come, so the present status is unknown until the next report.
    if (state.status === 'alarm')
        return normal && comesAfter(normal, alarm) ? onNormal(state, now, 'offline') : change(state);
    const untold = report.status === 'alarm' && !isTold(state, report, now);
    const told = { toldFrom: { boot: report.boot, seq: report.seq }, toldThrough: normal, toldAt: now };
    return untold ? change(state, told, 'lateAlarm') : change(state);
}

export const applySilence = (state) => ({
    ...state,
    testing: false,
    status: state.status === 'alarm' ? 'alarm' : 'offline',
});

/** The owner has checked an alarm that the detector never said was over, so its status is now unknown. */
export const applyChecked = (state) =>
    state.status === 'alarm' ? { ...state, status: 'offline', alarmSince: null, alertDismissedAt: null } : state;
