import { devicesReceived } from '../../../../features/devices/slice.js';
import { lockConcerns } from '../../../../features/locks/index.js';
import { selectPasswords } from '../../../../features/locks/selectors.js';
import { freezeOrRevoke } from '../../../../features/locks/services/changePins.js';
import { lockReceived, MAX_CACHED_LOCKS } from '../../../../features/locks/slice.js';
import { callOwner } from '../../../../services/server.js';
import { Problem } from '../../../../utils/problemWords.js';
import { storeAfter } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js');
jest.mock('../../../../services/toast.js');

const NOW = Date.UTC(2027, 0, 8);
const NOT_REMOVED = ['Door has not yet removed a PIN'];
const NOT_CONFIRMED = ['Door has not confirmed a PIN change'];
const PLUMBER = {
    id: 'plumber',
    name: 'Plumber',
    status: 'active',
    asked: { state: 'active', rev: 1, at: 1 },
    confirmed: { state: 'active', rev: 1 },
    validTo: NOW + 1,
};

const askedToBe = (state, fields) => ({ ...PLUMBER, asked: { state, rev: 2, at: 2 }, ...fields });
const lock = (id, offerCount) => ({ id, kind: 'lock', name: 'Door', online: true, lock: { doubts: [], offerCount } });

function household({ offerCount = 0, passwords, locksBefore = 0 }) {
    const others = Array.from({ length: locksBefore }, (_, id) => lock(id, 0));
    const store = storeAfter([
        devicesReceived({ list: [...others, lock('door', offerCount)] }),
        lockReceived({ id: 'door', passwords }),
    ]);
    return { ...store, concerns: () => lockConcerns(store.getState(), NOW).map(({ title }) => title) };
}

test.each([
    ['a revoke', [askedToBe('revoked')], NOT_REMOVED],
    ['a freeze', [askedToBe('frozen')], NOT_REMOVED],
    ['a change that this phone has not seen', [PLUMBER], NOT_CONFIRMED],
    ['a change before any PIN has loaded', undefined, NOT_CONFIRMED],
    ['an unfreeze', [askedToBe('active')], []],
    ['the removal of an expired PIN', [askedToBe('revoked', { validTo: NOW })], []],
])('while %s waits for the lock, Home knows at once whether a guest may get in', (_change, passwords, titles) => {
    expect(household({ offerCount: 1, passwords }).concerns()).toEqual(titles);
});

test('the stale list of a lock that is not followed neither reassures nor warns', () => {
    const unfollowed = (fields) => household({ locksBefore: MAX_CACHED_LOCKS, ...fields }).concerns();
    expect(unfollowed({ offerCount: 1, passwords: [askedToBe('active')] })).toEqual(NOT_CONFIRMED);
    expect(unfollowed({ offerCount: 0, passwords: [askedToBe('revoked')] })).toEqual([]);
});

test.each([
    ['freeze', 'pendingSync', 0],
    ['revoke', 'revoked', 0],
    ['revoke', 'revoked', MAX_CACHED_LOCKS],
])('a %s counts from the tap, and still does if the server never gets it', async (verb, status, locksBefore) => {
    const home = household({ passwords: [PLUMBER], locksBefore });
    const shown = () => [selectPasswords(home.getState(), 'door')[0].status, home.concerns()];
    callOwner.mockRejectedValue(new Problem('offline'));
    const sending = freezeOrRevoke(verb, [PLUMBER], home.dispatch);
    expect(shown()).toEqual([status, NOT_REMOVED]);
    await sending;
    expect(shown()).toEqual(['active', NOT_REMOVED]);

    const frozenElsewhere = askedToBe('frozen', { status: 'frozen', confirmed: { rev: 2 } });
    home.dispatch(lockReceived({ id: 'door', passwords: [frozenElsewhere] }));
    expect(shown()).toEqual(['frozen', []]);
});
