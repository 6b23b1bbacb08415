import assert from 'node:assert/strict';

// A wrong guess is counted, which is the one change that a refusal may make.
const COUNTED_GUESSES = ['wrongPin', 'wrongCode', 'wrongPairingCode'];

/** Watches what requests do to the test server `world`, and puts its data back after each. */
export function createProbe(world) {
    const { store } = world.server;
    const [overwritten, touched] = [[], []];

    world.server.store = {
        ...store,
        read(paths) {
            touched.push(...paths);
            return store.read(paths);
        },
        async commit(writes) {
            touched.push(...writes.map(({ path }) => path));
            const before = await Promise.all(
                writes.map(async ({ path, seen }) => seen ?? (await store.read([path]))[0]),
            );
            overwritten.push(...before);
            return store.commit(writes);
        },
    };

    async function undoing(work) {
        const mark = overwritten.length;
        try {
            return await work();
        } finally {
            const earliest = new Map(
                overwritten
                    .splice(mark)
                    .reverse()
                    .map(({ path, data }) => [path, { path, data }]),
            );
            if (earliest.size > 0) await store.commit([...earliest.values()]);
        }
    }

    const effectCount = () => overwritten.length + world.sms.sent.length + world.push.sent.length;

    /** Fails unless the request is carried out, or else refused with a reason and words and with nothing changed. */
    const send = (address, { body, token, method = 'POST', type = 'application/json' }) =>
        undoing(async () => {
            const [effectsBefore, touchedBefore] = [effectCount(), touched.length];
            const headers = { 'Content-Type': type, ...(token && { Authorization: `Bearer ${token}` }) };
            const response = await fetch(new URL(address, world.url), { method, headers, body });
            const { ok, status } = response;
            assert.ok(status < 500, `answered ${status}`);

            const { error, result } = await response.json();
            const reason = error?.reason ?? error?.details?.reason;
            assert.ok(ok || (reason && error.message), `no clear refusal: ${JSON.stringify(error)}`);
            if (!ok && !COUNTED_GUESSES.includes(reason)) {
                assert.equal(effectCount(), effectsBefore, `refused as ${reason}, yet something changed`);
            }
            return { ok, status, reason, result, paths: touched.slice(touchedBefore) };
        });

    return { send, undoing };
}
