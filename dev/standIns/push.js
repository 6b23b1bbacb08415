import AsyncStorage from '@react-native-async-storage/async-storage';

import { URLS } from './servedFrom.js';
import { pause } from '../../functions/shared/time.js';
import { newId } from '../../services/ids.js';

const RETRY_MS = 2000;
const TOKEN_KEY = 'localPushToken';

async function installToken() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? newId();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
}

/** The local PushService: it waits on the workbench's push inbox, where a test can also post a message of its own. */
export function createLocalPush(auth) {
    const token = installToken();

    async function waitForMessages(after, signal) {
        await auth.authStateReady();
        const to = encodeURIComponent(auth.currentUser.phoneNumber);
        const url = `${URLS.workbench}/api/push/next?to=${to}&token=${await token}&after=${after}`;
        return (await fetch(url, { signal })).json();
    }

    async function listen(handler, signal) {
        let after = '';
        while (!signal.aborted) {
            const answer = await waitForMessages(after, signal).catch(() => null);
            if (!answer) await pause(RETRY_MS);
            after = answer?.cursor ?? after;
            for (const message of answer?.messages ?? []) handler(message);
        }
    }

    return {
        register: () => token,
        onMessage(handler) {
            const abort = new AbortController();
            listen(handler, abort.signal);
            return () => abort.abort();
        },
    };
}
