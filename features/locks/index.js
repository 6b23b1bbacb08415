import { selectFollowedLocks, selectPasswords } from './selectors.js';
import { whenDevicesSettle } from '../devices/services/followDevices.js';
import { selectDevices } from '../devices/slice.js';
import { followKeyHolders, followLocks } from './services/followLock.js';
import { forgetPinsExcept, loadUnseenPins } from './services/unseenPins.js';
import { keyHoldersSlice, locksSlice, pendingRevocationsSlice, unseenPinsSlice } from './slice.js';
import { guestsInDoubt, JAM_ADVICE, silenceAdvice } from './utils/lockStatus.js';
import { isSettled, needsShuttingOut } from '../../functions/shared/locks.js';
import { concernsAbout, silenceOf } from '../devices/utils/concerns.js';

const BOLTS = {
    jammed: { type: 'doorAtRisk', words: 'is jammed', detail: JAM_ADVICE },
    unlocked: { type: 'unlocked', words: 'is unlocked', detail: 'Lock it at the door.' },
};

/**
 * The stored PINs of a lock that the app is not following may be out of date. For such a lock, this gives only those
 * with a freeze or revoke that has not reached the server.
 */
function currentPasswords(state, device) {
    const passwords = selectPasswords(state, device.id) ?? [];
    return selectFollowedLocks(state).includes(device) ? passwords : passwords.filter(({ unsent }) => unsent);
}

/**
 * The guests whose freeze or revoke the lock has not confirmed. The phone's list of PINs shows them at once, and the
 * lock's own document only after 30 s, so whichever names more guests is used.
 */
function guestsNotShutOut(device, passwords, now) {
    const isUnconfirmed = (password) => password.unsent || (needsShuttingOut(password) && !isSettled(password));
    const listed = passwords.filter((password) => isUnconfirmed(password) && password.validTo > now);
    const overdue = guestsInDoubt(device, now);
    return listed.length > overdue.length ? listed.map(({ name }) => name) : overdue;
}

const pinConcern = (words, who) => ({
    type: 'doorAtRisk',
    needs: 'history',
    icon: 'dialpad',
    words,
    detail: `${who} may still get in. Touch the keypad to wake the lock.`,
});

function checkPins(device, passwords, now) {
    const names = guestsNotShutOut(device, passwords, now);
    if (names.length > 0) {
        return pinConcern(
            `has not yet removed ${names.length === 1 ? 'a PIN' : `${names.length} PINs`}`,
            names.join(', '),
        );
    }
    // A change that waits for the lock, and that this phone has not seen, could be a revoke.
    const seenCount = passwords.filter((password) => !isSettled(password) && !password.refusal).length;
    return (
        device.lock.offerCount > seenCount && pinConcern('has not confirmed a PIN change', 'A guest whom you shut out')
    );
}

const checkLock = (device, passwords, now) =>
    concernsAbout(device, {
        bolt: BOLTS[device.lock.bolt],
        pins: checkPins(device, passwords, now),
        reset: device.lock.pinsErased && {
            type: 'upkeep',
            needs: 'manage',
            words: 'was reset',
            detail: 'Its guest PINs are gone. Make a new one for each guest who still needs it.',
        },
        silence: silenceOf(device, now, silenceAdvice(device)),
    });

export const lockConcerns = (state, now) =>
    selectDevices(state)
        .filter((device) => device.lock)
        .flatMap((device) => checkLock(device, currentPasswords(state, device), now));

export const locksFeature = {
    slices: [
        { slice: locksSlice, version: 1 },
        { slice: keyHoldersSlice, version: 1 },
        { slice: pendingRevocationsSlice },
        { slice: unseenPinsSlice },
    ],
    whileSignedIn(session) {
        const { store } = session;
        loadUnseenPins(store);
        const stops = [
            followLocks(session),
            followKeyHolders(session),
            whenDevicesSettle(store, (devices) => forgetPinsExcept(store, devices)),
        ];
        return () => stops.forEach((stop) => stop());
    },
    concerns: lockConcerns,
};
