import { z } from 'zod';

import { advance } from './advance.js';
import { loadVehicle, vehiclePaths } from './records.js';
import { startCommand } from './rules/engine.js';
import { placeFence } from './rules/geofences.js';
import { requireVisibleDevice } from '../../records/devices.js';
import { Refusal } from '../../services/refusal.js';
import { drivingAlertsSchema } from '../../shared/driving.js';
import { takesCommand, tooFastWords } from '../../shared/engine.js';
import { idSchema } from '../../shared/fields.js';
import { geofenceSchema, MAX_GEOFENCES } from '../../shared/geofences.js';
import { devicePath } from '../../shared/paths.js';
import { callOffText, noteInActivity } from '../notifications/emit.js';

/** An action on one of the caller's trackers. `run` gets the input without its `deviceId`, the device and its vehicle. */
export const vehicleAction = ({ schema, run, ...traits }) => ({
    ...traits,
    schema: schema.safeExtend({ deviceId: idSchema }),
    reads: ({ deviceId: id }, ownerId) => [devicePath({ ownerId, id }), ...vehiclePaths({ ownerId, id })],
    async run(tx, { deviceId, ...input }, caller) {
        const device = await requireVisibleDevice(tx, caller, deviceId, ['tracker']);
        return run(tx, input, { device, vehicle: await loadVehicle(tx, device), caller });
    },
});

export const saveGeofence = vehicleAction({
    schema: geofenceSchema.extend({ id: idSchema }),
    async run(tx, drawn, { device, vehicle: { geofences, position } }) {
        const index = geofences.findIndex(({ id }) => id === drawn.id);
        if (index < 0 && geofences.length >= MAX_GEOFENCES) {
            const message = `A vehicle holds at most ${MAX_GEOFENCES} geofences. Delete one first.`;
            throw new Refusal('tooManyGeofences', message);
        }
        const fence = placeFence({ ...geofences[index], ...drawn }, position);
        const changes = { geofences: index < 0 ? [...geofences, fence] : geofences.with(index, fence) };
        await advance(tx, device, { changes });
    },
});

export const deleteGeofence = vehicleAction({
    schema: z.object({ id: idSchema }),
    repeatable: true,
    run: (tx, { id }, { device, vehicle }) =>
        advance(tx, device, { changes: { geofences: vehicle.geofences.filter((fence) => fence.id !== id) } }),
});

export const setDrivingAlerts = vehicleAction({
    schema: drivingAlertsSchema,
    run: (tx, drivingAlerts, { device }) => advance(tx, device, { changes: { drivingAlerts } }),
});

/**
 * Lets a person clear the warning, because some trackers never say that the power is back. If it is still off, the next
 * report that says so brings the warning back.
 */
export const clearPowerWarning = vehicleAction({
    schema: z.object({}),
    run: (tx, _input, { device }) => advance(tx, device, { changes: { powerLost: false } }),
});

/** The app sends this when it shows the warning, which spares everybody the text that would follow. */
export const seePowerWarning = vehicleAction({
    schema: z.object({}),
    repeatable: true,
    run: (tx, _input, { device }) => callOffText(tx, device, 'trackerPowerLost'),
});

export const commandEngine = vehicleAction({
    schema: z.object({ action: z.enum(['cut', 'restore']) }),
    async run(tx, { action }, { device, vehicle, caller }) {
        if (!takesCommand(device, action)) throw new Refusal('unsupported', 'This tracker has no engine control.');

        const engine = startCommand(vehicle, { id: caller.callId, action }, tx.now);
        const { id, status, reason, speedKmh } = engine.command;
        if (reason === 'tooFast') throw new Refusal(reason, `The cut was refused. ${tooFastWords(speedKmh)}`);
        await advance(tx, device, { changes: { engine } });
        await noteInActivity(tx, caller, device, 'engineCommanded', { action });
        return { id, status };
    },
});
