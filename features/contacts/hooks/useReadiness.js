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

/** What an SOS needs to have been settled beforehand, in the order that it is asked for. */
export function useReadiness() {
    const profile = useSelector(selectProfile);
    const location = useLocationAccess();
    const [capture, renewCapture] = usePhoneReading(readCapture);
    const [holdsPin, renewPin] = usePhoneReading(useCallback(() => holdsSafetyPin(profile), [profile]));

    async function mendCapture() {
        if (capture?.canAsk === false) return openSettings();
        await allowCapture('photo');
        await allowCapture('audio');
        await renewCapture();
    }

    return {
        pin: {
            ready: Boolean(holdsPin),
            words: holdsPin ? 'Set' : profile?.hasSafetyPin ? 'Not on this phone yet' : 'Not set',
            renew: renewPin,
        },
        name: { ready: Boolean(profile?.displayName), words: profile?.displayName || 'Not set' },
        location: {
            ...location,
            words: location.ready ? 'Always allowed' : (location.shortfall?.title ?? 'Not known'),
        },
        evidence: {
            ready: Boolean(capture?.granted),
            words: capture?.granted ? 'Allowed' : 'Not allowed',
            mend: mendCapture,
        },
    };
}
