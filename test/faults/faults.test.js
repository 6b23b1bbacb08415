import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { SABOTAGE } from './sabotage/index.js';
import { WORST_ODDS } from './world/weather.js';

const RUNNER = fileURLToPath(new URL('run.js', import.meta.url));
const SEEDS = 300;
const BRIDGE_SEEDS = 25;
const MOST_SEEDS_TO_CATCH = 3000;

const run = (...options) =>
    new Promise((resolve, reject) =>
        execFile(process.execPath, [RUNNER, '--json', ...options], (error, summary) =>
            summary ? resolve(JSON.parse(summary)) : reject(error),
        ),
    );

describe('the fault simulation', () => {
    const batch = run(`--seeds=${SEEDS}`);
    const sabotaged = run(
        `--seeds=${MOST_SEEDS_TO_CATCH}`,
        ...Object.keys(SABOTAGE).map((name) => `--sabotage=${name}`),
    );

    test(`every invariant holds through ${SEEDS} seeds, which meet every fault and every check`, async () => {
        const { failures, faults, checks } = await batch;
        assert.deepEqual(failures, []);
        assert.deepEqual(new Set(Object.keys(faults)), new Set(Object.keys(WORST_ODDS)));
        for (const { check } of Object.values(SABOTAGE).filter(
            ({ scenario }) => !['month', 'bridge'].includes(scenario),
        )) {
            assert.ok(check === 'noError' || checks[check] >= 100, check);
        }
    });

    test('a month of ordinary family life, with daily power cuts, rings nobody', async () => {
        const { failures, checks } = await run('--scenario=month', '--seeds=1');
        assert.deepEqual(failures, []);
        assert.ok(checks.familyLifeIsQuiet > 30);
    });

    test('the real bridge loses no alarm in a power cut, makes none up, and vouches for no sensor', async () => {
        const { failures, checks, faults } = await run('--scenario=bridge', `--seeds=${BRIDGE_SEEDS}`);
        assert.deepEqual(failures, []);
        assert.ok(faults.powerCut >= BRIDGE_SEEDS);
        for (const { check } of Object.values(SABOTAGE).filter(({ scenario }) => scenario === 'bridge')) {
            assert.ok(checks[check] >= BRIDGE_SEEDS, check);
        }
    });

    for (const [name, { check }] of Object.entries(SABOTAGE)) {
        test(`${check} catches ${name}`, async () => {
            const { failures } = await sabotaged;
            assert.equal(failures.find(({ sabotage }) => sabotage === name)?.check, check);
        });
    }

    test('a seed replays exactly in another process, and no two are alike', async () => {
        const [{ digests }, again] = await Promise.all([batch, run('--from=150', '--seeds=5')]);
        assert.deepEqual(Object.values(again.digests), Object.values(digests).slice(149, 154));
        assert.equal(new Set(Object.values(digests)).size, SEEDS);
    });
});
