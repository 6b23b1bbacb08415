import { SyncClient } from '../../bridge/protocol/SyncClient.js';
import { createServer } from '../../functions/createServer.js';
import { GROUP_TASK, HEARTBEAT_TASK } from '../../functions/features/devices/silence.js';
import { runAction } from '../../functions/services/guard.js';
import { route } from '../../functions/services/http.js';
import { runJob, sweep } from '../../functions/services/jobs.js';
import { newId } from '../../functions/services/secrets.js';
import { transact } from '../../functions/services/transact.js';
import { userPath } from '../../functions/shared/paths.js';
import { createMemoryStore } from '../../test/faults/world/memoryStore.js';
import { admitWorkbench, PHONE_ID } from '../workbench/owners.js';

const SILENCE_TASKS = [GROUP_TASK, HEARTBEAT_TASK];

// Last week's pushes and texts would only clutter today's inboxes.
const UNSEEN_PROVIDER = { send: async () => {} };

/** A device's side of the protocol, handed straight to the server's routes. */
class DirectClient extends SyncClient {
    constructor(server, secret) {
        super();
        Object.assign(this, { server, headers: { authorization: `Bearer ${secret}` } });
    }

    async call(path, { body }) {
        const { server, headers } = this;
        return route(server, server.deviceRoutes, { method: 'POST', path: `/v1/${path}`, headers, body });
    }
}

/**
 * The real server, with a clock that starts in the past and a store in memory. A week of requests therefore crosses
 * no network, and boots no process in the Functions emulator. What it stored is then copied to Firestore.
 */
export class Past {
    #server;
    #timers = [];
    #paths = new Set();
    #clients = new Map();

    constructor(startAt, mediaStore) {
        this.now = startAt;
        const memory = createMemoryStore();
        const commit = (writes) => {
            for (const { path } of writes) this.#paths.add(path);
            return memory.commit(writes);
        };
        this.#server = createServer({
            store: { ...memory, commit },
            auth: { verifyIdToken: async (uid) => ({ uid, phoneId: PHONE_ID }) },
            sms: UNSEEN_PROVIDER,
            push: UNSEEN_PROVIDER,
            mediaStore,
            clock: { now: () => this.now },
            timers: { at: async (dueAt, job) => void this.#timers.push({ dueAt, job }) },
        });
    }

    /** Opens an account, and gives the function that runs an action as that person. */
    async signUp({ uid, phone, displayName }) {
        const server = this.#server;
        await transact(server, async (tx) => {
            await admitWorkbench(tx, uid, phone);
            tx.update(userPath(uid), { displayName });
        });
        return (action, input) =>
            runAction(server, server.actions, { idToken: uid, data: { action, id: newId(), input } });
    }

    /** Says hello for a simulated `device`, which must have no internet of its own until the past is over. */
    announce(device, secret) {
        const { pairingCode, kind, model, capabilities, heartbeatSec } = device;
        this.#clients.set(device, new DirectClient(this.#server, secret));
        return this.send(device, 'hello', { pairingCode, kind, model, capabilities, heartbeatSec });
    }

    send(device, path, body) {
        return this.#clients.get(device).call(path, { body });
    }

    /** Sends the device's own report with `more` added, and has it carry out and acknowledge what is desired of it. */
    async sync(device, more) {
        const [client, report] = [this.#clients.get(device), device.report()];
        const state = { batteryPct: device.batteryPct, ...report.state };
        const { desired, setAside } = await client.sync({
            ...report,
            ...more,
            boot: device.boot,
            seq: ++device.seq,
            state,
        });
        if (setAside) throw new Error(`The server set aside ${setAside[0].field} of ${device.name}.`);
        device.delivered(report);
        for (const entry of client.take(desired)) client.answer(entry, device.obey(entry));
        if (client.hasAnswers) await this.sync(device);
    }

    /**
     * Moves the clock on, firing each timer at its time. Heartbeats that bring no news are left out of the past, so the
     * timers that would miss them fire only where it `noticesSilence`.
     */
    async passTo(at, { noticesSilence = false } = {}) {
        const isDue = ({ dueAt, job }) => dueAt <= at && (noticesSilence || !SILENCE_TASKS.includes(job.type));
        for (;;) {
            const [next] = this.#timers.filter(isDue).sort((one, other) => one.dueAt - other.dueAt);
            if (!next) break;
            this.#timers = this.#timers.filter((timer) => timer !== next);
            this.now = Math.max(this.now, next.dueAt);
            await runJob(this.#server, next.job);
        }
        this.now = Math.max(this.now, at);
    }

    async list(collection) {
        return (await this.#server.store.query(collection)).map(({ data }) => data);
    }

    /** Runs whatever is overdue, and gives the `{ path, data }` of every document that is left. */
    async end() {
        await sweep(this.#server);
        const records = await this.#server.store.read([...this.#paths]);
        return records.filter(({ data }) => data).map(({ path, data }) => ({ path, data }));
    }
}
