import { useSelector } from 'react-redux';

import Notice from './Notice.jsx';
import { lagosMoment } from '../../functions/shared/time.js';
import { useNow } from '../../hooks/useNow.js';
import { selectLive, selectOffline, selectSlow } from '../../services/connection.js';

/**
 * Says how old the screen is while the server is not answering. A screen with no `updatedAt` yet shows `Loading`
 * instead.
 */
export default function OfflineNotice({ updatedAt }) {
    const live = useSelector(selectLive);
    const offline = useSelector(selectOffline);
    const slow = useSelector(selectSlow);
    const now = useNow();
    if (live || !updatedAt) return null;

    const age = `last updated ${lagosMoment(updatedAt, now)}`;
    if (slow) {
        const text = 'Maigadi is still loading, so some of this may be old. You can make changes meanwhile.';
        return <Notice tone="neutral" icon="cloud-sync-outline" title={`Slow connection, ${age}`} text={text} />;
    }
    if (!offline) return <Notice tone="neutral" icon="cloud-sync-outline" title={`Connecting, ${age}`} />;
    return <Notice icon="cloud-off-outline" title={`Offline, ${age}`} text="Things may have changed." />;
}
