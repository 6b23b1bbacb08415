import { randomBytes } from 'node:crypto';

import { isProgrammingError } from './log.js';
import { SyncClient } from './protocol/SyncClient.js';
import { ROLES } from './roles/index.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../functions/shared/time.js';

/** A sign of life that brings no news goes in the bridge's own sync. It earns a report only this often. */
export const REFRESH_MS = 6 * HOUR_MS;
// After a power cut, Zigbee2MQTT and a Thread network take longer to start than the bridge does.
const RECONNECT_MS = 2 * MINUTE_MS;
const MISSED_HEARTBEATS = 2;
const REPORT_LIMIT_MS = 15 * SECOND_MS;
const REPORT_AGAIN_MS = 5 * SECOND_MS;
const OBEY_AGAIN_MS = 20 * SECOND_MS;
const MAX_TRIGGERS = 100;
// A sensor may tell of one thing twice, and a motion sensor tells of every step.
const SAME_TRIGGER_MS = { motion: 20 * SECOND_MS, other: SECOND_MS };

/**
 * One device in the app, which the bridge reports for. What is particular to its kind is in its `role`. Its stored
 * `record` has these fields:
 *
 * - `id`, `secret`, `foundId`, `homeId` and `alarmChoice`, as the server gave them
 * - `reading`: all that its link last said of it, and the stamp of when it was last `heard`
 * - `triggers`: the `{ id, type, stamp }` of each that the server has yet to answer
 * - `lastEventNumber`: for a device that numbers its events, the latest, since it may give one again after a power cut
 * - `memory`: whatever its role keeps
 * - `isRetired`: it has been removed from the app, and its role has yet to tidy up
 */
export class BridgedDevice {
    #bridge;
    #link;
    #seq = 0;
    #told = { summary: null, atMs: -Infinity, heard: null };
    #sending = null;
    #pause = null;
    #isDue = false;
    #isStopped = false;
    #startedMs;
    #reachedMs;
    #triggeredMs = {};
    #waitingItems = new Map();

    constructor(record, bridge) {
        const [through, roleName, ...outsideId] = record.foundId.split(':');
        Object.assign(this, { record, id: record.id, through, outsideId: outsideId.join(':') });
        Object.assign(this, { clock: bridge.clock, log: bridge.log, memory: record.memory });
        this.#bridge = bridge;
        this.#link = bridge.links[through];
        this.#startedMs = this.#reachedMs = this.clock.uptimeMs();
        this.client = new SyncClient(bridge.serverUrl, record.secret);
        this.kind = ROLES[roleName].kind;
        this.role = ROLES[roleName].create(this);
    }

    /** Its link's entry for it, which may be missing for a while after a start. */
    get outside() {
        return this.#link?.devices.find(({ id }) => id === this.outsideId);
    }

    get isReachable() {
        return Boolean(this.#link?.isReady && this.outside?.isReachable);
    }

    get reading() {
        return this.record.reading;
    }

    /** Whether it has news that the server has not answered. */
    get isUntold() {
        return this.record.triggers.length > 0 || Boolean(this.role.hasNews?.());
    }

    /** How long ago it was heard, if that was after its last report. Otherwise null. */
    get heardSinceReportMs() {
        const { heard } = this.record;
        return heard && heard !== this.#told.heard && this.#told.summary ? this.clock.ageOf(heard) : null;
    }

    save() {
        return this.#bridge.save();
    }

    /** `when` is as for `Clock.stamp`, and dates any change. A reading that `isInferred` is no sign of life. */
    hear(reading, { isInferred, ...when } = {}) {
        const before = this.reading;
        this.record.reading = { ...before, ...reading };
        // The power may fail again before the bridge has learnt the time, and this stamp could then never be dated.
        const notBefore = this.record.heard?.at ?? this.record.heard?.notBefore;
        if (!isInferred) this.record.heard = { ...this.clock.stamp({ ageMs: when.ageMs }), notBefore };
        if (reading.tampered && before.tampered === false) this.trigger('tampered', when);
        this.role.onHeard?.(before, when, reading);
        if (Object.keys(reading).some((name) => reading[name] !== before[name])) this.save();
        this.#reportIfDue();
    }

    sense(type, when, details) {
        if (details?.number <= this.record.lastEventNumber) return;
        this.record.lastEventNumber = details?.number ?? this.record.lastEventNumber;
        this.role.onSensed?.(type, when, details);
    }

    trigger(type, when) {
        const [stamp, nowMs] = [this.clock.stamp(when), this.clock.uptimeMs()];
        const isRepeat = nowMs - this.#triggeredMs[type] < (SAME_TRIGGER_MS[type] ?? SAME_TRIGGER_MS.other);
        if (stamp.boot && isRepeat) return;
        if (stamp.boot) this.#triggeredMs[type] = nowMs;
        const trigger = { id: randomBytes(6).toString('hex'), type, stamp };
        this.record.triggers = [...this.record.triggers, trigger].slice(-MAX_TRIGGERS);
        this.save();
        this.reportNow();
        if (stamp.boot) this.alarm.onTrigger(this, type);
    }

    get alarm() {
        return this.#bridge.alarmOf(this.record.homeId);
    }

    /** Takes the server's entry for it. The server takes every device offline with its bridge, and must hear again. */
    follow(entry) {
        const { homeId, alarmChoice, online, desired } = entry;
        Object.assign(this.record, { homeId, alarmChoice });
        this.role.follow?.(entry);
        if (online !== (this.#contact() === 'inTouch')) this.#told.summary = null;
        this.#take(desired);
        this.#reportIfDue();
    }

    /** The bridge calls this every second, and when a link changes. */
    review() {
        this.role.review?.();
        for (const [item, { entry, retryMs }] of this.#waitingItems) {
            if (!this.isReachable || this.clock.uptimeMs() < retryMs) continue;
            this.#waitingItems.delete(item);
            if (this.client.isLatest(entry)) this.#obey(entry);
        }
        this.#reportIfDue();
    }

    /** Reports go one at a time, so news that comes during one waits for the next. */
    reportNow() {
        this.#isDue = true;
        clearTimeout(this.#pause);
        this.#pause = null;
        // Begun in a microtask, so that all the changes from one message go in one report.
        this.#sending ??= Promise.resolve().then(() => this.#send());
    }

    /** The server is answering again, so a report that had failed need not wait. */
    retryNow() {
        if (this.#pause) this.reportNow();
    }

    stop() {
        this.#isStopped = true;
        clearTimeout(this.#pause);
        return this.role.stop?.();
    }

    /** "inTouch", "silent", or "waiting" while it is too early to say. */
    #contact() {
        const nowMs = this.clock.uptimeMs();
        if (this.isReachable) this.#reachedMs = nowMs;
        // An alarm from before a power cut has no age until the server has given the time, and must not pass for new.
        const canBeDated = this.clock.now() !== null || this.record.heard?.boot === this.clock.boot;
        if (this.role.hasUntoldAlarm?.()) return canBeDated ? 'inTouch' : 'waiting';
        if (!this.isReachable) return nowMs - this.#reachedMs < RECONNECT_MS ? 'waiting' : 'silent';
        if (this.clock.now() === null || !this.record.heard || this.role.state?.() === null) return 'waiting';
        const quietMs = this.clock.ageOf(this.record.heard) ?? Infinity;
        if (quietMs < MISSED_HEARTBEATS * this.outside.heartbeatSec * SECOND_MS) return 'inTouch';
        // After a long power cut, it is the bridge that has not been listening.
        return nowMs - this.#startedMs < RECONNECT_MS ? 'waiting' : 'silent';
    }

    #state() {
        const { batteryPct, tampered } = this.reading;
        return { batteryPct, tampered, ...this.role.state?.() };
    }

    #summary() {
        return JSON.stringify([this.#contact(), this.#state()]);
    }

    #reportIfDue() {
        if (this.#contact() === 'waiting' || this.#sending || this.#pause) return;
        const { summary, atMs, heard } = this.#told;
        const isStale = heard !== this.record.heard && this.clock.uptimeMs() - atMs >= REFRESH_MS;
        const hasNews = this.#isDue || this.isUntold || this.client.hasAnswers || summary !== this.#summary();
        if (hasNews || isStale) this.reportNow();
    }

    async #send() {
        const canSend = !this.#isStopped && !this.record.isRetired && this.#contact() !== 'waiting';
        try {
            if (canSend) await this.#exchange();
        } catch (error) {
            // A network failure and a removed device (410) are not logged here, because the bridge's own sync handles both.
            const isRefused = error.status && error.status !== 410;
            if (isRefused || isProgrammingError(error)) this.log(`reporting for ${this.outside?.name}`, error);
            if (!this.#isStopped) this.#pause = setTimeout(() => this.reportNow(), REPORT_AGAIN_MS);
        }
        this.#sending = null;
        if (canSend) this.#reportIfDue();
    }

    async #exchange() {
        const { clock, record, role } = this;
        const told = { summary: this.#summary(), atMs: clock.uptimeMs(), heard: record.heard };
        const { triggers } = record;
        // A moment from before the bridge knew the time can be dated only until its next start.
        if (record.heard) record.heard.at = clock.timeOf(record.heard);
        const report = {
            boot: clock.boot,
            seq: ++this.#seq,
            state: this.#state(),
            heardAgoMs: (record.heard && clock.ageOf(record.heard)) ?? undefined,
            silent: this.#contact() === 'silent' || undefined,
            homeIsOff: this.alarm.isOff,
            triggers: triggers.map(({ id, type, stamp }) => ({
                ...{ id, type, at: clock.timeOf(stamp) },
                ageMs: stamp.boot === clock.boot ? clock.ageOf(stamp) : null,
            })),
            ...role.report?.(),
        };
        this.#isDue = false;
        // If a power cut undid an all-clear that had been sent, the old alarm would ring again. An alarm never waits.
        if (triggers.length === 0 && !role.hasUntoldAlarm?.()) await this.#bridge.awaitSaves();
        const { time, desired, setAside = [] } = await this.client.sync(report, AbortSignal.timeout(REPORT_LIMIT_MS));
        if (this.#isStopped) return;
        clock.set(time, told.atMs);
        for (const { field, message } of setAside) this.log(`reporting ${field}`, new Error(message));
        this.#told = told;
        record.triggers = record.triggers.filter((trigger) => !triggers.includes(trigger));
        role.delivered?.(report);
        this.save();
        this.#take(desired);
    }

    #take(desired) {
        for (const entry of this.client.take(desired)) this.#obey(entry);
    }

    async #obey(entry) {
        try {
            const verdict = (await this.role.obey?.(entry)) ?? { ok: false, reason: 'unsupported' };
            this.client.answer(entry, verdict);
            this.reportNow();
        } catch (error) {
            // No answer is given, so the app goes on saying that the device has not confirmed it.
            this.log(`sending a change to ${this.outside?.name ?? 'a device'}`, error);
            const retryMs = this.clock.uptimeMs() + (this.isReachable ? OBEY_AGAIN_MS : 0);
            // A test that sounded long after it was asked for would frighten the household.
            if (this.client.isLatest(entry) && entry.item !== 'test')
                this.#waitingItems.set(entry.item, { entry, retryMs });
        }
    }
}
