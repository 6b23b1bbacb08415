import { postJson } from '../../dev/postJson.js';
import { URLS } from '../../dev/thisCopy.js';

// The emulators' own name for a caller whom no rule limits.
const AS_ADMIN = { token: 'owner' };

/** Every document of a project, or `under` one document, at any depth, as `{ path, fields }`. */
export async function allDocuments(project, under) {
    const root = `projects/${project}/databases/(default)/documents`;
    const structuredQuery = { from: [{ allDescendants: true }] };
    const rows = await postJson(
        `${URLS.firestore}/v1/${root}${under ? `/${under}` : ''}:runQuery`,
        { structuredQuery },
        AS_ADMIN,
    );
    return rows
        .flatMap(({ document }) => document ?? [])
        .map(({ name, fields }) => ({ path: name.slice(root.length + 1), fields }));
}

export async function signInRecordsOf(project, phone) {
    const url = `${URLS.auth}/identitytoolkit.googleapis.com/v1/projects/${project}/accounts:lookup`;
    return (await postJson(url, { phoneNumber: [phone] }, AS_ADMIN)).users ?? [];
}
