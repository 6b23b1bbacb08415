import { Camera, DashCam } from './Camera.js';
import { Detector } from './Detector.js';
import { Lock } from './Lock.js';
import { Tracker } from './Tracker.js';
import { VideoLock } from './VideoLock.js';

export const SIMULATORS = {
    camera: Camera,
    dashCam: DashCam,
    gasDetector: Detector,
    lock: Lock,
    smokeDetector: Detector,
    tracker: Tracker,
    videoLock: VideoLock,
};
