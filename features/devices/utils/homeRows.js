import { SPACE } from '../../../constants/theme.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { inRows } from '../../../utils/inRows.js';
import { wordsFit } from '../../../utils/titleFit.js';
import { GROUP_TITLES } from '../constants.js';

export const TILE_PADDING_PX = 12;
export const TILE_ICON_PX = 18;
// Enough of a third card shows to say that the row scrolls.
const PEEK_PX = 32;
const MOST_IN_SCROLLING_ROW = 6;
const PHONE_COLUMNS = 2;

const halfRowPx = ({ width }) => (width - 2 * SPACE.gutter - SPACE.md) / PHONE_COLUMNS;
const scrollingCardPx = ({ width }) => (width - SPACE.gutter - PEEK_PX) / PHONE_COLUMNS - SPACE.sm;

/** A narrow card shows no place, so it must not break a name in mid-word, nor need its place to be told from another. */
function fitNarrowCards(members, cardPx, { fontScale }) {
    const roomPx = (cardPx - 2 * TILE_PADDING_PX - TILE_ICON_PX - SPACE.xs) / fontScale;
    const placeOf = new Map(members.map(({ name, place }) => [name, place]));
    return members.every(({ name, place }) => placeOf.get(name) === place && wordsFit(name, 'smallStrong', roomPx));
}

/**
 * Home as flat `rows`, so that a long list draws only what is in view. A group's first row carries its title. The grid
 * is `wide` only when some group can use the extra columns. Otherwise a group of one takes whole rows, and so does one
 * that does not fit narrow cards. On a phone a small group is one row that scrolls sideways, with cards `cardPx` wide,
 * so that every group starts on the first screen.
 */
export function homeRows(devices, fittingColumns, screen) {
    const groups = Object.entries(GROUP_TITLES).map(([group, title]) => ({
        title,
        members: devices.filter((device) => DEVICE_KINDS[device.kind].group === group),
    }));
    const mostColumns = Math.min(fittingColumns, Math.max(...groups.map(({ members }) => members.length)));
    const wide = mostColumns > PHONE_COLUMNS;
    const sharesRows = (members) => wide || (members.length > 1 && fitNarrowCards(members, halfRowPx(screen), screen));
    const cardPx = scrollingCardPx(screen);
    const scrolls = (members) =>
        fittingColumns === PHONE_COLUMNS &&
        members.length > PHONE_COLUMNS &&
        members.length <= MOST_IN_SCROLLING_ROW &&
        fitNarrowCards(members, cardPx, screen);

    const rows = groups.flatMap(({ title, members }) => {
        if (scrolls(members)) return { key: title, title, columns: PHONE_COLUMNS, cardPx, devices: members };
        const columns = sharesRows(members) ? mostColumns : 1;
        return inRows(members, columns).map((row, index) => ({
            key: `${title}:${index}`,
            title: index === 0 ? title : null,
            columns,
            devices: row,
        }));
    });
    return { rows, wide };
}
