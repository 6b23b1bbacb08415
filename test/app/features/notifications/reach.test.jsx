import { act, screen } from '@testing-library/react-native';

import ReachWarning from '../../../../features/notifications/components/ReachWarning.jsx';
import { followReach } from '../../../../features/notifications/services/reach.js';
import { serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { callInBackground } from '../../../../services/server.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js', () => ({ CALL_LIMIT_MS: 20000, callInBackground: jest.fn() }));

let stop;
beforeEach(() => jest.useFakeTimers());
afterEach(() => stop());

const pass = (spanMs) => act(() => jest.advanceTimersByTimeAsync(spanMs));

async function startWith({ allowed = true, pushSetUp = true, ...services }) {
    const tray = { isAllowed: async () => allowed, askToAllow: jest.fn() };
    provide({ tray, push: { register: async () => 'token' }, ...services });
    callInBackground.mockResolvedValue({ pushSetUp });
    stop = followReach({ store: renderScreen(<ReachWarning />, [serverAnswered()]) });
    await pass(0);
    return tray;
}

test.each([
    ['the app', { push: undefined }],
    ['the server', { pushSetUp: false }],
])('Home warns when %s has no push provider', async (_where, setUp) => {
    await startWith(setUp);
    expect(screen.getByText('Push is not set up')).toBeVisible();
});

test('a phone that refuses notifications is asked once, and the server is told', async () => {
    const tray = await startWith({ allowed: false });
    expect(tray.askToAllow).toHaveBeenCalledTimes(1);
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
