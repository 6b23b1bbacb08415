import { markup } from './markup.js';
import { frameView, scaleBar, TILE_PX } from './projection.js';
import { lengthInWords } from '../../shared/geo.js';
import { MINUTE_MS } from '../../shared/time.js';

const WIDTH_PX = 360;
const HEIGHT_PX = 240;
const SCALE_MAX_PX = 100;
const RECENT_MS = 10 * MINUTE_MS;

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const recentPart = (trail) => trail.filter(({ at }) => at >= trail.at(-1).at - RECENT_MS);

function streets({ zoom, left, top }, { url }) {
    const covering = (startPx, spanPx) =>
        range(Math.floor(startPx / TILE_PX), Math.floor((startPx + spanPx) / TILE_PX)).filter(
            (index) => index >= 0 && index < 2 ** zoom,
        );
    const tile = (x, y) => markup`<image xlink:href="${url.replace('{z}', zoom).replace('{x}', x).replace('{y}', y)}"
        x="${x * TILE_PX - left}" y="${y * TILE_PX - top}" width="${TILE_PX}" height="${TILE_PX}"/>`;
    return covering(left, WIDTH_PX).map((x) => covering(top, HEIGHT_PX).map((y) => tile(x, y)));
}

/** Each square is as wide as the scale bar. */
function grid(stepPx) {
    const lines = range(0, Math.floor(WIDTH_PX / stepPx)).map(
        (index) => `M${16 + index * stepPx} 0V${HEIGHT_PX}M0 ${HEIGHT_PX - 14 - index * stepPx}H${WIDTH_PX}`,
    );
    return markup`<path class="grid" d="${lines}"/>`;
}

function route(view, points) {
    const corners = points.map((point) => view.place(point).join()).filter((at, index, all) => at !== all[index - 1]);
    if (corners.length < 2) return null;
    const [x, y] = view.place(points[0]);
    return markup`<polyline class="trail" points="${corners.join(' ')}"/>
        <circle class="start" cx="${x}" cy="${y}" r="5"/>`;
}

/** A drawing inside the page, so that it needs no script and no second request. */
export function drawMap({ fix, trail, fixIsLive }, { tiles, wholeTrail }) {
    const points = wholeTrail ? trail : recentPart(trail);
    const view = frameView({ fix, points, width: WIDTH_PX, height: HEIGHT_PX });
    const { lengthM, lengthPx } = scaleBar(view, SCALE_MAX_PX);
    const [x, y] = view.place(fix);
    const accuracyPx = Math.round((fix.accuracyM ?? 0) / view.metresPerPx);

    return markup`<svg viewBox="0 0 ${WIDTH_PX} ${HEIGHT_PX}" role="img"
        aria-label="Map of the last position and the trail to it. North is up.">
        ${grid(lengthPx)}${tiles && streets(view, tiles)}${route(view, [...trail, fix])}
        <g class="${fixIsLive ? 'live' : 'stale'}">
            <circle class="accuracy" cx="${x}" cy="${y}" r="${accuracyPx}"/>
            <circle class="pin" cx="${x}" cy="${y}" r="9"/>
        </g>
        <rect class="plate" x="8" y="${HEIGHT_PX - 32}" width="${lengthPx + 68}" height="24" rx="8"/>
        <path class="scale" d="M16 ${HEIGHT_PX - 24}v7h${lengthPx}v-7"/>
        <text x="${lengthPx + 23}" y="${HEIGHT_PX - 16}">${lengthInWords(lengthM)}</text>
        <rect class="plate" x="${WIDTH_PX - 32}" y="8" width="24" height="36" rx="8"/>
        <path class="scale" d="M${WIDTH_PX - 25} 21l5-6 5 6"/>
        <text x="${WIDTH_PX - 20}" y="37" text-anchor="middle">N</text>
    </svg>`;
}
