import { limit, orderBy } from 'firebase/firestore';
import { useMemo, useState } from 'react';

import { useLiveList } from './useLiveList.js';

/** `useLiveList` a page at a time. `pageAfter(shown)` gives the function that adds one, or null at the end. */
export function useNewestFirst(path, timeField, pageRows) {
    const [rows, setRows] = useState(pageRows);
    const newest = useMemo(() => [orderBy(timeField, 'desc'), limit(rows)], [timeField, rows]);
    const pageAfter = (shown) => (shown?.length >= rows ? () => setRows(rows + pageRows) : null);
    return [useLiveList(path, newest), pageAfter];
}
