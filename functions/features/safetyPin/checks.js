import { acceptsPin, hashesForPhone, isDuressPin, pinSalt } from './hashes.js';
import { devicesIn } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { maySee, roleIn } from '../../shared/homes.js';
import { userPath } from '../../shared/paths.js';
import { afterWrongPin, NO_WRONG_PINS, PIN_PROMPTS, PIN_REFUSALS } from '../../shared/wrongPins.js';
import { dropsLastSettledNumber, warnIfUnderThreat } from '../contacts/duressWarnings.js';
import { refuseDuringSos, refuseDuringSosOrCheckIn } from '../contacts/refusals.js';
import { cancelPinResets } from '../phones/records.js';

/**
 * Null when `pin` is the safety PIN or a duress PIN, or the account has none. Otherwise a Refusal to return, so that
 * the try is counted. Use `checkSafetyPin` unless the action warns the contacts of duress itself.
 */
export function countPinTry(tx, { uid, trusted, vault }, pin) {
    if (!vault.safetyPinHash) return null;
    // There is no try to count, so this one is thrown, which undoes whatever the action has written so far.
    if (!pin) throw new Refusal('pinNeeded', 'Enter your safety PIN.');

    const refuse = (reason, status, { waitUntil }) =>
        new Refusal(reason, PIN_REFUSALS[reason], { status, retryInMs: waitUntil - tx.now });
    // Untrusted phones share one count, which signing in again does not clear and which locks no trusted phone.
    const counter = trusted ? 'wrongPins' : 'untrustedWrongPins';
    const tries = vault[counter] ?? NO_WRONG_PINS;
    if (tries.waitUntil > tx.now) return refuse('pinLocked', 'resource-exhausted', tries);

    const right = acceptsPin({ uid, vault }, pin);
    const wrongPins = right ? NO_WRONG_PINS : afterWrongPin(tries, tx.now);
    tx.update(vaultPath(uid), { [counter]: wrongPins });
    if (right) cancelPinResets(tx, uid);
    // Otherwise a right guess, which changes nothing, would slip past the wait among many sent at once.
    tx.serialiseOn(vaultPath(uid));
    return right ? null : refuse('wrongPin', 'permission-denied', wrongPins);
}

/** As `countPinTry`, and a duress PIN silently warns the contacts, even if the action is then refused. `about` is for their link. */
export async function checkSafetyPin(tx, caller, pin, about) {
    const refusal = countPinTry(tx, caller, pin);
    if (refusal || !caller.vault.safetyPinHash) return refusal;
    const underThreat = isDuressPin(caller, pin);
    const warn = (within) => warnIfUnderThreat(within, caller.uid, underThreat, about);
    await warn(tx);
    if (underThreat) tx.ifRefused = warn;
    return null;
}

/** The app opens its PIN prompt when it meets this refusal, and then sends the call again. */
function checkPromptedPin(tx, caller, pin, reason) {
    if (!pin) throw new Refusal(reason, PIN_PROMPTS[reason]);
    return checkSafetyPin(tx, caller, pin);
}

/**
 * Adds to an action's `access` that it takes the safety PIN while the caller's SOS is on, since a robber may be holding
 * the phone.
 */
export const withPinDuringSos = (access) => ({
    ...access,
    checkPin(tx, _input, caller, pin) {
        if (!caller.vault.activeSosId) return null;
        if (!caller.vault.safetyPinHash) refuseDuringSos(caller.vault, 'do this');
        return checkPromptedPin(tx, caller, pin, 'pinDuringSos');
    },
});

/**
 * A robber who replaced every contact would be the only one to get a duress warning. So the last older number goes only
 * with the PIN, and a duress PIN warns that number before it goes.
 */
export const withPinForLastContact = (access) => ({
    ...access,
    checkPin(tx, input, caller, pin) {
        if (!caller.vault.safetyPinHash || !dropsLastSettledNumber(caller.vault, input, tx.now)) return null;
        refuseDuringSosOrCheckIn(caller.vault, 'change your contacts');
        return checkPromptedPin(tx, caller, pin, 'pinForContact');
    },
});

const isArmedOrStolen = ({ vehicle }) => Boolean(vehicle?.arming?.armedAt || vehicle?.theft);

/** An action names either a member or a device, and a tracker goes wherever its dash cam does. */
const isAffected = (tracker, { memberId, deviceId }, home) =>
    memberId ? maySee(roleIn(home, memberId), tracker) : [tracker.id, tracker.dashCamId].includes(deviceId);

/**
 * Whoever takes a vehicle may have taken the phone too. Moving its tracker to another home, cutting the tracker off or
 * hiding it from the family would each do the work of disarming it, so they take the safety PIN as disarming does.
 */
export const withPinForArmedVehicle = (access) => ({
    ...access,
    async checkPin(tx, input, caller, pin) {
        const devices = caller.vault.safetyPinHash ? await devicesIn(tx, caller.home) : [];
        return devices.some((device) => isArmedOrStolen(device) && isAffected(device, input, caller.home))
            ? checkPromptedPin(tx, caller, pin, 'pinForVehicle')
            : access.checkPin?.(tx, input, caller, pin);
    },
});

export const withSalt = (uid) => ({ salt: pinSalt(uid) });

export function refuseWithoutPin(vault) {
    if (!vault.safetyPinHash) throw new Refusal('noSafetyPin', 'Set your safety PIN first.');
}

/** `safetyPinId` changes with either PIN, so that a phone can tell when its own copy is out of date. */
export async function saveSafetyPins(tx, uid, pins) {
    const safetyPinId = newId();
    await tx.get(userPath(uid));
    tx.update(userPath(uid), { hasSafetyPin: true, safetyPinId });
    return { safetyPinId, hashes: hashesForPhone(uid, tx.update(vaultPath(uid), pins)) };
}
