import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { SHIFT } from '../thisCopy.js';
import { LOOPBACK_ENV } from './environment.js';

// The Functions emulator would wait out every request that a device is holding open.
const STOP_LIMIT_MS = 3000;
const START_LIMIT_MS = 300000;
const POLL_MS = 250;

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WORK_DIR = join(ROOT, '.cache', `copy-${SHIFT}`);

const running = new Set();
const descendants = new Map();
let exiting;

// Detached, so that Ctrl-C reaches only this process: a second signal makes the Firebase CLI skip its clean-up.
function launch(command, args, { env, ...options }) {
    const child = spawn(command, args, {
        cwd: ROOT,
        detached: true,
        env: { ...process.env, ...LOOPBACK_ENV, ...env },
        ...options,
    });
    running.add(child);
    return child.on('exit', () => running.delete(child));
}

function listProcesses() {
    const { stdout } = spawnSync('ps', ['-A', '-o', 'pid=,ppid=,lstart='], { encoding: 'utf8' });
    return [...stdout.matchAll(/(\d+) +(\d+) +(.+)/g)].map(([, pid, parent, startedAt]) => ({
        pid: Number(pid),
        parent: Number(parent),
        startedAt,
    }));
}

/** The Firebase CLI detaches its Java emulator, which would outlive a crash of the CLI and keep its port. */
export function noteDescendants(parent = process.pid, processes = listProcesses()) {
    for (const { pid, startedAt } of processes.filter((each) => each.parent === parent)) {
        descendants.set(pid, startedAt);
        noteDescendants(pid, processes);
    }
}

async function stopAll() {
    noteDescendants();
    const groups = [...running].map(({ pid }) => -pid);
    for (const child of running) child.kill('SIGINT');
    await Promise.race([Promise.all([...running].map((child) => once(child, 'exit'))), sleep(STOP_LIMIT_MS)]);
    // The start time tells one of ours from a stranger that has since been given its id.
    const leftOver = listProcesses().filter(({ pid, startedAt }) => descendants.get(pid) === startedAt);
    for (const target of [...groups, ...leftOver.map(({ pid }) => pid)]) {
        try {
            process.kill(target, 'SIGKILL');
        } catch {
            // It has already gone.
        }
    }
}

/** Stops all that was started, then ends this process. */
export function exit(code, message) {
    if (message && !exiting) console.error(message);
    return (exiting ??= stopAll().then(() => process.exit(code)));
}

/** Runs a script's `main`, so that a signal or a failure stops everything, a failure with one line. */
export function supervise(main) {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit(process.exitCode ?? 0));
    main().catch((error) => exit(1, error.message));
}

/** Starts something that must keep running. Its output goes to a log named after it. */
export function startService(name, command, args, options) {
    mkdirSync(WORK_DIR, { recursive: true });
    const logPath = join(WORK_DIR, `${name}.log`);
    const log = openSync(logPath, 'w');
    const child = launch(command, args, { stdio: ['ignore', log, log], ...options });
    return child.on('exit', () => exit(1, `The ${name} stopped. See ${relative(ROOT, logPath)}.`));
}

/** Runs a command to its end, showing its output, and throws if it fails. */
export async function runToEnd(command, args, options) {
    // A command that started after Ctrl-C would outlive this process.
    if (exiting) await exiting;
    const [code] = await once(launch(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options }), 'exit');
    if (code !== 0) throw new Error(`${command} ${args.slice(0, 2).join(' ')} failed.`);
}

export async function waitUntil(what, isReady) {
    const deadline = Date.now() + START_LIMIT_MS;
    while (!(await isReady().catch(() => false))) {
        if (Date.now() > deadline) throw new Error(`${what} did not start. See ${relative(ROOT, WORK_DIR)}.`);
        await sleep(POLL_MS);
    }
}

export const waitForPage = (what, url) => waitUntil(what, async () => (await fetch(url)).ok);
