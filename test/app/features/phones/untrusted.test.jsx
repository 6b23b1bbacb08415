import { screen } from '@testing-library/react-native';

import { contactsReceived } from '../../../../features/contacts/slice.js';
import { devicesReceived } from '../../../../features/devices/slice.js';
import InactiveSos from '../../../../features/sos/components/session/InactiveSos.jsx';
import { selectHasNoContacts, selectSosSession, sosRefused, sosTapped } from '../../../../features/sos/slice.js';
import { profileReceived, signedIn, thisPhoneReceived } from '../../../../services/session.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

const distrusted = thisPhoneReceived({ id: 'this-phone', trusted: false });
const tapped = sosTapped({ id: 'an-sos', startedAt: 1 });

test('a phone that loses trust forgets the account, and keeps its own SOS', () => {
    const state = storeAfter([
        signedIn('uid'),
        profileReceived({ displayName: 'Amina' }),
        devicesReceived({ list: [{ id: 'lock', kind: 'lock', name: 'Back door' }], at: 1 }),
        contactsReceived({ list: [{ id: 'one', name: 'Ngozi' }], at: 1 }),
        tapped,
        distrusted,
    ]).getState();
    expect(JSON.stringify(state)).not.toMatch(/Amina|Back door|Ngozi/);
    expect(selectSosSession(state).id).toBe('an-sos');
});

test('it says so when its SOS had nobody to go to, and may try again', () => {
    const store = renderScreen(<InactiveSos />, [signedIn('uid'), distrusted, tapped, sosRefused('an-sos')]);
    expect(screen.getByText('SOS needs a trusted contact')).toBeVisible();
    expect(selectHasNoContacts(store.getState())).toBe(false);
});
