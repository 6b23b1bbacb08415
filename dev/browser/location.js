import { phoneWorld } from './phoneWorld.js';

const FIX_EVERY_MS = 2000;
const IKEJA = { lat: 6.6018, lng: 3.3515 };
const LAP_MS = { still: Infinity, walking: 80 * 60000, driving: 10 * 60000 };

let timer;

/** A winding loop about two kilometres across. */
function pretendFix(lapMs) {
    const angle = (2 * Math.PI * Date.now()) / lapMs;
    const reach = 0.009 + 0.0012 * Math.sin(7 * angle);
    return { lat: IKEJA.lat + reach * Math.sin(angle), lng: IKEJA.lng + reach * Math.cos(angle), accuracyM: 14 };
}

async function browserFix() {
    const { coords } = await new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: 0, timeout: 5 * FIX_EVERY_MS }),
    );
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

async function readFix() {
    const { place } = phoneWorld();
    if ((await location.access()).level === 'none') return null;
    if (place === 'browser') return browserFix().catch(() => null);
    return place in LAP_MS ? pretendFix(LAP_MS[place]) : null;
}

export const location = {
    async access() {
        const { place, permission } = phoneWorld();
        const { state } = await navigator.permissions.query({ name: 'geolocation' });
        const level = place === 'browser' && state !== 'granted' ? 'none' : permission;
        return { level, canAsk: true, switchedOn: place !== 'off' };
    },

    async ask() {
        if (phoneWorld().place === 'browser') await browserFix().catch(() => null);
    },

    lastKnown: async () => null,

    async start(onFix) {
        async function deliver() {
            const fix = await readFix();
            if (fix) onFix({ ...fix, at: Date.now() });
        }
        clearInterval(timer);
        timer = setInterval(deliver, FIX_EVERY_MS);
        deliver();
    },

    stop: async () => clearInterval(timer),
};
