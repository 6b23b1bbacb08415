import { tripsSlice } from './slice.js';
import { vehicleConcerns } from './utils/concerns.js';

export const vehiclesFeature = { slices: [{ slice: tripsSlice, version: 1 }], concerns: vehicleConcerns };
