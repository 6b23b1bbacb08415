import { logError } from '../../../services/log.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { problemWords } from '../../../utils/problemWords.js';
import { revocationNoted } from '../slice.js';

/** `verb` is "freeze", "unfreeze", "revoke", "retry", "extend" or "rename". */
export const changePin = (verb, { deviceId, id }, fields) =>
    callOwner(`locks.${verb}Pin`, { deviceId, passwordId: id, ...fields });

/** As `changePin`, for passwords of one lock. Only "freeze" and "unfreeze" take more than one. */
export function changePins(verb, passwords) {
    if (passwords.length === 1) return changePin(verb, passwords[0]);
    const passwordIds = passwords.map(({ id }) => id);
    return callOwner(`locks.${verb}Pins`, { deviceId: passwords[0].deviceId, passwordIds });
}

/** The change shows at once, and turns into a warning if the server does not take it. */
export async function freezeOrRevoke(verb, passwords, dispatch) {
    const note = (outcome) => dispatch(revocationNoted({ passwords, verb, ...outcome }));
    note();
    try {
        await changePins(verb, passwords);
        note({ taken: true });
    } catch (error) {
        logError(error, 'freezing or revoking a guest PIN');
        note({ problem: problemWords(error) });
        // The owner may have left the lock's screen by now.
        const which = passwords.length === 1 ? `The PIN for ${passwords[0].name}` : `${passwords.length} PINs`;
        showToast(`${which} may still open the door.`, 'caution');
    }
}
