import { nightEndsAt, tellOfTheftSign, theftPaths } from './alarms.js';
import { dispatchCommand } from './engineLink.js';
import { latestContact, loadVehicle, restartReports, saveVehicle, skipDeviceWriteIfRoutine } from './records.js';
import { followNight, isArmed } from './rules/arming.js';
import { runSteps, vehicleDueAt } from './steps.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { findDevice, scheduleForDevice, silentAt } from '../../records/devices.js';
import { takesCommand } from '../../shared/engine.js';
import { MINUTE_MS } from '../../shared/time.js';
import { emit } from '../notifications/emit.js';

export const DUE_TASK = 'vehicles.due';

// A crossing or an engine command falls due this soon. The end of a trip does not, and can wait behind other upkeep.
const URGENT_WITHIN_MS = 2 * MINUTE_MS;
// Well before the end of a trip would count as urgent, so that its timer stays out of the alarms' queue.
const ALWAYS_TIMED_WITHIN_MS = 2 * URGENT_WITHIN_MS;

/** During a theft no deadline can wait, and nor can the end of a trip that will arm the vehicle. */
const isAlwaysUrgent = (vehicle) =>
    vehicle.theft !== null || ((vehicle.armedByHand || vehicle.isNight) && !isArmed(vehicle));

/** By this time a tracker that is online will have either reported or been found silent. */
async function nextLookAt(tx, device) {
    // In the middle of a report, the device has been heard later than its stored contact says.
    const lastSeenAt = Math.max(device.lastSeenAt, (await latestContact(tx, device))?.lastSeenAt ?? 0);
    return device.online ? silentAt({ ...device, lastSeenAt }) : Infinity;
}

/**
 * One timer serves all of a vehicle's deadlines. It is only ever moved earlier, so a routine report writes none. Each
 * fix pushes back the end of a trip, so that gets no timer while the vehicle is sure to be looked at again before it.
 */
async function setTimer(tx, device, before, vehicle) {
    const at = vehicleDueAt(vehicle);
    const isSoon = at - tx.now <= URGENT_WITHIN_MS;
    // An earlier timer may be in an upkeep queue, which runs late in a wide power cut.
    const mayBeInWrongQueue =
        (isSoon && vehicle.timerAt < tx.now) || (isAlwaysUrgent(vehicle) && !isAlwaysUrgent(before));
    if (at >= ((!mayBeInWrongQueue && vehicle.timerAt) || Infinity)) return vehicle.timerAt;
    const upkeep = !isSoon && !isAlwaysUrgent(vehicle);
    const canWait = upkeep && at > Math.max(tx.now + ALWAYS_TIMED_WITHIN_MS, await nextLookAt(tx, device));
    if (canWait) return vehicle.timerAt;
    scheduleForDevice(tx, device, { type: DUE_TASK, at, upkeep });
    return at;
}

const isTheftSign = ({ type }) => type === 'theftSign';

function asIfUnarmed(event) {
    if (!isTheftSign(event)) return event;
    return event.data.trigger === 'powerLost' ? { type: 'trackerPowerLost' } : [];
}

/** Takes back a theft that began only because the timer which ends Night is late. */
async function unlessNightIsOver(tx, device, before, { vehicle, events }) {
    const restsOnNight = vehicle.theft && !before.theft && vehicle.isNight && !vehicle.armedByHand;
    if (!restsOnNight || vehicle.theft.since < (await nightEndsAt(tx, device))) return { vehicle, events };
    return {
        vehicle: { ...vehicle, ...followNight(vehicle, false, tx.now), armedPeriod: null, theft: null },
        events: events.flatMap(asIfUnarmed),
    };
}

/** A guess, from the fixes as they were sent. It decides only what is read early, along with the vehicle's track. */
const looksLikeTheft = (vehicle, { state, positions }) =>
    isArmed(vehicle) && !vehicle.theft && (state?.ignition || positions?.some((fix) => fix?.speedKmh > 0));

/** The one way in which a vehicle changes: takes `changes`, runs the steps, stores the result and tells its events. */
export async function advance(tx, device, { changes, ...report }) {
    const before = await loadVehicle(tx, device);
    const changed = { ...before, ...changes };
    const [outcome] = await Promise.all([
        runSteps(tx, device, changed, { ...report, canCut: takesCommand(device, 'cut') }),
        ...(looksLikeTheft(changed, report) ? theftPaths(device).map((path) => tx.peek(path)) : []),
    ]);
    const { vehicle: stepped, events } = await unlessNightIsOver(tx, device, changed, outcome);
    const engine = dispatchCommand(tx, device, before.engine, stepped.engine);
    const vehicle = { ...stepped, engine, timerAt: await setTimer(tx, device, before, stepped) };

    const saved = saveVehicle(tx, device, vehicle);
    for (const event of events) {
        if (isTheftSign(event)) await tellOfTheftSign(tx, saved, event.data);
        else await emit(tx, saved, event.type, { seenAt: vehicle.position?.at ?? null, ...event.data });
    }
    await callFamilies(tx, saved, 'onVehicleChange', vehicle);
}

/** A tracker that has gone offline is not looked at again, so a deadline that was left to wait now needs its timer. */
export async function onOffline(tx, device) {
    const vehicle = await loadVehicle(tx, device);
    restartReports(tx, device);
    if (vehicleDueAt(vehicle) < (vehicle.timerAt ?? Infinity)) await advance(tx, device, {});
}

export async function onDue(tx, ids) {
    const device = await findDevice(tx, ids);
    if (!device) return;
    await advance(tx, device, { changes: { timerAt: null } });
    skipDeviceWriteIfRoutine(tx, device);
}
