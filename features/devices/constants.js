export const GROUP_TITLES = { cameras: 'Cameras', locks: 'Locks', detectors: 'Detectors', vehicles: 'Vehicles' };

export const KIND_LOOKS = {
    camera: { icon: 'cctv', route: 'camera' },
    videoLock: { icon: 'doorbell-video', route: 'lock' },
    lock: { icon: 'lock-outline', route: 'lock' },
    smokeDetector: { icon: 'smoke-detector-variant', route: 'detector' },
    gasDetector: { icon: 'gas-cylinder', route: 'detector' },
    tracker: { icon: 'car-outline', route: 'vehicle' },
    dashCam: { icon: 'video-outline', route: 'camera' },
};
