import { z } from 'zod';

import { parseSettings } from '../functions/shared/parseSettings.js';

const text = z.string('is not set').trim().min(1, 'is not set');

const schema = z.object({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: text,
    EXPO_PUBLIC_FIREBASE_API_KEY: text,
    EXPO_PUBLIC_FUNCTIONS_URL: text.pipe(z.url({ protocol: /^https$/, error: 'must be an https address' })),
});

/** Where the app finds its server. */
export function readSettings(environment) {
    const data = parseSettings(schema, environment, '.env.example');
    return {
        projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
        functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
    };
}
