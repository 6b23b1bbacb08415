import { limit, orderBy } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'react';

import { watchDocument, watchList } from '../services/liveData.js';

/** A document while a screen shows it: undefined until the server answers, and null when there is none. */
export function useLiveDocument(path) {
    const [answer, setAnswer] = useState(null);
    useEffect(() => watchDocument(path, (data) => setAnswer({ path, data })), [path]);
    return answer?.path === path ? answer.data : undefined;
}

/**
 * A query's documents while a screen shows them, for history that is not kept on the phone; null until the server
 * answers. `constraints` must keep its identity between renders. When only it changes, the old rows stay meanwhile.
 */
export function useLiveList(path, constraints) {
    const [answer, setAnswer] = useState(null);
    useEffect(() => watchList(path, constraints, (list) => setAnswer({ path, list })), [path, constraints]);
    return answer?.path === path ? answer.list : null;
}

/** `useLiveList` a page at a time. `pageAfter(shown)` gives the function that adds one, or null at the end. */
export function useNewestFirst(path, timeField, pageRows) {
    const [rows, setRows] = useState(pageRows);
    const newest = useMemo(() => [orderBy(timeField, 'desc'), limit(rows)], [timeField, rows]);
    const pageAfter = (shown) => (shown?.length >= rows ? () => setRows(rows + pageRows) : null);
    return [useLiveList(path, newest), pageAfter];
}
