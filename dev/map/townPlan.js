/** Fills the land between main roads with side streets, blocks and houses, as a town grows: by dividing plots. */
import {
    areaOf,
    between,
    centreOf,
    chanceAt,
    contains,
    crossing,
    directionOf,
    distance,
    distanceToLeg,
    leftOf,
    legsOf,
    minus,
    moved,
    sidesOf,
} from './plane.js';

const SAME_JUNCTION_M = 8;
const BLOCK_M2 = { least: 14000, most: 34000 };
const NARROWEST_BLOCK_M = 36;
const HOUSE = { frontageM: 25, setBackM: 22 };

/** Gives a map from each junction or bend of the `roads` to those next to it. */
function joinUp(roads) {
    const legs = roads.flatMap(legsOf);
    const crossings = legs.flatMap((leg) => legs.map((other) => leg !== other && crossing(leg, other))).filter(Boolean);
    const junctions = [];
    for (const point of [...roads.flat(), ...crossings]) {
        if (junctions.every((other) => distance(point, other) >= SAME_JUNCTION_M)) junctions.push(point);
    }
    const neighbours = new Map(junctions.map((junction) => [junction, new Set()]));
    for (const leg of legs) {
        const onLeg = junctions
            .filter((junction) => distanceToLeg(junction, leg) < SAME_JUNCTION_M)
            .sort((one, other) => distance(one, leg[0]) - distance(other, leg[0]));
        for (const [from, to] of legsOf(onLeg)) {
            neighbours.get(from).add(to);
            neighbours.get(to).add(from);
        }
    }
    return neighbours;
}

/** The plots that the roads enclose. Each is found by walking along a road and always taking the sharpest left. */
function plotsBetween(roads) {
    const neighbours = joinUp(roads);
    const unwalked = new Map([...neighbours].map(([junction, others]) => [junction, new Set(others)]));
    function turnLeft(from, at) {
        const angleTo = (point) => Math.atan2(...minus(point, at).reverse());
        const ways = [...neighbours.get(at)].sort((one, other) => angleTo(one) - angleTo(other));
        return ways.at(ways.indexOf(from) - 1);
    }
    const plots = [];
    for (const [start, others] of unwalked) {
        for (const first of others) {
            const plot = [];
            for (
                let [from, to] = [start, first];
                unwalked.get(from).delete(to);
                [from, to] = [to, turnLeft(from, to)]
            ) {
                plot.push(from);
            }
            plots.push(plot);
        }
    }
    return plots.filter((plot) => areaOf(plot) > 0);
}

/** The street that leaves one side of a plot at a right angle, near its middle, and the two `halves` that it makes. */
function cutFrom(plot, sideIndex) {
    const corners = [...plot.slice(sideIndex + 1), ...plot.slice(0, sideIndex + 1)];
    const [from, to] = [corners.at(-1), corners[0]];
    const start = between(from, to, 0.42 + 0.16 * chanceAt(centreOf([from, to])));
    const ray = [start, moved(start, leftOf(directionOf(from, to)), 1e5)];
    const [hit] = legsOf(corners)
        .map((side, index) => ({ index, end: crossing(ray, side) }))
        .filter(({ end }) => end)
        .sort((one, other) => distance(start, one.end) - distance(start, other.end));
    if (!hit) return [];
    const halves = [
        [start, ...corners.slice(0, hit.index + 1), hit.end],
        [hit.end, ...corners.slice(hit.index + 1), start],
    ];
    // A short street that halves the plot evenly gives the squarest blocks, and a long side sets their direction best.
    const merit = (Math.min(...halves.map(areaOf)) / distance(start, hit.end)) * distance(from, to) ** 0.3;
    return { line: [start, hit.end], halves, merit };
}

/**
 * Gives the side `streets`, each `{ line, servesM2 }`, and the `blocks`, each `{ outline, use, name }`. A plot that
 * holds one of the `landmarks`, each `{ at, mostM2, use, name }`, is left whole once it is small enough.
 */
export function planTown(roads, landmarks) {
    const [streets, blocks] = [[], []];
    function divide(outline) {
        const [areaM2, centre] = [areaOf(outline), centreOf(outline)];
        const landmark = landmarks.find(({ at, mostM2 }) => areaM2 <= mostM2 && contains(outline, at));
        if (landmark) return blocks.push({ ...landmark, outline });
        if (areaM2 < BLOCK_M2.least + (BLOCK_M2.most - BLOCK_M2.least) * chanceAt(centre)) {
            const widthM = areaM2 / Math.max(...sidesOf(outline).map((side) => distance(...side)));
            return blocks.push({
                outline,
                use: widthM < NARROWEST_BLOCK_M || chanceAt(centre, 1) < 0.04 ? 'park' : 'homes',
            });
        }
        const cuts = outline.flatMap((_corner, index) => cutFrom(outline, index));
        const [{ line, halves }] = cuts.sort((one, other) => other.merit - one.merit);
        streets.push({ line, servesM2: areaM2 });
        halves.forEach(divide);
    }
    plotsBetween(roads).forEach(divide);
    return { streets, blocks };
}

/** The outlines of the houses that face a block's streets. */
export function housesIn(outline) {
    const sides = sidesOf(outline);
    const [centres, houses] = [[], []];
    for (const [from, to] of sides) {
        const along = directionOf(from, to);
        const count = Math.floor(distance(from, to) / HOUSE.frontageM);
        for (let index = 1; index < count; index++) {
            const centre = moved(between(from, to, index / count), leftOf(along), HOUSE.setBackM);
            const hasRoom =
                sides.every((side) => distanceToLeg(centre, side) > HOUSE.setBackM - 2) &&
                centres.every((other) => distance(centre, other) > HOUSE.frontageM - 2);
            if (!hasRoom || chanceAt(centre) < 0.08 || !contains(outline, centre)) continue;
            const [halfWidth, halfDepth] = [6 + 4 * chanceAt(centre, 1), 6 + 5 * chanceAt(centre, 2)];
            const corner = (across, back) =>
                moved(moved(centre, along, across * halfWidth), leftOf(along), back * halfDepth);
            centres.push(centre);
            houses.push([corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)]);
        }
    }
    return houses;
}
