import { followPasswords } from '../../../../features/locks/services/followPasswords.js';
import { DAY_MS } from '../../../../functions/shared/time.js';

jest.mock('firebase/firestore', () => ({ where: (_field, _operator, after) => after }));

const active = (change) => ({ id: `guest-${change}`, change, live: true, status: 'active' });
const many = (count) => Array.from({ length: count }, (_, index) => active(index + 1));

function follow(kept = {}) {
    const listeners = new Set();
    const onChange = jest.fn();
    function watchList(_path, [after], answer) {
        const listener = { after, answer };
        listeners.add(listener);
        return () => listeners.delete(listener);
    }
    return {
        stop: followPasswords({ device: { ownerId: 'owner', id: 'lock' }, kept, watchList }, onChange),
        listensAfter: () => [...listeners].map(({ after }) => after),
        hear(changed) {
            [...listeners][0].answer(changed);
            return onChange.mock.lastCall[0].passwords;
        },
    };
}

test('a full lock is read once, and then only what changes', () => {
    const lock = follow();
    expect(lock.hear(many(100))).toHaveLength(100);
    expect(lock.listensAfter()).toEqual([100]);
    const passwords = lock.hear([{ ...active(7), change: 101, status: 'frozen' }]);
    expect(passwords).toHaveLength(100);
    expect(passwords.find(({ id }) => id === 'guest-7').status).toBe('frozen');
    lock.stop();
    expect(lock.listensAfter()).toEqual([]);
});

test('a kept list is carried on for a day, and then replaced', () => {
    const recent = follow({ passwords: many(3), loadedAt: Date.now() });
    expect([recent.listensAfter(), recent.hear([]).length]).toEqual([[3], 3]);
    const old = follow({ passwords: many(3), loadedAt: Date.now() - DAY_MS });
    expect([old.listensAfter(), old.hear([active(2)])]).toEqual([[0], [active(2)]]);
});

test('revoked PINs never crowd out one that is on the lock', () => {
    const revoked = many(200).map((password) => ({ ...password, live: password.change === 1 }));
    expect(follow().hear(revoked)[0].id).toBe('guest-1');
});
