import { URLS } from '../standIns/servedFrom.js';

const KEY = 'dev:phone';

// Outside the workbench, the browser's own geolocation and its permission stand for the phone's.
const DEFAULTS = { place: 'browser', permission: 'always', lock: 'none', batteryPct: 64, drawsMaps: true };

/** What the pretend phone is like, as the workbench's "This phone" controls last set it. */
export const phoneWorld = () => ({ ...DEFAULTS, ...JSON.parse(localStorage.getItem(KEY)) });

// By message, not by request, so that the controls still work while the app is offline.
window.addEventListener('message', ({ origin, data }) => {
    const fromWorkbench = origin.replace('localhost', '127.0.0.1') === URLS.workbench;
    if (fromWorkbench && data?.phoneWorld) localStorage.setItem(KEY, JSON.stringify(data.phoneWorld));
});
