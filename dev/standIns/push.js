import { URLS } from './servedFrom.js';

const RETRY_MS = 2000;

/** The local PushService: it waits on the workbench's push inbox for the signed-in number. */
export const createLocalPush = (auth) => ({
    register: async () => `local:${auth.currentUser.uid}`,

    onMessage(handler) {
        const abort = new AbortController();
        let after = '';

        async function waitForNext() {
            await auth.authStateReady();
            const to = encodeURIComponent(auth.currentUser.phoneNumber);
            const response = await fetch(`${URLS.workbench}/api/push/next?to=${to}&after=${after}`, {
                signal: abort.signal,
            });
            const { cursor, messages } = await response.json();
            after = cursor;
            for (const { title, body, data, urgent } of messages) handler({ title, body, data, urgent });
        }

        (async () => {
            while (!abort.signal.aborted)
                await waitForNext().catch(() => new Promise((resume) => setTimeout(resume, RETRY_MS)));
        })();
        return () => abort.abort();
    },
});
