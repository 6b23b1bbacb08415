import { travel } from '../../functions/shared/geo.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const FIX_EVERY_SEC = 2;

export const LAGOS_HOME = { lat: 6.4478, lng: 3.4723, speedKmh: 0, heading: 80 };

// A made-up way round Lekki, as [heading, km/h, seconds]. Driven again with every heading reversed, it ends at home.
const WAY_OUT = [
    [80, 14, 4],
    [80, 32, 6],
    [80, 48, 12],
    [40, 30, 4],
    [355, 44, 10],
    [355, 58, 10],
    [35, 36, 4],
    [75, 62, 16],
    [75, 18, 6],
    [75, 4, 8],
    [20, 24, 4],
    [345, 52, 16],
    [300, 34, 6],
];

/** The fixes of a round trip from `LAGOS_HOME`, timed from 0. */
export function lagosDrive() {
    const wayBack = WAY_OUT.map(([heading, ...rest]) => [(heading + 180) % 360, ...rest]);
    const fixes = [{ ...LAGOS_HOME, at: 0 }];
    for (const [heading, speedKmh, seconds] of [...WAY_OUT, ...wayBack, [LAGOS_HOME.heading, 0, FIX_EVERY_SEC]]) {
        for (let second = 0; second < seconds; second += FIX_EVERY_SEC) {
            const last = fixes.at(-1);
            const place = travel(last, heading, (speedKmh / 3.6) * FIX_EVERY_SEC);
            fixes.push({ ...place, at: last.at + FIX_EVERY_SEC * SECOND_MS, speedKmh, heading });
        }
    }
    return fixes;
}
