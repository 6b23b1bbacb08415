import { act, fireEvent, screen } from '@testing-library/react-native';

import PinPrompt from '../../../components/safetyPin/PinPrompt.jsx';
import DeleteAccountScreen from '../../../features/account/components/DeleteAccountScreen.jsx';
import { optionsChosen, sosTapped } from '../../../features/sos/slice.js';
import { provide } from '../../../services/platform.js';
import { callOwner } from '../../../services/server.js';
import { renderScreen } from '../../support/renderScreen.jsx';

jest.useFakeTimers();

const DISCREET_SOS = [optionsChosen({ discreet: true }), sosTapped({ id: 'tonight', startedAt: 0 })];

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

/** Makes a change that the server refuses for `reason` until it is given the PIN. Gives a spy that hears the outcome. */
async function beginChange(reason, actions) {
    function answerTo({ safetyPin }) {
        if (!safetyPin) return { error: { details: { reason } } };
        if (safetyPin === '2580') return { result: { changed: true } };
        return { error: { message: 'Wrong PIN.', details: { reason: 'wrongPin' } } };
    }
    provide({ backend: { functionsUrl: 'https://maigadi.test', auth: { authStateReady: async () => {} } } });
    globalThis.fetch = async (_url, { body }) => ({ json: async () => answerTo(JSON.parse(body).data) });
    renderScreen(<PinPrompt />, actions);

    const outcome = jest.fn();
    callOwner('contacts.remove', { id: 'ada' }).then(outcome, (error) => outcome(error.reason));
    // The sheet opens first, and its field follows.
    await settle();
    await settle();
    return outcome;
}

async function enter(pin) {
    fireEvent.changeText(screen.getByLabelText('Safety PIN'), pin);
    await settle();
}

test.each([
    ['pinDuringSos', /While an SOS is on/],
    ['pinForContact', /take away all of your contacts/],
])('a change that is refused with %s says why, and goes through with the right PIN', async (reason, words) => {
    const outcome = await beginChange(reason);
    expect(screen.getByText(words)).toBeOnTheScreen();
    await enter('1111');
    expect(screen.getByText('Wrong PIN.')).toBeOnTheScreen();
    expect(outcome).not.toHaveBeenCalled();
    await enter('2580');
    expect(outcome.mock.calls).toEqual([[{ changed: true }]]);
});

test('the prompt does not give a discreet SOS away, and closing it gives the change up', async () => {
    const outcome = await beginChange('pinDuringSos', DISCREET_SOS);
    expect(screen.queryByText(/SOS/)).toBeNull();
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await settle();
    expect(outcome.mock.calls).toEqual([['pinDeclined']]);
});

test('nor does the refusal to delete the account give a discreet SOS away', () => {
    renderScreen(<DeleteAccountScreen sosUnderway />, DISCREET_SOS);
    expect(screen.getByText(/not available right now/)).toBeOnTheScreen();
    expect(screen.queryByText(/during an SOS/)).toBeNull();
});
