import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { createServer } from './createServer.js';
import { checkSignIn } from './features/account/session.js';
import { requestCode, verifyCode } from './features/account/signIn.js';
import { serveLinkPage } from './features/sos/page/serve.js';
import { runAction } from './services/guard.js';
import {
    addressOf,
    bearerOf,
    callable,
    jsonHandler,
    route,
    withTimeRoute,
    withOrWithoutName,
} from './services/http.js';
import { runJob, sweep } from './services/jobs.js';
import { withSafeLog } from './services/log.js';
import { QUEUES } from './services/queues.js';
import { declaredSecrets, maxInstances, REGION, warmInstances } from './services/settings.js';
import { createStore } from './services/store.js';

// The default, 256, leaves Node 24 almost no room for a burst of requests.
export const MEMORY_MIB = 512;
// Devices hold requests open, which is cheap only when many share an instance.
export const DEVICE_CONCURRENCY = 1000;
// Far longer than a held sync, because a five-minute clip may be relayed over a slow link.
const DEVICE_TIMEOUT_SEC = 1800;

let connected;

/** The store and Auth of the project that this process runs in. */
export function firebaseServices() {
    return (connected ??= { store: createStore(), auth: getAuth(initializeApp()) });
}

/**
 * Each function has its own cold start, so there are few:
 *
 * - `requestCode`, `verifyCode`, `checkSignIn`: sign-in, and telling a phone why its sign-in has ended
 * - `owner`: every action of a signed-in person, by name
 * - `sos`: a running SOS
 * - `device`: the device protocol, the adapters and the relay
 * - `s`: the pages behind private links
 * - one for each queue, which runs deadlines from Cloud Tasks, and `sweep` for any whose timer was lost
 */
export function functionsOf(server) {
    const plain = { region: REGION, memory: `${MEMORY_MIB}MiB`, maxInstances, secrets: declaredSecrets() };
    const warm = { ...plain, minInstances: warmInstances };
    const guarded = (actions) => (data, request, claims) =>
        runAction(server, actions, { idToken: bearerOf(request), claims, data });
    const serveDevices = jsonHandler((request) => route(server, server.deviceRoutes, request));
    const servePage = withSafeLog('link page', (request, response) => serveLinkPage(server, request, response));
    const runTimer = withSafeLog('timer', ({ data }) => runJob(server, data));

    return {
        requestCode: callable(plain, (data, request) => requestCode(server, data, addressOf(request))),
        verifyCode: callable(plain, (data) => verifyCode(server, data)),
        checkSignIn: callable(plain, (data) => checkSignIn(server, data)),
        owner: callable(plain, guarded(server.actions)),
        sos: withTimeRoute(server.clock, callable(warm, guarded(server.sosActions))),
        device: onRequest(
            { ...warm, concurrency: DEVICE_CONCURRENCY, timeoutSeconds: DEVICE_TIMEOUT_SEC },
            withOrWithoutName('device', serveDevices),
        ),
        s: onRequest(plain, withOrWithoutName('s', servePage)),
        ...Object.fromEntries(QUEUES.map((queue) => [queue, onTaskDispatched(plain, runTimer)])),
        sweep: onSchedule(
            { ...plain, schedule: 'every 1 minutes' },
            withSafeLog('sweep', () => sweep(server)),
        ),
    };
}

export function createFunctions({ sms, push, mediaStore, outbound, timers, clock }) {
    return functionsOf(createServer({ ...firebaseServices(), sms, push, mediaStore, outbound, timers, clock }));
}
