import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectHasUnseenAlarm } from '../slice.js';

/** Opens the alert screen for as long as an alarm is undismissed, except over the route `neverOver`. */
export default function AlarmOpener({ neverOver }) {
    const pathname = usePathname();
    const unseen = useSelector(selectHasUnseenAlarm);
    useEffect(() => {
        if (unseen && pathname !== '/alarm' && pathname !== neverOver) router.navigate('/alarm');
    }, [unseen, pathname, neverOver]);
    return null;
}
