import { z } from 'zod';

import { advance } from './advance.js';
import { startCommand } from './rules/engine.js';
import { placeFence } from './rules/geofences.js';
import { Refusal } from '../../services/refusal.js';
import { takesCommand, tooFastWords } from '../../shared/engine.js';
import { idSchema } from '../../shared/fields.js';
import { geofenceSchema, MAX_GEOFENCES } from '../../shared/geofences.js';
import { ownDevice } from '../devices/records.js';

const ownTracker = (tx, caller, deviceId) => ownDevice(tx, caller, deviceId, ['tracker']);

const fenceIds = { deviceId: idSchema, id: idSchema };

export const saveGeofence = {
    schema: geofenceSchema.extend(fenceIds),
    async run(tx, { deviceId, ...drawn }, caller) {
        const device = await ownTracker(tx, caller, deviceId);
        const { geofences, position } = device.vehicle;
        const index = geofences.findIndex(({ id }) => id === drawn.id);
        if (index < 0 && geofences.length >= MAX_GEOFENCES) {
            const message = `A vehicle holds at most ${MAX_GEOFENCES} geofences. Delete one first.`;
            throw new Refusal('tooManyGeofences', message);
        }
        const fence = placeFence({ ...geofences[index], ...drawn }, position);
        const changes = { geofences: index < 0 ? [...geofences, fence] : geofences.with(index, fence) };
        await advance(tx, device, { changes });
    },
};

export const deleteGeofence = {
    schema: z.object(fenceIds),
    repeatable: true,
    async run(tx, { deviceId, id }, caller) {
        const device = await ownTracker(tx, caller, deviceId);
        const geofences = device.vehicle.geofences.filter((fence) => fence.id !== id);
        await advance(tx, device, { changes: { geofences } });
    },
};

export const commandEngine = {
    schema: z.object({ deviceId: idSchema, action: z.enum(['cut', 'restore']) }),
    async run(tx, { deviceId, action }, caller) {
        const device = await ownTracker(tx, caller, deviceId);
        if (!takesCommand(device, action)) throw new Refusal('unsupported', 'This tracker has no engine control.');

        const engine = startCommand(device.vehicle, { id: caller.callId, action }, tx.now);
        const { id, status, reason, speedKmh } = engine.command;
        if (reason === 'tooFast') throw new Refusal(reason, `Refused. ${tooFastWords(speedKmh)}`);
        await advance(tx, device, { changes: { engine } });
        return { id, status };
    },
};
