import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { LOOPBACK_ENV } from '../../dev/launcher/environment.js';

const RUNNING = {
    FUNCTION_TARGET: 'owner',
    MAIGADI_KEY: 'k'.repeat(32),
    MAIGADI_PUBLIC_URL: 'https://functions.example',
};
const SENDER = '{ send() {} }';

const run = promisify(execFile);
const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));

// Outside the project, so that nothing can be found in its node_modules.
const scratch = mkdtempSync(join(tmpdir(), 'maigadi-functions-'));
const [project, cwd] = [join(scratch, 'project'), join(scratch, 'uploaded')];
after(() => rmSync(scratch, { recursive: true }));

for (const name of ['functions', 'package.json', 'package-lock.json']) {
    cpSync(name, join(project, name), { recursive: true, filter: (path) => basename(path) !== 'node_modules' });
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
    assert.deepEqual(names, ['device', 'owner', 'requestCode', 's', 'sos', 'sweep', 'timer', 'verifyCode']);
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
    const all = `export const sms = ${SENDER}, push = ${SENDER}, mediaStore = { put() {}, get() {}, delete() {} };`;
    assert.doesNotMatch((await load(RUNNING, all)).stderr, /ERROR|Not set up/);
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
