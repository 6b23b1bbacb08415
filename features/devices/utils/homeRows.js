import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { inRows } from '../../../utils/inRows.js';
import { GROUP_TITLES } from '../constants.js';

const PHONE_COLUMNS = 2;

/**
 * Home as flat `rows`, so that a long list draws only what is in view. A group's first row carries its title. The grid
 * is `wide` only when some group can use the extra columns; otherwise a group of one takes its whole row.
 */
export function homeRows(devices, fittingColumns) {
    const groups = Object.entries(GROUP_TITLES).map(([group, title]) => ({
        title,
        members: devices.filter((device) => DEVICE_KINDS[device.kind].group === group),
    }));
    const columns = Math.min(fittingColumns, Math.max(1, ...groups.map(({ members }) => members.length)));
    const wide = columns > PHONE_COLUMNS;
    const rows = groups.flatMap(({ title, members }) =>
        inRows(members, columns).map((row, index) => ({
            key: `${title}:${index}`,
            title: index === 0 ? title : null,
            columns: wide ? columns : Math.min(columns, members.length),
            devices: row,
        })),
    );
    return { rows, wide };
}
