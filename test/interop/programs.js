import { once } from 'node:events';
import { createServer } from 'node:net';

import { HOST } from '../../dev/addresses.js';
import { findOnPath } from '../../dev/launcher/prerequisites.js';

export function findProgram(program) {
    const setting = `${program.toUpperCase()}_PATH`;
    const path = findOnPath(process.env[setting] || program);
    if (!path) throw new Error(`${program} is missing. Install it, or set ${setting}.`);
    return path;
}

export const findPrograms = () => ({
    ffmpeg: findProgram('ffmpeg'),
    mediamtx: findProgram('mediamtx'),
    mosquitto: findProgram('mosquitto'),
});

export async function freePort() {
    const probe = createServer().listen(0, HOST);
    await once(probe, 'listening');
    const { port } = probe.address();
    await once(probe.close(), 'close');
    return port;
}
