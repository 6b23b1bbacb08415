import { columnOf, FIELDS, kmhPerUnit, NEEDED_FIELDS } from './columns.js';
import { readNumber } from './readNumber.js';
import { readTable } from './readTable.js';
import { timeReader } from './readTime.js';

const BLANK = /^(|[-–—?.]+|#?n\/?a|null|none|nan|\\N)$/i;

/**
 * The fixes of a CSV file's bytes, in file order. What a tracker itself might send, like 0,0 or a blank time or
 * position, is left for the server to judge. A cell that cannot be read stops with its line.
 */
export function readDrive(bytes) {
    const { header, units, rows } = readTable(bytes);
    const columns = Object.fromEntries(FIELDS.map((field) => [field, columnOf(header, field)]));
    const cellOf = (row, field) => row?.cells[columns[field]] ?? '';
    const readTime = timeReader(rows.map((row) => cellOf(row, 'at')));
    const toKmh = kmhPerUnit(cellOf(header, 'speedKmh'), cellOf(units, 'speedKmh'));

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
        const fix = Object.fromEntries(FIELDS.map((field) => [field, read(row, field)]));
        return { ...fix, speedKmh: fix.speedKmh && fix.speedKmh * toKmh };
    }

    const fixes = rows.map(toFix);
    if (fixes.every(({ at }) => at === null)) throw new Error('The file has a header but no rows with a time.');
    return fixes;
}
