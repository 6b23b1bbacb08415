import { openSettings } from 'expo-linking';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { useLocationAccess } from '../../../hooks/useLocationAccess.js';
import { usePhoneReading } from '../../../hooks/usePhoneReading.js';
import { allowCapture, captureAccess } from '../../../services/capturePermissions.js';
import { holdsSafetyPin } from '../../../services/safetyPin.js';
import { selectProfile } from '../../../services/session.js';

async function readCapture() {
    const both = await Promise.all([captureAccess('photo'), captureAccess('audio')]);
    const lacking = both.filter(({ granted }) => !granted);
    return { granted: lacking.length === 0, canAsk: lacking.every(({ canAskAgain }) => canAskAgain) };
}

/** What an SOS needs to have been settled beforehand. Each has words for its `lack`, once it is known to have one. */
export function useReadiness() {
    const profile = useSelector(selectProfile);
    const { shortfall, mend } = useLocationAccess();
    const [capture, renewCapture] = usePhoneReading(readCapture);
    const [holdsPin, renewPin] = usePhoneReading(useCallback(() => holdsSafetyPin(profile), [profile]));

    async function mendCapture() {
        if (!capture.canAsk) return openSettings();
        await allowCapture('photo');
        await allowCapture('audio');
        await renewCapture();
    }

    const pinLack = profile?.hasSafetyPin ? holdsPin === false && 'Not on this phone yet' : 'Not set';
    return {
        pin: { lack: profile && pinLack, renew: renewPin },
        name: { lack: profile && !profile.displayName && 'Not set' },
        location: { lack: shortfall?.title, remedy: shortfall?.remedy, mend },
        evidence: { lack: capture?.granted === false && 'Not allowed', mend: mendCapture },
    };
}
