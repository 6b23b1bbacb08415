import onvif from 'onvif';

import { SECOND_MS } from '../../functions/shared/time.js';

const LISTEN_MS = 4 * SECOND_MS;

/** Where makers put ONVIF, for a camera that does not announce itself. */
export const USUAL_PORTS = [80, 2020, 8000, 8080, 8899, 5000];

/**
 * Asks the real network which ONVIF devices are on it, and gives each one's `{ urn, host, port, path }`. Only the
 * bridge's entry point may import this.
 */
export function discover() {
    const found = new Map();

    function note({ probeMatches: { probeMatch } }, { address: host }) {
        // A camera often names an address that it no longer has, so only its port and path are believed.
        const url = URL.parse(/http:\S+/.exec(probeMatch.XAddrs)?.[0]);
        const urn = String(probeMatch.endpointReference.address);
        if (url) found.set(host, { urn, host, port: Number(url.port || 80), path: url.pathname });
    }
    // Printers and televisions answer too, with messages that the library reports as errors.
    const passOver = () => {};

    return new Promise((resolve, reject) => {
        onvif.Discovery.on('device', note).on('error', passOver);
        onvif.Discovery.probe({ timeout: LISTEN_MS, resolve: false }, (error) => {
            setImmediate(() => onvif.Discovery.off('device', note).off('error', passOver));
            if (error instanceof Error) reject(error);
            else resolve([...found.values()]);
        });
    });
}
