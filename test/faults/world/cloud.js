import { createMemoryStore } from './memoryStore.js';
import { InjectedFault, never } from './weather.js';
import { createServer } from '../../../functions/createServer.js';
import { findLink } from '../../../functions/features/contacts/links.js';
import { runJob, sweep } from '../../../functions/services/jobs.js';
import { Refusal } from '../../../functions/services/refusal.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const SLOWEST_STORE_MS = 8 * SECOND_MS;
const LONGEST_STALL_MS = 45 * SECOND_MS;

/** By its contract, a provider whose message may have gone rejects with this name. Any other means that it has not. */
class AnswerLost extends Error {
    name = 'TimeoutError';
}

const isExpected = (error) =>
    error instanceof Refusal ? error.reason !== 'invalid' : ['InjectedFault', 'TimeoutError'].includes(error.name);

/**
 * The real server on unreliable ground. `events` hears each "read" `(path, cause)`, "write" `(path, data, cause)` and
 * "delete" `(path)` at the instant that it happens, where `cause` is the request that the server was handling. A story
 * may answer the server's own calls by setting `outbound(url, options, cause)`.
 */
export function createCloud({ dice, time, weather, providers, events, fail }) {
    const store = createMemoryStore();
    const base = createServer({ auth: providers.auth, clock: time });
    const everWritten = new Set();
    let nextSweep;

    async function read(paths, cause) {
        for (const path of paths) events.emit('read', path, cause);
        return store.read(paths);
    }

    async function commit(writes, cause) {
        if (weather.strikes('commitStalls', cause.name)) await time.sleep(dice.between(0, LONGEST_STALL_MS));
        const committed = await store.commit(writes);
        for (const { path, data } of committed ? writes.filter(({ isCheck }) => !isCheck) : []) {
            everWritten.add(path);
            events.emit(data ? 'write' : 'delete', path, data, cause);
        }
        // Firestore's client repeats a commit whose answer was lost, and the repeat meets its own changes.
        return committed && weather.strikes('commitRepeated', cause.name) ? store.commit(writes) : committed;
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
        const invokedAt = time.now();
        let crashed = false;
        const dies = () => (crashed ||= weather.strikes('crash', cause.name));

        async function travel(Fault = InjectedFault) {
            await time.sleep(weather.delayMs('storeSlow', cause.name, SLOWEST_STORE_MS));
            if (dies()) await never();
            if (weather.strikes('storeFails', cause.name)) throw new Fault();
        }

        const step =
            (act, FaultAfterwards) =>
            async (...values) => {
                await travel();
                const result = await act(...values);
                await travel(FaultAfterwards);
                return result;
            };

        const sendBy = (provider) => (message) =>
            step(provider.send, AnswerLost)({ ...message, invokedAt, askedAt: time.now() });

        return {
            ...base,
            store: {
                read: step((paths) => read(paths, cause)),
                commit: step((writes) => commit(writes, cause)),
                query: step(store.query),
                removeTree: step(store.removeTree),
                watch: store.watch,
            },
            sms: { send: sendBy(providers.sms) },
            push: { send: sendBy(providers.push) },
            mediaStore: { delete: step(providers.mediaStore.delete) },
            timers: { at: step(setTimer) },
            outbound: (url, options) => (dies() ? never() : cloud.outbound(url, options, cause)),
        };
    }

    /** Gives `{ result }` or `{ error }`, or after a crash nothing at all. */
    async function run(cause, handle) {
        try {
            return { result: await handle(instanceFor(cause)) };
        } catch (error) {
            if (!isExpected(error)) fail('noError', error.stack);
            return { error };
        }
    }

    function keepSweeping() {
        nextSweep = time.after(cloud.sweepEveryMs, keepSweeping);
        if (!weather.strikes('sweepMissed', 'sweep')) cloud.sweep();
    }

    const cloud = {
        store,
        run,
        sweepEveryMs: MINUTE_MS,
        sweep: () => run({ name: 'sweep' }, sweep),
        documents: async () => (await store.read([...everWritten])).filter(({ data }) => data),
        /** What stands behind the link that `text` ends in, or null if it does not work. */
        openLink: (text) => findLink({ store, clock: time }, text.split('/').at(-1)),
    };
    events.once('switchOff', () => clearTimeout(nextSweep));
    time.after(dice.between(0, MINUTE_MS), keepSweeping);
    return cloud;
}
