import { callOwner } from '../../../services/server.js';
import { selectUid, signedOut } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';

const ALREADY_ENDED = ['signedOut', 'badToken'];

/** The server goes first, so that this account's alarms cannot reach whoever uses the phone next. */
export const signOutOfPhone = () => async (dispatch) => {
    await callOwner('account.signOut').catch((error) => {
        if (!ALREADY_ENDED.includes(error.reason)) throw error;
    });
    dispatch(signedOut());
};

/** Gives the risks that held the deletion back, or null once the account is gone. */
export const deleteAccount =
    (pin, acceptedRisks = []) =>
    async (dispatch, getState) => {
        const accepted = acceptedRisks.map(({ deviceId }) => deviceId);
        const { deleted, risks } = await callOwner('account.delete', { pin, accepted });
        if (!deleted) return risks;
        // The profile's listener may have heard first.
        if (selectUid(getState())) dispatch(signedOut());
        showToast('Your account was deleted');
        return null;
    };
