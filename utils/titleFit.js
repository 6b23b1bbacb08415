import { TYPE_SCALE } from '../constants/theme.js';

// The average width of a letter in Inter, as a share of the font size. A wrong guess only makes the bar taller.
const LETTER_WIDTH = 0.54;
const BAR_LINES = 3;

/** About how many lines a text takes within `roomPx`. */
export function linesOf(text, variant, roomPx) {
    const letters = text.replace(/\p{M}/gu, '').length;
    return Math.ceil((letters * LETTER_WIDTH * TYPE_SCALE[variant].fontSize) / roomPx);
}

/** Whether a text can wrap within `roomPx` and break no word. */
export const wordsFit = (text, variant, roomPx) => text.split(' ').every((word) => linesOf(word, variant, roomPx) <= 1);

/** The largest text variant in which a title fits the `roomPx` between a bar's buttons, or null when none does. */
export function titleFit({ title, subtitle }, roomPx) {
    const spareLines = BAR_LINES - linesOf(subtitle || '', 'small', roomPx);
    const fits = (variant, mostLines) =>
        linesOf(title, variant, roomPx) <= Math.min(mostLines, spareLines) && wordsFit(title, variant, roomPx);
    if (fits('name', 1)) return 'name';
    return fits('strong', 2) ? 'strong' : null;
}
