/** `npm run check:deployment`: checks the project that functions/.env and .env describe. */
import { existsSync } from 'node:fs';

import { printChecks } from './runChecks.js';
import { settings } from '../functions/services/settings.js';
import { readSettings } from '../services/settings.js';

const USAGE = 'Run it as: MAIGADI_KEY=$(firebase functions:secrets:access MAIGADI_KEY) npm run check:deployment';
const GOOGLE = { authUrl: 'https://identitytoolkit.googleapis.com', firestoreUrl: 'https://firestore.googleapis.com' };

function readTarget() {
    for (const file of ['functions/.env', '.env'].filter(existsSync)) process.loadEnvFile(file);
    try {
        return { ...GOOGLE, publicUrl: settings().MAIGADI_PUBLIC_URL, app: readSettings(process.env) };
    } catch ({ message }) {
        console.error(`${message}\n${USAGE}`);
        process.exit(1);
    }
}

await printChecks(readTarget());
