import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, test } from 'node:test';

import { homePath } from '../../../functions/shared/homes.js';
import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { homeWithDetector, HOUSEHOLD_PIN, newHousehold } from '../../support/household.js';
import { newNumber } from '../../support/numbers.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const peopleIn = async ({ uid }) =>
    (await world.read(homePath({ ownerId: uid, id: uid }))).people.map(({ role }) => role);
const membershipsOf = async ({ uid }) => (await world.read(userPath(uid))).memberships ?? {};
const invite = (home, fields) =>
    home.call('homes.invite', {
        homeId: home.uid,
        name: 'Ngozi',
        phone: newNumber(),
        role: 'family',
        pin: HOUSEHOLD_PIN,
        ...fields,
    });

test('an invitation needs the safety PIN, is texted, and gives nothing until that number accepts it', async () => {
    const [home, stranger] = [await newHousehold(world), await newHousehold(world)];
    await assert.rejects(invite(home), { reason: 'noSafetyPin' });
    const wife = await home.invite('family');
    await assert.rejects(invite(home, { pin: '7391' }), { reason: 'wrongPin' });
    assert.match(wife.texts().join('\n'), /^Maigadi: \+234\d+ invited you to share Home\. To accept, .*$/);
    assert.deepEqual([await peopleIn(home), await membershipsOf(wife)], [['owner'], {}]);

    await stranger.setPin();
    await assert.rejects(stranger.call('homes.accept', wife), { reason: 'noSuchInvitation' });
    await wife.accept();
    assert.deepEqual(await peopleIn(home), ['owner', 'family']);
    assert.deepEqual(await membershipsOf(wife), { [home.uid]: { ownerId: home.uid, role: 'family' } });
    assert.equal(home.pushes().at(-1).body, 'Ngozi joined Home as family.');
    await assert.rejects(wife.accept(), { reason: 'noSuchInvitation' });
    for (const { phone } of [wife, home]) await assert.rejects(invite(home, { phone }), { reason: 'alreadyMember' });
});

test('a number with no account yet can join, but not without a safety PIN', async () => {
    const [home, phone] = [await newHousehold(world), newNumber()];
    await home.setPin();
    await invite(home, { phone });
    const [{ id: invitationId }] = await world.list('invitations', { where: [['phone', '==', phone]] });
    const newcomer = await world.signIn(phone);
    await assert.rejects(newcomer.call('homes.accept', { invitationId }), { reason: 'noSafetyPin' });
    await newcomer.call('account.setSafetyPin', { pin: '7391' });
    assert.deepEqual(await newcomer.call('homes.accept', { invitationId }), { homeId: home.uid });
});

test('a home holds ten people with those invited, and a cancelled or expired invitation frees its place', async () => {
    const home = await newHousehold(world);
    const [cancelled, expired] = [await home.invite('staff'), await home.invite('staff')];
    await home.call('homes.cancelInvitation', { homeId: home.uid, phone: cancelled.phone });
    await assert.rejects(cancelled.accept(), { reason: 'noSuchInvitation' });
    for (let people = 2; people < 10; people++) await invite(home);
    await assert.rejects(invite(home), { reason: 'homeFull' });
    await world.pass(7 * DAY_MS);
    await assert.rejects(expired.accept(), { reason: 'noSuchInvitation' });
    await invite(home);
});

test('somebody who adds the home’s device can ask its owner for an invitation, once', async () => {
    const [{ home, gas }, wife] = [await homeWithDetector(world), await newHousehold(world)];
    const { pairingCode } = gas;
    await assert.rejects(wife.call('devices.claim', { pairingCode, name: 'Gas' }), { reason: 'alreadyOwned' });
    for (let tries = 0; tries < 2; tries++) assert.deepEqual(await wife.call('homes.askToJoin', { pairingCode }), {});
    const requests = () => world.list(userPath(home.uid, 'joinRequests'));
    assert.deepEqual([(await requests()).map(({ phone }) => phone), home.pushes().length], [[wife.phone], 1]);
    await home.setPin();
    await invite(home, { phone: wife.phone });
    assert.deepEqual(await requests(), []);
});

async function homeWithGuestPins() {
    const home = await newHousehold(world);
    const [wife, lock] = [await home.addMember('family'), await home.addDevice({ kind: 'lock', name: 'Door' })];
    const guest = { deviceId: lock.id, validFrom: world.now(), validTo: world.now() + DAY_MS };
    await home.call('locks.createPin', { ...guest, name: 'Driver', pin: '9153062' });
    await world.pass(1);
    await wife.call('locks.createPin', { ...guest, name: 'Chidi', pin: '0482137' });
    await world.pass(1);
    const asked = async () =>
        Object.fromEntries((await world.list(`${lock.path}/passwords`)).map((pin) => [pin.name, pin.asked.state]));
    return { home, wife, asked, member: { homeId: home.uid, memberId: wife.uid } };
}

test('removing a member can revoke just the guest PINs that they made, and Activity says who did what', async () => {
    const { home, wife, asked, member } = await homeWithGuestPins();
    assert.deepEqual(await home.call('homes.listGuestPins', member), { pins: [{ deviceName: 'Door', name: 'Chidi' }] });
    await home.call('homes.removeMember', { ...member, revokePins: true });
    assert.deepEqual([await asked(), await membershipsOf(wife)], [{ Driver: 'active', Chidi: 'revoked' }, {}]);
    assert.match(wife.texts().at(-1), /You were removed from Home\. Its alarms no longer reach you/);
    assert.deepEqual(
        (await home.activity()).filter(({ by }) => by).map(({ title }) => title),
        ['The owner made a guest PIN · Home', 'Ngozi made a guest PIN · Home', 'The owner revoked a guest PIN'],
    );
});

test('the owner hears when a member leaves, and of the guest PINs left behind', async () => {
    const { home, wife, asked } = await homeWithGuestPins();
    await wife.call('homes.leave', { homeId: home.uid });
    assert.deepEqual([await peopleIn(home), (await asked()).Chidi], [['owner'], 'active']);
    assert.equal(home.pushes().at(-1).body, 'Ngozi left Home. A guest PIN that they made remains.');
});

test('a camera gets a new key when a member loses sight of it, and serves the others meanwhile', async () => {
    const home = await newHousehold(world);
    const [wife, camera] = [await home.addMember('family'), await home.addDevice({ kind: 'camera' })];
    const [deviceId, member] = [camera.id, { homeId: home.uid, memberId: wife.uid, pin: HOUSEHOLD_PIN }];
    let held = { id: null };
    const report = () => camera.sync({ state: { camera: { keyId: held.id, localUrl: 'http://127.0.0.1' } } });
    async function takeNewKey() {
        held = (await report()).desired[0].value;
        assert.deepEqual((await report()).desired, []);
    }
    const tokenOf = async (person) => (await person.call('cameras.open', { deviceId, challenge: 'a-challenge' })).token;
    const holderOf = (token) =>
        ['phone', 'viewer'].find((holder) =>
            token.endsWith(
                createHmac('sha256', held.key)
                    .update(`${holder}:${parseInt(token)}`)
                    .digest('hex'),
            ),
        );

    await takeNewKey();
    await home.call('homes.shareDevice', { deviceId, shownTo: 'everybody' });
    const losses = [
        ['phone', () => home.call('homes.setRole', { ...member, role: 'staff' })],
        ['viewer', () => home.call('homes.removeMember', member)],
    ];
    for (const [holder, lose] of losses) {
        const token = await tokenOf(wife);
        await lose();
        assert.deepEqual([token, await tokenOf(home)].map(holderOf), [holder, 'phone']);
        await takeNewKey();
        assert.deepEqual([token, await tokenOf(home)].map(holderOf), [undefined, 'phone']);
    }
});

test('deleting an account tells its members, and takes it out of the homes that it belonged to', async () => {
    const home = await newHousehold(world);
    const [wife, cook] = [await home.addMember('family'), await home.addMember('staff')];
    await cook.call('account.delete', { pin: HOUSEHOLD_PIN });
    assert.deepEqual(await peopleIn(home), ['owner', 'family']);
    await home.call('account.delete', { pin: HOUSEHOLD_PIN });
    await world.pass(MINUTE_MS);
    assert.deepEqual(await membershipsOf(wife), {});
    assert.match(wife.texts().join('\n'), /^Maigadi: Home is no longer on Maigadi\. .*$/);
});

test('only an empty second home can be deleted, and a vehicle moves and is shared with its dash cam', async () => {
    const home = await newHousehold(world);
    const [car, cam] = [await home.addDevice({ kind: 'tracker' }), await home.addDevice({ kind: 'dashCam' })];
    const { homeId } = await home.call('homes.add', { name: 'Village' });
    const sharing = async () => (await Promise.all([car.read(), cam.read()])).map((one) => [one.homeId, one.shownTo]);
    assert.deepEqual(await sharing(), Array(2).fill([home.uid, 'owner']));

    await home.call('homes.moveDevice', { deviceId: car.id, homeId });
    await home.call('cameras.linkTracker', { deviceId: cam.id, trackerId: car.id });
    await home.call('homes.shareDevice', { deviceId: cam.id, shownTo: 'family' });
    assert.deepEqual(await sharing(), Array(2).fill([homeId, 'family']));

    const [uncle, invitee] = [await home.addMember('family', { homeId }), await home.invite('staff', { homeId })];
    await assert.rejects(home.call('homes.remove', { homeId }), { reason: 'homeNotEmpty' });
    await assert.rejects(home.call('homes.remove', { homeId: home.uid }), { reason: 'firstHome' });
    await home.call('homes.moveDevice', { deviceId: car.id, homeId: home.uid });
    await home.call('homes.remove', { homeId });
    assert.deepEqual(await membershipsOf(uncle), {});
    await assert.rejects(invitee.accept(), { reason: 'noSuchInvitation' });
});
