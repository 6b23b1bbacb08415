import { getRandomValues } from 'expo-crypto';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { COUNTDOWN_MS } from '../../../functions/shared/sos.js';
import { newId } from '../../../services/ids.js';
import { selectHasNobody, sosTapped } from '../slice.js';

// Thirty-two letters, so that each is as likely as the next, and none that looks like another if it must be read out.
const TOKEN_LETTERS = 'abcdefghijkmnpqrstuvwxyz23456789';

const newShareToken = () =>
    Array.from(getRandomValues(new Uint8Array(32)), (byte) => TOKEN_LETTERS[byte % TOKEN_LETTERS.length]).join('');

export function useStartSos() {
    const store = useStore();
    return useCallback(() => {
        if (!selectHasNobody(store.getState())) {
            const startedAt = Date.now() + COUNTDOWN_MS;
            store.dispatch(sosTapped({ id: newId(), shareToken: newShareToken(), senderKey: newId(), startedAt }));
        }
        Keyboard.dismiss();
        router.navigate('/sos');
    }, [store]);
}
