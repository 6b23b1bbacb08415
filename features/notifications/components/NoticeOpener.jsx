import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { isEpisodeOver } from '../../../functions/shared/detectors.js';
import { selectDevice } from '../../devices/slice.js';
import { noticeOpened, selectTapped } from '../slice.js';
import { selectNoticeRoute } from '../utils/noticeRoute.js';

function selectTappedRoute(state) {
    const tapped = selectTapped(state);
    if (!tapped) return null;
    const device = selectDevice(state, tapped.deviceId);
    if (tapped.level === 'alarm' && !(device && isEpisodeOver(device, Number(tapped.episode)))) return '/alarm';
    return selectNoticeRoute(state, tapped) ?? (tapped.level === 'test' ? '/notifications' : '/activity');
}

/** Opens what a tapped notice is about. It waits while the alert screen or the route `neverOver` is in front. */
export default function NoticeOpener({ neverOver }) {
    const dispatch = useDispatch();
    const route = useSelector(selectTappedRoute);
    const pathname = usePathname();
    useEffect(() => {
        if (!route || pathname === neverOver || (pathname === '/alarm' && route !== pathname)) return;
        dispatch(noticeOpened());
        if (route !== pathname) router.navigate(route);
    }, [route, pathname, neverOver, dispatch]);
    return null;
}
