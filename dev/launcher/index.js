import { relative } from 'node:path';
import { parseArgs } from 'node:util';

import { displayPhone } from '../../functions/shared/phone.js';
import { DEMO } from '../demo/account.js';
import { URLS } from '../thisCopy.js';
import { ROOT, supervise, WORK_DIR } from './processes.js';
import { startStack } from './stack.js';

supervise(async () => {
    const { values } = parseArgs({ options: { 'one-process': { type: 'boolean' } } });
    console.log('Starting the emulators, the workbench and the app. The first run takes a minute or two.');
    await startStack({ functions: values['one-process'] ? 'oneProcess' : 'emulator', app: 'live', demo: true });

    console.log(`
  Workbench   ${URLS.workbench}   (start here)
  App         ${URLS.app}
  Functions   ${URLS.functions}
  Firestore   ${URLS.firestore}
  Auth        ${URLS.auth}
  Logs        ${relative(ROOT, WORK_DIR)}

  Demo number ${displayPhone(DEMO.phone)}, safety PIN ${DEMO.safetyPin}. Its sign-in code arrives in the workbench.

Maigadi is ready`);
});
