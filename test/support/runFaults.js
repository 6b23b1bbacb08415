import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const RUNNER = fileURLToPath(new URL('../faults/run.js', import.meta.url));

/** Gives the summary of `npm run faults` with these options. It needs a process of its own, since it takes over time. */
export const runFaults = (...options) =>
    new Promise((resolve, reject) =>
        execFile(process.execPath, [RUNNER, '--json', ...options], (error, summary) =>
            summary ? resolve(JSON.parse(summary)) : reject(error),
        ),
    );
