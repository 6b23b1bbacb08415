import { randomBytes } from 'node:crypto';

import { LOOPBACK_ENV, SERVER_ENV } from '../../dev/launcher/environment.js';

// A project for each process keeps its clock, sweeps and limits from meeting another's.
Object.assign(process.env, LOOPBACK_ENV, SERVER_ENV, { GCLOUD_PROJECT: `demo-${randomBytes(6).toString('hex')}` });
