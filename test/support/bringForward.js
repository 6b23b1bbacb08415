import assert from 'node:assert/strict';

import { PROJECT_ID } from '../../dev/addresses.js';
import { URLS } from '../../dev/thisCopy.js';
import { workbench } from '../../dev/workbench/client.js';

/** Makes a stored deadline fall now, for one too long to wait out in Chromium. Fails if none is stored. */
export async function bringForward(type, key) {
    const dueAt = Date.now();
    const job = `${URLS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/jobs/${encodeURIComponent(`${type}:${key}`)}`;
    const response = await fetch(`${job}?updateMask.fieldPaths=dueAt&currentDocument.exists=true`, {
        method: 'PATCH',
        headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
        body: JSON.stringify({ fields: { dueAt: { integerValue: dueAt } } }),
    });
    assert.ok(response.ok, await response.text());
    await workbench.post('timers', { dueAt, job: { type, key } });
}
