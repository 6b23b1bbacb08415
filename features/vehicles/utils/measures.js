import { lengthInWords } from '../../../functions/shared/geo.js';
import { MINUTE_MS, spanInWords } from '../../../functions/shared/time.js';

export function distanceWords(km) {
    const metres = Math.round(km * 100) * 10;
    return metres < 1000 ? `${metres} m` : `${km.toFixed(km < 100 ? 1 : 0)} km`;
}

/** To the metre, since the owner typed it. */
export const radiusWords = (metres) => lengthInWords(metres, 3);

export const durationWords = (spanMs) => spanInWords(Math.max(1, Math.round(spanMs / MINUTE_MS)) * MINUTE_MS);
