import { createMemoryStore } from './memoryStore.js';
import { InjectedFault } from './weather.js';
import { createServer } from '../../../functions/createServer.js';
import { runJob, sweep } from '../../../functions/services/jobs.js';
import { PROVIDER_LIMIT_MS } from '../../../functions/services/providers.js';
import { Refusal } from '../../../functions/services/refusal.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const SLOWEST_STORE_MS = 8 * SECOND_MS;

const never = () => new Promise(() => {});

const createAuth = (dice) => ({
    getUsers: async () => ({ users: [] }),
    createUser: async () => ({ uid: dice.id() }),
    createCustomToken: async (uid, claims) => JSON.stringify({ uid, ...claims }),
    verifyIdToken: async (token) => JSON.parse(token),
});

/**
 * The real server on unreliable ground. `events` hears each "read" `(path, cause)` and "write" `(path, data, cause)` at
 * the instant that it happens, where `cause` is the request that the server was handling.
 */
export function createCloud({ dice, time, weather, events, note, fail }) {
    const store = createMemoryStore();
    const base = createServer({ auth: createAuth(dice), clock: time });
    const sent = [];

    async function read(paths, cause) {
        for (const path of paths) events.emit('read', path, cause);
        return store.read(paths);
    }

    async function commit(writes, cause) {
        if (!(await store.commit(writes))) return false;
        for (const { path, data } of writes) events.emit('write', path, data, cause);
        // Firestore's client repeats a commit whose answer was lost, and the repeat meets its own changes.
        return weather.strikes('commitRepeated', cause.name) ? store.commit(writes) : true;
    }

    async function send(channel, message) {
        await time.sleep(weather.delayMs('providerSlow', channel, 3 * PROVIDER_LIMIT_MS));
        if (weather.holds('providerDown', channel) || weather.strikes('providerRefuses', channel)) {
            throw new InjectedFault();
        }
        note(`${channel} to ${message.to}`, message.body);
        sent.push({ ...message, channel, at: time.now() });
    }

    function setTimer(dueAt, job) {
        if (weather.strikes('timerLost', job.type)) return;
        for (let left = weather.strikes('timerDoubled', job.type) ? 2 : 1; left > 0; left--) {
            const delayMs = dueAt - time.now() + weather.delayMs('timerLate', job.type, MINUTE_MS);
            time.after(delayMs, () => run({ name: job.type }, (server) => runJob(server, job)));
        }
    }

    /** The server as one invocation sees it. It can die before or after any step, and then takes no other. */
    function instanceFor(cause) {
        let crashed = false;

        async function travel() {
            await time.sleep(weather.delayMs('storeSlow', cause.name, SLOWEST_STORE_MS));
            if ((crashed ||= weather.strikes('crash', cause.name))) await never();
            if (weather.strikes('storeFails', cause.name)) throw new InjectedFault();
        }

        const step =
            (act) =>
            async (...values) => {
                await travel();
                const result = await act(...values);
                await travel();
                return result;
            };

        return {
            ...base,
            store: {
                read: step((paths) => read(paths, cause)),
                commit: step((writes) => commit(writes, cause)),
                query: step(store.query),
                removeTree: step(store.removeTree),
                watch: store.watch,
            },
            sms: { send: step((message) => send('sms', message)) },
            push: { send: step((message) => send('push', message)) },
            timers: { at: step(setTimer) },
        };
    }

    /** Gives `{ result }` or `{ error }`, or after a crash nothing at all. */
    async function run(cause, handle) {
        try {
            return { result: await handle(instanceFor(cause)) };
        } catch (error) {
            const expected = error instanceof InjectedFault || (error instanceof Refusal && error.reason !== 'invalid');
            if (!expected) fail('noError', error.stack);
            return { error };
        }
    }

    function sweepEachMinute() {
        time.after(MINUTE_MS, sweepEachMinute);
        if (!weather.strikes('sweepMissed', 'sweep')) run({ name: 'sweep' }, sweep);
    }

    time.after(dice.between(0, MINUTE_MS), sweepEachMinute);
    return { store, sent, run };
}
