import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO } from '../../dev/launcher/app.js';
import { runToEnd, WORK_DIR } from '../../dev/launcher/processes.js';

/** Exports the production entry, and gives the path of each platform's bundle. Its source map lies beside it. */
export async function exportPhoneBundles(platforms, { bytecode }) {
    const folder = join(WORK_DIR, 'phones');
    const flags = [...platforms.flatMap((name) => ['--platform', name]), ...(bytecode ? [] : ['--no-bytecode'])];
    await runToEnd(EXPO, ['export', ...flags, '--source-maps', '--output-dir', folder], {
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
    return Object.fromEntries(platforms.map((name) => [name, join(folder, fileMetadata[name].bundle)]));
}
