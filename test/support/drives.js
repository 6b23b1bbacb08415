import { travel } from '../../functions/shared/geo.js';
import { SECOND_MS } from '../../functions/shared/time.js';

export const HOME = { lat: 6.4541, lng: 3.3947 };

export const north = (metres) => travel(HOME, 0, metres);

// Timelines count seconds from here.
export const START = Date.UTC(2027, 0, 8, 9);
export const at = (second) => START + second * SECOND_MS;
export const secondOf = (time) => (time - START) / SECOND_MS;
export const fixAt = ([second, metres]) => ({ ...north(metres), at: at(second) });

/** The fixes of a drive. Each stretch is `{ kmh, seconds, heading }`, and a `silent` one leaves no fixes. */
export function drive(startAt, stretches, { everySec = 10, from = HOME } = {}) {
    let last = { ...from, at: startAt, speedKmh: 0, heading: 0 };
    const fixes = [last];
    for (const { kmh, seconds, heading = 0, silent } of stretches) {
        for (let second = 0; second < seconds; second += everySec) {
            const place = travel(last, heading, (kmh / 3.6) * everySec);
            last = { ...place, at: last.at + everySec * SECOND_MS, speedKmh: kmh, heading };
            if (!silent) fixes.push(last);
        }
    }
    return fixes;
}

export const fenceAt = (centre, fields) => ({
    name: 'Home',
    ...centre,
    radiusM: 500,
    onEnter: true,
    onExit: true,
    ...fields,
});
