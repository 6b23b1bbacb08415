import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ALERT_GAP_MS } from '../../../functions/features/cameras/events.js';
import { EXIT_MS } from '../../../functions/shared/arming.js';
import { STILL_KEPT_MS } from '../../../functions/shared/retention.js';
import { HOUR_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { addRiggedCamera, bytesOf, jpegOf } from '../../support/cameraRig.js';
import { HOUSEHOLD_PIN, newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);
// An event's age is real time, which on the very turn of a minute would date it in the minute before.
await world.pass(MINUTE_MS / 2);

async function homeWithCamera(traits) {
    const home = await newHousehold(world);
    const camera = await addRiggedCamera(world, home, traits);
    async function sense(type) {
        camera.endpoint.noteEvent(type);
        await camera.sync();
    }
    async function setMode(mode) {
        await home.setPin();
        await home.call('arming.setMode', { homeId: home.uid, mode });
    }
    return {
        ...{ home, camera, sense, setMode },
        pushes: (person = home) => person.pushes().filter(({ data }) => data.stillId),
        entries: async () => (await home.activity()).filter(({ data }) => data.stillId),
        stored: () => [...world.mediaStore.files.keys()].filter((path) => path.includes(camera.id)),
        stillOf: async ({ data }, person = home) => (await camera.watchAs(person)).get(`stills/${data.stillId}.jpg`),
    };
}

test('a doorbell is pushed once, before its picture comes, and staff hear it but cannot fetch the picture', async () => {
    const { home, camera, pushes, stillOf } = await homeWithCamera({ kind: 'videoLock', name: 'Front door' });
    const [family, staff] = [await home.addMember('family'), await home.addMember('staff')];
    await home.call('homes.shareDevice', { deviceId: camera.id, shownTo: 'everybody' });
    camera.endpoint.noteEvent('doorbell');
    await camera.rawSync({ ...camera.endpoint.report(), state: { bolt: 'locked' } });
    const [push] = pushes();
    assert.equal(push.body, `Somebody rang Front door at ${lagosClock(world.now())}.`);
    assert.equal((await stillOf(push)).reason, 'noStill');

    // The first report's answer was lost, so the camera repeats the event.
    await camera.sync();
    assert.deepEqual(
        [home, family, staff].map((person) => pushes(person).length),
        [1, 1, 1],
    );
    assert.deepEqual((await stillOf(push, family)).bytes, jpegOf(`main ${world.now()}`));
    assert.equal((await stillOf(push, staff)).reason, 'notAllowed');
    assert.equal((await (await homeWithCamera()).stillOf(push)).reason, 'noStill');
});

test('motion is pushed while the home is armed or by choice, and at most once in a few minutes', async () => {
    const { home, camera, sense, setMode, pushes, entries, stored } = await homeWithCamera();
    await sense('motion');
    await setMode('away');
    // This is the owner, on their way out.
    await sense('motion');
    assert.deepEqual([pushes(), (await entries()).map(({ type }) => type)], [[], ['motionSeen']]);

    await world.pass(EXIT_MS + MINUTE_MS);
    for (let minute = 0; minute < 7; minute++) await sense('motion').then(() => world.pass(MINUTE_MS));
    assert.deepEqual([pushes().length, stored().length], [3, 4]);
    assert.equal(camera.calls.filter((call) => call.startsWith('POST stills')).length, 4);

    await world.pass(ALERT_GAP_MS);
    await home.call('cameras.setMotionAlerts', { deviceId: camera.id, motionAlerts: 'never' });
    await sense('motion');
    assert.equal(pushes().length, 3);

    const unarmed = await homeWithCamera();
    await unarmed.home.call('cameras.setMotionAlerts', { deviceId: unarmed.camera.id, motionAlerts: 'always' });
    await unarmed.sense('motion');
    assert.deepEqual(
        unarmed.pushes().map(({ title, urgent }) => [title, urgent]),
        [['Motion', false]],
    );
});

test('after an outage, the one push is about the latest motion, and the rest is kept in Activity', async () => {
    for (const first of [{ ageMs: 2 * HOUR_MS }, { at: 5 }]) {
        const { home, camera, pushes, entries } = await homeWithCamera({ name: 'Gate' });
        await home.call('cameras.setMotionAlerts', { deviceId: camera.id, motionAlerts: 'always' });
        const times = [first, { ageMs: HOUR_MS }, { ageMs: 40 }];
        await camera.rawSync({ cameraEvents: times.map((time, id) => ({ id, type: 'motion', ...time })) });
        assert.deepEqual(
            pushes().map(({ body }) => body),
            [`Gate saw motion at ${lagosClock(world.now() - 40)}.`],
        );
        assert.equal((await entries()).length, 3);
    }
});

test('motion in an armed night is pushed even if the camera can report it only after Night has ended', async () => {
    const { home, camera, setMode, pushes } = await homeWithCamera({ name: 'Gate' });
    await setMode('night');
    await world.pass(3 * MINUTE_MS);
    await home.call('arming.setMode', { homeId: home.uid, mode: 'off', pin: HOUSEHOLD_PIN });
    await world.pass(MINUTE_MS);
    const agesMs = [5 * MINUTE_MS, 3 * MINUTE_MS, 0];
    await camera.rawSync({ cameraEvents: agesMs.map((ageMs, id) => ({ id, type: 'motion', ageMs })) });
    assert.deepEqual(
        pushes().map(({ body }) => body),
        [`Gate saw motion at ${lagosClock(world.now() - 3 * MINUTE_MS)}.`],
    );
});

test('a camera’s motion and its picture join an open break-in, even just after a motion alert', async () => {
    const { home, sense, setMode, stillOf } = await homeWithCamera();
    const door = await home.addDevice({ kind: 'doorSensor' });
    await door.sync({ state: { open: false } });
    await setMode('night');
    await world.pass(MINUTE_MS);
    await sense('motion');
    await world.pass(10_000);
    await door.sync({ state: { open: true }, triggers: [{ id: 1, type: 'opened', ageMs: 0 }] });
    await sense('motion');
    const [{ events }] = await home.incidents();
    assert.deepEqual(
        events.map(({ type }) => type),
        ['intrusion', 'motionAlert', 'motionSeen'],
    );
    assert.deepEqual((await stillOf(events[2])).bytes, jpegOf(`main ${world.now()}`));
});

test('a break-in holds the pictures of the way in and of the entry delay, but none from long before', async () => {
    const { home, sense, setMode } = await homeWithCamera();
    const door = await home.addDevice({ kind: 'doorSensor' });
    await door.sync({ state: { open: false } });
    await setMode('away');
    for (const waitMs of [2 * EXIT_MS, 10 * MINUTE_MS]) await world.pass(waitMs).then(() => sense('motion'));
    const arrivedAt = world.now();
    await world.pass(20_000);
    await door.sync({ state: { open: true } });
    await world.pass(20_000);
    await sense('motion');
    await world.pass(10_000);
    const [{ events }] = await home.incidents();
    assert.deepEqual(
        events.filter(({ data }) => data.stillId).map(({ at }) => at - arrivedAt),
        [0, 40_000],
    );
});

test('an impact from an outage is told with its true time, or with none if the camera’s clock was wrong', async () => {
    const { camera, pushes } = await homeWithCamera({ kind: 'dashCam', name: 'Corolla' });
    const knocks = [HOUR_MS, HOUR_MS - 2000].map((ageMs, id) => ({ id, type: 'impact', ageMs, at: 5 }));
    await camera.rawSync({
        cameraEvents: [...knocks, { id: 'bad', type: 'smell' }, { id: 'c', type: 'impact', at: 5 }],
    });
    assert.deepEqual(
        pushes()
            .map(({ body }) => body.split('.')[0])
            .sort(),
        [
            `Corolla felt an impact at ${lagosClock(world.now() - HOUR_MS)}`,
            'Corolla felt an impact while it was offline',
        ],
    );
});

test('a still is taken only as a JPEG of a known event, and with no media store the event is still told', async (context) => {
    const { camera, sense, pushes, stored } = await homeWithCamera();
    await assert.rejects(camera.callServer('stills/a', { body: bytesOf('<html>', 99) }), { status: 400 });
    assert.deepEqual(await camera.callServer('stills/a', { body: jpegOf('a') }), { wanted: false });
    context.after(() => (world.server.mediaStore = world.mediaStore));
    world.server.mediaStore = undefined;
    await sense('doorbell');
    assert.deepEqual([pushes().length, stored(), camera.errors], [1, [], []]);
});

test('a media store that fails to give a still is logged, and one that merely lacks it is not', async (context) => {
    const { sense, pushes, stillOf } = await homeWithCamera();
    await sense('doorbell');
    const written = context.mock.method(process.stderr, 'write', () => true).mock;
    context.after(() => (world.mediaStore.behaviour = null));
    for (const error of [Object.assign(new Error('No such object'), { code: 404 }), new Error('Billing is off')]) {
        world.mediaStore.behaviour = () => Promise.reject(error);
        assert.equal((await stillOf(pushes()[0])).reason, 'noStill');
    }
    const causes = written.calls.map((call) => JSON.parse(call.arguments[0]).cause);
    assert.deepEqual(causes, ['Billing is off']);
});

test('stills go with their device, with their account, and otherwise after seven days', async () => {
    const homes = [await homeWithCamera(), await homeWithCamera(), await homeWithCamera()];
    const [removing, leaving] = homes;
    const counts = () => homes.map(({ stored }) => stored().length);
    for (const { sense } of homes) await sense('doorbell').then(() => sense('doorbell'));
    await removing.home.call('devices.remove', { deviceId: removing.camera.id });
    await leaving.home.call('account.delete', {});
    await world.pass(0);
    assert.deepEqual(counts(), [0, 0, 2]);

    world.loseTimers();
    await world.pass(STILL_KEPT_MS - 1).then(world.sweep);
    assert.deepEqual(counts(), [0, 0, 2]);
    await world.pass(1).then(world.sweep);
    assert.deepEqual(counts(), [0, 0, 0]);
    for (const { camera } of homes) assert.deepEqual(await world.list(`stills/${camera.id}/kept`), []);
});
