import { onAuthStateChanged } from 'firebase/auth';

import { DEMO } from './account.js';
import { verifySafetyPin } from '../../services/safetyPin.js';

/** Makes this the phone on which the demo's PIN was chosen, so that it can end an SOS offline from the start. */
export function holdDemoPin(auth) {
    let wasSignedOut = false;
    onAuthStateChanged(auth, (user) => {
        if (wasSignedOut && user?.phoneNumber === DEMO.phone) verifySafetyPin({}, DEMO.safetyPin).catch(() => {});
        wasSignedOut = !user;
    });
}
