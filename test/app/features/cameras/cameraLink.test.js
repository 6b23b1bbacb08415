import { createHmac } from 'node:crypto';

import { pass, takes } from './fakeTimers.js';
import { holderOf, proofsOf } from '../../../../bridge/protocol/camera/tokens.js';
import { forgetLinks, isStillLocal, linkTo } from '../../../../features/cameras/services/cameraLink.js';
import { keepPass } from '../../../../features/cameras/services/passes.js';
import { TOKEN_LIFE_MS } from '../../../../functions/shared/cameras.js';
import { DAY_MS, MINUTE_MS } from '../../../../functions/shared/time.js';
import { provide } from '../../../../services/platform.js';
import { callInBackground } from '../../../../services/server.js';

jest.mock('../../../../services/server.js', () => ({ callInBackground: jest.fn() }));
jest.useFakeTimers();

const GATE = { id: 'gate', camera: { localUrl: 'local' } };

const NO_RELAY = { reason: 'relayOff', message: 'Watching when you are out is turned off.' };
const PASS_ID = `phone-${Date.UTC(2100, 0)}`;
const PASS = { id: PASS_ID, secret: createHmac('sha256', 'KEY').update(`pass:${PASS_ID}`).digest('hex') };

// The phone's clock is a day slow throughout.
const trueTime = () => Date.now() + DAY_MS;

const proofOf = (challenge, host) => `signed ${host === 'remote' ? 'remote' : 'local'}:${challenge}`;

const answers =
    (afterMs, prove = proofOf) =>
    (challenge, host) =>
        takes(afterMs, {
            ok: true,
            text: async () => JSON.stringify({ proof: prove(challenge, host), time: trueTime() }),
        });

/** A camera with the key from which `PASS` was made, and whose clock a power cut has set back to 1970. */
const takesPasses = (afterMs) => (challenge) =>
    takes(afterMs, {
        ok: true,
        text: async () =>
            JSON.stringify({ ...proofsOf('KEY', { address: 'local', challenge, pass: PASS_ID }), time: 9000 }),
    });

function serverGives(addresses) {
    callInBackground.mockReset().mockImplementation((_action, { challenge }) => {
        const proofs = { local: proofOf(challenge, 'local'), remote: proofOf(challenge, 'remote') };
        const access = {
            token: 'TOKEN',
            watchToken: 'WATCH',
            pass: PASS,
            noRelay: NO_RELAY,
            proofs,
            expiresAt: trueTime() + TOKEN_LIFE_MS,
        };
        return takes(500, { localUrl: 'local', remoteUrl: 'remote', ...access, ...addresses });
    });
}

/** Where the link leads after `waitMs`, or why there is none, when each of the `hosts` answers in its own way. */
async function linkAmong(hosts, waitMs = 10_000) {
    globalThis.fetch = jest.fn(async (url) => {
        const [host] = url.split('/');
        return hosts[host](/challenge=([\w-]+)/.exec(url)[1], host);
    });
    let outcome = 'waiting';
    linkTo(GATE).then(
        ({ base }) => (outcome = base),
        ({ message }) => (outcome = message),
    );
    await pass(waitMs);
    return outcome;
}

beforeEach(() => {
    const keychain = new Map();
    const secureStore = {
        get: async (key) => keychain.get(key) ?? null,
        set: async (key, value) => keychain.set(key, value),
    };
    provide({ secureStore, backend: { functionsUrl: 'server' } });
    forgetLinks();
    serverGives();
});

test('the local address comes first, and once the phone has a pass the server is not asked', async () => {
    expect(await linkAmong({ local: answers(550), remote: answers(5) })).toBe('local/v1/TOKEN');
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(await linkAmong({ local: takesPasses(20) })).toContain(`local/v1/${PASS_ID}.`);
    expect(callInBackground).toHaveBeenCalledTimes(1);
});

test.each([
    ['fails', () => Promise.reject(new Error('No connection'))],
    ['hangs', () => new Promise(() => {})],
])('when the server %s, a pass opens a slow camera whose clock is wrong', async (_what, call) => {
    await keepPass(GATE.id, PASS);
    callInBackground.mockImplementation(call);
    const token = (await linkAmong({ local: takesPasses(2000) }, 2000)).replace('local/v1/', '');
    expect(holderOf('KEY', token, { address: 'local', now: 9000 })).toBe('phone');
    expect(token + JSON.stringify(fetch.mock.calls)).not.toContain(PASS.secret);
});

test('after a hop that the phone was not told of, a stranger at the same address fails the next proof', async () => {
    serverGives({ remoteUrl: null, noRelay: null });
    await keepPass(GATE.id, PASS);
    await linkAmong({ local: takesPasses(5) });
    expect((await Promise.all([isStillLocal(GATE), pass(10)]))[0]).toBe(true);
    expect(await linkAmong({ local: answers(5, () => 'a guess') })).toBe('server/device/v1/watch/WATCH');
    expect((await Promise.all([isStillLocal(GATE), pass(1000)]))[0]).toBe(false);
});

test('the relay starts while the local address is silent, and gives way if the camera answers after all', async () => {
    serverGives({ remoteUrl: null, noRelay: null });
    expect(await linkAmong({ local: answers(3000) }, 700)).toBe('server/device/v1/watch/WATCH');
    await pass(2400);
    expect(await linkTo(GATE)).toMatchObject({ route: 'local' });
});

test('the camera and the server are asked at the same time', async () => {
    expect(await linkAmong({ local: answers(500) }, 650)).toBe('local/v1/TOKEN');
});

test('a camera that the router has given a new address is found there', async () => {
    serverGives({ localUrl: 'moved' });
    expect(await linkAmong({ moved: answers(5), remote: answers(5) })).toBe('moved/v1/TOKEN');
});

test('a stranger at the local address is never sent the token, even with a proof that it overheard', async () => {
    let overheard;
    await linkAmong({ local: answers(5, (challenge) => (overheard = proofOf(challenge, 'local'))) });
    forgetLinks();
    expect(await linkAmong({ local: answers(5, () => overheard), remote: answers(300) })).toBe('remote/v1/TOKEN');
    expect(JSON.stringify(fetch.mock.calls)).not.toContain('TOKEN');
});

test('a stranger gains nothing by passing the challenge on to the remote address', async () => {
    const relay = answers(5, (challenge) => proofOf(challenge, 'remote'));
    expect(await linkAmong({ local: relay, remote: answers(300) })).toBe('remote/v1/TOKEN');
});

test('away from home, a camera with no remote address and no relay says why it is out of reach', async () => {
    serverGives({ remoteUrl: null });
    const local = () => ({ ok: true, text: async () => '<html>Sign in to this Wi-Fi</html>' });
    expect(await linkAmong({ local })).toBe(NO_RELAY.message);
});

test('a silent local address gives way, and a slow one is still used when it is the only one', async () => {
    expect(await linkAmong({ local: answers(MINUTE_MS), remote: answers(300) }, 1300)).toBe('remote/v1/TOKEN');
    forgetLinks();
    expect(await linkAmong({ local: answers(3000), remote: () => ({ ok: false }) })).toBe('local/v1/TOKEN');
});
