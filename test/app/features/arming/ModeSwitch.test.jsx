import { act, fireEvent, screen } from '@testing-library/react-native';

import AlarmChoice from '../../../../features/arming/components/AlarmChoice.jsx';
import EntryBanner from '../../../../features/arming/components/EntryBanner.jsx';
import ModesScreen from '../../../../features/arming/components/ModesScreen.jsx';
import ModeSwitch from '../../../../features/arming/components/ModeSwitch.jsx';
import { devicesReceived } from '../../../../features/devices/slice.js';
import { ownHomesReceived } from '../../../../features/homes/slice.js';
import { armingOf } from '../../../../functions/shared/arming.js';
import { newHome } from '../../../../functions/shared/homes.js';
import { serverAnswered, serverLost } from '../../../../services/connection.js';
import { callOwner } from '../../../../services/server.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js', () => ({ callOwner: jest.fn(async () => ({})) }));
jest.mock('../../../../services/probe.js', () => ({ answersWithin: async () => true }));

const NOW = Date.parse('2027-01-08T22:00+01:00');
const DOOR = {
    id: 'door',
    ownerId: 'amina',
    kind: 'doorSensor',
    name: 'Front door',
    online: true,
    sensor: { open: false },
};

beforeEach(() => jest.useFakeTimers({ now: NOW }).clearAllMocks());

const homeIs = (arming) =>
    ownHomesReceived({ list: [{ ...newHome('amina'), arming: { ...armingOf(), since: NOW, ...arming } }], at: NOW });

const show = (element, devices, arming) =>
    renderScreen(element, [
        signedIn('amina'),
        profileReceived({ id: 'amina', hasSafetyPin: true }),
        devicesReceived({ list: devices, at: NOW }),
        homeIs(arming),
        serverAnswered(),
    ]);

test('a home with only a gas detector is not shown modes', () => {
    show(<ModeSwitch />, [{ id: 'gas', ownerId: 'amina', kind: 'gasDetector' }]);
    expect(screen.queryByText('Night')).toBeNull();
});

test('one tap asks for Night, which shows as on only once the server has it', async () => {
    const store = show(<ModeSwitch />, [DOOR]);
    await act(async () => fireEvent.press(screen.getByText('Night')));
    expect(callOwner).toHaveBeenCalledWith('arming.setMode', { homeId: 'amina', mode: 'night' });
    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
    act(() => void store.dispatch(homeIs({ mode: 'night' })));
    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});

describe('while a slow link is still carrying a tap on Night', () => {
    async function tapNightAndThen(modes, pin) {
        show(<ModeSwitch />, [DOOR]);
        let answer;
        callOwner.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
        for (const name of ['Night', ...modes]) await act(async () => fireEvent.press(screen.getByText(name)));
        if (pin) await act(async () => fireEvent.changeText(screen.getByLabelText('Safety PIN'), pin));
        await act(async () => answer({}));
    }

    test('a tap on Away follows it', async () => {
        await tapNightAndThen(['Away']);
        expect(callOwner.mock.calls.map(([, { mode }]) => mode)).toEqual(['night', 'away']);
    });

    test('a tap on Off asks for the PIN, and is sent last', async () => {
        await tapNightAndThen(['Away', 'Off'], '2580');
        expect(callOwner).toHaveBeenLastCalledWith('arming.setMode', { homeId: 'amina', mode: 'off', pin: '2580' });
    });
});

test('leaving Night asks for the PIN when the server says that it would disarm a vehicle', async () => {
    show(<ModeSwitch />, [DOOR], { mode: 'night' });
    callOwner.mockRejectedValueOnce({ reason: 'pinNeeded' });
    await act(async () => fireEvent.press(screen.getByText('Away')));
    expect(screen.getByText(/This disarms the vehicles that Night has armed/)).toBeTruthy();
    await act(async () => fireEvent.changeText(screen.getByLabelText('Safety PIN'), '2580'));
    expect(callOwner).toHaveBeenLastCalledWith('arming.setMode', { homeId: 'amina', mode: 'away', pin: '2580' });
});

test('an armed home names the sensor that a power cut has taken', () => {
    show(<ModeSwitch />, [{ ...DOOR, online: false }], { mode: 'night' });
    expect(screen.getByText('Night is on, but is not watching Front door.')).toBeTruthy();
});

test('the entry delay counts down, and is not shown from the cache', () => {
    const store = show(<EntryBanner />, [DOOR], { mode: 'away', entryDueAt: NOW + 30000 });
    act(() => jest.advanceTimersByTime(12000));
    expect(screen.getByText(/The alarm rings in 18 s/)).toBeTruthy();
    act(() => void store.dispatch(serverLost()));
    expect(screen.queryByText(/The alarm/)).toBeNull();
});

test.each([
    ['night', { ...DOOR, kind: 'motionSensor' }],
    ['away', { ...DOOR, alarmChoice: { armedFrom: 'never' } }],
    ['away', { ...DOOR, kind: 'tracker', vehicle: {} }],
    ['away', { ...DOOR, kind: 'camera', via: { through: 'camera' } }],
    ['away', { ...DOOR, kind: 'siren', online: false }],
    ['away', { ...DOOR, online: false, lastSeenAt: NOW - 1, claimedElsewhereAt: NOW }],
])('%s says so when no device watches in it', (mode, device) => {
    show(<ModeSwitch />, [device], { mode, since: NOW - 120000 });
    expect(screen.getByText(/is on, but none of your devices is watching for a break-in/)).toBeTruthy();
});

test.each([
    [['doorSensor', 'motionSensor'], false, false],
    [['motionSensor'], true, false],
    [['doorSensor'], false, true],
    [['siren'], true, true],
])('with %j, Modes names each kind of sensor that is missing', (kinds, ...expected) => {
    show(
        <ModesScreen />,
        kinds.map((kind) => ({ ...DOOR, id: kind, kind })),
    );
    const notices = [
        /no door sensor, so opening a door will not ring/,
        /no motion sensor, so movement inside will not/,
    ];
    expect(notices.map((words) => Boolean(screen.queryByText(words)))).toEqual(expected);
});

describe('the choice to ring for tampering', () => {
    function showChoiceFor(traits) {
        const device = { id: 'other', ownerId: 'amina', ...traits };
        show(<AlarmChoice device={device} />, [DOOR, device]);
    }

    test.each([
        { kind: 'camera', via: { through: 'camera' } },
        { kind: 'smokeDetector', via: { through: 'matter' } },
        { kind: 'smokeDetector', hardware: 'smokeAlarm' },
        { kind: 'bridge' },
        { kind: 'dashCam' },
    ])('is not offered for %j, which never reports it', (traits) => {
        showChoiceFor(traits);
        expect(screen.queryByText('Ring in Night and Away')).toBeNull();
    });

    test.each([
        { kind: 'camera' },
        { kind: 'smokeDetector', via: { through: 'zigbee' } },
        { kind: 'lock', lock: {}, via: { through: 'matter' } },
    ])('says for %j that it depends on the device', (traits) => {
        showChoiceFor(traits);
        expect(screen.getByText(/reports that it was .*tampered with.* cannot report/)).toBeVisible();
    });
});
