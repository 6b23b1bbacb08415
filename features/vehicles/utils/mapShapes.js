import { travel } from '../../../functions/shared/geo.js';

/** The south-west and north-east corners of the box round `points`. */
export function cornersOf(points) {
    const corner = (pick) =>
        points.reduce((one, { lat, lng }) => ({ lat: pick(one.lat, lat), lng: pick(one.lng, lng) }));
    return [corner(Math.min), corner(Math.max)];
}

export const rimOf = (circle) => [0, 90, 180, 270].map((heading) => travel(circle, heading, circle.radiusM));

export const sketchPoints = (sketch) =>
    sketch.split(' ').map((pair) => {
        const [lat, lng] = pair.split(',').map(Number);
        return { lat, lng };
    });

/** A trip's `sketch` as `[x, y]` points, centred in a unit square with north up. */
export function fitSketch(sketch) {
    const points = sketchPoints(sketch);
    const [least, most] = cornersOf(points);
    const squeeze = Math.cos((least.lat * Math.PI) / 180);
    const span = Math.max(most.lat - least.lat, (most.lng - least.lng) * squeeze) || 1;
    return points.map(({ lat, lng }) => [
        0.5 + ((lng - (least.lng + most.lng) / 2) * squeeze) / span,
        0.5 - (lat - (least.lat + most.lat) / 2) / span,
    ]);
}

export const pinOf = ({ lat, lng, name, number }) => ({
    id: `${name} ${lat}`,
    lat,
    lng,
    label: name,
    text: number ? String(number) : name,
    ink: 'accent',
});

/**
 * A trip's line, through its `fixes` if they have loaded. Its ends come from the sketch, since the fixes may stop short
 * of them.
 */
export function lineOf(trip, fixes) {
    const sketch = sketchPoints(trip.sketch);
    const route = fixes?.filter(({ at }) => at >= trip.routeFrom && at <= trip.routeTo) ?? [];
    const points = route.length > sketch.length - 2 ? [sketch[0], ...route, sketch.at(-1)] : sketch;
    return { id: trip.id, points, ink: trip.underway ? 'live' : 'accent', dashed: trip.approximate };
}
