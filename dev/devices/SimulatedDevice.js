import { randomBytes, randomInt } from 'node:crypto';

import { WifiRadio } from './WifiRadio.js';
import { isBatteryLow } from '../../functions/shared/devices.js';
import { setUpRadioOf } from '../../functions/shared/setUpRadio.js';
import { SECOND_MS } from '../../functions/shared/time.js';
import { postJson } from '../postJson.js';

// No 0, O, 1 or I, which are easily mistaken on a label.
const LABEL_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const RETRY_MS = 2 * SECOND_MS;
const MAX_WAIT_SEC = 25;
const PROVING_GAP_SEC = 3;

const labelGroup = () => Array.from({ length: 4 }, () => LABEL_LETTERS[randomInt(LABEL_LETTERS.length)]).join('');

const newSecret = () => randomBytes(24).toString('hex');

export const button = (label, change) => ({ type: 'button', label, change });

/**
 * The firmware that all simulated devices share. It speaks only `docs/device-protocol.md`, over HTTP. A kind of device
 * overrides `report`, `delivered`, `obey`, `erase`, `react`, `facts` and `controls`.
 */
export class SimulatedDevice {
    id = randomBytes(8).toString('hex');
    secret = newSecret();
    pairingCode = [labelGroup(), labelGroup(), labelGroup()].join('-');
    link = 'unclaimed';
    powered = true;
    internet = true;
    ackDelaySec = 0;
    boot = 1;
    seq = 0;

    #acks = [];
    #taken = new Map();
    #held = null;
    #timer = null;
    #exchanges = Promise.resolve();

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
    }) {
        Object.assign(this, { kind, name, model, serverUrl, capabilities, heartbeatSec, batteryPct, listens });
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
        if (this.link === 'removed') this.link = 'unclaimed';
        this.reportNow();
    }

    unplug() {
        this.powered = false;
        this.#interrupt();
    }

    async change(world) {
        if ('ackDelaySec' in world) this.ackDelaySec = world.ackDelaySec;
        if ('batteryPct' in world) this.batteryPct = world.batteryPct;
        if ('internet' in world) this.internet = world.internet;
        if (world.setUp) this.wifi?.enterSetUp();
        if (world.factoryReset) this.#startAfresh('unclaimed');
        if (world.powered === false) this.unplug();
        if (world.powered && !this.powered) Object.assign(this, { powered: true, boot: this.boot + 1, seq: 0 });
        const answer = await this.react(world);
        await this.reportNow();
        return answer ?? {};
    }

    /** Resolves once the server has answered, or the attempt has failed and will be repeated. */
    reportNow() {
        this.#interrupt();
        return this.#enqueue(null);
    }

    describe() {
        const { id, kind, name, model, pairingCode, powered, batteryPct } = this;
        const battery = batteryPct !== undefined;
        return {
            ...{ id, kind, name, model, pairingCode },
            facts: {
                Link: powered ? this.link : 'no power',
                ...(battery && { Battery: `${batteryPct}%` }),
                ...this.wifi?.facts(),
                ...this.facts(),
            },
            controls: [
                ...this.controls(),
                button(powered ? 'Cut power' : 'Restore power', { powered: !powered }),
                button(this.internet ? 'Cut internet' : 'Restore internet', { internet: !this.internet }),
                this.ackDelaySec === null
                    ? button('Take commands', { ackDelaySec: 0 })
                    : button('Ignore commands', { ackDelaySec: null }),
                ...(battery
                    ? [
                          isBatteryLow(this)
                              ? button('New battery', { batteryPct: 100 })
                              : button('Drain battery', { batteryPct: 12 }),
                      ]
                    : []),
                ...(this.wifi ? [button('Hold set-up button', { setUp: true })] : []),
                button('Factory reset', { factoryReset: true }),
            ],
        };
    }

    #startAfresh(link) {
        Object.assign(this, { link, secret: newSecret() });
        this.#acks = [];
        this.#taken.clear();
        this.wifi?.enterSetUp();
        this.erase();
    }

    #reachesServer() {
        return this.powered && this.internet && (!this.wifi || this.wifi.network?.internet);
    }

    #interrupt() {
        clearTimeout(this.#timer);
        this.#held?.abort();
    }

    // One exchange at a time, as on a microcontroller.
    #enqueue(held) {
        this.#exchanges = this.#exchanges.then(async () => {
            if (!this.#reachesServer() || this.link === 'removed') return;
            const pauseMs = await this.#exchange(held).catch((error) => {
                if (error.status === 410) this.#startAfresh('removed');
                else if (error.status) console.error(`${this.name}: ${JSON.stringify(error.body)}`);
                return RETRY_MS;
            });
            if (!held?.signal.aborted) this.#pause(pauseMs);
        });
        return this.#exchanges;
    }

    #pause(pauseMs) {
        clearTimeout(this.#timer);
        this.#timer = setTimeout(() => {
            this.#held?.abort();
            this.#held = this.listens ? new AbortController() : null;
            this.#enqueue(this.#held);
        }, pauseMs);
    }

    /** Gives the pause before the next exchange. */
    async #exchange(held) {
        const post = (path, body) =>
            postJson(`${this.serverUrl}/device/v1/${path}`, body, { token: this.secret, signal: held?.signal });
        if (this.link === 'unclaimed') {
            const { pairingCode, kind, model, capabilities, heartbeatSec } = this;
            const { claimed } = await post('hello', { pairingCode, kind, model, capabilities, heartbeatSec });
            if (!claimed) return RETRY_MS;
            this.link = 'claimed';
        }

        const gapSec = this.wifi?.isProving ? PROVING_GAP_SEC : this.heartbeatSec;
        const report = this.report();
        const acks = [...this.#acks];
        const { desired } = await post('sync', {
            ...report,
            boot: this.boot,
            seq: ++this.seq,
            state: { batteryPct: this.batteryPct, ...report.state },
            acks,
            waitSec: held ? Math.min(MAX_WAIT_SEC, gapSec) : 0,
        });
        this.#acks.splice(0, acks.length);
        if (this.wifi?.network) this.wifi.inSetUp = false;
        this.delivered(report);
        this.#take(desired);

        if (!this.listens) return gapSec * SECOND_MS;
        // The server answers at once while anything is unacknowledged.
        return desired.length > 0 ? RETRY_MS : 0;
    }

    #take(desired) {
        const fresh = desired.filter(({ item, rev }) => rev > (this.#taken.get(item) ?? -1));
        if (fresh.length === 0 || this.ackDelaySec === null) return;
        for (const { item, rev } of fresh) this.#taken.set(item, rev);
        setTimeout(() => {
            for (const entry of fresh.filter(({ item, rev }) => this.#taken.get(item) === rev)) {
                this.#acks.push({ item: entry.item, rev: entry.rev, ...this.obey(entry) });
            }
            this.reportNow();
        }, this.ackDelaySec * SECOND_MS);
    }
}
