import { pass, takes } from './fakeTimers.js';
import { createSteering } from '../../../../features/cameras/services/steering.js';

jest.useFakeTimers();

test('on a slow link every tapped arrow arrives in order, and the stop comes last', async () => {
    const arrived = [];
    const send = (command) => takes(700).then(() => arrived.push(command));
    const steering = createSteering({ move: send, stop: () => send('stop') });
    for (const direction of ['left', 'up', 'right']) {
        steering.hold(direction);
        steering.release();
        steering.nudge(direction);
    }
    await pass(60_000);
    expect(arrived).toEqual(['left', 'up', 'right', 'stop']);
});
