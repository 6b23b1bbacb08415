import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { ACTION_EXAMPLES, cannedTraccar, furnishHome } from '../../support/badInput/examples.js';
import { createProbe } from '../../support/badInput/probe.js';
import { startSos } from '../../support/everyFeature.js';
import { newKey, sosIdentity } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer({ outbound: cannedTraccar, store: createMemoryStore() });
after(world.stop);

// Written out, and not read from the server's own table, so that dropping a declaration fails here.
const NEED_THE_PIN = [
    'devices.remove',
    'hardware.linkTraccar',
    'hardware.replaceAddress',
    'hardware.unlinkTraccar',
    'homes.moveDevice',
    'homes.remove',
    'homes.removeMember',
    'homes.removeNeighbour',
    'homes.saveNeighbour',
    'homes.shareDevice',
    'locks.assignKey',
    'locks.createPin',
    'locks.extendPin',
    'locks.retryPin',
    'locks.saveKeyHolder',
    'locks.unfreezePin',
    'locks.unfreezePins',
    'vehicles.commandEngine',
];

const { post, undoing } = createProbe(world);

/** It waits for the texts to go, so that their writes are not taken for those of the next call. */
async function raiseSos(phone) {
    await phone.sos('sos.report', { ...sosIdentity(world.now()), status: 'active' });
    await world.pass(1);
}

const callWith = ({ idToken }, safetyPin, action, input) =>
    world.call('owner', { action, id: newKey(), input, safetyPin }, idToken);

test('during an SOS the phone alone opens no door, stops no engine and cuts nobody off', async () => {
    const home = await furnishHome(world);
    const reasonFor = async (action, input, safetyPin) =>
        (await post('owner', { data: { action, id: newKey(), input, safetyPin } }, home.owner.idToken)).reason;

    for (const action of NEED_THE_PIN) {
        await undoing(async () => {
            const [input, reasons] = [await ACTION_EXAMPLES[action](home), []];
            await raiseSos(home.owner);
            for (const pin of [undefined, '4826', '2580']) reasons.push(await reasonFor(action, input, pin));
            assert.deepEqual(reasons, ['pinDuringSos', 'wrongPin', undefined], action);
        });
    }
    await raiseSos(home.owner);
    assert.ok(await reasonFor('homes.invite', { ...ACTION_EXAMPLES['homes.invite'](home), pin: undefined }));
    for (const action of ['locks.freezePin', 'locks.revokePin']) assert.ifError(await reasonFor(action, home.guest));
});

test('during an SOS a fingerprint, which can be forced, does not lower the mode', async () => {
    const { owner } = await furnishHome(world);
    const fingerprintKey = newKey();
    const setMode = (mode, proof) => owner.call('arming.setMode', { homeId: owner.uid, mode, ...proof });
    await owner.call('arming.allowFingerprint', { pin: '2580', fingerprintKey });
    await setMode('away');
    await setMode('night', { fingerprintKey });
    await raiseSos(owner);
    await assert.rejects(setMode('off', { fingerprintKey }), { reason: 'pinNeeded' });
    assert.equal((await setMode('off', { pin: '2580' })).mode, 'off');
});

test('wrong PINs are counted there too, and the duress PIN works and warns', async () => {
    const home = await furnishHome(world);
    await home.owner.call('account.setDuressPin', { pin: '2580', duressPin: '7391' });
    await raiseSos(home.owner);
    const makePin = (pin) => callWith(home.owner, pin, 'locks.createPin', ACTION_EXAMPLES['locks.createPin'](home));
    for (const guess of ['0000', '1111', '1234']) await assert.rejects(makePin(guess), { reason: 'wrongPin' });
    await assert.rejects(makePin('2580'), { reason: 'pinLocked' });

    await world.pass(15000);
    assert.ok((await makePin('7391')).passwordId);
    await world.pass(1);
    assert.match(world.sms.to(home.contact.phone).at(-1).body, /under threat/);
});

test('the duress PIN warns even if what it was typed for is then refused, and the real one does not', async () => {
    const home = await furnishHome(world);
    await home.owner.call('account.setDuressPin', { pin: '2580', duressPin: '7391' });
    await raiseSos(home.owner);
    for (const [pin, warnings] of [
        ['2580', 0],
        ['7391', 1],
    ]) {
        const unknownGuest = { ...home.guest, passwordId: newKey() };
        await assert.rejects(callWith(home.owner, pin, 'locks.unfreezePin', unknownGuest), { reason: 'noSuchPin' });
        await world.pass(1);
        assert.equal(world.sms.to(home.contact.phone).filter(({ body }) => /under threat/.test(body)).length, warnings);
    }
});

test('with no safety PIN the SOS must end first, and an untrusted phone’s SOS asks nothing of the owner', async () => {
    const owner = await world.signIn();
    const { id: deviceId } = await owner.addDevice({ kind: 'camera' });
    await startSos(owner, world.now());
    await assert.rejects(callWith(owner, '2580', 'devices.remove', { deviceId }), { reason: 'sosActive' });

    const home = await furnishHome(world);
    await world.pass(30000);
    await raiseSos(await world.signIn(home.owner.phone));
    await assert.doesNotReject(home.owner.call('devices.remove', home.on('camera')));
});
