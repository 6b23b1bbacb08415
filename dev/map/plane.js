/** Flat geometry for the sketch map. A point is `[east, north]` in metres from the demo's home. */
export const minus = ([x, y], [otherX, otherY]) => [x - otherX, y - otherY];

export const moved = ([x, y], [byX, byY], times = 1) => [x + byX * times, y + byY * times];

export const distance = (from, to) => Math.hypot(from[0] - to[0], from[1] - to[1]);

export const between = (from, to, share) => moved(from, minus(to, from), share);

export const directionOf = (from, to) => moved([0, 0], minus(to, from), 1 / distance(from, to));

export const leftOf = ([x, y]) => [-y, x];

const cross = ([x, y], [otherX, otherY]) => x * otherY - y * otherX;

export const legsOf = (line) => line.slice(1).map((to, index) => [line[index], to]);

export const sidesOf = (polygon) => legsOf([...polygon, polygon[0]]);

/** Positive for a polygon whose corners run anticlockwise. */
export const areaOf = (polygon) => sidesOf(polygon).reduce((sum, [from, to]) => sum + cross(from, to), 0) / 2;

export const centreOf = (points) => points.reduce((sum, point) => moved(sum, point, 1 / points.length), [0, 0]);

/** Where two legs cross, or null. */
export function crossing([from, to], [otherFrom, otherTo]) {
    const [way, otherWay, apart] = [minus(to, from), minus(otherTo, otherFrom), minus(otherFrom, from)];
    const shares = [otherWay, way].map((each) => cross(apart, each) / cross(way, otherWay));
    return shares.every((share) => share >= 0 && share <= 1) ? between(from, to, shares[0]) : null;
}

export function distanceToLeg(point, [from, to]) {
    const [way, offset] = [minus(to, from), minus(point, from)];
    const share = (way[0] * offset[0] + way[1] * offset[1]) / distance(from, to) ** 2;
    return distance(point, between(from, to, Math.min(1, Math.max(0, share))));
}

export function contains(polygon, point) {
    const ray = [point, moved(point, [1e6, 1])];
    return sidesOf(polygon).filter((side) => crossing(ray, side)).length % 2 === 1;
}

/** Rounds a line's corners by cutting them off, again and again. */
export function smoothed(line, { closed = false, times = 3 } = {}) {
    if (times === 0) return line;
    const cut = (closed ? sidesOf : legsOf)(line).flatMap((leg) => [between(...leg, 0.25), between(...leg, 0.75)]);
    return smoothed(closed ? cut : [line[0], ...cut, line.at(-1)], { closed, times: times - 1 });
}

/** A number from 0 to 1 that looks random, but is always the same for one point, so that neighbouring tiles agree. */
export function chanceAt([x, y], salt = 0) {
    const wave = Math.sin(x * 12.9898 + y * 78.233 + salt * 37.719) * 43758.5453;
    return wave - Math.floor(wave);
}
