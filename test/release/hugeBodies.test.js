/** The shipped entry point behind Google's own framework and parser, with the memory that Google would give it. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { LOOPBACK_ENV, SERVER_ENV } from '../../dev/launcher/environment.js';
import { MEMORY_MIB } from '../../functions/createFunctions.js';

const FRAMEWORK = 'node_modules/.bin/functions-framework';
// Google's buildpack caps the heap at this much less than the instance's memory.
const HEADROOM_MIB = 64;
const PRINT_PEAK = 'data:text/javascript,process.on("exit", () => console.log("peak", process.resourceUsage().maxRSS))';

const NINE_MB = Buffer.from(`{"data":${'['.repeat(4.5e6)}${']'.repeat(4.5e6)}}`);
const CHUNKED = { 'Transfer-Encoding': 'chunked' };

async function startFunction(t, name) {
    const folder = mkdtempSync(join(tmpdir(), 'maigadi-'));
    // Given a port, the framework would listen on every interface.
    const socketPath = join(folder, 'socket');
    const flags = [`--max-old-space-size=${MEMORY_MIB - HEADROOM_MIB}`, `--import=${PRINT_PEAK}`];
    const env = { ...LOOPBACK_ENV, ...SERVER_ENV, FUNCTION_TARGET: name, PORT: socketPath };
    const child = spawn(process.execPath, [...flags, FRAMEWORK, '--source=functions'], { env });
    t.after(() => (child.kill(), rmSync(folder, { recursive: true })));
    child.stderr.resume();
    await once(child.stdout, 'readable');

    async function reasonFor(body, extraHeaders) {
        const headers = { 'Content-Type': 'application/json', ...extraHeaders };
        const call = request({ socketPath, path: '/v1/sync', method: 'POST', headers }).end(body);
        const [[response]] = await Promise.all([once(call, 'response'), once(call, 'finish')]);
        const { error } = await json(response);
        return error.reason ?? error.details.reason;
    }

    async function stopForPeakMib() {
        child.kill();
        return /peak (\d+)/.exec(await text(child.stdout))[1] / 1024;
    }
    return { reasonFor, stopForPeakMib };
}

const skip = !existsSync(FRAMEWORK) && 'the framework does not install on this version of Node';

for (const [name, usualReason] of Object.entries({ sos: 'signedOut', device: 'badSecret' })) {
    test(`${name} survives 9 MB nested bodies from a stranger, however they are sent`, { skip }, async (t) => {
        const { reasonFor, stopForPeakMib } = await startFunction(t, name);

        const manyAtOnce = await Promise.all(Array.from({ length: 20 }, () => reasonFor(NINE_MB)));
        assert.deepEqual(new Set(manyAtOnce), new Set(['tooLarge']));
        assert.equal(await reasonFor(NINE_MB, { 'Content-Type': 'application/x-www-form-urlencoded' }), 'tooLarge');
        assert.equal(await reasonFor(gzipSync(NINE_MB), { 'Content-Encoding': 'gzip' }), 'compressed');
        assert.equal(await reasonFor(gzipSync(NINE_MB), { 'Content-Encoding': 'GZIP', ...CHUNKED }), 'compressed');
        await assert.rejects(reasonFor(NINE_MB, CHUNKED), { code: /EPIPE|ECONNRESET/ });

        assert.equal(await reasonFor('{"data":{}}', CHUNKED), usualReason);
        assert.equal(await reasonFor('{"data":{}}'), usualReason);
        const peakMib = await stopForPeakMib();
        t.diagnostic(`${Math.round(peakMib)} of ${MEMORY_MIB} MiB at the peak`);
        assert.ok(peakMib < MEMORY_MIB);
    });
}
