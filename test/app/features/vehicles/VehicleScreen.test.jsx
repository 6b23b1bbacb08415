import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useLocalSearchParams } from 'expo-router';
import { Platform, Text } from 'react-native';

import { usablePhoneMap } from '../../../../components/map/PhoneMap.jsx';
import { devicesReceived } from '../../../../features/devices/slice.js';
import VehicleScreen from '../../../../features/vehicles/components/VehicleScreen.jsx';
import { vehicleConcerns } from '../../../../features/vehicles/index.js';
import { tripsReceived, vehicleReceived } from '../../../../features/vehicles/slice.js';
import { storyOf } from '../../../../features/vehicles/utils/dayStory.js';
import { vehicleStatus } from '../../../../features/vehicles/utils/vehicleStatus.js';
import { DAY_MS, HOUR_MS, lagosDayStart, MINUTE_MS } from '../../../../functions/shared/time.js';
import { serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { fenceAt, HOME, north } from '../../../support/drives.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('../../../../services/liveData.js', () => ({ watchDocument: () => () => {}, watchList: () => () => {} }));
jest.mock('react-native-maps', () => {
    const { View } = require('react-native');
    const MapView = (props) => <View testID="map" {...props} />;
    return { __esModule: true, default: MapView, Circle: View, Marker: View, Polyline: View };
});

const PARKED_AT = Date.parse('2027-01-08T18:40+01:00');
const PARKED = {
    position: { ...HOME, at: PARKED_AT, speedKmh: 0, heading: null },
    whereabouts: { state: 'parked', since: PARKED_AT, place: { name: 'Home' } },
};

jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T12:00+01:00'));

const trackerWith = (vehicle) => ({
    ...{ id: 'tracker-1', ownerId: 'owner', kind: 'tracker', name: 'Corolla', capabilities: ['engineControl'] },
    ...{ online: true, lastSeenAt: Date.now(), batteryPct: null },
    vehicle: {
        position: { ...HOME, at: Date.now(), speedKmh: 42, heading: 90 },
        whereabouts: { state: 'driving', since: Date.now() },
        engine: { cut: false, inDoubt: false, command: null },
        ...vehicle,
    },
});

/** A trip between two places that lie these many metres north of home. */
function tripOf(startAt, ...metres) {
    const sketch = metres
        .map(north)
        .map(({ lat, lng }) => `${lat},${lng}`)
        .join(' ');
    const endAt = startAt + 20 * MINUTE_MS;
    return { id: String(startAt), startAt, endAt, routeFrom: startAt, routeTo: endAt, distanceKm: 5, sketch };
}

function show(vehicle, { hasAndroidMapsKey = true, dashCam, live, trips } = {}) {
    const device = trackerWith(vehicle);
    Constants.expoConfig = { extra: { hasAndroidMapsKey } };
    provide({ MapCanvas: usablePhoneMap() });
    useLocalSearchParams.mockReturnValue({ id: device.id });
    renderScreen(<VehicleScreen dashCam={dashCam} />, [
        serverAnswered(),
        devicesReceived({ list: [device], at: Date.now() }),
        vehicleReceived(device.id, live ? [{ id: 'live', ...live }] : []),
        tripsReceived({ id: device.id, trips }),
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

test('a heartbeat does not make an old position on the road fresh', async () => {
    show({ position: { ...HOME, at: Date.now() - 3.5 * HOUR_MS, speedKmh: 60, heading: null } });
    expect(await screen.findByText('Seen 3 h ago')).toBeVisible();
    expect(screen.getByText('Last known position')).toBeVisible();
});

test('a parked vehicle is no concern, however old its fix or wrong the phone’s clock', () => {
    const device = trackerWith(PARKED);
    const state = storeAfter([devicesReceived({ list: [device], at: PARKED_AT })]).getState();
    for (const now of [PARKED_AT - 3 * MINUTE_MS, PARKED_AT + 5 * HOUR_MS]) {
        expect(vehicleStatus(device, now)).toEqual({ tone: 'safe', words: 'Parked at Home since 18:40' });
        expect(vehicleConcerns(state, now)).toEqual([]);
    }
});

test('the screen shows the newer of the live fix and the one on the device, and mentions a corrected clock', async () => {
    const live = (ageMs) => ({
        position: { ...HOME, at: Date.now() - ageMs, speedKmh: 77 },
        clockError: { aheadMs: HOUR_MS },
    });
    show({}, { live: live(-MINUTE_MS) });
    expect(await screen.findByText('77 km/h')).toBeVisible();
    expect(screen.getByText(/clock is 1 h ahead. Maigadi corrects this/)).toBeVisible();
    show({}, { live: live(HOUR_MS) });
    expect(await screen.findByText('42 km/h')).toBeVisible();
});

test('a tracker whose fixes are all set aside says why', async () => {
    show({ position: null, whereabouts: { state: 'unheard', fault: 'unreadableTime' } });
    expect(await screen.findByText(/times cannot be read/)).toBeVisible();
    expect(screen.queryByText(/open sky/)).toBeNull();
});

test('a vehicle that the phone stored in format 1 opens with its geofences and trips', async () => {
    const yesterday = lagosDayStart(Date.now()) - DAY_MS;
    const format1 = { position: PARKED.position, whereabouts: undefined, history: { underway: null } };
    show(
        { ...format1, geofences: [fenceAt(HOME, { id: 'home', inside: true })] },
        { trips: [tripOf(yesterday + 9 * HOUR_MS, 5000, 0)] },
    );
    expect(await screen.findByText(/^Parked at Home since/)).toBeVisible();
    expect(screen.getByText('Stop 1 to Home')).toBeVisible();
    fireEvent.press(screen.getByRole('tab', { name: 'Geofences' }));
    expect(screen.getByText('The vehicle is inside')).toBeVisible();
});

test('a day’s story joins a cold start to the last stop, numbers each unnamed one once, and owns up to a gap', () => {
    const geofences = [
        fenceAt(HOME, { id: 'home', radiusM: 150 }),
        fenceAt(HOME, { id: 'city', name: 'Lagos', radiusM: 30000 }),
    ];
    const trips = [
        [400, 5000],
        [5600, 0],
        [9000, 5050],
        [5050, 5000],
    ].map((ends, index) => tripOf((index + 1) * HOUR_MS, ...ends));
    const { entries, spots } = storyOf(trips, { geofences, before: tripOf(0, 5000, 0) });
    expect(entries.map(({ kind, title, spot }) => title ?? spot?.name ?? kind).join(' / ')).toBe(
        'Home / Home to Stop 1 / Stop 1 / Stop 1 to Home / Home / gap / Stop 2 / Stop 2 to Stop 1 / Stop 1 / Round trip from Stop 1 / Stop 1',
    );
    expect(spots.map(({ areaName }) => areaName)).toEqual([null, 'Lagos', 'Lagos']);
});

test('a reply in unknown words is quoted, and Restore shows only while the engine may be cut', async () => {
    const command = { id: 'command-1', action: 'cut', status: 'sent', reply: 'Relay OK', at: Date.now() };
    show({ engine: { cut: false, inDoubt: true, command } });
    fireEvent.press(await screen.findByRole('tab', { name: 'Controls' }));
    expect(screen.getByText(/The tracker answered “Relay OK”/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Restore engine' })).toBeVisible();

    show({
        engine: {
            cut: false,
            inDoubt: false,
            command: { ...command, status: 'failed', reason: 'restricted', reply: null },
        },
    });
    fireEvent.press(await screen.findByRole('tab', { name: 'Controls' }));
    expect(screen.getByText(/“Limit commands” switched on/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Restore engine' })).toBeNull();
});

test('an unanswered cut reads "Not confirmed", and Retry warns again', async () => {
    const command = { id: 'command-1', action: 'cut', status: 'failed', reason: 'noAnswer', at: Date.now() };
    show({ engine: { cut: false, inDoubt: true, command } });
    expect(await screen.findByText('Engine may be cut')).toBeVisible();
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

test('Night says why it has not armed a vehicle, which can still be armed by hand', async () => {
    const dueAt = Date.parse('2027-01-09T03:00+01:00');
    show({ ...PARKED, arming: { by: 'night', armedAt: null, dueAt, isAway: true } });
    expect(await screen.findByText(/away from home. If it stays here, Night arms it at 03:00/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Arm this car' })).toBeVisible();
});

test('a theft offers a cut only while the vehicle is slow, and still asks first', async () => {
    const theft = { since: Date.now(), isReported: false };
    show({ theft });
    expect(await screen.findByRole('button', { name: "It's me" })).toBeVisible();
    expect(screen.queryByText(/Cut the engine/)).toBeNull();

    show({ ...PARKED, theft });
    expect(await screen.findByText('It has stopped. Cut the engine?')).toBeVisible();
    fireEvent.press(screen.getByRole('button', { name: 'Cut the engine' }));
    expect(await screen.findByText(/people aboard/)).toBeVisible();
});

test('Night does not promise a 03:00 that is a day away', async () => {
    show({ ...PARKED, arming: { by: 'night', armedAt: null, dueAt: Date.now() + 25 * HOUR_MS, isAway: true } });
    expect(await screen.findByText(/will not arm it here tonight/)).toBeVisible();
});
