import { requestCode, verifyCode } from '../../../functions/features/account/signIn.js';
import { runAction } from '../../../functions/services/guard.js';
import { CALL_LIMIT_MS } from '../../../functions/shared/calls.js';

const PHONE = '+2348030000001';

export const SAFETY_PIN = '2580';

/**
 * Signs in as the app does, and sets up contacts, a safety PIN and perhaps push. `call` and `sos` run an action once;
 * `tap` also retries, as an owner might. `pins` are those that the owner may type.
 */
export async function signInOwner({ dice, time, providers, request }) {
    const send = (body, handle) => request({ name: 'phone', body, limitMs: CALL_LIMIT_MS }, handle);

    await send({ phone: PHONE }, (server, data) => requestCode(server, data, 'direct'));
    const [code] = /\d+/.exec(providers.sent.pop().body);
    const { token: idToken } = await send({ phone: PHONE, code }, verifyCode);

    const guarded = (actions) => (server, data) => runAction(server, server[actions], { idToken, data });
    const call = (action, input, id = dice.id()) => send({ action, id, input, sentAt: time.now() }, guarded('actions'));
    const sos = (action, input) => send({ action, id: dice.id(), input }, guarded('sosActions'));
    const tap = (action, input, id = dice.id()) =>
        call(action, input, id).catch((error) => !error.reason && dice.chance(0.7) && tap(action, input, id));

    const contacts = Array.from({ length: dice.between(1, 3) }, (_, index) => ({
        id: dice.id(),
        name: 'Contact',
        phone: `+234803000010${index}`,
    }));
    for (const contact of contacts) await call('contacts.save', contact);
    const keychain = await call('account.setSafetyPin', { pin: SAFETY_PIN });
    const hasPush = dice.chance(0.7);
    await call('notifications.registerPush', { pushToken: hasPush ? dice.id() : null });

    const { uid } = JSON.parse(idToken);
    return { call, sos, tap, uid, phone: PHONE, contacts, keychain, hasPush, pins: [SAFETY_PIN], hasLeft: false };
}
