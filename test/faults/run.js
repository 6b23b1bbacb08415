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
        sabotage: { type: 'string' },
        json: { type: 'boolean' },
    },
});
const [from, seeds] = (options.replay ? [options.replay, 1] : [options.from, options.seeds]).map(Number);
if (![from, seeds].every((count) => Number.isInteger(count) && count > 0)) {
    throw new Error('--from, --seeds and --replay each take a whole number above 0.');
}
const sabotage = SABOTAGE[options.sabotage];
if (options.sabotage && !sabotage) throw new Error(`--sabotage takes one of: ${Object.keys(SABOTAGE).join(', ')}.`);
if (sabotage) register('./sabotage/hooks.js', import.meta.url, { data: sabotage });

// The server survives some errors by logging them, through the console that its logger finds as it loads.
const logged = [];
console.error = (line) => EXPECTED_IN_LOG.test(line) || logged.push({ check: 'noError', words: line });
process.env.MAIGADI_KEY = 'a-key-for-the-fault-simulation-only';
process.env.MAIGADI_PUBLIC_URL = 'http://127.0.0.1';
const { scenarioOf, SCENARIOS } = await import('./scenarios.js');
const { MONTH } = await import('./stories/familyMonth.js');
const { simulate } = await import('./simulate.js');

const [only, names] = [sabotage?.scenario ?? options.scenario, [...SCENARIOS, MONTH].map(({ name }) => name)];
if (only && !names.includes(only)) throw new Error(`--scenario takes one of: ${names.join(', ')}.`);

const summary = { faults: {}, checks: {}, failures: [], digests: {} };
const print = options.json ? () => {} : console.log;

for (let seed = from; seed < from + seeds; seed++) {
    const scenario = only === MONTH.name ? MONTH : scenarioOf(seed);
    if (only && scenario.name !== only) continue;
    const { trace, ...outcome } = await simulate(seed, scenario);
    summary.digests[seed] = createHash('sha256').update(JSON.stringify(trace)).digest('hex');
    for (const part of ['faults', 'checks']) {
        for (const [name, count] of Object.entries(outcome[part])) {
            summary[part][name] = (summary[part][name] ?? 0) + count;
        }
    }
    for (const [ms, what, detail] of options.replay ? trace : []) print(ms, what, JSON.stringify(detail) ?? '');

    const failures = [...outcome.failures, ...logged.splice(0)];
    const failure = failures.find(({ check }) => !sabotage || check === sabotage.check);
    if (!failure) continue;
    summary.failures.push({ seed, ...failure });
    print(`Seed ${seed} broke ${failure.check}: ${failure.words}`);
    if (sabotage) break;
}

if (options.json) console.log(JSON.stringify(summary));
print({ faults: summary.faults, checks: summary.checks });
print(`${summary.failures.length} of ${Object.keys(summary.digests).length} seeds failed.`);
process.exitCode = summary.failures.length > 0 ? 1 : 0;
