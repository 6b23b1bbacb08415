import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

export const compassPoint = (heading) => COMPASS[Math.round(heading / 45) % COMPASS.length];

export function distanceWords(km) {
    const metres = Math.round(km * 100) * 10;
    return metres < 1000 ? `${metres} m` : `${km.toFixed(km < 100 ? 1 : 0)} km`;
}

export const radiusWords = (metres) => (metres < 1000 ? `${metres} m` : `${metres / 1000} km`);

export function durationWords(spanMs) {
    const wholeMs = Math.max(1, Math.round(spanMs / MINUTE_MS)) * MINUTE_MS;
    const [hours, minutes] = [Math.floor(wholeMs / HOUR_MS), (wholeMs % HOUR_MS) / MINUTE_MS];
    return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
