import { useEffect, useState } from 'react';

import { watchList } from '../services/liveData.js';

/**
 * A query's documents while a screen shows them, for history that is not kept on the phone; null until the server
 * answers. `constraints` must keep its identity between renders. When only it changes, the old rows stay meanwhile.
 */
export function useLiveList(path, constraints) {
    const [answer, setAnswer] = useState(null);
    useEffect(() => watchList(path, constraints, (list) => setAnswer({ path, list })), [path, constraints]);
    return answer?.path === path ? answer.list : null;
}
