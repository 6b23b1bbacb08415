/** Draws the invented island as ordinary Web Mercator tiles, in SVG. Far from the island a tile is empty. */
import { z } from 'zod';

import { inventIsland } from './island.js';
import { chooseLabels } from './labels.js';
import {
    between,
    centreOf,
    chanceAt,
    contains,
    distance,
    distanceToLeg,
    legsOf,
    moved,
    sidesOf,
    smoothed,
} from './plane.js';
import { housesIn } from './townPlan.js';
import { LAGOS_HOME } from '../drives/lagosDrive.js';

const TILE_PX = 256;
const HOME_RADIANS = (LAGOS_HOME.lat * Math.PI) / 180;
// The length of the circle of latitude through home, and where home lies on a world that runs from 0 to 1.
const WORLD_M = 40030229 * Math.cos(HOME_RADIANS);
const HOME_ON_WORLD = [LAGOS_HOME.lng / 360 + 0.5, 0.5 - Math.atanh(Math.sin(HOME_RADIANS)) / (2 * Math.PI)];

const SEA = { centre: [2850, 900], radiusM: 18000 };
const CREEK = { waterM: 60, banksM: 150 };
const TREE_GAP_M = 26;
const LONGEST_LABEL_PX = 160;

// Quiet beside the app's palettes, so that routes, pins and geofences stay the loudest things on the map.
const THEMES = {
    light: {
        water: '#BCD9F0',
        sand: '#F6EBCB',
        park: '#CFE8CC',
        tree: '#B2D8B0',
        homes: '#ECEAF3',
        house: '#DCD9E8',
        campus: '#E2D9F5',
        market: '#F8E2CE',
        street: '#FFFFFF',
        road: '#FFF6DA',
        kerb: '#DDCB9C',
        ink: '#4B4D69',
        waterInk: '#2F5F8A',
        parkInk: '#2F6238',
    },
    dark: {
        water: '#0F2444',
        sand: '#33313A',
        park: '#17302F',
        tree: '#1F433C',
        homes: '#1A1B30',
        house: '#252741',
        campus: '#292248',
        market: '#33272F',
        street: '#31334F',
        road: '#4C4F75',
        kerb: '#121325',
        ink: '#B4BAD6',
        waterInk: '#7FA8D9',
        parkInk: '#86C2A2',
    },
};

const whole = z.coerce.number().int();
const tileSchema = z.object({
    zoom: whole.min(0).max(22),
    x: whole,
    y: whole,
    theme: z.enum(Object.keys(THEMES)).optional(),
});

let island;
const labelsByZoom = [];

function styleFor(theme) {
    const colours = (name) =>
        `svg{${Object.entries(THEMES[name])
            .map(([part, colour]) => `--${part}:${colour}`)
            .join(';')}}`;
    return `${theme ? colours(theme) : `${colours('light')}@media(prefers-color-scheme:dark){${colours('dark')}}`}
        path{fill:none;stroke-linecap:round;stroke-linejoin:round}
        text{font:11px Inter,Roboto,Helvetica,Arial,sans-serif;text-anchor:middle;fill:var(--ink);
            stroke:var(--homes);stroke-width:3;stroke-linejoin:round;paint-order:stroke}
        .street{font-size:10px}
        .road,.campus,.market,.park{font-weight:600}
        .district{font-size:10px;font-weight:600;letter-spacing:1px;text-transform:uppercase}
        .park{fill:var(--parkInk);stroke:var(--park)}
        .water,.lake{font-style:italic;fill:var(--waterInk);stroke:var(--water)}`;
}

/** The pens for one tile. Each takes shapes in metres, and leaves out those that do not reach the tile. */
function pensFor({ zoom, x, y }) {
    const metresPerPx = WORLD_M / (TILE_PX * 2 ** zoom);
    const sideM = TILE_PX * metresPerPx;
    const [west, north] = [x * sideM - HOME_ON_WORLD[0] * WORLD_M, HOME_ON_WORLD[1] * WORLD_M - y * sideM];
    const place = (point) =>
        [point[0] - west, north - point[1]].map((metres) => Number((metres / metresPerPx).toFixed(1)));

    function reaches(points, marginM = 0) {
        const overlaps = (axis, least) =>
            points.some((point) => point[axis] >= least - marginM) &&
            points.some((point) => point[axis] <= least + sideM + marginM);
        return overlaps(0, west) && overlaps(1, north - sideM);
    }

    function path(shapes, style, marginM) {
        const moves = shapes
            .filter((shape) => reaches(shape, marginM))
            .map((shape) => `M${shape.map(place).join(' ')}`);
        return moves.length > 0 ? `<path style="${style}" d="${moves.join('')}"/>` : '';
    }

    return {
        ...{ metresPerPx, reaches },
        fill: (colour, outlines) => path(outlines, `fill:var(--${colour})`),
        stroke(colour, lines, widthPx) {
            return path(lines, `stroke:var(--${colour});stroke-width:${widthPx.toFixed(1)}`, widthPx * metresPerPx);
        },
        write({ name, use, at, direction: [east, up] = [1, 0] }) {
            if (!reaches([at], (LONGEST_LABEL_PX / 2) * metresPerPx)) return '';
            const degrees = ((-Math.atan2(up, east) * 180) / Math.PI).toFixed(1);
            return `<text class="${use}" y="3.5" transform="translate(${place(at)}) rotate(${degrees})">${name}</text>`;
        },
    };
}

const seaOutline = Array.from({ length: 90 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 90;
    return moved(SEA.centre, [Math.cos(angle), Math.sin(angle)], SEA.radiusM);
});

function lakeIn(outline) {
    const shore = sidesOf(outline).flatMap(([from, to]) => [from, between(from, to, 0.5)]);
    const drawnIn = shore.map((point) => between(centreOf(outline), point, 0.55 + 0.3 * chanceAt(point)));
    return smoothed(drawnIn, { closed: true });
}

/** Trees line a park's edges. Each is a line of no length, which a round pen draws as a dot. */
function treesIn(outline) {
    const sides = sidesOf(outline);
    const spots = sides.flatMap(([from, to]) => {
        const count = Math.ceil((3 * distance(from, to)) / TREE_GAP_M);
        return Array.from({ length: count }, (_, index) => between(from, to, index / count));
    });
    return spots
        .map((spot) => between(spot, centreOf(outline), 0.8 * chanceAt(spot) ** 2))
        .filter((tree) => contains(outline, tree) && sides.every((side) => distanceToLeg(tree, side) > 16))
        .map((tree) => [tree, tree]);
}

function drawBlocks({ fill, stroke, reaches, metresPerPx }) {
    const blocks = island.blocks.filter(({ outline }) => reaches(outline));
    const outlines = (...uses) => blocks.filter(({ use }) => uses.includes(use)).map(({ outline }) => outline);
    const grounds = [
        fill('park', outlines('park', 'lake')),
        fill('water', outlines('lake').map(lakeIn)),
        fill('campus', outlines('campus')),
        fill('market', outlines('market')),
    ];
    if (metresPerPx > 5) return grounds;

    const creek = legsOf(island.creek).filter((leg) => reaches(leg, 2 * CREEK.banksM));
    const isDry = (house) => creek.every((leg) => distanceToLeg(centreOf(house), leg) > CREEK.banksM / 2 + 14);
    return [
        ...grounds,
        fill('house', outlines('homes', 'campus', 'market').flatMap(housesIn).filter(isDry)),
        stroke('tree', outlines('park').flatMap(treesIn), 14 / metresPerPx),
    ];
}

function drawIsland(pens, zoom) {
    const { fill, stroke, write, metresPerPx } = pens;
    const wide = (metres, leastPx) => Math.max(leastPx, metres / metresPerPx);
    // A street is left out where the blocks on either side of it would be only a few pixels across.
    const streets = island.streets.filter(({ servesM2 }) => servesM2 > (12 * metresPerPx) ** 2).map(({ line }) => line);
    const roads = island.roads.map(({ line }) => line);
    const roadPx = wide(18, Math.max(0.5, 1.3 * (zoom - 10.5)));
    return [
        fill('water', [seaOutline]),
        fill('sand', [island.beach]),
        fill('park', [island.land]),
        fill('homes', [island.town]),
        ...drawBlocks(pens),
        stroke('street', streets, wide(11, zoom < 14 ? 0.8 : 1.4)),
        stroke('park', [island.creek.filter((point) => contains(island.town, point))], wide(CREEK.banksM, 0)),
        stroke('water', [island.creek], wide(CREEK.waterM, 1)),
        stroke('kerb', roads, roadPx + 1.6),
        stroke('road', roads, roadPx),
        ...(labelsByZoom[zoom] ??= chooseLabels(island, metresPerPx)).map(write),
    ];
}

/** With no `theme`, the tile follows its reader's, as the link pages do. */
export function drawTile({ theme, ...tile }) {
    island ??= inventIsland();
    const drawing = drawIsland(pensFor(tile), tile.zoom).join('');
    const size = `width="${TILE_PX}" height="${TILE_PX}" viewBox="0 0 ${TILE_PX} ${TILE_PX}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><style>${styleFor(theme)}</style>${drawing}</svg>`;
}

export function serveTile({ params, query }, response) {
    const tile = drawTile(tileSchema.parse({ ...params, theme: query.theme }));
    response.type('svg').set('Cache-Control', 'max-age=600').send(tile);
}
