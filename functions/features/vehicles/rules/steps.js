import { NO_SPEED_KNOWN, noteIgnition, noteOwnSpeed } from './cutSafety.js';
import { commandDueAt, reviewCommand, UNTOUCHED_ENGINE } from './engine.js';
import { fenceDueAt, seePosition, tellCrossing } from './geofences.js';
import { isMoving, weighFix, withMotion } from '../../../shared/fixes.js';
import { MINUTE_MS, SECOND_MS } from '../../../shared/time.js';

const JUMP_HELD_MS = 15 * SECOND_MS;
const SILENCE_MS = 10 * MINUTE_MS;

export const UNHEARD_VEHICLE = {
    position: null,
    jump: null,
    ...NO_SPEED_KNOWN,
    powerLost: false,
    silentAt: null,
    geofences: [],
    engine: UNTOUCHED_ENGINE,
};

const newestAt = ({ jump, position }) => (jump?.fix ?? position)?.at ?? -Infinity;

function notePower({ powerLost }, { state }) {
    if (state?.externalPower === undefined) return {};
    const lost = !state.externalPower;
    return { powerLost: lost, effects: lost && !powerLost ? [{ type: 'powerLost' }] : [] };
}

function noteRelay({ engine }, { state }) {
    if (state?.engineCut === undefined) return {};
    const isOnItsWay = engine.command?.status === 'sent' && !(state.engineCut && engine.command.action === 'cut');
    return { engine: { ...engine, cut: state.engineCut, inDoubt: engine.inDoubt && isOnItsWay } };
}

function movePin({ position, jump }, { fixes, now }) {
    if (fixes.length === 0) return {};
    const { last, held } = fixes.reduce(weighFix, { last: position, held: jump?.fix ?? null });
    return { position: last, jump: held && { fix: held, believeAt: now + JUMP_HELD_MS } };
}

function believeJump({ position, jump }, { now }) {
    return jump && now >= jump.believeAt ? { position: withMotion(position, jump.fix), jump: null } : {};
}

function crossFences({ geofences, position }, { before, now }) {
    if (position === before.position) return {};
    return { geofences: geofences.map((fence) => seePosition(fence, position, now)) };
}

function tellCrossings({ geofences }, { now }) {
    const told = geofences.map((fence) => tellCrossing(fence, now));
    return { geofences: told.map(({ state }) => state), effects: told.flatMap(({ effects }) => effects) };
}

function watchSilence({ position, ignitionOffAt, silentAt }, { fixes, state, now }) {
    if (!state && fixes.length === 0) {
        return silentAt !== null && now >= silentAt ? { silentAt: null, effects: [{ type: 'silent' }] } : {};
    }
    // A fast fix beside "ignition off" is a vehicle on tow, but "ignition off" after it is one that has parked.
    const hasParked = ignitionOffAt !== null && fixes.length === 0;
    const moving = position !== null && isMoving(position) && now - position.at < SILENCE_MS && !hasParked;
    return { silentAt: moving ? now + SILENCE_MS : null };
}

const reviewEngine = (vehicle, { now }) => ({ engine: reviewCommand(vehicle, now) });

// Each step gives the fields that it changes, and any `effects`.
const STEPS = [
    // What fell due before this report comes first, so that a late timer loses no crossing.
    tellCrossings,
    noteOwnSpeed,
    noteIgnition,
    notePower,
    movePin,
    believeJump,
    crossFences,
    tellCrossings,
    watchSilence,
    reviewEngine,
    noteRelay,
];

/**
 * Brings a vehicle up to `now`. `fixes` are usable and in time order, and `state` is that of a fresh report; a timer
 * brings neither. The effects are alerts, of type "enter", "exit", "silent" or "powerLost".
 */
export function advanceVehicle(before, { fixes = [], state = null }, now) {
    const knownAt = newestAt(before);
    const newer = fixes.filter((fix, index) => fix.at > knownAt && fix.at !== fixes[index - 1]?.at);
    const alerts = [];
    let vehicle = before;
    for (const step of STEPS) {
        const { effects = [], ...changes } = step(vehicle, { before, fixes: newer, reported: fixes, state, now });
        vehicle = { ...vehicle, ...changes };
        alerts.push(...effects);
    }
    return { state: vehicle, effects: alerts };
}

/** When `advanceVehicle` must next run if no report comes; Infinity when nothing waits. */
export function vehicleDueAt({ jump, silentAt, geofences, engine }) {
    const deadlines = [jump?.believeAt, silentAt, commandDueAt(engine), ...geofences.map(fenceDueAt)];
    return Math.min(...deadlines.map((at) => at ?? Infinity));
}
