import { createMemoryStore } from './memoryStore.js';
import { InjectedFault } from './weather.js';
import { createServer } from '../../../functions/createServer.js';
import { runJob } from '../../../functions/services/jobs.js';

const accept = async () => {};
const refuse = () => Promise.reject(new InjectedFault());

/**
 * Runs `handle(server, body)` and the jobs that it makes due on a copy of `documents`, with the clock stopped. Gives
 * what the owner could see of it: the reply, and the first and last state of each document of theirs that it wrote.
 */
export async function rehearse({ time, providers }, { documents, textsGo, handle, body }) {
    const [now, store] = [time.now(), createMemoryStore()];
    await store.commit(documents.map(({ path, data }) => ({ path, data })));
    const [first, last, dueJobs] = [{}, {}, []];

    async function commit(writes) {
        const committed = await store.commit(writes);
        for (const { path, data } of writes.filter(
            (write) => committed && !write.isCheck && write.path.startsWith('users/'),
        )) {
            first[path] ??= data;
            last[path] = data;
        }
        return committed;
    }

    const server = createServer({
        auth: { ...providers.auth, deleteUser: accept },
        clock: { now: () => now },
        store: { ...store, commit },
        sms: { send: textsGo ? accept : refuse },
        push: { send: accept },
        mediaStore: { delete: accept },
        timers: { at: async (dueAt, job) => dueAt <= now && dueJobs.push(job) },
    });
    const reply = await handle(server, body).catch(({ reason, message, details }) => ({ reason, message, details }));
    for (const job of dueJobs) await runJob(server, job);
    return { reply, first, last };
}
