import { secretHashOf } from './credentials.js';
import { claim, hello } from './pairing.js';
import { answerDue } from './requests.js';
import { checkInDue } from './silence.js';
import { sync } from './sync.js';
import { addressOf } from '../../services/http.js';

const post = (path, handle) => ({
    methods: ['POST'],
    path,
    handle: (server, request) =>
        handle(server, { secretHash: secretHashOf(request), body: request.body, address: addressOf(request) }),
});

export const devices = {
    actions: { 'devices.claim': claim },
    tasks: { 'devices.answerDue': answerDue, 'devices.checkInDue': checkInDue },
    deviceRoutes: [post(/^\/v1\/hello$/, hello), post(/^\/v1\/sync$/, sync)],
    expiring: ['announcements'],
};
