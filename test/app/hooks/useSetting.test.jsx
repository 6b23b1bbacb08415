import { act, fireEvent, screen } from '@testing-library/react-native';

import CameraSettings from '../../../features/cameras/components/CameraSettings.jsx';
import RequestStatus from '../../../features/devices/components/RequestStatus.jsx';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { Problem } from '../../../utils/problemWords.js';
import { renderScreen } from '../../support/renderScreen.jsx';

jest.mock('../../../services/server.js');
jest.mock('../../../services/toast.js');

const CAMERA = {
    id: 'gate',
    kind: 'camera',
    capabilities: ['battery'],
    online: true,
    batteryPct: 80,
    lastSeenAt: 1,
    camera: { motionSensitivity: 'med', powerSave: false },
    requests: {},
};

let inFlight;
const sent = () => callOwner.mock.calls.map(([, { deviceId: _, ...setting }]) => Object.values(setting)[0]);
const tap = (role, name) => act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const answer = () => act(async () => inFlight.resolve());

beforeEach(() => {
    jest.clearAllMocks();
    callOwner.mockImplementation(() => new Promise((resolve, reject) => (inFlight = { resolve, reject })));
});

test('on a slow link, choices go one at a time and the last one wins', async () => {
    renderScreen(<CameraSettings device={CAMERA} />);
    for (const name of ['Low', 'High', 'Medium']) await tap('radio', name);
    expect(sent()).toEqual(['low']);
    await answer();
    await answer();
    expect(sent()).toEqual(['low', 'med']);
    expect(screen.queryByText('Sending…')).toBeNull();
});

test('a switch can be turned back while its change is still being sent', async () => {
    renderScreen(<CameraSettings device={CAMERA} />);
    await tap('switch', 'Power-save mode');
    await tap('switch', 'Power-save mode');
    await answer();
    expect(sent()).toEqual([true, false]);
});

test('a change that the camera has yet to confirm can be undone, and a failure puts the switch back', async () => {
    const requests = { powerSave: { value: true, status: 'pending' } };
    renderScreen(<CameraSettings device={{ ...CAMERA, requests }} />);
    await tap('switch', 'Power-save mode');
    expect(sent()).toEqual([false]);
    expect(screen.getByRole('switch')).not.toBeChecked();

    await act(async () => inFlight.reject(new Problem('offline')));
    expect(screen.getByRole('switch')).toBeChecked();
    expect(showToast).toHaveBeenCalledWith('No connection', 'caution');
});

test.each([
    ['refused for a fault that remains', { status: 'refused', reason: 'fault' }, 'fault', 900_000, true],
    ['refused for a fault that was mended', { status: 'refused', reason: 'fault' }, 'normal', 1000, false],
    ['unanswered by a detector that is still silent', { status: 'unconfirmed' }, 'offline', 0, true],
    ['unanswered by a detector that has come back', { status: 'unconfirmed' }, 'normal', 900_000, false],
])('a test %s', (_case, outcome, status, lastSeenAt, shown) => {
    const requests = { test: { askedAt: 1, lapses: true, ...outcome } };
    const device = { online: true, lastSeenAt, detector: { status }, requests };
    renderScreen(<RequestStatus device={device} item="test" what="test alarm" />);
    expect(Boolean(screen.queryByText(/test alarm/))).toBe(shown);
});
