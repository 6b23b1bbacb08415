/**
 * The real network, as cameras need it. Only the bridge's entry point may import this. A network has:
 *
 * - `discover(host)`: the ONVIF devices that announce themselves. `host` is given when only that one is wanted
 * - `usualPorts`: where to try a camera that does not
 * - `reaches(host, port)`: whether a camera may be looked for there
 * - `addressFor(host)`: the bridge's own address at which to serve the camera at `host` to phones, or null
 */
import { BlockList, isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';

import { isLocalHost } from '../../functions/shared/cameras.js';
import { discover, ONVIF_GROUP, USUAL_PORTS } from '../onvif/discover.js';

function isOnSubnet(host, cidr) {
    const [subnet, [address, bits]] = [new BlockList(), cidr.split('/')];
    subnet.addSubnet(address, Number(bits));
    return isIPv4(host) && subnet.check(host);
}

const ownAddresses = () =>
    Object.values(networkInterfaces())
        .flat()
        .filter(({ address, cidr }) => cidr && isLocalHost(address));

async function discoverEverywhere() {
    const from = ownAddresses().flatMap(({ address, internal }) => (internal ? [] : address));
    return (await discover(from, ONVIF_GROUP)).filter(({ host }) => isLocalHost(host));
}

function addressNear(host) {
    const own = ownAddresses();
    return (own.find(({ cidr }) => isOnSubnet(host, cidr)) ?? own.find(({ internal }) => !internal))?.address ?? null;
}

/** `ownAddress` is for a bridge whose cameras are not on the same network as the household's phones. */
export const cameraNetwork = (ownAddress) => ({
    // A program on the bridge itself cannot be found by asking the network.
    discover: async (host) => (host?.startsWith('127.') ? [] : discoverEverywhere()),
    usualPorts: USUAL_PORTS,
    reaches: isLocalHost,
    addressFor: (host) => ownAddress ?? addressNear(host),
});
