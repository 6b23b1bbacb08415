import { orderBy } from 'firebase/firestore';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { userPath } from '../../../functions/shared/paths.js';
import { SOS_KEPT_MS } from '../../../functions/shared/retention.js';
import { useLiveList } from '../../../hooks/useLiveList.js';
import { selectUid } from '../../../services/session.js';
import { selectWaiting } from '../evidenceSlice.js';

const OLDEST_FIRST = [orderBy('createdAt')];

/** One SOS's evidence in order: what the store holds, and what is still only `onPhone`. */
export function useEvidence(sessionId) {
    const path = userPath(useSelector(selectUid), 'sosSessions', encodeURIComponent(sessionId), 'evidence');
    const records = useLiveList(path, OLDEST_FIRST);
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
