import { lagosDayStart } from '../../../functions/shared/time.js';

/** The grid as flat rows, so that it draws only what is in view. The first row of a day carries `day`. */
export function mediaRows(items, columns) {
    const rows = [];
    let lastDay;
    for (const item of items) {
        const day = lagosDayStart(item.createdAt);
        if (day !== lastDay) rows.push({ key: item.id, day, items: [item] });
        else if (rows.at(-1).items.length === columns) rows.push({ key: item.id, items: [item] });
        else rows.at(-1).items.push(item);
        lastDay = day;
    }
    return rows;
}
