import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { Detector } from '../../../dev/devices/Detector.js';
import { isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector, newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const NORMAL = { state: { status: 'normal' } };

const [owner, buyer] = [await world.signIn(), await world.signIn()];
const claim = (who, pairingCode, fields) => who.call('devices.claim', { pairingCode, name: 'Mine', ...fields });

test('a code is read whatever its case, spaces or dashes, and a second claim makes no second device', async () => {
    const device = await world.announce({ kind: 'tracker', pairingCode: 'ABCD-EFGH-2345' });
    await assert.rejects(device.sync({}), { status: 401 });
    const { deviceId } = await claim(owner, ' abcd efgh–2345 ');
    assert.equal((await claim(owner, 'ABCDEFGH2345')).deviceId, deviceId);
    assert.equal((await device.hello()).claimed, true);
    assert.equal((await device.sync({})).time, world.now());
    await assert.rejects(claim(buyer, 'ABCDEFGH2345'), { reason: 'alreadyOwned' });
});

test('another secret replaces an announcement only once its device has gone quiet, and it expires', async () => {
    const first = await world.announce({ kind: 'tracker' });
    const { pairingCode } = first;
    await world.pass(MINUTE_MS);
    await first.hello();
    await world.pass(19 * SECOND_MS);
    await assert.rejects(world.announce({ kind: 'tracker', pairingCode }), { status: 409 });
    await world.pass(SECOND_MS);
    await world.announce({ kind: 'tracker', pairingCode });
    await world.pass(30 * MINUTE_MS);
    await assert.rejects(claim(owner, pairingCode), { reason: 'wrongPairingCode' });
});

test('a hello from before a new network was sent does not count as proof of that network', async () => {
    const { pairingCode, hello } = await world.announce({ kind: 'camera' });
    const { time: since } = await owner.call('devices.lookUp', { pairingCode });
    const isAnnounced = async () => (await owner.call('devices.lookUp', { pairingCode, since })).announced;
    await world.pass(5 * SECOND_MS);
    assert.equal(await isAnnounced(), false);
    await hello();
    assert.equal(await isAnnounced(), true);
});

test('twenty wrong codes block even the right one for ten minutes', async () => {
    const guesser = await world.signIn();
    const { pairingCode } = await world.announce({ kind: 'tracker' });
    for (let tries = 0; tries < 20; tries++) await assert.rejects(claim(guesser, 'WRONGCODE0'), { status: 404 });
    await assert.rejects(claim(guesser, pairingCode), { reason: 'tooMany' });
    await world.pass(10 * MINUTE_MS);
    assert.ok((await claim(guesser, pairingCode)).deviceId);
});

test('a device of another kind than was chosen is not added, and the refusal says what it is', async () => {
    const { pairingCode, hello } = await world.announce({ kind: 'gasDetector' });
    const refusal = { reason: 'wrongKind', message: /belongs to a gas detector/ };
    await assert.rejects(claim(owner, pairingCode, { kind: 'smokeDetector' }), refusal);
    assert.equal((await hello()).claimed, false);
});

test('a device that its owner resets keeps its one entry, and its alarms count though its boots restart', async () => {
    const before = await owner.addDevice({ kind: 'gasDetector' });
    await before.sync({ ...NORMAL, boot: 7, seq: 900 });
    await owner.call('detectors.setSensitivity', { deviceId: before.id, sensitivity: 'low' });

    const again = await owner.addDevice({ kind: 'gasDetector', pairingCode: before.pairingCode, model: 'Newer' });
    assert.equal(again.id, before.id);
    assert.equal((await again.read()).online, false);
    await assert.rejects(before.sync(NORMAL), { status: 410 });

    const { desired } = await again.sync({ state: { status: 'alarm' }, boot: 0, seq: 0 });
    const { model, detector } = await again.read();
    assert.deepEqual([desired, model, detector.status], [[], 'Newer', 'alarm']);
    await again.sync({ ...NORMAL, boot: 0, seq: 1 });
    assert.equal((await again.read()).detector.status, 'normal');
});

test('when another account claims a reset device, its old owner is told that alone, and can win it back', async () => {
    const seller = await newHousehold(world);
    const before = await seller.addDevice({ kind: 'gasDetector', name: 'Cooker', heartbeatSec: 60 });
    await before.sync(NORMAL);
    const { pairingCode } = before;
    const bought = await buyer.addDevice({ kind: 'gasDetector', pairingCode });
    assert.notEqual(bought.id, before.id);
    assert.ok(isClaimedElsewhere(await before.read()));
    assert.equal((await before.detector()).status, 'offline');
    assert.match(seller.pushes()[0].body, /^Cooker was reset and added to another account at/);
    await world.pass(10 * MINUTE_MS);
    assert.deepEqual([seller.pushes().length, (await seller.activity()).length], [1, 1]);

    assert.equal((await seller.addDevice({ kind: 'gasDetector', pairingCode })).id, before.id);
    assert.deepEqual([await before.read(), await bought.read()].map(isClaimedElsewhere), [false, true]);
});

test('a claim by somebody who has only seen the label does not cut the real device off', async () => {
    const real = await owner.addDevice({ kind: 'gasDetector' });
    await buyer.addDevice({ kind: 'gasDetector', pairingCode: real.pairingCode });
    await real.sync({ state: { status: 'alarm' } });
    const device = await real.read();
    assert.deepEqual([isClaimedElsewhere(device), device.detector.status], [false, 'alarm']);
});

test('a detector that was removed while unplugged joins its next owner, with factory settings', async (context) => {
    const detector = new Detector({ kind: 'gasDetector', name: 'Cooker', serverUrl: world.url });
    context.after(() => detector.unplug());
    await detector.plugIn({ installed: true });
    const { deviceId } = await claim(owner, detector.pairingCode);
    await Object.assign(detector, { sensitivity: 'low' }).reportNow();
    await detector.change({ powered: false });
    await owner.call('devices.remove', { deviceId });

    await detector.change({ powered: true, setUp: true });
    detector.joinWifi({ ssid: 'Shop MiFi ', password: ' spaces count ' });
    await detector.reportNow();
    await claim(buyer, detector.pairingCode);
    await detector.reportNow();
    const { Link, Sensitivity } = detector.describe().facts;
    assert.deepEqual([Link, Sensitivity], ['claimed', 'Medium']);
});

test('removal deletes a device’s Activity and incidents, but not before an all-clear that is owed has gone', async () => {
    const { home, gas } = await homeWithDetector(world);
    const other = await home.addDevice({ name: 'Store' });
    for (const status of ['fault', 'alarm', 'normal']) await gas.report(status);
    await other.report('fault');
    await world.pass(10 * MINUTE_MS);
    await gas.report('alarm');
    await world.pass(MINUTE_MS);
    const left = async () => [(await home.activity()).map(({ deviceId }) => deviceId), (await home.incidents()).length];

    world.sms.behaviour = () => Promise.reject(new Error('Refused.'));
    await home.call('devices.remove', { deviceId: gas.id });
    await world.pass(SECOND_MS);
    assert.deepEqual(await left(), [[other.id], 1]);
    world.sms.behaviour = null;
    await world.pass(2 * MINUTE_MS);
    assert.match(home.texts().at(-1), /It was removed/);
    assert.deepEqual(await left(), [[other.id], 0]);
});
