import { SECOND_MS } from '../../../functions/shared/time.js';

export const MAX_TRIES = 3;

const FIRST_FRAME_LIMIT_MS = 15 * SECOND_MS;
const STALL_LIMIT_MS = 10 * SECOND_MS;
const HICCUP_MS = 2 * SECOND_MS;

/**
 * `phase` is "connecting", "checking", "live" or "buffering" during a try, and "failed", "cameraOffline" or
 * "noConnection" after. A hung camera goes on offering its last seconds, which play like new, so a moving picture is
 * only "checking" until a new segment shows that the camera is `filming`.
 */
export const FIRST_TRY = { phase: 'connecting', attempt: 0, failures: 0, stillMs: 0, filming: false };

export const isTrying = ({ phase }) => ['connecting', 'checking', 'live', 'buffering'].includes(phase);

const begin = ({ attempt, failures }) => ({ ...FIRST_TRY, attempt: attempt + 1, failures });

const cutOff = (stream) => ({ ...stream, phase: 'noConnection', failures: 0 });

function fail(stream, { offline }) {
    if (offline) return cutOff(stream);
    const failures = Math.min(MAX_TRIES, stream.failures + 1);
    return { ...stream, phase: failures < MAX_TRIES ? 'failed' : 'cameraOffline', failures };
}

function moved(stream) {
    const phase = stream.filming ? 'live' : 'checking';
    if (stream.phase === phase && stream.stillMs === 0) return stream;
    return { ...stream, phase, stillMs: 0, failures: stream.filming ? 0 : stream.failures };
}

function stoodStill(stream, event) {
    const stillMs = stream.stillMs + event.spanMs;
    const connecting = stream.phase === 'connecting';
    if (stillMs >= (connecting ? FIRST_FRAME_LIMIT_MS : STALL_LIMIT_MS)) return fail(stream, event);
    return { ...stream, stillMs, phase: !connecting && stillMs >= HICCUP_MS ? 'buffering' : stream.phase };
}

const firstFrame = (stream) => (stream.phase === 'connecting' ? { ...stream, phase: 'checking', stillMs: 0 } : stream);

const newSegment = (stream) => ({ ...stream, filming: true });

const DURING_A_TRY = { firstFrame, newSegment, moved, stoodStill, cutOff, renew: begin, error: fail };
const BETWEEN_TRIES = { retry: begin };

/** Whether a live picture can be believed. An event is `{ type, spanMs, offline }`. */
export function judgeStream(stream, event) {
    const rule = (isTrying(stream) ? DURING_A_TRY : BETWEEN_TRIES)[event.type];
    return rule ? rule(stream, event) : stream;
}
