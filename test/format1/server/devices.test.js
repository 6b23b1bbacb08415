import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { describe, test } from 'node:test';

import { assertToldOnce, keys, load, traccarCalls, world } from './savedWorld.js';
import { SyncClient } from '../../../bridge/protocol/SyncClient.js';
import { MOCK_TOKEN, MOCK_TRACKER } from '../../../dev/hardware/mockTraccar.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { drive } from '../../support/drives.js';
import { forwarded, osmandFields, sendJson, sendQuery } from '../../support/ownHardware.js';

describe('every kind', () => {
    test('each device syncs with its old secret, and is asked only for what it had yet to answer', async () => {
        const furnished = await load('furnished');
        const asked = {};
        for (const device of Object.values(furnished.devices).filter(({ secret }) => secret)) {
            const { desired } = await device.sync();
            if (desired.length > 0) asked[device.name] = desired.map(({ item }) => item.split(':')[0]);
            assert.equal((await device.read()).online, true, device.name);
        }
        const expected = { 'Landing smoke': ['sensitivity'], 'Gate camera': ['powerSave'] };
        assert.deepEqual(asked, { ...expected, 'Back door': ['pin', 'pin', 'pin'] });
        assert.deepEqual(furnished.pushes(), []);
    });

    test('a setting that was waiting is confirmed, or reads as unconfirmed after its 30 seconds', async () => {
        const furnished = await load('furnished');
        const { landingSmoke, gateCamera } = furnished.devices;
        await landingSmoke.obey();
        await world.pass(30 * SECOND_MS);
        assert.equal((await landingSmoke.read()).detector.sensitivity, 'low');
        assert.equal((await gateCamera.read()).requests.powerSave.status, 'unconfirmed');
    });

    test('a device that had said hello can be claimed', async () => {
        const noPin = await load('noPin');
        const claim = { pairingCode: keys.unclaimedDevice.pairingCode, name: 'Stairs smoke' };
        assert.equal((await noPin.call('devices.claim', claim)).kind, 'smokeDetector');
    });

    test('a device that is reset and added again keeps its entry, and its next alarm is told', async () => {
        const furnished = await load('furnished');
        const { id, kind, name, pairingCode } = furnished.devices.storeGas;
        const reset = await world.announce({ kind, pairingCode });
        assert.equal((await furnished.call('devices.claim', { pairingCode, name })).deviceId, id);
        await reset.sync({ boot: 0, state: { status: 'alarm' } });
        assertToldOnce(furnished.pushes(), /Gas alarm: Store gas/);
    });

    test('a removed device is told so, and its history is deleted', async () => {
        const { removedDevice } = await load('furnished');
        assert.equal((await removedDevice.list('accessEvents')).length, 1);
        await assert.rejects(removedDevice.sync(), { status: 410 });
        await world.pass(SECOND_MS);
        assert.deepEqual(await removedDevice.list('accessEvents'), []);
    });

    test('each camera accepts a new token with the key that it already holds', async () => {
        const furnished = await load('furnished');
        const { gateCamera, frontDoor, dashCam } = furnished.devices;
        for (const camera of [gateCamera, frontDoor, dashCam]) {
            const { token, localUrl, noRelay } = await camera.call('cameras.open', { challenge: 'a-challenge' });
            const [expiresAt, signature] = token.split('-');
            assert.equal(signature, createHmac('sha256', camera.cameraKey).update(`phone:${expiresAt}`).digest('hex'));
            assert.equal(localUrl, camera.state.camera.localUrl);
            assert.equal(noRelay.reason, 'relayUnsupported');
        }
    });

    test('an IP camera moves to a bridge under its old id and name, and is then an ordinary camera', async () => {
        const furnished = await load('furnished');
        const { compoundCamera, gateCamera } = furnished.devices;
        const { pairingCode, secret } = await world.announce({ kind: 'bridge' });
        const { deviceId: bridgeId } = await furnished.call('devices.claim', { pairingCode, name: 'Bridge' });
        const found = { id: 'camera:camera:1', through: 'camera', kind: 'camera', name: 'Camera 1', model: 'Eye 2' };
        const report = (as, path, fields) => new SyncClient(world.url, as).call(path, { body: { boot: 1, ...fields } });
        await report(secret, 'bridge/sync', { seq: 1, state: {}, found: [{ ...found, heartbeatSec: 60 }] });

        const move = (camera) => camera.call('bridges.moveCamera', { bridgeId, foundId: found.id });
        await assert.rejects(move(gateCamera), { reason: 'unsupported' });
        await move(compoundCamera);
        const [entry] = (await report(secret, 'bridge/sync', { seq: 2, state: {} })).home.devices;
        const { desired } = await report(entry.secret, 'sync', { seq: 1, state: { camera: { relays: true } } });
        await report(entry.secret, 'sync', { seq: 2, state: { camera: { relays: true, keyId: desired[0].value.id } } });
        const { name, online, recorder, camera } = await compoundCamera.read();
        assert.deepEqual([name, online, recorder, camera.ready], ['Compound camera', true, null, true]);
    });
});

describe('locks', () => {
    const statuses = async (lock) =>
        Object.fromEntries((await lock.list('passwords')).map(({ name, status }) => [name, status]));

    test('the lock gets the digits and the revoke that it had missed', async () => {
        const { devices, guestPins } = await load('furnished');
        const offer = ({ id, pin, validFrom, validTo }) => [`pin:${id}`, { state: 'active', pin, validFrom, validTo }];
        assert.deepEqual(
            (await devices.backDoor.obey()).map(({ item, value }) => [item, value]),
            [
                [`pin:${guestPins.revokeUnconfirmed.id}`, { state: 'revoked' }],
                offer(guestPins.syncFailed),
                offer(guestPins.pendingSync),
            ],
        );
        assert.deepEqual(await statuses(devices.backDoor), {
            ...{ Aisha: 'active', Chidi: 'active', Driver: 'active', 'Mama Nkechi': 'active', Plumber: 'active' },
            ...{ Bisi: 'frozen', Musa: 'revoked', Tunde: 'revoked', Gardener: 'syncFailed' },
        });
    });

    test('a PIN that was pending fails after its 30 seconds', async () => {
        const furnished = await load('furnished');
        await world.pass(30 * SECOND_MS);
        assert.equal((await statuses(furnished.devices.backDoor)).Aisha, 'syncFailed');
    });

    test('old PINs can be frozen, unfrozen, retried and revoked, and their digits are still taken', async () => {
        const furnished = await load('furnished');
        const { backDoor } = furnished.devices;
        const { active, frozen, refused, upcoming } = furnished.guestPins;
        const changes = { freeze: active, unfreeze: frozen, retry: refused, revoke: upcoming };
        for (const [verb, { id }] of Object.entries(changes))
            await backDoor.call(`locks.${verb}Pin`, { passwordId: id });
        const desired = await backDoor.obey();
        assert.equal(desired.find(({ item }) => item === `pin:${refused.id}`).value.pin, refused.pin);
        const after = await statuses(backDoor);
        const changed = Object.values(changes).map(({ name }) => after[name]);
        assert.deepEqual(changed, ['frozen', 'active', 'active', 'revoked']);

        const twin = { name: 'Twin', pin: active.pin, validFrom: world.now(), validTo: world.now() + DAY_MS };
        await assert.rejects(backDoor.call('locks.createPin', twin), { reason: 'duplicatePin' });
    });

    test('an old PIN can be extended and its guest awaited, but an old lock is sent no new limit', async () => {
        const { devices, guestPins, pushes } = await load('furnished');
        const { backDoor } = devices;
        const { id: passwordId, name, validFrom, validTo: oldEnd } = guestPins.active;
        const validTo = oldEnd + DAY_MS;
        await backDoor.call('locks.extendPin', { passwordId, validTo });
        const { value } = (await backDoor.obey()).find(({ item }) => item === `pin:${passwordId}`);
        assert.deepEqual(value, { state: 'active', validFrom, validTo });
        const oneTime = { name, pin: '730418', validFrom, validTo, once: true };
        await assert.rejects(backDoor.call('locks.createPin', oneTime), { field: 'once' });

        await backDoor.call('locks.saveKeyHolder', {
            method: 'guestPin',
            credentialId: passwordId,
            name,
            tellsArrival: true,
        });
        const entry = { ...backDoor.lastEvent, seq: 999, at: world.now(), result: 'success', passwordId };
        await backDoor.sync({ events: [entry] });
        assert.equal(pushes().filter((push) => /came in/.test(JSON.stringify(push))).length, 1);
    });

    test('a call that is retried across the upgrade makes no second PIN', async () => {
        const furnished = await load('furnished');
        const { id, callId, ...input } = furnished.guestPins.pendingSync;
        assert.equal((await furnished.call('locks.createPin', input, callId)).passwordId, id);
    });

    test('the log grows by a new entry, which names an old guest, and not by a repeated one', async () => {
        const furnished = await load('furnished');
        const { backDoor } = furnished.devices;
        const { lastEvent } = backDoor;
        await backDoor.sync({ events: [lastEvent, { ...lastEvent, seq: lastEvent.seq + 1, at: world.now() }] });
        const log = await backDoor.list('accessEvents', { orderBy: ['at', 'desc'] });
        assert.equal(log.length, lastEvent.seq + 1);
        assert.deepEqual([log[0].guestName, log[0].at], ['Chidi', world.now()]);
    });

    test('after a brown-out, an entry that has the counters of an old one is kept beside it', async () => {
        const { backDoor } = (await load('furnished')).devices;
        const event = { boot: backDoor.boot, seq: 1, at: world.now(), method: 'fingerprint', result: 'success' };
        for (const seq of [1, 2]) await backDoor.sync({ seq, events: [event] });
        assert.equal((await backDoor.list('accessEvents')).length, backDoor.lastEvent.seq + 1);
    });

    test('an unlock request that was refused is not told again, and a new one is', async () => {
        const { devices, pushes } = await load('furnished');
        const { lastUnlockRequest } = devices.frontDoor;
        await devices.frontDoor.sync({ unlockRequest: lastUnlockRequest });
        assert.deepEqual(pushes(), []);
        await devices.frontDoor.sync({ unlockRequest: { ...lastUnlockRequest, seq: lastUnlockRequest.seq + 1 } });
        assertToldOnce(pushes(), /Front door/);
    });
});

describe('vehicles', () => {
    const distances = async (tracker) =>
        (await tracker.list('trips', { orderBy: ['startAt'] })).map(({ distanceKm }) => distanceKm.toFixed(1));
    const commands = async (tracker) =>
        (await tracker.list('engineCommands', { orderBy: ['at'] })).map(({ action, status }) => `${action} ${status}`);

    /** Drives on from where a tracker last was, and reports each fix at its own time. */
    async function driveOn({ lastFix }, stretch, report) {
        const stretches = [stretch, { kmh: 0, seconds: 30 }];
        for (const fix of drive(world.now(), stretches, { from: lastFix, everySec: 30 }).slice(1)) {
            await world.pass(fix.at - world.now());
            await report(fix);
        }
        await world.pass(6 * MINUTE_MS);
    }

    test('a trip that was under way goes on as one, into an old geofence', async () => {
        const furnished = await load('furnished');
        const { corolla } = furnished.devices;
        await driveOn(corolla, { kmh: 40, seconds: 300 }, (fix) => corolla.sync({ positions: [fix] }));
        assert.deepEqual(await distances(corolla), ['4.0', '4.0', '4.0']);
        assertToldOnce(furnished.pushes(), /Corolla (entered|left)/);
        assertToldOnce(furnished.pushes(), /Corolla entered Office/);
    });

    test('a heartbeat moves the position and every geofence off the device, with no alert', async () => {
        const furnished = await load('furnished');
        const { corolla } = furnished.devices;
        const asDrawn = ({ geofences }) =>
            geofences.map(({ id, name, lat, lng, radiusM, onEnter, onExit, inside }) =>
                [id, name, lat, lng, radiusM, onEnter, onExit, inside].join(),
            );
        const { vehicle } = await corolla.read();
        await corolla.sync();
        const [limits, live] = await corolla.list('vehicle');
        assert.deepEqual([asDrawn(limits), live.position], [asDrawn(vehicle), vehicle.position]);
        assert.equal(live.underway.distanceKm, vehicle.history.underway.distanceKm);
        assert.deepEqual([(await corolla.read()).vehicle.whereabouts.state, furnished.pushes()], ['driving', []]);
    });

    test('a tracker that was moving and is never heard again is reported, and its trip is kept', async () => {
        const furnished = await load('furnished');
        await world.pass(11 * MINUTE_MS);
        assertToldOnce(furnished.pushes(), /Corolla was moving/);
        assert.deepEqual(await distances(furnished.devices.corolla), ['4.0', '4.0', '0.7']);
    });

    test('a cut reaches the tracker and joins the old commands', async () => {
        const { devices, safetyPin: pin } = await load('furnished');
        const { corolla } = devices;
        await corolla.sync({ positions: [{ ...corolla.lastFix, at: world.now(), speedKmh: 0 }] });
        await corolla.call('vehicles.commandEngine', { action: 'cut', pin });
        assert.equal((await corolla.obey({ engineCut: true }))[0].value.action, 'cut');
        const expected = ['cut failed', 'cut acknowledged', 'restore acknowledged', 'cut acknowledged'];
        assert.deepEqual(await commands(corolla), expected);
    });

    test('a spare phone’s address takes another trip, and the address that it replaced stays dead', async () => {
        const furnished = await load('furnished');
        const { keke } = furnished.devices;
        assert.equal(await sendQuery(world.url + keke.replacedAddress, osmandFields(keke.lastFix)), 410);
        const report = async (fix) => assert.equal(await sendQuery(keke.url, osmandFields(fix)), 200);
        await driveOn(keke, { kmh: 30, seconds: 120 }, report);
        assert.deepEqual(await distances(keke), ['1.5', '1.0']);
    });

    test('an engine that was cut through Traccar is restored with the stored token', async () => {
        const { devices, safetyPin: pin } = await load('furnished');
        const { hilux } = devices;
        await hilux.call('vehicles.commandEngine', { action: 'restore', pin });
        assert.deepEqual(
            traccarCalls.map(({ url, headers, body }) => [url, headers.Authorization, body.deviceId, body.type]),
            [['https://gps.example/api/commands/send', `Bearer ${MOCK_TOKEN}`, MOCK_TRACKER.id, 'engineResume']],
        );
        const reply = { heardAt: world.now(), madeAt: world.now(), attributes: { result: 'HFYD=Success!' } };
        assert.equal(await sendJson(hilux.url, forwarded(hilux.lastFix, reply)), 200);
        assert.deepEqual(await commands(hilux), ['cut acknowledged', 'restore acknowledged']);
    });
});
