/**
 * Decides engine commands, and knows nothing of how they travel. `engine.command` is the owner's latest request, with
 * a status of "checking" (the speed is not known yet), "sent", "acknowledged" or "failed". `engine.cut` is what the
 * tracker has confirmed.
 */
import { COMMAND_LIFE_MS, CUT_LIMIT_KMH, isUnderway } from '../../../shared/engine.js';
import { SECOND_MS } from '../../../shared/time.js';

const REPORT_FRESH_MS = 30 * SECOND_MS;

export const UNTOUCHED_ENGINE = { cut: false, inDoubt: false, command: null };

/** When the last fix that the tracker listed was too fast, or null if it was not. A wrong clock cannot hide this. */
export function noteSentSpeed(vehicle, positions, now) {
    const last = positions.findLast((fix) => Number.isFinite(fix?.speedKmh) && (fix.valid ?? true));
    if (!last) return vehicle.sentFastAt;
    return last.speedKmh > CUT_LIMIT_KMH ? now : null;
}

/**
 * `ignition` is "on", "off", null, or "bypassed" from when the vehicle is fast with it off until it next reads on. It is
 * then hot-wired, towed or wired wrongly, and its "off" must not pass for parked between two fixes.
 */
export function noteIgnition(vehicle, { state, fixes, now }) {
    if (state?.ignition) return { ignition: 'on', ignitionOffAt: null };
    const [saysOff, newest] = [state?.ignition === false, fixes.at(-1)];
    const isFast = newest?.speedKmh > CUT_LIMIT_KMH && now - newest.at <= REPORT_FRESH_MS;
    if (vehicle.ignition === 'bypassed' || (isFast && (saysOff || vehicle.ignition === 'off'))) {
        return { ignition: 'bypassed', ignitionOffAt: null };
    }
    return saysOff ? { ignition: 'off', ignitionOffAt: now } : state && { ignitionOffAt: null };
}

/** "safe", "tooFast" or "unknown". Speed outranks the ignition, whose wire may be loose or bypassed. */
function judgeCut({ ownSpeed, ignitionOffAt, sentFastAt }, now) {
    const isFresh = (at) => at !== null && now - at <= REPORT_FRESH_MS;
    if (!ownSpeed || !isFresh(ownSpeed.at)) return isFresh(ignitionOffAt) && !isFresh(sentFastAt) ? 'safe' : 'unknown';
    if (ownSpeed.kmh > CUT_LIMIT_KMH) return 'tooFast';
    return sentFastAt ? 'unknown' : 'safe';
}

const withCommand = (engine, fields) => ({ ...engine, command: { ...engine.command, ...fields } });

const failed = (engine, reason, details) => withCommand(engine, { status: 'failed', reason, ...details });

export const commandDueAt = ({ command }) => (isUnderway(command) ? command.at + COMMAND_LIFE_MS : Infinity);

/** The engine, after its command has been weighed against the clock and the latest report. */
export function reviewCommand(vehicle, now) {
    const { engine } = vehicle;
    if (!isUnderway(engine.command)) return engine;
    const checking = engine.command.status === 'checking';
    if (now >= commandDueAt(engine)) return failed(engine, checking ? 'noReport' : 'noAnswer');
    if (engine.command.action === 'restore') return engine;

    const verdict = judgeCut(vehicle, now);
    if (verdict === 'tooFast')
        return failed(engine, checking ? 'tooFast' : 'spedUp', { speedKmh: vehicle.ownSpeed.kmh });
    return verdict === 'safe' ? { ...withCommand(engine, { status: 'sent' }), inDoubt: true } : engine;
}

export function startCommand(vehicle, { id, action }, now) {
    const status = action === 'cut' ? 'checking' : 'sent';
    const command = { id, action, at: now, status, reason: null, followsDoubt: vehicle.engine.inDoubt };
    return reviewCommand({ ...vehicle, engine: { ...vehicle.engine, command } }, now);
}

/** The tracker's answer counts however late it is, since it says what really happened to the engine. */
export function answerCommand(engine, ok) {
    const { status, reason, action } = engine.command;
    if (status === 'acknowledged' || reason === 'declined') return engine;
    if (!ok) return abandonCommand(engine, 'declined');
    return { ...withCommand(engine, { status: 'acknowledged', reason: null }), cut: action === 'cut', inDoubt: false };
}

/** Whatever carries the command says that it did not arrive. One that it "queued" still may. */
export function abandonCommand(engine, reason) {
    if (engine.command.status === 'acknowledged') return engine;
    return { ...failed(engine, reason), inDoubt: reason === 'queued' || engine.command.followsDoubt };
}

/** The command that may go to the tracker at this instant, if any. Only a restore outlives its 30 s. */
export function deliverableCommand(vehicle, now) {
    const { command } = reviewCommand(vehicle, now);
    if (command?.action === 'restore')
        return command.status === 'sent' || command.reason === 'noAnswer' ? command : null;
    return command?.status === 'sent' && judgeCut(vehicle, now) === 'safe' ? command : null;
}
