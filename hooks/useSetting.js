import { useEffect, useRef, useState } from 'react';

import { useWrite } from './useWrite.js';

// The server's reply can arrive before the listener has brought the new value. This is long enough for 2G.
const LISTENER_LAG_MS = 10000;

/**
 * A setting that saves as soon as it is tapped, and for which the last choice wins. Choices go to `save` one at a time,
 * and one that a later tap has overtaken is skipped.
 *
 * `value` is the choice until the server has it, and `stored` after that or after a failure. `choose` resolves to
 * whether the last choice was saved, and `pendingSave` gives that promise until it settles, and null after that.
 * Failures are reported as `useWrite` reports them.
 */
export function useSetting(stored, save, onProblem) {
    const write = useWrite(save, onProblem);
    const [choice, setChoice] = useState(null);
    const latest = useRef(null);
    const saving = useRef(null);

    if (choice?.saved && choice.value === stored) setChoice(null);

    useEffect(() => {
        if (!choice?.saved) return;
        const timer = setTimeout(() => setChoice(null), LISTENER_LAG_MS);
        return () => clearTimeout(timer);
    }, [choice]);

    async function saveLatest() {
        let sent, saved;
        do {
            sent = latest.current;
            saved = await write.run(sent);
        } while (sent !== latest.current);
        saving.current = null;
        setChoice(saved ? { value: sent, saved } : null);
        return saved;
    }

    function choose(value) {
        latest.current = value;
        setChoice({ value, saved: false });
        saving.current = saving.current ?? saveLatest();
        return saving.current;
    }

    const pendingSave = () => saving.current;

    return { value: choice ? choice.value : stored, choose, pendingSave, busy: choice?.saved === false };
}
