import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { LEASE_MS } from '../../../functions/features/cameras/relay/live.js';
import { transact } from '../../../functions/services/transact.js';
import { PIECE_BYTES, TOKEN_LIFE_MS } from '../../../functions/shared/cameras.js';
import { userPath } from '../../../functions/shared/paths.js';
import { readPlaylist } from '../../../functions/shared/playlists.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { addRiggedCamera, bytesOf, jpegOf, until } from '../../support/cameraRig.js';
import { newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
const started = [];
after(world.stop);
afterEach(() => started.splice(0).forEach(({ endpoint }) => endpoint.stop()));

const PLAYLIST = 'main/live.m3u8';

async function watchedCamera(traits) {
    const home = await newHousehold(world);
    const camera = await addRiggedCamera(world, home, traits);
    started.push(camera);
    return { home, camera, phone: await camera.watchAs(home) };
}

const storedFor = ({ id }) => [...world.mediaStore.files.keys()].filter((path) => path.includes(id));
const segmentsIn = ({ bytes }) => String(bytes).match(/^\S+\.m4s$/gm);
const thisSecond = () => Math.floor(world.now() / SECOND_MS);

/** Lets `seconds` pass as a player does, fetching the playlist whenever the camera has added to it. */
async function keepWatching(camera, phone, seconds) {
    for (let left = seconds; left > 0; left -= 3) {
        await world.pass(3 * SECOND_MS);
        const segments = async () => JSON.parse((await world.read(`relays/${camera.id}/views/main`)).segments);
        await until(async () => (await segments()).at(-1).cameraSeq === thisSecond() - 1);
        const { reason } = await phone.get(PLAYLIST);
        if (reason) return reason;
    }
}

test('a camera with no address sends nothing until a player asks, and stops soon after the last fetch', async () => {
    const { camera, phone } = await watchedCamera();
    assert.deepEqual([camera.calls, phone.access.noRelay], [[], null]);

    const playlist = await phone.wake(PLAYLIST);
    assert.equal(readPlaylist(String(playlist.bytes)).startsAt, (thisSecond() - 3) * SECOND_MS);
    assert.deepEqual((await phone.get('main/init.mp4')).bytes, bytesOf('header main', 800));
    for (const [index, name] of segmentsIn(playlist).entries()) {
        assert.deepEqual((await phone.get(`main/${name}`)).bytes, bytesOf(`main ${thisSecond() - 3 + index}`, 2000));
    }
    const uploads = () => camera.calls.filter((call) => call.includes('relay/live')).length;
    assert.equal(uploads(), 1);

    await world.pass(LEASE_MS);
    await until(() => uploads() === 2);
    await phone.get('main/recordings?from=1&to=2');
    await world.pass(5 * SECOND_MS);
    await phone.get('main/recordings?from=1&to=2');
    assert.equal(uploads(), 2);
    assert.equal(storedFor(camera).filter((path) => path.includes('/main/')).length, 1);

    // A later viewer is never shown what was left from the earlier one.
    assert.equal(readPlaylist(String((await phone.get(PLAYLIST)).bytes)).startsAt, (thisSecond() - 3) * SECOND_MS);
    assert.deepEqual(camera.errors, []);
});

test('a dash cam’s two views stay apart, and a segment that is larger than one upload arrives whole', async () => {
    const segmentBytes = 1.5 * PIECE_BYTES;
    const { phone } = await watchedCamera({ kind: 'dashCam', segmentBytes });
    const playlists = { front: await phone.wake('front/live.m3u8'), cabin: await phone.get('cabin/live.m3u8') };
    for (const [view, playlist] of Object.entries(playlists)) {
        const { bytes } = await phone.get(`${view}/${segmentsIn(playlist)[1]}`);
        assert.ok(bytes.equals(bytesOf(`${view} ${thisSecond() - 2}`, segmentBytes)));
    }
    assert.equal((await phone.get(PLAYLIST)).status, 404);
});

test('each player that joins between key frames gets one lead-in, and then the same segments as the others', async () => {
    const segmentBytes = 50_000;
    await world.pass((15 - (thisSecond() % 10)) * SECOND_MS);
    const { camera, phone } = await watchedCamera({ segmentBytes, keyFramesApartSec: 10 });
    async function expectToStart(playlist, secondsAfterKey) {
        const [first, ...rest] = await Promise.all(segmentsIn(playlist).map((name) => phone.get(`main/${name}`)));
        const seq = thisSecond() - 3;
        assert.ok(first.bytes.equals(bytesOf(`lead-in main ${seq}`, (secondsAfterKey + 1) * segmentBytes)));
        assert.deepEqual(
            rest.map(({ bytes }) => bytes),
            [1, 2].map((later) => bytesOf(`main ${seq + later}`, segmentBytes)),
        );
        const { bytesPerMs, startBytes } = readPlaylist(String(playlist.bytes));
        assert.deepEqual([bytesPerMs * SECOND_MS, startBytes], [segmentBytes, (secondsAfterKey + 3) * segmentBytes]);
    }
    const answers = () => camera.calls.filter((call) => call.includes('relay/answers'));

    const firstList = await phone.wake(`${PLAYLIST}?player=first`);
    await expectToStart(firstList, 2);
    assert.deepEqual(answers(), []);
    await keepWatching(camera, phone, 3);
    await expectToStart(await phone.get(`${PLAYLIST}?player=second`), 5);

    const laterList = segmentsIn(await phone.get(`${PLAYLIST}?player=first`));
    assert.deepEqual(
        [laterList.slice(0, 3), laterList],
        [segmentsIn(firstList), segmentsIn(await phone.get(PLAYLIST))],
    );
    assert.deepEqual(camera.errors, []);
});

test('snapshots, recordings, a long clip, turning and talk all go through the relay', async () => {
    const { camera, phone } = await watchedCamera();
    const at = world.now() - 40 * SECOND_MS;
    assert.deepEqual((await phone.wake(`main/snapshot.jpg?at=${at}`)).bytes, jpegOf(`main ${at}`));
    assert.equal(JSON.parse((await phone.get('main/recordings?from=5&to=9')).bytes).oldestAt, 5);
    assert.ok((await phone.get(`main/clip.mp4?from=${at}&to=${world.now()}`)).bytes.equals(bytesOf('clip main', 1e6)));
    assert.equal((await phone.get('main/clip.mp4?from=0&to=1000')).reason, 'notRecorded');

    const voice = bytesOf('voice', 64000);
    for (const [path, body] of [['move?direction=left'], ['stop'], ['talk?talkId=a&rate=16000', voice]]) {
        assert.equal((await phone.post(path, body)).status, 200);
    }
    assert.deepEqual(camera.did, ['left', 'stop', { rate: 16000, bytes: voice }]);
    assert.ok(!camera.calls.some((call) => call.includes('relay/live')));
});

test('a camera that comes back late is not given a turn that was asked for long before', async () => {
    const { camera, phone } = await watchedCamera();
    const turning = phone.post('move?direction=up');
    await until(() => world.read(`relays/${camera.id}`));
    await world.pass(6 * SECOND_MS);
    await phone.wake('main/snapshot.jpg');
    assert.deepEqual([(await turning).reason, camera.did], ['cameraUnreachable', []]);
});

test('relayed bytes go within two minutes, both while somebody watches and after every timer is lost', async () => {
    const { camera, phone } = await watchedCamera();
    await phone.wake(PLAYLIST);
    await phone.get('main/snapshot.jpg');
    await phone.post('talk?talkId=a&rate=16000', bytesOf('voice', 100));
    const early = storedFor(camera);
    assert.equal(early.length, 3);
    await keepWatching(camera, phone, 120);
    assert.deepEqual(
        storedFor(camera).filter((path) => early.includes(path)),
        [],
    );

    // The server dies after it has stored a piece, and before it has noted that anywhere.
    camera.endpoint.stop();
    const { next } = await world.read(`relays/${camera.id}/views/main`);
    await world.mediaStore.put(`relay/${camera.id}/main/${next}`, bytesOf('orphan', 10));
    world.loseTimers();
    await world.pass(2 * MINUTE_MS);
    await world.sweep();
    assert.deepEqual([storedFor(camera), await world.read(`relays/${camera.id}`)], [[], null]);
    assert.deepEqual(await world.list(`relays/${camera.id}/views`), []);
});

test('deleting the account in the middle of a relay ends it, and leaves no bytes', async () => {
    const { home, camera, phone } = await watchedCamera();
    const [segment] = segmentsIn(await phone.wake(PLAYLIST));
    await home.call('account.delete', {});
    assert.equal((await phone.get(`main/${segment}`)).status, 401);
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual([storedFor(camera), await world.read(`relays/${camera.id}`)], [[], null]);
});

test('staff may only watch, and a removed member is shut out at once, although the camera has not heard', async () => {
    const { home, camera, phone } = await watchedCamera();
    const staff = await home.addMember('staff');
    await home.call('homes.shareDevice', { deviceId: camera.id, shownTo: 'everybody' });
    const gateman = await camera.watchAs(staff);
    const [segment] = segmentsIn(await gateman.wake(PLAYLIST));
    assert.equal((await gateman.get(`main/snapshot.jpg?at=${world.now() - 5000}`)).status, 200);
    for (const path of ['recordings?from=1&to=2', 'clip.mp4?from=1&to=2', `snapshot.jpg?at=${world.now() - DAY_MS}`]) {
        assert.equal((await gateman.get(`main/${path}`)).reason, 'notAllowed');
    }
    for (const path of ['move?direction=up', 'stop', 'talk?talkId=a&rate=16000']) {
        assert.equal((await gateman.post(path, bytesOf('voice', 2))).reason, 'notAllowed');
    }
    const { watchToken } = gateman.access;
    gateman.access.watchToken = watchToken.replace('viewer', 'phone');
    assert.equal((await gateman.get(`main/${segment}`)).status, 401);

    gateman.access.watchToken = watchToken;
    await home.call('homes.removeMember', { homeId: home.uid, memberId: staff.uid, revokePins: false });
    for (const path of [PLAYLIST, `main/${segment}`]) assert.equal((await gateman.get(path)).status, 401);

    const owner = await camera.watchAs(home);
    assert.deepEqual([(await phone.get(PLAYLIST)).status, (await owner.get(PLAYLIST)).status], [401, 200]);
    await world.pass(TOKEN_LIFE_MS);
    assert.equal((await owner.get(PLAYLIST)).status, 401);
});

test('turning the relay off stops both ends, and a server with no media store says that it is not set up', async (context) => {
    const { home, camera, phone } = await watchedCamera();
    const [segment] = segmentsIn(await phone.wake(PLAYLIST));
    await home.call('cameras.setRelay', { deviceId: camera.id, on: false });
    await world.pass(SECOND_MS);
    for (const path of [PLAYLIST, `main/${segment}`]) assert.equal((await phone.get(path)).reason, 'relayOff');
    assert.equal((await camera.watchAs(home)).access.noRelay.reason, 'relayOff');
    assert.equal(storedFor(camera).length, 1);

    context.after(() => (world.server.mediaStore = world.mediaStore));
    world.server.mediaStore = undefined;
    assert.match((await camera.watchAs(home)).access.noRelay.message, /not set up/);
    assert.equal((await phone.get(PLAYLIST)).reason, 'relayNotSetUp');
});

test('a spoiled upload is refused with its cause, and stores nothing', async () => {
    const { camera, phone } = await watchedCamera();
    await phone.wake(PLAYLIST);
    const chunk = { seq: 1, at: world.now(), durationMs: 1000, size: 10, offset: 0, length: 10 };
    const spoiled = [[], [{ ...chunk, length: 11 }], [{ ...chunk, size: 3e6 }], [{ ...chunk, at: 'now' }], [null]];
    for (const chunks of [...spoiled.map((each) => JSON.stringify(each)), '[{', '']) {
        const sending = camera.callServer(`relay/live/main?chunks=${chunks}`, { body: bytesOf('x', 10) });
        await assert.rejects(sending, ({ status, body }) => status === 400 && body.error.field.startsWith('chunks'));
    }
    const unasked = [`live/front?chunks=${JSON.stringify([chunk])}`, 'answers/7?status=200&size=10'];
    for (const path of unasked) {
        assert.deepEqual(await camera.callServer(`relay/${path}`, { body: bytesOf('x', 10) }), { wanted: false });
    }
    assert.equal(storedFor(camera).length, 1);
});

test('an account’s minutes run out, and come back in the next month', async () => {
    const { home, camera, phone } = await watchedCamera();
    const path = userPath(home.uid);
    await transact(world.server, async (tx) => tx.set(path, { ...(await tx.get(path)), relayMinutes: 0.5 }));
    await phone.wake(PLAYLIST);
    assert.equal(await keepWatching(camera, phone, 30), undefined);
    assert.equal(await keepWatching(camera, phone, 6), 'relayUsedUp');
    assert.equal((await phone.get('main/snapshot.jpg')).reason, 'relayUsedUp');

    camera.endpoint.stop();
    world.loseTimers();
    await world.pass(31 * DAY_MS);
    await camera.sync();
    assert.equal((await (await camera.watchAs(home)).wake(PLAYLIST)).status, 200);
});
