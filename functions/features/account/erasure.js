import { deleteSignInRecord } from './session.js';
import { vaultPath } from '../../services/privatePaths.js';
import { userPath } from '../../shared/paths.js';
import { HOUR_MS } from '../../shared/time.js';
import { EVIDENCE_TASK } from '../sos/session/retention.js';

export const ERASE_TASK = 'account.erase';

/** The top-level collections whose documents name their account in `ownerId`. Links go first, as anyone can open one. */
const OWNED_COLLECTIONS = ['shareLinks', 'jobs', 'invitations', 'pairings', 'pushTokens'];
const BATCH = 200;
// A change or an upload that was under way when the account closed has landed by then.
const SECOND_PASS_MS = HOUR_MS;

/** A job that deletes evidence is kept, without its owner's id, so that it can still delete an upload that lands late. */
const remainsOf = (data, now) =>
    data.type === EVIDENCE_TASK ? { ...data, ownerId: null, dueAt: now + SECOND_PASS_MS } : null;

async function eraseOwned(server, collection, ownerId) {
    const { store, clock } = server;
    const found = await store.query(collection, { where: [['ownerId', '==', ownerId]], limit: BATCH });
    const doomed = found.filter(({ data }) => data.type !== ERASE_TASK);
    if (doomed.length === 0) return;
    await store.commit(doomed.map((seen) => ({ path: seen.path, data: remainsOf(seen.data, clock.now()), seen })));
    await eraseOwned(server, collection, ownerId);
}

/** The bytes go before the record that names them. */
async function eraseEvidence({ store, mediaStore }, ownerId) {
    for (const session of await store.query(userPath(ownerId, 'sosSessions'))) {
        for (const { path, data } of await store.query(`${session.path}/evidence`)) {
            await mediaStore?.delete(data.storagePath);
            await store.commit([{ path, data: null }]);
        }
    }
}

/** Every step can run twice, and the job is struck off only at the end, so the sweep resumes one that was cut short. */
export async function eraseAccount(tx, { ownerId, secondPass }) {
    const { server } = tx;
    for (const collection of OWNED_COLLECTIONS) await eraseOwned(server, collection, ownerId);
    await deleteSignInRecord(server.auth, ownerId);
    await eraseEvidence(server, ownerId);
    await server.store.removeTree(userPath(ownerId));
    await server.store.removeTree(vaultPath(ownerId));
    if (secondPass) return;
    tx.schedule({
        type: ERASE_TASK,
        key: ownerId,
        at: tx.now + SECOND_PASS_MS,
        ownerId,
        payload: { secondPass: true },
    });
}
