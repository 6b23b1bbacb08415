import { pass, takes } from './fakeTimers.js';
import { startTalk } from '../../../../features/cameras/services/talk.js';

jest.useFakeTimers();

function talkThrough(talk) {
    const microphone = { close: jest.fn(), allow: async () => true };
    microphone.open = (_rate, onSound) => {
        microphone.say = (...samples) => onSound({ bytes: new Uint8Array(Int16Array.from(samples).buffer), rate: 2 });
        return takes(100, microphone.close);
    };
    const [onHeard, onError] = [jest.fn(), jest.fn()];
    return { microphone, onHeard, onError, end: startTalk({ camera: { talk }, microphone, onHeard, onError }) };
}

test('a slow link is sent the last two seconds, in order, and nothing from after the release', async () => {
    const heard = [];
    const { microphone, end } = talkThrough(({ bytes }) => takes(1000, heard.push(...new Int16Array(bytes.buffer))));
    await pass(100);
    for (let sample = 1; sample <= 8; sample++) microphone.say(sample);
    end();
    microphone.say(9);
    await pass(60_000);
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
    await pass(60_000);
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
