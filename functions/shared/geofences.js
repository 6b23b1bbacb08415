import { z } from 'zod';

import { latSchema, lngSchema, nameSchema } from './fields.js';

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 50000;
export const MAX_GEOFENCES = 30;

const RADIUS_RANGE = 'Enter a radius from 100 m to 50 km (50,000 m).';

/** Reads "1500", "1,500 m" and "1.5 km" alike. NaN for anything else. */
export function readMetres(typed) {
    const plain = typed.replace(/\s|,(?=\d{3}(?!\d))/g, '').replace(',', '.');
    const [, number, kilo] = /^(\d*\.?\d+)(?:(k)?m)?$/i.exec(plain) ?? [];
    return Math.round(Number(number) * (kilo ? 1000 : 1));
}

export const radiusSchema = z.preprocess(
    (radius) => (typeof radius === 'string' ? readMetres(radius) : radius),
    z.int(RADIUS_RANGE).min(MIN_RADIUS_M, RADIUS_RANGE).max(MAX_RADIUS_M, RADIUS_RANGE),
);

const placed = (schema) => z.number('Tap the map to place the centre.').pipe(schema);

export const geofenceSchema = z.object({
    name: nameSchema,
    lat: placed(latSchema),
    lng: placed(lngSchema),
    radiusM: radiusSchema,
    onEnter: z.boolean(),
    onExit: z.boolean(),
});
