import { EVIDENCE_HELD_MS } from '../../../functions/shared/retention.js';
import { phoneNow } from '../../../services/clock.js';
import { callOwner } from '../../../services/server.js';
import { selectUid, signedOut, whileLeaving } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { Problem } from '../../../utils/problemWords.js';

const ALREADY_ENDED = ['signedOut', 'badToken'];

// This phone's own listener may already have heard of the sign-out, and ended the session.
const endSession = (dispatch, getState) => selectUid(getState()) && dispatch(signedOut());

/** Leaving erases this phone's files. The server keeps a robber from destroying evidence, but only what has reached it. */
export function refuseWhileEvidenceIsHeld(_dispatch, getState) {
    const { evidence, sos } = getState();
    if (evidence.waiting.length > 0 && phoneNow() - sos.lastEnded?.endedAt < EVIDENCE_HELD_MS) {
        throw new Problem('evidenceHeld', { message: 'You cannot do this so soon after an SOS. Try again tomorrow.' });
    }
}

/** The server goes first, so that this account's alarms cannot reach whoever uses the phone next. */
export const signOutOfPhone = () => async (dispatch) => {
    dispatch(refuseWhileEvidenceIsHeld);
    await whileLeaving(() => callOwner('account.signOut')).catch((error) => {
        if (!ALREADY_ENDED.includes(error.reason)) throw error;
    });
    dispatch(endSession);
};

/** Gives the risks that held the deletion back, or null once the account is gone. */
export const deleteAccount =
    (pin, acceptedRisks = []) =>
    async (dispatch) => {
        const accepted = acceptedRisks.map(({ deviceId }) => deviceId);
        const { deleted, risks } = await whileLeaving(() => callOwner('account.delete', { pin, accepted }));
        if (!deleted) return risks;
        dispatch(endSession);
        showToast('Your account was deleted');
        return null;
    };
