import { clamp } from '../../shared/clamp.js';

export const TILE_PX = 256;

const EQUATOR_M = 40075017;
const MERCATOR_LIMIT_DEG = 85;
const CLOSEST_ZOOM = 17;
const MARGIN_PX = 40;

const latitudeOf = ({ lat }) => (clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG) * Math.PI) / 180;

/** Web Mercator, as street tiles use, with the whole world from 0 to 1. */
const onWorld = (point) => ({
    x: point.lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(latitudeOf(point))) / (2 * Math.PI),
});

function extent(values) {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
}

/** The closest view of `width` by `height` that holds `points`, and `fix` with its circle of accuracy. */
export function frameView({ fix, points, width, height }) {
    const worldM = EQUATOR_M * Math.cos(latitudeOf(fix));
    const [centre, reach] = [onWorld(fix), (fix.accuracyM ?? 0) / worldM];
    const spots = points.map(onWorld);
    const across = extent([centre.x - reach, centre.x + reach, ...spots.map(({ x }) => x)]);
    const down = extent([centre.y - reach, centre.y + reach, ...spots.map(({ y }) => y)]);

    const fittingPx = Math.min((width - 2 * MARGIN_PX) / across.span, (height - 2 * MARGIN_PX) / down.span);
    const zoom = Math.max(0, Math.min(CLOSEST_ZOOM, Math.floor(Math.log2(fittingPx / TILE_PX))));
    const worldPx = TILE_PX * 2 ** zoom;
    const left = Math.round(across.middle * worldPx - width / 2);
    const top = Math.round(down.middle * worldPx - height / 2);

    function place(point) {
        const { x, y } = onWorld(point);
        return [Math.round(x * worldPx - left), Math.round(y * worldPx - top)];
    }
    return { zoom, left, top, place, metresPerPx: worldM / worldPx };
}

/** The longest round length that fits in `maxPx`. */
export function scaleBar({ metresPerPx }, maxPx) {
    const mostM = maxPx * metresPerPx;
    const unitM = 10 ** Math.floor(Math.log10(mostM));
    const lengthM = unitM * [5, 2, 1].find((step) => step * unitM <= mostM);
    return { lengthM, lengthPx: Math.round(lengthM / metresPerPx) };
}
