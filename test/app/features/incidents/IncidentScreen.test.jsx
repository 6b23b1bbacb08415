import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';

import { devicesReceived } from '../../../../features/devices/slice.js';
import AlarmScreen from '../../../../features/incidents/components/AlarmScreen.jsx';
import IncidentScreen from '../../../../features/incidents/components/IncidentScreen.jsx';
import {
    selectAlarms,
    selectHasOpenAlert,
    selectUnreportedSighting,
} from '../../../../features/incidents/selectors.js';
import { ringForAlarms } from '../../../../features/incidents/services/ringForAlarms.js';
import { alertDismissed, incidentsReceived } from '../../../../features/incidents/slice.js';
import { selectEntryRoute, selectPushRoute } from '../../../../features/notifications/utils/noticeRoute.js';
import { incidentNotice } from '../../../../functions/shared/incidents.js';
import { pushMessageOf } from '../../../../functions/shared/notices.js';
import { useLiveDocument } from '../../../../hooks/useLiveData.js';
import { serverAnswered } from '../../../../services/connection.js';
import { noticeTapped, pushArrived } from '../../../../services/pushService.js';
import { callOwner } from '../../../../services/server.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));
jest.mock('../../../../hooks/useLiveData.js');
jest.mock('../../../../services/server.js');
beforeEach(() => jest.useFakeTimers({ now: at('02:06') }).clearAllMocks());

const at = (clock) => Date.parse(`2027-01-08T${clock}+01:00`);
const COOKER = { id: 'cooker-id', kind: 'gasDetector', name: 'Cooker', place: '', online: true };

function leak({ rings = 1, ...fields } = {}) {
    const told = { ring: { outcome: 'sent', at: at('02:03') }, text: { outcome: 'retrying', at: at('02:04') } };
    return {
        ...{ id: 'cooker-id-1', kind: 'gas', deviceId: COOKER.id, device: COOKER, status: 'active' },
        ...{ startedAt: at('02:03'), activeSince: at('02:03'), alarmCount: 1, round: 1 },
        events: [{ type: 'detectorAlarm', at: at('02:03'), device: COOKER }],
        readerIds: ['amina'],
        people: [
            { id: 'amina', hasApp: true, seenRound: 0, rings, told },
            {
                id: 'ada',
                name: 'Ada',
                phone: '+2348031234567',
                texts: 1,
                told: { text: { outcome: 'sent', at: at('02:05') } },
            },
        ],
        ...fields,
    };
}

const CLEARED = { status: 'cleared', clearedAt: at('02:05') };
const listed = (fields) => incidentsReceived({ list: [leak(fields)], at: at('02:06') });
const pushOf = (fields) => pushMessageOf(incidentNotice(leak(fields), 'amina', at('02:06'))).data;
const signedInWith = (device) => [signedIn('amina'), serverAnswered(), devicesReceived({ list: [device], at: 1 })];

function show(fields, device = COOKER) {
    useLocalSearchParams.mockReturnValue({ id: 'cooker-id-1' });
    return renderScreen(<IncidentScreen />, [...signedInWith(device), listed(fields)]);
}

const button = (name) => screen.queryByRole('button', { name });

test('an alarm that cleared by itself says who was told, and can be acknowledged', () => {
    const store = show(CLEARED);
    const lines = [
        'Push sent at 02:03',
        /^Text not sent yet/,
        'Not seen yet',
        'Text sent at 02:05',
        /follows at 02:10/,
    ];
    for (const words of lines) expect(screen.getByText(words)).toBeVisible();
    fireEvent.press(button('I have seen this'));
    expect(selectUnreportedSighting(store.getState())).toMatchObject({ incidentId: 'cooker-id-1', round: 1 });
    expect(button('Mark as checked')).toBeVisible();
});

test('an alarm that is still on can be marked as checked only if its "clear" may have been lost', async () => {
    show();
    expect(button('Mark as checked')).toBeNull();
    show({}, { ...COOKER, hardware: 'gasAlarm' });
    fireEvent.press(button('Mark as checked'));
    fireEvent.press(button('Yes, it is safe'));
    await waitFor(() => expect(button('Yes, it is safe')).toBeNull());
    expect(callOwner.mock.calls).toEqual([
        ['incidents.markChecked', { incidentId: 'cooker-id-1', since: at('02:03') }],
    ]);
});

test('the phone rings once for each ring of the ladder, and not when the alarm merely returns', () => {
    const localNotifications = { show: jest.fn(async () => {}), withdraw: jest.fn() };
    const store = storeAfter(signedInWith(COOKER));
    ringForAlarms(store, localNotifications);
    const ringsAfter = (...actions) => {
        for (const action of actions) store.dispatch(action);
        return localNotifications.show.mock.calls.length;
    };
    expect(ringsAfter(listed(), pushArrived(pushOf()))).toBe(1);
    expect(ringsAfter(pushArrived(pushOf({ rings: 2 })), listed(), listed({ rings: 2 }))).toBe(2);
    expect(ringsAfter(listed({ rings: 2, ...CLEARED }), listed({ rings: 2, activeSince: at('02:06') }))).toBe(2);
});

test('after Dismiss a return brings back the banner, and only a new round brings back the alert', () => {
    const dismissed = [...signedInWith(COOKER), listed(), alertDismissed({ incidentId: 'cooker-id-1', round: 1 })];
    const after = (fields) => storeAfter([...dismissed, listed(CLEARED), listed(fields)]).getState();
    expect([selectAlarms(after()).length, selectHasOpenAlert(after())]).toEqual([1, false]);
    expect(selectHasOpenAlert(after({ round: 2 }))).toBe(true);
});

test.each([{}, CLEARED])(
    'a tap on the push of an alarm that is over opens its incident, and counts as seen',
    (sent) => {
        const state = storeAfter([...signedInWith(COOKER), listed(CLEARED), noticeTapped(pushOf(sent))]).getState();
        expect([selectAlarms(state), selectPushRoute(state, pushOf(sent))]).toEqual([[], '/incident/cooker-id-1']);
        expect(selectUnreportedSighting(state)).toMatchObject({ round: 1 });
    },
);

function inLekki(role, fields) {
    const person = (id, name, more) => ({
        id,
        name,
        phone: `+234${id}`,
        hasApp: true,
        seenRound: 0,
        told: {},
        ...more,
    });
    const [home, going] = [
        { ownerId: 'chidi', homeId: 'lekki' },
        { seenRound: 1, seenAt: at('02:04'), goingAt: at('02:04') },
    ];
    const people = [
        person('chidi', ''),
        person('amina', 'Amina'),
        person('ngozi', 'Ngozi', going),
        person('gone', 'Bisi'),
    ];
    const incident = leak({
        ...home,
        home: { name: 'Lekki' },
        people,
        readerIds: ['chidi', 'amina', 'ngozi'],
        ...fields,
    });
    return [
        ...signedInWith({ ...COOKER, ...home }),
        profileReceived({ id: 'amina', language: 'ha', memberships: { lekki: { ownerId: 'chidi', role } } }),
        incidentsReceived({ ...home, list: [incident], at: at('02:06') }),
        incidentsReceived({ ownerId: 'amina', list: [], at: at('02:06') }),
    ];
}

test('a member’s alert names the home, speaks their language, and says who is going and whom to call', async () => {
    renderScreen(<AlarmScreen />, inLekki('staff'));
    for (const words of ['Cooker at Lekki', 'Fitar da kowa waje.', 'On the way since 02:04', 'Has not seen it yet']) {
        expect(screen.getByText(words)).toBeVisible();
    }
    expect([button('Call Amina'), button('Call Bisi')]).toEqual([null, null]);
    fireEvent.press(button('Call Ngozi'));
    expect(openURL).toHaveBeenCalledWith('tel:+234ngozi');
    fireEvent.press(button('I am going there'));
    await waitFor(() =>
        expect(callOwner).toHaveBeenCalledWith('incidents.setGoing', { incidentId: 'cooker-id-1', going: true }),
    );
});

test.each([
    ['family', true],
    ['staff', false],
])('%s can mark an alarm as checked: %s', (role, can) => {
    useLocalSearchParams.mockReturnValue({ id: 'cooker-id-1' });
    renderScreen(<IncidentScreen />, inLekki(role, CLEARED));
    fireEvent.press(button('I have seen this'));
    expect(Boolean(button('Mark as checked'))).toBe(can);
});

test('an alarm in a member’s Activity that the phone does not keep is fetched from its owner', () => {
    const entry = { homeId: 'lekki', data: { incidentId: 'before-they-joined' } };
    const route = selectEntryRoute(storeAfter(inLekki('family')).getState(), entry);
    expect(route).toBe('/incident/before-they-joined?home=lekki');
    useLocalSearchParams.mockReturnValue({ id: 'before-they-joined', home: 'lekki' });
    renderScreen(<IncidentScreen />, inLekki('family'));
    expect(useLiveDocument).toHaveBeenLastCalledWith('users/chidi/incidents/before-they-joined');
});

test('leaving a home takes its alarms off this phone', () => {
    const state = storeAfter([...inLekki('family'), profileReceived({ id: 'amina', memberships: {} })]).getState();
    expect([selectAlarms(state), state.incidents.list]).toEqual([[], []]);
});

test('the alert of a break-in leads to its pictures', () => {
    const events = [{ type: 'motionSeen', at: at('02:03'), device: COOKER, data: { stillId: 'still' } }];
    const store = renderScreen(<AlarmScreen />, [...signedInWith(COOKER), listed({ kind: 'breakIn', events })]);
    fireEvent.press(button('See the pictures'));
    expect(router.replace).toHaveBeenCalledWith('/incident/cooker-id-1');
    expect(selectHasOpenAlert(store.getState())).toBe(false);
});

test('the alert of a car that has been reported stolen does not offer "It\'s me"', () => {
    const car = { ...COOKER, kind: 'tracker', capabilities: [], vehicle: { theft: { isReported: true } } };
    renderScreen(<AlarmScreen />, [...signedInWith(car), listed({ kind: 'theft', device: car })]);
    expect([button("It's me"), button('See the pictures')]).toEqual([null, null]);
    expect(button('I have it back')).toBeVisible();
});

test('a theft keeps its own steps in any language', () => {
    const car = { ...COOKER, kind: 'tracker', capabilities: [], vehicle: { theft: { isReported: true } } };
    const pidgin = profileReceived({ id: 'amina', phone: '+2348031234567', language: 'pcm' });
    renderScreen(<AlarmScreen />, [...signedInWith(car), pidgin, listed({ kind: 'theft', device: car })]);
    expect(screen.getByText(/^Do not chase it/)).toBeVisible();
});

test('a break-in that somebody ended does not say that they looked at the place', () => {
    show({ kind: 'breakIn', status: 'ended', ending: 'checked', endedAt: at('02:05') });
    expect(screen.getByText('One of the household ended this alarm in the app.')).toBeVisible();
});
