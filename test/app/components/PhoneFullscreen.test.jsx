import { act, render } from '@testing-library/react-native';
import { lockAsync } from 'expo-screen-orientation';

import PhoneFullscreen from '../../../components/video/PhoneFullscreen.jsx';
import { provide } from '../../../services/platform.js';

jest.mock('expo-screen-orientation', () => ({
    lockAsync: jest.fn(),
    unlockAsync: async () => {},
    OrientationLock: {},
}));
jest.mock('../../../components/overlays/Overlay.jsx', () => () => null);

test.each([
    ['a programming error is logged', new TypeError('Invalid Orientation Lock'), 1],
    ['a tablet’s refusal is not logged', new Error('This device does not support that orientation.'), 0],
])('when the screen does not turn, %s', async (_case, error, logCount) => {
    const logger = { error: jest.fn() };
    provide({ logger });
    lockAsync.mockRejectedValue(error);
    render(<PhoneFullscreen open />);
    await act(async () => {});
    expect(logger.error).toHaveBeenCalledTimes(logCount);
});
