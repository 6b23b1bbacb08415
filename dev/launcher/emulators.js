import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HOST, PROJECT_ID } from '../addresses.js';
import { PORTS, SHIFT, URLS } from '../thisCopy.js';
import { SERVER_ENV } from './environment.js';
import { ROOT, startService, waitForPage, waitUntil } from './processes.js';

// The emulator boots a process for each concurrent request, which takes seconds, so these are booted ahead.
export const WARM_PROCESSES = { requestCode: 1, verifyCode: 1, owner: 2, sos: 1, s: 1, timer: 2, sweep: 1 };
const WARM_DEVICE_PROCESSES = 2;

function writeConfig() {
    const shipped = JSON.parse(readFileSync(join(ROOT, 'firebase.json'), 'utf8'));
    const names = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
    const emulators = Object.fromEntries(names.map((name) => [name, { host: HOST, port: PORTS[name] }]));
    emulators.firestore.websocketPort = PORTS.firestoreSocket;

    // The CLI accepts no source outside its config's folder.
    const path = join(ROOT, `firebase.dev-${SHIFT}.json`);
    const config = {
        ...shipped,
        functions: { ...shipped.functions, source: 'dev/functions' },
        emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
    };
    writeFileSync(path, JSON.stringify(config));
    return path;
}

/** A private home for the CLI, with analytics and the message of the day turned off. */
function writeCliHome() {
    const home = mkdtempSync(join(tmpdir(), 'maigadi-'));
    mkdirSync(join(home, 'configstore'));
    writeFileSync(
        join(home, 'configstore/firebase-tools.json'),
        JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
    );
    return home;
}

// The emulator answers 404 until the functions have loaded, and for good if they fail to.
const waitForFunction = (name) =>
    waitUntil(`The function ${name}`, async () => {
        const response = await fetch(`${URLS.functions}/${name}`);
        return !(await response.text()).includes('does not exist');
    });

const callAtOnce = (name, count) => Promise.all(Array.from({ length: count }, () => waitForFunction(name)));

export async function startEmulators({ functions }) {
    const [config, home] = [writeConfig(), writeCliHome()];
    process.on('exit', () => [config, home].forEach((path) => rmSync(path, { recursive: true, force: true })));

    const only = functions === 'emulator' ? 'auth,firestore,functions' : 'auth,firestore';
    const env = {
        XDG_CONFIG_HOME: home,
        TMPDIR: home,
        npm_config_offline: 'true',
        MAIGADI_PUBLIC_URL: SERVER_ENV.MAIGADI_PUBLIC_URL,
    };
    startService(
        'emulators',
        'firebase',
        ['emulators:start', '--only', only, '--project', PROJECT_ID, '--config', config],
        { env },
    );
    await Promise.all([
        waitForPage('The Auth emulator', URLS.auth),
        waitForPage('The Firestore emulator', URLS.firestore),
    ]);
    if (functions === 'oneProcess') {
        startService('functions', 'node', ['--watch', 'dev/functions/oneProcess.js'], { env: SERVER_ENV });
    }
}

/** Boots the processes of every function but `device`. */
export async function warmFunctions() {
    for (const [name, count] of Object.entries(WARM_PROCESSES)) await callAtOnce(name, count);
}

/** Each held sync keeps a process busy. They are added one by one, as the emulator gives up on one that boots slowly. */
export async function warmDeviceFunction(heldSyncs) {
    for (let held = 0; held <= heldSyncs; held++) await callAtOnce('device', WARM_DEVICE_PROCESSES + held);
}
