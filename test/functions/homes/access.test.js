import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import {
    ACTION_EXAMPLES,
    cannedTraccar,
    furnishHome,
    invitationFrom,
    personWithPin,
} from '../../support/badInput/examples.js';
import { createProbe } from '../../support/badInput/probe.js';
import { newKey } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

// Over a thousand calls would take minutes on the emulator's store.
const world = await startTestServer({ outbound: cannedTraccar, store: createMemoryStore() });
after(world.stop);

// Written out, and not read from the server's own table, so that widening an action's access fails here.
const STAFF_MAY = /^(cameras\.open|homes\.setChannel|incidents\.(markSeen|setGoing))$/;
const FAMILY_ALSO_MAY =
    /^(locks\.(create|extend|freeze|unfreeze|rename|retry|revoke)Pins?$|vehicles\.|arming\.|sensors\.|cameras\.(configure|setMotionAlerts)$|detectors\.(setSensitivity|test)$|incidents\.markChecked$)/;

const home = await furnishHome(world);
const { owner } = home;

async function invited(role, host = owner) {
    const person = await personWithPin(world);
    return { ...person, answer: await invitationFrom(world, host, person, role) };
}

async function joined(role, host) {
    const person = await invited(role, host);
    await person.call('homes.accept', person.answer);
    return person;
}

const [family, staff, removed] = [await joined('family'), await joined('staff'), await joined('family')];
await owner.call('homes.removeMember', { homeId: owner.uid, memberId: removed.uid });
const shop = await owner.call('homes.add', { name: 'Shop' });
const shopHost = { ...owner, call: (action, input) => owner.call(action, { ...input, ...shop }) };
await world.pass(MINUTE_MS);
home.now = world.now();

const OUTSIDERS = {
    'a removed member': removed,
    'a pending invitee': await invited('family'),
    'family in the owner’s other home': await joined('family', shopHost),
    'family in a stranger’s home': await joined('family', await personWithPin(world)),
};
const untrustedPhone = await world.signIn(family.phone);

const { post, undoing } = createProbe(world);
const { actions, sosActions, access } = world.server;
const reasonFor = async ({ idToken }, action, input) =>
    (await post('owner', { data: { action, id: newKey(), input } }, idToken)).reason;

test('every action declares who may run it', () => {
    assert.deepEqual(
        Object.keys({ ...actions, ...sosActions }).filter((name) => !access[name]),
        [],
        'Give each a line in functions/features/homes/actionAccess.js.',
    );
});

test('an action that declares nothing is not run', async (t) => {
    t.mock.method(process.stderr, 'write', () => true);
    const run = t.mock.fn();
    actions['test.undeclared'] = { ...actions['account.checkDate'], run };
    await assert.rejects(owner.call('test.undeclared', {}), { status: 500 });
    delete actions['test.undeclared'];
    assert.equal(run.mock.callCount(), 0);
});

for (const name of Object.keys(actions).filter((each) => each !== 'homes.leave')) {
    test(`${name} is run only by the roles that may`, () =>
        undoing(async () => {
            const input = name === 'homes.remove' ? { homeId: owner.uid } : await ACTION_EXAMPLES[name](home);
            const { on } = access[name];
            // An action on the caller's own account must not take anything that names part of a home.
            if (!on) return assert.ok(!input.deviceId && !input.homeId && !input.incidentId);

            const hidden = { device: 'noSuchDevice', home: 'noSuchHome', incident: 'noSuchIncident' }[on];
            // A break-in is shown to everybody, whoever is shown the device that raised it.
            const deviceId = name.startsWith('incidents.') ? home.devices.gasDetector.id : input.deviceId;
            const answers = {
                family: STAFF_MAY.test(name) || FAMILY_ALSO_MAY.test(name) ? undefined : 'notAllowed',
                staff: STAFF_MAY.test(name) ? undefined : 'notAllowed',
            };
            const bySharing = {
                everybody: answers,
                ...(deviceId && { family: { ...answers, staff: hidden }, owner: { family: hidden, staff: hidden } }),
            };
            for (const [shownTo, expected] of Object.entries(bySharing)) {
                if (deviceId) await owner.call('homes.shareDevice', { deviceId, shownTo });
                const found = {
                    family: await reasonFor(family, name, input),
                    staff: await reasonFor(staff, name, input),
                };
                assert.deepEqual(found, expected, `shown to ${shownTo}`);
                if (shownTo !== 'everybody') continue;

                assert.equal(await reasonFor(owner, name, input), name === 'homes.remove' ? 'firstHome' : undefined);
                assert.equal(await reasonFor(untrustedPhone, name, input), 'untrustedPhone');
                for (const [who, person] of Object.entries(OUTSIDERS))
                    assert.equal(await reasonFor(person, name, input), hidden, who);
            }
        }));
}

test('only a member can leave', async () => {
    const leave = (person) => reasonFor(person, 'homes.leave', { homeId: owner.uid });
    assert.deepEqual([await leave(family), await leave(staff), await leave(owner)], [undefined, undefined, 'ownHome']);
    for (const person of Object.values(OUTSIDERS)) assert.equal(await leave(person), 'noSuchHome');
});
