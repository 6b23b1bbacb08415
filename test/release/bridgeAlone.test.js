import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

// Outside the project, so that nothing can be found in its node_modules.
const cwd = mkdtempSync(join(tmpdir(), 'maigadi-bridge-'));
after(() => rmSync(cwd, { recursive: true }));

const env = { ...process.env, MAIGADI_BRIDGE_DIR: join(cwd, 'state'), MAIGADI_MQTT_URL: '', MAIGADI_PUBLIC_URL: '' };
const run = (program, ...args) => promisify(execFile)(program, args, { cwd, env });

for (const name of ['bridge', 'functions/shared', 'functions/package.json', 'package.json', 'package-lock.json']) {
    cpSync(name, join(cwd, name), { recursive: true, filter: (path) => basename(path) !== 'node_modules' });
}
await run('npm', 'ci', '--workspace', 'bridge', '--prefer-offline', '--ignore-scripts', '--no-audit', '--no-fund');

test('the bridge runs on its own packages, without the app’s or the server’s', async () => {
    for (const name of ['expo', 'firebase-admin']) assert.equal(existsSync(join(cwd, 'node_modules', name)), false);
    assert.deepEqual(JSON.parse((await run('npm', 'run', '-s', 'bridge', '--', 'list', '--json')).stdout), []);
    await assert.rejects(run('npm', 'run', '-s', 'bridge'), { stderr: /MAIGADI_PUBLIC_URL must be the address/ });
    // The bridge loads this only in a home with Matter. Loading it opens no socket.
    await run(process.execPath, 'bridge/matter/MatterController.js');
});
