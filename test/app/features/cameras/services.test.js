import { forgetLinks, linkTo } from '../../../../features/cameras/services/cameraLink.js';
import { createSteering } from '../../../../features/cameras/services/steering.js';
import { startTalk } from '../../../../features/cameras/services/talk.js';
import { TOKEN_LIFE_MS } from '../../../../functions/shared/cameras.js';
import { DAY_MS, MINUTE_MS } from '../../../../functions/shared/time.js';
import { callInBackground } from '../../../../services/server.js';

jest.mock('../../../../services/server.js', () => ({ callInBackground: jest.fn() }));
jest.useFakeTimers();

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const takes = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

describe('finding the camera', () => {
    // The phone's clock is a day slow throughout.
    const trueTime = () => Date.now() + DAY_MS;
    const answer = (afterMs, proof = 'right') =>
        takes(afterMs, { ok: true, text: async () => JSON.stringify({ proof, time: trueTime() }) });

    async function baseWhen({ local, remote }) {
        globalThis.fetch = jest.fn((url) => (url.startsWith('local') ? local() : remote()));
        const link = linkTo('gate');
        await pass(10_000);
        return (await link).base;
    }

    beforeEach(() => {
        forgetLinks();
        const access = { localUrl: 'local', remoteUrl: 'remote', token: 'TOKEN', proof: 'right' };
        callInBackground
            .mockReset()
            .mockImplementation(async () => ({ ...access, expiresAt: trueTime() + TOKEN_LIFE_MS }));
    });

    test('the local address comes first, and one token serves until it is nearly spent', async () => {
        const atHome = { local: () => answer(500) };
        expect(await baseWhen(atHome)).toBe('local/v1/TOKEN');
        expect(fetch).toHaveBeenCalledTimes(1);
        await pass(8 * MINUTE_MS);
        await baseWhen(atHome);
        expect(callInBackground).toHaveBeenCalledTimes(1);
        await pass(MINUTE_MS);
        await baseWhen(atHome);
        expect(callInBackground).toHaveBeenCalledTimes(2);
    });

    test('a stranger at the local address is never sent the token', async () => {
        expect(await baseWhen({ local: () => answer(5, 'wrong'), remote: () => answer(300) })).toBe('remote/v1/TOKEN');
        expect(JSON.stringify(fetch.mock.calls)).not.toContain('TOKEN');
    });

    test('away from home, a camera with no remote address says why it is out of reach', async () => {
        callInBackground.mockResolvedValue({ localUrl: 'local', remoteUrl: null, proof: 'right' });
        globalThis.fetch = async () => ({ ok: true, text: async () => '<html>Sign in to this Wi-Fi</html>' });
        await expect(linkTo('gate')).rejects.toThrow('only on its own Wi-Fi');
    });

    test('a silent local address gives way, and a slow one is still used when it is the only one', async () => {
        expect(await baseWhen({ local: () => answer(MINUTE_MS), remote: () => answer(300) })).toBe('remote/v1/TOKEN');
        forgetLinks();
        expect(await baseWhen({ local: () => answer(3000), remote: () => takes(5, { ok: false }) })).toBe(
            'local/v1/TOKEN',
        );
    });
});

test('on a slow link every tapped arrow arrives in order, and the stop comes last', async () => {
    const arrived = [];
    const send = (command) => takes(700).then(() => arrived.push(command));
    const steering = createSteering({ move: send, stop: () => send('stop') });
    for (const direction of ['left', 'up', 'right']) {
        steering.hold(direction);
        steering.release();
        steering.nudge(direction);
    }
    await pass(MINUTE_MS);
    expect(arrived).toEqual(['left', 'up', 'right', 'stop']);
});

describe('talk', () => {
    function talkThrough(talk) {
        const microphone = { close: jest.fn(), allow: async () => true };
        microphone.open = (_rate, onSound) => {
            microphone.say = (...samples) =>
                onSound({ bytes: new Uint8Array(Int16Array.from(samples).buffer), rate: 2 });
            return takes(100, microphone.close);
        };
        const [onHeard, onError] = [jest.fn(), jest.fn()];
        return { microphone, onHeard, onError, end: startTalk({ camera: { talk }, microphone, onHeard, onError }) };
    }

    test('a slow link is sent the last two seconds, in order, and nothing from after the release', async () => {
        const heard = [];
        const { microphone, end } = talkThrough(({ bytes }) =>
            takes(1000, heard.push(...new Int16Array(bytes.buffer))),
        );
        await pass(100);
        for (let sample = 1; sample <= 8; sample++) microphone.say(sample);
        end();
        microphone.say(9);
        await pass(MINUTE_MS);
        expect(heard).toEqual([1, 5, 6, 7, 8]);
    });

    test('a release while the microphone is opening still closes it', async () => {
        const { microphone, end } = talkThrough();
        await pass(50);
        end();
        await pass(50);
        expect(microphone.close).toHaveBeenCalledTimes(1);
    });

    test('a microphone that falls silent is never "heard": it is opened again, and given up if that fails', async () => {
        const { microphone, onHeard, onError } = talkThrough(async () => {});
        for (const sample of [1, 2, 3, 4]) {
            await pass(100);
            microphone.say(sample);
            await pass(1000);
        }
        expect(onHeard.mock.calls.flat()).toEqual(Array(4).fill([true, false]).flat());
        expect(onError).not.toHaveBeenCalled();
        await pass(MINUTE_MS);
        expect(onError.mock.calls).toMatchObject([[{ reason: 'microphoneBusy' }]]);
        expect(microphone.close).toHaveBeenCalledTimes(6);
    });

    test('a camera that does not take the sound ends the talk and says so', async () => {
        const { microphone, onError } = talkThrough(() => Promise.reject(new Error('gone')));
        await pass(100);
        microphone.say(1);
        await pass(1);
        expect(onError).toHaveBeenCalledWith(new Error('gone'));
        expect(microphone.close).toHaveBeenCalledTimes(1);
    });
});
