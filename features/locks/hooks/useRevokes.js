import { useState } from 'react';

import { showToast } from '../../../services/toast.js';
import { problemWords } from '../../../utils/problemWords.js';
import { changePin } from '../services/changePin.js';

/** `revoke` shows at once, through `asShown(password)`, and is taken back with a warning if the server does not take it. */
export function useRevokes() {
    const [attempts, setAttempts] = useState({});
    const note = ({ id }, attempt) => setAttempts((others) => ({ ...others, [id]: attempt }));

    async function revoke(password) {
        note(password, { status: 'revoked', asked: { state: 'revoked', rev: null }, failed: false });
        try {
            await changePin('revoke', password);
        } catch (error) {
            note(password, { revokeProblem: problemWords(error) });
            // The owner may have left the screen by now.
            showToast(`The PIN for ${password.name} may still open the door. Revoke it again.`, 'caution');
        }
    }

    const asShown = (password) =>
        password.status === 'revoked' ? password : { ...password, ...attempts[password.id] };
    return { revoke, asShown };
}
