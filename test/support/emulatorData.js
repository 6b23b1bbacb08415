import { PROJECT_ID } from '../../dev/addresses.js';
import { postJson } from '../../dev/postJson.js';
import { URLS } from '../../dev/thisCopy.js';
import { EVIDENCE_HELD_MS, SOS_KEPT_MS } from '../../functions/shared/retention.js';

// The emulators' own name for a caller whom no rule limits.
const AS_ADMIN = { token: 'owner' };

const rootOf = (project) => `projects/${project}/databases/(default)/documents`;

export const DOCUMENTS = rootOf(PROJECT_ID);

async function runQuery(parent, from) {
    const structuredQuery = { from: [from] };
    const rows = await postJson(`${URLS.firestore}/v1/${parent}:runQuery`, { structuredQuery }, AS_ADMIN);
    return rows.flatMap(({ document }) => document ?? []);
}

export const documentsIn = (parent, collectionId) => runQuery(`${DOCUMENTS}/${parent}`, { collectionId });

/** Every document of a project, or `under` one document, at any depth, as `{ path, fields }`. */
export async function allDocuments(project, under) {
    const root = rootOf(project);
    const found = await runQuery(under ? `${root}/${under}` : root, { allDescendants: true });
    return found.map(({ name, fields }) => ({ path: name.slice(root.length + 1), fields }));
}

export async function eraseProject(project) {
    const response = await fetch(`${URLS.firestore}/emulator/v1/${rootOf(project)}`, { method: 'DELETE' });
    if (!response.ok) throw new Error(`The emulator did not erase ${project}: ${await response.text()}`);
}

/** Sets `fieldPath` to its value in `fields`. Fails if there is no such document. */
export function changeField(path, fieldPath, fields) {
    const write = {
        update: { name: `${DOCUMENTS}/${path}`, fields },
        updateMask: { fieldPaths: [fieldPath] },
        currentDocument: { exists: true },
    };
    return postJson(`${URLS.firestore}/v1/${DOCUMENTS}:commit`, { writes: [write] }, AS_ADMIN);
}

/** Makes an SOS look as if it had ended more than a day ago, so that it can be deleted. */
export const skipEvidenceHold = (sessionPath) =>
    changeField(sessionPath, 'deleteAt', {
        deleteAt: { integerValue: Date.now() + SOS_KEPT_MS - 2 * EVIDENCE_HELD_MS },
    });

export async function signInRecordsOf(project, phone) {
    const url = `${URLS.auth}/identitytoolkit.googleapis.com/v1/projects/${project}/accounts:lookup`;
    return (await postJson(url, { phoneNumber: [phone] }, AS_ADMIN)).users ?? [];
}
