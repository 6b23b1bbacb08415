import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { watchAppState } from '../services/appState.js';

const isInFront = () => AppState.currentState !== 'background';

/** False while another screen covers this one, or the app is in the background. */
export function useOnScreen() {
    const inFront = useSyncExternalStore(watchAppState, isInFront);
    return useIsFocused() && inFront;
}
