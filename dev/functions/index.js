import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import * as providers from './providers.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { keySecret, REGION } from '../../functions/services/settings.js';
import { userPath } from '../../functions/shared/paths.js';

const functions = createFunctions({ ...providers, clock: Date });

export const { requestCode, verifyCode, checkSignIn, owner, sos, device, s, timer } = functions;

/** The emulator runs no schedule, so the timer driver calls this instead. */
export const sweep = onRequest({ region: REGION, secrets: [keySecret] }, async (_request, response) => {
    await functions.sweep.run();
    response.json({});
});

/** The stack's bare round trip, which the benchmarks measure against. */
export const floor = onRequest({ region: REGION }, async ({ body: { uid, mark } }, response) => {
    await getFirestore()
        .doc(userPath(uid, 'activity', 'floor'))
        .set({ mark });
    response.json({});
});
