import { isDeepStrictEqual } from 'node:util';

import { nextDeadline, withEntry } from './arrivalRules.js';
import { isArrival } from './arrivals.js';
import { keyHoldersPath, readKeyHolders, saveKeyHolders, withoutKeys } from './keyHolders.js';
import { passwordPath } from './pinTable.js';
import { requireVisibleDevice } from '../../records/devices.js';
import { Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { idSchema } from '../../shared/fields.js';
import {
    holderOf,
    isSameKey,
    keyHolderSchema,
    keyOfEntry,
    keyOfPassword,
    keySchema,
    LONGEST_WINDOW_MIN,
    MAX_KEY_HOLDERS,
    MAX_KEYS_EACH,
} from '../../shared/keyHolders.js';
import { LOCK_KINDS } from '../../shared/locks.js';
import { devicePath } from '../../shared/paths.js';
import { MINUTE_MS } from '../../shared/time.js';

const MAX_ENTRIES_SEARCHED = 500;

const reads = ({ deviceId: id }, ownerId) => [devicePath({ ownerId, id }), keyHoldersPath(ownerId)];

const namesake = (holders, { id, name }) =>
    holders.find((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase());

/** Somebody who came in just before they were named must not be reported as missing. */
async function withRecentEntries(tx, device, key) {
    const records = await tx.server.store.query(devicePath(device, 'accessEvents'), {
        where: [
            ['method', '==', key.method],
            ['at', '>', tx.now - LONGEST_WINDOW_MIN * MINUTE_MS],
        ],
        orderBy: ['at', 'desc'],
        limit: MAX_ENTRIES_SEARCHED,
    });
    return records
        .map(({ data }) => data)
        .filter((entry) => isArrival(entry) && isSameKey(keyOfEntry(entry), key))
        .reduce(withEntry, { ...key, lastAt: 0, undatedAt: 0 });
}

async function withKey(tx, device, holder, key) {
    if (holder.keys.length >= MAX_KEYS_EACH) {
        throw new Refusal('tooManyKeys', `One person can have at most ${MAX_KEYS_EACH} fingerprints, cards and PINs.`);
    }
    const isGuestPin = key.method === 'guestPin';
    const password =
        isGuestPin &&
        idSchema.safeParse(key.credentialId).success &&
        (await tx.get(passwordPath(device, key.credentialId)));
    if (isGuestPin && !password?.live) {
        throw new Refusal('noSuchPin', 'That PIN is no longer on this lock.', { status: 'not-found' });
    }
    return { ...holder, keys: [...holder.keys, await withRecentEntries(tx, device, key)] };
}

function newHolder(holders) {
    if (holders.length >= MAX_KEY_HOLDERS) {
        throw new Refusal('tooManyKeyHolders', `You can name at most ${MAX_KEY_HOLDERS} people. Forget one first.`);
    }
    return { id: newId(), keys: [], expected: null, formerKeyAt: 0, toldAt: 0, dueAt: null, overdue: null };
}

function withChoices(holder, choices, now) {
    const { expected } = choices;
    if (isDeepStrictEqual(expected, holder.expected)) return { ...holder, ...choices };
    return { ...holder, ...choices, dueAt: expected && nextDeadline(expected, now), overdue: null };
}

/** Saves the name and the alerts of whoever holds a key. If nobody does, it is a new person's. */
const saveKeyHolder = {
    schema: keySchema.extend(keyHolderSchema.shape),
    reads,
    async run(tx, { deviceId, method, credentialId, ...choices }, caller) {
        const key = { deviceId, method, credentialId };
        const device = await requireVisibleDevice(tx, caller, deviceId, LOCK_KINDS);
        const holders = await readKeyHolders(tx, device.ownerId);
        const known = holderOf(holders, key);
        const holder = withChoices(known ?? (await withKey(tx, device, newHolder(holders), key)), choices, tx.now);
        if (namesake(holders, holder)) {
            const advice = known ? 'Use another name.' : 'Choose them from the list, or use another name.';
            const message = `You have already named somebody ${holder.name}. ${advice}`;
            throw new Refusal('duplicateName', message, { status: 'already-exists', field: 'name' });
        }
        saveKeyHolders(tx, device.ownerId, known ? holders.with(holders.indexOf(known), holder) : [...holders, holder]);
        return { holderId: holder.id };
    },
};

/** Says that a key is the named person's, or with no `holderId` that it is nobody's. It opens the door either way. */
const assignKey = {
    schema: keySchema.extend({ holderId: idSchema.nullable() }),
    reads,
    async run(tx, { holderId, ...key }, caller) {
        const device = await requireVisibleDevice(tx, caller, key.deviceId, LOCK_KINDS);
        const holders = withoutKeys(await readKeyHolders(tx, device.ownerId), (held) => isSameKey(held, key));
        if (!holderId) return saveKeyHolders(tx, device.ownerId, holders);

        const index = holders.findIndex(({ id }) => id === holderId);
        if (index < 0) {
            throw new Refusal('noSuchKeyHolder', 'That person is no longer listed.', { status: 'not-found' });
        }
        saveKeyHolders(tx, device.ownerId, holders.with(index, await withKey(tx, device, holders[index], key)));
    },
};

/** A guest whose alerts go by the name on their PIN follows it when it is renamed. */
export async function renameGuest(tx, device, pin, name) {
    const holders = await readKeyHolders(tx, device.ownerId);
    const holder = holderOf(holders, keyOfPassword(pin));
    if (holder?.name !== pin.name || namesake(holders, { ...holder, name })) return;
    saveKeyHolders(tx, device.ownerId, holders.with(holders.indexOf(holder), { ...holder, name }));
}

export const keyHolderActions = { 'locks.saveKeyHolder': saveKeyHolder, 'locks.assignKey': assignKey };
