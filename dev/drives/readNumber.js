/** A number as a spreadsheet or a GPS logger writes it: "6,45", "(3.39)", "3.39-" or "3.39° W". */
export function readNumber(cell) {
    const plain = cell
        .replace(/[−–]/, '-')
        .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
        .replace(',', '.')
        .replace(/\s*(°|km\/h$)\s*/i, '');
    const [, number, side] = /^([+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)\s*([NESW])?$/i.exec(plain) ?? [];
    if (!number) throw new Error('is not a number. Write it like 6.4541');
    return /^[SW]$/i.test(side) ? -Math.abs(number) : Number(number);
}
