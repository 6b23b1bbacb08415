import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useLocalSearchParams } from 'expo-router';
import { Platform, Text } from 'react-native';

import { usablePhoneMap } from '../../../../components/map/PhoneMap.jsx';
import { devicesReceived } from '../../../../features/devices/slice.js';
import VehicleScreen from '../../../../features/vehicles/components/VehicleScreen.jsx';
import { UNHEARD_VEHICLE } from '../../../../functions/features/vehicles/rules/steps.js';
import { HOUR_MS } from '../../../../functions/shared/time.js';
import { serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { HOME } from '../../../support/drives.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('../../../../hooks/useLiveList.js', () => ({ useLiveList: () => null }));
jest.mock('react-native-maps', () => {
    const { View } = require('react-native');
    const MapView = (props) => <View testID="map" {...props} />;
    return { __esModule: true, default: MapView, Circle: View, Marker: View, Polyline: View };
});

function show(vehicle, { hasAndroidMapsKey = true, dashCam } = {}) {
    const position = { ...HOME, at: Date.now(), speedKmh: 42, heading: 90 };
    const device = {
        ...{ id: 'tracker-1', ownerId: 'owner', kind: 'tracker', name: 'Corolla', capabilities: ['engineControl'] },
        ...{ online: true, lastSeenAt: Date.now(), batteryPct: null },
        vehicle: { ...UNHEARD_VEHICLE, history: {}, position, ...vehicle },
    };
    Constants.expoConfig = { extra: { hasAndroidMapsKey } };
    provide({ MapCanvas: usablePhoneMap() });
    useLocalSearchParams.mockReturnValue({ id: device.id });
    renderScreen(<VehicleScreen dashCam={dashCam} />, [
        serverAnswered(),
        devicesReceived({ list: [device], at: Date.now() }),
    ]);
}

test('with a key, the map shows with the speed and heading', async () => {
    show();
    expect(await screen.findByTestId('map')).toBeVisible();
    expect(screen.getByText('42 km/h')).toBeVisible();
    expect(screen.getByText('Moving east')).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Dash cam' })).toBeNull();
});

test('with no maps key, Android mounts no map and shows the coordinates', async () => {
    show({}, { hasAndroidMapsKey: false });
    const onAndroid = Platform.OS === 'android';
    expect(await screen.findAllByText('6.45410, 3.39470')).toHaveLength(onAndroid ? 2 : 1);
    expect(screen.queryAllByTestId('map')).toHaveLength(onAndroid ? 0 : 1);
});

test('a heartbeat does not make an old position fresh', async () => {
    show({ position: { ...HOME, at: Date.now() - 3.5 * HOUR_MS, speedKmh: 0, heading: null } });
    expect(await screen.findByText('Seen 3 h ago')).toBeVisible();
    expect(screen.getByText('Last known position')).toBeVisible();
});

test('an unanswered cut reads "Not confirmed", and Retry warns again', async () => {
    const command = { id: 'command-1', action: 'cut', status: 'failed', reason: 'noAnswer', at: Date.now() };
    show({ engine: { cut: false, inDoubt: true, command } });
    expect(await screen.findByText('Engine state unknown')).toBeVisible();
    fireEvent.press(screen.getByRole('tab', { name: 'Controls' }));
    expect(screen.getByText('Not confirmed')).toBeVisible();
    expect(screen.queryByText('Engine is cut')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText(/people aboard/)).toBeVisible();
});

test('a dash cam gets its tab, where its picture takes the map’s place', async () => {
    show({}, { dashCam: <Text>Front view</Text> });
    fireEvent.press(await screen.findByRole('tab', { name: 'Dash cam' }));
    expect(screen.getByText('Front view')).toBeVisible();
    expect(screen.queryByTestId('map')).toBeNull();
});
