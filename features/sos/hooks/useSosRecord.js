import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { userPath } from '../../../functions/shared/paths.js';
import { unpackTrail } from '../../../functions/shared/sosTrail.js';
import { useLiveDocument } from '../../../hooks/useLiveDocument.js';
import { selectUid } from '../../../services/session.js';

/** The server's record of one SOS. `session` is undefined until it answers, and null when there is none. */
export function useSosRecord(id) {
    const path = userPath(useSelector(selectUid), 'sosSessions', encodeURIComponent(id));
    const points = useLiveDocument(`${path}/trail/route`)?.points;
    return { session: useLiveDocument(path), trail: useMemo(() => unpackTrail(points), [points]) };
}
