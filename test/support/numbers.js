import { randomInt } from 'node:crypto';

let lastNumber = randomInt(1_000_000, 9_900_000);

/** Each test has an account of its own, so that tests can run side by side. */
export const newNumber = () => `+234803${++lastNumber}`;
