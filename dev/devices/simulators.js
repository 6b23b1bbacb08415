import { SimulatedBridge } from './bridge/SimulatedBridge.js';
import { Camera, DashCam } from './Camera.js';
import { Detector } from './Detector.js';
import { Lock } from './Lock.js';
import { DoorSensor, MotionSensor, Siren } from './sensors.js';
import { Tracker } from './Tracker.js';
import { VideoLock } from './VideoLock.js';

export const SIMULATORS = {
    bridge: SimulatedBridge,
    camera: Camera,
    coDetector: Detector,
    dashCam: DashCam,
    doorSensor: DoorSensor,
    gasDetector: Detector,
    lock: Lock,
    motionSensor: MotionSensor,
    siren: Siren,
    smokeDetector: Detector,
    tracker: Tracker,
    videoLock: VideoLock,
};
