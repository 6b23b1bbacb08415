import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import Toasts from '../../../components/overlays/Toasts.jsx';
import { showToast } from '../../../services/toast.js';

jest.useFakeTimers();

test('a screen reader speaks a toast, which would be gone before a finger found it', () => {
    render(<Toasts />);
    showToast('No connection', 'caution');
    act(() => jest.advanceTimersByTime(100));
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['No connection']]);
});

test('a toast replaces good news or its own twin, but never another warning', () => {
    render(<Toasts />);
    const toasts = [['Not sent', 'caution'], ['Not sent', 'caution'], ['Snapshot saved'], ['Clip saved']];
    for (const toast of toasts) {
        act(() => showToast(...toast));
        act(() => jest.advanceTimersByTime(100));
    }
    expect(screen.getAllByText(/sent|saved/)).toHaveLength(2);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText('Clip saved')).toBeOnTheScreen();
});
