import { Detector } from './Detector.js';
import { Tracker } from './Tracker.js';

export const SIMULATORS = {
    gasDetector: Detector,
    smokeDetector: Detector,
    tracker: Tracker,
};
