import { LAGOS_HOME } from '../drives/lagosDrive.js';

export const DEMO = {
    phone: '+2348030000001',
    displayName: 'Amina Okafor',
    safetyPin: '2580',
    contacts: [
        { id: 'demo-contact-1', name: 'Ọláṣùbọ̀mí Adé', phone: '+2348030000002' },
        { id: 'demo-contact-2', name: 'Ɗanjuma Bello', phone: '+2348030000003' },
    ],
    devices: [
        { kind: 'gasDetector', name: 'Kitchen gas', place: 'Kitchen' },
        { kind: 'smokeDetector', name: 'Landing smoke', place: 'Upstairs' },
        { kind: 'tracker', name: 'Corolla', place: '', fix: LAGOS_HOME },
        { kind: 'dashCam', name: 'Corolla dash cam', place: '' },
        { kind: 'camera', name: 'Gate camera', place: 'Front gate' },
        { kind: 'videoLock', name: 'Front door', place: 'Porch' },
        { kind: 'lock', name: 'Back door', place: 'Yard', pinLength: 6 },
    ],
};
