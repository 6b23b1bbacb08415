import { once } from 'node:events';

import express from 'express';
import sax from 'sax';

import { createGuard } from './guard.js';
import { envelope, operationsOf, SERVICES } from './operations.js';
import { HOST } from '../../../dev/addresses.js';

const fault = (code) =>
    envelope(
        `<e:Fault><e:Code><e:Value>e:Sender</e:Value></e:Code><e:Reason><e:Text xml:lang="en">${code}</e:Text></e:Reason></e:Fault>`,
    );

/** Gives the function that finds an element by its namespace and name. */
export function readRequest(xml) {
    const elements = [];
    const parser = sax.parser(true, { xmlns: true });
    parser.onopentag = (element) => elements.push(element);
    parser.ontext = (text) => (elements.at(-1).text = text);
    parser.write(xml).close();
    return (namespace, name) => elements.find(({ uri, local }) => uri === namespace && (!name || local === name));
}

/**
 * An ONVIF camera or NVR on loopback, with the faults that its `traits` give it:
 *
 * - `streams`: each `{ source, url, encoding, width, kbps }`. Those with the same `source` are one channel
 * - `soapAuth`: an HTTP scheme (see `guard.js`) that it wants in place of a WS-Security token
 * - `aheadMs`: its clock's error. Unless this is given it starts in 2000, as after a power cut
 * - `clock`: "UTC", "Local" if it tells only its local time, or "untold"
 * - `profileT`: it has only the newer media service
 * - `moves`, and then whether it `hasStop` and `takesTimeout`
 *
 * It sends the `events` that are pushed to it, and lists the `commands` that it obeyed.
 */
export async function startOnvifCamera({ login, soapAuth, aheadMs = Date.UTC(2000, 0) - Date.now(), ...traits }) {
    const camera = { aheadMs, commands: [], events: [] };
    camera.now = () => Date.now() + camera.aheadMs;
    const guard = createGuard(login);
    const operations = operationsOf(camera, traits);

    function answerSoap(request, response) {
        const namespace = SERVICES[request.params.service];
        const element = readRequest(request.body);
        const name = element(namespace)?.local;
        const guarded = name !== 'GetSystemDateAndTime';
        if (guarded && soapAuth && !guard.passesHttp(soapAuth, request, response)) return;
        response.type('application/soap+xml');
        if (guarded && !soapAuth && !guard.acceptsToken(element, camera.now())) {
            return response.status(400).send(fault('ter:NotAuthorized'));
        }
        const content = operations[name]?.(element) ?? null;
        if (content === null) return response.status(400).send(fault('ter:ActionNotSupported'));
        response.send(envelope(`<o:${name}Response xmlns:o="${namespace}">${content}</o:${name}Response>`));
    }

    const listener = express()
        .post('/onvif/:service', express.text({ type: 'application/soap+xml' }), answerSoap)
        .listen(0, HOST);
    await once(listener, 'listening');

    const { port } = listener.address();
    const stop = () => listener.close().closeAllConnections();
    return Object.assign(camera, { port, stop });
}
