import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { fileURLToPath } from 'node:url';

import express from 'express';
import { prettifyError, ZodError } from 'zod';

import { DEVICE_KINDS } from '../../functions/shared/devices.js';
import { displayPhone } from '../../functions/shared/phone.js';
import { HOST } from '../addresses.js';
import { mediaShelfRoutes } from './mediaShelf.js';
import { DEMO } from '../demo/account.js';
import { demoRoutes } from '../demo/routes.js';
import { cameraRoutes } from '../devices/camera/routes.js';
import { PORTS, URLS } from '../thisCopy.js';
import { fleet, fleetRoutes } from './fleet.js';
import { createInbox } from './inbox.js';
import { addMember, setMode } from './members.js';
import { radioRoutes } from './radios.js';
import { dropTimers, setTimer, startSweeping } from './timerDriver.js';
import { createMockTraccar, MOCK_HOST } from '../hardware/mockTraccar.js';
import { serveTile } from '../map/tiles.js';

const APP_ORIGINS = [URLS.app, URLS.secondApp, URLS.app.replace(HOST, 'localhost')];

const folder = (path) => express.static(fileURLToPath(new URL(path, import.meta.url)));

function allowApp(request, response, next) {
    if (!APP_ORIGINS.includes(request.get('Origin'))) return next();
    response.set({
        'Access-Control-Allow-Origin': request.get('Origin'),
        'Access-Control-Allow-Headers': 'Authorization, Content-Type',
        'Access-Control-Allow-Methods': '*',
    });
    return request.method === 'OPTIONS' ? response.end() : next();
}

function explain(error, _request, response, _next) {
    response.status(400).json({ error: { message: error instanceof ZodError ? prettifyError(error) : error.message } });
}

const setUp = {
    appUrl: URLS.app,
    secondAppUrl: URLS.secondApp,
    kinds: DEVICE_KINDS,
    demoNumber: displayPhone(DEMO.phone),
    safetyPin: DEMO.safetyPin,
    names: Object.fromEntries(
        [DEMO, DEMO.spouse, ...DEMO.contacts].map(({ phone, displayName, name }) => [phone, displayName ?? name]),
    ),
};

const traccar = createMockTraccar();

express()
    .use(allowApp, express.json({ limit: '20mb' }))
    .use((request, response, next) =>
        request.hostname === MOCK_HOST ? traccar.routes(request, response, next) : next(),
    )
    .use(folder('page'))
    .use('/assets', folder('../../assets'))
    .use('/qr-reader', folder('../../node_modules/zxing-wasm/dist/reader'))
    .use('/footage', folder('../footage/clips'))
    .get('/tiles/:zoom/:x/:y.svg', serveTile)
    .use('/cameras', cameraRoutes(fleet))
    .use('/api/sms', createInbox())
    .use('/api/push', createInbox())
    .use('/api/media', mediaShelfRoutes)
    .use('/api/devices', fleetRoutes)
    .use('/api/demo', demoRoutes)
    .use('/api/radios', radioRoutes)
    .get('/api/traccar-commands', (_request, response) => response.json(traccar.commands))
    .get('/api/set-up', (_request, response) => response.json(setUp))
    .post('/api/members', async ({ body }, response) => response.json(await addMember(body)))
    .post('/api/mode', async ({ body }, response) => response.json(await setMode(body)))
    .post('/api/timers', ({ body }, response) => {
        setTimer(body);
        response.json({});
    })
    .delete('/api/timers', (_request, response) => {
        dropTimers();
        response.json({});
    })
    .use(explain)
    .listen(PORTS.workbench, HOST);

// A browser keeps storage by origin, so the same app on another port is another phone. Either end may hang up at any time.
createServer((phone) => pipeline(phone, connect(PORTS.app, HOST), phone, () => phone.destroy())).listen(
    PORTS.secondApp,
    HOST,
);

startSweeping();
