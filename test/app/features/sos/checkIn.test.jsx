import { act, fireEvent, screen } from '@testing-library/react-native';

import { checkInReceived } from '../../../../features/sos/checkInSlice.js';
import CheckInScreen from '../../../../features/sos/components/checkIn/CheckInScreen.jsx';
import { callOwner } from '../../../../services/server.js';
import { profileReceived } from '../../../../services/session.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js', () => ({ callOwner: jest.fn(() => new Promise(() => {})) }));

const checkInThat = (status) =>
    checkInReceived({ current: { id: 'tonight', status, dueAt: 1, alertAt: 2, note: '', contacts: [] }, at: 3 });

test('a PIN typed for more time never confirms a check-in that is missed meanwhile', async () => {
    const store = renderScreen(<CheckInScreen />, [profileReceived({ hasSafetyPin: true }), checkInThat('reminded')]);
    fireEvent.press(screen.getByText('30 more minutes'));
    await act(async () => store.dispatch(checkInThat('missed')));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Safety PIN'), '2580'));
    expect(callOwner.mock.calls).toEqual([['sos.putOffCheckIn', { id: 'tonight', pin: '2580' }]]);
});
