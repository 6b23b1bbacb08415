/**
 * The server's half of `npm run check:deployment`. Each probe tries one thing with the functions' own roles, settings
 * and secrets. It is a route of `device`, so that it also tries the address at which devices hold their syncs.
 */
import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { addressOf, bearerOf, forwardedFor } from '../../services/http.js';
import { PROVIDER_ROLES } from '../../services/providers.js';
import { QUEUES, setTimer } from '../../services/queues.js';
import { parseOrRefuse, Refusal } from '../../services/refusal.js';
import { keyedHash, newId, sameHash } from '../../services/secrets.js';
import { declaredSecrets, settings } from '../../services/settings.js';
import { transact } from '../../services/transact.js';
import { jobPath, Transaction } from '../../services/Transaction.js';
import { idSchema } from '../../shared/fields.js';
import { MINUTE_MS, SECOND_MS } from '../../shared/time.js';
import { linkPath, linkUrl } from '../contacts/links.js';
import { MAX_WAIT_SEC } from '../devices/readReport.js';

const PROBE_TASK = 'deployment.probe';

/** A sign-in with no account behind it, which can therefore read and change nothing. */
export const CHECKER = { uid: 'deployment-check', phoneId: 'deployment-check', phone: '+2348000000000' };

/** Only somebody who has the key can make this. A key that was piped in ends in a newline, which a shell drops. */
export const operatorToken = () => createHmac('sha256', settings().MAIGADI_KEY.trim()).update('operator').digest('hex');

const fieldSchema = z.string().regex(/^[\w.]{1,100}$/);

const querySchema = z.object({
    collection: fieldSchema,
    group: z.boolean(),
    equalFields: z.array(fieldSchema),
    orderBy: z.tuple([fieldSchema, z.enum(['asc', 'desc'])]),
});

const describeSettings = (server, _input, request) => ({
    projectId: process.env.GCLOUD_PROJECT,
    publicUrl: settings().MAIGADI_PUBLIC_URL,
    missingProviders: PROVIDER_ROLES.filter((role) => !server[role]),
    emptySecrets: declaredSecrets().flatMap(({ name }) => (name in process.env ? [] : name)),
    forwardedFor: forwardedFor(request),
    caller: addressOf(request),
});

async function roundTripMedia({ mediaStore }) {
    const [path, bytes] = [`deployment-check/${newId()}`, new TextEncoder().encode(newId())];
    await mediaStore.put(path, bytes);
    const stored = await mediaStore.get(path);
    await mediaStore.delete(path);
    if (!Buffer.from(stored ?? []).equals(bytes)) throw new Error('It did not give back the bytes that were put.');
}

function issueTestLink(server) {
    const shareToken = newId();
    return transact(server, (tx) => {
        const shown = { kind: 'drill', name: 'Maigadi', phone: CHECKER.phone, vehicles: [], issuedAt: tx.now };
        tx.set(linkPath(shareToken), { ...shown, ownerId: null, expiresAt: tx.now + MINUTE_MS });
        return { url: linkUrl(shareToken) };
    });
}

/** With no `queue` it gets no timer. It avoids `transact`, which always sets one, and only logs a failure to. */
async function startJob(server, { queue }) {
    const [tx, job] = [new Transaction(server), { type: PROBE_TASK, key: newId() }];
    tx.schedule({ ...job, at: tx.now, ownerId: null });
    await server.store.commit(tx.writes());
    if (queue) await setTimer(server, { ...job, dueAt: tx.now + SECOND_MS, queue });
    return job;
}

const PROBES = {
    settings: { run: describeSettings },
    query: {
        schema: querySchema,
        async run({ store }, { collection, equalFields, ...options }) {
            await store.query(collection, {
                ...options,
                where: equalFields.map((field) => [field, '==', 0]),
                limit: 1,
            });
        },
    },
    link: { run: issueTestLink },
    media: { run: roundTripMedia },
    token: {
        run: async ({ auth }) => ({ token: await auth.createCustomToken(CHECKER.uid, { phoneId: CHECKER.phoneId }) }),
    },
    deleteChecker: { run: async ({ auth }) => void (await auth.deleteUsers([CHECKER.uid])) },
    startJob: { schema: z.object({ queue: z.enum(QUEUES).optional() }), run: startJob },
    job: {
        schema: z.object({ key: idSchema }),
        run: async ({ store }, { key }) => ({ hasRun: !(await store.read([jobPath(PROBE_TASK, key)]))[0].data }),
    },
    hold: {
        schema: z.object({ waitSec: z.number().min(0).max(MAX_WAIT_SEC) }),
        run: (_server, { waitSec }) => sleep(waitSec * SECOND_MS),
    },
};

async function runProbe(server, request, { name }) {
    // Hashed again so that both are of one length.
    if (!sameHash(keyedHash('bearer', bearerOf(request)), keyedHash('bearer', operatorToken()))) {
        throw new Refusal('notOperator', 'That is not the MAIGADI_KEY that was deployed.', {
            status: 'unauthenticated',
        });
    }
    const { schema = z.unknown(), run } = PROBES[name];
    const input = parseOrRefuse(schema, request.body);
    try {
        return (await run(server, input, request)) ?? {};
    } catch (error) {
        // Google's own words name the missing API or permission, and no probe handles anybody's data.
        throw new Refusal('probeFailed', error.message);
    }
}

export const deployment = {
    deviceRoutes: [
        { methods: ['POST'], path: new RegExp(`^/check/(?<name>${Object.keys(PROBES).join('|')})$`), handle: runProbe },
    ],
    // The task does nothing. Running it deletes its job, which is all that the check looks for.
    tasks: { [PROBE_TASK]: () => {} },
};
