export const UNHEARD_DETECTOR = { status: 'offline', sensitivity: 'med', alarmSince: null, alertDismissedAt: null };

/** An alarm is latched: only a "normal" from the device ends it, and repeats belong to the same episode. */
export function applyStatus(state, status, now) {
    if (status === 'normal') {
        return { state: { ...state, status, alarmSince: null, alertDismissedAt: null }, effects: [] };
    }
    if (state.status === 'alarm' || state.status === status) return { state, effects: [] };
    return { state: { ...state, status, alarmSince: status === 'alarm' ? now : null }, effects: [status] };
}
