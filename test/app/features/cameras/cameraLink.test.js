import { pass, takes } from './fakeTimers.js';
import { forgetLinks, linkTo } from '../../../../features/cameras/services/cameraLink.js';
import { TOKEN_LIFE_MS } from '../../../../functions/shared/cameras.js';
import { DAY_MS, MINUTE_MS } from '../../../../functions/shared/time.js';
import { callInBackground } from '../../../../services/server.js';

jest.mock('../../../../services/server.js', () => ({ callInBackground: jest.fn() }));
jest.useFakeTimers();

const GATE = { id: 'gate', camera: { localUrl: 'local' } };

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

function serverGives(addresses) {
    callInBackground.mockReset().mockImplementation((_action, { challenge }) => {
        const proofs = { local: proofOf(challenge, 'local'), remote: proofOf(challenge, 'remote') };
        const access = { token: 'TOKEN', proofs, expiresAt: trueTime() + TOKEN_LIFE_MS };
        return takes(500, { localUrl: 'local', remoteUrl: 'remote', ...access, ...addresses });
    });
}

/** Where the link leads after `waitMs`, or why there is none, when each of the `hosts` answers in its own way. */
async function linkAmong(hosts, waitMs = 10_000) {
    globalThis.fetch = jest.fn(async (url) => {
        const [host] = url.split('/');
        return hosts[host](url.split('=')[1], host);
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
    forgetLinks();
    serverGives();
});

test('the local address comes first, and one token serves until it is nearly spent', async () => {
    const atHome = { local: answers(900) };
    expect(await linkAmong(atHome)).toBe('local/v1/TOKEN');
    expect(fetch).toHaveBeenCalledTimes(1);
    await pass(8 * MINUTE_MS);
    await linkAmong(atHome);
    expect(callInBackground).toHaveBeenCalledTimes(1);
    await pass(MINUTE_MS);
    await linkAmong(atHome);
    expect(callInBackground).toHaveBeenCalledTimes(2);
});

test('the camera and the server are asked at the same time', async () => {
    expect(await linkAmong({ local: answers(500) }, 500)).toBe('local/v1/TOKEN');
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

test('away from home, a camera with no remote address says why it is out of reach', async () => {
    serverGives({ remoteUrl: null });
    const local = () => ({ ok: true, text: async () => '<html>Sign in to this Wi-Fi</html>' });
    expect(await linkAmong({ local })).toContain('only on its own Wi-Fi');
});

test('a silent local address gives way, and a slow one is still used when it is the only one', async () => {
    expect(await linkAmong({ local: answers(MINUTE_MS), remote: answers(300) }, 1300)).toBe('remote/v1/TOKEN');
    forgetLinks();
    expect(await linkAmong({ local: answers(3000), remote: () => ({ ok: false }) })).toBe('local/v1/TOKEN');
});
