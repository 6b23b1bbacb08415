import { columnOf, FIELDS, NEEDED_FIELDS } from './columns.js';
import { readTable } from './readTable.js';
import { timeReader } from './readTime.js';
import { inKmh } from './speedUnits.js';

const BLANK = /^(|[-–—?.]+|#?n\/?a|null|none|nan|\\N)$/i;

/** A number as a spreadsheet or a GPS logger writes it: "6,45", "(3.39)", "3.39-" or "3.39° W". */
function readNumber(cell) {
    const plain = cell
        .replace(/[−–]/, '-')
        .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
        .replace(',', '.')
        .replace(/\s*(°|km\/h$)\s*/i, '');
    const [, number, side] = /^([+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)\s*([NESW])?$/i.exec(plain) ?? [];
    if (!number) throw new Error('is not a number. Write it like 6.4541');
    return /^[SW]$/i.test(side) ? -Math.abs(number) : Number(number);
}

/**
 * The fixes of a CSV file's bytes, in file order. What a tracker itself might send, like 0,0 or a blank time or
 * position, is left for the server to judge. A cell that cannot be read stops with its line. `warn` hears of speeds
 * that do not fit the distances.
 */
export function readDrive(bytes, warn = console.error) {
    const { header, units, rows } = readTable(bytes);
    const columns = Object.fromEntries(FIELDS.map((field) => [field, columnOf(header, field)]));
    const cellOf = (row, field) => row?.cells[columns[field]] ?? '';
    const readTime = timeReader(rows.map((row) => cellOf(row, 'at')));
    const statedUnit = cellOf(/^speed$/i.test(cellOf(header, 'speedKmh')) ? units : header, 'speedKmh');

    function read(row, field) {
        const cell = cellOf(row, field);
        try {
            return BLANK.test(cell) ? null : (field === 'at' ? readTime : readNumber)(cell);
        } catch (error) {
            throw new Error(`Line ${row.line}: ${field} "${cell.slice(0, 60)}" ${error.message}.`);
        }
    }

    function toFix(row) {
        const isShort = NEEDED_FIELDS.some((field) => columns[field] >= row.cells.length);
        if (isShort || row.cells.slice(header.cells.length).some(Boolean)) {
            throw new Error(`Line ${row.line} has ${row.cells.length} cells, and the header ${header.cells.length}.`);
        }
        return Object.fromEntries(FIELDS.map((field) => [field, read(row, field)]));
    }

    const fixes = rows.map(toFix);
    if (fixes.every(({ at }) => at === null)) throw new Error('The file has a header but no rows with a time.');
    return inKmh(fixes, statedUnit, warn);
}
