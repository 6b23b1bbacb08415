import { useSelector } from 'react-redux';

import Notice from './Notice.jsx';
import { lagosMoment } from '../../functions/shared/time.js';
import { useNow } from '../../hooks/useNow.js';
import { selectLive, selectOffline } from '../../services/connection.js';

/** Says how old the screen is while the server is not answering. Until there is an `updatedAt`, `Loading` speaks. */
export default function OfflineNotice({ updatedAt }) {
    const live = useSelector(selectLive);
    const offline = useSelector(selectOffline);
    const now = useNow();
    if (live || !updatedAt) return null;

    const age = `last updated ${lagosMoment(updatedAt, now)}`;
    if (!offline) return <Notice tone="neutral" icon="cloud-sync-outline" title={`Connecting, ${age}`} />;
    return <Notice icon="cloud-off-outline" title={`Offline, ${age}`} text="Things may have changed." />;
}
