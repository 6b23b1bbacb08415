import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { selectLive } from '../../../services/connection.js';
import { logFailure } from '../../../services/log.js';
import { callInBackground } from '../../../services/server.js';
import { selectUid } from '../../../services/session.js';
import { watchActivity } from '../services/watchActivity.js';
import { ACTIVITY_PAGE_ROWS, isForReader, newestOf, selectActivity, selectIsNews, selectReadAt } from '../slice.js';

/** The `newest` entries of every home together. The first page is the one kept on the phone. */
function useNewestEntries(uid, rows) {
    const store = useStore();
    const kept = useSelector(selectActivity);
    const [longer, setLonger] = useState({ joined: {} });

    useEffect(() => {
        if (rows === ACTIVITY_PAGE_ROWS) return;
        return watchActivity({ uid, store }, rows, (list, homeId) =>
            setLonger((heard) =>
                homeId ? { ...heard, joined: { ...heard.joined, [homeId]: list } } : { ...heard, list },
            ),
        );
    }, [uid, store, rows]);

    return useMemo(() => {
        // The kept lists say which homes there are, so one that is left goes from the longer lists too.
        const joined = Object.entries(kept.joined).map(([homeId, list]) => longer.joined[homeId] ?? list);
        return newestOf([longer.list ?? kept.list, ...joined], rows);
    }, [kept, longer, rows]);
}

/** Activity, a page more at each `loadOlder`. Showing it marks it read, but `newIds` are those that were not on opening. */
export function useActivity() {
    // Kept in state, because the screen renders once more after a sign-out has cleared the uid.
    const [uid] = useState(useSelector(selectUid));
    const [rows, setRows] = useState(ACTIVITY_PAGE_ROWS);
    const newest = useNewestEntries(uid, rows);
    const entries = newest.filter((entry) => isForReader(entry, uid));
    const updatedAt = useSelector((state) => selectActivity(state).updatedAt);

    const storedReadAt = useSelector(selectReadAt);
    const isShowing = useIsFocused();
    // The screen stays mounted in the dock, so what was new on this visit is let go when the visit ends.
    const [readAt, setReadAt] = useState(storedReadAt);
    if (!isShowing && readAt !== storedReadAt) setReadAt(storedReadAt);
    const newIds = useSelector(
        (state) => entries.filter((entry) => entry.at > readAt && selectIsNews(state, entry)).map(({ id }) => id),
        shallowEqual,
    );
    const live = useSelector(selectLive);
    const upTo = newest[0]?.at ?? 0;
    const marksRead = isShowing && live && upTo > storedReadAt;
    useEffect(() => {
        // If this fails the count stays in the dock, and the next visit tries again.
        if (marksRead)
            callInBackground('notifications.markRead', { upTo }).catch(logFailure('marking Activity as read'));
    }, [marksRead, upTo]);

    const loadOlder = newest.length >= rows ? () => setRows(rows + ACTIVITY_PAGE_ROWS) : null;
    return { entries, newIds, updatedAt, loadOlder };
}
