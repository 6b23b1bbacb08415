import Papa from 'papaparse';

import { FIELDS, missingFields } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const NOTE = /^(```|#(?!n\/a)|(grand |sub)?total|sum\b|average)/i;

// A spreadsheet keeps a cell as text by writing '6.5 or ="6.5".
const tidyCell = (cell) =>
    cell
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/^[\s='"]+|[\s'"]+$/g, '');

function rowsOf(text, options) {
    const { data, errors } = Papa.parse(text, { newline: '\n', ...options });
    const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
    return data.map((cells, row) => ({ line: row + 1, cells: cells.map(tidyCell), unclosed: row === unclosed?.row }));
}

/** The header is the first row that names the needed columns, under whichever delimiter makes it do so. */
function findHeader(text) {
    const [header] = DELIMITERS.flatMap((delimiter) =>
        rowsOf(text, { delimiter, preview: HEADER_WITHIN_ROWS }).map((row) => ({ ...row, delimiter })),
    ).sort((one, other) => missingFields(one.cells).length - missingFields(other.cells).length);

    const missing = missingFields(header.cells);
    if (missing.length === 0) return header;
    throw new Error(
        `The file has no column named ${missing.join(' or ')}. Save it as CSV in UTF-8, with the header ${FIELDS.join()}.`,
    );
}

/** Blank rows, comments, totals, captions and repeats of the header hold no data. */
function holdsData({ cells }) {
    const filled = cells.filter(Boolean);
    const isCaption = filled.length === 1 && /^\p{L}/u.test(cells[0]);
    return filled.length > 0 && !NOTE.test(filled[0]) && !isCaption && missingFields(cells).length > 0;
}

/** A drive's `header`, the row of `units` under it if there is one, and its `rows`, each as `{ line, cells }`. */
export function readTable(bytes) {
    const text = new TextDecoder().decode(bytes).replace(/\r+\n?/g, '\n');
    if (!text.trim()) throw new Error('The file is empty.');
    if (text.includes('\0')) throw new Error('The file is not UTF-8 text. Save it as "CSV UTF-8".');

    const header = findHeader(text);
    const body = rowsOf(text, { delimiter: header.delimiter }).slice(header.line);
    const unclosed = body.find((row) => row.unclosed);
    if (unclosed) throw new Error(`Line ${unclosed.line}: a quotation mark is never closed.`);
    const units = body[0]?.cells.some((cell) => /\d/.test(cell)) ? undefined : body.shift();
    return { header, units, rows: body.filter(holdsData) };
}
