import { setImmediate } from 'node:timers/promises';

import { createFakeProvider } from './fakeWorld.js';
import { createServer } from '../../functions/createServer.js';
import { runJob } from '../../functions/services/jobs.js';
import { SECOND_MS } from '../../functions/shared/time.js';
import { createMemoryStore } from '../faults/world/memoryStore.js';

/** The server on a store in memory, with the mocked time of the test `t`, so that a slow provider costs no real wait. */
export function startMemoryServer(t) {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.UTC(2027, 0, 8, 9) });
    const logged = t.mock.method(process.stderr, 'write', () => true).mock;
    const fire = (job) => runJob(server, job).catch(() => {});
    const server = createServer({
        store: createMemoryStore(),
        sms: createFakeProvider(),
        push: createFakeProvider(),
        clock: { now: () => Date.now() },
        timers: { at: async (dueAt, job) => void setTimeout(fire, Math.max(1, dueAt - Date.now()), job) },
    });

    async function pass(spanMs) {
        await setImmediate();
        for (let passedMs = 0; passedMs < spanMs; passedMs += SECOND_MS) {
            t.mock.timers.tick(SECOND_MS);
            await setImmediate();
        }
    }

    return {
        server,
        pass,
        put: (path, data) => server.store.commit([{ path, data }]),
        list: async (collection) => (await server.store.query(collection)).map(({ data }) => data),
        log: () => logged.calls.map((call) => call.arguments[0]).join(''),
    };
}
