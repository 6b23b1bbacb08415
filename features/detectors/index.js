import { alarmsSlice } from './slice.js';

export const detectorsFeature = { slices: [{ slice: alarmsSlice, version: 1 }] };
