import { error as logError } from 'firebase-functions/logger';

import { createFunctions } from './createFunctions.js';
import { cloudTimers } from './services/cloudTimers.js';
import { publicOutbound } from './services/outbound.js';
import { loadProviders } from './services/providers.js';
import { settings } from './services/settings.js';

const { providers, missing } = await loadProviders(process.env.MAIGADI_PROVIDERS?.trim());

// Set in a running function, and not while a deploy inspects the code without its secrets.
if (process.env.FUNCTION_TARGET) {
    settings();
    // Not fatal: alarms must still be stored and shown, and the app says "not set up" for the rest.
    if (missing.length > 0) {
        logError(`Not set up: ${missing.join(', ')}. Export each from the module that MAIGADI_PROVIDERS names.`);
    }
}

export const { requestCode, verifyCode, owner, sos, device, s, timer, sweep } = createFunctions({
    ...providers,
    outbound: publicOutbound,
    timers: cloudTimers,
    clock: Date,
});
