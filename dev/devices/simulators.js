import { Detector } from './Detector.js';
import { Lock } from './Lock.js';
import { Tracker } from './Tracker.js';

export const SIMULATORS = {
    gasDetector: Detector,
    lock: Lock,
    smokeDetector: Detector,
    tracker: Tracker,
    videoLock: Lock,
};
