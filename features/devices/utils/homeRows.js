/** Gives Home's cards the roomiest layout in which all their rows fit on the screen, or else the most compact one. */
import { SPACE } from '../../../constants/theme.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { inRows } from '../../../utils/inRows.js';
import { wordsFit } from '../../../utils/titleFit.js';
import { GROUP_TITLES } from '../constants.js';

export const TILE_PADDING_PX = 10;
export const TILE_BADGE_PX = 32;

const PHONE_COLUMNS = 2;
const MOST_IN_SCROLLING_ROW = 6;
// The greeting, the status and the mode are above the cards, and the dock is below them.
const AROUND_CARDS_PX = 290;

// The heights of a card, of a camera's picture, and of a group's title with the space round it.
const ROOMY = { cardPx: 56, picturePx: 88, titlePx: 26 };
const COMPACT = { cardPx: 52, picturePx: 68, titlePx: 18 };

// The first that fits is used. Where cards go `sideways`, a small group is one row that scrolls.
const LAYOUTS = [
    { size: ROOMY, sideways: false },
    { size: ROOMY, sideways: true },
    { size: COMPACT, sideways: true },
];

/** How a card is drawn. One that is `alone` in its row also shows its place. */
export const WHOLE_ROW_SHAPE = { ...ROOMY, alone: true, pictureAbove: false };

const hasPicture = ({ kind }) => kind === 'camera' || kind === 'dashCam';

const needPlaces = (members) =>
    members.some((one) => members.some((other) => one.name === other.name && one.place !== other.place));

function fitHalfRows(members, { width, fontScale }) {
    const cardPx = (width - 2 * SPACE.gutter - SPACE.md) / PHONE_COLUMNS;
    const badgePx = members.every(hasPicture) ? 0 : TILE_BADGE_PX + SPACE.sm;
    const roomPx = (cardPx - 2 * TILE_PADDING_PX - badgePx) / fontScale;
    return members.every(({ name }) => wordsFit(name, 'smallStrong', roomPx));
}

function rowsOfGroup({ title, members }, { size, sideways }, { fittingColumns, mostColumns, screen }) {
    const mayShareRows = members.length > 1 && fittingColumns > 1 && !needPlaces(members);
    const isSmallOnPhone = fittingColumns === PHONE_COLUMNS && members.length <= MOST_IN_SCROLLING_ROW;
    if (sideways && mayShareRows && isSmallOnPhone) {
        const shape = { ...size, alone: false, pictureAbove: size === ROOMY && members.every(hasPicture) };
        return [{ key: title, title, scrolls: true, shape, devices: members }];
    }
    const isGrid = mayShareRows && (!isSmallOnPhone || members.every(hasPicture)) && fitHalfRows(members, screen);
    const columns = isGrid || mostColumns > PHONE_COLUMNS ? mostColumns : 1;
    const shape = { ...size, alone: columns === 1, pictureAbove: columns > 1 };
    return inRows(members, columns).map((devices, index) => ({
        key: `${title}:${index}`,
        title: index === 0 ? title : null,
        columns,
        shape,
        devices,
    }));
}

function heightOf({ title, devices, shape: { cardPx, picturePx, titlePx, pictureAbove } }) {
    const withPicturePx = pictureAbove ? picturePx + cardPx : picturePx;
    return SPACE.md + (title ? titlePx : 0) + (devices.some(hasPicture) ? withPicturePx : cardPx);
}

/**
 * Gives flat `rows`, so that a long list draws only what is in view. A group's first row carries its title. The grid is
 * `wide` only when some group can use a tablet's extra columns. `screen` is `{ width, height, fontScale }`, without
 * the system's bars.
 */
export function homeRows(devices, fittingColumns, screen) {
    const groups = Object.entries(GROUP_TITLES).map(([group, title]) => ({
        title,
        members: devices.filter((device) => DEVICE_KINDS[device.kind].group === group),
    }));
    const mostColumns = Math.min(fittingColumns, Math.max(...groups.map(({ members }) => members.length)));
    const choices = LAYOUTS.map((layout) =>
        groups.flatMap((group) => rowsOfGroup(group, layout, { fittingColumns, mostColumns, screen })),
    );
    const fits = (rows) =>
        rows.reduce((sumPx, row) => sumPx + heightOf(row), AROUND_CARDS_PX) * screen.fontScale <= screen.height;
    return { rows: choices.find(fits) ?? choices.at(-1), wide: mostColumns > PHONE_COLUMNS };
}
