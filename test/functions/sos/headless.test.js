import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const ROOT = new URL('../../../', import.meta.url).href;

function filesLoadedBy(entry) {
    const urls = new Set([ROOT + entry]);
    for (const url of urls) {
        const imports = readFileSync(new URL(url), 'utf8').matchAll(/from '(\.[^']+)'/g);
        for (const [, path] of imports) urls.add(new URL(path, url).href);
    }
    return [...urls].map((url) => url.slice(ROOT.length));
}

test('the store, which carries an SOS on when Android restarts the app in a pocket, loads no screen', () => {
    const files = filesLoadedBy('store/index.js');
    const screens = files.filter((file) => file.endsWith('.jsx'));
    assert.ok(files.includes('features/sos/services/runner.js'));
    assert.deepEqual(screens, []);
});
