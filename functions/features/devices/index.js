import { secretHashOf } from './credentials.js';
import { hello } from './hello.js';
import { claim, lookUp } from './pairing.js';
import { PURGE_TASK, purgeDevice, remove } from './remove.js';
import { answerDue } from './requests.js';
import { heartbeatDue } from './silence.js';
import { sync } from './sync.js';
import { addressOf } from '../../services/http.js';

const post = (path, handle) => ({
    methods: ['POST'],
    path,
    handle: (server, request) =>
        handle(server, { secretHash: secretHashOf(request), body: request.body, address: addressOf(request) }),
});

export const devices = {
    actions: { 'devices.lookUp': lookUp, 'devices.claim': claim, 'devices.remove': remove },
    tasks: { 'devices.answerDue': answerDue, 'devices.heartbeatDue': heartbeatDue, [PURGE_TASK]: purgeDevice },
    deviceRoutes: [post(/^\/v1\/hello$/, hello), post(/^\/v1\/sync$/, sync)],
    expiring: ['announcements'],
};
