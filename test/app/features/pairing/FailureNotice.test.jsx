import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { OpenSettingsButton } from '../../../../features/pairing/components/FailureNotice.jsx';
import { provide } from '../../../../services/platform.js';
import { showToast } from '../../../../services/toast.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('../../../../services/toast.js');

test('when the phone’s settings do not open, the user is told the way there and the cause is logged', async () => {
    const [logger, error] = [{ error: jest.fn() }, new Error('No activity found.')];
    provide({ logger });
    openSettings.mockRejectedValue(error);
    renderScreen(<OpenSettingsButton />);
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    await waitFor(() => expect(showToast).toHaveBeenCalledWith('Open your phone’s settings, then Maigadi.', 'accent'));
    expect(logger.error.mock.calls).toEqual([[error, expect.any(String)]]);
});
