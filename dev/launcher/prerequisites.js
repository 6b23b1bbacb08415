import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { HOST } from '../addresses.js';
import { PORTS, SHIFT } from '../thisCopy.js';

const MAX_SHIFT = 50000;

const PROGRAMS = {
    java: 'Java is missing. Install version 17 or newer; the Firestore emulator runs on it.',
    firebase: 'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
};

export const findOnPath = (program) =>
    spawnSync('sh', ['-c', 'command -v "$0"', program], { encoding: 'utf8' }).stdout.trim();

async function checkPort([name, port]) {
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() => {
        throw new Error(`Port ${port} (${name}) is taken. Free it, or set MAIGADI_PORT_SHIFT=100 to move every port.`);
    });
    await once(probe.close(), 'close');
}

export async function checkPrerequisites() {
    if (!Number.isInteger(SHIFT) || SHIFT < 0 || SHIFT > MAX_SHIFT) {
        throw new Error(`MAIGADI_PORT_SHIFT must be a whole number from 0 to ${MAX_SHIFT}.`);
    }
    for (const [program, advice] of Object.entries(PROGRAMS)) if (!findOnPath(program)) throw new Error(advice);
    for (const entry of Object.entries(PORTS)) await checkPort(entry);
}
