import assert from 'node:assert/strict';
import { createHash, randomFillSync } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';
import onvif from 'onvif/promises/index.js';

import { HOST } from '../../../dev/addresses.js';
import { stillOf } from '../../../dev/footage/reel.js';
import { digestAuth } from '../../../features/cameras/services/recorder/httpAuth.js';
import { createOnvif } from '../../../features/cameras/services/recorder/onvif.js';
import { passwordDigest } from '../../../features/cameras/services/recorder/soap.js';
import { escapeXml, find, parseXml } from '../../../features/cameras/utils/xml.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { startOnvifCamera } from '../../support/onvif/mockCamera.js';
import { check } from '../../support/properties.js';

const LOGIN = { username: 'admin', password: 'secret' };
const crypto = {
    digest: async (algorithm, bytes) => createHash(algorithm.replace('-', '')).update(bytes).digest(),
    getRandomValues: randomFillSync,
};

async function meet(context, traits, typed = traits?.login ?? LOGIN) {
    const camera = await startOnvifCamera({ login: LOGIN, ...traits });
    context.after(camera.stop);
    return { camera, adapter: createOnvif(camera.url, async () => typed, crypto) };
}

test('the password digest matches a vector made by the onvif package', async () => {
    const nonce = Buffer.from('juljew0ZIjhooP1wG7zERQ==', 'base64');
    const proof = await passwordDigest({ nonce, created: '2000-01-01T00:05:00.000Z', password: 'secret' }, crypto);
    assert.equal(proof, 'OptQpF+lVCG+Bqop5BeCY4V8jZ4=');
});

for (const soapAuth of [undefined, 'MD5', 'SHA-256']) {
    test(`the onvif package and our adapter turn the same camera alike, by ${soapAuth ?? 'WS-Security'}`, async (context) => {
        const { camera, adapter } = await meet(context, { soapAuth });
        const theirs = new onvif.Cam({ hostname: HOST, port: camera.port, ...LOGIN });
        await theirs.connect();
        const profileToken = theirs.profiles.find((profile) => profile.PTZConfiguration).$.token;
        for (const velocity of [{ x: -0.5 }, { x: 0.5 }, { y: 0.5 }, { y: -0.5 }]) {
            await theirs.continuousMove({ profileToken, ...velocity, timeout: 1000 });
        }
        await theirs.stop({ profileToken, panTilt: true });
        const expected = camera.commands.splice(0);
        assert.deepEqual([expected.length, expected[0]], [5, '-0.5,0 for PT1S']);

        for (const direction of ['left', 'right', 'up', 'down']) await adapter.move(direction);
        await adapter.stop();
        assert.deepEqual(camera.commands, expected);
        const named = (await theirs.getSnapshotUri({ profileToken })).uri;
        assert.equal((await adapter.snapshot()).uri, named.replace('localhost', HOST));
    });
}

for (const snapshotAuth of ['Basic', 'MD5', 'SHA-256']) {
    test(`a snapshot behind ${snapshotAuth} comes from the host that the owner gave`, async (context) => {
        const login = { username: 'a<b&c', password: ' Ọlá:"<&> ' };
        const { camera, adapter } = await meet(context, { snapshotAuth, login });
        assert.deepEqual(await adapter.survey(), { moves: true, snapshots: true });
        const { uri, headers } = await adapter.snapshot();
        assert.deepEqual(Buffer.from(await (await fetch(uri, { headers })).arrayBuffer()), stillOf('gate-1-1'));
        assert.deepEqual([...camera.hosts], [HOST]);
    });
}

test('a fixed camera with no snapshots offers neither', async (context) => {
    const { adapter } = await meet(context, { moves: false, snapshotAuth: null });
    assert.deepEqual(await adapter.survey(), { moves: false, snapshots: false });
});

test('a clock that a power cut has reset is read again', async (context) => {
    const { camera, adapter } = await meet(context);
    await adapter.move('up');
    camera.aheadMs -= DAY_MS;
    await adapter.stop();
    assert.equal(camera.commands.at(-1), 'stop');
});

test('a wrong password is tried only once, and a camera that is off says so', async (context) => {
    const { camera, adapter } = await meet(context, {}, { ...LOGIN, password: 'guess' });
    await assert.rejects(adapter.survey(), { reason: 'wrongLogin', details: { field: 'cameraPassword' } });
    assert.equal(camera.refusals, 1);
    const webPage = createOnvif(camera.url.replace('/onvif', ''), async () => LOGIN, crypto);
    await assert.rejects(webPage.survey(), /does not speak ONVIF/);
    camera.stop();
    await assert.rejects(adapter.move('up'), { reason: 'cameraUnreachable' });
});

test('of several challenges the strongest is answered, and an old one without qop too', async () => {
    const answer = (header) =>
        digestAuth(header, { method: 'GET', url: 'http://gate.local/a?b', login: LOGIN }, crypto);
    const several = 'Basic realm="x", Digest realm="x", nonce="one", Digest realm="x",nonce="two",algorithm=sha-256';
    assert.match(await answer(several), /nonce="two".*algorithm=sha-256$/);
    const md5 = (text) => createHash('md5').update(text).digest('hex');
    const response = md5(`${md5('admin:x:secret')}:one:${md5('GET:/a?b')}`);
    assert.match(
        await answer('Digest realm="x", nonce="one", opaque=""'),
        new RegExp(`response="${response}", opaque=""`),
    );
    assert.equal(await answer('Basic realm="Digest nonce=1"'), undefined);
});

test('text survives XML, and no reply makes the reader throw', () => {
    const scraps = fc.constantFrom('<a>', '</a>', '<b:c d="', '&', '&amp;', '<![CDATA[', ']]>', '<!DOCTYPE', '>', 'x');
    check(
        fc.property(fc.string(), fc.string({ unit: scraps }), (text, junk) => {
            assert.equal(find(parseXml(`<x:a><b>${escapeXml(text)}</b></x:a>${junk}`), 'a', 'b').text, text);
        }),
    );
});
