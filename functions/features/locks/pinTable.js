/**
 * A lock's working PINs are one document in the vault, so that any change costs one read. Each change is copied, less
 * its secrets, to the password that the owner reads, and summed up on the device for Home.
 */
import { forgetKeys } from './keyHolders.js';
import { deadlineOf, isFinished, isOnOffer, statusOf } from './pinRules.js';
import { scheduleForDevice, updatePart } from '../../records/devices.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { keyedHash, seal, unseal } from '../../services/secrets.js';
import { isSameKey, keyOfPassword } from '../../shared/keyHolders.js';
import { doubtEndsAt, mayStillOpen } from '../../shared/locks.js';
import { devicePath } from '../../shared/paths.js';
import { DAY_MS } from '../../shared/time.js';
import { emit } from '../notifications/emit.js';

export const PINS_DUE_TASK = 'locks.pinsDue';

const REVOKED_KEPT_MS = 7 * DAY_MS;

export const tablePath = (device) => deviceVaultPath(device, 'pinTables', 'guests');

export const passwordPath = (device, id) => devicePath(device, 'passwords', id);

// The list is stored as JSON, since Firestore is several times slower over a hundred nested maps than over one string.
const parsedTables = new WeakMap();

function pinsIn(table) {
    if (!table) return [];
    if (!parsedTables.has(table)) parsedTables.set(table, JSON.parse(table.pins));
    return parsedTables.get(table);
}

export const readPins = async (tx, device) => pinsIn(await tx.get(tablePath(device)));

export const updateLock = (tx, device, fields) => updatePart(tx, device, 'lock', fields);

/**
 * `passwords/{id}`, under the device. It has the fields in `pinRules.js` except the two secret ones, and also:
 *
 * - `status`: "pendingSync", "syncFailed", "active", "frozen" or "revoked"
 * - `live`: false once the lock has confirmed that it is revoked. The document is then deleted at `expiresAt`
 * - `change` and `updatedAt`: the number and the time of its latest change
 */
function passwordOf(pin, change, now) {
    const { pinHash, sealedPin, ...shown } = pin;
    const live = !isFinished(pin);
    return {
        ...shown,
        status: statusOf(pin),
        live,
        change,
        updatedAt: now,
        ...(!live && { expiresAt: now + REVOKED_KEPT_MS }),
    };
}

export const summaryOf = (pins) => ({
    pinCount: pins.length,
    offerCount: pins.filter(isOnOffer).length,
    doubts: pins
        .filter(({ inDoubt, overstays }) => inDoubt || overstays)
        .map((pin) => ({ name: pin.name, validTo: doubtEndsAt(pin) })),
});

/** Replaces the list that `readPins` gave. An entry that is the same object as before is not written again. */
export async function savePins(tx, device, all) {
    const table = tx.current(tablePath(device));
    const before = pinsIn(table);
    const changed = all.filter((pin) => !before.includes(pin));
    // Numbered in the order of their commits, so that a phone can ask for just those that it lacks.
    const change = (table?.change ?? 0) + (changed.length > 0 ? 1 : 0);
    for (const pin of changed) tx.set(passwordPath(device, pin.id), passwordOf(pin, change, tx.now));

    // One timer serves the lock. It is only ever brought forward, and moves itself on when it fires.
    const pins = all.filter((pin) => !isFinished(pin));
    const setFor = table?.dueAt > tx.now ? table.dueAt : Infinity;
    const dueAt = Math.min(setFor, ...pins.map(deadlineOf));
    if (dueAt < setFor) scheduleForDevice(tx, device, { type: PINS_DUE_TASK, at: dueAt });
    tx.set(tablePath(device), { pins: JSON.stringify(pins), change, dueAt: Number.isFinite(dueAt) ? dueAt : null });
    updateLock(tx, device, summaryOf(pins));

    const goneKeys = changed.filter(isFinished).map(keyOfPassword);
    if (goneKeys.length > 0)
        await forgetKeys(tx, device.ownerId, (key) => goneKeys.some((gone) => isSameKey(gone, key)));

    const wasInDoubt = ({ id }) => before.some((pin) => pin.id === id && (pin.inDoubt || pin.overstays));
    const newDoubts = changed.filter((pin) => mayStillOpen(pin, tx.now) && !wasInDoubt(pin));
    const guests = newDoubts.map(({ name }) => ({ name }));
    if (guests.length > 0) await emit(tx, device, 'pinMayStillOpen', { guests });
}

/** Differs from lock to lock, so that one PIN on two locks does not show. */
export const hashGuestPin = (deviceId, digits) => keyedHash('guestPin', deviceId, digits);

export const sealPin = (deviceId, digits) => seal('guestPinKey', deviceId, digits);

export const unsealPin = ({ deviceId, sealedPin }) => unseal('guestPinKey', deviceId, sealedPin);
