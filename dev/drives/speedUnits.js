/** A logger's "speed" may be in any unit, and trips go wrong in silence if it is taken for km/h. The distances tell. */
import { readKmh } from '../../functions/features/hardware/values.js';
import { DRIFT_M, impliedKmh, isJump, isMoving } from '../../functions/shared/fixes.js';
import { distanceM } from '../../functions/shared/geo.js';
import { MINUTE_MS } from '../../functions/shared/time.js';

const UNITS = {
    kmh: { name: 'km/h', pattern: /^(|kmp?hr?|kph)$/ },
    mph: { name: 'mph', pattern: /^mph$/ },
    knots: { name: 'knots', pattern: /^(knots?|kn|kts?)$/ },
    mps: { name: 'm/s', pattern: /^mp?s$/ },
};
const LONGEST_LEG_MS = 10 * MINUTE_MS;
const FEWEST_LEGS = 3;
// Knots and miles an hour are 15% apart, so a unit must fit more closely than half of that.
const UNIT_TOLERANCE = 0.07;
// Straight lines cut the corners of a road, so a drive may look a good deal slower than it was, but not faster.
const FITTING_RATIOS = { least: 0.66, most: 1.35 };

const unitNameIn = (cell) => cell.toLowerCase().replace(/[^a-z0-9]|speed/g, '');

/** The unit that a cell such as "Speed (mph)" or "m/s" names. With none named, it is km/h. */
export const unitOf = (cell) => Object.keys(UNITS).find((unit) => UNITS[unit].pattern.test(unitNameIn(cell)));

/** The median of the km/h that were covered for each unit of the file's speed, or null if it has too little driving. */
function coveredKmhPerUnit(rows) {
    const fixes = rows
        .filter(({ at, lat, lng }) => ![at, lat, lng].includes(null))
        .sort((one, other) => one.at - other.at);
    const legs = fixes
        .slice(1)
        .map((to, index) => ({ from: fixes[index], to, speedKmh: impliedKmh(fixes[index], to) }))
        .filter(({ from, to }) => from.speedKmh > 0 && to.speedKmh > 0 && to.at - from.at <= LONGEST_LEG_MS)
        .filter((leg) => isMoving(leg) && !isJump(leg.from, leg.to));
    if (legs.length < FEWEST_LEGS || legs.every(({ to }) => distanceM(legs[0].from, to) < DRIFT_M)) return null;
    const ratios = legs.map(({ from, to, speedKmh }) => (2 * speedKmh) / (from.speedKmh + to.speedKmh));
    return ratios.sort((one, other) => one - other)[Math.floor(ratios.length / 2)];
}

/**
 * Turns the speeds of `rows` into km/h, from the unit that is `stated`, or with none stated from the one that fits the
 * distances. Calls `warn` if it had to work the unit out, or if the speeds do not fit.
 */
export function inKmh(rows, stated, warn) {
    let unit = unitOf(stated);
    if (!unit) throw new Error(`The unit of speed in "${stated}" is not known. Use km/h, mph, m/s or knots.`);

    const covered = coveredKmhPerUnit(rows);
    const ratio = covered / readKmh(1, unit);
    if (covered && (ratio < FITTING_RATIOS.least || ratio > FITTING_RATIOS.most)) {
        const fitting = Object.keys(UNITS).find((each) => Math.abs(covered / readKmh(1, each) - 1) <= UNIT_TOLERANCE);
        const name = UNITS[fitting]?.name;
        if (fitting && !unitNameIn(stated)) {
            unit = fitting;
            warn(`The speeds have no unit. They were read as ${name}, which is what fits the distances.`);
        } else {
            const advice = fitting
                ? `They look like ${name}. If so, name the column "speed (${name})".`
                : 'Check their unit.';
            warn(
                `The speeds do not fit the distances: the vehicle covered ${ratio.toFixed(1)} times as much ground as ` +
                    `they allow in ${UNITS[unit].name}, so the trips may be wrong. ${advice}`,
            );
        }
    }
    return rows.map((row) => ({ ...row, speedKmh: row.speedKmh && readKmh(row.speedKmh, unit) }));
}
