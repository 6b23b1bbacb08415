/**
 * WS-Discovery, by which ONVIF devices announce themselves. The `onvif` library's version is not used, because it asks
 * only once, on one interface, and keeps only the first of several cheap cameras that announce the same name.
 */
import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { SECOND_MS } from '../../functions/shared/time.js';

// The probe is sent several times, because Wi-Fi does not repeat a multicast message that is lost.
const PROBES = 3;
const LISTEN_MS = SECOND_MS;

/** Where every ONVIF device listens. */
export const ONVIF_GROUP = { address: '239.255.255.250', port: 3702 };

/** Where makers put ONVIF, for a camera that does not announce itself. */
export const USUAL_PORTS = [80, 2020, 8000, 8080, 8899, 5000];

const newProbe = () =>
    `<?xml version="1.0" encoding="UTF-8"?>
    <s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope"
        xmlns:a="http://schemas.xmlsoap.org/ws/2004/08/addressing"
        xmlns:d="http://schemas.xmlsoap.org/ws/2005/04/discovery"
        xmlns:dn="http://www.onvif.org/ver10/network/wsdl">
        <s:Header>
            <a:MessageID>urn:uuid:${randomUUID()}</a:MessageID>
            <a:To>urn:schemas-xmlsoap-org:ws:2005:04:discovery</a:To>
            <a:Action>http://schemas.xmlsoap.org/ws/2005/04/discovery/Probe</a:Action>
        </s:Header>
        <s:Body><d:Probe><d:Types>dn:NetworkVideoTransmitter</d:Types></d:Probe></s:Body>
    </s:Envelope>`.replace(/>\s+</g, '><');

const textOf = (xml, name) => new RegExp(`<(?:[\\w.-]+:)?${name}(?:\\s[^>]*)?>([^<]*)`).exec(xml)?.[1].trim() ?? '';

/** Gives null unless a camera answered. Printers and computers answer too, and must not be sent a password. */
function readAnswer(xml, host) {
    // A camera often names an address that it no longer has, so only its port and path are believed.
    const url = URL.parse(/http:\S+/.exec(textOf(xml, 'XAddrs'))?.[0]);
    if (!url || !/NetworkVideoTransmitter|onvif:/.test(textOf(xml, 'Types') + textOf(xml, 'Scopes'))) return null;
    // The message's header may hold an Address too.
    const urn = textOf(xml.slice(xml.indexOf('EndpointReference')), 'Address') || null;
    return { urn, host, port: Number(url.port || 80), path: url.pathname };
}

/** Asks `group` from each of the bridge's `ownAddresses`, and gives the `{ urn, host, port, path }` of each device. */
export async function discover(ownAddresses, group) {
    const found = new Map();
    async function askFrom(ownAddress) {
        const socket = createSocket('udp4').on('message', (message, { address: host }) => {
            const device = readAnswer(String(message), host);
            if (device) found.set(`${host}:${device.port}`, device);
        });
        try {
            await once(socket.bind(0, ownAddress), 'listening');
            socket.setMulticastInterface(ownAddress);
            for (let sent = 0; sent < PROBES; sent++) {
                await promisify(socket.send).call(socket, newProbe(), group.port, group.address);
                await sleep(LISTEN_MS);
            }
        } finally {
            socket.close();
        }
    }
    // An interface such as a VPN's may refuse, which matters only if they all do.
    const outcomes = await Promise.allSettled(ownAddresses.map(askFrom));
    if (outcomes.length > 0 && outcomes.every(({ reason }) => reason)) throw outcomes[0].reason;
    return [...found.values()];
}
