import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import ReachWarning from '../../../../features/notifications/components/ReachWarning.jsx';
import { followReach } from '../../../../features/notifications/services/reach.js';
import { serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { callInBackground } from '../../../../services/server.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js', () => ({ callInBackground: jest.fn() }));

let stop;
beforeEach(() => jest.useFakeTimers());
afterEach(() => stop());

const pass = (spanMs) => act(() => jest.advanceTimersByTimeAsync(spanMs));

async function startWith({ allowed = true, pushSetUp = true, ...services }) {
    const localNotifications = { isAllowed: async () => allowed, askToAllow: jest.fn() };
    provide({ localNotifications, push: { register: async () => 'token' }, ...services });
    callInBackground.mockResolvedValue({ pushSetUp });
    stop = followReach({ store: renderScreen(<ReachWarning />, [serverAnswered()]) });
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
