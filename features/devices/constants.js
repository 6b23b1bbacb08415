export const GROUP_TITLES = {
    cameras: 'Cameras',
    locks: 'Locks',
    detectors: 'Detectors',
    sensors: 'Sensors and sirens',
    vehicles: 'Vehicles',
    bridges: 'Bridge',
};

export const KIND_LOOKS = {
    camera: { icon: 'cctv', route: 'camera' },
    videoLock: { icon: 'doorbell-video', route: 'lock' },
    lock: { icon: 'lock-outline', route: 'lock' },
    smokeDetector: { icon: 'smoke-detector-variant', route: 'detector' },
    gasDetector: { icon: 'gas-cylinder', route: 'detector' },
    coDetector: { icon: 'molecule-co', route: 'detector' },
    doorSensor: { icon: 'door', route: 'sensor' },
    motionSensor: { icon: 'motion-sensor', route: 'sensor' },
    siren: { icon: 'bullhorn-outline', route: 'sensor' },
    tracker: { icon: 'car-outline', route: 'vehicle' },
    dashCam: { icon: 'video-outline', route: 'camera' },
    bridge: { icon: 'router-network', route: 'bridge' },
};
