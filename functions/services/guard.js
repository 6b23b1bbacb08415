import { z } from 'zod';

import { logFailure } from './log.js';
import { vaultPath } from './privatePaths.js';
import { parseOrRefuse, Refusal } from './refusal.js';
import { transact } from './transact.js';
import { safetyPinSchema } from '../shared/account.js';
import { idSchema } from '../shared/fields.js';
import { DAY_MS, SECOND_MS } from '../shared/time.js';
import { CALL_LIMIT_MS, withTimeLimit } from '../shared/timeLimit.js';

const RECEIPT_KEPT_MS = DAY_MS;
const AUTH_LIMIT_MS = SECOND_MS;
const BAD_TOKEN = /^auth\/(argument-error|id-token-|invalid-id-token|invalid-uid|user-)/;

const callSchema = z.object({
    action: z.string().max(60),
    id: idSchema,
    sentAt: z.number().optional(),
    // For an action that takes the safety PIN only at times: during an SOS, to drop the last long-standing contact, or
    // while a vehicle is armed. It is apart from the input, whose `pin` may be a guest's.
    safetyPin: safetyPinSchema.optional(),
    input: z.unknown().default({}),
});

const signedOut = () => new Refusal('signedOut', 'Sign in again to continue.', { status: 'unauthenticated' });

const untrusted = () =>
    new Refusal('untrustedPhone', 'Enter your safety PIN on this phone first.', { status: 'permission-denied' });

/**
 * The callable has checked the signature of the token whose `claims` it gives. Auth adds only whether an operator has
 * since disabled or deleted the user, and the vault knows which phones have signed out. So a call goes ahead without Auth.
 */
async function identify(server, idToken, claims) {
    const verified = server.auth.verifyIdToken(idToken, true);
    const canGoAhead = Boolean(claims?.uid && claims.phoneId);
    try {
        return await (canGoAhead ? withTimeLimit(verified, AUTH_LIMIT_MS) : verified);
    } catch (error) {
        if (BAD_TOKEN.test(error.code)) throw signedOut();
        // An outage of Auth must not read as "signed out".
        if (!canGoAhead) throw error;
        logFailure('Firebase Auth, so a call went ahead without it')(error);
        return claims;
    }
}

/** The app has stopped waiting for a call this old, so it must not land. A phone with a wrong clock sends it again. */
function refuseOutOfDate({ sentAt }, serverTime) {
    if (sentAt === undefined || Math.abs(serverTime - sentAt) <= CALL_LIMIT_MS) return;
    throw new Refusal('outOfDate', 'That took too long to arrive, so nothing was changed. Try again.', { serverTime });
}

async function runAs(server, actions, { identity, claims, data }) {
    const { uid, phoneId } = claims ?? (await identity);
    const call = parseOrRefuse(callSchema, data);
    refuseOutOfDate(call, server.clock.now());
    if (!Object.hasOwn(actions, call.action)) {
        throw new Refusal('unknownAction', 'The server does not know that action.', { status: 'invalid-argument' });
    }
    const [action, access] = [actions[call.action], server.access[call.action]];
    if (!access) throw new Error(`Nothing declares who may run ${call.action}.`);
    const input = parseOrRefuse(action.schema, call.input);
    const receiptPath = action.repeatable ? null : vaultPath(uid, 'receipts', `${phoneId}:${call.action}:${call.id}`);
    const readsFor = (ownerId) => action.reads?.(input, ownerId) ?? [];

    const outcome = await transact(server, async (tx) => {
        const [vault, receipt] = await Promise.all([
            tx.get(vaultPath(uid)),
            receiptPath && tx.get(receiptPath),
            ...readsFor(uid).map((path) => tx.get(path)),
            ...access.reads(input, uid).map((path) => tx.peek(path)),
            identity,
        ]);
        if (!vault?.phones[phoneId]) throw signedOut();
        const trusted = vault.phones[phoneId].trusted === true;
        if (!trusted && !action.evenUntrusted) throw untrusted();
        if (receiptPath) tx.resumeFrom(receiptPath);
        if (receipt) return receipt.result;

        const membership = await access.check(tx, input, { uid, readsFor });
        const caller = { ...membership, uid, phoneId, trusted, vault, callId: call.id };
        const pinRefusal = await access.checkPin?.(tx, input, caller, call.safetyPin);
        const result = pinRefusal ?? (await action.run(tx, input, caller)) ?? {};
        if (receiptPath && !(result instanceof Refusal)) {
            tx.set(receiptPath, { result, expiresAt: tx.now + RECEIPT_KEPT_MS });
        }
        return result;
    });
    return action.unstored ? { ...outcome, ...action.unstored(uid) } : outcome;
}

/**
 * The one way in for a signed-in caller. Checks the token, that the account and this phone's sign-in still exist, and
 * the action's schema. A phone that has yet to give the safety PIN may run only an action that is marked `evenUntrusted`.
 * It then enforces who may run the action, which `server.access` declares (see `features/homes/access.js`). Actions
 * build every path from `caller.uid` or from the `caller.ownerId` that this check gives, so a stranger's id finds nothing.
 *
 * An action is `{ schema, run(tx, input, caller), repeatable }`. Its result is kept under the call's id, so a retry
 * changes nothing; a `repeatable` action is harmless to run twice and keeps none. An urgent one may give the paths
 * that it `reads(input, uid)`, which then share the guard's own round trip. What it gives as `unstored(uid)` joins its
 * result, and no receipt holds that.
 */
export async function runAction(server, actions, { idToken, claims, data }) {
    if (!idToken) throw signedOut();
    // Asking Auth takes a round trip, so reads start meanwhile from the token's `claims`. If Auth refuses the token,
    // the caller gets that refusal and no other.
    const identity = identify(server, idToken, claims);
    return runAs(server, actions, { identity, claims, data }).finally(() => identity);
}
