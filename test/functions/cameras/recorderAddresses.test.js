import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { reachedThrough } from '../../../features/cameras/utils/addresses.js';
import { onvifFormSchema, recorderFormSchema } from '../../../features/cameras/utils/recorderForms.js';
import { check } from '../../support/properties.js';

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
        assert.deepEqual([liveUrl, stream], ['http://192.168.1.20:8888', 'gate']);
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
