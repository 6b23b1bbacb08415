import { readFlag, readNumber, readPercent, readText } from './values.js';
import { SECOND_MS } from '../../shared/time.js';

const CURRENT_MS = 10 * SECOND_MS;
// A phone that has lost the sky guesses from masts, which would carry a parked car out of its geofence.
const POOR_FIX_M = 100;

const fixOf = ({ at, lat, lng, speedKmh, heading, valid, accuracy }) => ({
    at,
    speedKmh,
    lat: readNumber(lat),
    lng: readNumber(lng),
    heading: readNumber(heading),
    valid: readFlag(valid) !== false && !(readNumber(accuracy) > POOR_FIX_M),
});

const stateOf = ({ ignition, blocked, charge, batteryLevel }, alarms) => ({
    batteryPct: readPercent(batteryLevel),
    ignition: readFlag(ignition),
    engineCut: readFlag(blocked),
    // "Not charging" is no loss: the battery may be full, or the socket off with the engine.
    externalPower: alarms.includes('powerRestored') || (readFlag(charge) ?? readFlag(ignition)) || undefined,
});

/** Adds `news` to a report's state. It is said only once, so it counts even when a later message has overtaken it. */
export function withNews(report, lastReport, news) {
    const seq = Math.max(report.seq, (lastReport?.seq ?? 0) + 1);
    return { ...report, seq, state: { ...(seq === report.seq && report.state), ...news } };
}

/**
 * Makes our report from a tracker's message: when it was `madeAt`, its place in the sender's `order`, its `fix`, and
 * its `attributes` as Traccar names them.
 */
export function trackerReport({ madeAt, order = madeAt, fix, attributes }, lastReport, now) {
    const alarms = readText(attributes.alarm).split(',');
    const { ignition, engineCut, ...lasting } = stateOf(attributes, alarms);
    // A buffered "ignition off" would pass for the present, and allow a cut at speed.
    const state = Math.abs(now - madeAt) <= CURRENT_MS ? { ...lasting, ignition, engineCut } : lasting;
    const report = { boot: 0, seq: Math.min(order ?? 0, now), state, positions: [fixOf(fix)], acks: [] };
    return alarms.includes('powerCut') ? withNews(report, lastReport, { externalPower: false }) : report;
}
