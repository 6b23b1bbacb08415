/** A provider that keeps what it accepted. Set `behaviour` to a function that throws or hangs to make it fail. */
export function createFakeProvider() {
    const provider = {
        sent: [],
        behaviour: null,
        to: (phone) => provider.sent.filter((message) => message.to === phone),
        async send(message) {
            await provider.behaviour?.(message);
            provider.sent.push(message);
        },
    };
    return provider;
}

/** A MediaStore whose bytes are in `files`, by path. `behaviour(path)` can make it fail in the same way. */
export function createFakeMediaStore() {
    const files = new Map();
    const method = (act) => async (path, bytes) => {
        await store.behaviour?.(path);
        return act(path, bytes);
    };
    const store = {
        files,
        behaviour: null,
        put: method((path, bytes) => void files.set(path, bytes)),
        get: method((path) => files.get(path)),
        delete: method((path) => void files.delete(path)),
    };
    return store;
}

/** A clock that stands still until `pass` moves it, firing each timer at its own time on the way. */
export function createFakeTime(fire) {
    let now = Date.UTC(2027, 0, 8, 9);
    let waiting = [];
    return {
        clock: { now: () => now },
        timers: { at: async (dueAt, job) => void waiting.push({ dueAt, job }) },
        loseTimers: () => void (waiting = []),
        setClock: (at) => void (now = at),

        async pass(spanMs) {
            const end = now + spanMs;
            while (waiting.sort((one, other) => one.dueAt - other.dueAt)[0]?.dueAt <= end) {
                const { dueAt, job } = waiting.shift();
                now = Math.max(now, dueAt);
                await fire(job);
            }
            now = end;
        },
    };
}

/** Gives the function that counts the round trips to `store` from now on. Calls that overlap share one trip. */
export function countTrips(context, store) {
    let [trips, underWay] = [0, 0];
    for (const name of ['read', 'query', 'commit']) {
        const real = store[name];
        context.mock.method(store, name, (...values) => {
            if (underWay++ === 0) trips++;
            return real(...values).finally(() => underWay--);
        });
    }
    return () => trips;
}
