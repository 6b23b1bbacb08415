import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { findPrograms } from './programs.js';
import { HOST } from '../../dev/addresses.js';

const FOOTAGE = fileURLToPath(new URL('../../dev/footage/clips/gate-1-1.mp4', import.meta.url));

const cameraSettings = (address) => `rtspAddress: ${address}
rtspTransports: [tcp]
hls: false
rtmp: false
srt: false
webrtc: false
paths: { lens: {} }
`;

async function freeAddresses(count) {
    const probes = Array.from({ length: count }, () => createServer().listen(0, HOST));
    await Promise.all(probes.map((probe) => once(probe, 'listening')));
    const addresses = probes.map((probe) => `${HOST}:${probe.address().port}`);
    await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
    return addresses;
}

/** An RTSP camera, which is ffmpeg behind one MediaMTX, and a second MediaMTX that records it. Logs go in `folder`. */
export async function prepareHome(folder) {
    const { ffmpeg, mediamtx } = findPrograms();
    const [rtsp, live, playback] = await freeAddresses(3);
    const lens = `rtsp://${rtsp}/lens`;
    const running = new Map();
    const logOf = (name) => readFileSync(join(folder, `${name}.log`), 'utf8');
    mkdirSync(folder, { recursive: true });

    function run(name, program, args) {
        const log = openSync(join(folder, `${name}.log`), 'w');
        running.set(name, spawn(program, args, { cwd: folder, stdio: ['ignore', log, log] }));
    }

    async function serve(name, settings, addresses) {
        writeFileSync(join(folder, `${name}.yml`), settings);
        run(name, mediamtx, [`${name}.yml`]);
        const listeners = () => [...logOf(name).matchAll(/listener opened on (\S+)/g)].map(([, address]) => address);
        await expect.poll(() => listeners().sort()).toEqual(addresses.sort());
    }

    async function powerCamera() {
        await serve('camera', cameraSettings(rtsp), [rtsp]);
        const output = `-c copy -f rtsp -rtsp_transport tcp ${lens}`.split(' ');
        run('lens', ffmpeg, ['-re', '-stream_loop', '-1', '-i', FOOTAGE, ...output]);
        await expect.poll(() => logOf('camera')).toContain('is publishing');
    }

    /** Runs the `settings` that the app gave, changed only in the camera's address and in listening on loopback. */
    async function startRecorder(settings) {
        const onLoopback = `hlsAddress: ${live}\nplaybackAddress: ${playback}\n`;
        await serve('recorder', onLoopback + settings.replace(/rtsp:\/\/\S+/, lens), [live, playback]);
        await expect.poll(() => logOf('recorder')).toContain('is converting into HLS');
    }

    const cutPower = (...names) => names.forEach((name) => running.get(name).kill('SIGKILL'));
    return { live, playback, powerCamera, startRecorder, cutPower, stop: () => cutPower(...running.keys()) };
}
