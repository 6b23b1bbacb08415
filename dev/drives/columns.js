import { unitOf } from './speedUnits.js';

export const NEEDED_FIELDS = ['at', 'lat', 'lng'];

const plainName = (cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, '');

const named = (pattern) => (cell) => pattern.test(plainName(cell));

const IS_COLUMN_OF = {
    at: named(/^(at|(fix|gps|date)?time|timestamp)(utc)?$/),
    lat: named(/^lat(itude)?(deg)?$/),
    lng: named(/^(lng|lon|long|longitude)(deg)?$/),
    speedKmh: (cell) => /^speed\s*[([]/i.test(cell) || (/^speed/i.test(cell) && Boolean(unitOf(cell))),
    heading: named(/^(heading|course|bearing)(deg)?$/),
};

export const FIELDS = Object.keys(IS_COLUMN_OF);

export const missingFields = (cells) => NEEDED_FIELDS.filter((field) => !cells.some(IS_COLUMN_OF[field]));

/** The place of `field` in the header, or -1. Our own name for it wins over any other. */
export function columnOf({ line, cells }, field) {
    const exact = cells.filter((cell) => plainName(cell) === plainName(field));
    const [name, rival] = exact.length > 0 ? exact : cells.filter(IS_COLUMN_OF[field]);
    if (rival) throw new Error(`Line ${line}: both "${name}" and "${rival}" could be ${field}. Remove one.`);
    return cells.indexOf(name);
}
