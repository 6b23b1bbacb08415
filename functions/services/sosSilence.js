/**
 * Keeps pushes and texts away from a phone whose discreet SOS is on, since a sound could give away somebody who is hiding.
 * The app runs for the whole of an SOS, so it still hears of an alarm from Firestore, and shows it silently.
 */
import { userPath } from '../shared/paths.js';
import { silencesAlert } from '../shared/sos.js';

/**
 * Gives the recipient's vault without the addresses at which these `words` must not arrive yet. A message that is left
 * with no address `isHeld`, and is tried again at least once a minute.
 */
export async function withoutSilentPhones(tx, { uid, channel }, vault, words) {
    if (!vault?.sosPhoneIds?.length) return vault;
    const active = await tx.list(userPath(uid, 'sosSessions'), { where: [['status', '==', 'active']], peek: true });
    const silent = active.filter((session) => silencesAlert(session, words.data?.kind, tx.now));

    if (channel === 'push') {
        const maySound = ([id]) => !silent.some(({ phoneId }) => phoneId === id);
        return { ...vault, phones: Object.fromEntries(Object.entries(vault.phones).filter(maySound)) };
    }
    // Somebody who has only a sign-in code must not be able to stop the owner's texts.
    return silent.some(({ untrusted }) => !untrusted) ? { ...vault, phone: null } : vault;
}
