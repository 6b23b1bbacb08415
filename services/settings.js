import { z } from 'zod';

const text = z.string('is not set').trim().min(1, 'is not set');

const schema = z.object({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: text,
    EXPO_PUBLIC_FIREBASE_API_KEY: text,
    EXPO_PUBLIC_FUNCTIONS_URL: text.pipe(z.url({ protocol: /^https$/, error: 'must be an https address' })),
});

/** Where the app finds its server. Throws one error that names every setting that is missing or wrong. */
export function readSettings(environment) {
    const { data, error } = schema.safeParse(environment);
    if (error) {
        const problems = error.issues.map(({ path, message }) => `The setting ${path} ${message}.`);
        throw new Error(`${problems.join(' ')} See .env.example.`);
    }
    return {
        projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
        functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
    };
}
