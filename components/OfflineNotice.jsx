import { useSelector } from 'react-redux';

import Notice from './Notice.jsx';
import { lagosMoment } from '../functions/shared/time.js';
import { useNow } from '../hooks/useNow.js';
import { selectLive, selectOffline } from '../services/connection.js';

/** Says how old the screen is whenever the server is not answering. `updatedAt` is its last answer, or null. */
export default function OfflineNotice({ updatedAt }) {
    const live = useSelector(selectLive);
    const offline = useSelector(selectOffline);
    const now = useNow();
    if (live || (!offline && !updatedAt)) return null;

    const age = updatedAt ? `last updated ${lagosMoment(updatedAt, now)}` : 'nothing saved yet';
    if (!offline) return <Notice tone="neutral" icon="cloud-sync-outline" title={`Connecting, ${age}`} />;
    const text = updatedAt ? 'Things may have changed.' : null;
    return <Notice icon="cloud-off-outline" title={`Offline, ${age}`} text={text} />;
}
