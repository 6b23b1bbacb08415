import { setSafetyPin } from './safetyPin.js';

export const account = {
    actions: { 'account.setSafetyPin': setSafetyPin },
    expiring: ['signInCodes'],
};
