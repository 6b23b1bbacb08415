import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { ErrorBoundary } from '../../../app/_layout.jsx';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('the root error boundary offers Retry and Call 112 without the store', () => {
    const retry = jest.fn();
    render(<ErrorBoundary retry={retry} />);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    fireEvent.press(screen.getByRole('button', { name: 'Call 112' }));
    expect(retry).toHaveBeenCalledTimes(1);
    expect(openURL).toHaveBeenCalledWith('tel:112');
});
