import fc from 'fast-check';

import { FIRST_TRY, judgeStream } from '../../../../features/cameras/utils/streamRules.js';
import { check } from '../../../support/properties.js';

const seconds = (count, type, offline) => Array(count).fill({ type, spanMs: 1000, offline });
const still = (count) => seconds(count, 'stoodStill');
const replaying = (count) => seconds(count, 'moved');
const filming = (count) => [{ type: 'newSegment' }, ...replaying(count)];
const [ERROR, RETRY, FRAME] = ['error', 'retry', 'firstFrame'].map((type) => ({ type }));
const after = (...events) => events.flat().reduce(judgeStream, FIRST_TRY);

test('no first frame in 15 s, or no progress for 10 s, is a failed try', () => {
    expect(after(still(14)).phase).toBe('connecting');
    expect(after(still(15))).toMatchObject({ phase: 'failed', failures: 1 });
    expect(after(filming(1), still(9)).phase).toBe('buffering');
    expect(after(filming(1), still(10))).toMatchObject({ phase: 'failed', failures: 1 });
    expect(after(still(14), FRAME, still(9)).phase).toBe('buffering');
});

test('the third failure in a row is "Camera offline", and success resets the count', () => {
    const twice = [ERROR, RETRY, ERROR, RETRY];
    expect(after(twice, still(15)).phase).toBe('cameraOffline');
    expect(after(twice, filming(1), ERROR)).toMatchObject({ phase: 'failed', failures: 1 });
    expect(after(ERROR, ERROR, still(30)).failures).toBe(1);
});

test('a hung camera’s last seconds are not live, and no success, however many it offers', () => {
    const hung = [...replaying(30), ...still(10), RETRY];
    expect(after(replaying(30)).phase).toBe('checking');
    expect(after(replaying(30), still(2)).phase).toBe('buffering');
    expect(after(filming(20), hung, replaying(4)).phase).toBe('checking');
    expect(after(filming(20), { type: 'renew' }, replaying(4)).phase).toBe('checking');
    expect(after(hung, hung, replaying(30), still(10)).phase).toBe('cameraOffline');
    expect(after(hung, hung, filming(1))).toMatchObject({ phase: 'live', failures: 0 });
});

test('an offline phone does not blame the camera', () => {
    const stream = after(ERROR, RETRY, ERROR, RETRY, seconds(15, 'stoodStill', true));
    expect(stream).toMatchObject({ phase: 'noConnection', failures: 0 });
});

test('whatever happens, LIVE means that the picture moved in the last two seconds, after new video in this try', () => {
    const types = ['moved', 'stoodStill', 'stoodStill', 'firstFrame', 'newSegment', 'error', 'retry', 'renew'];
    check(
        fc.property(fc.array(fc.constantFrom(...types), { maxLength: 80, size: 'max' }), (history) => {
            let stream = FIRST_TRY;
            let stillSec = Infinity;
            let provenAttempt = null;
            for (const type of history) {
                stream = judgeStream(stream, { type, spanMs: 1000 });
                stillSec = { moved: 0, stoodStill: stillSec + 1, error: Infinity }[type] ?? stillSec;
                if (type === 'newSegment') provenAttempt = stream.attempt;
                if (stream.phase === 'live') expect([stillSec < 2, provenAttempt]).toEqual([true, stream.attempt]);
            }
        }),
    );
});
