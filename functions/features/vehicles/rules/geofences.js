/**
 * A fence knows three sides, each true for inside and null before the first fix: `inside` is where the last fix lay,
 * `settled` is that once the debounce has passed, and `told` is what the owner last heard.
 */
import { distanceM } from '../../../shared/geo.js';
import { MINUTE_MS } from '../../../shared/time.js';

const DEBOUNCE_MS = MINUTE_MS;
const CLEAR_MARGIN_M = 50;

/** Sets a fence's side with no alert. */
export function placeFence({ quietUntil = 0, ...fence }, position) {
    const inside = position && distanceM(position, fence) <= fence.radiusM;
    return { ...fence, inside, settled: inside, told: inside, crossedAt: null, quietUntil };
}

export function seePosition(fence, position, now) {
    if (fence.inside === null) return placeFence(fence, position);
    const pastEdgeM = distanceM(position, fence) - fence.radiusM;
    const inside = pastEdgeM <= 0;
    const isCertain = inside === fence.settled || Math.abs(pastEdgeM) > CLEAR_MARGIN_M;
    if (isCertain) return { ...fence, inside, settled: inside, crossedAt: null };
    return { ...fence, inside, crossedAt: fence.crossedAt ?? now };
}

/** When the fence will have something to say even if no fix comes, since silence counts as staying put. */
export function fenceDueAt(fence) {
    if (fence.crossedAt !== null) return fence.crossedAt + DEBOUNCE_MS;
    return fence.settled === fence.told ? Infinity : fence.quietUntil;
}

export function tellCrossing(fence, now) {
    const hasLasted = fence.crossedAt !== null && now >= fenceDueAt(fence);
    const state = hasLasted ? { ...fence, settled: fence.inside, crossedAt: null } : fence;
    if (state.settled === state.told || state.crossedAt !== null) return { state, effects: [] };

    const told = { ...state, told: state.settled };
    if (!(state.settled ? state.onEnter : state.onExit)) return { state: told, effects: [] };
    if (now < state.quietUntil) return { state, effects: [] };
    return {
        state: { ...told, quietUntil: now + DEBOUNCE_MS },
        effects: [{ type: state.settled ? 'enter' : 'exit', fenceName: state.name }],
    };
}
