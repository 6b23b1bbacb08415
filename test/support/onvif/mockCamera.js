import { once } from 'node:events';

import express from 'express';
import sax from 'sax';

import { createGuard } from './guard.js';
import { HOST } from '../../../dev/addresses.js';
import { stillOf } from '../../../dev/footage/reel.js';

const SOAP = 'http://www.w3.org/2003/05/soap-envelope';
const SCHEMA = 'http://www.onvif.org/ver10/schema';
const SERVICES = {
    device_service: 'http://www.onvif.org/ver10/device/wsdl',
    media: 'http://www.onvif.org/ver10/media/wsdl',
    ptz: 'http://www.onvif.org/ver20/ptz/wsdl',
};

// Only a browser needs these. A phone does not, and real cameras send none.
const CROSS_ORIGIN = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    'Access-Control-Expose-Headers': 'WWW-Authenticate',
};

const tt = (name, ...content) => `<tt:${name}>${content.join('')}</tt:${name.split(' ')[0]}>`;
const envelope = (body) =>
    `<?xml version="1.0"?>\n<e:Envelope xmlns:e="${SOAP}" xmlns:tt="${SCHEMA}"><e:Body>${body}</e:Body></e:Envelope>`;
const fault = (code) =>
    envelope(
        `<e:Fault><e:Code><e:Value>e:Sender</e:Value></e:Code><e:Reason><e:Text xml:lang="en">${code}</e:Text></e:Reason></e:Fault>`,
    );

/** Strict, unlike the app's reader: gives the function that finds an element by its namespace and name. */
function readRequest(xml) {
    const elements = [];
    const parser = sax.parser(true, { xmlns: true });
    parser.onopentag = (element) => elements.push(element);
    parser.ontext = (text) => (elements.at(-1).text = text);
    parser.write(xml).close();
    return (namespace, name) => elements.find(({ uri, local }) => uri === namespace && (!name || local === name));
}

const profile = (token, ...more) =>
    `<o:Profiles token="${token}">${[
        tt('VideoSourceConfiguration token="source"', tt('SourceToken', 'lens')),
        tt('VideoEncoderConfiguration token="encoder"', tt('Encoding', 'H264')),
        ...more,
    ].join('')}</o:Profiles>`;

/** Each gives the content of its response, or null to refuse. */
function operationsOf(camera, { moves, snapshotAuth }) {
    // Not the host that a client was given, as with a camera behind a router.
    const at = (path) => `http://localhost:${camera.port}/${path}`;
    const turn = (describe) => (element) => {
        if (!moves || element(SERVICES.ptz, 'ProfileToken').text !== 'sub') return null;
        camera.commands.push(describe(element));
        return '';
    };
    return {
        GetSystemDateAndTime() {
            const values = new Date(camera.now()).toISOString().split(/\D/);
            const fields = ['Year', 'Month', 'Day', 'Hour', 'Minute', 'Second'].map((name, index) =>
                tt(name, Number(values[index])),
            );
            const clock = tt('UTCDateTime', tt('Time', ...fields.slice(3)), tt('Date', ...fields.slice(0, 3)));
            return `<o:SystemDateAndTime>${clock}</o:SystemDateAndTime>`;
        },
        GetCapabilities() {
            const offer = (name) => tt(name, tt('XAddr', at(`onvif/${name.toLowerCase()}`)));
            return `<o:Capabilities>${offer('Media')}${moves ? offer('PTZ') : ''}</o:Capabilities>`;
        },
        GetVideoSources: () => `<o:VideoSources token="lens">${tt('Framerate', 15)}</o:VideoSources>`,
        GetProfiles: () =>
            profile('main') + profile('sub', moves ? tt('PTZConfiguration token="head"', tt('Name', 'Head')) : ''),
        GetSnapshotUri: () =>
            snapshotAuth ? `<o:MediaUri>${tt('Uri', at('picture?channel=1&amp;size=2'))}</o:MediaUri>` : null,
        ContinuousMove: turn((element) => {
            const { x, y } = element(SCHEMA, 'PanTilt').attributes;
            return `${x.value},${y.value} for ${element(SERVICES.ptz, 'Timeout')?.text}`;
        }),
        Stop: turn(() => 'stop'),
    };
}

/**
 * An ONVIF camera on loopback, whose clock starts in 2000 as after a power cut. `soapAuth` and `snapshotAuth` name an
 * HTTP scheme (see `guard.js`). Without the first it wants a WS-Security token; without the second it has no snapshots.
 */
export async function startOnvifCamera({ login, moves = true, soapAuth, snapshotAuth = 'SHA-256' }) {
    const camera = { aheadMs: Date.UTC(2000, 0) - Date.now(), commands: [], hosts: new Set(), refusals: 0 };
    camera.now = () => Date.now() + camera.aheadMs;
    const guard = createGuard(login);
    const operations = operationsOf(camera, { moves, snapshotAuth });

    function answerSoap(request, response) {
        const namespace = SERVICES[request.params.service];
        const element = readRequest(request.body);
        const name = element(namespace)?.local;
        const guarded = name !== 'GetSystemDateAndTime';
        if (guarded && soapAuth && !guard.passesHttp(soapAuth, request, response)) return;
        response.type('application/soap+xml');
        if (guarded && !soapAuth && !guard.acceptsToken(element, camera.now())) {
            camera.refusals++;
            return response.status(400).send(fault('ter:NotAuthorized'));
        }
        const content = operations[name]?.(element) ?? null;
        if (content === null) return response.status(400).send(fault('ter:ActionNotSupported'));
        response.send(envelope(`<o:${name}Response xmlns:o="${namespace}">${content}</o:${name}Response>`));
    }

    const listener = express()
        .use((request, response, next) => {
            camera.hosts.add(request.hostname);
            response.set(CROSS_ORIGIN);
            next();
        })
        .post('/onvif/:service', express.text({ type: 'application/soap+xml' }), answerSoap)
        .get('/picture', (request, response) => {
            if (request.query.size !== '2') return response.sendStatus(404);
            if (guard.passesHttp(snapshotAuth, request, response)) response.type('jpg').end(stillOf('gate-1-1'));
        })
        .listen(0, HOST);
    await once(listener, 'listening');

    const { port } = listener.address();
    const stop = () => listener.close().closeAllConnections();
    return Object.assign(camera, { port, url: `http://${HOST}:${port}/onvif/device_service`, stop });
}
