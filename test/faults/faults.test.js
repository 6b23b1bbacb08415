import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { SABOTAGE } from './sabotage/index.js';
import { WORST_ODDS } from './world/weather.js';
import { runFaults } from '../support/runFaults.js';

const SEEDS = 200;
const BRIDGE_SEEDS = 25;

describe('the fault simulation', { concurrency: 2 }, () => {
    const batch = runFaults(`--seeds=${SEEDS}`);

    test(`every invariant holds through ${SEEDS} seeds, which meet every fault and every check`, async () => {
        const { failures, faults, checks } = await batch;
        assert.deepEqual(failures, []);
        assert.deepEqual(new Set(Object.keys(faults)), new Set(Object.keys(WORST_ODDS)));
        for (const { check } of Object.values(SABOTAGE).filter(
            ({ scenario }) => !['month', 'bridge'].includes(scenario),
        )) {
            assert.ok(check === 'noError' || checks[check] >= SEEDS / 3, check);
        }
    });

    test('a month of ordinary family life, with daily power cuts, rings nobody', async () => {
        const { failures, checks } = await runFaults('--scenario=month', '--seeds=1');
        assert.deepEqual(failures, []);
        assert.ok(checks.familyLifeIsQuiet > 30);
    });

    test('the real bridge loses no alarm in a power cut, makes none up, and vouches for no sensor', async () => {
        const { failures, checks, faults } = await runFaults('--scenario=bridge', `--seeds=${BRIDGE_SEEDS}`);
        assert.deepEqual(failures, []);
        assert.ok(faults.powerCut >= BRIDGE_SEEDS);
        for (const { check } of Object.values(SABOTAGE).filter(({ scenario }) => scenario === 'bridge')) {
            assert.ok(checks[check] >= BRIDGE_SEEDS, check);
        }
    });

    test('every sabotage still finds the code that it breaks', () => {
        for (const [name, { file, swap }] of Object.entries(SABOTAGE)) {
            assert.ok(readFileSync(file, 'utf8').includes(swap[0]), `Update the sabotage ${name}.`);
        }
    });

    test('a seed replays exactly in another process, and no two are alike', async () => {
        const [{ digests }, again] = await Promise.all([batch, runFaults('--from=150', '--seeds=5')]);
        assert.deepEqual(Object.values(again.digests), Object.values(digests).slice(149, 154));
        assert.equal(new Set(Object.values(digests)).size, SEEDS);
    });
});
