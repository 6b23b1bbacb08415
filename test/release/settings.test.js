import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { readSettings } from '../../services/settings.js';

const GOOD = {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'maigadi-live ',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'a-key',
    EXPO_PUBLIC_FUNCTIONS_URL: ' https://functions.example/ ',
};

const namesIn = (paths) =>
    new Set(paths.flatMap((path) => readFileSync(path, 'utf8').match(/\b(MAIGADI|EXPO_PUBLIC)_[A-Z_]+/g) ?? []));

test('the app’s settings are read as they are pasted', () => {
    const functionsUrl = 'https://functions.example';
    assert.deepEqual(readSettings(GOOD), { projectId: 'maigadi-live', apiKey: 'a-key', functionsUrl });
});

test('one error names every app setting that is missing or wrong', () => {
    const message =
        'The setting EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set. The setting EXPO_PUBLIC_FIREBASE_API_KEY is not set. ' +
        'The setting EXPO_PUBLIC_FUNCTIONS_URL must be an https address. See .env.example.';
    const wrong = { EXPO_PUBLIC_FIREBASE_API_KEY: '', EXPO_PUBLIC_FUNCTIONS_URL: 'http://functions.example' };
    assert.throws(() => readSettings(wrong), { message });
});

test('the example files name every setting that the code reads, and no other', () => {
    const serverFiles = readdirSync('functions', { recursive: true })
        .filter((path) => path.endsWith('.js') && !path.startsWith('node_modules'))
        .map((path) => `functions/${path}`);
    assert.deepEqual(namesIn(['functions/.env.example']), namesIn(serverFiles));
    assert.deepEqual(namesIn(['.env.example']), namesIn(['index.js', 'app.config.js']));
});
