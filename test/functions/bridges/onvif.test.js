import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { CameraControls } from '../../../bridge/cameras/CameraControls.js';
import { CameraLink } from '../../../bridge/cameras/CameraLink.js';
import { inOrderOfChoice, urlWithLogin } from '../../../bridge/cameras/findCameras.js';
import { OnvifDevice } from '../../../bridge/onvif/OnvifDevice.js';
import { HOST } from '../../../dev/addresses.js';
import { cameraSearchSchema } from '../../../functions/shared/ipCameras.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { startAnnouncing } from '../../support/onvif/announcements.js';
import { startOnvifCamera } from '../../support/onvif/mockCamera.js';
import { check } from '../../support/properties.js';

const LOGIN = { username: 'admin', password: 'gate&Key1' };
const STREAMS = [
    { source: 'one', encoding: 'H265', width: 2560, kbps: 768, url: `rtsp://${HOST}:554/main` },
    { source: 'one', url: `rtsp://${HOST}:554/cam?channel=1&subtype=1` },
    { source: 'two', width: 1920, kbps: 4096, url: `rtsp://${HOST}/heavy` },
    { source: 'two', url: `rtsp://${HOST}/small` },
    { source: 'two', width: 1280, kbps: 768, url: `rtsp://${HOST}/sharp` },
    { source: 'two', width: 160, kbps: 64, url: `rtsp://${HOST}/thumbnail` },
];

async function meet(t, traits) {
    const camera = await startOnvifCamera({ login: LOGIN, streams: STREAMS, moves: true, ...traits });
    t.after(camera.stop);
    const place = {
        host: HOST,
        port: camera.port,
        user: LOGIN.username,
        password: LOGIN.password,
        turningProfile: '0',
    };
    return { camera, place };
}

async function until(isSo) {
    while (!isSo()) await sleep(20, null, { ref: false });
}

describe('an ONVIF device', { timeout: 60000 }, () => {
    const QUIRKS = {
        'whose clock is back in 2000': {},
        'that gives only its local time': { clock: 'Local' },
        'that will not tell the time': { clock: 'untold', aheadMs: 0 },
        'with Profile T only, behind HTTP Digest': { profileT: true, soapAuth: 'SHA-256' },
    };
    for (const [quirk, traits] of Object.entries(QUIRKS)) {
        test(`${quirk} gives each channel’s lightest usable H.264 stream, and tells a wrong password`, async (t) => {
            const { place } = await meet(t, traits);
            const device = await OnvifDevice.connect(place);
            const chosen = (await device.channels()).map((profiles) => inOrderOfChoice(profiles)[0]);
            const urls = await Promise.all(chosen.map(({ token }) => device.streamUrl(token)));
            assert.deepEqual(urls, [STREAMS[1].url, STREAMS[3].url]);
            assert.deepEqual([chosen[0].turns, await device.model()], [true, 'Acme Eye 2']);
            await assert.rejects(OnvifDevice.connect({ ...place, password: 'wrong' }), { reason: 'wrongLogin' });
        });
    }

    test('is stopped by the bridge when it has no Stop, refuses a Timeout and the phone goes silent', async (t) => {
        const { camera, place } = await meet(t, { hasStop: false, takesTimeout: false });
        await new CameraControls(() => place, t.mock.fn()).move('left');
        await until(() => camera.commands.length === 2);
        assert.deepEqual(camera.commands, ['-0.5,0', '0,0']);
    });

    test('still turns after a power cut has reset its clock', async (t) => {
        const { camera, place } = await meet(t);
        const controls = new CameraControls(() => place, assert.fail);
        await controls.stop();
        camera.aheadMs -= DAY_MS;
        await controls.move('up');
        await controls.stop();
        assert.deepEqual(camera.commands.slice(0, 5), ['0,0', 'stop', '0,0.5 for PT1S', '0,0', 'stop']);
    });

    test('is believed about motion only once it has told of some, and only for its own channel', async (t) => {
        const { camera, place } = await meet(t);
        const controls = new CameraControls(() => ({ ...place, sourceNames: ['two', 'VideoSource-two'] }), assert.fail);
        const [listening, onMotion] = [new AbortController(), t.mock.fn()];
        controls.listen(onMotion, listening.signal);
        async function send(...events) {
            for (const event of [...events, { source: 'one', isMoving: false }]) {
                camera.events.push(event);
                await until(() => camera.events.length === 0);
            }
            return [onMotion.mock.callCount(), controls.tellsOfMotion, controls.saysMoving];
        }
        const old = { source: 'two', isMoving: true, operation: 'Initialized' };
        assert.deepEqual(await send(old, { source: 'one', isMoving: true }), [0, false, false]);
        assert.deepEqual(await send({ source: 'two', isMoving: true }), [1, true, true]);
        assert.deepEqual(await send({ source: 'two', isMoving: false }), [1, true, false]);
        listening.abort();
    });

    test('is found beside its twin, a printer and noise, although the first probe is lost', async (t) => {
        const twins = [
            { urn: 'urn:uuid:cheap', host: '127.0.0.2', port: 8899 },
            { urn: 'urn:uuid:cheap', host: '127.0.0.3', port: 80 },
        ];
        const printer = { urn: 'urn:uuid:printer', port: 5357, types: 'wsdp:Device wprt:PrintDeviceType' };
        const noise = ['', '<Envelope><Body><ProbeMatches/></Body></Envelope>', Buffer.alloc(900, 0xff)];
        const network = await startAnnouncing([printer, ...noise.map((answer) => ({ answer })), ...twins]);
        t.after(network.stop);
        // Each camera that has lost its address looks for itself, so searches overlap.
        for (const found of await Promise.all([network.discover(), network.discover()])) {
            assert.deepEqual(
                new Set(found),
                new Set(twins.map((twin) => ({ ...twin, path: '/onvif/device_service' }))),
            );
        }
    });

    test('that announces itself is tried, and the owner is told what stands in the way', async (t) => {
        const { place } = await meet(t);
        const network = await startAnnouncing([{ urn: 'urn:uuid:gate', port: place.port }]);
        t.after(network.stop);
        const link = new CameraLink({ file: { data: {}, save() {} }, network, recordings: {}, log: assert.fail });
        const search = (password) => link.search({ address: '', user: 'admin', password }, t.signal);
        const usualPath = process.env.PATH;
        t.after(() => (process.env.PATH = usualPath));
        process.env.PATH = import.meta.dirname;
        await assert.rejects(search('wrong'), { reason: 'wrongLogin' });
        await assert.rejects(search(LOGIN.password), { reason: 'noFfmpeg' });
        assert.deepEqual(link.devices, []);
    });

    test('is followed to a new address, unless another announces the same name', async () => {
        const file = { data: { gate: { url: 'rtsp://192.168.1.64:554/sub', onvif: { urn: 'urn:gate' } } }, save() {} };
        const announced = ['192.168.1.70', '192.168.1.71'].map((host) => ({ urn: 'urn:gate', host }));
        const link = new CameraLink({ file, network: { discover: () => announced }, recordings: {}, log: assert.fail });
        await link.lookFor(link.devices[0]);
        assert.equal(file.data.gate.url, 'rtsp://192.168.1.64:554/sub');
        announced[0].urn = 'urn:porch';
        await link.lookFor(link.devices[0]);
        assert.equal(file.data.gate.url, 'rtsp://192.168.1.71:554/sub');
    });
});

describe('a camera’s address', () => {
    const read = (address, more) =>
        cameraSearchSchema.safeParse({ through: 'camera', user: 'admin', password: '', address, ...more }).data;

    test('is read as people copy it, and must be on the home network', () => {
        assert.equal(read(' 192.168.001.064 ').address, 'http://192.168.1.64');
        assert.equal(read('10.0.0.9:554/stream1').address, 'rtsp://10.0.0.9:554/stream1');
        assert.equal(read('rtsp://10.0.0.9/user=a&password=b@c').address, 'rtsp://10.0.0.9/user=a&password=b@c');
        assert.deepEqual(read('RTSP://musa:p@ss/50%#@Gate.local/ch1?a=1'), {
            ...{ through: 'camera', user: 'musa', password: 'p@ss/50%#' },
            address: 'rtsp://gate.local/ch1?a=1',
        });
        for (const bad of [
            'example.com',
            '203.0.113.9',
            '192.168.1',
            '192.168.1.300',
            '10.0.0.9:99999',
            'file:///video',
        ]) {
            assert.equal(read(bad), undefined, bad);
        }
    });

    test('carries any password whole, and reads the same on the phone and then on the server', () => {
        const survives = (password) => {
            const login = { url: 'rtsp://10.0.0.9:554/a?b=c', user: 'admin', password };
            const search = read(urlWithLogin(login));
            assert.deepEqual([search.address, search.password], [login.url, password]);
            assert.deepEqual(read(search.address, search), search);
        };
        check(fc.property(fc.string(), survives));
    });
});
