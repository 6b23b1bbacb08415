import { BridgedDevice } from './BridgedDevice.js';
import { Clock } from './Clock.js';
import { DeviceFinder, listingOf } from './DeviceFinder.js';
import { HomeSync } from './HomeSync.js';
import { OfflineAlarm } from './OfflineAlarm.js';
import { newPairingCode, newSecret } from './protocol/SyncClient.js';
import { SECOND_MS } from '../functions/shared/time.js';
import { withTimeLimit } from '../functions/shared/timeLimit.js';

const HEARTBEAT_SEC = 120;
const RETIRE_AGAIN_MS = 30 * SECOND_MS;
const SAVE_WAIT_MS = SECOND_MS;

const newIdentity = () => ({ pairingCode: newPairingCode(), secret: newSecret() });

/**
 * Speaks Maigadi's device protocol for the devices that its `links` can reach.
 *
 * A link speaks one outside protocol, and `index.js` hands it its network. A role, in `roles/`, turns what a link says
 * into one kind of Maigadi device. A link is an `EventEmitter` with these members:
 *
 * - `start()` and `stop()` run it, and `isReady` says whether it can work now
 * - `devices` lists each `{ id, name, model, roles, isReachable, heartbeatSec }`, with whatever its roles need
 * - `hasListed` is false from a start until it knows its `devices`
 * - `search(details, signal)` gives the ids that it finds, or throws an error with a `reason`
 * - `release(id, idsInUse)`, which is optional, is called when the owner removes a device
 * - it emits "change" when `devices` or `isReady` changes, "heard" `(id, reading, when)` for a sign of life, and
 *   "sensed" `(id, type, when, details)` when something happens
 *
 * The bridge's `file` holds:
 *
 * - `identity`: its `{ pairingCode, secret }`
 * - `boot`: how many times it has started
 * - `devices`: the record of each `BridgedDevice`, by its id in the app
 * - `lastHeard`: by link and id, each device's `{ reading, stamp }`, so that one which is added later is online at once
 * - `arming`: by home, its mode and schedule
 * - `listings`: by link, what that could last see
 */
export class Bridge {
    /** Each `BridgedDevice`, by its id in the app. */
    devices = new Map();

    #file;
    #sync;
    #finder;
    #onStatus;
    #alarms = new Map();
    #retiringAtMs = new Map();
    #toldReport = null;
    #timer = null;
    #lastSave = Promise.resolve();

    /** `log(doing, error)` takes each failure, and `onStatus(status)` each change in the `HomeSync`'s status. */
    constructor({ serverUrl, file, links, log, onStatus, uptimeMs, heartbeatSec = HEARTBEAT_SEC }) {
        const unused = { boot: 0, devices: {}, lastHeard: {}, arming: {}, listings: {} };
        file.data = { identity: newIdentity(), ...unused, ...file.data };
        Object.assign(this, { serverUrl, links, log, clock: new Clock(++file.data.boot, uptimeMs) });
        this.#file = file;
        this.#onStatus = onStatus;
        this.#sync = new HomeSync(this, heartbeatSec);
        this.#finder = new DeviceFinder(this);
    }

    get identity() {
        return this.#file.data.identity;
    }

    get status() {
        return this.#sync.status;
    }

    async start() {
        // Nothing is sent before the count of starts is safe, since the server orders reports by it.
        await this.#file.save();
        for (const record of Object.values(this.#file.data.devices)) this.#open(record);
        for (const [through, link] of Object.entries(this.links)) this.#listenTo(through, link);
        this.#timer = setInterval(() => this.review(), SECOND_MS);
        this.#sync.start();
        const startLink = ([through, link]) => link.start().catch((error) => this.log(`starting ${through}`, error));
        await Promise.all(Object.entries(this.links).map(startLink));
    }

    async stop() {
        clearInterval(this.#timer);
        for (const link of Object.values(this.links)) link.removeAllListeners();
        await Promise.all([this.#sync, this.#finder, ...this.devices.values()].map((part) => part.stop()));
        await Promise.all(Object.values(this.links).map((link) => link.stop()));
        await this.#file.save();
    }

    /** A failure is logged here, so only a caller that must not go on without the save needs to wait for it. */
    save() {
        const saved = this.#file.save();
        this.#lastSave = saved.catch((error) => this.log('saving to the disk', error));
        return saved;
    }

    /** Waits for the saves that have been asked for, though not for long, since a failing disk must not stop reports. */
    async awaitSaves() {
        await Promise.allSettled([withTimeLimit(this.#lastSave, SAVE_WAIT_MS)]);
    }

    /** Resolves to whether the server answered. */
    syncNow() {
        return this.#sync.syncNow();
    }

    review() {
        for (const device of this.devices.values()) {
            if (device.record.isRetired) this.#retire(device);
            else device.review();
        }
        for (const alarm of this.#alarms.values()) alarm.review();
    }

    alarmOf(homeId) {
        if (this.#alarms.has(homeId)) return this.#alarms.get(homeId);
        const alarm = new OfflineAlarm({
            clock: this.clock,
            arming: () => this.#file.data.arming[homeId],
            onModeGuessed: () => {
                this.#sync.forgetHome();
                this.save();
            },
            sirens: () => this.#inApp().filter(({ kind, record }) => kind === 'siren' && record.homeId === homeId),
            reachServer: () => this.syncNow(),
        });
        return this.#alarms.set(homeId, alarm).get(homeId);
    }

    report() {
        const links = Object.fromEntries(Object.entries(this.links).map(([name, link]) => [name, link.isReady]));
        const added = new Set(this.#inApp().map(({ record }) => record.foundId));
        const unlisted = Object.keys(links).filter((name) => !this.links[name].hasListed);
        return { state: { links, search: this.#finder.progress }, found: this.#finder.foundExcept(added), unlisted };
    }

    /** By device id, how long ago each device was heard that has been heard since its last report. */
    signsOfLife() {
        const ages = this.#inApp().map(({ id, heardSinceReportMs }) => [id, heardSinceReportMs]);
        return Object.fromEntries(ages.filter(([, ageMs]) => ageMs !== null));
    }

    onStatus(status) {
        this.#onStatus?.(status);
        if (status === 'online') for (const device of this.#inApp()) device.retryNow();
    }

    onHome({ devices, arming, search }) {
        this.#file.data.arming = arming;
        for (const { record } of this.#inApp()) record.isRetired = !devices.some(({ id }) => id === record.id);
        for (const entry of devices) (this.devices.get(entry.id) ?? this.#add(entry)).follow(entry);
        this.save();
        const isNewSearch = search && search.id !== this.#finder.progress?.id;
        if (isNewSearch) this.#finder.search(search).then(() => this.#reportChanges());
        this.review();
        this.#reportChanges();
    }

    /** The old pairing code may be on a former owner's phone, so the bridge makes a new one. */
    async onRemoved() {
        for (const { record } of this.devices.values()) record.isRetired = true;
        this.#file.data.identity = newIdentity();
        await Promise.allSettled([this.save()]);
        this.review();
    }

    #inApp() {
        return [...this.devices.values()].filter(({ record }) => !record.isRetired);
    }

    #open(record) {
        return this.devices.set(record.id, new BridgedDevice(record, this)).get(record.id);
    }

    #add({ id, secret, foundId, homeId, alarmChoice }) {
        const unheard = { reading: {}, heard: null, triggers: [], memory: {}, isRetired: false };
        const device = this.#open({ id, secret, foundId, homeId, alarmChoice, ...unheard });
        this.#file.data.devices[id] = device.record;
        const last = this.#file.data.lastHeard[`${device.through}:${device.outsideId}`];
        device.record.heard = last?.stamp ?? null;
        if (last) device.hear(last.reading, { isInferred: true, at: null });
        return device;
    }

    #listenTo(through, link) {
        const each = (id, act) =>
            this.#inApp()
                .filter((one) => one.through === through && one.outsideId === id)
                .forEach(act);
        link.on('heard', (id, reading = {}, when = {}) => {
            const last = (this.#file.data.lastHeard[`${through}:${id}`] ??= { reading: {}, stamp: null });
            if (Object.keys(reading).some((name) => reading[name] !== last.reading[name])) this.save();
            Object.assign(last.reading, reading);
            if (!when.isInferred) last.stamp = this.clock.stamp({ ageMs: when.ageMs });
            each(id, (device) => device.hear(reading, when));
        });
        link.on('sensed', (id, ...event) => each(id, (device) => device.sense(...event)));
        link.on('change', () => {
            const [{ listings }, listing] = [this.#file.data, link.devices.map(listingOf)];
            if (JSON.stringify(listing) !== JSON.stringify(listings[through])) this.save();
            listings[through] = listing;
            this.review();
            this.#reportChanges();
        });
    }

    #reportChanges() {
        const report = JSON.stringify(this.report());
        if (report !== this.#toldReport) this.#sync.syncNow();
        this.#toldReport = report;
    }

    /** A removed device is forgotten only once its role has tidied up, as by taking guest PINs off a lock. */
    async #retire(device) {
        const { id, through, outsideId } = device;
        if (this.clock.uptimeMs() < this.#retiringAtMs.get(id)) return;
        this.#retiringAtMs.set(id, Infinity);
        try {
            await device.role.retire?.();
            await device.stop();
            this.devices.delete(id);
            delete this.#file.data.devices[id];
            this.save();
            const idsInUse = [...this.devices.values()]
                .filter((one) => one.through === through)
                .map((one) => one.outsideId);
            if (!idsInUse.includes(outsideId)) await this.links[through]?.release?.(outsideId, idsInUse);
        } catch (error) {
            this.log('tidying up after a removed device', error);
            this.#retiringAtMs.set(id, this.clock.uptimeMs() + RETIRE_AGAIN_MS);
        }
    }
}
