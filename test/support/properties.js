import fc from 'fast-check';

const SEED = 234;

/** Checks a property on the same cases in every run, so that a failure can always be repeated. */
export const check = (property, options) => fc.assert(property, { seed: SEED, numRuns: 200, ...options });
