/**
 * While a discreet SOS is on, nothing outside its own screen may show that it is. This sits below the features because
 * any of them may have to stay silent during an SOS, or say that something cannot be done.
 */
import { useSelector } from 'react-redux';

import { phoneNow } from './clock.js';
import { showToast } from './toast.js';
import { silencesAlert } from '../functions/shared/sos.js';

export const selectDiscreetSos = (state) => Boolean(state.sos?.session?.discreet);

/** Whether an alert about this `kind` of incident, or about anything else, must make no sound just now. */
export const selectSilencedBySos = ({ sos }, kind) =>
    Boolean(sos?.session) && silencesAlert(sos.session, kind, phoneNow());

/** Gives `words` that mention the SOS, or during a discreet one, words that could have any cause. */
export const wordsDuringSos = (state, words) =>
    selectDiscreetSos(state) ? 'This is not available right now. Try again later.' : words;

/** Gives `unlessSos(action)`, which swaps an action for a refusal while `sosUnderway`. */
export function useUnlessSos(sosUnderway) {
    const refusal = useSelector((state) => wordsDuringSos(state, 'You cannot do this during an SOS. End it first.'));
    return (action) => (sosUnderway ? () => showToast(refusal, 'caution') : action);
}
