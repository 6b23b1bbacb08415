import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { inRows } from '../../../utils/inRows.js';
import { GROUP_TITLES } from '../constants.js';

/** Home as flat rows, so that a long list draws only what is in view. A group's first row carries its title. */
export function homeRows(devices, columns) {
    return Object.entries(GROUP_TITLES).flatMap(([group, title]) => {
        const members = devices.filter((device) => DEVICE_KINDS[device.kind].group === group);
        return inRows(members, columns).map((row, index) => ({
            key: `${group}:${index}`,
            title: index === 0 ? title : null,
            devices: row,
        }));
    });
}
