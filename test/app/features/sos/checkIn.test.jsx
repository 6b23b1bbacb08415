import { act, fireEvent, screen } from '@testing-library/react-native';

import { checkInReceived } from '../../../../features/sos/checkIn.js';
import CheckInScreen, { NewCheckIn } from '../../../../features/sos/components/CheckInScreen.jsx';
import { callOwner } from '../../../../services/server.js';
import { profileReceived } from '../../../../services/session.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js', () => ({ callOwner: jest.fn(() => new Promise(() => {})) }));
jest.mock('../../../../hooks/useStepBack.js', () => ({ useStepBack() {} }));

const checkInThat = (status) =>
    checkInReceived({ current: { id: 'tonight', status, dueAt: 1, alertAt: 2, note: '', contacts: [] }, at: 3 });

test('a PIN typed for more time never confirms a check-in that is missed meanwhile', async () => {
    const store = renderScreen(<CheckInScreen />, [profileReceived({ hasSafetyPin: true }), checkInThat('reminded')]);
    fireEvent.press(screen.getByText('30 more minutes'));
    await act(async () => store.dispatch(checkInThat('missed')));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Safety PIN'), '2580'));
    expect(callOwner.mock.calls).toEqual([['sos.putOffCheckIn', { id: 'tonight', pin: '2580' }]]);
});

test('"30 min" counts from when the check-in starts, however long the screen was open', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00+01:00') });
    renderScreen(<NewCheckIn />);
    await act(async () => fireEvent.press(screen.getByText('30 min')));
    await act(() => jest.advanceTimersByTimeAsync(40 * 60_000));
    expect(screen.getByRole('radio', { name: '30 min' })).toBeChecked();
    await act(async () => fireEvent.press(screen.getByText('Start check-in')));
    const dueAt = Date.parse('2027-01-08T11:10:00+01:00');
    expect(callOwner).toHaveBeenLastCalledWith('sos.startCheckIn', { dueAt, note: '' });
    jest.useRealTimers();
});
