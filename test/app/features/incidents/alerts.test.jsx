import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';

import DetectorControls from '../../../../features/detectors/components/DetectorControls.jsx';
import DetectorTile from '../../../../features/detectors/components/DetectorTile.jsx';
import { detectorStatus } from '../../../../features/detectors/utils/detectorStatus.js';
import { devicesReceived } from '../../../../features/devices/slice.js';
import AlarmOpener from '../../../../features/incidents/components/AlarmOpener.jsx';
import AlarmScreen from '../../../../features/incidents/components/AlarmScreen.jsx';
import { selectAlarms, selectAlerts } from '../../../../features/incidents/selectors.js';
import { reportSightings } from '../../../../features/incidents/services/reportSightings.js';
import { ringForAlarms } from '../../../../features/incidents/services/ringForAlarms.js';
import { alertDismissed } from '../../../../features/incidents/slice.js';
import NoticeOpener from '../../../../features/notifications/components/NoticeOpener.jsx';
import { networkChanged } from '../../../../services/connection.js';
import { noticeTapped, pushArrived } from '../../../../services/pushService.js';
import { Problem } from '../../../../utils/problemWords.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));
beforeEach(() => jest.useFakeTimers().clearAllMocks());

const at = (clock) => Date.parse(`2027-01-08T${clock}+01:00`);
const cooker = (detector, fields) => ({
    ...{ id: 'cooker-id', kind: 'gasDetector', name: 'Cooker', place: '', online: true, batteryPct: null },
    ...{ lastSeenAt: at('02:05'), ...fields },
    detector: { status: 'normal', episode: 0, ...detector },
});
const ALARM = { status: 'alarm', episode: 1, alarmSince: at('02:03') };
const PUSH = {
    ...{ level: 'alarm', incidentId: 'cooker-id-1', kind: 'gas', round: '1', ring: '1', since: String(at('02:03')) },
    ...{ deviceId: 'cooker-id', deviceKind: 'gasDetector', name: 'Cooker', place: '' },
};
const FORMAT_1_PUSH = {
    level: 'alarm',
    deviceId: 'cooker-id',
    kind: 'gasDetector',
    name: 'Cooker',
    place: '',
    episode: '1',
    since: PUSH.since,
};
const listed = (...list) => devicesReceived({ list, at: at('02:06') });

test('silence is said with its time, and never clears an alarm', () => {
    const words = (detector) => detectorStatus(cooker(detector, { online: false }), at('03:00')).words;
    expect(words(ALARM)).toBe('Alarm at 02:03, contact lost 02:05');
    expect(words({ status: 'offline' })).toBe('Not monitored since 02:05');
});

test.each([PUSH, FORMAT_1_PUSH])('a push raises an alarm only if it is news', (push) => {
    const alarmsAfter = (...actions) => selectAlarms(storeAfter(actions).getState()).length;
    expect(alarmsAfter(pushArrived(push))).toBe(1);
    expect(alarmsAfter(pushArrived(push), listed(cooker()))).toBe(1);
    expect(alarmsAfter(listed(cooker({ episode: 1, lastAlarm: { endedAt: at('02:04') } })), pushArrived(push))).toBe(0);
    expect(alarmsAfter(listed(), pushArrived(push))).toBe(0);
    expect(alarmsAfter(pushArrived(push), listed())).toBe(0);
    expect(alarmsAfter(pushArrived({ level: 'alarm' }))).toBe(0);
});

test('a cached card does not read Normal once a push has told of an alarm', () => {
    renderScreen(<DetectorTile device={cooker()} />, [listed(cooker()), pushArrived(PUSH)]);
    expect(screen.getByText('Gas alarm')).toBeVisible();
});

test('a sensitivity that the detector never confirmed fails visibly, and is not shown as chosen', () => {
    const requests = { sensitivity: { value: 'high', status: 'unconfirmed' } };
    renderScreen(<DetectorControls device={cooker({ sensitivity: 'med' }, { requests })} />);
    expect(screen.getByText(/ did not confirm high sensitivity$/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
});

test('a test of one detector never takes the screen from another’s alarm', () => {
    const tested = cooker({ testing: true, testedAt: at('02:04') }, { id: 'tested-id' });
    expect(selectAlerts(storeAfter([listed(tested, cooker(ALARM))]).getState())).toMatchObject([
        { deviceId: 'cooker-id' },
    ]);
});

test('neither an alarm nor its tapped push covers the SOS screen, and the alarm follows it', () => {
    const openers = (
        <>
            <NoticeOpener neverOver="/sos" />
            <AlarmOpener neverOver="/sos" />
        </>
    );
    usePathname.mockReturnValue('/sos');
    renderScreen(openers, [listed(cooker(ALARM)), noticeTapped(PUSH)]);
    expect(router.navigate).not.toHaveBeenCalled();
    usePathname.mockReturnValue('/');
    renderScreen(openers, [listed(cooker(ALARM))]);
    expect(router.navigate).toHaveBeenCalledWith('/alarm');
});

test('calling 112 counts as seeing the alarm, and leaves its screen open', () => {
    const store = renderScreen(<AlarmScreen />, [listed(cooker(ALARM))]);
    fireEvent.press(screen.getByRole('button', { name: 'Call emergency 112' }));
    expect(openURL).toHaveBeenCalledWith('tel:112');
    expect(selectAlarms(store.getState())).toMatchObject([{ seen: true, dismissed: false }]);
    expect(router.replace).not.toHaveBeenCalled();
});

test('what to do about gas comes first, even when the smoke alarm is newer', () => {
    const smoke = cooker({ ...ALARM, alarmSince: at('02:04') }, { id: 'smoke-id', kind: 'smokeDetector' });
    renderScreen(<AlarmScreen />, [listed(cooker(ALARM), smoke)]);
    expect(screen.getAllByText(/do this now/)[0]).toHaveTextContent(/^Gas/);
});

test('the push and the listener ring once between them, until Dismiss', async () => {
    const [store, localNotifications] = [
        storeAfter([listed(cooker())]),
        { show: jest.fn(async () => {}), withdraw: jest.fn() },
    ];
    ringForAlarms(store, localNotifications);
    [pushArrived(PUSH), listed(cooker(ALARM)), pushArrived(PUSH)].forEach((action) => store.dispatch(action));
    expect(localNotifications.show.mock.calls).toMatchObject([[{ urgent: true, tag: 'cooker-id-1', data: PUSH }]]);
    store.dispatch(alertDismissed({ incidentId: 'cooker-id-1', round: 1 }));
    await jest.advanceTimersByTimeAsync(0);
    expect(localNotifications.withdraw.mock.calls).toEqual([['cooker-id-1']]);
});

test('a Dismiss made offline is sent until the server has it', async () => {
    const dismissal = { incidentId: 'cooker-id-1', round: 1, dismissed: true };
    const store = storeAfter([listed(cooker(ALARM)), networkChanged(false), alertDismissed(dismissal)]);
    const send = jest.fn().mockRejectedValueOnce(new Problem('noAnswer')).mockResolvedValue({});
    reportSightings(store, send);
    expect(send).not.toHaveBeenCalled();
    store.dispatch(networkChanged(true));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(send.mock.calls).toEqual([[dismissal], [dismissal]]);
});
