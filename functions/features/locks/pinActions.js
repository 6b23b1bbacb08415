import { z } from 'zod';

import { hashGuestPin, sealPin } from './pinSecrets.js';
import { askLock } from './pinSync.js';
import { readPins, savePins, tablePath } from './pinTable.js';
import { parseOrRefuse, Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { idSchema, nameSchema } from '../../shared/fields.js';
import { guestPinSchema, isSettled, LOCK_KINDS, MAX_GUEST_PINS } from '../../shared/locks.js';
import { devicePath } from '../../shared/paths.js';
import { ownDevice } from '../devices/records.js';

const reads = ({ deviceId: id }, ownerId) => [devicePath({ ownerId, id }), tablePath({ ownerId, id })];

const ownLockAndPins = (tx, caller, id) =>
    Promise.all([ownDevice(tx, caller, id, LOCK_KINDS), readPins(tx, { ownerId: caller.uid, id })]);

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
    // The rest of the rule depends on the lock's model.
    schema: z.looseObject({ deviceId: idSchema }),
    reads,
    async run(tx, { deviceId, ...input }, caller) {
        const [device, pins] = await ownLockAndPins(tx, caller, deviceId);
        const schema = guestPinSchema({ pinLength: device.lock.pinLength, clock: tx.server.clock });
        const { pin: digits, ...guest } = parseOrRefuse(schema, input);
        const pinHash = hashGuestPin(deviceId, digits);
        refuseClash(pins, pinHash);

        const id = newId();
        const pin = { ...guest, id, deviceId, createdAt: tx.now, pinHash, sealedPin: sealPin(deviceId, digits) };
        await savePins(tx, device, [...pins, askLock(tx, device, pin, 'active')]);
        return { passwordId: id };
    },
};

/** An action that replaces one PIN with `change(tx, device, pin, input)`. */
const pinAction = (change, fields) => ({
    schema: z.object({ deviceId: idSchema, passwordId: idSchema, ...fields }),
    reads,
    async run(tx, input, caller) {
        const [device, pins] = await ownLockAndPins(tx, caller, input.deviceId);
        const index = pins.findIndex(({ id }) => id === input.passwordId);
        if (index < 0) throw new Refusal('noSuchPin', 'That PIN is no longer on this lock.', { status: 'not-found' });
        await savePins(tx, device, pins.with(index, change(tx, device, pins[index], input)));
    },
});

const moveTo = (state) =>
    pinAction((tx, device, pin) => {
        if (pin.asked.state === state) return pin;
        if (pin.asked.state === 'revoked') throw new Refusal('pinRevoked', 'That PIN was revoked. Make a new one.');
        return askLock(tx, device, pin, state);
    });

export const pinActions = {
    'locks.createPin': createPin,
    'locks.freezePin': moveTo('frozen'),
    'locks.unfreezePin': moveTo('active'),
    'locks.revokePin': moveTo('revoked'),
    'locks.retryPin': pinAction((tx, device, pin) =>
        isSettled(pin) ? pin : askLock(tx, device, pin, pin.asked.state),
    ),
    'locks.renamePin': pinAction((_tx, _device, pin, { name }) => ({ ...pin, name }), { name: nameSchema }),
};
