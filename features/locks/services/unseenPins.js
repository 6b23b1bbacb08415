/**
 * The server never gives a guest PIN's digits back, so the phone that made one keeps them in its secure store until
 * their owner has seen that the lock has them. Each is `{ deviceId, pin, keptAt }`, under its password's `digitsId`.
 */
import { HOUR_MS } from '../../../functions/shared/time.js';
import { phoneNow } from '../../../services/clock.js';
import { newId } from '../../../services/ids.js';
import { logFailure } from '../../../services/log.js';
import { selectMay } from '../../../services/memberships.js';
import { platform } from '../../../services/platform.js';
import { selectUid } from '../../../services/session.js';
import { selectDevice, selectDevicesUpdatedAt } from '../../devices/slice.js';
import { selectUnseenPins, unseenPinsChanged } from '../slice.js';

const KEY = 'unseenGuestPins';
// A PIN that the server does not have after this long was never saved, so its digits can be forgotten.
const SAVE_LIMIT_MS = HOUR_MS;

let lastChange = Promise.resolve();

const inTurn = (work) => (lastChange = lastChange.then(work, work));

async function read() {
    return JSON.parse(await platform.secureStore.get(KEY)) ?? {};
}

const write = (unseen) =>
    Object.keys(unseen).length > 0
        ? platform.secureStore.set(KEY, JSON.stringify(unseen))
        : platform.secureStore.delete(KEY);

/**
 * If the secure store fails, the digits still last for as long as the app is open, so that is no reason to refuse a new
 * PIN. What could not be read is not written over.
 */
const change = (store, next) =>
    inTurn(async () => {
        const stored = await read().catch(logFailure('reading unseen guest PINs', null));
        if (!selectUid(store.getState())) return;
        const unseen = next({ ...stored, ...selectUnseenPins(store.getState()) });
        store.dispatch(unseenPinsChanged(unseen));
        if (stored && JSON.stringify(stored) !== JSON.stringify(unseen))
            await write(unseen).catch(logFailure('keeping unseen guest PINs'));
    });

const forgetWhere = (store, isUnwanted) =>
    change(store, (unseen) => Object.fromEntries(Object.entries(unseen).filter((entry) => !isUnwanted(...entry))));

/** Reads what an earlier run kept, less the digits for locks that have been removed. */
export const loadUnseenPins = (store) =>
    forgetWhere(store, (_id, { deviceId, keptAt }) => {
        const state = store.getState();
        return selectDevicesUpdatedAt(state) > keptAt && !selectDevice(state, deviceId);
    });

/** Forgets the digits for every lock but those of `devices` whose PINs this person may still use. */
export function forgetPinsExcept(store, devices) {
    const usable = devices.filter((device) => selectMay(store.getState(), device, 'control'));
    return forgetWhere(store, (_id, { deviceId }) => !usable.some(({ id }) => id === deviceId));
}

/** Call this before saving, since a save can land although its reply is lost. A retry is given the same `digitsId`. */
export async function keepUnseenPin(store, deviceId, pin) {
    const isSame = ([, kept]) => kept.deviceId === deviceId && kept.pin === pin;
    const [digitsId] = Object.entries(selectUnseenPins(store.getState())).find(isSame) ?? [newId()];
    await change(store, (unseen) => ({ ...unseen, [digitsId]: { deviceId, pin, keptAt: phoneNow() } }));
    return digitsId;
}

export const forgetSeenPin = (store, digitsId) => forgetWhere(store, (id) => id === digitsId);

/** Given a lock's `passwords` fresh from the server, forgets the digits of PINs that are revoked or were never saved. */
export function forgetDeadPins(store, deviceId, passwords) {
    function isDead(digitsId, kept) {
        if (kept.deviceId !== deviceId) return false;
        const password = passwords.find((each) => each.digitsId === digitsId);
        return password ? password.status === 'revoked' : phoneNow() - kept.keptAt > SAVE_LIMIT_MS;
    }
    const anyDead = Object.entries(selectUnseenPins(store.getState())).some((entry) => isDead(...entry));
    return anyDead && forgetWhere(store, isDead);
}

export const forgetUnseenPins = () => inTurn(() => platform.secureStore.delete(KEY));
