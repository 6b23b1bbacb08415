import fc from 'fast-check';

import { FIRST_TRY, judgeStream } from '../../../../features/cameras/utils/streamRules.js';
import { check } from '../../../support/properties.js';

const seconds = (count, type, offline) => Array(count).fill({ type, spanMs: 1000, offline });
const still = (count) => seconds(count, 'stoodStill');
const moving = (count) => seconds(count, 'moved');
const [ERROR, RETRY, FRAME] = ['error', 'retry', 'firstFrame'].map((type) => ({ type }));
const after = (...events) => events.flat().reduce(judgeStream, FIRST_TRY);

test('no first frame in 15 s, or no progress for 10 s, is a failed try', () => {
    expect(after(still(14)).phase).toBe('connecting');
    expect(after(still(15))).toMatchObject({ phase: 'failed', failures: 1 });
    expect(after(moving(1), still(9)).phase).toBe('buffering');
    expect(after(moving(1), still(10))).toMatchObject({ phase: 'failed', failures: 1 });
    expect(after(still(14), FRAME, still(9)).phase).toBe('buffering');
});

test('the third failure in a row is "Camera offline", and success resets the count', () => {
    const twice = [ERROR, RETRY, ERROR, RETRY];
    expect(after(twice, still(15)).phase).toBe('cameraOffline');
    expect(after(twice, moving(1), ERROR)).toMatchObject({ phase: 'failed', failures: 1 });
    expect(after(ERROR, ERROR, still(30)).failures).toBe(1);
});

test('the same last seconds played again are no success', () => {
    const frozen = [...moving(20), ...still(10), RETRY];
    expect(after(frozen, moving(4)).phase).toBe('buffering');
    expect(after(frozen, moving(4), still(10), RETRY, moving(4), still(10)).phase).toBe('cameraOffline');
    expect(after(moving(20), still(5), { type: 'renew' }, moving(4)).phase).toBe('buffering');
    expect(after(frozen, moving(5))).toMatchObject({ phase: 'live', failures: 0 });
});

test('an offline phone does not blame the camera', () => {
    const stream = after(ERROR, RETRY, ERROR, RETRY, seconds(15, 'stoodStill', true));
    expect(stream).toMatchObject({ phase: 'noConnection', failures: 0 });
});

test('whatever happens, LIVE means that the picture moved in the last two seconds', () => {
    const types = fc.constantFrom('moved', 'stoodStill', 'stoodStill', 'firstFrame', 'error', 'retry', 'renew');
    check(
        fc.property(fc.array(types, { maxLength: 80, size: 'max' }), (history) => {
            let stream = FIRST_TRY;
            let stillSec = Infinity;
            for (const type of history) {
                stream = judgeStream(stream, { type, spanMs: 1000 });
                stillSec = { moved: 0, stoodStill: stillSec + 1, error: Infinity }[type] ?? stillSec;
                if (stream.phase === 'live') expect(stillSec).toBeLessThan(2);
            }
        }),
    );
});
