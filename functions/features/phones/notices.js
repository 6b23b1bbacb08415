import { lagosMoment } from '../../shared/time.js';
import { pushNotice, sendNotice } from '../notifications/notify.js';

// None quotes a phone's name, which whoever signed in chose.
const notice = (title, body) => ({ level: 'security', title, body, data: { about: 'phones' } });

const IF_NOT_YOU = 'If it was not you, sign it out in Settings and call your network.';

export const signInNotice = ({ trusted }) =>
    notice(
        'A new phone signed in',
        trusted
            ? `It can see and change everything, as you have no safety PIN. ${IF_NOT_YOU}`
            : `It sees nothing until it gives your safety PIN. ${IF_NOT_YOU}`,
    );

export const TRUSTED_NOTICE = notice(
    'A new phone gave your PIN',
    'It can now see and change everything. If it was not you, change the PIN and sign it out in Settings.',
);

export const resetAskedNotice = (at, now) =>
    notice(
        'Someone asked to reset your safety PIN',
        `They can choose a new one from ${lagosMoment(at, now)}. To stop it, open Maigadi and give your PIN.`,
    );

export const RESET_NOTICE = notice('Your safety PIN was reset', 'The old PIN no longer works.');

const GIVE_PIN_NOTICE = notice('Give your safety PIN', 'One was set on another phone. This phone needs it once.');

/** Puts a notice in Activity, and pushes it to every trusted phone but the one that it is about. */
export function tellOthers(tx, { uid: ownerId, phoneId }, words) {
    sendNotice(tx, { ownerId, channels: { inApp: true } }, words);
    pushNotice(tx, { ownerId, exceptPhoneId: phoneId }, words);
}

export const askForPin = (tx, ownerId, phoneId) => pushNotice(tx, { ownerId, phoneId }, GIVE_PIN_NOTICE);
