import { waitFor } from '@testing-library/react-native';
import { onAuthStateChanged } from 'firebase/auth';

import { provide } from '../../../services/platform.js';
import { selectUid } from '../../../services/session.js';
import { followAuth } from '../../../store/followAuth.js';
import { storeAfter } from '../../support/renderScreen.jsx';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(), onIdTokenChanged: jest.fn() }));

test.each([
    ['a programming error is logged', new TypeError('claims is undefined'), 1],
    ['a lost connection is not', Object.assign(new Error('Firebase'), { code: 'auth/network-request-failed' }), 0],
])('a restored sign-in whose token cannot be read still opens, and %s', async (_case, error, logCount) => {
    const logger = { error: jest.fn() };
    const currentUser = { uid: 'amina', getIdTokenResult: jest.fn().mockRejectedValue(error) };
    provide({ logger, backend: { auth: { currentUser } } });
    const store = storeAfter();
    followAuth(store, {});

    onAuthStateChanged.mock.lastCall[1](currentUser);

    await waitFor(() => expect(currentUser.getIdTokenResult).toHaveBeenCalled());
    expect(selectUid(store.getState())).toBe('amina');
    expect(logger.error).toHaveBeenCalledTimes(logCount);
});
