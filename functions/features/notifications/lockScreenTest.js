/** A push to one phone, delayed so that its owner can lock it first. `pushTest` on the user says how it went. */
import { z } from 'zod';

import { messageOf } from './emit.js';
import { Refusal } from '../../services/refusal.js';
import { newEvent } from '../../shared/events/index.js';
import { LOCK_SCREEN_WAIT_MS } from '../../shared/notices.js';
import { userPath } from '../../shared/paths.js';

export const TEST_MESSAGE = 'notifications.test';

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
    tx.send(TEST_MESSAGE, { ownerId, about: { testId }, to: [{ channel: 'push', uid: ownerId, phoneId }] });
}

export const testMessage = {
    giveUpMs: 0,
    compose: ({ now }, { about }) =>
        messageOf(newEvent('lockScreenTest', { at: now }), { channel: 'push', tag: about.testId }, now),
    async onOutcomes(tx, { ownerId, about }, [{ outcome }]) {
        if (await tx.get(userPath(ownerId))) tx.update(userPath(ownerId), { pushTest: { id: about.testId, outcome } });
    },
};
