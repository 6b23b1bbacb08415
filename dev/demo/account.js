export const DEMO = {
    phone: '+2348030000001',
    displayName: 'Amina Okafor',
    safetyPin: '2580',
    // Far from the numbers that somebody would make up to try an empty account.
    spouse: { phone: '+2348090007741', displayName: 'Emeka Okafor' },
    home: { name: 'Lekki', address: '12 Flamingo Crescent, Lekki' },
    contacts: [
        { id: 'demo-contact-1', name: 'Ọláṣùbọ̀mí Adé', phone: '+2348030000002' },
        { id: 'demo-contact-2', name: 'Ɗanjuma Bello', phone: '+2348030000003' },
    ],
    devices: [
        { kind: 'gasDetector', name: 'Kitchen gas', place: 'Kitchen' },
        { kind: 'smokeDetector', name: 'Landing smoke', place: 'Upstairs' },
        { kind: 'tracker', name: 'Corolla', place: '' },
        { kind: 'dashCam', name: 'Corolla dash cam', place: '' },
        // A power cut is told only once the slowest device in the house has been missed.
        { kind: 'camera', name: 'Gate camera', place: 'Front gate', heartbeatSec: 10 },
        { kind: 'videoLock', name: 'Front door', place: 'Porch' },
        { kind: 'lock', name: 'Back door', place: 'Yard', pinLength: 6 },
        { kind: 'doorSensor', name: 'Veranda door', place: 'Sitting room' },
        { kind: 'motionSensor', name: 'Hall motion', place: 'Downstairs' },
        // It fetches its commands with each heartbeat, because holding a sync would cost the emulator one more process.
        { kind: 'siren', name: 'Roof siren', place: 'Outside', listens: false },
        { kind: 'coDetector', name: 'Generator fumes', place: 'Bedroom' },
    ],
    // The tracker, both cameras and both locks each hold a sync open.
    heldSyncs: 5,
};
