import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { exportPhoneBundles } from '../support/phoneBundles.js';

const bundles = await exportPhoneBundles(['android', 'ios'], { bytecode: false });

for (const [platform, path] of Object.entries(bundles)) {
    const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));

    test(`the ${platform} bundle holds the real phone libraries`, () => {
        for (const part of ['/phoneServices.js', '/react-native-maps/', '/expo-location/', '/expo-secure-store/']) {
            assert.ok(
                sources.some((source) => source.includes(part)),
                part,
            );
        }
    });

    test(`the ${platform} bundle holds nothing from dev/`, () => {
        assert.deepEqual(
            sources.filter((source) => /^\/?(dev|test|bench)\/|node_modules\/leaflet\//.test(source)),
            [],
        );
        assert.equal(/demo-maigadi|8030000001|workbench/.exec(readFileSync(path, 'utf8'))?.[0], undefined);
    });
}
