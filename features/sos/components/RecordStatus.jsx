import { useSelector } from 'react-redux';

import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { selectOffline } from '../../../services/connection.js';

/** The phone keeps no copy of the server's SOS records, so this says when `what` is still to come or may be stale. */
export default function RecordStatus({ what, loaded }) {
    if (!useSelector(selectOffline)) return loaded ? null : <Loading what={what} />;
    if (loaded) return <Notice icon="cloud-off-outline" title="Offline" text="Things may have changed." />;
    return (
        <EmptyState
            icon="cloud-off-outline"
            tone="neutral"
            title={`Connect to see ${what}`}
            text="It is kept online, so that it is safe if you lose this phone."
        />
    );
}
