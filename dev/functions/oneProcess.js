import { HOST } from '../addresses.js';
import { PORTS, URLS } from '../thisCopy.js';
import * as functions from './index.js';
import { mountFunctions } from './mount.js';

let openRequests = 0;

/** What this process has used so far, and how many other requests it has open, for the benchmarks. */
function usage(_request, response) {
    const { userCPUTime, systemCPUTime, maxRSS } = process.resourceUsage();
    response.json({ cpuSec: (userCPUTime + systemCPUTime) / 1e6, peakMib: maxRSS / 1024, held: openRequests - 1 });
}

mountFunctions({ ...functions, usage }, new URL(URLS.functions).pathname)
    .listen(PORTS.functions, HOST)
    .prependListener('request', (_request, response) => {
        openRequests++;
        response.once('close', () => openRequests--);
    });
