import { silenceAdvice, TAMPER_ADVICE } from './utils/sensorStatus.js';
import { checkEach, concernsAbout, silenceOf } from '../devices/utils/concerns.js';

const check = (device, now) =>
    concernsAbout(device, {
        silence: device.sensor && silenceOf(device, now, silenceAdvice(device)),
        tampered: device.tampered && { type: 'doorAtRisk', words: 'has been tampered with', detail: TAMPER_ADVICE },
    });

// A device of any kind can be tampered with.
export const sensorsFeature = { concerns: checkEach(({ sensor, tampered }) => sensor || tampered, check) };
