import { Agent } from 'node:https';
import { connect } from 'node:net';

import express from 'express';

import { outboundThrough } from '../../functions/services/outbound.js';
import { HOST } from '../addresses.js';

export const MOCK_TRACKER = { id: 17, uniqueId: '860000000000001' };
export const MOCK_HOST = 'gps.example';
export const MOCK_TOKEN = 'demo-token';

/** The server's own client, with every connection going, unencrypted, to one loopback port whatever the address. */
export function outboundToPort(port) {
    return outboundThrough(Object.assign(new Agent(), { createConnection: () => connect(port, HOST) }));
}

/** The part of Traccar's REST API that we call, with one tracker. It keeps the `commands` that it is sent. */
export function createMockTraccar() {
    const mock = {
        version: '6.18.0',
        token: MOCK_TOKEN,
        types: ['custom', 'engineStop', 'engineResume', 'positionSingle'],
        limitCommands: false,
        commands: [],
        answerCommand: (response) => response.json({}),
    };
    const signedIn = (request, response, next) =>
        request.get('Authorization') === `Bearer ${mock.token}` ? next() : response.sendStatus(401);

    mock.routes = express
        .Router()
        .get('/api/server', (_request, response) => response.json({ version: mock.version }))
        .get('/api/session', ({ query }, response) =>
            query.token === mock.token
                ? response.json({ limitCommands: mock.limitCommands })
                : response.sendStatus(401),
        )
        .get('/api/devices', signedIn, ({ query }, response) =>
            response.json([MOCK_TRACKER].filter(({ uniqueId }) => uniqueId === query.uniqueId)),
        )
        .get('/api/commands/types', signedIn, (_request, response) =>
            response.json(mock.types.map((type) => ({ type }))),
        )
        .post('/api/commands/send', signedIn, express.json(), ({ body }, response) => {
            if (mock.limitCommands) return response.status(400).send('Operation restricted');
            mock.commands.push(body);
            mock.answerCommand(response);
        });
    return mock;
}
