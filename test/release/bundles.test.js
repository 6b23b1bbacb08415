import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { EXPO } from '../../dev/launcher/app.js';
import { runToEnd, WORK_DIR } from '../../dev/launcher/processes.js';

const folder = join(WORK_DIR, 'phones');
// A release for Hermes is not minified either. Left to itself, Metro would use only one of two cores.
const options = ['--no-bytecode', '--no-minify', '--source-maps', '--max-workers', availableParallelism()];
await runToEnd(EXPO, ['export', ...options, '--output-dir', folder], {
    stdio: ['ignore', 'ignore', 'inherit'],
});
const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));

for (const platform of ['android', 'ios']) {
    const path = join(folder, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));

    test(`the ${platform} bundle holds the real phone libraries`, () => {
        for (const part of ['/phoneServices.js', '/react-native-maps/', '/expo-location/', '/expo-secure-store/']) {
            assert.ok(
                sources.some((source) => source.includes(part)),
                part,
            );
        }
    });

    test(`the ${platform} bundle holds nothing from dev/ or the bridge`, () => {
        assert.deepEqual(
            sources.filter((source) =>
                /^\/?(dev|test|bench|bridge)\/|node_modules\/(leaflet|@matter|mqtt|onvif)\//.test(source),
            ),
            [],
        );
        assert.equal(/demo-maigadi|8030000001|workbench/.exec(readFileSync(path, 'utf8'))?.[0], undefined);
    });
}
