import assert from 'node:assert/strict';
import { crc32 } from 'node:zlib';

import fc from 'fast-check';

import { fieldsOf, spoiled, withBrokenText } from './values.js';
import { check } from '../properties.js';

export const RUNS_TIMES = Number(process.env.MAIGADI_RUNS_TIMES ?? 1);

/** `valid` must be carried out, or its spoiled forms would be refused for some other cause and prove nothing. */
export async function trySpoiling(valid, attempt, numRuns, cases = spoiled(valid)) {
    assert.equal((await attempt(valid)).reason, undefined);
    for (const input of withBrokenText(valid)) await attempt(input);
    const property = fc.asyncProperty(cases, async (input) => void (await attempt(input)));
    // A seed for each shape, so that a few runs of each do not all meet the same rubbish.
    const seed = crc32(String(fieldsOf(valid).map(({ keys }) => keys)));
    await check(property, { seed, numRuns: numRuns * RUNS_TIMES, endOnFailure: true });
}
