import { lengthInWords } from '../../../functions/shared/geo.js';
import { MINUTE_MS, spanInWords } from '../../../functions/shared/time.js';

export const distanceWords = (km) => lengthInWords(Math.round(km * 100) * 10, km < 100 ? 1 : 0);

/** To the metre, since the owner typed it. */
export const radiusWords = (metres) => lengthInWords(metres, 3);

export const durationWords = (spanMs) => spanInWords(Math.max(1, Math.round(spanMs / MINUTE_MS)) * MINUTE_MS);
