import { changePin } from './changePin.js';
import { showToast } from '../../../services/toast.js';
import { problemWords } from '../../../utils/problemWords.js';
import { shutOutNoted } from '../shutOutsSlice.js';

/** `verb` is "freeze" or "revoke". It shows at once, and turns into a warning if the server does not take it. */
export async function shutOut(verb, password, dispatch) {
    const note = (outcome) =>
        dispatch(shutOutNoted({ passwordId: password.id, verb, follows: password.asked.at, ...outcome }));
    note();
    try {
        await changePin(verb, password);
        note({ taken: true });
    } catch (error) {
        note({ problem: problemWords(error) });
        // The owner may have left the lock's screen by now.
        showToast(`The PIN for ${password.name} may still open the door.`, 'caution');
    }
}
