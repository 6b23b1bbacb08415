import { createHash } from 'node:crypto';
import { register } from 'node:module';
import { parseArgs } from 'node:util';

import { SABOTAGE } from './sabotage/index.js';

const EXPECTED_IN_LOG = /"name":"(InjectedFault|TimeoutError)"/;

const { values: options } = parseArgs({
    options: {
        from: { type: 'string', default: '1' },
        seeds: { type: 'string', default: '10000' },
        replay: { type: 'string' },
        scenario: { type: 'string' },
        sabotage: { type: 'string', multiple: true, default: [] },
        json: { type: 'boolean' },
    },
});
const [from, seeds] = (options.replay ? [options.replay, 1] : [options.from, options.seeds]).map(Number);
if (![from, seeds].every((count) => Number.isInteger(count) && count > 0)) {
    throw new Error('--from, --seeds and --replay each take a whole number above 0.');
}
if (!options.sabotage.every((name) => name in SABOTAGE)) {
    throw new Error(`--sabotage takes one of: ${Object.keys(SABOTAGE).join(', ')}.`);
}
if (options.sabotage.length > 0) register('./sabotage/hooks.js', import.meta.url);

// The server survives some errors by logging them, through the console that its logger finds as it loads.
const logged = [];
console.error = (line) => EXPECTED_IN_LOG.test(line) || logged.push({ check: 'noError', words: line });
process.env.MAIGADI_KEY = 'a-key-for-the-fault-simulation-only';
process.env.MAIGADI_PUBLIC_URL = 'http://127.0.0.1';
const { scenarioOf, SCENARIOS } = await import('./scenarios.js');
const { BRIDGE } = await import('./stories/bridgedHome.js');
const { MONTH } = await import('./stories/familyMonth.js');
const { simulate } = await import('./simulate.js');

// These are slower than the rest, so they run only when they are named.
const BY_NAME_ONLY = [MONTH, BRIDGE];
const names = [...SCENARIOS, ...BY_NAME_ONLY].map(({ name }) => name);
if (options.scenario && !names.includes(options.scenario)) {
    throw new Error(`--scenario takes one of: ${names.join(', ')}.`);
}

const summary = { seedsRun: 0, faults: {}, checks: {}, failures: [], digests: {} };
const print = options.json ? () => {} : console.log;

/** Adds one seed to the summary, and gives its failures. */
async function runSeed(seed, scenario) {
    const { trace, ...outcome } = await simulate(seed, scenario);
    summary.seedsRun++;
    summary.digests[seed] = createHash('sha256').update(JSON.stringify(trace)).digest('hex');
    for (const part of ['faults', 'checks']) {
        for (const [name, count] of Object.entries(outcome[part])) {
            summary[part][name] = (summary[part][name] ?? 0) + count;
        }
    }
    for (const [ms, what, detail] of options.replay ? trace : []) print(ms, what, JSON.stringify(detail) ?? '');
    return [...outcome.failures, ...logged.splice(0)];
}

/** With the name of a `sabotage`, it stops at the first seed in which that one's check catches it. */
async function runSeeds(sabotage) {
    const { check: wanted, scenario: only = options.scenario, stories, faults } = SABOTAGE[sabotage] ?? {};
    globalThis.sabotage = sabotage;
    for (let seed = from; seed < from + seeds; seed++) {
        const scenario = BY_NAME_ONLY.find(({ name }) => name === only) ?? scenarioOf(seed);
        if (only && scenario.name !== only) continue;
        const needed = scenario.stories.filter(({ name }) => stories?.includes(name) ?? true);
        const failures = await runSeed(seed, { ...scenario, stories: needed, worstFaults: faults, stopsAt: wanted });
        const failure = failures.find(({ check }) => !sabotage || check === wanted);
        if (!failure) continue;
        summary.failures.push({ seed, sabotage, ...failure });
        print(`Seed ${seed}${sabotage ? `, with ${sabotage},` : ''} broke ${failure.check}: ${failure.words}`);
        if (sabotage) return;
    }
}

if (options.sabotage.length === 0) await runSeeds();
for (const sabotage of options.sabotage) await runSeeds(sabotage);

if (options.json) console.log(JSON.stringify(summary));
print({ faults: summary.faults, checks: summary.checks });
print(`${summary.failures.length} of ${summary.seedsRun} seeds failed.`);
process.exitCode = summary.failures.length > 0 ? 1 : 0;
