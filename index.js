import { phoneServices } from './phoneServices.js';
import { createBackend } from './services/backend.js';
import { logUncaughtErrors, systemLog } from './services/phone/systemLog.js';
import { readSettings } from './services/settings.js';
import { start } from './start.jsx';

// The bundler fills in only a variable that is named in full.
const settings = readSettings({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});

logUncaughtErrors();

// An operator adds their `push` and `mediaStore` here. Without them, the app says "not set up". A crash reporter can
// take the place of the `logger`.
start({
    ...phoneServices,
    backend: createBackend({ ...settings, authPersistence: phoneServices.authPersistence }),
    logger: systemLog,
});
