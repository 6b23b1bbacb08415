import { act, fireEvent, screen } from '@testing-library/react-native';

import AddDeviceScreen from '../../../../features/pairing/components/AddDeviceScreen.jsx';
import { allowCapture } from '../../../../services/capturePermissions.js';
import { provide } from '../../../../services/platform.js';
import { Problem } from '../../../../utils/problemWords.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

let mockCoverScreen;

jest.mock('expo-router', () => ({
    useIsFocused: () => true,
    useLocalSearchParams: () => ({}),
    usePathname: () => '/add-device',
    useFocusEffect: (effect) => require('react').useEffect(() => (mockCoverScreen = effect()), [effect]),
}));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('../../../../hooks/useStepBack.js', () => ({ useStepBack() {} }));
jest.mock('../../../../services/capturePermissions.js', () => ({ allowCapture: jest.fn() }));
jest.mock('../../../../services/server.js', () => ({ callOwner: async () => ({ time: 1 }) }));
jest.useFakeTimers();

const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function saveCamera() {
    renderScreen(<AddDeviceScreen />);
    await tap('Camera');
    for (const label of ['Pairing code', 'Network name', 'Name']) await type(label, 'ABCDEFGH2345');
    await tap('Save');
}

test.each([
    ['Cancel is tapped', () => tap('Cancel')],
    ['an SOS opens over the screen', () => act(() => mockCoverScreen())],
    ['the screen is left', () => screen.unmount()],
])('the phone leaves the device’s hotspot the moment that %s', async (_what, interrupt) => {
    const session = { connect() {}, sendNetwork: () => new Promise(() => {}), close: jest.fn() };
    provide({ provisioning: { prepare() {}, open: () => session } });
    await saveCamera();
    expect(screen.getByText('Putting it on your Wi-Fi')).toBeOnTheScreen();
    expect(session.close).not.toHaveBeenCalled();
    await interrupt();
    expect(session.close).toHaveBeenCalledTimes(1);
});

test('the scanner explains a refused camera, passes over other QR codes, and keeps a label’s bare code', async () => {
    const show = (data) => act(async () => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned({ data }));
    allowCapture.mockResolvedValueOnce(false).mockResolvedValue(true);
    renderScreen(<AddDeviceScreen />);
    await tap('Scan the label');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    await tap('Try again');
    await show('https://example.com');
    expect(screen.getByText('That is not a Maigadi label')).toBeOnTheScreen();
    await show('ABCDEFGH2345');
    await tap('Tracker');
    expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('ABCD-EFGH-2345');
});

test('after a network was not found, another is chosen and given its password on the same screen', async () => {
    const sendNetwork = jest.fn().mockRejectedValue(new Problem('noSuchNetwork'));
    const listNetworks = async () => [{ ssid: 'Okafor Home', rssi: -50, isOpen: false }];
    provide({ provisioning: { prepare() {}, open: () => ({ connect() {}, close() {}, sendNetwork, listNetworks }) } });
    await saveCamera();
    await tap('Choose a network');
    await tap(/Okafor Home/);
    await type('Wi-Fi password', 'jollof rice 24');
    await tap('Retry');
    expect(sendNetwork).toHaveBeenLastCalledWith({ ssid: 'Okafor Home', password: 'jollof rice 24' });
});
