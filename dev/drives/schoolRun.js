/** A made-up day of a family's driver round Lekki, for showing and testing a day's story. */
import { LAGOS_HOME } from './lagosDrive.js';
import { bearing, distanceM, travel } from '../../functions/shared/geo.js';
import { readClock, SECOND_MS } from '../../functions/shared/time.js';

const FIX_EVERY_SEC = 20;

/** The position that lies so many kilometres east and north of home. */
export const point = ([eastKm, northKm]) => travel(travel(LAGOS_HOME, 90, 1000 * eastKm), 0, 1000 * northKm);

export const partWay = (from, to, share) => ({
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
});

// Each road is its corners. Near home they share corners with the Lagos drive, so that the sketch map draws one street.
const TO_SCHOOL = [
    [0, 0],
    [0.225, 0.04],
    [0.9, 0.1],
    [1.1, 1.3],
    [2.6, 1.6],
    [2.9, 3],
    [4.2, 3.3],
];
const TO_MARKET = [
    [4.2, 3.3],
    [5.2, 3.2],
    [6.6, 2.3],
    [7.8, 0.8],
    [8.2, -0.7],
    [7.5, -1.4],
];
const FROM_MARKET = [
    [7.5, -1.4],
    [5.9, -1.7],
    [4.3, -0.9],
    [2.4, -1.2],
    [0.8, -0.9],
    [0, 0],
];
const ROUND_THE_ISLAND = [
    [0, 0],
    [-1.4, 0.2],
    [-2.6, 1.1],
    [-2.3, 2.6],
    [-0.8, 2.3],
    [-0.5, 1],
    [-0.1, 0.277],
    [-0.109, 0.252],
    [-0.049, 0.029],
    [0, 0],
];

export const ROADS = {
    toSchool: TO_SCHOOL,
    toMarket: TO_MARKET,
    fromMarket: FROM_MARKET,
    roundTheIsland: ROUND_THE_ISLAND,
};

export const MARKET = { name: 'Market', ...point(FROM_MARKET[0]), radiusM: 250 };

export const SCHOOL_RUN_PLACES = [
    { name: 'Home', ...point(TO_SCHOOL[0]), radiusM: 200 },
    { name: 'School', ...point(TO_SCHOOL.at(-1)), radiusM: 250 },
];

/** Each is `[when it leaves, its road, its km/h]`. A list of speeds has one for each leg. */
export const ERRANDS = {
    toSchool: ['07:10', TO_SCHOOL, 22],
    backFromSchool: ['07:50', TO_SCHOOL.toReversed(), 34],
    dashToMarket: ['07:45', TO_MARKET, [40, 95, 128, 90, 30]],
    backFromMarket: ['10:40', FROM_MARKET, 28],
    nightOut: ['23:30', ROUND_THE_ISLAND, 46],
};

function errandFixes(dayStart, [leaves, road, kmh]) {
    const corners = road.map(point);
    const fixes = [{ ...corners[0], at: dayStart + readClock(leaves), speedKmh: 0, heading: 0 }];
    const add = (fix) => fixes.push({ ...fix, at: fixes.at(-1).at + FIX_EVERY_SEC * SECOND_MS });
    for (const [leg, to] of corners.slice(1).entries()) {
        const [from, speedKmh] = [corners[leg], kmh[leg] ?? kmh];
        const [heading, metres] = [bearing(from, to), distanceM(from, to)];
        const steps = Math.ceil(metres / ((speedKmh / 3.6) * FIX_EVERY_SEC));
        for (let step = 1; step <= steps; step++) add({ ...partWay(from, to, step / steps), speedKmh, heading });
    }
    add({ ...fixes.at(-1), speedKmh: 0 });
    return fixes;
}

/** The fixes of `errands` on the Lagos day that begins at `dayStart`. */
export const dayOfErrands = (dayStart, errands) => errands.flatMap((errand) => errandFixes(dayStart, errand));
