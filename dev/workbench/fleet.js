import { Router } from 'express';
import { z } from 'zod';

import { DEVICE_KINDS } from '../../functions/shared/devices.js';
import { phoneSchema } from '../../functions/shared/phone.js';
import { SIMULATORS } from '../devices/simulators.js';
import { URLS } from '../thisCopy.js';
import { ownerFor } from './owners.js';
import { drawLabel } from '../devices/label.js';

export const fleet = new Map();

const startSchema = z.looseObject({
    kind: z.enum(Object.keys(SIMULATORS)),
    name: z.string().optional(),
    place: z.string().optional(),
    ownerPhone: phoneSchema().optional(),
    // A benchmark puts a slow link in between.
    serverUrl: z.url({ hostname: /^127\.0\.0\.1$/ }).default(URLS.functions),
});

export async function startDevice(request) {
    const { ownerPhone, place, ...options } = startSchema.parse(request);
    const name = options.name || DEVICE_KINDS[options.kind].label;
    const device = new SIMULATORS[options.kind]({ ...options, name });
    await device.plugIn({ installed: Boolean(ownerPhone) });
    if (ownerPhone) {
        const owner = await ownerFor(ownerPhone);
        // It takes the server's id, so that one id serves the workbench and the app's routes.
        ({ deviceId: device.id } = await owner.call('devices.claim', { pairingCode: device.pairingCode, name, place }));
        await device.reportNow();
    }
    fleet.set(device.id, device);
    return { id: device.id, pairingCode: device.pairingCode };
}

function findDevice(request, response, next, id) {
    request.device = fleet.get(id);
    if (request.device) next();
    else response.status(404).json({ error: { message: 'There is no simulated device with that id.' } });
}

export const fleetRoutes = Router()
    .param('id', findDevice)
    .get('/', (_request, response) => response.json([...fleet.values()].map((device) => device.describe())))
    .post('/', async ({ body }, response) => response.json(await startDevice(body)))
    .get('/:id', ({ device }, response) => response.json(device.describe()))
    .get('/:id/label.svg', ({ device }, response) => response.type('svg').send(drawLabel(device)))
    .post('/:id', async ({ device, body }, response) => response.json(await device.change(body)))
    .delete('/:id', ({ device }, response) => {
        device.unplug();
        fleet.delete(device.id);
        response.json({});
    });
