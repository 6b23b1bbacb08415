import { URLS } from '../standIns/servedFrom.js';

const KEY = 'dev:phone';

// Outside the workbench, the browser's own geolocation and its permission stand for the phone's.
const DEFAULTS = { place: 'browser', permission: 'always', lock: 'none', batteryPct: 64, drawsMaps: true };

/** What the pretend phone is like, as the workbench's "This phone" controls last set it. */
export const phoneWorld = () => ({ ...DEFAULTS, ...JSON.parse(localStorage.getItem(KEY)) });

/** The workbench uses messages and not requests, so that its controls still work while the app is offline. */
export function onWorkbenchMessage(onMessage) {
    function hear({ origin, data }) {
        if (origin.replace('localhost', '127.0.0.1') === URLS.workbench && data) onMessage(data);
    }
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
}

onWorkbenchMessage((data) => data.phoneWorld && localStorage.setItem(KEY, JSON.stringify(data.phoneWorld)));
