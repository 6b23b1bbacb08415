/**
 * What a working deployment does, as seen from outside. A check is `{ claim, fix, run(target) }`, where `run` throws
 * what it found, and `fix` says what the operator should do about that. The target holds:
 * - `publicUrl` and `app`, the server's address and the app's settings;
 * - `authUrl` and `firestoreUrl`, where a phone finds those two;
 * - `waitSec`, how long to `hold` a request, and to wait for the `sweep` and for a `timer`.
 */
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { CHECKER, operatorToken } from '../functions/features/deployment/index.js';
import { MAX_WAIT_SEC } from '../functions/features/devices/readReport.js';
import { QUEUES } from '../functions/services/queues.js';
import { userPath } from '../functions/shared/paths.js';
import { SECOND_MS } from '../functions/shared/time.js';

export const REAL_WAIT_SEC = { hold: MAX_WAIT_SEC, sweep: 80, timer: 30 };

const REQUEST_LIMIT_MS = (MAX_WAIT_SEC + 30) * SECOND_MS;
const POLL_MS = 500;
const INDEXES = JSON.parse(readFileSync(new URL('../firestore.indexes.json', import.meta.url), 'utf8'));

const FUNCTION_FAULTS = {
    401: 'is not public. Give allUsers the role Cloud Run Invoker on it',
    403: 'is not public. Give allUsers the role Cloud Run Invoker on it',
    404: 'is not deployed',
};

function need(condition, finding) {
    if (!condition) throw new Error(finding);
}

/** Tries every one of `items`, and throws all that it finds as one error. */
async function needEach(items, run) {
    const failed = (await Promise.allSettled(items.map(run))).filter(({ status }) => status === 'rejected');
    need(failed.length === 0, [...new Set(failed.map(({ reason }) => reason.message))].join('\n'));
}

async function send(url, { body, token } = {}) {
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    const options = { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) };
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_LIMIT_MS) }).catch((error) => {
        throw new Error(`${new URL(url).origin} did not answer: ${error.cause?.message ?? error.message}.`);
    });
    return { status: response.status, reply: await response.json().catch(() => ({})) };
}

const functionFault = (url, status) =>
    `${url} ${FUNCTION_FAULTS[status] ?? `answered with the status ${status}. Its log may say why`}.`;

async function probe({ publicUrl }, name, body = {}) {
    const { status, reply } = await send(`${publicUrl}/device/check/${name}`, { body, token: operatorToken() });
    need(status === 200, reply.error?.reason ? reply.error.message : functionFault(`${publicUrl}/device`, status));
    return reply;
}

async function jobRuns(target, limitSec, queue) {
    const { key } = await probe(target, 'startJob', { queue });
    const giveUpAt = Date.now() + limitSec * SECOND_MS;
    while (Date.now() < giveUpAt) {
        await sleep(POLL_MS);
        if ((await probe(target, 'job', { key })).hasRun) return true;
    }
    return false;
}

/** One query for each index that Firestore does not make by itself. */
function indexQueries({ indexes, fieldOverrides }) {
    const singles = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: each }) =>
        each.map(({ queryScope, order }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, order }] })),
    );
    return [...indexes, ...singles]
        .filter(({ fields }) => fields.every(({ order }) => order))
        .map(({ collectionGroup, queryScope, fields }) => ({
            collection: collectionGroup,
            group: queryScope === 'COLLECTION_GROUP',
            equalFields: fields.slice(0, -1).map(({ fieldPath }) => fieldPath),
            orderBy: [fields.at(-1).fieldPath, fields.at(-1).order === 'DESCENDING' ? 'desc' : 'asc'],
        }));
}

const askAuth = ({ authUrl, app }, verb, body) => send(`${authUrl}/v1/accounts:${verb}?key=${app.apiKey}`, { body });

/** Signs in as a phone does, hands `work` the ID token, and leaves no sign-in record behind. */
async function asPhone(target, work) {
    const { token } = await probe(target, 'token');
    const { reply } = await askAuth(target, 'signInWithCustomToken', { token, returnSecureToken: true });
    need(reply.idToken, `Firebase refused the sign-in: ${reply.error?.message}`);
    try {
        await work?.(reply.idToken);
    } finally {
        await probe(target, 'deleteChecker');
    }
}

/**
 * A check runs after those that it `needs`, and is skipped if one of them fails. It also runs after one that it
 * `follows`, whether or not that one passed.
 */
export const CHECKS = {
    server: {
        claim: 'The device function answers at MAIGADI_PUBLIC_URL',
        fix: 'Check MAIGADI_PUBLIC_URL and MAIGADI_KEY, then run: firebase deploy --only functions',
        async run(target) {
            const { publicUrl } = await probe(target, 'settings');
            need(publicUrl === target.publicUrl, `It was deployed with another address, ${publicUrl}.`);
        },
    },
    callables: {
        claim: 'The functions that the app calls answer',
        fix: 'Check EXPO_PUBLIC_FUNCTIONS_URL, then run: firebase deploy --only functions',
        run: ({ app }) =>
            needEach(['requestCode', 'verifyCode', 'checkSignIn', 'owner', 'sos'], async (name) => {
                const { status, reply } = await send(`${app.functionsUrl}/${name}`, { body: { data: {} } });
                need(reply.error?.details?.reason, functionFault(`${app.functionsUrl}/${name}`, status));
            }),
    },
    providers: {
        claim: 'Every provider is there, with its secrets',
        fix: 'Export sms, push and mediaStore from the module that MAIGADI_PROVIDERS names in functions/.env, and deploy again.',
        needs: ['server'],
        async run(target) {
            const { missingProviders, emptySecrets } = await probe(target, 'settings');
            const missing = [...missingProviders, ...emptySecrets];
            need(missing.length === 0, `The functions lack ${missing.join(', ')}.`);
        },
    },
    media: {
        claim: 'The media store keeps and deletes a file',
        fix: 'Check its credentials. For Cloud Storage, give the service account roles/storage.objectAdmin.',
        needs: ['providers'],
        run: (target) => probe(target, 'media'),
    },
    callers: {
        claim: 'Rate limits tell one caller from another',
        fix: 'Add your load balancer to MAIGADI_PROXIES. If that is Firebase Hosting, use its address only in MAIGADI_LINK_URL.',
        needs: ['server'],
        async run(target) {
            const { forwardedFor, caller } = await probe(target, 'settings');
            need(forwardedFor.indexOf(caller) <= 0, `Everybody is counted as the proxy ${caller}.`);
        },
    },
    firestore: {
        claim: 'The functions can write to Firestore',
        fix: 'Make the default Firestore database, and give the service account roles/datastore.user.',
        needs: ['server'],
        run: (target) => probe(target, 'link'),
    },
    indexes: {
        claim: 'Every index is built',
        fix: 'Run: firebase deploy --only firestore. A new index takes some minutes to build.',
        needs: ['firestore'],
        run: (target) => needEach(indexQueries(INDEXES), (query) => probe(target, 'query', query)),
    },
    link: {
        claim: 'An SOS link opens',
        fix: 'Check MAIGADI_LINK_URL, then run: firebase deploy --only functions,hosting',
        needs: ['firestore'],
        async run(target) {
            const { url } = await probe(target, 'link');
            const page = await fetch(url).then(
                (response) => response.ok && response.text(),
                () => null,
            );
            // A site that answers every path with its home page would pass on its status alone.
            need(page && page.includes(CHECKER.phone), `${url} did not show its page.`);
        },
    },
    accounts: {
        claim: 'The functions can manage sign-in records',
        fix: 'Start Authentication in the Firebase console, and give the service account roles/firebaseauth.admin.',
        needs: ['server'],
        run: (target) => probe(target, 'deleteChecker'),
    },
    tokens: {
        claim: 'The functions can sign a token',
        fix: 'Enable iamcredentials.googleapis.com, and give the service account roles/iam.serviceAccountTokenCreator on itself.',
        needs: ['server'],
        run: (target) => probe(target, 'token'),
    },
    signIn: {
        claim: 'A phone can sign in with the app’s settings',
        fix: 'Check EXPO_PUBLIC_FIREBASE_PROJECT_ID and EXPO_PUBLIC_FIREBASE_API_KEY. The key must not be restricted to an app.',
        needs: ['accounts', 'tokens'],
        async run(target) {
            const { projectId } = await probe(target, 'settings');
            need(projectId === target.app.projectId, `The functions belong to another project, ${projectId}.`);
            await asPhone(target);
        },
    },
    rules: {
        claim: 'The security rules are in force',
        fix: 'Run: firebase deploy --only firestore',
        needs: ['signIn'],
        run: (target) =>
            asPhone(target, async (token) => {
                const root = `${target.firestoreUrl}/v1/projects/${target.app.projectId}/databases/(default)/documents`;
                const isDenied = async (path) => (await send(`${root}/${path}`, { token })).status === 403;
                need(await isDenied(`vaults/${CHECKER.uid}`), 'Any phone can read what only the server should.');
                need(!(await isDenied(userPath(CHECKER.uid, 'phones', CHECKER.phoneId))), 'A phone can read nothing.');
            }),
    },
    selfDeletion: {
        claim: 'A phone cannot delete its account’s sign-in record',
        fix: 'In the Firebase console, under Authentication, Settings, User actions, turn off "Enable delete".',
        needs: ['signIn'],
        follows: 'rules',
        run: (target) =>
            asPhone(target, async (idToken) => {
                const { status } = await askAuth(target, 'delete', { idToken });
                need(status !== 200, 'Somebody with only a stolen SIM could sign every phone of that account out.');
            }),
    },
    sweep: {
        claim: 'The sweep runs each minute',
        fix: 'Check that its Cloud Scheduler job is not paused, and read the log of the sweep function.',
        needs: ['firestore'],
        run: async (target) => need(await jobRuns(target, target.waitSec.sweep), 'A job with no timer did not run.'),
    },
    timers: {
        claim: 'Timers fire in every queue',
        fix: 'Give the service account roles/cloudtasks.enqueuer, roles/run.invoker, and roles/iam.serviceAccountUser on itself.',
        needs: ['firestore'],
        // Starting just after a sweep proves that a timer ran the job, since the next sweep is a minute away.
        follows: 'sweep',
        async run(target) {
            await needEach(QUEUES, async (queue) => {
                need(
                    await jobRuns(target, target.waitSec.timer, queue),
                    `A timer did not reach the function ${queue}.`,
                );
            });
        },
    },
    hold: {
        claim: 'A device can hold a request open for two minutes',
        fix: 'Set MAIGADI_PUBLIC_URL to the functions’ own address. Firebase Hosting ends a request after 60 s.',
        needs: ['server'],
        run: (target) => probe(target, 'hold', { waitSec: target.waitSec.hold }),
    },
};
