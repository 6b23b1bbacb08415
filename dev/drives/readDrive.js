import Papa from 'papaparse';

import { timeReader } from './readTime.js';
import { readKmh } from '../../functions/features/hardware/values.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const NEEDED = ['at', 'lat', 'lng'];
const COLUMNS = {
    at: /^(at|(fix|gps|date)?time|timestamp)(utc)?$/,
    lat: /^lat(itude)?(deg)?$/,
    lng: /^(lng|lon|long|longitude)(deg)?$/,
    speedKmh: /^speed(kmh|kph|mph|ms|mps|knots|kn)?$/,
    heading: /^(heading|course|bearing)(deg)?$/,
};
const UNIT_ALIASES = { ms: 'mps', kn: 'knots' };
const BLANK = /^(|[-–—?.]+|#?n\/?a|null|none|nan|\\N)$/i;

// A spreadsheet keeps a cell as text by writing '6.5 or ="6.5".
const tidyCell = (cell) =>
    cell
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/^[\s='"]+|[\s'"]+$/g, '');

const plainName = (cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, '');
const isNamed = (field) => (cell) => COLUMNS[field].test(plainName(cell));
const missingFrom = (cells) => NEEDED.filter((field) => !cells.some(isNamed(field)));

function rowsOf(text, options) {
    const { data, errors } = Papa.parse(text, { newline: '\n', ...options });
    const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
    return data.map((cells, row) => ({ line: row + 1, cells: cells.map(tidyCell), unclosed: row === unclosed?.row }));
}

/** The header is the first row that names the needed columns, under whichever delimiter makes it do so. */
function findHeader(text) {
    const [header] = DELIMITERS.flatMap((delimiter) =>
        rowsOf(text, { delimiter, preview: HEADER_WITHIN_ROWS }).map((row) => ({ ...row, delimiter })),
    ).sort((one, other) => missingFrom(one.cells).length - missingFrom(other.cells).length);

    const missing = missingFrom(header?.cells ?? []);
    if (missing.length === 0) return header;
    throw new Error(
        `The file has no column named ${missing.join(' or ')}. ` +
            `Save it as CSV in UTF-8, with the header ${Object.keys(COLUMNS).join(',')}.`,
    );
}

function columnOf({ line, cells }, field) {
    const exact = cells.filter((cell) => plainName(cell) === plainName(field));
    const [name, rival] = exact.length > 0 ? exact : cells.filter(isNamed(field));
    if (rival) throw new Error(`Line ${line}: both "${name}" and "${rival}" could be ${field}. Remove one.`);
    return cells.indexOf(name);
}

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
 * The fixes of a CSV file's bytes, in file order. What a tracker itself might send, like 0,0 or a blank position, is
 * left for the server to judge. A cell that cannot be read stops with its line.
 */
export function readDrive(bytes) {
    const text = new TextDecoder().decode(bytes).replace(/\r+\n?/g, '\n');
    if (text.includes('\0')) throw new Error('The file is not UTF-8 text. Save it as "CSV UTF-8".');
    const header = findHeader(text);
    const columns = Object.fromEntries(Object.keys(COLUMNS).map((field) => [field, columnOf(header, field)]));
    const cellOf = ({ cells }, field) => cells[columns[field]] ?? '';

    // Blank rows, comments, totals and repeats of the header are not fixes.
    const isNote = (row) =>
        /^(```|#(?!n\/a)|(grand |sub)?total|sum\b|average)/i.test(row.cells.find(Boolean) ?? '#') ||
        missingFrom(row.cells).length === 0 ||
        (row.cells.filter(Boolean).length === 1 && /^\p{L}/u.test(row.cells[0]));
    const body = rowsOf(text, { delimiter: header.delimiter }).slice(header.line);
    const units = /\d/.test(body[0]?.cells) ? undefined : body.shift();
    const rows = body.filter((row) => row.unclosed || !isNote(row));
    const readTime = timeReader(rows.map((row) => cellOf(row, 'at')));
    const unit = plainName(cellOf(header, 'speedKmh')).replace('speed', '') || (units && cellOf(units, 'speedKmh'));
    const unitName = plainName(unit ?? '');
    const toKmh = readKmh(1, UNIT_ALIASES[unitName] ?? unitName) ?? 1;

    function read(row, field) {
        const cell = cellOf(row, field);
        try {
            return BLANK.test(cell) ? null : (field === 'at' ? readTime : readNumber)(cell);
        } catch (error) {
            throw new Error(`Line ${row.line}: ${field} "${cell.slice(0, 60)}" ${error.message}.`);
        }
    }

    function toFix(row) {
        if (row.unclosed) throw new Error(`Line ${row.line}: a quotation mark is never closed.`);
        const isShort = NEEDED.some((field) => columns[field] >= row.cells.length);
        if (isShort || row.cells.slice(header.cells.length).some(Boolean)) {
            throw new Error(`Line ${row.line} has ${row.cells.length} cells, and the header ${header.cells.length}.`);
        }
        const fix = Object.fromEntries(Object.keys(COLUMNS).map((field) => [field, read(row, field)]));
        return { ...fix, speedKmh: fix.speedKmh && fix.speedKmh * toKmh };
    }

    const fixes = rows.map(toFix).filter(({ at }) => at !== null);
    if (fixes.length === 0) throw new Error('The file has a header but no rows with a time.');
    return fixes;
}
