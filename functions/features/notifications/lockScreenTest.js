/** A push to one phone, delayed so that its owner can lock it first. `pushTest` on the user says how it went. */
import { z } from 'zod';

import { pushNotice } from './notify.js';
import { Refusal } from '../../services/refusal.js';
import { LOCK_SCREEN_WAIT_MS } from '../../shared/notices.js';
import { userPath } from '../../shared/paths.js';

export const testPush = {
    schema: z.object({}),
    run(tx, _input, { uid, phoneId, vault, callId: testId }) {
        if (!tx.server.push || !vault.phones[phoneId].pushToken) {
            throw new Refusal('notSetUp', 'Push is not set up on this phone, so no test can be sent.');
        }
        const job = { key: phoneId, ownerId: uid, payload: { phoneId, testId } };
        tx.schedule({ ...job, type: 'notifications.testDue', at: tx.now + LOCK_SCREEN_WAIT_MS });
        return { testId };
    },
};

export function testDue(tx, { ownerId, phoneId, testId }) {
    const body = 'TEST from Maigadi. A real alarm rings like this.';
    const notice = { level: 'test', tag: testId, title: 'TEST: Locked screen', body };
    const receipt = { type: 'notifications.testOutcome', payload: { testId } };
    pushNotice(tx, { ownerId, phoneId, receipt, giveUpMs: 0 }, notice);
}

export async function testOutcome(tx, { ownerId, testId, outcome }) {
    if (await tx.get(userPath(ownerId))) tx.update(userPath(ownerId), { pushTest: { id: testId, outcome } });
}
