import { engineStatus } from './engineWords.js';
import { vehicleStatus } from './vehicleStatus.js';
import { checkEach, concernsAbout, silenceOf } from '../../devices/utils/concerns.js';

function checkVehicle(device, now) {
    const [position, engine] = [vehicleStatus(device, now), engineStatus(device)];
    const unlocated = device.online && position.tone === 'caution';
    return concernsAbout(device, {
        power: device.vehicle.powerLost && {
            type: 'vehicleAtRisk',
            words: 'Tracker lost power',
            detail: 'It may have been unplugged. Check the vehicle.',
        },
        silence: silenceOf(device, now, 'No alert can come if it moves. Check the tracker’s power and airtime.'),
        position: unlocated && {
            type: 'silent',
            words: position.words,
            detail: 'The tracker cannot tell where it is. Park under open sky.',
        },
        engine: engine.tone === 'caution' && {
            type: 'engineCut',
            icon: 'engine-off-outline',
            words: engine.words,
            detail: engine.detail,
            remedy: 'Go to the engine controls',
            route: `/vehicle/${device.id}?tab=controls`,
        },
    });
}

export const vehicleConcerns = checkEach((device) => device.vehicle, checkVehicle);
