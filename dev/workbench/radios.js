import { Router } from 'express';
import { z } from 'zod';

import { fleet } from './fleet.js';
import { pairingCodeSchema } from '../../functions/shared/devices.js';

const EVERY_PHONE = '*';

const conditionSchema = z.object({
    phone: z.string().default(EVERY_PHONE),
    condition: z.enum(['working', 'bluetoothOff', 'bluetoothDenied', 'localNetworkDenied', 'outOfRange']),
});
const BLOCKS = { ble: ['bluetoothOff', 'bluetoothDenied'], softap: ['localNetworkDenied'] };

const conditions = new Map([[EVERY_PHONE, 'working']]);

/** `{ devices }` that a phone can reach in set-up mode, or the `{ failure }` that stops it. */
function inRange({ phone, transport }) {
    const condition = conditions.get(phone) ?? conditions.get(EVERY_PHONE);
    if (BLOCKS[transport].includes(condition)) return { failure: condition };
    const isWaiting = ({ powered, wifi }) => powered && wifi?.inSetUp && wifi.transport === transport;
    return { devices: condition === 'outOfRange' ? [] : [...fleet.values()].filter(isWaiting) };
}

function scan(request) {
    const { failure, devices } = inRange({ ...request, transport: 'ble' });
    return { failure, found: devices?.map(({ wifi: { name, rssi } }) => ({ name, rssi })) };
}

/** Opens a session with the code as proof of possession, and passes on the `network`, or lists those in range. */
function session({ name, pairingCode, network, ...request }) {
    const { failure, devices } = inRange(request);
    const named = devices?.filter(({ wifi }) => wifi.name === name);
    if (!named?.length) return { failure: failure ?? 'nothingFound' };
    const device = named.find((candidate) => pairingCodeSchema.parse(candidate.pairingCode) === pairingCode);
    if (!device) return { failure: 'wrongCode' };
    return network ? { failure: device.joinWifi(network) } : { found: device.wifi.scan() };
}

/** The air between a browser's stand-in radios and the simulated devices. */
export const radioRoutes = Router()
    .post('/scan', ({ body }, response) => response.json(scan(body)))
    .post('/session', ({ body }, response) => response.json(session(body)))
    .post('/condition', ({ body }, response) => {
        const { phone, condition } = conditionSchema.parse(body);
        conditions.set(phone, condition);
        response.json({});
    });
