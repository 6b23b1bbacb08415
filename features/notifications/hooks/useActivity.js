import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { userPath } from '../../../functions/shared/paths.js';
import { useNewestFirst } from '../../../hooks/useNewestFirst.js';
import { selectLive } from '../../../services/connection.js';
import { logFailure } from '../../../services/log.js';
import { callInBackground } from '../../../services/server.js';
import { selectUid } from '../../../services/session.js';
import { ACTIVITY_PAGE_ROWS, selectActivity, selectReadAt } from '../slice.js';

/** Activity, a page more at each `loadOlder`. Showing it marks it read; `readAt` stays as it was on opening. */
export function useActivity() {
    const kept = useSelector(selectActivity);
    // Held, because the screen renders once more after a sign-out.
    const [uid] = useState(useSelector(selectUid));
    const [heard, pageAfter] = useNewestFirst(userPath(uid, 'activity'), 'at', ACTIVITY_PAGE_ROWS);
    const entries = heard ?? kept.list;

    const storedReadAt = useSelector(selectReadAt);
    const [readAt] = useState(storedReadAt);
    const live = useSelector(selectLive);
    const upTo = entries[0]?.at ?? 0;
    const marksRead = useIsFocused() && live && upTo > storedReadAt;
    useEffect(() => {
        // If this fails the count stays on the bell, and the next visit tries again.
        if (marksRead)
            callInBackground('notifications.markRead', { upTo }).catch(logFailure('marking Activity as read'));
    }, [marksRead, upTo]);

    return { entries, readAt, updatedAt: kept.updatedAt, loadOlder: pageAfter(entries) };
}
