import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SABOTAGE } from './index.js';
import { runFaults } from '../../support/runFaults.js';

const MOST_SEEDS_TO_CATCH = 3000;

const { failures } = await runFaults(
    `--seeds=${MOST_SEEDS_TO_CATCH}`,
    ...Object.keys(SABOTAGE).map((name) => `--sabotage=${name}`),
);

for (const [name, { check }] of Object.entries(SABOTAGE)) {
    test(`${check} catches ${name}`, () => {
        assert.equal(failures.find(({ sabotage }) => sabotage === name)?.check, check);
    });
}
