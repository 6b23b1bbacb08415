/** Real RTSP cameras on loopback: ffmpeg plays the simulators' footage into a MediaMTX that wants a password. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { HOST } from '../../dev/addresses.js';
import { findProgram, freePort } from '../interop/programs.js';

export const CAMERA_LOGIN = { username: 'admin', password: 'gate@Key#1&' };

const footageOf = (scene) => fileURLToPath(new URL(`../../dev/footage/clips/${scene}.mp4`, import.meta.url));

/** What cameras on sale send. Video that differs from the footage is encoded once, and then only played. */
const KINDS = {
    g711: { scene: 'gate-1-1', sound: '-c:a pcm_mulaw -ar 8000' },
    sparseKeyFrames: {
        scene: 'porch',
        encoding: '-t 10 -c:v libx264 -preset ultrafast -g 160 -sc_threshold 0 -c:a aac',
        sound: '-c:a copy',
    },
    h265: { scene: 'porch', encoding: '-t 1 -s 160x90 -c:v libx265 -preset ultrafast -bf 0 -an', sound: '-an' },
};

const settingsFor = (address, password) => ({
    ...{ api: false, metrics: false, pprof: false, playback: false },
    ...{ rtmp: false, srt: false, webrtc: false, hls: false },
    rtspAddress: address,
    rtspTransports: ['tcp'],
    authInternalUsers: [
        { user: 'any', permissions: [{ action: 'publish' }] },
        { user: CAMERA_LOGIN.username, pass: password, permissions: [{ action: 'read' }] },
    ],
    paths: { all_others: {} },
});

/** `streams` gives a key of `KINDS` for each path. */
export async function startRtspCameras(folder, streams) {
    const [ffmpeg, mediamtx, port] = [findProgram('ffmpeg'), findProgram('mediamtx'), await freePort()];
    const urlOf = (path) => `rtsp://${HOST}:${port}/${path}`;
    const running = [];
    let ended;
    await mkdir(folder, { recursive: true });

    async function playerArgs([path, kind]) {
        const { scene, encoding, sound } = KINDS[kind];
        const file = encoding ? join(folder, `${path}.mp4`) : footageOf(scene);
        const looping = (input) => ['-stream_loop', '-1', '-i', input];
        if (encoding) await promisify(execFile)(ffmpeg, [...looping(footageOf(scene)), ...encoding.split(' '), file]);
        return ['-re', ...looping(file), ...`-c:v copy ${sound} -f rtsp -rtsp_transport tcp`.split(' '), urlOf(path)];
    }
    const players = await Promise.all(Object.entries(streams).map(playerArgs));

    async function powerOn({ password } = CAMERA_LOGIN) {
        // The one before holds the port until it has ended.
        await ended;
        await writeFile(join(folder, 'mediamtx.yml'), JSON.stringify(settingsFor(`${HOST}:${port}`, password)));
        const server = spawn(mediamtx, ['mediamtx.yml'], { cwd: folder });
        let log = '';
        running.push(server);
        server.stdout.on('data', (text) => (log += text));
        ended = once(server, 'close').then(() => 'ended');
        async function logs(words, times) {
            while (log.split(words).length <= times) {
                if ((await Promise.race([once(server.stdout, 'data'), ended])) === 'ended') throw new Error(log);
            }
        }
        await logs('listener opened', 1);
        running.push(...players.map((args) => spawn(ffmpeg, args, { stdio: 'ignore' })));
        await logs('is publishing', players.length);
    }

    await powerOn();
    return { port, urlOf, powerOn, cutPower: () => running.splice(0).forEach((child) => child.kill('SIGKILL')) };
}
