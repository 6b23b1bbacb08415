import '../../support/serverEnvironment.js';

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';

import express from 'express';
import { initializeApp } from 'firebase-admin/app';

import { HOST } from '../../../dev/addresses.js';
import { cloudTimers } from '../../../functions/services/cloudTimers.js';
import { QUEUES } from '../../../functions/services/queues.js';
import { DAY_MS, SECOND_MS } from '../../../functions/shared/time.js';

const JOB = { type: 'sos.countdownDue', key: 'ada:one' };

// Takes the place of Cloud Tasks, and keeps what Firebase's own SDK asks of it.
const asked = [];
const cloudTasks = express()
    .use(express.json(), ({ path, body }, response) => response.json({ name: asked.push({ path, ...body }) }))
    .listen(0, HOST);
await once(cloudTasks, 'listening');
after(() => cloudTasks.close().closeAllConnections());

process.env.CLOUD_TASKS_EMULATOR_HOST = `${HOST}:${cloudTasks.address().port}`;
const credential = { getAccessToken: async () => ({ access_token: 'owner', expires_in: 3600 }) };
initializeApp({ projectId: 'demo-timers', serviceAccountId: 'timers@demo-timers.example', credential });

test('a timer joins the queue of the function that it names, and never falls due early', async () => {
    const dueAt = Date.now() + 30 * SECOND_MS;
    for (const queue of QUEUES) {
        await cloudTimers.at(dueAt, JOB, queue);
        const { path, task } = asked.pop();
        assert.equal(path, `/projects/demo-timers/locations/europe-west1/queues/${queue}/tasks`);
        assert.deepEqual(JSON.parse(Buffer.from(task.httpRequest.body, 'base64')), { data: JOB });
        const lateMs = Date.parse(task.scheduleTime) - dueAt;
        assert.ok(lateMs > 0 && lateMs < SECOND_MS);
    }
});

test('a deadline beyond the reach of Cloud Tasks is left to the sweep', async () => {
    await cloudTimers.at(Date.now() + 31 * DAY_MS, JOB, QUEUES[0]);
    assert.deepEqual(asked, []);
});
