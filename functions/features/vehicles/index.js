import { z } from 'zod';

import { latSchema, lngSchema, timeSchema } from '../../shared/fields.js';
import { updateDevice } from '../devices/records.js';

const MAX_FIXES = 1000;

const fixSchema = z.object({
    at: timeSchema,
    lat: latSchema,
    lng: lngSchema,
    speedKmh: z.number().nullable().default(null),
    heading: z.number().nullable().default(null),
});

const isPlace = ({ lat, lng }) => lat !== 0 || lng !== 0;
const newer = (known, fix) => (known?.at >= fix.at ? known : fix);

export const vehicles = {
    deviceFamily: {
        kinds: ['tracker'],
        reportFields: { positions: z.array(fixSchema).max(MAX_FIXES).default([]) },
        onClaim: (tx, device) => updateDevice(tx, device, { vehicle: { position: null } }),
        onReport(tx, device, { positions }) {
            const position = positions.filter(isPlace).reduce(newer, device.vehicle.position);
            updateDevice(tx, device, { vehicle: { position } });
        },
    },
};
