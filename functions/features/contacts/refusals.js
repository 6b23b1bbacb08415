/** The refusals that make sure an emergency always has somebody to tell. */
import { Refusal } from '../../services/refusal.js';

export function refuseWithoutContacts(vault, what) {
    if (!vault.contacts?.length) throw new Refusal('noContacts', `${what} needs a trusted contact. Add one first.`);
}

/** Whoever has taken the phone must not be able to cut the contacts off. */
export function refuseDuringSos(vault, deed) {
    if (vault.activeSosId) throw new Refusal('sosActive', `You cannot ${deed} during an SOS. End it first.`);
}

/** As `refuseDuringSos`, for a change that would also leave a check-in with nobody or nothing to show. */
export function refuseDuringSosOrCheckIn(vault, deed) {
    refuseDuringSos(vault, deed);
    if (vault.checkIn)
        throw new Refusal(
            'checkInActive',
            `You cannot ${deed} during a check-in. Open it and tap “Check in now” first.`,
        );
}
