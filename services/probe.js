import { collection, documentId, getDocsFromServer, query, where } from 'firebase/firestore';

import { newId } from './ids.js';
import { platform } from './platform.js';
import { withTimeLimit } from '../functions/shared/timeLimit.js';

/**
 * Whether the server answers on the link that the listeners hold open, which can die without closing. It asks for what
 * no rule allows, since a refusal is an answer too and is billed as no read.
 */
export function answersWithin(limitMs) {
    const nothing = query(collection(platform.backend.db, 'probes'), where(documentId(), '==', newId()));
    return withTimeLimit(getDocsFromServer(nothing), limitMs).catch(({ code }) => code === 'permission-denied');
}
