import { randomBytes, randomInt } from 'node:crypto';

import { SECOND_MS } from '../../functions/shared/time.js';

const PROVING_MS = 30 * SECOND_MS;

/** The 2.4 GHz networks in range of every simulated device. */
const NETWORKS = [
    { name: 'Okafor Home', password: 'jollof rice 24', internet: true, rssi: -48 },
    { name: 'Shop MiFi ', password: ' spaces count ', internet: true, rssi: -66 },
    { name: 'No Data', password: 'recharge me', internet: false, rssi: -83 },
];

/** A device's Wi-Fi, and the set-up mode in which a phone can give it a network. */
export class WifiRadio {
    network = null;
    inSetUp = true;
    #joinedAt = 0;

    constructor({ transport, name }, rssi = -randomInt(45, 85)) {
        const serial = transport === 'ble' ? randomBytes(2).toString('hex').toUpperCase() : '';
        Object.assign(this, { transport, name: name + serial, rssi });
    }

    install() {
        Object.assign(this, { network: NETWORKS[0], inSetUp: false });
    }

    enterSetUp() {
        Object.assign(this, { network: null, inSetUp: true });
    }

    /** What a scan finds, in no order. The home network has a second access point, as a mesh or a repeater gives. */
    scan() {
        const repeater = { ...NETWORKS[0], rssi: -80 };
        return [repeater, ...NETWORKS.toReversed()].map(({ name, rssi }) => ({ ssid: name, rssi, isOpen: false }));
    }

    /** Gives the failure, if any. Either way it has left the network that it was on. */
    join({ ssid, password }) {
        this.network = null;
        const network = NETWORKS.find(({ name }) => name === ssid);
        if (!network) return 'noSuchNetwork';
        if (network.password !== password) return 'wrongPassword';
        this.network = network;
        this.#joinedAt = Date.now();
    }

    /** True while the phone may be waiting to hear that a new network works. */
    get isProving() {
        return Date.now() - this.#joinedAt < PROVING_MS;
    }

    facts() {
        const joined = { 'Wi-Fi': this.network?.name ?? 'none' };
        if (!this.inSetUp) return joined;
        const choices = NETWORKS.map(({ name, password, internet }) => [
            `“${name}”`,
            `password “${password}”${internet ? '' : ', no internet'}`,
        ]);
        return { ...joined, 'In set-up as': this.name, ...Object.fromEntries(choices) };
    }
}
