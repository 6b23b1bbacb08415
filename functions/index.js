import { subscribe } from 'node:diagnostics_channel';
import { existsSync } from 'node:fs';

import { error as logError } from 'firebase-functions/logger';

import { createFunctions } from './createFunctions.js';
import { cloudTimers } from './services/cloudTimers.js';
import { hideUnwantedBody } from './services/http.js';
import { publicOutbound } from './services/outbound.js';
import { loadProviders } from './services/providers.js';
import { settings } from './services/settings.js';

const isServing = Boolean(process.env.FUNCTION_TARGET);

// A deploy loads this file with no settings, to learn what the functions need. That includes the providers' secrets.
if (!isServing) {
    const files = [`.env.${process.env.GCLOUD_PROJECT}`, '.env'].map((name) => new URL(name, import.meta.url));
    for (const file of files.filter(existsSync)) process.loadEnvFile(file);
    // Imported here because it brings the whole SDK, which would slow every cold start.
    const { requiresAPI } = await import('firebase-functions');
    requiresAPI('iamcredentials.googleapis.com', 'Signs the tokens with which phones sign in');
}

const { providers, missing } = await loadProviders(process.env.MAIGADI_PROVIDERS?.trim());

if (isServing) {
    settings();
    // Node announces each request here, before the framework's parser sees it.
    subscribe('http.server.request.start', ({ request }) => hideUnwantedBody(request));
    // Not fatal: alarms must still be stored and shown, and the app says "not set up" for the rest.
    if (missing.length > 0) {
        logError(`Not set up: ${missing.join(', ')}. Export each from the module that MAIGADI_PROVIDERS names.`);
    }
}

export const {
    requestCode,
    verifyCode,
    checkSignIn,
    owner,
    sos,
    device,
    s,
    timer,
    timetable,
    upkeep1,
    upkeep2,
    upkeep3,
    upkeep4,
    sweep,
} = createFunctions({
    ...providers,
    outbound: publicOutbound,
    timers: cloudTimers,
    clock: Date,
});
