import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { CHECKS } from '../../../deploy/checks.js';
import { startChecks } from '../../../deploy/runChecks.js';
import { postJson } from '../../../dev/postJson.js';
import { URLS } from '../../../dev/thisCopy.js';
import { runJob } from '../../../functions/services/jobs.js';
import { startTestServer } from '../../support/testServer.js';

const timers = { at: (_dueAt, job) => runJob(world.server, job) };
const world = await startTestServer({ timers });
after(world.stop);
process.env.MAIGADI_PUBLIC_URL = world.url;

const TARGET = {
    publicUrl: world.url,
    app: { projectId: process.env.GCLOUD_PROJECT, apiKey: 'local', functionsUrl: world.url },
    authUrl: `${URLS.auth}/identitytoolkit.googleapis.com`,
    firestoreUrl: URLS.firestore,
    waitSec: { hold: 0.1, sweep: 60, timer: 1 },
};

/** By name, what each check that did not pass found. The sweep runs until its check has seen it. */
async function findings(changes, checks) {
    const results = startChecks({ ...TARGET, ...changes }, checks);
    while (results.sweep && !(await Promise.race([results.sweep, sleep(1000)]))) await world.sweep();
    const found = {};
    for (const name of Object.keys(results)) {
        const { verdict, finding = verdict } = await results[name];
        if (verdict !== 'ok') found[name] = finding;
    }
    return found;
}

test('the emulators pass every check, but for a setting that Auth’s emulator lacks', async () => {
    const { selfDeletion, ...others } = await findings();
    assert.deepEqual(others, {});
    assert.match(selfDeletion, /stolen SIM/);
    assert.deepEqual([world.sms.sent, world.push.sent, [...world.mediaStore.files]], [[], [], []]);
});

test('each missing API, role, index, provider and function is named', async (t) => {
    const { server } = world;
    const failing = (message) => () => Promise.reject(new Error(message));
    t.mock.method(server.auth, 'createCustomToken', failing('The IAM Credentials API is disabled.'));
    t.mock.method(server.store, 'query', failing('The query requires an index.'));
    t.mock.method(timers, 'at', async (_dueAt, job, queue) => queue === 'timer' || runJob(server, job));
    server.push = undefined;
    t.after(() => (server.push = world.push));

    const { sweep, ...checks } = CHECKS;
    const app = { ...TARGET.app, functionsUrl: `${world.url}/elsewhere` };
    const { callables, ...others } = await findings({ app }, checks);
    assert.match(callables, /elsewhere\/sos is not deployed/);
    assert.deepEqual(others, {
        providers: 'The functions lack push.',
        indexes: 'The query requires an index.',
        tokens: 'The IAM Credentials API is disabled.',
        timers: 'A timer did not reach the function timer.',
        ...{ media: 'not tried', signIn: 'not tried', rules: 'not tried', selfDeletion: 'not tried' },
    });
});

test('only somebody with the key may run a probe', async () => {
    for (const token of [undefined, 'wrong', (await world.signIn()).idToken]) {
        await assert.rejects(postJson(`${world.url}/device/check/token`, {}, { token }), { status: 401 });
    }
});
