import { tripsSlice } from './slice.js';

export const vehiclesFeature = { slices: [{ slice: tripsSlice, version: 1 }] };
