import { randomInt } from 'node:crypto';

import { issueCode, NO_CODE, RESEND_AFTER_MS, tryCode } from './codeRules.js';
import { openSession } from './session.js';
import { askProvider } from '../../services/delivery.js';
import { checkRateLimit } from '../../services/rateLimit.js';
import { parseOrRefuse, Refusal } from '../../services/refusal.js';
import { keyedHash, newId } from '../../services/secrets.js';
import { transact } from '../../services/transact.js';
import { requestCodeSchema, SIGN_IN_CODE_DIGITS, verifyCodeSchema } from '../../shared/account.js';
import { DAY_MS, HOUR_MS } from '../../shared/time.js';

const NUMBER_CAPPED = 'Too many codes were sent to this number.';
const NUMBER_HOURLY = { name: 'codesHourly', max: 8, windowMs: HOUR_MS, message: NUMBER_CAPPED };
const NUMBER_DAILY = { name: 'codesDaily', max: 20, windowMs: DAY_MS, message: NUMBER_CAPPED };
// Generous, because a carrier puts thousands of customers behind one address.
const CALLER_HOURLY = {
    name: 'codesByCaller',
    max: 300,
    windowMs: HOUR_MS,
    message: 'Too many codes were asked for from this network.',
};

export const codePath = (phone) => `signInCodes/${keyedHash('phone', phone)}`;

/** Gives the rule's `{ refusal, isRepeat }`. */
async function applyCodeRule(tx, rule, { phone, code, attemptId }) {
    const before = (await tx.get(codePath(phone))) ?? NO_CODE;
    const codeHash = keyedHash('signInCode', phone, code);
    const tryHash = attemptId ? keyedHash('signInTry', codeHash, attemptId) : null;
    const { state, ...outcome } = rule(before, { codeHash, tryHash }, tx.now);
    if (state !== before) tx.set(codePath(phone), state);
    return outcome;
}

/** Gives "sent", or "unknown" if the provider did not answer. It skips the outbox, which would store the code. */
async function textCode(server, phone, code) {
    const body = `${code} is your Maigadi code. It lasts ten minutes. Give it to nobody, not even us.`;
    const { answer } = await askProvider(server, 'sms', { to: phone, body, idempotencyKey: newId() });
    // A text that got no answer may still arrive, so its code has to work.
    if (answer !== 'refused') return answer === 'accepted' ? 'sent' : 'unknown';

    // Otherwise a retry would be told that a code was just sent.
    await transact(server, async (tx) => {
        if (await tx.get(codePath(phone))) tx.update(codePath(phone), { codeHash: null });
    });
    throw new Refusal('smsFailed', 'The code could not be sent. Try again.', { status: 'unavailable' });
}

export async function requestCode(server, data, callerAddress) {
    const { phone } = parseOrRefuse(requestCodeSchema, data);
    if (!server.sms) throw new Refusal('notSetUp', 'Text messages are not set up, so no code can be sent.');

    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    await transact(server, async (tx) => {
        const [{ refusal }, ...allowances] = await Promise.all([
            applyCodeRule(tx, issueCode, { phone, code }),
            checkRateLimit(tx, NUMBER_HOURLY, phone),
            checkRateLimit(tx, NUMBER_DAILY, phone),
            checkRateLimit(tx, CALLER_HOURLY, callerAddress),
        ]);
        if (refusal) throw refusal;
        for (const spend of allowances) spend();
    });
    return { phone, resendInMs: RESEND_AFTER_MS, outcome: await textCode(server, phone, code) };
}

export async function verifyCode(server, data) {
    const { phone, code, attemptId, phoneName } = parseOrRefuse(verifyCodeSchema, data);
    const { isRepeat } = await transact(server, async (tx) => {
        const outcome = await applyCodeRule(tx, tryCode, { phone, code, attemptId });
        return outcome.refusal ?? outcome;
    });
    // The id follows from the attempt, so a lost reply leaves no second phone, even if a new code is asked for.
    const phoneId = attemptId && keyedHash('phoneId', phone, attemptId).slice(0, 32);
    const { token } = await openSession(server, phone, { phoneName, phoneId, isRepeat });
    return { token };
}
