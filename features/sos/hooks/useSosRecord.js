import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { userPath } from '../../../functions/shared/paths.js';
import { unpackTrail } from '../../../functions/shared/sosTrail.js';
import { watchDocument } from '../../../services/liveData.js';
import { selectUid } from '../../../services/session.js';

function useDocument(path) {
    const [answer, setAnswer] = useState(null);
    useEffect(() => watchDocument(path, (data) => setAnswer({ path, data })), [path]);
    return answer?.path === path ? answer.data : undefined;
}

/** The server's record of one SOS. `session` is undefined until it answers, and null when there is none. */
export function useSosRecord(id) {
    const path = userPath(useSelector(selectUid), 'sosSessions', encodeURIComponent(id));
    const points = useDocument(`${path}/trail/route`)?.points;
    return { session: useDocument(path), trail: useMemo(() => unpackTrail(points), [points]) };
}
