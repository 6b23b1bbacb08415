import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WORK_DIR } from '../../dev/launcher/processes.js';

const FILES_IN_A_PROCESS = 15;

// The server reads its settings once in a process, so a file that touches them keeps a process to itself.
function canShare(path) {
    const source = readFileSync(path, 'utf8');
    return /await start(TestServer|SosWorld)\(/.test(source) && !/process\.env(?!\.GCLOUD_PROJECT)/.test(source);
}

// Some versions of Node pass a run in which only a suite failed, so a file that cannot load fails a test.
const groupSource = (paths) => `
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

for (const path of ${JSON.stringify(paths)}) {
    await describe(path, () => import(pathToFileURL(path)).catch((error) => test('loads', () => Promise.reject(error))));
}
`;

/**
 * Node gives each test file a process, and loading and warming the server takes a third of such a file's time. This
 * gives the files to run instead, among them a few that each run several of the test server's files in turn.
 */
export function shareProcesses(paths) {
    const sharing = paths.filter(canShare);
    const count = Math.ceil(sharing.length / FILES_IN_A_PROCESS);
    mkdirSync(WORK_DIR, { recursive: true });
    const groups = Array.from({ length: count }, (_, group) => {
        const path = join(WORK_DIR, `group-${group}.test.js`);
        writeFileSync(path, groupSource(sharing.filter((_path, index) => index % count === group)));
        return path;
    });
    return [...groups, ...paths.filter((path) => !sharing.includes(path))];
}
