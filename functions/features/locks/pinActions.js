import { z } from 'zod';

import { renameGuest } from './keyHolderActions.js';
import { extend } from './pinRules.js';
import { askLock } from './pinSync.js';
import { hashGuestPin, readPins, savePins, sealPin, tablePath } from './pinTable.js';
import { requireVisibleDevice } from '../../records/devices.js';
import { parseOrRefuse, Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { idSchema, nameSchema, timeSchema } from '../../shared/fields.js';
import { extensionSchema, guestPinSchema, isSettled, LOCK_KINDS, MAX_GUEST_PINS } from '../../shared/locks.js';
import { devicePath } from '../../shared/paths.js';
import { nextRevision } from '../devices/requests.js';
import { noteInActivity } from '../notifications/emit.js';

const reads = ({ deviceId: id }, ownerId) => [devicePath({ ownerId, id }), tablePath({ ownerId, id })];

const requireLockAndPins = (tx, caller, id) =>
    Promise.all([requireVisibleDevice(tx, caller, id, LOCK_KINDS), readPins(tx, { ownerId: caller.ownerId, id })]);

function changeBetween(before, pin) {
    if (!before) return 'made';
    if (before.asked.state !== pin.asked.state) return pin.asked.state;
    return before.validTo === pin.validTo ? null : 'extended';
}

/** Saves the list `after` in place of `before`, which has the same order, and notes in Activity who changed it. */
async function saveChange(tx, caller, device, before, after) {
    await savePins(tx, device, after);
    const changes = after
        .map((pin, index) => ({ change: changeBetween(before[index], pin), guestName: pin.name }))
        .filter(({ change }) => change);
    if (changes.length > 0)
        await noteInActivity(tx, caller, device, 'pinsChanged', { ...changes[0], count: changes.length });
}

function refuseClash(pins, pinHash) {
    const twin = pins.find((pin) => pin.pinHash === pinHash);
    if (twin) {
        const message = `That PIN is already on this lock, for ${twin.name}. Choose another.`;
        throw new Refusal('duplicatePin', message, { status: 'already-exists', field: 'pin' });
    }
    if (pins.length >= MAX_GUEST_PINS) {
        throw new Refusal('tooManyPins', `A lock holds at most ${MAX_GUEST_PINS} guest PINs. Revoke one first.`);
    }
}

const createPin = {
    // The rest of the rule depends on the lock's model and capabilities.
    schema: z.looseObject({ deviceId: idSchema, digitsId: idSchema.nullable().default(null) }),
    reads,
    async run(tx, { deviceId, digitsId, ...input }, caller) {
        const [device, pins] = await requireLockAndPins(tx, caller, deviceId);
        const { pin: digits, ...guest } = parseOrRefuse(guestPinSchema(device, tx.server.clock), input);
        const pinHash = hashGuestPin(deviceId, digits);
        refuseClash(pins, pinHash);

        const secrets = { pinHash, sealedPin: sealPin(deviceId, digits) };
        const pin = { ...guest, ...secrets, id: newId(), deviceId, digitsId, createdAt: tx.now, madeBy: caller.by };
        await saveChange(tx, caller, device, pins, [...pins, askLock(tx, device, pin, 'active')]);
        return { passwordId: pin.id };
    },
};

const ONE = z.object({ deviceId: idSchema, passwordId: idSchema });
const SEVERAL = z.object({ deviceId: idSchema, passwordIds: z.array(idSchema).min(1).max(MAX_GUEST_PINS) });

/** An action that replaces one PIN with `change(tx, device, pin, input)`. */
const pinAction = (change, schema = ONE) => ({
    schema,
    reads,
    async run(tx, input, caller) {
        const [device, pins] = await requireLockAndPins(tx, caller, input.deviceId);
        const index = pins.findIndex(({ id }) => id === input.passwordId);
        if (index < 0) throw new Refusal('noSuchPin', 'That PIN is no longer on this lock.', { status: 'not-found' });
        await saveChange(tx, caller, device, pins, pins.with(index, await change(tx, device, pins[index], input)));
    },
});

function refuseIfRevoked(pin) {
    if (pin.asked.state !== 'revoked') return;
    throw new Refusal('pinRevoked', `That PIN ${pin.used ? 'has been used' : 'was revoked'}. Make a new one.`);
}

const moveTo = (state) =>
    pinAction((tx, device, pin) => {
        if (pin.asked.state === state) return pin;
        refuseIfRevoked(pin);
        return askLock(tx, device, pin, state);
    });

/** Without `passwordIds` it takes every PIN. One that was used or revoked meanwhile does not hold back the others. */
const moveSeveralTo = (state, schema = SEVERAL) => ({
    schema,
    reads,
    async run(tx, { deviceId, passwordIds }, caller) {
        const [device, pins] = await requireLockAndPins(tx, caller, deviceId);
        const moves = ({ id, asked }) =>
            (passwordIds?.includes(id) ?? true) && ![state, 'revoked'].includes(asked.state);
        const moved = pins.map((pin) => (moves(pin) ? askLock(tx, device, pin, state) : pin));
        await saveChange(tx, caller, device, pins, moved);
    },
});

function extendPin(tx, device, pin, input) {
    refuseIfRevoked(pin);
    const { validTo } = parseOrRefuse(extensionSchema(pin, tx.server.clock), input);
    return extend(pin, { validTo, rev: nextRevision(tx, device) }, tx.now);
}

const retryPin = (tx, device, pin) => (isSettled(pin) ? pin : askLock(tx, device, pin, pin.asked.state));

async function renamePin(tx, device, pin, { name }) {
    await renameGuest(tx, device, pin, name);
    return { ...pin, name };
}

export const pinActions = {
    'locks.createPin': createPin,
    'locks.extendPin': pinAction(extendPin, ONE.extend({ validTo: timeSchema })),
    'locks.freezePin': moveTo('frozen'),
    'locks.freezePins': moveSeveralTo('frozen'),
    'locks.unfreezePin': moveTo('active'),
    'locks.unfreezePins': moveSeveralTo('active'),
    'locks.revokePin': moveTo('revoked'),
    'locks.revokeAllPins': moveSeveralTo('revoked', z.object({ deviceId: idSchema })),
    'locks.retryPin': pinAction(retryPin),
    'locks.renamePin': pinAction(renamePin, ONE.extend({ name: nameSchema })),
};
