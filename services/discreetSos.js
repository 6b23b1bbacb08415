/**
 * While a discreet SOS is on, nothing outside its own screen may show that it is. This sits below the features because
 * any of them may have to say that something cannot be done during an SOS.
 */
import { useSelector } from 'react-redux';

import { showToast } from './toast.js';

export const selectDiscreetSos = (state) => Boolean(state.sos?.session?.discreet);

/** Gives `words` that mention the SOS, or during a discreet one, words that could have any cause. */
export const wordsDuringSos = (state, words) =>
    selectDiscreetSos(state) ? 'This is not available right now. Try again later.' : words;

/** Gives `unlessSos(action)`, which swaps an action for a refusal while `sosUnderway`. */
export function useUnlessSos(sosUnderway) {
    const refusal = useSelector((state) => wordsDuringSos(state, 'You cannot do this during an SOS. End it first.'));
    return (action) => (sosUnderway ? () => showToast(refusal, 'caution') : action);
}
