import { openSettings } from 'expo-linking';

import { usePhoneReading } from './usePhoneReading.js';
import { platform } from '../services/platform.js';
import { openLocationSettings } from '../services/systemApps.js';

const UNLOCATED = 'Your contacts cannot see where you are.';
const APPROXIMATE = 'Your contacts may be sent to a place that is kilometres from you.';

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
    approximate: {
        title: 'Location is only approximate',
        text: APPROXIMATE,
        remedy: 'Allow precise location',
    },
    approximateWhileUsing: {
        title: 'Location is approximate, and only “While using”',
        text: `${APPROXIMATE} Sharing may also stop when the screen goes off.`,
        remedy: 'Allow “Precise” and “Always”',
    },
    whileUsing: {
        title: 'Location is only “While using”',
        text: 'Sharing may stop when the screen goes off or you leave Maigadi.',
        remedy: 'Allow “Always”',
    },
};

const readAccess = () => platform.location.access();

/** The worst thing that is wrong comes first: no permission, then the phone's own switch, then a weak permission. */
function statusOf({ level, switchedOn, approximate }) {
    if (level === 'none') return level;
    if (!switchedOn) return 'switchedOff';
    if (approximate) return level === 'always' ? 'approximate' : 'approximateWhileUsing';
    return level;
}

/** `shortfall` says what keeps an SOS from sharing location, if anything. `mend` takes the user to where it is fixed. */
export function useLocationAccess() {
    const [access, renew] = usePhoneReading(readAccess);
    const status = access && statusOf(access);

    async function mend() {
        if (status === 'switchedOff') await openLocationSettings();
        else if (access?.approximate || access?.canAsk === false) await openSettings();
        else await platform.location.ask();
        await renew();
    }

    return { ready: status === 'always', shortfall: SHORTFALLS[status], mend };
}
