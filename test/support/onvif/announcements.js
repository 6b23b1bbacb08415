import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { readRequest } from './mockCamera.js';
import { discover } from '../../../bridge/onvif/discover.js';
import { HOST } from '../../../dev/addresses.js';

const ADDRESSING = 'http://schemas.xmlsoap.org/ws/2004/08/addressing';
const DISCOVERY = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';

/** Like many, it names an address that it has since lost, and an IPv6 one. */
const matchOf = ({ urn, port, types = 'dn:NetworkVideoTransmitter tds:Device' }, probeId) =>
    `<?xml version="1.0" encoding="UTF-8"?>
    <SOAP-ENV:Envelope xmlns:SOAP-ENV="http://www.w3.org/2003/05/soap-envelope" xmlns:wsa="${ADDRESSING}"
        xmlns:d="${DISCOVERY}" xmlns:dn="http://www.onvif.org/ver10/network/wsdl">
        <SOAP-ENV:Header>
            <wsa:RelatesTo>${probeId}</wsa:RelatesTo>
            <wsa:ReplyTo><wsa:Address>${ADDRESSING}/role/anonymous</wsa:Address></wsa:ReplyTo>
        </SOAP-ENV:Header>
        <SOAP-ENV:Body><d:ProbeMatches><d:ProbeMatch>
            <wsa:EndpointReference><wsa:Address>${urn}</wsa:Address></wsa:EndpointReference>
            <d:Types>${types}</d:Types>
            <d:XAddrs>http://127.9.9.9:${port}/onvif/device_service http://[::1]/onvif/device_service</d:XAddrs>
        </d:ProbeMatch></d:ProbeMatches></SOAP-ENV:Body>
    </SOAP-ENV:Envelope>`;

async function listenAt(host) {
    const socket = createSocket('udp4').bind(0, host);
    await once(socket, 'listening');
    return socket;
}

/**
 * A port on loopback that stands for a home's multicast group, and loses the first probe. Each of the `devices` is
 * `{ host, urn, port, types }`, or `{ host, answer }` for one that answers with something else. `discover` is the bridge's
 * own, aimed at that port.
 */
export async function startAnnouncing(devices) {
    const [group, ...sockets] = await Promise.all([{}, ...devices].map(({ host = HOST }) => listenAt(host)));
    let probes = 0;
    group.on('message', (message, { address, port }) => {
        const element = readRequest(String(message));
        if (++probes === 1 || element(DISCOVERY, 'Types').text !== 'dn:NetworkVideoTransmitter') return;
        const probeId = element(ADDRESSING, 'MessageID').text;
        devices.forEach((device, index) =>
            sockets[index].send(device.answer ?? matchOf(device, probeId), port, address),
        );
    });
    return {
        discover: () => discover([HOST], group.address()),
        stop: () => [group, ...sockets].forEach((socket) => socket.close()),
    };
}
