/** A track is one hour of a tracker's fixes, packed as text, one line a fix. */
import { HOUR_MS, SECOND_MS } from './time.js';

export const trackStart = (at) => Math.floor(at / HOUR_MS) * HOUR_MS;

export const secondOf = (fix) => Math.floor(fix.at / SECOND_MS);

const packFix = ({ at, lat, lng, speedKmh, heading, accuracyM }) =>
    `${at % HOUR_MS},${lat},${lng},${speedKmh ?? ''},${heading ?? ''}${accuracyM ? `,${accuracyM}` : ''}\n`;

export const packFixes = (fixes) => fixes.map(packFix).join('');

export function unpackFixes({ startAt, points }) {
    const lines = points.split('\n').slice(0, -1);
    return lines.map((line) => {
        const cells = line.split(',').map((cell) => (cell ? Number(cell) : null));
        const [offsetMs, lat, lng, speedKmh, heading, accuracyM] = cells;
        return { at: startAt + offsetMs, lat, lng, speedKmh, heading, ...(accuracyM && { accuracyM }) };
    });
}

/** Two fixes of one instant are ordered by what they say, so that the order of arrival never matters. */
export const inTimeOrder = (fixes) =>
    [...fixes].sort((one, other) => one.at - other.at || (packFix(one) > packFix(other) ? -1 : 1));

/** The first fix of each second, which bounds a track at 3,600 lines. */
export const onePerSecond = (fixes) =>
    inTimeOrder(fixes).filter((fix, index, all) => index === 0 || secondOf(fix) > secondOf(all[index - 1]));
