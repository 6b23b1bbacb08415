import { router } from 'expo-router';

/** What the home-screen widget opens, followed by this phone's key. */
export const SOS_WIDGET_LINK = 'maigadi://start-sos/';

export function goBack() {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

export const goTo = (path) => () => router.navigate(path);
