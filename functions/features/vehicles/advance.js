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

// A deadline that is this close, as for a geofence crossing or an engine command, gets a timer in the urgent queue. A
// later one, as for the end of a trip, gets one in an upkeep queue.
const URGENT_WITHIN_MS = 2 * MINUTE_MS;
// A deadline that is this close always gets its timer. Left any longer, it would be urgent and crowd the alarms' queue.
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

/**
 * Cancels a new theft if only Night had armed the vehicle and Night should already have ended. That happens when the
 * schedule's timer is late, and somebody drives off in the morning.
 */
async function unlessNightIsOver(tx, device, before, { vehicle, events }) {
    const restsOnNight = vehicle.theft && !before.theft && vehicle.isNight && !vehicle.armedByHand;
    if (!restsOnNight || vehicle.theft.since < (await nightEndsAt(tx, device))) return { vehicle, events };
    return {
        vehicle: { ...vehicle, ...followNight(vehicle, false, tx.now), armedPeriod: null, theft: null },
        events: events.flatMap(asIfUnarmed),
    };
}

/**
 * Guesses whether this report will begin a theft, so that what a theft needs can be read early. A wrong guess changes
 * only how fast the alarm rings.
 */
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

/** Sets the timer that `setTimer` may have put off in the hope of another report, since none is coming now. */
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
