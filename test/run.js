import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { shiftPorts } from '../dev/launcher/shiftPorts.js';

shiftPorts(20);
// For the Firestore emulator, Java's second compiler and its usual collector cost more time than they save in one run.
process.env.JAVA_TOOL_OPTIONS = `${process.env.JAVA_TOOL_OPTIONS ?? ''} -XX:TieredStopAtLevel=1 -XX:+UseSerialGC`;
const { exit, runToEnd, supervise } = await import('../dev/launcher/processes.js');
const { startStack } = await import('../dev/launcher/stack.js');
const { findPrograms } = await import('./interop/programs.js');
const { shareProcesses } = await import('./support/shareProcesses.js');

function nodeTests(folders, filters) {
    const files = folders
        .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
        .filter((path) => path.endsWith('.test.js'))
        .filter((path) => filters.length === 0 || filters.some((filter) => path.includes(filter)));
    if (files.length === 0) throw new Error(`No test file matches ${filters.join(' or ')}.`);
    return runToEnd('node', [
        '--import=./test/support/quietLogs.js',
        '--test',
        '--test-reporter=spec',
        '--test-concurrency=3',
        ...shareProcesses(files),
    ]);
}

async function jestTests(filters) {
    const jest = (...options) => runToEnd('node_modules/.bin/jest', options);
    if (filters.length > 0) return jest(...filters);
    // Jest's own workers would each transform the same files. With a process for each platform, none is done twice.
    const runs = ['Android', 'iOS'].map((platform) => jest('--runInBand', '--selectProjects', platform));
    // One platform's failure must not cut the other's report short.
    await Promise.allSettled(runs);
    await Promise.all(runs);
}

// The Functions emulator starts a process for each held sync and relayed video, which two cores cannot afford.
const functions = process.env.MAIGADI_FUNCTIONS_EMULATOR ? 'emulator' : 'oneProcess';

const SUITES = {
    app: { run: jestTests },
    release: { run: (filters) => nodeTests(['test/release'], filters) },
    faults: { run: () => nodeTests(['test/faults'], ['faults.test.js']) },
    // It tests the simulation's checks and not the product, so it runs only when named.
    sabotage: { onlyByName: true, run: (filters) => nodeTests(['test/faults/sabotage'], filters) },
    server: {
        stack: {},
        run: (filters) => nodeTests(['test/functions', 'test/rules', 'test/format1/server'], filters),
    },
    contracts: { stack: { functions }, run: (filters) => nodeTests(['test/contracts'], filters) },
    acceptance: {
        stack: { functions, app: 'built' },
        run: (filters) => runToEnd('node_modules/.bin/playwright', ['test', ...filters]),
    },
    // It plays the workbench's stories at their own pace, on the stack of `npm run dev`, so it runs only when named.
    demo: {
        onlyByName: true,
        stack: { functions, app: 'live', demo: true },
        run: (filters) => runToEnd('node_modules/.bin/playwright', ['test', '--config=test/demo', ...filters]),
    },
    // It needs programs that the rest do not, so it runs only when it is asked for.
    interop: {
        onlyByName: !process.env.MAIGADI_INTEROP,
        needs: findPrograms,
        stack: { functions, app: 'built' },
        run: (filters) => runToEnd('node_modules/.bin/playwright', ['test', '--config=test/interop', ...filters]),
    },
};

supervise(async () => {
    // An interrupted run is not a pass.
    process.exitCode = 1;
    const [only, ...filters] = process.argv.slice(2);
    if (only && !SUITES[only]) throw new Error(`Name one of these suites, or none: ${Object.keys(SUITES).join(', ')}.`);
    const names = only ? [only] : Object.keys(SUITES).filter((name) => !SUITES[name].onlyByName);
    for (const name of names) SUITES[name].needs?.();

    const failed = [];
    let stack;
    for (const name of names) {
        if (SUITES[name].stack)
            await (stack ??= startStack(Object.assign({}, ...names.map((each) => SUITES[each].stack))));
        await SUITES[name].run(filters).catch(() => failed.push(name));
    }
    await exit(failed.length > 0 ? 1 : 0, failed.length > 0 && `Failed suites: ${failed.join(', ')}`);
});
