import { orderBy } from 'firebase/firestore';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { userPath } from '../../../functions/shared/paths.js';
import { SOS_KEPT_MS } from '../../../functions/shared/retention.js';
import { unpackTrail } from '../../../functions/shared/sos.js';
import { useLiveDocument, useLiveList } from '../../../hooks/useLiveData.js';
import { selectUid } from '../../../services/session.js';
import { selectWaiting } from '../evidenceSlice.js';

const OLDEST_FIRST = [orderBy('createdAt')];

export const useSosPath = (id) => userPath(useSelector(selectUid), 'sosSessions', encodeURIComponent(id));

/** The server's record of one SOS. `session` is undefined until it answers, and null when there is none. */
export function useSosRecord(id) {
    const path = useSosPath(id);
    const points = useLiveDocument(`${path}/trail/route`)?.points;
    return { session: useLiveDocument(path), trail: useMemo(() => unpackTrail(points), [points]) };
}

/** One SOS's evidence in order: what the store holds, and what is still only `onPhone`. */
export function useEvidence(sessionId) {
    const records = useLiveList(`${useSosPath(sessionId)}/evidence`, OLDEST_FIRST);
    const waiting = useSelector(selectWaiting);

    return useMemo(() => {
        const onPhone = waiting
            .filter((item) => item.sessionId === sessionId)
            .map((item) => ({ ...item, onPhone: true, deleteAt: item.createdAt + SOS_KEPT_MS }));
        const stored = records?.filter((item) => item.uploaded) ?? [];
        const byId = new Map([...onPhone, ...stored].map((item) => [item.id, item]));
        return [...byId.values()].sort((one, other) => one.createdAt - other.createdAt);
    }, [records, waiting, sessionId]);
}
