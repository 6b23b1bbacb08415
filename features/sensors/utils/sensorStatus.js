import { lagosMoment, MINUTE_MS } from '../../../functions/shared/time.js';
import { connectionStatus, whatToCheck } from '../../devices/utils/describe.js';

/** The `headline`, where there is one, heads the sensor's screen, which shows the times separately. */
export function sensorStatus(device, now) {
    const { kind, online, tampered, sensor } = device;
    if (!online)
        return { ...connectionStatus(device, now), headline: kind === 'siren' ? 'Cannot sound' : 'Not watching' };
    if (sensor.sounding) return { tone: 'alarm', words: 'Sounding' };
    if (tampered) return { tone: 'caution', words: 'Tampered with' };
    if (kind === 'siren') return { tone: 'safe', words: 'Ready' };
    if (kind === 'doorSensor')
        return sensor.open ? { tone: 'accent', words: 'Open' } : { tone: 'safe', words: 'Closed' };

    const [lastAt] = sensor.recent;
    if (now - lastAt < MINUTE_MS) return { tone: 'accent', words: 'Movement just now' };
    const headline = 'No movement';
    return { tone: 'safe', headline, words: lastAt ? `Last movement ${lagosMoment(lastAt, now)}` : headline };
}

export const silenceAdvice = (device) =>
    `${device.kind === 'siren' ? 'It will not sound in an alarm.' : 'A break-in there will not reach your phone.'} ${whatToCheck(device)}`;

export const TAMPER_ADVICE = 'Its cover is open, or it has come off its mount. Look at it, and fix it back in place.';
