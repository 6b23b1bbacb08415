import { useSelector } from 'react-redux';

import ActiveSos from './ActiveSos.jsx';
import Countdown from './Countdown.jsx';
import RestingSos from './RestingSos.jsx';
import SosElsewhere from './SosElsewhere.jsx';
import { selectSession, selectSosElsewhere } from '../../slice.js';

export default function SosScreen() {
    const session = useSelector(selectSession);
    const elsewhereId = useSelector(selectSosElsewhere);
    if (session?.status === 'countdown') return <Countdown session={session} />;
    if (session) return <ActiveSos session={session} />;
    return elsewhereId ? <SosElsewhere key={elsewhereId} id={elsewhereId} /> : <RestingSos />;
}
