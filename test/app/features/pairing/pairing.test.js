import fc from 'fast-check';

import { createPairing, STEP_LIMITS_MS } from '../../../../features/pairing/services/createPairing.js';
import { wifiClaimSchema } from '../../../../features/pairing/utils/schemas.js';
import { Problem } from '../../../../utils/problemWords.js';
import { check } from '../../../support/properties.js';

const target = { transport: 'ble', name: 'Maigadi-Lock-1A2B' };
const REQUEST = {
    target,
    pairingCode: 'ABCDEFGH2345',
    ssid: 'Shop MiFi ',
    password: ' hush ',
    name: 'Door',
    place: '',
};
const never = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server gives each list's answers in turn, and then repeats the last. */
function rig({ lookUps = [{}], claims = [{ deviceId: 'door' }], ...radio }) {
    const session = { connect: jest.fn(), sendNetwork: jest.fn(), close: jest.fn(), ...radio };
    const call = jest.fn(async (action) => {
        const answers = action === 'devices.claim' ? claims : lookUps;
        const answer = answers.length > 1 ? answers.shift() : answers[0];
        if (answer instanceof Problem) throw answer;
        return { time: Date.now(), ...answer };
    });
    const pair = createPairing({ provisioning: { prepare() {}, open: () => session }, call });

    async function outcome(fields) {
        const result = pair({ ...REQUEST, ...fields }, () => {}).catch((error) => error.reason);
        await jest.runAllTimersAsync();
        return result;
    }
    return { session, call, outcome };
}

test.each([
    ['searching', { connect: never }, 'nothingFound'],
    ['connecting', { sendNetwork: never }, 'joinFailed'],
    ['registering', {}, 'noInternet'],
    ['registering', { lookUps: [{}, new Problem('offline')] }, 'offline'],
])('%s gives up at its limit, and lets go of the device', async (step, world, reason) => {
    const { outcome, session } = rig(world);
    const startedAt = Date.now();
    expect(await outcome()).toBe(reason);
    expect(Date.now() - startedAt).toBe(STEP_LIMITS_MS[step]);
    expect(session.close).toHaveBeenCalledTimes(1);
});

test('a retry after a lost answer does not look for a device that has left set-up', async () => {
    const { outcome, session, call } = rig({
        lookUps: [{}, new Problem('offline'), { waiting: true }, { heard: true }],
        claims: [new Problem('noAnswer'), { deviceId: 'door' }],
    });
    expect([await outcome(), await outcome()]).toEqual(['noAnswer', 'door']);
    expect(session.sendNetwork.mock.calls).toEqual([[{ ssid: 'Shop MiFi ', password: ' hush ' }]]);
    expect(JSON.stringify(call.mock.calls)).not.toMatch(/hush|MiFi/);
});

test('moving a device refuses the code of another one', async () => {
    const { outcome, session } = rig({ lookUps: [{ deviceId: 'gate' }] });
    expect(await outcome({ deviceId: 'door' })).toBe('wrongCode');
    expect(session.connect).not.toHaveBeenCalled();
});

test('a network’s name and password pass through the form unchanged', () => {
    check(
        fc.property(fc.string({ maxLength: 28 }), fc.constantFrom(' ', '\t', 'ọ'), (text, edge) => {
            const network = { ssid: text + edge, password: edge + text };
            expect(wifiClaimSchema.parse({ ...REQUEST, ...network })).toMatchObject(network);
        }),
    );
});
