import fc from 'fast-check';

import { provide } from '../../../services/platform.js';
import { createSafeStorage, MAX_VALUE_BYTES, READ_LIMIT_MS, WRITE_AGAIN_MS } from '../../../services/safeStorage.js';
import { check } from '../../support/properties.js';

jest.useFakeTimers();

/** A disk that holds "saved". Each call takes the next of `fates`: a delay in ms, or "fail". */
function setUp(fates = []) {
    const disk = { value: 'saved', health: [] };
    const afterFate = (act) => async (_key, value) => {
        const fate = fates.shift() ?? 0;
        if (fate === 'fail') throw new Error('Disk error');
        await new Promise((resume) => setTimeout(resume, fate));
        return act(value);
    };
    const raw = {
        getItem: afterFate(() => disk.value),
        setItem: afterFate((value) => (disk.value = value)),
        removeItem: afterFate(() => (disk.value = null)),
    };
    return { disk, storage: createSafeStorage(raw, (working) => disk.health.push(working)) };
}

async function within(spanMs, work) {
    const [result] = await Promise.all([work, jest.advanceTimersByTimeAsync(spanMs)]);
    return result;
}

test.each([
    ['slow', [READ_LIMIT_MS - 1]],
    ['failing at first', ['fail', 'fail']],
])('a read that is %s still gives what was saved', async (_kind, fates) => {
    const { disk, storage } = setUp(fates);
    expect(await within(READ_LIMIT_MS, storage.getItem('key'))).toBe('saved');
    expect(disk.health).toEqual([]);
});

test.each([
    ['stuck', [10 * READ_LIMIT_MS]],
    ['failing', ['fail', 'fail', 'fail']],
])('a key whose read is %s is logged and never overwritten, yet a sign-out removes it', async (_kind, fates) => {
    const logger = { error: jest.fn() };
    provide({ logger });
    const { disk, storage } = setUp(fates);
    expect(await within(READ_LIMIT_MS, storage.getItem('key'))).toBeNull();
    expect(logger.error.mock.calls).toEqual([[expect.any(Error), 'reading from storage']]);
    await within(WRITE_AGAIN_MS, storage.setItem('key', 'empty'));
    expect(disk).toEqual({ value: 'saved', health: [false] });

    await within(1, storage.removeItem('key'));
    expect(disk).toEqual({ value: null, health: [false, true] });
});

test('a value that Android could not read back does not replace one that it can', async () => {
    const { disk, storage } = setUp();
    await within(1, storage.getItem('key'));
    await within(1, storage.setItem('key', 'ọ'.repeat(MAX_VALUE_BYTES / 2)));
    expect(disk).toEqual({ value: 'saved', health: [false] });
    jest.clearAllTimers();
});

test('however writes stall or fail, the newest value is the one that ends up saved', async () => {
    const fate = fc.oneof(fc.constant('fail'), fc.nat(20000));
    const gaps = fc.array(fc.nat(15000), { minLength: 1 });
    await check(
        fc.asyncProperty(fc.array(fate), gaps, async (fates, gapsMs) => {
            const { disk, storage } = setUp([0, ...fates]);
            await within(1, storage.getItem('key'));
            for (const [index, gapMs] of gapsMs.entries()) {
                storage.setItem('key', `value ${index}`);
                await jest.advanceTimersByTimeAsync(gapMs);
            }
            await jest.runAllTimersAsync();
            expect(disk.value).toBe(`value ${gapsMs.length - 1}`);
            expect(disk.health.at(-1) ?? true).toBe(true);
        }),
        { numRuns: 50 },
    );
});
