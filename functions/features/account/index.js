import { deleteAccount } from './deletion.js';
import { ERASE_TASK, eraseAccount } from './erasure.js';
import { confirmSafetyPin, setDuressPin, setEndsByPinOnly, setSafetyPin } from './safetyPin.js';
import { signOut } from './signOut.js';

export const account = {
    actions: {
        'account.confirmSafetyPin': confirmSafetyPin,
        'account.delete': deleteAccount,
        'account.setDuressPin': setDuressPin,
        'account.setEndsByPinOnly': setEndsByPinOnly,
        'account.setSafetyPin': setSafetyPin,
        'account.signOut': signOut,
    },
    tasks: { [ERASE_TASK]: eraseAccount },
    expiring: ['signInCodes'],
};
