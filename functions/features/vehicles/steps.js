/**
 * All that happens to a vehicle when its tracker reports or its timer fires, in order. `npm run replay` runs this too.
 *
 * A step is `step(vehicle, report)`. It gives the fields of the vehicle that it changes, and may also give `events` for
 * the catalogue, as `{ type, data }`, and what it has `found`, which later steps get as part of the report.
 */
import { recordHistory } from './history.js';
import { armingDueAt, armWhenDue, noteNightSpot, noteStart } from './rules/arming.js';
import { noteIgnition, noteListedSpeed, noteOwnSpeed } from './rules/cutSafety.js';
import { watchDriving } from './rules/driving.js';
import { commandDueAt, noteRelay, reviewCommand } from './rules/engine.js';
import {
    awaitBacklog,
    BACKLOG_WAIT_MS,
    fenceDueAt,
    seeFixes,
    seeLateFixes,
    settleBy,
    tellCrossings,
} from './rules/geofences.js';
import { findTheft, noteTheftSilence, offerCut, ringsForTheft } from './rules/theft.js';
import { usableFixes } from './rules/usableFixes.js';
import { noteRest, noteSwitchOff, noteWhereabouts, watchSilence, whereaboutsDueAt } from './rules/whereabouts.js';
import { fixesAround } from './tracks.js';
import { isJump, weighFix, withMotion } from '../../shared/fixes.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../shared/time.js';

const JUMP_HELD_MS = 15 * SECOND_MS;
const LATE_NEWS_MS = 2 * DAY_MS;
const LONGEST_UPLOAD_MS = 5 * MINUTE_MS;

/** The newest fix as the tracker sent it, without any speed that the server worked out for it. */
const newestFixOf = ({ jump, position }) =>
    jump?.fix ?? (position?.derived ? { ...position, speedKmh: null } : position);

/** Finds all the usable fixes that were `reported`, and those `fixes` among them that are newer than any before. */
function takeFixes(vehicle, { positions, now }) {
    const previous = newestFixOf(vehicle);
    const { fixes: reported, clock, fault } = usableFixes(positions, vehicle.clock, now, previous);
    const fixes = reported.filter(({ at }, index) => at > (previous?.at ?? 0) && at !== reported[index - 1]?.at);
    const changes = { clock, found: { reported, fixes, previous } };
    if (fixes.length > 0) return { ...changes, setAside: null, lagMs: now - fixes.at(-1).at };
    return fault ? { ...changes, setAside: { since: now, ...vehicle.setAside, fault } } : changes;
}

function notePower(vehicle, { state, repeatsPowerLoss }) {
    if (state?.externalPower === undefined) return {};
    // A report that only repeats a known loss brings back a warning that the owner has cleared, but alerts nobody.
    const hasLostPower = !state.externalPower && !vehicle.powerLost && !repeatsPowerLoss;
    const events = hasLostPower && !ringsForTheft(vehicle) ? [{ type: 'trackerPowerLost' }] : [];
    return { powerLost: !state.externalPower, events, found: { hasLostPower } };
}

function movePin({ position, jump }, { fixes, now }) {
    if (fixes.length === 0) {
        return jump && now >= jump.believeAt ? { position: withMotion(position, jump.fix), jump: null } : {};
    }
    const start = { last: position, held: jump?.fix ?? null };
    const { last, held } = fixes.reduce((weighed, fix) => weighFix(weighed, fix, isJump), start);
    return { position: last, jump: held && { fix: held, believeAt: now + JUMP_HELD_MS } };
}

const settleFences = ({ geofences, lagMs }, { now }) => ({
    geofences: geofences.map((fence) => settleBy(fence, now - lagMs)),
});

const crossFences = ({ geofences, lagMs }, { previous, fixes, now }) => ({
    geofences: geofences.map((fence) => awaitBacklog(fence, seeFixes(fence, previous, fixes), { lagMs, now })),
});

/**
 * Notes the span of any fixes that arrived out of order, so that `crossFencesLate` can check them once all have come.
 * Many trackers come out of a dead zone with where they are now, and only then send the way there.
 */
function gatherLateFixes({ geofences, lateFixes }, { reported, previous, now }) {
    const late = reported.filter(({ at }) => at < previous?.at && now - at < LATE_NEWS_MS);
    if (late.length === 0 || geofences.length === 0) return {};
    const { from = Infinity, to = 0, since = now } = lateFixes ?? {};
    const dueAt = Math.min(now + BACKLOG_WAIT_MS, since + LONGEST_UPLOAD_MS);
    return { lateFixes: { from: Math.min(from, late[0].at), to: Math.max(to, late.at(-1).at), since, dueAt } };
}

async function crossFencesLate({ geofences, lateFixes, history }, { tx, device, now }) {
    if (!lateFixes || now < lateFixes.dueAt) return {};
    const fixes = await fixesAround(tx, device, lateFixes, history.unfiled);
    return { geofences: geofences.map((fence) => seeLateFixes(fence, fixes, lateFixes)), lateFixes: null };
}

function tellOfFences({ geofences }, { now }) {
    const results = geofences.map((fence) => tellCrossings(fence, now));
    return { geofences: results.map(({ fence }) => fence), events: results.flatMap(({ events }) => events) };
}

const reviewEngine = (vehicle, { now }) => ({ engine: reviewCommand(vehicle, now) });

const STEPS = [
    noteNightSpot,
    takeFixes,
    noteListedSpeed,
    noteOwnSpeed,
    noteStart,
    noteIgnition,
    noteSwitchOff,
    notePower,
    movePin,
    recordHistory,
    noteRest,
    crossFences,
    settleFences,
    gatherLateFixes,
    crossFencesLate,
    tellOfFences,
    watchDriving,
    watchSilence,
    noteWhereabouts,
    reviewEngine,
    noteRelay,
    findTheft,
    offerCut,
    noteTheftSilence,
    armWhenDue,
];

/**
 * Brings a vehicle up to the present, and gives it with its `events`. `positions` are as the tracker sent them, and
 * `state` is that of a fresh report. A timer brings neither. Anything else in the report is for the step that names it.
 * Only tracks and trips are read or written here.
 */
export async function runSteps(tx, device, before, heard) {
    const report = { positions: [], state: null, sensed: [], ...heard, tx, device, now: tx.now };
    const events = [];
    let vehicle = before;
    for (const step of STEPS) {
        const { events: raised = [], found, ...changes } = await step(vehicle, report);
        vehicle = { ...vehicle, ...changes };
        Object.assign(report, found);
        events.push(...raised);
    }
    return { vehicle, events };
}

/** When the steps must next run if no report comes. It is Infinity when nothing waits. */
export function vehicleDueAt(vehicle) {
    const deadlines = [
        vehicle.jump?.believeAt,
        vehicle.lateFixes?.dueAt,
        vehicle.silentAt,
        vehicle.history.endsAt,
        vehicle.theft?.silentAt,
        armingDueAt(vehicle),
        whereaboutsDueAt(vehicle),
        commandDueAt(vehicle.engine),
        ...vehicle.geofences.map((fence) => fenceDueAt(fence, vehicle.lagMs)),
    ];
    return Math.min(...deadlines.map((at) => at ?? Infinity));
}
