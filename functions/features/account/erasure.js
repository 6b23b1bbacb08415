import { deleteSignInRecord } from './signInRecord.js';
import { vaultPath } from '../../services/privatePaths.js';
import { userPath } from '../../shared/paths.js';

export const ERASE_TASK = 'account.erase';

/** The top-level collections whose documents name their account in `ownerId`. Links go first, as anyone can open one. */
const OWNED_COLLECTIONS = ['shareLinks', 'jobs', 'pairings', 'pushTokens'];
const BATCH = 200;

async function eraseOwned(store, collection, ownerId) {
    const found = await store.query(collection, { where: [['ownerId', '==', ownerId]], limit: BATCH });
    const doomed = found.filter(({ data }) => data.type !== ERASE_TASK);
    if (doomed.length === 0) return;
    await store.commit(doomed.map((seen) => ({ path: seen.path, data: null, seen })));
    await eraseOwned(store, collection, ownerId);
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
export async function eraseAccount({ server }, { ownerId }) {
    const { store } = server;
    for (const collection of OWNED_COLLECTIONS) await eraseOwned(store, collection, ownerId);
    await deleteSignInRecord(server.auth, ownerId);
    await eraseEvidence(server, ownerId);
    await store.removeTree(userPath(ownerId));
    await store.removeTree(vaultPath(ownerId));
}
