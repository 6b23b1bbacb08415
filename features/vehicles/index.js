import { tripsSlice, vehiclesSlice } from './slice.js';
import { vehicleConcerns } from './utils/concerns.js';

export const vehiclesFeature = {
    slices: [
        { slice: tripsSlice, version: 1 },
        { slice: vehiclesSlice, version: 1 },
    ],
    concerns: vehicleConcerns,
};
