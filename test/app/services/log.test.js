import { logIfBug } from '../../../services/log.js';
import { provide } from '../../../services/platform.js';

test('a call that is often refused logs a programming error, but no refusal and no lost connection', () => {
    const logger = { error: jest.fn() };
    provide({ logger });
    const slip = new TypeError('location.start is not a function');

    for (const error of [new Error('Not authorized'), new TypeError('Network request failed'), null, slip]) {
        logIfBug(error, 'starting location');
    }

    expect(logger.error.mock.calls).toEqual([[slip, 'starting location']]);
});
