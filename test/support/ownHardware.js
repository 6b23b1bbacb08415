import { MOCK_TRACKER } from '../../dev/hardware/mockTraccar.js';
import { URLS } from '../../dev/thisCopy.js';
import { devicePath } from '../../functions/shared/paths.js';

const traccarTime = (at) => new Date(at).toISOString().replace('Z', '+00:00');

const statusOf = async (...request) => (await fetch(...request)).status;

export const sendJson = (address, body) =>
    statusOf(address, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) });

export const sendQuery = (address, parameters = {}) => statusOf(`${address}?${new URLSearchParams(parameters)}`);

export const sendForm = (address, fields) => statusOf(address, { method: 'POST', body: new URLSearchParams(fields) });

export const osmandFields = ({ at, lat, lng, speedKmh, heading }) => ({
    id: '123456',
    lat,
    lon: lng,
    timestamp: Math.floor(at / 1000),
    accuracy: 8,
    speed: speedKmh / 1.852,
    bearing: heading,
    batt: 80,
    charge: true,
});

export const osmandJson = ({ at, lat, lng, speedKmh, heading }) => ({
    device_id: '123456',
    location: {
        timestamp: new Date(at).toISOString(),
        coords: { latitude: lat, longitude: lng, accuracy: 8, speed: speedKmh / 3.6, heading },
        battery: { level: 0.8, is_charging: true },
    },
});

/** What Traccar posts for a fix that it `heardAt` some time. A heartbeat or a reply is `madeAt` then too. */
export function forwarded(fix, { heardAt = fix.at, madeAt = fix.at, attributes = {}, device = MOCK_TRACKER } = {}) {
    const position = {
        id: 0,
        deviceId: device.id,
        protocol: 'gt06',
        valid: true,
        accuracy: 0,
        attributes,
        serverTime: traccarTime(heardAt),
        deviceTime: traccarTime(madeAt),
        fixTime: traccarTime(fix.at),
        latitude: fix.lat,
        longitude: fix.lng,
        speed: fix.speedKmh / 1.852,
        course: fix.heading ?? 0,
    };
    return { position, device };
}

/** Adds one of `OWN_HARDWARE` to `owner`'s account, on the functions at `url`. */
export async function addOwn(owner, hardware, { url = URLS.functions, callId } = {}) {
    const details = { hardware, name: 'Corolla', uniqueId: MOCK_TRACKER.uniqueId };
    const { deviceId, address } = await owner.call('hardware.add', details, callId);
    return {
        deviceId,
        address: address.replace(URLS.functions, url),
        path: devicePath({ ownerId: owner.uid, id: deviceId }),
    };
}
