import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { LOOPBACK_ENV } from '../../dev/launcher/environment.js';
import { QUEUES } from '../../functions/services/queues.js';

const RUNNING = {
    FUNCTION_TARGET: 'owner',
    MAIGADI_KEY: 'k'.repeat(32),
    MAIGADI_PUBLIC_URL: 'https://functions.example',
};
const SENDER = '{ send() {} }';
const ORDINARY_PROVIDERS = `
    import { getMessaging } from 'firebase-admin/messaging';
    import { defineSecret } from 'firebase-functions/params';

    const [messaging, smsKey] = [getMessaging(), defineSecret('SMS_KEY')];
    export const sms = { send: () => smsKey.value() };
    export const push = { send: (message) => messaging.sendEachForMulticast(message) };
    export const mediaStore = { put() {}, get() {}, delete() {} };
`;

const run = promisify(execFile);
const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));

// Outside the project, so that nothing can be found in its node_modules.
const scratch = mkdtempSync(join(tmpdir(), 'maigadi-functions-'));
const [project, cwd] = [join(scratch, 'project'), join(scratch, 'uploaded')];
after(() => rmSync(scratch, { recursive: true }));

const isShipped = (path) => !/^(node_modules|\.env.*)$/.test(basename(path));
for (const name of ['functions', 'package.json', 'package-lock.json']) {
    cpSync(name, join(project, name), { recursive: true, filter: isShipped });
}
for (const command of readJson('firebase.json').functions.predeploy) await run(command, { cwd: project, shell: true });
renameSync(join(project, 'functions'), cwd);
await run('npm', ['ci', '--prefer-offline', '--ignore-scripts', '--no-audit', '--no-fund'], { cwd });

function load(settings, providers) {
    if (providers) writeFileSync(join(cwd, 'ours.js'), providers);
    const env = { ...LOOPBACK_ENV, GCLOUD_PROJECT: 'demo-alone', MAIGADI_PROVIDERS: providers && './ours.js' };
    const script = 'import("./index.js").then((all) => console.log(Object.keys(all).join(" ")))';
    return run(process.execPath, ['--eval', script], { cwd, env: { ...env, ...settings } });
}

test('a copy of functions/ installs, and loads as a deploy loads it, with no secret', async () => {
    assert.equal(existsSync(join(cwd, 'node_modules/expo')), false, 'the app’s packages are absent');
    const names = (await load({})).stdout.trim().split(' ');
    assert.deepEqual(names, [
        'checkSignIn',
        'device',
        'owner',
        'requestCode',
        's',
        'sos',
        'sweep',
        ...QUEUES,
        'verifyCode',
    ]);
});

test('it gets only the versions that the project has locked', () => {
    const versionsIn = (folder) =>
        Object.entries(readJson(folder, 'package-lock.json').packages)
            .filter(([path]) => path.includes('node_modules/'))
            .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
    const locked = new Set(versionsIn('.'));
    assert.deepEqual(
        versionsIn(cwd).filter((version) => !locked.has(version)),
        [],
    );
});

test('it starts quietly with its settings and providers', async () => {
    assert.doesNotMatch((await load(RUNNING, ORDINARY_PROVIDERS)).stderr, /ERROR|Not set up/);
    const ownStart = `import { initializeApp } from 'firebase-admin/app'; initializeApp(); ${ORDINARY_PROVIDERS}`;
    assert.doesNotMatch((await load(RUNNING, ownStart)).stderr, /ERROR|Not set up/);
});

test('a deploy learns of the providers’ secrets, the limit on instances, the sign-in API and the function behind Hosting', async (t) => {
    writeFileSync(join(cwd, 'ours.js'), ORDINARY_PROVIDERS);
    writeFileSync(join(cwd, '.env'), 'MAIGADI_PROVIDERS=./ours.js\n');
    t.after(() => rmSync(join(cwd, '.env')));
    // The Firebase CLI runs this program, and passes it nothing from the .env file.
    const asked = { FUNCTIONS_CONTROL_API: 'true', FUNCTIONS_MANIFEST_OUTPUT_PATH: join(scratch, 'manifest.json') };
    const env = { ...LOOPBACK_ENV, ...asked, GCLOUD_PROJECT: 'demo-alone' };
    await run(process.execPath, ['node_modules/.bin/firebase-functions'], { cwd, env });

    const { endpoints, requiredAPIs } = readJson(scratch, 'manifest.json');
    for (const { secretEnvironmentVariables, maxInstances } of Object.values(endpoints)) {
        assert.equal(maxInstances, '{{ params.MAIGADI_MAX_INSTANCES }}');
        assert.deepEqual(secretEnvironmentVariables, [{ key: 'MAIGADI_KEY' }, { key: 'SMS_KEY' }]);
    }
    assert.ok(requiredAPIs.some(({ api }) => api === 'iamcredentials.googleapis.com'));
    for (const { function: target } of readJson('firebase.json').hosting.rewrites) {
        assert.deepEqual(endpoints[target.functionId].region, [target.region]);
    }
});

test('it does not start without its secret', async () => {
    const stderr = /Error: The setting MAIGADI_KEY is not set\. See functions\/\.env\.example\.\n/;
    await assert.rejects(load({ ...RUNNING, MAIGADI_KEY: undefined }), { stderr });
});

test('it names a provider that is missing, malformed or cannot be loaded', async () => {
    assert.match((await load(RUNNING, `export const sms = ${SENDER};`)).stderr, /Not set up: push, mediaStore\./);
    await assert.rejects(load(RUNNING, 'export const sms = {};'), {
        stderr: /providers in \.\/ours\.js lack sms\.send/,
    });
    await assert.rejects(load({ ...RUNNING, MAIGADI_PROVIDERS: './absent.js' }), {
        stderr: /MAIGADI_PROVIDERS names \.\/absent\.js, which did not load/,
    });
});
