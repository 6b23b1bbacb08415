import { dispatchCommand } from './engineLink.js';
import { loadVehicle, saveVehicle } from './records.js';
import { runSteps, vehicleDueAt } from './steps.js';
import { MINUTE_MS } from '../../shared/time.js';
import { callFamilies } from '../devices/families.js';
import { findDevice, scheduleForDevice } from '../devices/records.js';
import { emit } from '../notifications/emit.js';

export const DUE_TASK = 'vehicles.due';

// A crossing or an engine command falls due this soon. The end of a trip does not, and can wait behind other upkeep.
const URGENT_WITHIN_MS = 2 * MINUTE_MS;

/** One timer serves all of a vehicle's deadlines. It is only ever moved earlier, so a routine report writes none. */
function armTimer(tx, device, vehicle) {
    const at = vehicleDueAt(vehicle);
    if (at >= (vehicle.timerAt ?? Infinity)) return vehicle.timerAt;
    scheduleForDevice(tx, device, { type: DUE_TASK, at, upkeep: at - tx.now > URGENT_WITHIN_MS });
    return at;
}

/** The one way in which a vehicle changes: takes `changes`, runs the steps, stores the result and emits its events. */
export async function advance(tx, device, { changes, ...report }) {
    const before = await loadVehicle(tx, device);
    const { vehicle: stepped, events } = await runSteps(tx, device, { ...before, ...changes }, report);
    const engine = dispatchCommand(tx, device, before.engine, stepped.engine);
    const vehicle = { ...stepped, engine, timerAt: armTimer(tx, device, stepped) };

    const saved = saveVehicle(tx, device, vehicle);
    for (const { type, data } of events) await emit(tx, saved, type, { seenAt: vehicle.position?.at ?? null, ...data });
    await callFamilies(tx, saved, 'onVehicleChange', vehicle);
}

export async function onDue(tx, ids) {
    const device = await findDevice(tx, ids);
    if (device) await advance(tx, device, { changes: { timerAt: null } });
}
