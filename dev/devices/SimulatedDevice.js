import { randomBytes } from 'node:crypto';

import { TriggerLog } from './TriggerLog.js';
import { Uplink } from './Uplink.js';
import { WifiRadio } from './WifiRadio.js';
import { labelText, newPairingCode } from '../../bridge/protocol/SyncClient.js';
import { isBatteryLow, setUpRadioOf } from '../../functions/shared/devices.js';

export const button = (label, change) => ({ type: 'button', label, change });

/**
 * What all simulated devices share: a label, power, a battery, Wi-Fi and an uplink. A kind of device overrides
 * `report`, `delivered`, `obey`, `erase`, `react`, `facts` and `controls`.
 */
export class SimulatedDevice {
    id = randomBytes(8).toString('hex');
    pairingCode = newPairingCode();
    powered = true;
    internet = true;
    ackDelaySec = 0;
    boot = 1;
    seq = 0;
    tampered = false;
    triggers = new TriggerLog(this);

    #uplink;

    /** One that `listens` holds its request open, so that commands reach it at once. */
    constructor({
        kind,
        name,
        model,
        serverUrl,
        capabilities = [],
        heartbeatSec = 30,
        batteryPct,
        listens = false,
        rssi,
        secret,
    }) {
        Object.assign(this, { kind, name, model, serverUrl, capabilities, heartbeatSec, batteryPct, listens });
        this.#uplink = new Uplink(this, secret);
        const radio = setUpRadioOf(kind);
        this.wifi = radio && new WifiRadio(radio, rssi);
    }

    /** This kind's part of the next report: `state`, and any list that is waiting to go up. */
    report() {
        return {};
    }

    /** The server has `report`, so what it carried can be dropped. */
    delivered(_report) {}

    /** Carries out one desired item, and gives `{ ok, reason }`. */
    obey(_desired) {
        return { ok: false, reason: 'unsupported' };
    }

    /** Forgets what its owner gave it, after a removal or a factory reset. */
    erase() {}

    /** Applies a change in the world from the workbench, and may give an answer to it. */
    react(_world) {}

    facts() {
        return {};
    }

    controls() {
        return [];
    }

    /** An `installed` device is already on its owner's network. */
    plugIn({ installed } = {}) {
        if (installed) this.wifi?.install();
        return this.reportNow();
    }

    /** Takes `{ ssid, password }` from a phone, and gives the failure, if any. */
    joinWifi(network) {
        const failure = this.wifi.join(network);
        if (failure) return failure;
        this.reportNow();
    }

    unplug() {
        this.powered = false;
        this.#uplink.interrupt();
    }

    async change(world) {
        if ('ackDelaySec' in world) this.ackDelaySec = world.ackDelaySec;
        if ('batteryPct' in world) this.batteryPct = world.batteryPct;
        if ('internet' in world) this.internet = world.internet;
        if (world.setUp) this.wifi?.enterSetUp();
        if (world.factoryReset) this.#uplink.startAfresh('unclaimed');
        if (world.powered === false) this.unplug();
        if (world.powered && !this.powered) Object.assign(this, { powered: true, boot: this.boot + 1, seq: 0 });
        if (world.brownOut) Object.assign(this, { boot: 1, seq: 0 });
        if (world.tampered && !this.tampered) this.triggers.add('tampered');
        if ('tampered' in world) this.tampered = Boolean(world.tampered);
        const answer = await this.react(world);
        await this.reportNow();
        return answer ?? {};
    }

    /** Resolves once the server has answered, or the attempt has failed and will be repeated. */
    reportNow() {
        return this.#uplink.reportNow();
    }

    callServer(path, options) {
        return this.#uplink.call(path, options);
    }

    get reachesServer() {
        return this.powered && this.internet && (!this.wifi || this.wifi.network?.internet);
    }

    /** What the QR code on its label says. */
    get labelText() {
        const { kind, pairingCode, wifi } = this;
        return labelText({ kind, pairingCode, name: wifi?.name });
    }

    /** What the workbench shows. `controls` are this kind's own, and `mishaps` can befall any device. */
    describe() {
        const { id, kind, name, model, pairingCode, powered, batteryPct } = this;
        const facts = {
            Link: powered ? this.#uplink.status : 'no power',
            ...(this.#uplink.setAside && { 'Set aside': this.#uplink.setAside }),
            ...(batteryPct !== undefined && { Battery: `${batteryPct}%` }),
            ...this.wifi?.facts(),
            ...this.facts(),
        };
        return { id, kind, name, model, pairingCode, facts, controls: this.controls(), mishaps: this.#mishaps() };
    }

    #mishaps() {
        const { powered, internet, tampered } = this;
        const [deaf, low] = [this.ackDelaySec === null, isBatteryLow(this)];
        return [
            button(powered ? 'Cut power' : 'Restore power', { powered: !powered }),
            button('Brown-out', { brownOut: true }),
            button(internet ? 'Cut internet' : 'Restore internet', { internet: !internet }),
            button(deaf ? 'Take commands' : 'Ignore commands', { ackDelaySec: deaf ? 0 : null }),
            this.batteryPct >= 0 && button(low ? 'New battery' : 'Drain battery', { batteryPct: low ? 100 : 12 }),
            button(tampered ? 'Close its cover' : 'Tamper with it', { tampered: !tampered }),
            this.wifi && button('Hold set-up button', { setUp: true }),
            button('Factory reset', { factoryReset: true }),
        ].filter(Boolean);
    }
}
