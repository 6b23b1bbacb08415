import { DEMO } from '../demo/account.js';
import { postJson } from '../postJson.js';
import { URLS } from '../thisCopy.js';
import { serveBuiltApp, startLiveApp } from './app.js';
import { startEmulators, WARM_PROCESSES, warmDeviceFunction, warmFunctions } from './emulators.js';
import { SERVER_ENV } from './environment.js';
import { checkPrerequisites } from './prerequisites.js';
import { noteDescendants, startService, waitForPage } from './processes.js';

const APPS = { live: startLiveApp, built: serveBuiltApp };

function startWorkbench(functions) {
    const env = { ...SERVER_ENV, ...(functions === 'emulator' && { MAIGADI_TIMERS_AT_ONCE: WARM_PROCESSES.timer }) };
    startService('workbench', 'node', ['dev/workbench/index.js'], { env });
    return waitForPage('The workbench', URLS.workbench);
}

/** Points the app's and the link pages' tile settings at the workbench's sketch, unless they are already set. */
function offerSketchMap() {
    const { env } = process;
    const tiles = `${URLS.workbench}/tiles/{z}/{x}/{y}.svg`;
    env.EXPO_PUBLIC_TILE_URL ??= `${tiles}?theme={theme}`;
    if (env.MAIGADI_TILE_URL !== undefined) return;
    Object.assign(env, {
        MAIGADI_TILE_URL: tiles,
        MAIGADI_TILE_CREDIT: 'This map is a sketch. Its streets are invented.',
    });
}

async function startDevices({ demo }) {
    await warmDeviceFunction(demo ? DEMO.heldSyncs : 0);
    if (demo) await postJson(`${URLS.workbench}/api/demo`, {});
}

async function startServer({ functions, demo }) {
    await Promise.all([startEmulators({ functions }), functions && startWorkbench(functions)]);
    // The demo household needs only the `device` function, so it does not wait for the others to boot.
    if (functions) await Promise.all([startDevices({ demo }), warmFunctions()]);
}

/**
 * Auth and Firestore always start. `functions` is "emulator" or "oneProcess", and `app` is "live" or "built". The `demo`
 * household, if it is asked for, is seeded while the app is being built.
 */
export async function startStack({ functions, app, demo = false }) {
    await checkPrerequisites();
    if (demo) offerSketchMap();
    await Promise.all([startServer({ functions, demo }), APPS[app]?.()]);
    noteDescendants();
}
