import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { ErrorBoundary } from '../../../app/_layout.jsx';
import { provide } from '../../../services/platform.js';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('the root error boundary logs the error, and offers Retry and Call 112 without the store', () => {
    const retry = jest.fn();
    const logger = { error: jest.fn() };
    const error = new TypeError('undefined is not an object');
    provide({ logger });
    render(<ErrorBoundary error={error} retry={retry} />);
    expect(logger.error.mock.calls).toEqual([[error, 'drawing a screen']]);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    fireEvent.press(screen.getByRole('button', { name: 'Call 112' }));
    expect(retry).toHaveBeenCalledTimes(1);
    expect(openURL).toHaveBeenCalledWith('tel:112');
});
