import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { devicesReceived } from '../../../../features/devices/slice.js';
import DeviceSettingsScreen from '../../../../features/pairing/components/DeviceSettingsScreen.jsx';
import { renderScreen } from '../../../support/renderScreen.jsx';

const DOOR = { id: 'door', ownerId: 'owner', kind: 'lock', place: '', addedAt: 0, channels: {} };
const named = (name) => devicesReceived({ list: [{ ...DOOR, name }], at: 1 });

test('the form starts from a name that another phone has just given', async () => {
    useLocalSearchParams.mockReturnValue({ id: DOOR.id });
    const store = renderScreen(<DeviceSettingsScreen>{() => null}</DeviceSettingsScreen>, [named('Door')]);
    act(() => void store.dispatch(named('Shop door')));
    fireEvent.press(screen.getByText('Place'));
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Shop door');
});
