import assert from 'node:assert/strict';

import { nestedJson } from './values.js';
import { MAX_BODY_BYTES } from '../../../functions/services/http.js';

const OVERSIZED = { tooLarge: JSON.stringify('x'.repeat(MAX_BODY_BYTES)), tooDeep: nestedJson(50000) };

// A wrong guess is counted, which is the one change that a refusal may make.
const COUNTED_GUESSES = ['wrongPin', 'wrongCode', 'wrongPairingCode'];

/** The same token and documents come up in every request, and asking the emulators each time is most of the cost. */
function rememberAnswers(server) {
    const { auth, store } = server;
    const verify = auth.verifyIdToken.bind(auth);
    const [identities, records] = [{}, new Map()];
    auth.verifyIdToken = (token) => (identities[token] ??= verify(token));

    return {
        ...store,
        async read(paths) {
            const known = paths.map((path) => records.get(path));
            if (known.every(Boolean)) return known;
            const found = await store.read(paths);
            for (const record of found) records.set(record.path, record);
            return found;
        },
        commit: (writes) => store.commit(writes).finally(() => writes.forEach(({ path }) => records.delete(path))),
    };
}

/** Watches what requests do to the test server `world`, and puts its data back after each. */
export function createProbe(world) {
    const store = rememberAnswers(world.server);
    const [overwritten, touched] = [[], []];

    world.server.store = {
        ...store,
        read(paths) {
            touched.push(...paths);
            return store.read(paths);
        },
        async commit(writes) {
            touched.push(...writes.map(({ path }) => path));
            const unseen = writes.filter(({ seen }) => !seen).map(({ path }) => path);
            overwritten.push(
                ...(await store.read(unseen)),
                ...writes.flatMap(({ seen, isCheck }) => (isCheck ? [] : (seen ?? []))),
            );
            return store.commit(writes);
        },
    };

    async function undoing(work) {
        const mark = overwritten.length;
        try {
            return await work();
        } finally {
            const latestFirst = overwritten.splice(mark).reverse();
            const earliest = new Map(latestFirst.map(({ path, data }) => [path, { path, data }]));
            if (earliest.size > 0) await store.commit([...earliest.values()]);
        }
    }

    const effectCount = () => overwritten.length + world.sms.sent.length + world.push.sent.length;

    /** Fails unless the request is carried out, or else refused with a reason and words and with nothing changed. */
    const send = (address, { body, token, method = 'POST' }) =>
        undoing(async () => {
            const [effectsBefore, touchedBefore] = [effectCount(), touched.length];
            const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
            const response = await fetch(new URL(address, world.url), { method, headers, body });
            const { ok, status } = response;
            assert.ok(status < 500, `answered ${status}`);

            const { error } = await response.json();
            const reason = error?.reason ?? error?.details?.reason;
            assert.ok(ok || (reason && error.message), `no clear refusal: ${JSON.stringify(error)}`);
            if (!ok && !COUNTED_GUESSES.includes(reason)) {
                assert.equal(effectCount(), effectsBefore, `refused as ${reason}, yet something changed`);
            }
            return { status, reason, paths: touched.slice(touchedBefore) };
        });

    const post = (address, body, token) => send(address, { body: JSON.stringify(body), token });

    async function refusesOversized(address, token) {
        for (const [expected, data] of Object.entries(OVERSIZED)) {
            const { reason, paths } = await send(address, { token, body: `{"data":${data}}` });
            assert.deepEqual({ address, reason, paths }, { address, reason: expected, paths: [] });
        }
    }

    return { send, post, refusesOversized, undoing };
}
