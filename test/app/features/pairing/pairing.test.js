import fc from 'fast-check';

import { createPairing } from '../../../../features/pairing/services/createPairing.js';
import { recentWifi, rememberWifi } from '../../../../features/pairing/services/recentWifi.js';
import { STEP_LIMITS_MS } from '../../../../features/pairing/services/setUpSession.js';
import { readLabel } from '../../../../features/pairing/utils/label.js';
import { formSchemaFor } from '../../../../features/pairing/utils/schemas.js';
import { pairingCodeSchema } from '../../../../functions/shared/devices.js';
import { provide } from '../../../../services/platform.js';
import { callOwner } from '../../../../services/server.js';
import { Problem } from '../../../../utils/problemWords.js';
import { check } from '../../../support/properties.js';

jest.mock('../../../../services/server.js');

const REQUEST = {
    kind: 'lock',
    target: { transport: 'ble', name: 'Maigadi-Lock-1A2B' },
    pairingCode: 'ABCDEFGH2345',
    ssid: 'Shop MiFi ',
    password: ' hush ',
    name: 'Door',
    place: '',
};
const WAITING = { waiting: true, kind: 'lock' };
const ANNOUNCED = { ...WAITING, announced: true };

const never = () => new Promise(() => {});
const failing = (reason) => () => Promise.reject(new Problem(reason));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server gives each list's answers in turn, and then repeats the last. */
function rig({ lookUps = [{}], claims = [{ deviceId: 'door' }], ...radio }) {
    const session = { connect: jest.fn(), sendNetwork: jest.fn(), close: jest.fn(), ...radio };
    callOwner.mockReset().mockImplementation(async (action) => {
        const answers = action === 'devices.claim' ? claims : lookUps;
        const answer = answers.length > 1 ? answers.shift() : answers[0];
        if (answer instanceof Problem) throw answer;
        return answers === claims ? answer : { time: Date.now(), ...answer };
    });
    provide({ provisioning: { prepare() {}, open: () => session } });
    const ways = createPairing();

    async function outcome(fields, way = 'add') {
        const attempt = { signal: new AbortController().signal, enter() {} };
        const result = ways[way]({ ...REQUEST, ...fields }, attempt).catch((error) => error.reason);
        await jest.runAllTimersAsync();
        return result;
    }
    return { session, outcome };
}

test.each([
    ['searching', { connect: never }, 'nothingFound'],
    ['connecting', { sendNetwork: never }, 'joinFailed'],
    ['registering', {}, 'noInternet'],
    ['registering', { lookUps: [WAITING] }, 'noInternet'],
    ['registering', { lookUps: [{}, new Problem('offline')] }, 'offline'],
])('%s gives up at its limit, and lets go of the device', async (step, world, reason) => {
    const { outcome, session } = rig(world);
    const startedAt = Date.now();
    expect(await outcome()).toBe(reason);
    expect(Date.now() - startedAt).toBe(STEP_LIMITS_MS[step]);
    expect(session.close).toHaveBeenCalledTimes(1);
});

test('a retry after a lost answer does not look for a device that has left set-up', async () => {
    const { outcome, session } = rig({
        lookUps: [{}, new Problem('offline'), ANNOUNCED, { deviceId: 'door' }],
        claims: [new Problem('noAnswer')],
    });
    expect([await outcome(), await outcome()]).toEqual(['noAnswer', { deviceId: 'door', keptItsWifi: false }]);
    expect(session.sendNetwork.mock.calls).toEqual([[{ ssid: 'Shop MiFi ', password: ' hush ' }]]);
    expect(JSON.stringify(callOwner.mock.calls)).not.toMatch(/hush|MiFi/);
});

test('a device that an earlier try put online is never added without the newer details', async () => {
    const { outcome, session } = rig({ lookUps: [ANNOUNCED], sendNetwork: failing('wrongPassword') });
    expect(await outcome()).toBe('wrongPassword');
    session.connect = failing('nothingFound');
    expect(await outcome()).toBe('nothingFound');
});

test.each([
    ['came online by itself', ANNOUNCED, { deviceId: 'door', keptItsWifi: true }],
    ['has lost the network or the power that it had', WAITING, 'nothingFound'],
    ['is somebody else’s', { owned: true }, 'ownedNotInSetUp'],
    ['is ours already', { owned: true, deviceId: 'door' }, 'oursNotInSetUp'],
])('a device that is not in set-up mode because it %s', async (_why, found, expected) => {
    const { outcome } = rig({ lookUps: [found], connect: failing('nothingFound') });
    expect(await outcome()).toEqual(expected);
});

test('moving a device refuses the code of another one, and says when the device was reset', async () => {
    const { outcome, session } = rig({ lookUps: [{ deviceId: 'gate' }, { deviceId: 'door' }, ANNOUNCED] });
    expect(await outcome({ deviceId: 'door' }, 'move')).toBe('wrongCode');
    expect(session.connect).not.toHaveBeenCalled();
    expect(await outcome({ deviceId: 'door' }, 'move')).toBe('wasReset');
});

test('a network is remembered for half an hour, and only for the account that used it', () => {
    rememberWifi('amina', REQUEST);
    expect([recentWifi('amina'), recentWifi('emeka')]).toEqual([{ ssid: 'Shop MiFi ', password: ' hush ' }, null]);
    jest.setSystemTime(Date.now() + 30 * 60_000);
    expect(recentWifi('amina')).toBeNull();
});

test('a network’s name and password pass through the form unchanged', () => {
    const schema = formSchemaFor({ isNew: true, usesWifi: true });
    check(
        fc.property(fc.string({ maxLength: 28 }), fc.constantFrom(' ', '\t', 'ọ'), (text, edge) => {
            const network = { ssid: text + edge, password: edge + text };
            expect(schema.parse({ ...REQUEST, ...network })).toMatchObject(network);
        }),
    );
});

test.each([
    [
        '{"kind":"lock","pop":"ABCDEFGH2345","name":"Maigadi-Lock-1A2B"}',
        { kind: 'lock', lockName: 'Maigadi-Lock-1A2B' },
    ],
    ['\uFEFF{"ver":"v1","name":"Maigadi-Camera","pop":"abcdefgh2345","transport":"softap"}\n', {}],
    ['{"kind":"toaster","pop":"ABCDEFGH2345"}', {}],
    ['abcd-efgh-2345\r\n', {}],
])('the label %j is read', (text, fields) => {
    expect(readLabel(text)).toEqual({ pairingCode: 'ABCD-EFGH-2345', ...fields });
});

test('any other QR code is either no label or gives a code that the server would take', () => {
    for (const text of ['https://example.com/ABCDEFGH2345', 'WIFI:S:Home;P:secret;;', '{"pop":', '']) {
        expect(readLabel(text)).toBeNull();
    }
    const labels = fc.record({ pop: fc.jsonValue(), kind: fc.jsonValue() }).map(JSON.stringify);
    check(
        fc.property(fc.oneof(fc.string(), fc.json(), fc.stringMatching(/^[\w -]{8,40}$/), labels), (text) => {
            const label = readLabel(text);
            return label === null || pairingCodeSchema.safeParse(label.pairingCode).success;
        }),
    );
});
