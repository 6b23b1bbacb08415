import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHasOpenAlert } from '../selectors.js';

/** Opens the alert screen for as long as an alert is undismissed, except over the route `neverOver`. */
export default function AlarmOpener({ neverOver }) {
    const pathname = usePathname();
    const open = useSelector(selectHasOpenAlert);
    useEffect(() => {
        if (!open || pathname === '/alarm' || pathname === neverOver) return;
        Keyboard.dismiss();
        router.navigate('/alarm');
    }, [open, pathname, neverOver]);
    return null;
}
