import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { Clock } from '../../../bridge/Clock.js';
import { DurableFile } from '../../../bridge/DurableFile.js';
import { log } from '../../../bridge/log.js';
import { readSettings } from '../../../bridge/settings.js';
import { recognise } from '../../../bridge/zigbee/exposes.js';
import { check } from '../../support/properties.js';

const folder = mkdtempSync(join(tmpdir(), 'maigadi-bridge-'));
after(() => rmSync(folder, { recursive: true }));

describe('a Zigbee device', () => {
    const expose = (type, name, more) => ({ type, name, property: name, access: 1, ...more });
    const flag = (name, on = true, off = !on) => expose('binary', name, { value_on: on, value_off: off });
    const rolesOf = (exposes, options) => recognise({ exposes, options }).roles;

    test('is known by what it exposes, and may be several things', () => {
        const warning = expose('composite', 'warning', { access: 2 });
        assert.deepEqual(rolesOf([flag('smoke'), flag('carbon_monoxide'), warning]), [
            'smoke',
            'carbonMonoxide',
            'siren',
        ]);
        assert.deepEqual(rolesOf([flag('gas_alarm_1'), flag('gas_alarm_2')]), ['gas']);
        assert.deepEqual(rolesOf([flag('presence')]), ['motion']);
    });

    test('is not mistaken for a sensor that uses the same word', () => {
        assert.deepEqual(rolesOf([expose('numeric', 'gas')]), []);
        assert.deepEqual(rolesOf([{ type: 'climate', features: [] }, flag('occupancy')]), []);
        assert.deepEqual(rolesOf([flag('presence')], [{ name: 'presence_timeout' }]), []);
        assert.deepEqual(
            rolesOf([flag('contact'), flag('occupancy'), expose('enum', 'action', { values: ['disarm'] })]),
            [],
        );
        assert.deepEqual(rolesOf([{ type: 'lock', features: [{ ...flag('state'), property: 'child_lock' }] }]), []);
        assert.deepEqual(rolesOf([flag('smoke'), expose('composite', 'squawk')]), []);
    });

    test('is closed when its contact is made, whichever value its definition calls on', () => {
        for (const [on, closed, open] of [
            [false, true, false],
            [true, true, false],
            ['ON', 'ON', 'OFF'],
        ]) {
            const { read } = recognise({ exposes: [flag('contact', on)] });
            assert.deepEqual([read({ contact: closed }), read({ contact: open })], [{ open: false }, { open: true }]);
            assert.deepEqual(read({ contact: null }), {});
        }
    });

    test('with two inputs stays in alarm when a message names only the calm one', () => {
        const { read } = recognise({ exposes: [flag('smoke'), expose('enum', 'smoke_state')] });
        assert.deepEqual(read({ smoke_state: 'normal' }, { smoke: true }), { smoke: true });
        assert.deepEqual(read({ smoke: false }, { smoke: true }), { smoke: false });
        assert.deepEqual(read({}, { smoke: true }), {});
    });

    test('takes guest PINs only if it is a lock whose slots can be read back', () => {
        const exposes = [{ type: 'lock', features: [flag('state')] }, expose('composite', 'pin_code', { access: 7 })];
        assert.equal(recognise({ exposes, options: [{ name: 'expose_pin' }] }).hasKeypad, true);
        assert.equal(recognise({ exposes, options: [{ name: 'voltage_precision' }] }).hasKeypad, false);
    });

    test('with a low battery is low whatever its gauge says', () => {
        const { read } = recognise({ exposes: [expose('numeric', 'battery'), flag('battery_low')] });
        assert.deepEqual(read({ battery: 100, battery_low: true }), { batteryPct: 10 });
        assert.deepEqual(read({ battery: 200, battery_low: false }), { batteryPct: 100 });
    });

    test('is in alarm only when it says so, whatever else a message holds', () => {
        const { read } = recognise({ exposes: [flag('smoke'), flag('contact', false), expose('numeric', 'battery')] });
        const message = fc.dictionary(fc.constantFrom('smoke', 'contact', 'battery', 'other'), fc.jsonValue());
        check(
            fc.property(message, fc.jsonValue(), (said, nonsense) => {
                const { smoke, batteryPct = 0 } = read(said);
                assert.equal(smoke, typeof said.smoke === 'boolean' ? said.smoke : undefined);
                assert.ok(Number.isInteger(batteryPct) && batteryPct >= 0 && batteryPct <= 100);
                assert.deepEqual(rolesOf(nonsense, nonsense), []);
            }),
        );
    });
});

describe('the log', () => {
    async function linesFor(t, ...failures) {
        const printed = t.mock.method(console, 'error', () => {}).mock;
        for (const fail of failures) await fail().catch((error) => log('testing', error));
        return printed.calls.map((call) => call.arguments[0]);
    }

    test('gives each programming error once, with its file and line', async (t) => {
        const [one, another] = [async () => null.first, async () => null.second];
        const lines = await linesFor(t, one, one, another, one);
        assert.equal(lines.length, 2);
        for (const line of lines) assert.match(line, /^Failed while testing: TypeError: .+\n.+parts\.test\.js:\d+/);
    });

    test('gives only the cause of a network failure, each time', async (t) => {
        const fail = () => Promise.reject(new TypeError('fetch failed', { cause: new Error('No route to host') }));
        assert.deepEqual(await linesFor(t, fail, fail), Array(2).fill('Failed while testing: No route to host'));
    });

    test('holds no PIN or password that Node has quoted', async (t) => {
        const lines = await linesFor(
            t,
            async () => Buffer.alloc('048213'),
            async () => JSON.parse('pin 048213'),
            async () => new Request('http://admin:sesame@127.0.0.1/'),
        );
        assert.equal(lines.length, 3);
        assert.doesNotMatch(lines.join(), /048213|sesame/);
    });
});

test('the bridge’s clock is never further out than its quickest answer took, however long others are held', () => {
    const exchange = fc.record({ outMs: fc.nat(120000), backMs: fc.nat(5000) });
    check(
        fc.property(fc.array(exchange, { minLength: 1 }), (exchanges) => {
            const startedAt = Date.UTC(2027, 0);
            let uptimeMs = 0;
            const clock = new Clock(1, () => uptimeMs);
            const early = clock.stamp();
            assert.deepEqual([clock.now(), clock.timeOf(early)], [null, null]);
            for (const { outMs, backMs } of exchanges) {
                const sentMs = uptimeMs;
                uptimeMs += outMs + backMs;
                clock.set(startedAt + sentMs + outMs, sentMs);
            }
            assert.equal(startedAt - clock.timeOf(early), Math.min(...exchanges.map(({ backMs }) => backMs)));
            assert.equal(new Clock(2).timeOf(early), null);
        }),
    );
});

test('a file whose writer is killed at any instant is whole, private, and has every save that had finished', async () => {
    const path = join(folder, 'killed.json');
    const writer = `
        import { DurableFile } from './bridge/DurableFile.js';
        const file = new DurableFile(process.argv[1]);
        for (let count = (file.data.count ?? 0) + 1; ; count++) {
            file.data = { count, filler: 'x'.repeat(500000), again: count };
            await file.save();
            console.log(count);
        }`;
    for (const afterMs of [0, 3, 7, 12, 20]) {
        const child = spawn(process.execPath, ['--input-type=module', '--eval', writer, path]);
        let printed = '';
        child.stdout.on('data', (text) => (printed += text));
        await once(child.stdout, 'data');
        await sleep(afterMs);
        child.kill('SIGKILL');
        await once(child, 'close');
        const { count, again } = new DurableFile(path).data;
        assert.ok(count === again && count >= Number(printed.trim().split('\n').at(-1)));
    }
    assert.equal(statSync(path).mode & 0o077, 0);
});

test('a damaged file stops the bridge, which would otherwise forget PINs that are on a lock', () => {
    const path = join(folder, 'damaged.json');
    writeFileSync(path, '{"digits":"048213');
    assert.throws(
        () => new DurableFile(path),
        ({ message }) => /damaged/.test(message) && !message.includes('048213'),
    );
});

test('the server’s address is taken as an installer pastes it, but never without TLS', () => {
    const addressFrom = (url) =>
        readSettings({ MAIGADI_PUBLIC_URL: url, MAIGADI_MQTT_URL: '' }, { needsServer: true }).MAIGADI_PUBLIC_URL;
    for (const pasted of [' https://example.com/ ', 'https://example.com/device/v1/']) {
        assert.equal(addressFrom(pasted), 'https://example.com');
    }
    assert.throws(() => addressFrom('http://example.com'), /must start with https/);
    assert.throws(() => addressFrom(undefined), /MAIGADI_PUBLIC_URL must be the address/);
});
