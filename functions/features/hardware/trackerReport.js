/** Turns another maker's message into a report of our own protocol. */
import { readFlag, readNumber, readPercent, readText } from './values.js';
import { withLatestContact } from '../../records/deviceFamilies.js';
import { SECOND_MS } from '../../shared/time.js';
import { loadVehicle } from '../vehicles/records.js';
import { trueTime } from '../vehicles/rules/clock.js';

const CURRENT_MS = 10 * SECOND_MS;
// A tracker's own cell gives about 4 V, and a vehicle's battery over 6 V even while the engine cranks.
const VEHICLE_VOLTS = 6;
// SinoTrack never says that the power is back. This bit of its status does.
const SINOTRACK_POWER_BIT = 1 << 19;

// Traccar's alarms, by our names for them. Vibration is not one, because a passing lorry sets it off.
const TRIGGER_TYPES = new Map(Object.entries({ sos: 'sos', tow: 'towed', jamming: 'jammed' }));

const fixOf = ({ at, lat, lng, speedKmh, heading, valid, accuracy }) => ({
    at,
    speedKmh,
    lat: readNumber(lat),
    lng: readNumber(lng),
    heading: readNumber(heading),
    accuracyM: readNumber(accuracy),
    valid: readFlag(valid) !== false,
});

const alarmsIn = ({ attributes }) => readText(attributes.alarm).split(/\s*,\s*/);

/** True or false where the message shows whether the vehicle's supply reaches the tracker. The ignition does not. */
function supplyOf({ protocol, attributes: { power, charge, status, batteryLevel } }, alarms) {
    const isSinoTrackPowered = protocol === 'h02' && (readNumber(status) & SINOTRACK_POWER_BIT) > 0;
    const volts = readNumber(power);
    if (alarms.includes('powerRestored') || readFlag(charge) || volts >= VEHICLE_VOLTS || isSinoTrackPowered)
        return true;
    // Some trackers stop charging when their own cell is full.
    const isDraining = readFlag(charge) === false && readPercent(batteryLevel) !== 100;
    return isDraining || volts < VEHICLE_VOLTS ? false : undefined;
}

/**
 * Gives `externalPower` where the message proves a loss or a return, and the notes `poweredAt` and `powerCutAt`, which
 * keep a buffered message from undoing a later one. A tracker that was never seen powered may simply not measure it.
 * With a loss it gives `repeatsPowerLoss`, which is true if the power was already known to be lost and has not returned.
 */
function readPower(message, { poweredAt = null, powerCutAt = 0, isCut = false }, at) {
    const alarms = alarmsIn(message);
    const supply = supplyOf(message, alarms);
    // A spare phone stops charging whenever the engine does.
    const hasStopped = message.isWired && supply === false && poweredAt !== null && at >= poweredAt;
    if (alarms.includes('powerCut') || hasStopped) {
        const repeatsPowerLoss = !alarms.includes('powerCut') && isCut;
        return { externalPower: false, powerCutAt: Math.max(at, powerCutAt), isCut: true, repeatsPowerLoss };
    }
    const isBack = supply && at >= powerCutAt;
    return isBack ? { externalPower: true, poweredAt: Math.max(at, poweredAt), isCut: false } : {};
}

/** A repeat of a message has the same `stamp`, and so gives the same ids. */
function readTriggers(message, stamp, ageMs) {
    const types = [...new Set(alarmsIn(message))].flatMap((alarm) => TRIGGER_TYPES.get(alarm) ?? []);
    return types.map((type) => ({ id: `${type}-${stamp}`, type, ageMs }));
}

/** Gives `startedAt` if this is the first message to show the ignition on, and the notes by which the next is judged. */
function readStart({ attributes }, { wasIgnitionOn, ignitionReadAt = 0 }, at) {
    const isOn = readFlag(attributes.ignition);
    if (isOn === undefined || at < ignitionReadAt) return {};
    return { startedAt: isOn && wasIgnitionOn === false ? at : null, wasIgnitionOn: isOn, ignitionReadAt: at };
}

/** What an adapter needs to know of a tracker before it can read a message: its device, with the whole `vehicle`. */
export async function loadTracker(tx, device) {
    const [heard, vehicle] = await Promise.all([withLatestContact(tx, device), loadVehicle(tx, device)]);
    return { ...heard, vehicle };
}

/** Adds `news` to a report's state. It is said only once, so it counts even when a later message has overtaken it. */
export function withNews(report, lastReport, news) {
    const seq = Math.max(report.seq, (lastReport?.seq ?? 0) + 1);
    return { ...report, seq, state: { ...(seq === report.seq && report.state), ...news } };
}

/**
 * A `message` has the time that it was `madeAt`, its `fix` unless it is only a heartbeat, and its `attributes` as
 * Traccar names them. One that Traccar forwards also `isWired`, and has its `protocol` and when Traccar `heardAt` it.
 */
export function trackerReport(message, { lastReport, vehicle: { clock, adapterNotes } }, now) {
    const { heardAt, fix, attributes } = message;
    // Traccar dates a heartbeat by its own clock, and all else by the tracker's.
    const madeAt = message.madeAt === heardAt ? heardAt : trueTime(clock, message.madeAt, now);
    const at = madeAt < now ? madeAt : now;
    const { externalPower, repeatsPowerLoss, ...powerNotes } = readPower(message, adapterNotes, at);
    // A start that is too old to allow or refuse a cut must still ring an armed vehicle.
    const { startedAt, ...ignitionNotes } = readStart(message, adapterNotes, at);
    // A buffered "ignition off" would pass for the present, and allow a cut at speed.
    const isCurrent = Math.abs(now - madeAt) <= CURRENT_MS;
    const state = {
        batteryPct: readPercent(attributes.batteryLevel),
        externalPower,
        ...(isCurrent && { ignition: readFlag(attributes.ignition), engineCut: readFlag(attributes.blocked) }),
    };
    const report = {
        boot: 0,
        seq: Math.min(heardAt ?? (madeAt || 0), now),
        state,
        positions: fix ? [fixOf(fix)] : [],
        acks: [],
        // A wired tracker often dates an alarm by its last fix, which may be hours old, so that counts as new.
        triggers: readTriggers(message, heardAt ?? message.madeAt ?? now, heardAt ? 0 : now - at),
        startedAt,
        repeatsPowerLoss,
        adapterNotes: { ...powerNotes, ...ignitionNotes },
    };
    return externalPower === false ? withNews(report, lastReport, { externalPower }) : report;
}
