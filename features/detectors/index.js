import { detectorConcerns } from './utils/concerns.js';

export const detectorsFeature = { concerns: detectorConcerns };
