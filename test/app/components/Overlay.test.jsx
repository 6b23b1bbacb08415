import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, TextInput } from 'react-native';

import Overlay from '../../../components/overlays/Overlay.jsx';

jest.unmock('../../../components/overlays/nativeModal.js');
jest.useFakeTimers();

const wait = (spanMs) => act(() => jest.advanceTimersByTime(spanMs));
const overlays = (...labels) => (
    <>
        {labels.map((label) => (
            <Overlay key={label} label={label} />
        ))}
    </>
);
const presented = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

if (Platform.OS === 'ios') {
    test('iOS is never asked to present a Modal while another is showing or being dismissed', () => {
        render(overlays('Contact'), { wrapper: ({ children }) => children });
        expect(presented()).toEqual(['Contact']);
        for (const [wanted, shown] of [
            [['Delete'], 'Delete'],
            [['Delete', 'PIN'], 'PIN'],
            [['Delete'], 'Delete'],
        ]) {
            screen.rerender(overlays(...wanted));
            expect(presented()).toEqual([]);
            wait(150);
            expect(presented()).toEqual([shown]);
        }
    });
} else {
    test('Android is asked for the keyboard again once the Modal shows, and no more after it has come', () => {
        const calls = [];
        const field = { blur: () => calls.push('blur'), focus: () => calls.push('focus') };
        render(overlays('End this SOS?'));
        TextInput.State = { currentlyFocusedInput: () => field };
        act(() => screen.UNSAFE_getByType(Modal).props.onShow());
        wait(1500);
        expect(calls).toEqual(['blur', 'focus', 'blur', 'focus']);

        const endCoordinates = { screenY: 400, height: 300 };
        for (const event of ['keyboardDidShow', 'keyboardDidHide']) {
            act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
        }
        wait(5000);
        expect(calls).toHaveLength(4);
    });
}
