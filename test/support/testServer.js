import './serverEnvironment.js';

import assert from 'node:assert/strict';
import { once } from 'node:events';

import { eraseProject } from './emulatorData.js';
import { createFakeMediaStore, createFakeProvider, createFakeTime } from './fakeWorld.js';
import { noteMissingIndexes } from './indexes.js';
import { newNumber } from './numbers.js';
import { announceDevice, ownerClient } from './ownerClient.js';
import { HOST } from '../../dev/addresses.js';
import { mountFunctions } from '../../dev/functions/mount.js';
import { callCallable } from '../../dev/postJson.js';
import { firebaseServices, functionsOf } from '../../functions/createFunctions.js';
import { createServer } from '../../functions/createServer.js';

/** The Auth emulator exchanges custom tokens for its default project only; its ID tokens are unsigned, like this. */
export function toIdToken(customToken) {
    const { uid, claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
    const project = process.env.GCLOUD_PROJECT;
    const iat = Math.ceil(Date.now() / 1000);
    const body = {
        ...claims,
        sub: uid,
        aud: project,
        iss: `https://securetoken.google.com/${project}`,
        iat,
        auth_time: iat,
        exp: iat + 3600,
    };
    const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
    return { uid, ...claims, idToken: `${encode({ alg: 'none', typ: 'JWT' })}.${encode(body)}.` };
}

/** A store that answers no more once `signal` aborts, so that what a server left running cannot reach the next one's data. */
const untilAborted = (store, signal) => ({
    ...store,
    ...Object.fromEntries(
        ['read', 'query', 'commit'].map((name) => [
            name,
            (...values) => (signal.aborted ? new Promise(() => {}) : store[name](...values)),
        ]),
    ),
});

/**
 * The real functions over HTTP, on the Auth emulator and an empty Firestore, with fake providers and a fake clock. A
 * process runs one at a time.
 */
export async function startTestServer(overrides = {}) {
    await eraseProject(process.env.GCLOUD_PROJECT);
    const running = new AbortController();
    const time = createFakeTime((job) => functions.timer.run({ data: job }));
    const services = {
        sms: createFakeProvider(),
        push: createFakeProvider(),
        mediaStore: createFakeMediaStore(),
        clock: time.clock,
        timers: time.timers,
        ...overrides,
    };
    const { auth, store } = firebaseServices();
    const missingIndexes = new Set();
    const watchedStore = untilAborted(noteMissingIndexes(store, missingIndexes), running.signal);
    const server = createServer({ auth, store: watchedStore, ...services });
    const functions = functionsOf(server);
    const listener = mountFunctions(functions).listen(0, HOST);
    // A property test can block this process for seconds, and an idle socket would then close under the next request.
    listener.keepAliveTimeout = 0;
    await once(listener, 'listening');

    const url = `http://${HOST}:${listener.address().port}`;
    const call = (name, data, idToken) => callCallable(`${url}/${name}`, data, idToken);
    const read = async (path) => (await server.store.read([path]))[0].data;

    async function signIn(phone = newNumber()) {
        await call('requestCode', { phone });
        // Taken out, so that a test sees only the texts that it caused.
        const index = services.sms.sent.findLastIndex(({ to }) => to === phone);
        const [{ body }] = services.sms.sent.splice(index, 1);
        const session = toIdToken((await call('verifyCode', { phone, code: body.slice(0, 6) })).token);
        const owner = ownerClient(url, { ...session, phone });

        async function addDevice(traits) {
            const device = await owner.addDevice(traits);
            return { ...device, read: () => read(device.path) };
        }
        return { ...owner, addDevice };
    }

    return {
        ...{ url, server, call, read, signIn },
        announce: (traits) => announceDevice(url, traits),
        sms: services.sms,
        push: services.push,
        mediaStore: services.mediaStore,
        now: time.clock.now,
        pass: time.pass,
        loseTimers: time.loseTimers,
        setClock: time.setClock,
        sweep: () => functions.sweep.run(),
        list: async (path, options) => (await (overrides.store ?? store).query(path, options)).map(({ data }) => data),
        stop() {
            listener.close().closeAllConnections();
            running.abort();
            assert.deepEqual([...missingIndexes], []);
        },
    };
}
