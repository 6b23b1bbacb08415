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

/** A clock that stands still until `pass` moves it, firing each timer at its own time on the way. */
export function createFakeTime(fire) {
    let now = Date.UTC(2027, 0, 8, 9);
    let waiting = [];
    return {
        clock: { now: () => now },
        timers: { at: async (dueAt, job) => void waiting.push({ dueAt, job }) },
        loseTimers: () => void (waiting = []),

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
