import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, test } from 'node:test';

import { EXPO } from '../../dev/launcher/app.js';
import { LOOPBACK_ENV } from '../../dev/launcher/environment.js';

// On a copy, because a prebuild also rewrites package.json.
const cwd = mkdtempSync(join(tmpdir(), 'maigadi-android-'));
after(() => rmSync(cwd, { recursive: true }));

for (const path of ['package.json', 'app.config.js', 'assets', 'plugins']) {
    cpSync(path, join(cwd, path), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'));
const env = { ...process.env, ...LOOPBACK_ENV };
execFileSync(EXPO, ['prebuild', '--platform', 'android', '--no-install'], { cwd, env });

const generated = (path) => readFileSync(join(cwd, 'android/app', path));

test('Hermes keeps its default flags, so a crash names its functions', () => {
    assert.doesNotMatch(String(generated('build.gradle')), /^ *hermesFlags/m);
});

test('the alarm channel’s sound is in the app', () => {
    assert.ok(generated('src/main/res/raw/alarm.wav').equals(readFileSync('assets/sounds/alarm.wav')));
});

test('the SOS service, widget and shortcut each find the resources that they name', () => {
    assert.match(String(generated('src/main/res/xml/widgetprovider_sos.xml')), /@drawable\/sos_preview/);
    for (const path of [
        'res/drawable-xhdpi/notification_icon.png',
        'res/drawable/sos_preview.png',
        'res/mipmap-anydpi-v26/sos_shortcut.xml',
        'assets/fonts/SpaceGrotesk_700Bold.ttf',
        'java/ng/maigadi/app/widget/Sos.java',
    ]) {
        assert.ok(generated(`src/main/${path}`).length > 0, path);
    }
});
