import { router } from 'expo-router';

export function goBack() {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

export const goTo = (path) => () => router.navigate(path);
