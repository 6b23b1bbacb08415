import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import Home from '../../../../app/(owner)/(dock)/index.jsx';
import { contactsReceived } from '../../../../features/contacts/slice.js';
import { devicesReceived } from '../../../../features/devices/slice.js';
import { joinedHomeReceived, ownHomesReceived } from '../../../../features/homes/slice.js';
import { incidentsReceived } from '../../../../features/incidents/slice.js';
import { activityReceived, reachFound } from '../../../../features/notifications/slice.js';
import { phonesReceived } from '../../../../features/phones/slice.js';
import { checkInReceived } from '../../../../features/sos/checkIn.js';
import { countdownFinished, reportFailed, sosEnded, sosTapped } from '../../../../features/sos/slice.js';
import { armingOf } from '../../../../functions/shared/arming.js';
import { EVENT_TYPES } from '../../../../functions/shared/events/index.js';
import { newHome } from '../../../../functions/shared/homes.js';
import { networkChanged, serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { noticeTapped } from '../../../../services/pushService.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../features/cameras/components/CameraTile.jsx', () => () => null);

const at = (clock) => Date.parse(`2027-01-08T${clock}+01:00`);
const NOW = at('23:30');
const SILENT = { online: false, lastSeenAt: at('23:10') };

const device = (kind, name, fields) => ({
    ...{ id: kind, kind, name, place: '', online: true, lastSeenAt: NOW, heartbeatSec: 60, batteryPct: null },
    ...fields,
});
const cooker = (fields) => device('gasDetector', 'Kitchen', { detector: { status: 'normal', episode: 0 }, ...fields });
const door = (lock, fields) => device('lock', 'Door', { lock: { bolt: 'locked', doubts: [], ...lock }, ...fields });
const car = (vehicle, fields) =>
    device('tracker', 'Car', { vehicle: { position: { at: NOW, speedKmh: 0 }, engine: {}, ...vehicle }, ...fields });

async function showHome(list, changes) {
    jest.useFakeTimers({ now: NOW });
    provide({ location: { access: async () => ({ level: 'always', switchedOn: true }) } });
    const known = {
        session: signedIn('amina', { id: 'this-phone', trusted: true }),
        server: serverAnswered(),
        profile: profileReceived({ displayName: 'Amina', hasSafetyPin: true }),
        contacts: contactsReceived({ list: [{ id: 'ada' }], at: NOW }),
        devices: devicesReceived({ list, at: NOW }),
        incidents: incidentsReceived({ list: [], at: NOW }),
        activity: activityReceived({ list: [], at: NOW }),
        push: reachFound('ready'),
        phones: phonesReceived({ list: [], at: NOW }),
        checkIn: checkInReceived({ at: NOW }),
        ...changes,
    };
    renderScreen(<Home />, Object.values(known).filter(Boolean));
    await act(() => jest.advanceTimersByTimeAsync(0));
    return screen.getByRole('button', { name: /^Protection: / });
}

test('all is well only when every check has answered and passed', async () => {
    const sound = [cooker(), door({ doubts: [{ name: 'Plumber', validTo: NOW - 1 }] }), car()];
    expect(await showHome(sound)).toHaveAccessibleName('Protection: Nothing needs you');
    expect(await showHome([])).toHaveAccessibleName('Protection: Only SOS is set up');
    expect(await showHome(sound, { network: networkChanged(false) })).toHaveAccessibleName(/This phone is offline/);
    for (const unknown of [
        'server',
        'checkIn',
        'profile',
        'contacts',
        'devices',
        'incidents',
        'activity',
        'push',
        'phones',
    ]) {
        expect(await showHome(sound, { [unknown]: null })).toHaveAccessibleName('Protection: Still checking');
    }
});

test.each([
    [
        'Gate needs a bridge',
        device('camera', 'Gate', { online: false, lastSeenAt: null, recorder: {}, heartbeatSec: null }),
        '/camera/camera',
    ],
    ['Kitchen has been offline since 23:10', cooker(SILENT), '/detector/gasDetector'],
    ['Door has not yet removed a PIN', door({ doubts: [{ name: 'Plumber', validTo: at('23:59') }] }), '/lock/lock'],
    ['Door was reset', door({ pinsErased: true }), '/lock/lock'],
    ['Door is unlocked', door({ bolt: 'unlocked' }), '/lock/lock'],
    ['Door has been offline since 23:10', door({}, SILENT), '/lock/lock'],
    ['Gate has been offline since 23:10', device('camera', 'Gate', SILENT), '/camera/camera'],
    ['Gate is not recording', device('camera', 'Gate', { camera: { recordingFault: 'diskFull' } }), '/camera/camera'],
    ['Dash has been offline since 23:10', device('dashCam', 'Dash', SILENT), '/camera/dashCam'],
    ['Car has been offline since 23:10', car({}, SILENT), '/vehicle/tracker'],
    ['Car has no position yet', car({ position: null }), '/vehicle/tracker'],
    ['Car is no longer powering its tracker', car({ powerLost: true }), '/vehicle/tracker'],
    ['Car has its engine cut', car({ engine: { cut: true } }), '/vehicle/tracker?tab=controls'],
])('"%s" is listed once, and leads to its remedy', async (title, troubled, route) => {
    const headline = await showHome([troubled]);
    expect(headline).toHaveAccessibleName(`Protection: ${title}`);
    fireEvent.press(headline);
    const [, ...listed] = screen.getAllByText(title, { includeHiddenElements: true });
    expect(listed).toHaveLength(1);
    fireEvent.press(listed[0]);
    expect(router.navigate).toHaveBeenLastCalledWith(route);
});

test.each(['cut', 'restore'])(
    'a cut that Traccar queued warns against driving, after a request to %s',
    async (action) => {
        const engine = { inDoubt: true, command: { action } };
        fireEvent.press(await showHome([car({ engine }, { capabilities: [], traccar: { host: 'gps.example' } })]));
        expect(screen.getByText(/Do not drive until your installer/, { includeHiddenElements: true })).toBeTruthy();
    },
);

test('an alarm with no heartbeat counts neither as working nor as offline', async () => {
    const unheard = cooker({ ...SILENT, hardware: 'gasAlarm', heartbeatSec: null });
    expect(await showHome([unheard])).toHaveAccessibleName(`Protection: ${unheard.name} must be tested by hand`);
});

test.each([[[]], [[cooker(SILENT)]]])('Home says exactly once that push is not set up', async (devices) => {
    await showHome(devices, { push: reachFound('notSetUp') });
    expect(screen.getAllByText('Push is not set up')).toHaveLength(1);
});

const checkIn = (status, due) => ({
    checkIn: checkInReceived({ current: { status, dueAt: at(due), alertAt: at(due) + 600000 }, at: NOW }),
});
const drilled = (state) => ({
    contacts: contactsReceived({ list: [{ id: 'ada', name: 'Ada', drill: { state } }], at: NOW }),
});
const unsentEnd = [
    sosTapped({ id: 'sos', startedAt: NOW }),
    countdownFinished(NOW),
    sosEnded({ at: NOW }),
    reportFailed('sos'),
];

test.each([
    ['a check-in that is not due', 'Nothing needs you', checkIn('waiting', '23:50')],
    ['a check-in that is due', 'You have not checked in', checkIn('waiting', '23:25')],
    ['a missed check-in', 'You have not checked in', checkIn('missed', '23:00')],
    ['a test that went', 'Nothing needs you', drilled('sent')],
    ['a test that failed', 'Your SOS test may not have reached Ada', drilled('failed')],
    ['a test whose fate is unknown', 'Your SOS test may not have reached Ada', drilled('unknown')],
    ['an unsent end', 'Your SOS has ended only on this phone', unsentEnd],
])('with %s, the headline says "%s"', async (_name, words, changes) => {
    expect(await showHome([cooker()], changes)).toHaveAccessibleName(`Protection: ${words}`);
});

const incident = (status, seenRound) => ({
    incidents: incidentsReceived({
        list: [
            {
                id: 'leak',
                kind: 'gas',
                device: cooker(),
                startedAt: at('23:00'),
                clearedAt: at('23:02'),
                status,
                round: 1,
                people: [{ id: 'amina', seenRound }],
            },
        ],
        at: NOW,
    }),
});
const entry = (fields) => ({
    activity: activityReceived({ list: [{ id: 'entry', level: 'security', at: at('23:00'), ...fields }], at: NOW }),
});
const EXIT = entry({
    type: 'geofenceExit',
    level: EVENT_TYPES.geofenceExit.level,
    device: { name: 'Car' },
    data: { fenceName: 'Home', seenAt: NOW },
});
const READ = { profile: profileReceived({ displayName: 'Amina', hasSafetyPin: true, activityReadAt: at('23:00') }) };

test.each([
    ['a seen alarm that may yet return', 'Kitchen went off at 23:00. Check the place', incident('cleared', 1)],
    ['an ended alarm that was never seen', 'Kitchen went off at 23:00. Check the place', incident('ended', 0)],
    ['an ended alarm that was seen', 'Nothing needs you', incident('ended', 1)],
    ['an unread geofence exit', 'Unread alert: Car left Home', EXIT],
    ['one that was read', 'Nothing needs you', { ...EXIT, ...READ }],
    ['one whose push was tapped', 'Nothing needs you', { ...EXIT, tap: noticeTapped({ entryId: 'entry' }) }],
    ['an unread entry from format 1', 'Unread alert: Lock jammed', entry({ title: 'Lock jammed', body: 'Check it.' })],
    ['this phone’s own sign-in', 'Nothing needs you', entry({ type: 'phoneTrusted', data: { phoneId: 'this-phone' } })],
])('with %s, the headline says "%s"', async (_name, words, changes) => {
    expect(await showHome([cooker()], changes)).toHaveAccessibleName(`Protection: ${words}`);
});

test('a power cut is one line, which leaves out a device that failed earlier', async () => {
    const cut = [cooker(SILENT), door({}, SILENT), device('camera', 'Gate', { ...SILENT, lastSeenAt: at('23:11') })];
    const line = 'Protection: Your home has been offline since 23:10. The power may be out';
    expect(await showHome(cut)).toHaveAccessibleName(line);
    const onBattery = device('camera', 'Yard', { id: 'yard' });
    expect(await showHome([...cut, onBattery])).toHaveAccessibleName(line.replace('Your home has', '3 devices have'));
    const broken = door({}, { id: 'broken', online: false, lastSeenAt: at('09:00') });
    expect(await showHome([...cut, broken])).toHaveAccessibleName(`${line} and 1 more thing to check`);
});

test('a phone that signed in without the PIN is named in the headline', async () => {
    const phones = phonesReceived({ list: [{ id: 'other', trusted: false }], at: NOW });
    expect(await showHome([cooker()], { phones })).toHaveAccessibleName(/A phone signed in without your safety PIN$/);
});

describe('a mode that no device watches in', () => {
    const UNWATCHED = 'A break-in may not ring the alarm';
    const homeIn = (mode, ownerId) => ({ ...newHome(ownerId), arming: { ...armingOf(), mode, since: at('22:00') } });
    const ownHomeIn = (mode) => ({
        profile: profileReceived({ id: 'amina', displayName: 'Amina', hasSafetyPin: true }),
        homes: ownHomesReceived({ list: [homeIn(mode, 'amina')], at: NOW }),
    });
    const hall = device('motionSensor', 'Hall', { sensor: { recent: [] } });

    test.each([
        ['away', 'a car', UNWATCHED, car()],
        ['night', 'a motion sensor', UNWATCHED, hall],
        ['away', 'a motion sensor', 'Nothing needs you', hall],
        ['night', 'a car', 'Nothing needs you', car()],
        ['off', 'a car', 'Nothing needs you', car()],
    ])('in %s with only %s, the headline says "%s"', async (mode, _name, words, only) => {
        const headline = await showHome([{ ...only, ownerId: 'amina' }], ownHomeIn(mode));
        expect(headline).toHaveAccessibleName(`Protection: ${words}`);
    });

    test('leads to Modes', async () => {
        fireEvent.press(await showHome([cooker()], ownHomeIn('away')));
        fireEvent.press(screen.getByText(/^See what rings the alarm/, { includeHiddenElements: true }));
        expect(router.navigate).toHaveBeenLastCalledWith('/modes');
    });

    test('is not claimed before the devices have come', async () => {
        const headline = await showHome([], { ...ownHomeIn('away'), devices: null });
        expect(headline).toHaveAccessibleName('Protection: Still checking');
    });

    test.each(['family', 'staff'])('is not claimed to %s, who may not be shown every device', async (role) => {
        const memberships = { chidi: { ownerId: 'chidi', role } };
        const shown = [cooker({ ownerId: 'chidi', homeId: 'chidi' })];
        const headline = await showHome([], {
            profile: profileReceived({ id: 'amina', displayName: 'Amina', hasSafetyPin: true, memberships }),
            home: joinedHomeReceived(homeIn('away', 'chidi')),
            itsDevices: devicesReceived({ list: shown, homeId: 'chidi', at: NOW }),
            itsIncidents: incidentsReceived({ list: [], ownerId: 'chidi', homeId: 'chidi', at: NOW }),
            itsActivity: activityReceived({ list: [], homeId: 'chidi', at: NOW }),
        });
        expect(headline).toHaveAccessibleName('Protection: Nothing needs you');
    });
});
