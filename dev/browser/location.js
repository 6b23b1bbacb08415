import { phoneWorld } from './phoneWorld.js';
import { distanceM } from '../../functions/shared/geo.js';
import { partWay, point, ROADS } from '../drives/schoolRun.js';

const FIX_EVERY_MS = 2000;
const CORNERS = ROADS.roundTheIsland.map(point);
const LEGS = CORNERS.slice(1).map((to, index) => ({
    from: CORNERS[index],
    to,
    lengthM: distanceM(CORNERS[index], to),
}));
const LAP_M = LEGS.reduce((sum, { lengthM }) => sum + lengthM, 0);
const LAP_MS = { still: Infinity, walking: 80 * 60000, driving: 10 * 60000 };

let timer;

/** A loop of the sketch map's roads, west of the demo's home. */
function pretendFix(lapMs) {
    let [index, alongM] = [0, ((Date.now() / lapMs) % 1) * LAP_M];
    while (index < LEGS.length - 1 && alongM > LEGS[index].lengthM) alongM -= LEGS[index++].lengthM;
    const { from, to, lengthM } = LEGS[index];
    return { ...partWay(from, to, alongM / lengthM), accuracyM: 14 };
}

async function browserFix() {
    const { coords } = await new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: 0, timeout: 5 * FIX_EVERY_MS }),
    );
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

/** Android moves an approximate position onto a grid of about two kilometres. */
const blur = ({ lat, lng }) => ({ lat: Math.round(lat * 50) / 50, lng: Math.round(lng * 50) / 50, accuracyM: 2000 });

async function exactFix() {
    const { place } = phoneWorld();
    if (place === 'browser') return browserFix().catch(() => null);
    return place in LAP_MS ? pretendFix(LAP_MS[place]) : null;
}

async function readFix() {
    const { level, approximate } = await location.access();
    const fix = level === 'none' ? null : await exactFix();
    return fix && { ...(approximate ? blur(fix) : fix), at: Date.now() };
}

export const location = {
    async access() {
        const { place, permission } = phoneWorld();
        const { state } = await navigator.permissions.query({ name: 'geolocation' });
        const approximate = permission === 'approximate';
        const granted = approximate ? 'always' : permission;
        const level = place === 'browser' && state !== 'granted' ? 'none' : granted;
        return { level, approximate, canAsk: true, switchedOn: place !== 'off' };
    },

    async ask() {
        if (phoneWorld().place === 'browser') await browserFix().catch(() => null);
    },

    lastKnown: async () => null,
    current: readFix,

    async start(onFix) {
        async function deliver() {
            const fix = await readFix();
            if (fix) onFix(fix);
        }
        clearInterval(timer);
        timer = setInterval(deliver, FIX_EVERY_MS);
        deliver();
    },

    stop: async () => clearInterval(timer),
};
