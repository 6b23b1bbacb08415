import { openSettings } from 'expo-linking';

import { usePhoneReading } from './usePhoneReading.js';
import { openLocationSettings } from '../services/phoneSettings.js';
import { platform } from '../services/platform.js';

// Positions are also what keeps a hidden app awake.
const UNLOCATED = 'Your contacts cannot see where you are, and sending pauses when the screen goes off.';

const SHORTFALLS = {
    none: {
        title: 'Location is not allowed',
        text: UNLOCATED,
        remedy: 'Allow location',
    },
    switchedOff: {
        title: 'Location is switched off',
        text: UNLOCATED,
        remedy: 'Turn on location',
    },
    whileUsing: {
        title: 'Location is only “While using”',
        text: 'Sharing may stop when the screen goes off or you leave Maigadi.',
        remedy: 'Allow “Always”',
    },
};

const readAccess = () => platform.location.access();

// The permission is mended first, and the phone's own switch after it.
const standingOf = ({ level, switchedOn }) => (level !== 'none' && !switchedOn ? 'switchedOff' : level);

/** `shortfall` says what keeps an SOS from sharing location, if anything. `mend` takes the user to where it is fixed. */
export function useLocationAccess() {
    const [access, renew] = usePhoneReading(readAccess);
    const standing = access && standingOf(access);

    async function mend() {
        if (standing === 'switchedOff') await openLocationSettings();
        else if (standing !== 'always') await (access?.canAsk === false ? openSettings() : platform.location.ask());
        await renew();
    }

    return { ready: standing === 'always', shortfall: SHORTFALLS[standing], mend };
}
