import { AppState } from 'react-native';

export const isAppActive = () => AppState.currentState === 'active';

/** Gives the function that stops listening. */
export function watchAppState(onChange) {
    const listener = AppState.addEventListener('change', onChange);
    return () => listener.remove();
}

export const onReturnToApp = (act) => watchAppState((state) => state === 'active' && act());
