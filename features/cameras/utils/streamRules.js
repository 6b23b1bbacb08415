import { SECOND_MS } from '../../../functions/shared/time.js';

export const MAX_TRIES = 3;

const FIRST_FRAME_LIMIT_MS = 15 * SECOND_MS;
const STALL_LIMIT_MS = 10 * SECOND_MS;
const HICCUP_MS = 2 * SECOND_MS;

// A hung camera goes on offering its last four seconds, which play like new. Only more than that proves it alive.
const PROOF_MS = 5 * SECOND_MS;

/** `phase` is "connecting", "buffering" or "live" during a try, and "failed", "cameraOffline" or "noConnection" after. */
export const FIRST_TRY = { phase: 'connecting', attempt: 0, failures: 0, stillMs: 0, owedMs: 0 };

export const isTrying = ({ phase }) => ['connecting', 'buffering', 'live'].includes(phase);

function fail(stream, { offline }) {
    const owedMs = stream.phase === 'connecting' ? 0 : PROOF_MS;
    if (offline) return { ...stream, phase: 'noConnection', failures: 0, owedMs: 0 };
    const failures = Math.min(MAX_TRIES, stream.failures + 1);
    return { ...stream, phase: failures < MAX_TRIES ? 'failed' : 'cameraOffline', failures, owedMs };
}

function moved(stream, { spanMs }) {
    if (stream.owedMs > spanMs) return { ...stream, phase: 'buffering', stillMs: 0, owedMs: stream.owedMs - spanMs };
    if (stream.phase === 'live' && stream.stillMs === 0) return stream;
    return { ...stream, phase: 'live', failures: 0, stillMs: 0, owedMs: 0 };
}

function stoodStill(stream, event) {
    const stillMs = stream.stillMs + event.spanMs;
    if (stillMs >= (stream.phase === 'connecting' ? FIRST_FRAME_LIMIT_MS : STALL_LIMIT_MS)) return fail(stream, event);
    return { ...stream, stillMs, phase: stream.phase === 'live' && stillMs >= HICCUP_MS ? 'buffering' : stream.phase };
}

const firstFrame = (stream) => (stream.phase === 'connecting' ? { ...stream, phase: 'buffering', stillMs: 0 } : stream);

const begin = (stream) => ({ ...stream, phase: 'connecting', attempt: stream.attempt + 1, stillMs: 0 });

const renew = (stream) => ({ ...begin(stream), owedMs: stream.phase === 'live' ? 0 : PROOF_MS });

const cutOff = (stream) => fail(stream, { offline: true });

const DURING_A_TRY = { firstFrame, moved, stoodStill, cutOff, renew, error: fail };
const BETWEEN_TRIES = { retry: begin };

/** Whether a live picture can be believed. An event is `{ type, spanMs, offline }`. */
export function judgeStream(stream, event) {
    const rule = (isTrying(stream) ? DURING_A_TRY : BETWEEN_TRIES)[event.type];
    return rule ? rule(stream, event) : stream;
}
