import { URLS } from '../thisCopy.js';
import { serveBuiltApp, startLiveApp } from './app.js';
import { startEmulators } from './emulators.js';
import { SERVER_ENV } from './environment.js';
import { checkPrerequisites } from './prerequisites.js';
import { noteDescendants, startService, waitForPage } from './processes.js';

const APPS = { live: startLiveApp, built: serveBuiltApp };

function startWorkbench() {
    startService('workbench', 'node', ['dev/workbench/index.js'], { env: SERVER_ENV });
    return waitForPage('The workbench', URLS.workbench);
}

/** Auth and Firestore always start. `functions` is "emulator" or "oneProcess", and `app` is "live" or "built". */
export async function startStack({ functions, app }) {
    await checkPrerequisites();
    await Promise.all([startEmulators({ functions }), functions && startWorkbench(), APPS[app]?.()]);
    noteDescendants();
}
