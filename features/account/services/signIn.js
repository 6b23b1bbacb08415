import { modelName } from 'expo-device';
import { signInWithCustomToken } from 'firebase/auth';

import { newId } from '../../../services/ids.js';
import { logError } from '../../../services/log.js';
import { platform } from '../../../services/platform.js';
import { callFunction } from '../../../services/server.js';
import { Problem } from '../../../utils/problemWords.js';

/** Gives `{ phone, outcome, resendAt, lockedUntil }`, with deadlines on this phone's own clock, which may be wrong. */
export async function requestCode(phone) {
    try {
        const { resendInMs, outcome } = await callFunction('requestCode', { phone });
        return { phone, outcome, resendAt: Date.now() + resendInMs, lockedUntil: 0 };
    } catch (error) {
        if (!['codeJustSent', 'locked'].includes(error.reason)) throw error;
        const resendAt = Date.now() + error.details.retryInMs;
        return { phone, resendAt, lockedUntil: error.reason === 'locked' ? resendAt : 0 };
    }
}

// A code works once, so its token is kept in case the network fails between the two steps.
let verified = null;
// Every try carries the same id until one works. If a reply is lost, the next try is then known to be the same phone.
let attemptId = null;

export async function signInWithCode(phone, code) {
    if (verified?.phone !== phone || verified.code !== code) {
        attemptId ??= newId();
        const { token } = await callFunction('verifyCode', { phone, code, attemptId, phoneName: modelName });
        verified = { phone, code, token };
    }
    await signInWithCustomToken(platform.backend.auth, verified.token).catch((error) => {
        if (error.code === 'auth/network-request-failed') throw new Problem('offline');
        logError(error, 'signing in');
        throw new Problem('serverFault');
    });
    [verified, attemptId] = [null, null];
}
