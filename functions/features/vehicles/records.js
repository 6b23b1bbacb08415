/**
 * A vehicle is stored in three documents, because Firestore sends a listener the whole of any document that changes.
 *
 * - `vehicle/live` changes with every report, and only the vehicle's own screen listens to it. It also holds the
 *   deadline for the next report (see `devices/silence.js`), and `heldUntil`, when the latest held sync runs out.
 * - `vehicle/limits` holds the geofences, the driving alerts and all else that seldom changes.
 * - The device's `vehicle` field is a copy of the little that Home shows. A routine report leaves it alone.
 *
 * Staff may not read the first two, which tell where it has been. So a vehicle that is shown to staff has a fourth
 * document, `vehicle/position`, which says only where it is now.
 */
import { isDeepStrictEqual } from 'node:util';

import { NO_HISTORY } from './history.js';
import { armingShown, UNARMED } from './rules/arming.js';
import { TRUE_CLOCK } from './rules/clock.js';
import { NO_SPEED_KNOWN } from './rules/cutSafety.js';
import { UNTOUCHED_ENGINE } from './rules/engine.js';
import { fenceFromFormat1 } from './rules/geofences.js';
import { updateDevice } from '../../records/devices.js';
import { NO_DRIVING_ALERTS } from '../../shared/driving.js';
import { maySee } from '../../shared/homes.js';
import { devicePath, vehiclePath } from '../../shared/paths.js';
import { MINUTE_MS, SECOND_MS } from '../../shared/time.js';
import { removed } from '../devices/credentials.js';

export const NEW_VEHICLE = {
    // The newest fix that is believed, and a `jump` that waits for a second opinion, as `{ fix, believeAt }`.
    position: null,
    jump: null,
    // How old the newest fix was when it arrived.
    lagMs: 0,
    clock: TRUE_CLOCK,
    // `{ fault, since }` while every fix is being set aside.
    setAside: null,
    // `{ from, to, since, dueAt }` while fixes that came out of order wait to be checked against the geofences.
    lateFixes: null,
    ...NO_SPEED_KNOWN,
    powerLost: false,
    engine: UNTOUCHED_ENGINE,
    history: NO_HISTORY,
    // These six are described in `rules/whereabouts.js`.
    whereabouts: { state: 'unheard', since: null, place: null, fault: null },
    rest: null,
    elsewhere: null,
    switchedOff: false,
    silentAt: null,
    wentSilent: false,
    geofences: [],
    drivingAlerts: NO_DRIVING_ALERTS,
    drivingTold: [],
    ...UNARMED,
    // See `newTheft` in `rules/theft.js`.
    theft: null,
    // The `{ plate, make, colour, phone }` that it was last reported stolen with.
    description: null,
    // What an adapter in `hardware/` needs to remember from one report to the next.
    adapterNotes: {},
    // When the vehicle's one timer is set for.
    timerAt: null,
};

// What every report changes on a device. While the device's document is left alone, `live.contact` has the latest.
const CONTACT_FIELDS = ['lastSeenAt', 'lastReport', 'holdCount', 'pace'];
// How often the position is copied to the device even when there is no other news. That copy is all that a phone has if
// it goes offline before the vehicle's screen is opened.
const REFRESH_MS = { driving: 4 * MINUTE_MS, atRest: 10 * MINUTE_MS };

const livePath = (device) => vehiclePath(device, 'live');
const limitsPath = (device) => vehiclePath(device, 'limits');

export const LIVE_DOCUMENTS = { collection: 'vehicle', pathOf: livePath };

export const vehiclePaths = (device) => [livePath(device), limitsPath(device)];

/** Format 1 kept everything in the device's `vehicle` field. The first change to such a vehicle moves it. */
function fromFormat1({ geofences, history, ...vehicle }) {
    const { logbook, underway, timedOut } = history;
    const { lat, lng, at } = vehicle.position ?? {};
    return {
        ...vehicle,
        geofences: geofences.map((fence) => fenceFromFormat1(fence, at)),
        history: { ...NO_HISTORY, logbook, underway, timedOut },
        rest: vehicle.position && { lat, lng, at },
    };
}

/** A field that was added after the vehicle was stored has its value from `NEW_VEHICLE`. */
export async function loadVehicle(tx, device) {
    const [live, limits] = await Promise.all(vehiclePaths(device).map((path) => tx.get(path)));
    if (!live && !device.vehicle.history) throw removed();
    if (!live) return { ...NEW_VEHICLE, ...fromFormat1(device.vehicle) };
    const { id, deviceId, ...chosen } = limits;
    const { position, underway, unfiled, reportGapMs, setAside } = live;
    const memory = JSON.parse(live.memory);
    const history = { ...memory.history, underway, unfiled, reportGapMs };
    return { ...NEW_VEHICLE, ...memory, ...chosen, position, setAside, history };
}

/** Stores a vehicle whose documents `tx` has read, and gives its device. */
export function saveVehicle(tx, device, vehicle) {
    const { geofences, drivingAlerts, drivingTold, nightSpots, description, ...changing } = vehicle;
    const { position, setAside, ...memory } = changing;
    const { underway, unfiled, reportGapMs, ...history } = vehicle.history;
    const { whereabouts, powerLost, engine, clock } = vehicle;
    const clockError =
        clock.aheadMs || clock.rolledOver ? { aheadMs: clock.aheadMs, rolledOver: clock.rolledOver } : null;
    const present = { deviceId: device.id, position, reportGapMs, setAside, clockError };
    if (maySee('staff', device)) tx.set(vehiclePath(device, 'position'), { id: 'position', ...present });
    tx.update(livePath(device), {
        id: 'live',
        ...present,
        underway,
        unfiled,
        // The rules' working state. As one text it costs a phone a third of what it would as fields.
        memory: JSON.stringify({ ...memory, history }),
    });
    // The commit need not check the limits, because every change to them writes the live document too.
    tx.serialiseOn(livePath(device));
    const limits = { geofences, drivingAlerts, drivingTold, nightSpots, description };
    tx.set(limitsPath(device), { id: 'limits', deviceId: device.id, ...limits });
    tx.skipCheck(limitsPath(device));
    const theft = vehicle.theft && { since: vehicle.theft.since, isReported: vehicle.theft.isReported };
    const shown = { whereabouts, position, powerLost, engine, arming: armingShown(vehicle), theft };
    return updateDevice(tx, device, { vehicle: shown });
}

export function createVehicle(tx, device, fields) {
    tx.set(livePath(device), {});
    saveVehicle(tx, device, { ...NEW_VEHICLE, ...fields });
}

/**
 * Deletes the live document together with the device, so that a report which is being handled fails at its commit. A
 * routine report's commit checks only the live document, and would not notice that the device had gone.
 */
export const forgetVehicle = (tx, device) => tx.delete(livePath(device));

/**
 * Touches the live document, so that a report which is being handled runs again and sees that its tracker has been
 * marked offline.
 */
export function restartReports(tx, device) {
    if (tx.current(livePath(device))) tx.serialiseOn(livePath(device));
}

export async function latestContact(tx, device) {
    return (await tx.get(livePath(device)))?.contact;
}

/** The device, less what changes with every fix. */
function newsOf({ vehicle: { position, ...vehicle }, ...device }) {
    return {
        ...Object.fromEntries(Object.entries(device).filter(([name]) => !CONTACT_FIELDS.includes(name))),
        vehicle,
        boot: device.lastReport?.boot,
    };
}

/** Puts the device back as it was `before`, unless something has changed that Home shows. */
export function skipDeviceWriteIfRoutine(tx, before) {
    if (!isDeepStrictEqual(newsOf(tx.current(devicePath(before))), newsOf(before))) return;
    tx.set(devicePath(before), before);
    // The commit checks the device only if a message is being sent, since the device says who may receive it.
    if (tx.tries.length === 0) tx.skipCheck(devicePath(before));
}

/** Keeps what a report has changed on the device in the live document, so that the device need seldom be written. */
export function keepContact(tx, device, before, { waitSec }) {
    const contact = Object.fromEntries(Object.entries(device).filter(([name]) => CONTACT_FIELDS.includes(name)));
    // An earlier held sync ends only when it sees the device's new `holdCount`, so the device must then be written.
    const replacesHold = waitSec > 0 && tx.now < tx.current(livePath(device)).heldUntil;
    tx.update(livePath(device), { contact, ...(waitSec > 0 && { heldUntil: tx.now + waitSec * SECOND_MS }) });
    const refreshMs = device.vehicle.whereabouts.state === 'driving' ? REFRESH_MS.driving : REFRESH_MS.atRest;
    if (tx.now - before.lastSeenAt < refreshMs && !replacesHold) skipDeviceWriteIfRoutine(tx, before);
}
