/**
 * Decides engine commands, and knows nothing of how they travel. `engine.command` is the owner's latest request, with
 * a status of "checking" (the speed is not known yet), "sent", "acknowledged" or "failed". `engine.cut` is what the
 * tracker has confirmed, and `engine.inDoubt` means that a command which would change that may have reached it.
 */
import { judgeCut } from './cutSafety.js';
import { awaitsRestore, COMMAND_LIFE_MS, isUnderway } from '../../../shared/engine.js';

export const UNTOUCHED_ENGINE = { cut: false, inDoubt: false, command: null };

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
    if (verdict === 'tooFast') {
        return failed(engine, checking ? 'tooFast' : 'spedUp', { speedKmh: vehicle.ownSpeed.kmh });
    }
    return verdict === 'safe' ? { ...withCommand(engine, { status: 'sent' }), inDoubt: true } : engine;
}

/** Whether this command, or one that it repeats, is a cut that was sent and never answered. */
export function hasUnansweredCut({ action, status, reason, followsUnansweredCut }) {
    if (action !== 'cut' || status === 'acknowledged') return false;
    return status === 'sent' || reason === 'noAnswer' || reason === 'spedUp' || followsUnansweredCut === true;
}

/**
 * A `request` is `{ id, action }`, and `isAutomatic` if the server sends it for safety, unasked. The command also keeps
 * two facts about the one before it. `wasInDoubt` is what `inDoubt` goes back to if this command never arrives.
 * `followsUnansweredCut` means that an earlier cut may still arrive, even after the relay's report has ended the doubt.
 */
export function startCommand(vehicle, request, now) {
    const { cut, inDoubt, command: last } = vehicle.engine;
    const restores = request.action === 'restore';
    const before = { wasInDoubt: inDoubt, followsUnansweredCut: hasUnansweredCut(last ?? {}) };
    const command = { ...request, ...before, at: now, status: restores ? 'sent' : 'checking', reason: null };
    return reviewCommand({ ...vehicle, engine: { cut, inDoubt: inDoubt || (restores && cut), command } }, now);
}

/** The tracker's answer counts however late it is, since it says what really happened to the engine. */
export function answerCommand(engine, ok) {
    const { status, reason, action } = engine.command;
    if (status === 'acknowledged' || reason === 'declined') return engine;
    if (!ok) return abandonCommand(engine, 'declined');
    return { ...withCommand(engine, { status: 'acknowledged', reason: null }), cut: action === 'cut', inDoubt: false };
}

/** Fails a command that did not reach the tracker. If Traccar has "queued" it, it may yet, so the doubt stays. */
export function abandonCommand(engine, reason) {
    if (engine.command.status === 'acknowledged') return engine;
    return { ...failed(engine, reason), inDoubt: reason === 'queued' || engine.command.wasInDoubt };
}

/** Notes whether the tracker says that its relay is cut. A command that is on its way keeps the engine in doubt. */
export function noteRelay({ engine }, { state }) {
    if (state?.engineCut === undefined) return {};
    const { action, status, reason } = engine.command ?? {};
    const isOnItsWay = (status === 'sent' || reason === 'queued') && !(state.engineCut && action === 'cut');
    return { engine: { ...engine, cut: state.engineCut, inDoubt: engine.inDoubt && isOnItsWay } };
}

/** The command that may go to the tracker at this instant, if any. Only a restore outlives its 30 s. */
export function deliverableCommand(vehicle, now) {
    const { command } = reviewCommand(vehicle, now);
    if (awaitsRestore(command)) return command;
    return command?.status === 'sent' && judgeCut(vehicle, now) === 'safe' ? command : null;
}
