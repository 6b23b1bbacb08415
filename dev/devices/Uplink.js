import { newSecret, SyncClient } from '../../bridge/protocol/SyncClient.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const RETRY_MS = 2 * SECOND_MS;
const MAX_WAIT_SEC = 25;
const PROVING_GAP_SEC = 3;

/** A simulated device's only way to the server. It speaks `docs/device-protocol.md`, over HTTP. */
export class Uplink {
    /** "claimed", or else why it is waiting to be: "unclaimed" or "removed". */
    status = 'unclaimed';
    /** The fields of the last report that the server did not take. */
    setAside = '';

    #device;
    #client;
    #held = null;
    #timer = null;
    #exchanges = Promise.resolve();

    constructor(device, secret = newSecret()) {
        this.#device = device;
        this.#client = new SyncClient(device.serverUrl, secret);
    }

    reportNow() {
        this.interrupt();
        return this.#enqueue(null);
    }

    /** Calls a route under `device/v1/` as this device, apart from its syncs. */
    async call(path, options) {
        if (!this.#device.reachesServer) throw new Error('The device has no connection.');
        return this.#client.call(path, options);
    }

    /** Drops the held request and the next heartbeat. */
    interrupt() {
        clearTimeout(this.#timer);
        this.#held?.abort();
    }

    /** Gives the device a new identity, after a removal or a factory reset. */
    startAfresh(status) {
        this.status = status;
        this.#client = new SyncClient(this.#device.serverUrl, newSecret());
        const { wifi } = this.#device;
        // One that was removed while it was unplugged hears of that on the network that its next owner has just given it.
        if (status !== 'removed' || !wifi?.inSetUp) wifi?.enterSetUp();
        this.#device.triggers.forget();
        this.#device.erase();
    }

    // One exchange at a time, as on a microcontroller.
    #enqueue(held) {
        this.#exchanges = this.#exchanges.then(async () => {
            if (!this.#device.reachesServer) return;
            const pauseMs = await this.#exchange(held).catch((error) => {
                if (error.status === 410) {
                    this.startAfresh('removed');
                    return 0;
                }
                if (error.status) console.error(`${this.#device.name}: ${JSON.stringify(error.body)}`);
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
            this.#held = this.#device.listens ? new AbortController() : null;
            this.#enqueue(this.#held);
        }, pauseMs);
    }

    /** Gives the pause before the next exchange. */
    async #exchange(held) {
        const device = this.#device;
        if (this.status !== 'claimed') {
            const { pairingCode, kind, model, capabilities, heartbeatSec } = device;
            const body = { pairingCode, kind, model, capabilities, heartbeatSec };
            const { claimed } = await this.#client.call('hello', { body, signal: held?.signal });
            if (!claimed) return RETRY_MS;
            this.status = 'claimed';
        }

        const gapSec = device.wifi?.isProving ? PROVING_GAP_SEC : device.heartbeatSec;
        const report = device.report();
        const triggers = device.triggers.forReport();
        const whole = {
            ...report,
            boot: device.boot,
            seq: ++device.seq,
            state: { batteryPct: device.batteryPct, tampered: device.tampered, ...report.state },
            triggers,
            waitSec: held ? Math.min(MAX_WAIT_SEC, gapSec) : 0,
        };
        const { desired, setAside = [] } = await this.#client.sync(whole, held?.signal);
        this.setAside = setAside.map(({ field }) => field).join(', ');
        if (device.wifi?.network) device.wifi.inSetUp = false;
        device.triggers.forget(triggers);
        device.delivered(report);
        this.#take(desired);

        if (!device.listens) return gapSec * SECOND_MS;
        // The server answers at once while anything is unacknowledged.
        return desired.length > 0 ? RETRY_MS : 0;
    }

    #take(desired) {
        const { ackDelaySec } = this.#device;
        const fresh = ackDelaySec === null ? [] : this.#client.take(desired);
        if (fresh.length === 0) return;
        setTimeout(() => {
            for (const entry of fresh.filter((each) => this.#client.isLatest(each))) {
                this.#client.answer(entry, this.#device.obey(entry));
            }
            this.reportNow();
        }, ackDelaySec * SECOND_MS);
    }
}
