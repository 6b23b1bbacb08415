import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import {
    selectHasNetwork,
    selectLive,
    selectOffline,
    selectServer,
    selectSlow,
    serverLost,
} from '../services/connection.js';
import { wordsDuringSos } from '../services/discreetSos.js';
import { logError } from '../services/log.js';
import { answersWithin } from '../services/probe.js';
import { showToast } from '../services/toast.js';
import { Problem, problemWords } from '../utils/problemWords.js';

// Long enough to open a connection and make one round trip on 2G.
const PROBE_WAIT_MS = 8000;
// The screen already says "Offline", so this short wait only has to notice a connection that has just come back.
const OFFLINE_PROBE_WAIT_MS = 3000;

/** A change does not wait for the listeners. But nothing is sent into a dead link, where its fate would be unknown. */
async function reachesServer(store) {
    const state = store.getState();
    if (!selectHasNetwork(state)) return false;
    // A connection counts as slow only if it has just answered a probe, so it needs no other.
    if (selectServer(state) === 'idle' || selectSlow(state)) return true;
    if (await answersWithin(selectOffline(state) ? OFFLINE_PROBE_WAIT_MS : PROBE_WAIT_MS)) return true;
    if (selectLive(store.getState())) store.dispatch(serverLost());
    return false;
}

/**
 * Wraps a change that needs the server. `run` refuses if it is out of reach, ignores a second tap, and resolves to
 * whether it worked. A failure goes to `onProblem(words, error)`. It is a toast when there is none, or when the dialog
 * or screen that would show it has closed meanwhile. A `local` change needs no server, so it runs offline too.
 * For a switch or a choice, where a second tap must not be ignored, use `useSetting`.
 */
export function useWrite(write, onProblem, { local = false } = {}) {
    const store = useStore();
    const running = useRef(false);
    const mounted = useRef(false);
    const [busy, setBusy] = useState(false);

    useEffect(() => {
        mounted.current = true;
        return () => void (mounted.current = false);
    }, []);

    async function writeOnline(...values) {
        if (!(await reachesServer(store))) throw new Problem('offline');
        try {
            await write(...values);
        } catch (error) {
            // A listener is slow to notice a link that has died without closing.
            if (error.reason === 'noAnswer' && selectLive(store.getState())) store.dispatch(serverLost());
            throw error;
        }
    }

    async function run(...values) {
        if (running.current) return false;
        running.current = true;
        setBusy(true);
        try {
            await (local ? write : writeOnline)(...values);
            return true;
        } catch (error) {
            logError(error, 'a change that the user asked for');
            const isAboutSos = error?.reason === 'sosActive';
            const words = isAboutSos ? wordsDuringSos(store.getState(), error.message) : problemWords(error);
            onProblem?.(words, error);
            if (!onProblem || !mounted.current) showToast(words, 'caution');
            return false;
        } finally {
            running.current = false;
            setBusy(false);
        }
    }

    return { run, busy };
}
