import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { createMediaMtx } from '../../../features/cameras/services/recorder/mediaMtx.js';
import { reachedThrough } from '../../../features/cameras/utils/addresses.js';
import { onvifFormSchema, recorderFormSchema } from '../../../features/cameras/utils/recorderForms.js';
import { unbrokenSpans } from '../../../features/cameras/utils/recordings.js';
import { inMinutes } from '../../../features/cameras/utils/stretches.js';
import { escapeXml, find, parseXml } from '../../../features/cameras/utils/xml.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const RECORDER = {
    ...{ liveUrl: 'http://192.168.1.20:8888', stream: 'gate', playbackUrl: 'http://192.168.1.20:9996' },
    ...{ onvifUrl: null, snapshots: false, moves: false, recorderLogin: true, cameraLogin: false },
};

test('the server keeps a recorder’s addresses for its owner alone, and never a login', async () => {
    const [owner, stranger] = [await world.signIn(), await world.signIn()];
    const add = (changes) => owner.call('cameras.addRecorder', { name: 'Gate', recorder: { ...RECORDER, ...changes } });
    for (const changes of [{ password: 'x' }, { liveUrl: 'http://cam.example' }, { onvifUrl: 'http://a:b@10.0.0.2' }]) {
        await assert.rejects(add(changes), { reason: 'invalid' });
    }
    const { deviceId } = await add();
    const change = (who, id) => who.call('cameras.changeRecorder', { deviceId: id, recorder: RECORDER });
    await change(owner, deviceId);
    await assert.rejects(change(stranger, deviceId), { reason: 'noSuchDevice' });
    await assert.rejects(change(owner, (await owner.addDevice({ kind: 'camera' })).id), { reason: 'unsupported' });
    assert.equal((await owner.call('devices.remove', { deviceId })).removed, true);
});

test('an address as people type or paste it gives the same recorder, or a message that names the cause', () => {
    const blank = { stream: '', playbackUrl: '', recorderUser: '', recorderPassword: '' };
    const read = (liveUrl, stream = '') => recorderFormSchema.safeParse({ ...blank, liveUrl, stream });
    const spellings = [
        ['192.168.1.20', 'gate'],
        [' HTTP://192. 168.1.20:8888/\u200b', ' /gate/ '],
        ['192.168.1.20/gate/'],
        ['http://192.168.1.20:8888/gate/index.m3u8', 'gate'],
    ];
    for (const typed of spellings) {
        const { liveUrl, stream } = read(...typed).data;
        assert.deepEqual([liveUrl, stream], [RECORDER.liveUrl, 'gate']);
    }
    assert.equal(read('home.example/hls/gate', 'gate').data.liveUrl, 'https://home.example/hls');

    const faults = [
        [/Enter its address/, '', 'gate'],
        [/RTSP/, 'rtsp://admin:pw@192.168.1.64/1'],
        [/https address/, 'http://home.example', 'gate'],
        [/no password/, 'admin:pw@192.168.1.20', 'gate'],
        [/Enter the stream/, '192.168.1.20'],
        [/only letters/, '192.168.1.20', '../gate'],
    ];
    for (const [words, ...typed] of faults) assert.match(read(...typed).error.issues[0].message, words);
    const { onvifUrl } = onvifFormSchema.parse({ onvifUrl: '10.0.0.9:8000/', cameraUser: '', cameraPassword: '' });
    assert.equal(onvifUrl, 'http://10.0.0.9:8000/onvif/device_service');
});

test('whatever address a camera names, the scheme and host stay the owner’s', () => {
    const service = 'http://0.0.0.0:8000/onvif/media';
    assert.equal(reachedThrough('http://10.0.0.9:81/onvif', service, service), 'http://10.0.0.9:81/onvif/media');
    assert.equal(
        reachedThrough('http://10.0.0.9:8000/onvif', 'http://a:b@0.0.0.0/1.jpg', service),
        'http://10.0.0.9/1.jpg',
    );
    const named = fc.oneof(fc.webUrl({ authoritySettings: { withUserInfo: true, withPort: true } }), fc.string());
    check(
        fc.property(fc.constantFrom('http://10.0.0.9', 'https://home.example'), named, (origin, address) => {
            const { protocol, hostname } = new URL(reachedThrough(`${origin}/onvif`, address, service));
            assert.equal(`${protocol}//${hostname}`, origin);
        }),
    );
});

test('text survives XML, and no reply makes the reader throw', () => {
    const scraps = fc.constantFrom('<a>', '</a>', '<b:c d="', '&', '&amp;', '<![CDATA[', ']]>', '<!DOCTYPE', '>', 'x');
    check(
        fc.property(fc.string(), fc.string({ unit: scraps }), (text, junk) => {
            assert.equal(find(parseXml(`<x:a><b>${escapeXml(text)}</b></x:a>${junk}`), 'a', 'b').text, text);
        }),
    );
});

test('minute-long recordings cover what was recorded, and no gap', () => {
    check(
        fc.property(fc.uniqueArray(fc.nat(2000)), (seconds) => {
            const times = seconds.sort((a, b) => a - b).map((second) => second * SECOND_MS);
            const stretches = times.flatMap((to, index) => (index % 2 ? { from: times[index - 1], to } : []));
            const recordings = inMinutes(stretches, { from: 0, to: DAY_MS });
            assert.ok(recordings.every(({ from, to }) => to > from && to - from <= MINUTE_MS));
            assert.deepEqual(unbrokenSpans(recordings.reverse()).reverse(), stretches);
        }),
    );
    assert.equal(inMinutes([{ from: 0, to: 30 * DAY_MS }], { from: DAY_MS, to: 2 * DAY_MS }).length, 24 * 60);
});

test('something else at the recorder’s address is never sent the password, and the clock is the recorder’s', async (context) => {
    const date = new Date(Date.now() - DAY_MS).toUTCString();
    const refusal = async () =>
        new Response('', { status: 401, headers: { 'WWW-Authenticate': 'Basic realm="Router"', date } });
    const { mock } = context.mock.method(globalThis, 'fetch', refusal);
    const recorder = createMediaMtx(RECORDER, async () => ({ username: 'app', password: 'secret' }));
    await assert.rejects(recorder.live(), /not the recorder/);
    assert.deepEqual(
        mock.calls.map((call) => call.arguments[1].headers),
        [undefined],
    );
    assert.ok(Math.abs(recorder.now() - Date.parse(date)) < MINUTE_MS);
});
