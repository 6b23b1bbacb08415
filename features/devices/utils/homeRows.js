import { SPACE } from '../../../constants/metrics.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { inRows } from '../../../utils/inRows.js';
import { wordsFit } from '../../../utils/titleFit.js';
import { GROUP_TITLES } from '../constants.js';

export const TILE_PADDING_PX = 14;
const PHONE_COLUMNS = 2;

function fitsHalfRow({ name }, { width, fontScale }) {
    const roomPx = (width - 2 * SPACE.gutter - SPACE.md) / PHONE_COLUMNS - 2 * TILE_PADDING_PX;
    return wordsFit(name, 'strong', roomPx / fontScale);
}

/**
 * Home as flat `rows`, so that a long list draws only what is in view. A group's first row carries its title. The grid
 * is `wide` only when some group can use the extra columns. Otherwise a group of one takes whole rows, and so does one
 * with a name that half of the `screen` would break in mid-word.
 */
export function homeRows(devices, fittingColumns, screen) {
    const groups = Object.entries(GROUP_TITLES).map(([group, title]) => ({
        title,
        members: devices.filter((device) => DEVICE_KINDS[device.kind].group === group),
    }));
    const mostColumns = Math.min(fittingColumns, Math.max(...groups.map(({ members }) => members.length)));
    const wide = mostColumns > PHONE_COLUMNS;
    const sharesRows = (members) => wide || (members.length > 1 && members.every((one) => fitsHalfRow(one, screen)));

    const rows = groups.flatMap(({ title, members }) => {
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
