import { tripsSlice, vehiclesSlice } from './slice.js';
import { engineStatus } from './utils/engineWords.js';
import { FAULTS, vehicleStatus, whereaboutsOf } from './utils/vehicleStatus.js';
import { isEngineCut } from '../../functions/shared/engine.js';
import { checkEach, concernsAbout, silenceOf } from '../devices/utils/concerns.js';

function whyUnlocated(vehicle) {
    const { state, fault } = whereaboutsOf(vehicle);
    if (fault) return `${FAULTS[fault].title}. ${FAULTS[fault].text}`;
    if (state === 'unheard') return 'The tracker cannot tell where it is. Park under open sky.';
    return 'The vehicle was moving when its tracker stopped sending positions. Check where it is.';
}

function checkVehicle(device, now) {
    const [position, engine] = [vehicleStatus(device, now), engineStatus(device)];
    const unlocated = device.online && position.tone === 'caution';
    return concernsAbout(device, {
        stolen: device.vehicle.theft?.isReported && {
            type: 'vehicleAtRisk',
            words: 'is reported stolen',
            detail: 'Send its link to the police. Do not go after it yourself.',
        },
        power: device.vehicle.powerLost && {
            type: 'vehicleAtRisk',
            words: 'is no longer powering its tracker',
            detail: 'The tracker may have been unplugged. Check the vehicle.',
        },
        silence: silenceOf(device, now, 'No alert can come if it moves. Check the tracker’s power and airtime.'),
        position: unlocated && {
            type: 'silent',
            words: device.vehicle.position ? 'has stopped sending its position' : 'has no position yet',
            detail: whyUnlocated(device.vehicle),
        },
        engine: engine.tone === 'caution' && {
            type: 'engineCut',
            needs: 'control',
            icon: 'engine-off-outline',
            words: isEngineCut(device) ? 'has its engine cut' : 'may have its engine cut',
            detail: engine.detail,
            remedy: 'Go to the engine controls',
            route: `/vehicle/${device.id}?tab=controls`,
        },
    });
}

export const vehicleConcerns = checkEach((device) => device.vehicle, checkVehicle);

export const vehiclesFeature = {
    slices: [
        { slice: tripsSlice, version: 1 },
        { slice: vehiclesSlice, version: 1 },
    ],
    concerns: vehicleConcerns,
};
