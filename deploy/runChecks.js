import { CHECKS, REAL_WAIT_SEC } from './checks.js';

const indented = (text) => text.replace(/^/gm, ' '.repeat('not tried  '.length));

/** Starts every check at once, and gives by name the promise of its `{ verdict, finding }`. */
export function startChecks(target, checks = CHECKS) {
    const results = {};

    async function attempt({ needs = [], follows, run }) {
        const needed = await Promise.all(needs.map((name) => results[name]));
        if (needed.some(({ verdict }) => verdict !== 'ok')) return { verdict: 'not tried' };
        await results[follows];
        try {
            await run({ waitSec: REAL_WAIT_SEC, ...target });
            return { verdict: 'ok' };
        } catch ({ message }) {
            return { verdict: 'FAILED', finding: message };
        }
    }

    for (const [name, check] of Object.entries(checks)) results[name] = attempt(check);
    return results;
}

/** Prints each verdict, with what was found and what to do, and fails the process unless all is well. */
export async function printChecks(target, checks = CHECKS) {
    console.log(`Checking ${target.publicUrl}. This takes two minutes, and sends no text or push.\n`);
    let failures = 0;
    for (const [name, result] of Object.entries(startChecks(target, checks))) {
        const { verdict, finding } = await result;
        console.log(`${verdict.padEnd('not tried'.length)}  ${checks[name].claim}`);
        if (verdict !== 'FAILED') continue;
        failures++;
        console.log(indented(`${finding}\n${checks[name].fix}`));
    }
    console.log(failures === 0 ? '\nEvery check passed.' : `\n${failures} of the checks failed.`);
    process.exitCode = Math.sign(failures);
}
