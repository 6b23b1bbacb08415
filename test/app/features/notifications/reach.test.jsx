import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import ReachWarning, { SilencerWarning } from '../../../../features/notifications/components/ReachWarning.jsx';
import { reachConcerns } from '../../../../features/notifications/index.js';
import { followReach } from '../../../../features/notifications/services/reach.js';
import { serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { callInBackground } from '../../../../services/server.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js', () => ({ callInBackground: jest.fn() }));

let stop, store;
beforeEach(() => jest.useFakeTimers());
afterEach(() => stop());

const pass = (spanMs) => act(() => jest.advanceTimersByTimeAsync(spanMs));

async function startWith({ allowed = true, pushSetUp = true, silencer = null, ...services }) {
    const localNotifications = {
        isAllowed: async () => allowed,
        askToAllow: jest.fn(),
        silencer: async () => silencer,
        allowThroughSilence: async () => (silencer = null),
    };
    provide({ localNotifications, push: { register: async () => 'token' }, ...services });
    callInBackground.mockResolvedValue({ pushSetUp });
    store = renderScreen(
        <>
            <ReachWarning />
            <SilencerWarning />
        </>,
        [serverAnswered()],
    );
    stop = followReach({ store });
    await pass(0);
    return localNotifications;
}

test.each([
    ['the app', { push: undefined }],
    ['the server', { pushSetUp: false }],
])('there is a warning when %s has no push provider', async (_where, setUp) => {
    await startWith(setUp);
    expect(screen.getByText('Push is not set up')).toBeVisible();
});

test('a phone that refuses notifications is asked once, and the server is told', async () => {
    const localNotifications = await startWith({ allowed: false });
    expect(localNotifications.askToAllow).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Notifications are off')).toBeVisible();
    expect(callInBackground).toHaveBeenLastCalledWith('notifications.registerPush', {
        pushToken: 'token',
        allowed: false,
    });
});

test('a registration that hangs shows a warning until a later try works', async () => {
    const register = jest
        .fn()
        .mockReturnValueOnce(new Promise(() => {}))
        .mockResolvedValue('token');
    await startWith({ push: { register } });
    await pass(20_000);
    expect(screen.getByText('Push could not be set up')).toBeVisible();
    await pass(15_000);
    expect(screen.queryByText(/Push/)).toBeNull();
});

test.each([true, false])('a slow registration never undoes a later change to allowed: %s', async (allowed) => {
    const slowToken = new Promise((resolve) => setTimeout(resolve, 5000, 'token'));
    const register = jest.fn().mockReturnValueOnce(slowToken).mockResolvedValue('token');
    const localNotifications = await startWith({ allowed: !allowed, push: { register } });
    localNotifications.isAllowed = async () => allowed;
    AppState.addEventListener.mock.lastCall[1]('active');
    await pass(5000);
    expect(callInBackground.mock.lastCall[1]).toEqual({ pushToken: 'token', allowed });
    expect(screen.queryAllByText('Notifications are off')).toHaveLength(allowed ? 0 : 1);
});

test('Do Not Disturb is a concern, with a link that clears it', async () => {
    await startWith({ silencer: 'doNotDisturb' });
    expect(reachConcerns(store.getState())).toMatchObject([{ type: 'alarmsMayNotRing', key: 'silencer' }]);
    fireEvent.press(screen.getByText('Open the alarm settings'));
    await pass(0);
    expect([screen.queryByText(/Do Not Disturb/), reachConcerns(store.getState())]).toEqual([null, []]);
});
