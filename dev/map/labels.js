/** Chooses the names that the sketch map shows at one scale. They are chosen for the whole island, so tiles agree. */
import { between, centreOf, directionOf, distance, legsOf, moved } from './plane.js';

const LETTER_PX = 6.4;
const CELL_PX = 14;
const REPEAT_EVERY_PX = 420;
const NAMESAKES_APART_PX = 280;

function alongLine({ name, line }, use, metresPerPx) {
    return legsOf(line).flatMap(([from, to]) => {
        const lengthPx = distance(from, to) / metresPerPx;
        if (lengthPx < name.length * LETTER_PX + 16) return [];
        const count = Math.ceil(lengthPx / REPEAT_EVERY_PX);
        const direction = from[0] < to[0] ? directionOf(from, to) : directionOf(to, from);
        return Array.from({ length: count }, (_, index) => ({
            name,
            use,
            direction,
            at: between(from, to, (index + 0.5) / count),
        }));
    });
}

/** The most important come first. */
function candidates({ areas, blocks, roads, streets }, metresPerPx) {
    const upTo = (mostMetresPerPx, list) => (metresPerPx <= mostMetresPerPx ? list : []);
    const landmarks = blocks
        .filter(({ name }) => name)
        .map(({ name, use, outline }) => ({ name, use, at: centreOf(outline) }));
    return [
        ...areas.filter(({ use }) => metresPerPx <= (use === 'water' ? 80 : 20)),
        ...upTo(10, landmarks),
        ...upTo(20, roads).flatMap((road) => alongLine(road, 'road', metresPerPx)),
        ...upTo(5, streets).flatMap((street) => alongLine(street, 'street', metresPerPx)),
    ];
}

/** Gives each `{ name, use, at, direction }` that has room, which is when no earlier name touches its cells of a grid. */
export function chooseLabels(island, metresPerPx) {
    const [taken, placesByName] = [new Set(), {}];
    return candidates(island, metresPerPx).filter(({ name, use, at, direction = [1, 0] }) => {
        const namesakes = (placesByName[name] ??= []);
        if (namesakes.some((other) => distance(at, other) < NAMESAKES_APART_PX * metresPerPx)) return false;
        const halfPx = (name.length * LETTER_PX * (use === 'district' ? 1.3 : 1)) / 2;
        const cells = [];
        for (let px = -halfPx; px <= halfPx; px += CELL_PX / 2) {
            const [x, y] = moved(at, direction, px * metresPerPx).map((metres) =>
                Math.round(metres / metresPerPx / CELL_PX),
            );
            cells.push(`${x},${y}`, `${x - 1},${y}`, `${x},${y - 1}`, `${x - 1},${y - 1}`);
        }
        if (cells.some((cell) => taken.has(cell))) return false;
        for (const cell of cells) taken.add(cell);
        namesakes.push(at);
        return true;
    });
}
