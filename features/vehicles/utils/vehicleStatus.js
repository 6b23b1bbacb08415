import { ageInWords } from '../../../functions/shared/time.js';
import { connectionStatus } from '../../devices/utils/describe.js';

export function vehicleStatus(device, now) {
    const { position } = device.vehicle;
    if (!device.online) return connectionStatus(device, now);
    if (!position) return { tone: 'caution', words: 'No position yet' };
    const speed = position.speedKmh === null ? 'Seen' : `${Math.round(position.speedKmh)} km/h,`;
    return { tone: 'live', words: `${speed} ${ageInWords(position.at, now)}` };
}
