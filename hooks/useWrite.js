import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { selectOffline } from '../services/connection.js';
import { showToast } from '../services/toast.js';
import { Problem, problemWords } from '../utils/problemWords.js';

/**
 * Wraps a change that needs the server. `run` refuses at once when offline, ignores a second tap, and resolves to
 * whether it worked. A failure goes to `onProblem(words, error)`, which shows a toast unless one is given. A `local`
 * change needs no server, so it runs offline too.
 */
export function useWrite(write, onProblem = (words) => showToast(words, 'caution'), { local = false } = {}) {
    const store = useStore();
    const running = useRef(false);
    const [busy, setBusy] = useState(false);

    async function run(...values) {
        if (running.current) return false;
        running.current = true;
        setBusy(true);
        try {
            if (!local && selectOffline(store.getState())) throw new Problem('offline');
            await write(...values);
            return true;
        } catch (error) {
            onProblem(problemWords(error), error);
            return false;
        } finally {
            running.current = false;
            setBusy(false);
        }
    }

    return { run, busy };
}
