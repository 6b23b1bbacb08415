import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { noticeOpened, selectTapped } from '../slice.js';
import { selectPushRoute } from '../utils/noticeRoute.js';

const selectTappedRoute = (state) => selectTapped(state) && selectPushRoute(state, selectTapped(state));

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
