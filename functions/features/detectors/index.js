import { detectorActions } from './actions.js';
import { detectorFamily } from './family.js';

export const detectors = { actions: detectorActions, deviceFamily: detectorFamily };
