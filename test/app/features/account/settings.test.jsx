import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import SettingsScreen from '../../../../features/account/components/SettingsScreen.jsx';
import { signOutOfPhone } from '../../../../features/account/services/leave.js';
import { OWNER_COLLECTIONS } from '../../../../features/account/utils/collectData.js';
import { evidenceQueued } from '../../../../features/sos/evidenceSlice.js';
import { countdownFinished, sosEnded, sosTapped } from '../../../../features/sos/slice.js';
import { callOwner } from '../../../../services/server.js';
import { profileReceived, selectUid, signedIn } from '../../../../services/session.js';
import { showToast } from '../../../../services/toast.js';
import { Problem } from '../../../../utils/problemWords.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js');
jest.mock('../../../../services/toast.js');

const profile = { id: 'amina', phone: '+2348031234567', displayName: 'Amina', theme: 'system', hasSafetyPin: true };

const renderSettings = (props) =>
    renderScreen(<SettingsScreen onlyHere={[]} {...props} />, [signedIn(profile.id), profileReceived(profile)]);
const tap = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

beforeEach(jest.clearAllMocks);

test.each([/Sign out/, /Delete account/, /Change safety PIN/, /Export/])('%s is refused during an SOS', (name) => {
    renderSettings({ sosUnderway: true });
    tap(name);
    expect(showToast).toHaveBeenCalledWith('You cannot do this during an SOS. End it first.', 'caution');
    expect(router.navigate).not.toHaveBeenCalled();
    expect(screen.queryByText(/Sign out\?|Type your current PIN/)).toBeNull();
});

test('sign-out warns of unsent evidence, and waits for the server unless it has already ended the sign-in', async () => {
    const store = renderSettings({ onlyHere: ['Unsent evidence: 2'] });
    tap(/Sign out/);
    expect(screen.getByText('Unsent evidence: 2')).toBeVisible();

    callOwner.mockRejectedValueOnce(new Problem('offline'));
    fireEvent.press(screen.getByLabelText('Sign out'));
    expect(await screen.findByText('No connection')).toBeVisible();
    expect(selectUid(store.getState())).toBe(profile.id);

    callOwner.mockRejectedValueOnce(new Problem('signedOut'));
    fireEvent.press(screen.getByLabelText('Sign out'));
    await screen.findByLabelText('Loading your settings');
    expect(selectUid(store.getState())).toBeNull();
});

test('the export covers every collection that the rules let an owner read', () => {
    const lists = readFileSync('firestore.rules', 'utf8').match(/(?<=collection in \[)[^\]]+/g);
    expect(Object.entries(OWNER_COLLECTIONS).flat(2).sort()).toEqual(lists.join().match(/\w+/g).sort());
});

test('sign-out cannot erase the unsent evidence of a recent SOS', async () => {
    const store = storeAfter([
        signedIn(profile.id),
        sosTapped({ id: 'an-sos', startedAt: 1 }),
        countdownFinished(1),
        evidenceQueued({ id: 'clip', sessionId: 'an-sos', type: 'audio' }),
        sosEnded({ at: Date.now() }),
    ]);
    await expect(store.dispatch(signOutOfPhone())).rejects.toMatchObject({ reason: 'evidenceHeld' });
    expect(callOwner).not.toHaveBeenCalled();
});
