import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { newId } from '../../../services/ids.js';
import { COUNTDOWN_MS, sosTapped } from '../slice.js';

export function useStartSos() {
    const store = useStore();
    return useCallback(() => {
        if (store.getState().contacts.list.length > 0) {
            store.dispatch(sosTapped({ id: newId(), shareToken: newId(), startedAt: Date.now() + COUNTDOWN_MS }));
        }
        router.navigate('/sos');
    }, [store]);
}
