import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { crc32 } from 'node:zlib';

import fc from 'fast-check';

import { reportSchema } from '../../../functions/features/devices/report.js';
import { MAX_BODY_BYTES } from '../../../functions/services/http.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { ACTION_EXAMPLES, cannedTraccar, fullReport, furnishHome } from '../../support/badInput/examples.js';
import { createProbe } from '../../support/badInput/probe.js';
import { fieldsOf, nestedJson, oddText, spoiled, withBrokenText } from '../../support/badInput/values.js';
import { newNumber } from '../../support/numbers.js';
import { forwarded, osmandFields, osmandJson } from '../../support/ownHardware.js';
import { check } from '../../support/properties.js';
import { newKey, sosIdentity } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const RUNS_TIMES = Number(process.env.MAIGADI_RUNS_TIMES ?? 1);

const world = await startTestServer({ outbound: cannedTraccar });
after(world.stop);

const [home, neighbours] = await Promise.all([furnishHome(world), furnishHome(world)]);
const { send, undoing } = createProbe(world);
const { actions, sosActions, deviceRoutes } = world.server;
const { devices, now, owner } = home;

const post = (address, body, token) => send(address, { body: JSON.stringify(body), token });
const call = (name, data = null) => post(name, { data }, owner.idToken);
const act = (action, input) => call(action in sosActions ? 'sos' : 'owner', { action, id: newKey(), input });

/** `valid` must be carried out, or its spoiled forms would be refused for some other cause and prove nothing. */
async function trySpoiling(valid, attempt, numRuns, cases = spoiled(valid)) {
    assert.equal((await attempt(valid)).reason, undefined);
    for (const input of withBrokenText(valid)) await attempt(input);
    const property = fc.asyncProperty(cases, async (input) => void (await attempt(input)));
    // A seed for each shape, so that a few runs of each do not all meet the same rubbish.
    const seed = crc32(String(fieldsOf(valid).map(({ keys }) => keys)));
    await check(property, { seed, numRuns: numRuns * RUNS_TIMES, endOnFailure: true });
}

describe('each action', () => {
    for (const name of Object.keys({ ...actions, ...sosActions })) {
        test(`${name} survives a spoiled field, and finds nothing by another owner’s id`, () =>
            undoing(async () => {
                assert.ok(ACTION_EXAMPLES[name], 'Give this action an example in support/badInput/examples.js.');
                const [mine, theirs] = [await ACTION_EXAMPLES[name](home), await ACTION_EXAMPLES[name](neighbours)];
                await trySpoiling(mine, (input) => act(name, input), 2 + 3 * Object.keys(mine).length);

                const isOwnId = (field) => /^id$|Id$/.test(field) && mine[field] !== theirs[field];
                for (const field of Object.keys(mine).filter(isOwnId)) {
                    const { status, paths } = await act(name, { ...mine, [field]: theirs[field] });
                    assert.ok(!paths.join().includes(neighbours.owner.uid), `${field} reached their data`);
                    // A plain `id` may name something new, which is then the caller's own.
                    if (field !== 'id') assert.equal(status, 404, field);
                }
            }));
    }
});

test('a spoiled call, or a name that every object has, runs no action', async () => {
    for (const [name, action] of [
        ['owner', 'account.setEndsByPinOnly'],
        ['sos', 'sos.confirmPin'],
    ]) {
        const valid = { action, id: newKey(), sentAt: now, input: ACTION_EXAMPLES[action]() };
        await trySpoiling(valid, (data) => call(name, data), 20);
        for (const inherited of ['__proto__', 'constructor']) {
            assert.equal((await call(name, { ...valid, action: inherited })).reason, 'unknownAction');
        }
    }
});

test('signing in survives a spoiled field', async () => {
    const phone = newNumber();
    await trySpoiling({ phone }, (data) => call('requestCode', data), 30);
    await world.call('requestCode', { phone });
    const code = world.sms.to(phone).at(-1).body.slice(0, 6);
    await trySpoiling({ phone, code }, (data) => call('verifyCode', data), 30);
});

const [fix] = fullReport(now).positions;
const hello = {
    pairingCode: 'Y3DY-87J2-79NX',
    kind: 'lock',
    model: 'MG-L1',
    capabilities: ['battery'],
    heartbeatSec: 60,
};
const DEVICE_REQUESTS = [
    { name: 'hello', address: 'device/v1/hello', token: newKey(), json: hello },
    ...Object.keys(DEVICE_KINDS).map((kind) => ({
        ...{ name: `a ${kind}’s sync`, address: 'device/v1/sync' },
        ...{ token: devices[kind].secret, json: reportSchema(world.server, kind).parse(fullReport(now)) },
    })),
    { name: 'OsmAnd as JSON', address: devices.sparePhone.address, json: osmandJson(fix) },
    { name: 'OsmAnd as a query', address: devices.sparePhone.address, query: osmandFields(fix) },
    { name: 'an alarm’s hook', address: `${devices.gasAlarm.address}/alarm`, query: { battery: 80 } },
    {
        ...{ name: 'Traccar’s forwarding', address: devices.wiredTracker.address },
        json: forwarded(fix, { attributes: { ignition: true, blocked: false, alarm: 'sos', result: 'S20,DONE' } }),
    },
];

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const asQuery = (fields) => new URLSearchParams(Object.entries(fields).map(([key, value]) => [key, asText(value)]));

describe('each device route', () => {
    test('has a request here', () => {
        const paths = DEVICE_REQUESTS.map(({ address }) => address.replace(/^.*?device/, ''));
        for (const route of deviceRoutes)
            assert.ok(
                paths.some((path) => route.path.test(path)),
                String(route.path),
            );
    });

    for (const { name, address, token, json, query } of DEVICE_REQUESTS) {
        test(`${name} survives a spoiled field`, () => {
            const attempt = (input) =>
                json ? post(address, input, token) : send(`${address}?${asQuery(input)}`, { method: 'GET' });
            // The host's own parser refuses a body that is no object or list.
            const cases = spoiled(json ?? query).filter((input) => input && typeof input === 'object');
            return trySpoiling(json ?? query, attempt, 12, cases);
        });
    }

    test('refuses a secret that is unknown, or meant for another route', async () => {
        const [, secret] = /(\w+)$/.exec(devices.sparePhone.address);
        for (const token of [secret, newKey(), owner.idToken, 'short', undefined]) {
            assert.equal((await post('device/v1/sync', fullReport(now), token)).status, 401);
        }
        assert.equal((await post(`device/traccar/${secret}`, {})).status, 401);
    });
});

test('a huge or deeply nested body is refused before anything is read', async () => {
    const callables = ['requestCode', 'verifyCode', 'owner', 'sos'].map((address) => ({
        address,
        token: owner.idToken,
    }));
    const bodies = { tooLarge: JSON.stringify('x'.repeat(MAX_BODY_BYTES)), tooDeep: nestedJson(50000) };
    for (const { address, token } of [...callables, ...DEVICE_REQUESTS]) {
        for (const [expected, data] of Object.entries(bodies)) {
            const { reason, paths } = await send(address, { token, body: `{"data":${data}}` });
            assert.deepEqual({ address, reason, paths }, { address, reason: expected, paths: [] });
        }
    }
});

describe('the SOS page', () => {
    async function open(path, options) {
        const response = await fetch(`${world.url}/s/${path}`, options);
        assert.doesNotMatch(await response.text(), /<script|NaN|undefined|Infinity/);
        return response.status;
    }

    test('is drawn from any report that was accepted', () => {
        const valid = ACTION_EXAMPLES['sos.report'](home);
        const attempt = (input) =>
            undoing(async () => {
                const answer = await owner.sos('sos.report', input).catch((refusal) => refusal);
                for (const view of ['', '?view=trail']) {
                    assert.equal(await open(valid.shareToken + view), answer.reason ? 404 : 200);
                }
                return answer;
            });
        return trySpoiling(valid, attempt, 12);
    });

    test('ignores an odd query or method, and finds nothing at an odd address', () =>
        undoing(async () => {
            const session = sosIdentity(now);
            await owner.sos('sos.report', { ...session, status: 'active' });
            const property = fc.asyncProperty(
                oddText,
                fc.constantFrom('GET', 'POST', 'DELETE'),
                async (text, method) => {
                    assert.equal(await open(`${session.shareToken}?view[${text}]=${text}`, { method }), 200);
                    assert.equal(await open(`x${text.replaceAll('/', '%2F')}`, { method }), 404);
                },
            );
            await check(property, { numRuns: 12 * RUNS_TIMES });
        }));
});

test('with every limit on rate used up, an SOS and an alarm still go out', async () => {
    const { store } = world.server;
    const usedUp = (record) =>
        record.path.startsWith('rateLimits/') ? { ...record, data: { count: Infinity, expiresAt: now + 1 } } : record;
    world.server.store = { ...store, read: async (paths) => (await store.read(paths)).map(usedUp) };
    await assert.rejects(owner.call('contacts.drill'), { reason: 'tooMany' });
    const guess = () => owner.sos('sos.confirmPin', { pin: '0000' }).catch(({ reason }) => reason);
    while ((await guess()) === 'wrongPin');
    assert.equal(await guess(), 'pinLocked');

    const alarmCount = () => world.push.to(owner.phone).filter(({ urgent }) => urgent).length;
    const alarms = [
        () => devices.gasDetector.sync({ state: { status: 'alarm' } }),
        () => fetch(`${devices.smokeAlarm.address}/alarm`),
    ];
    for (const raise of alarms) {
        const before = alarmCount();
        await raise();
        assert.equal(alarmCount(), before + 1);
    }
    for (let round = 0; round < 5; round++) {
        const session = sosIdentity(now);
        await owner.sos('sos.report', { ...session, status: 'active' });
        assert.ok(world.sms.to(home.contact.phone).at(-1).body.endsWith(session.shareToken));
    }
});
