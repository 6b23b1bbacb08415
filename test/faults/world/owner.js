import { requestCode, verifyCode } from '../../../functions/features/account/signIn.js';
import { runAction } from '../../../functions/services/guard.js';
import { CALL_LIMIT_MS } from '../../../functions/shared/calls.js';

const PHONE = '+2348030000001';

/** Signs in as the app does. `call` and `sos` run an action once; `tap` also retries, as an owner might. */
export async function signInOwner({ dice, time, cloud, request }) {
    const send = (body, handle) => request({ name: 'phone', body, limitMs: CALL_LIMIT_MS }, handle);

    await send({ phone: PHONE }, (server, data) => requestCode(server, data, 'direct'));
    const [code] = /\d+/.exec(cloud.sent.pop().body);
    const { token: idToken } = await send({ phone: PHONE, code }, verifyCode);

    const guarded = (actions) => (server, data) => runAction(server, server[actions], { idToken, data });
    const call = (action, input, id = dice.id()) => send({ action, id, input, sentAt: time.now() }, guarded('actions'));

    const tap = (action, input, id = dice.id()) =>
        call(action, input, id).catch((error) => !error.reason && dice.chance(0.7) && tap(action, input, id));

    return {
        ...{ call, tap, phone: PHONE, uid: JSON.parse(idToken).uid },
        sos: (action, input) => send({ action, id: dice.id(), input }, guarded('sosActions')),
    };
}
