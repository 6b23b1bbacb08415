import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import express from 'express';

import { HOST } from '../addresses.js';
import { PORTS, URLS } from '../thisCopy.js';
import { ROOT, runToEnd, startService, waitForPage, WORK_DIR } from './processes.js';

export const EXPO = join(ROOT, 'node_modules/.bin/expo');

/** The dev server, with hot reload. Resolves once the first bundle is built. */
export async function startLiveApp() {
    // Expo listens on "localhost", which must be the address that everything else uses.
    const env = { NODE_OPTIONS: '--dns-result-order=ipv4first' };
    startService('app', EXPO, ['start', 'dev', '--web', '--dev-client', '--localhost', '--port', PORTS.app], { env });
    await waitForPage('The app', URLS.app);
    const [, bundlePath] = /<script src="([^"]+)"/.exec(await (await fetch(URLS.app)).text());
    const bundle = await fetch(new URL(bundlePath, URLS.app));
    const text = await bundle.text();
    if (!bundle.ok) throw new Error(`The app did not build: ${JSON.parse(text).message}`);
}

/** An optimised build of the dev entry, which loads far faster under tests and benchmarks. */
export async function serveBuiltApp() {
    const folder = join(WORK_DIR, 'web');
    const args = ['export', '--platform', 'web', '--max-workers', availableParallelism(), '--output-dir', folder];
    await runToEnd(EXPO, args, { cwd: join(ROOT, 'dev'), stdio: ['ignore', 'ignore', 'inherit'] });
    const site = express()
        .use(express.static(folder))
        .use((_request, response) => response.sendFile('index.html', { root: folder }));
    await once(site.listen(PORTS.app, HOST), 'listening');
}
