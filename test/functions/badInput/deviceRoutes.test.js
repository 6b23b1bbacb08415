import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { operatorToken } from '../../../functions/features/deployment/index.js';
import { reportSchema } from '../../../functions/features/devices/readReport.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { fullReport, furnishHome } from '../../support/badInput/examples.js';
import { createProbe } from '../../support/badInput/probe.js';
import { trySpoiling } from '../../support/badInput/spoiling.js';
import { spoiled } from '../../support/badInput/values.js';
import { forwarded, osmandFields, osmandJson } from '../../support/ownHardware.js';
import { newKey } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const { devices, now, owner } = await furnishHome(world);
const { send, post, refusesOversized } = createProbe(world);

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
    {
        ...{ name: 'a bridge’s sync for its home', address: 'device/v1/bridge/sync' },
        ...{ token: devices.bridge.secret, json: reportSchema(world.server, 'bridge').parse(fullReport(now)) },
    },
    {
        name: 'a camera’s wait for asks',
        address: 'device/v1/relay/asks',
        token: devices.camera.secret,
        json: { after: 0 },
    },
    // These take bytes or a phone's token. `cameras/relay.test.js` spoils them while a relay is open.
    ...['relay/live/main', 'relay/answers/1', 'stills/an-event', 'watch/a-token/stop'].map((path) => ({
        ...{ name: `JSON sent to ${path}`, address: `device/v1/${path}` },
        ...{ token: devices.camera.secret, json: {}, isRefused: true },
    })),
    { name: 'the operator’s check', address: 'device/check/job', token: operatorToken(), json: { key: newKey() } },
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
        for (const route of world.server.deviceRoutes) {
            const isTried = paths.some((path) => route.path.test(path));
            assert.ok(isTried, String(route.path));
        }
    });

    for (const { name, address, token, json, query, isRefused } of DEVICE_REQUESTS) {
        if (isRefused) {
            test(`${name} is refused`, async () => assert.ok((await post(address, json, token)).reason));
            continue;
        }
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

test('a huge or deeply nested request is refused before anything is read', async () => {
    for (const { address, token } of DEVICE_REQUESTS) await refusesOversized(address, token);
});
