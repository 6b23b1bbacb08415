import { HOST } from '../addresses.js';
import { PORTS, URLS } from '../thisCopy.js';
import * as functions from './index.js';
import { mountFunctions } from './mount.js';

/** What this process has used so far, for the load bench. */
function usage(_request, response) {
    const { userCPUTime, systemCPUTime, maxRSS } = process.resourceUsage();
    response.json({ cpuSec: (userCPUTime + systemCPUTime) / 1e6, peakMib: maxRSS / 1024 });
}

mountFunctions({ ...functions, usage }, new URL(URLS.functions).pathname).listen(PORTS.functions, HOST);
