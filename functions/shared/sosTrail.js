import { distanceM } from './geo.js';

const STILL_WITHIN_M = 5;

const detourM = (from, corner, to) => distanceM(from, corner) + distanceM(corner, to) - distanceM(from, to);

/** Drops the points whose loss shortens the route least, until `max` are left. The first and last always stay. */
export function thinTrail(points, max) {
    const kept = [...points];
    if (kept.length <= max) return kept;

    const worthAt = (index) =>
        index > 0 && index < kept.length - 1 ? detourM(kept[index - 1], kept[index], kept[index + 1]) : Infinity;
    const worths = kept.map((_, index) => worthAt(index));
    while (kept.length > max) {
        const least = worths.indexOf(Math.min(...worths));
        kept.splice(least, 1);
        worths.splice(least - 1, 3, worthAt(least - 1), worthAt(least));
    }
    return kept;
}

/** A phone that lies still adds nothing, so a long wait does not crowd out the way there. */
export function extendTrail(trail, fixes, max) {
    const points = [...trail];
    for (const { lat, lng, at } of fixes) {
        const moved = points.length === 0 || distanceM(points.at(-1), { lat, lng }) > STILL_WITHIN_M;
        if (moved) points.push({ lat, lng, at });
    }
    return thinTrail(points, max);
}

export const packTrail = (points) => points.map(({ lat, lng, at }) => [lat.toFixed(5), lng.toFixed(5), at]).join(' ');

export function unpackTrail(packed) {
    return (packed ? packed.split(' ') : []).map((point) => {
        const [lat, lng, at] = point.split(',').map(Number);
        return { lat, lng, at };
    });
}
