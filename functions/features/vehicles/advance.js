import { recordCommand } from './commandLog.js';
import { dispatchCommand } from './engineLink.js';
import { historyDueAt, recordHistory } from './history.js';
import { advanceVehicle, vehicleDueAt } from './rules/steps.js';
import { callFamilies } from '../devices/families.js';
import { findDevice, scheduleForDevice, updateDevice } from '../devices/records.js';
import { emit } from '../notifications/emit.js';

export const DUE_TASK = 'vehicles.due';

const EVENT_OF_ALERT = {
    enter: 'geofenceEntry',
    exit: 'geofenceExit',
    silent: 'trackerSilent',
    powerLost: 'trackerPowerLost',
};

/** One timer serves all of a vehicle's deadlines. It is only ever moved earlier, so a routine report writes none. */
function armTimer(tx, device, vehicle) {
    const at = Math.min(vehicleDueAt(vehicle), historyDueAt(vehicle.history));
    if (at >= (vehicle.timerAt ?? Infinity)) return vehicle.timerAt;
    scheduleForDevice(tx, device, { type: DUE_TASK, at });
    return at;
}

/** The one way in which a vehicle changes: takes `changes`, runs the rules, stores the result and sends its alerts. */
export async function advance(tx, device, { changes, fixes = [], state }) {
    const { state: advanced, effects } = advanceVehicle({ ...device.vehicle, ...changes }, { fixes, state }, tx.now);
    const history = await recordHistory(tx, device, fixes);
    const vehicle = { ...advanced, history, engine: dispatchCommand(tx, device, advanced.engine) };
    recordCommand(tx, device, vehicle.engine.command);

    const updated = updateDevice(tx, device, { vehicle: { ...vehicle, timerAt: armTimer(tx, device, vehicle) } });
    for (const { type, ...data } of effects) {
        await emit(tx, updated, EVENT_OF_ALERT[type], { ...data, seenAt: vehicle.position?.at ?? null });
    }
    await callFamilies(tx, updated, 'onVehicleChange');
}

export async function onDue(tx, ids) {
    const device = await findDevice(tx, ids);
    if (device) await advance(tx, device, { changes: { timerAt: null } });
}
