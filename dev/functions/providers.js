import { outboundToPort } from '../hardware/mockTraccar.js';
import { postJson } from '../postJson.js';
import { createShelfStore } from '../shelfStore.js';
import { PORTS, URLS } from '../thisCopy.js';

// Each function runs in a process of its own, so whatever a stand-in remembers lives in the workbench.
const toWorkbench = (path) => (body) => postJson(`${URLS.workbench}/api/${path}`, body);

export const sms = { send: toWorkbench('sms') };

export const push = { send: toWorkbench('push') };

export const mediaStore = createShelfStore(URLS.workbench);

/** Whatever Traccar address is typed, the call goes to the workbench, which has a mock. */
export const outbound = outboundToPort(PORTS.workbench);

export const timers = { at: (dueAt, job) => toWorkbench('timers')({ dueAt, job }) };
