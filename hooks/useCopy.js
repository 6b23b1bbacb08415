import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { logFailure } from '../services/log.js';
import { showToast } from '../services/toast.js';

/** `copy(text, words)` fills the clipboard, says so, and resolves to whether it did. `icon` is for its button. */
export function useCopy() {
    const [copied, setCopied] = useState(false);

    async function copy(text, words) {
        const worked = await setStringAsync(text).catch(logFailure('copying', false));
        setCopied(worked);
        if (worked) showToast(words);
        else showToast('Not copied. Try again.', 'caution');
        return worked;
    }

    return { copy, icon: copied ? 'check' : 'content-copy' };
}
