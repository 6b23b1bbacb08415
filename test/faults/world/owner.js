import { requestCode, verifyCode } from '../../../functions/features/account/signIn.js';
import { runAction } from '../../../functions/services/guard.js';
import { CALL_LIMIT_MS } from '../../../functions/shared/timeLimit.js';

const PHONE = '+2348030000001';

export const SAFETY_PIN = '2580';

/** Signs in as the app does. `call` and `sos` run an action once; `tap` also retries, as a person might. */
export async function signInPerson({ dice, time, providers, request }, phone, name = phone) {
    const send = (body, handle) => request({ name, body, limitMs: CALL_LIMIT_MS }, handle);

    await send({ phone }, (server, data) => requestCode(server, data, 'direct'));
    const [code] = /\d+/.exec(providers.sent.pop().body);
    const { token: idToken } = await send({ phone, code }, verifyCode);

    const guarded = (actions) => (server, data) => runAction(server, server[actions], { idToken, data });
    const call = (action, input, id = dice.id()) => send({ action, id, input, sentAt: time.now() }, guarded('actions'));
    const sos = (action, input) => send({ action, id: dice.id(), input }, guarded('sosActions'));
    const tap = (action, input, id = dice.id()) =>
        call(action, input, id).catch((error) => !error.reason && dice.chance(0.7) && tap(action, input, id));

    return { call, sos, tap, uid: JSON.parse(idToken).uid, phone };
}

/** The owner has contacts, a safety PIN and perhaps push. `pins` are those that they may type. */
export async function signInOwner(world) {
    const owner = await signInPerson(world, PHONE, 'phone');
    const [{ dice }, { call }] = [world, owner];
    const contacts = Array.from({ length: dice.between(1, 3) }, (_, index) => ({
        id: dice.id(),
        name: 'Contact',
        phone: `+234803000010${index}`,
    }));
    for (const contact of contacts) await call('contacts.save', contact);
    const keychain = await call('account.setSafetyPin', { pin: SAFETY_PIN });
    const hasPush = dice.chance(0.7);
    await call('notifications.registerPush', { pushToken: hasPush ? dice.id() : null });

    return { ...owner, contacts, keychain, hasPush, pins: [SAFETY_PIN], hasLeft: false };
}

/** Somebody with push who has joined the owner's home. */
export async function addMember(world, phone, role) {
    const { dice, owner, cloud } = world;
    const person = await signInPerson(world, phone);
    await person.call('account.setSafetyPin', { pin: SAFETY_PIN });
    await person.call('notifications.registerPush', { pushToken: dice.id() });
    await owner.call('homes.invite', { homeId: owner.uid, phone, name: 'Member', role, pin: SAFETY_PIN });
    const [{ data: invitation }] = await cloud.store.query('invitations');
    await person.call('homes.accept', { invitationId: invitation.id });
    return { ...person, role };
}
