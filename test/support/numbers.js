import { randomInt } from 'node:crypto';

/** Each test has an account of its own, so that tests can run side by side. */
export const newNumber = () => `+234803${randomInt(1_000_000, 10_000_000)}`;
