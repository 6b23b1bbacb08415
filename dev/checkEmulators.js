/** `npm run check:emulators`: the deployment check, aimed at a running `npm run dev`. */
import { PROJECT_ID } from './addresses.js';
import { SERVER_ENV } from './launcher/environment.js';
import { URLS } from './thisCopy.js';
import { CHECKS } from '../deploy/checks.js';
import { printChecks } from '../deploy/runChecks.js';

Object.assign(process.env, SERVER_ENV);

// The Auth emulator has no setting that stops a phone from deleting its record.
const { selfDeletion, ...checks } = CHECKS;

const target = {
    publicUrl: URLS.functions,
    app: { projectId: PROJECT_ID, apiKey: 'local', functionsUrl: URLS.functions },
    authUrl: `${URLS.auth}/identitytoolkit.googleapis.com`,
    firestoreUrl: URLS.firestore,
};

await printChecks(target, checks);
