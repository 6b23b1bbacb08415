import { useState } from 'react';
import { useSelector } from 'react-redux';

import ActiveSos, { SosElsewhere } from './ActiveSos.jsx';
import Countdown from './Countdown.jsx';
import RestingSos from './RestingSos.jsx';
import { selectConcealed, selectSession, selectSosElsewhere } from '../../slice.js';

export default function SosScreen() {
    const session = useSelector(selectSession);
    const concealed = useSelector(selectConcealed);
    const elsewhereId = useSelector(selectSosElsewhere);

    // When another phone's SOS ends on this screen, the screen must describe that one, and not this phone's last.
    const [watchedId, setWatchedId] = useState(null);
    const nowWatchedId = session ? null : (elsewhereId ?? watchedId);
    if (nowWatchedId !== watchedId) setWatchedId(nowWatchedId);

    if (concealed) return null;
    if (session?.status === 'countdown') return <Countdown session={session} />;
    if (session) return <ActiveSos session={session} />;
    return elsewhereId ? (
        <SosElsewhere key={elsewhereId} id={elsewhereId} />
    ) : (
        <RestingSos endedElsewhereId={watchedId} />
    );
}
