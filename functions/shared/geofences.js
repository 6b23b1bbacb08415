import { z } from 'zod';

import { latSchema, lngSchema, nameSchema } from './fields.js';
import { distanceM } from './geo.js';

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 50000;
export const MAX_GEOFENCES = 30;

// A wider geofence is a district or a city, not somewhere that a car is parked at.
const WIDEST_PLACE_M = 2000;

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

export const isInside = (fence, point) => distanceM(point, fence) <= fence.radiusM;

/** What the owner calls `point`: `{ id, name, isArea }` for the smallest geofence round it, or null if there is none. */
export function placeAt(geofences, point) {
    const [fence] = geofences.filter((each) => isInside(each, point)).sort((one, other) => one.radiusM - other.radiusM);
    return fence ? { id: fence.id, name: fence.name, isArea: fence.radiusM > WIDEST_PLACE_M } : null;
}
