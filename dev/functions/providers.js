import { once } from 'node:events';
import { request } from 'node:http';

import { outboundToPort } from '../hardware/mockTraccar.js';
import { createShelfStore } from '../shelfStore.js';
import { PORTS, URLS } from '../thisCopy.js';

/**
 * Each function runs in a process of its own, so whatever a stand-in remembers lives in the workbench. Like Firebase's own
 * messaging client, this uses `node:http`, which takes a fraction of the CPU that `fetch` takes for each message.
 */
const toWorkbench = (path) => async (body) => {
    const options = { method: 'POST', headers: { 'Content-Type': 'application/json' } };
    const sent = request(`${URLS.workbench}/api/${path}`, options).end(JSON.stringify(body));
    const [response] = await once(sent, 'response');
    if (response.resume().statusCode !== 200) throw new Error('The provider refused it.');
};

export const sms = { send: toWorkbench('sms') };

export const push = { send: toWorkbench('push') };

export const mediaStore = createShelfStore(URLS.workbench);

/** Whatever Traccar address is typed, the call goes to the workbench, which has a mock. */
export const outbound = outboundToPort(PORTS.workbench);

export const timers = { at: (dueAt, job) => toWorkbench('timers')({ dueAt, job }) };
