import { phoneServices } from './phoneServices.js';
import { createBackend } from './services/backend.js';
import { start } from './start.jsx';

// An operator adds their `push` and `mediaStore` here. Without them, the app says "not set up".
start({
    ...phoneServices,
    backend: createBackend({
        projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
        authPersistence: phoneServices.authPersistence,
    }),
});
