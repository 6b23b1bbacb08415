import { EventEmitter, on } from 'node:events';

import { ZigbeeKeypad } from './ZigbeeKeypad.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

// Zigbee2MQTT calls a battery device offline after 25 hours, which is two of these. A lock is asked more often.
const SLEEPY_HEARTBEAT_SEC = 45000;
const LOCK_HEARTBEAT_SEC = 1500;
// A sleeping lock collects its messages every 7.5 s at the slowest, and Zigbee2MQTT gives up after 10.
const ANSWER_LIMIT_MS = 12 * SECOND_MS;
const STILL_NEWS_MS = MINUTE_MS;
// After this long, movement counts as new, because the message that the last one ended can be lost.
const SAME_MOVEMENT_MS = 3 * MINUTE_MS;
const NO_USER = 0xffff;

const METHODS = { keypad: 'pin', rfid: 'card', fingerprint: 'fingerprint' };

const timeOf = ({ last_seen: lastSeen }) => (lastSeen ? new Date(lastSeen).getTime() || null : null);

const isCalm = (reading) => !Object.values(reading).some((value) => value === true || value === 'jammed');

/**
 * One Zigbee device. Zigbee2MQTT publishes remembered states as well as new ones, so most of the work here is telling
 * them apart. The stored `memory` holds the `lastSeen` of the device's latest message, and whatever its keypad keeps.
 */
export class ZigbeeDevice {
    isReachable = true;

    #link;
    #profile;
    #answers = new EventEmitter();
    // The latest value of each of its `sensedProperties`.
    #sensed = {};
    #movementEndsMs = 0;
    // Whether its next message is the first since the bridge or Zigbee2MQTT started.
    #isFirst = true;
    // Whether its next message may repeat values from Zigbee2MQTT's cache. The first message after `filtered_cache` is
    // set still does, because the cache is filtered only as a message leaves.
    #mayRepeat = true;

    constructor(id, link) {
        this.id = id;
        this.#link = link;
    }

    /** Takes its entry in `bridge/devices`, and what `recognise` made of that. */
    describe({ friendly_name: topic, definition }, profile) {
        const { roles, sensedProperties, hasKeypad, tellsWhoOpened } = profile;
        this.#profile = profile;
        if (hasKeypad) this.keypad ??= new ZigbeeKeypad(this.#keypadLine());
        return Object.assign(this, {
            ...{ topic, roles, sensedProperties, log: tellsWhoOpened ? 'live' : 'none' },
            // Until somebody renames a device, Zigbee2MQTT calls it by its address.
            name: topic === this.id ? '' : topic,
            model: [definition.vendor, definition.model].filter(Boolean).join(' '),
            heartbeatSec: roles.includes('lock') ? LOCK_HEARTBEAT_SEC : SLEEPY_HEARTBEAT_SEC,
        });
    }

    /**
     * Forgets any movement when Zigbee2MQTT restarts. For many sensors it ends a movement by a timer of its own, which
     * a restart loses.
     */
    onRestart() {
        this.#isFirst = true;
        this.#movementEndsMs = 0;
    }

    onMessage(message, origin) {
        const { memory, save, emit, log } = this.#link;
        const sensed = Object.entries(message).filter(([property]) => this.sensedProperties.includes(property));
        const when = this.#whenOf(message, { ...origin, isBare: sensed.length === 0 });
        const isNewDevice = memory.lastSeen === undefined;
        memory.lastSeen = timeOf(message);
        if (!origin.isRetained) [this.#isFirst, this.#mayRepeat] = [false, !origin.isUncached];
        if (isNewDevice || sensed.some(([property, value]) => value !== this.#sensed[property])) {
            save().catch((error) => log('saving to the disk', error));
        }
        if (!when) return this.#onOldNews(message, isNewDevice);

        const before = this.#sensed;
        const { motion, ...reading } = this.#profile.read(message, before);
        this.#sensed = { ...before, ...Object.fromEntries(sensed) };
        if (!when.isInferred) this.isReachable = true;
        emit('heard', reading, when);
        if (motion && performance.now() >= this.#movementEndsMs) emit('sensed', 'motion', { ageMs: when.ageMs });
        if (motion !== undefined) this.#noteMovement(motion);
        if (origin.isRetained) return;
        if (this.roles.includes('lock')) this.#onLockMessage(message, before);
        this.#answers.emit('message', message, when);
    }

    /** Asks a lock where its bolt is. A `get` only ever reads. */
    async refresh() {
        await this.#ask('get', { state: '' });
    }

    /** Sounds a siren for some `seconds`, or stops it at 0. */
    async sound(seconds) {
        await this.#ask('set', this.#profile.sirenMessage(seconds));
    }

    /** How to date a message, or null if it is old news. One that `isBare` holds nothing that the device senses. */
    #whenOf(message, { isRetained, isStarting, isBare }) {
        const [lastSeen, seenBefore] = [timeOf(message), this.#link.memory.lastSeen];
        // Zigbee2MQTT never remembers an action, and publishes the rest once for each device when it starts.
        if (message.action && !isRetained) return {};
        const mayBeRemembered = isRetained || (isStarting && this.#isFirst);
        if (lastSeen === null) return isRetained ? null : { isInferred: mayBeRemembered };

        const ageMs = Date.now() - lastSeen;
        const isRecent = Math.abs(ageMs) < STILL_NEWS_MS;
        if (mayBeRemembered) {
            // A computer with no battery for its clock starts in the past, so a new message can have the earlier date.
            const isNewer = lastSeen > (seenBefore ?? 0) || (seenBefore > Date.now() && ageMs >= 0);
            // Something that happened just before the bridge started is still worth an alarm.
            return isRecent && !isBare && isNewer ? { ageMs: Math.max(0, ageMs) } : null;
        }
        // The bridge may have connected while Zigbee2MQTT was starting, too late to be told so.
        if (this.#isFirst && isBare && !isRecent) return null;
        // Zigbee2MQTT also publishes by itself, as when it decides that movement has ended.
        return { isInferred: lastSeen === seenBefore };
    }

    #onOldNews(message, isNewDevice) {
        const { motion, ...reading } = this.#profile.read(message);
        if (motion && this.#mayRepeat) this.#noteMovement(true);
        // Some detectors give their state only when it changes, so what is remembered must serve as a first reading.
        if (isNewDevice && isCalm(reading)) this.#link.emit('heard', reading, { isInferred: true });
    }

    #noteMovement(isMoving) {
        const lastsMs = this.#mayRepeat ? Infinity : SAME_MOVEMENT_MS;
        this.#movementEndsMs = isMoving ? performance.now() + lastsMs : 0;
    }

    #onLockMessage({ action, action_user: user, action_source_name: source, door_state: door }, before) {
        const { emit } = this.#link;
        if (door === 'error_forced_open' && before.door_state !== door) emit('sensed', 'forced');
        const method = Object.hasOwn(METHODS, String(source)) && METHODS[source];
        const isKnownUser = Number.isInteger(user) && user < NO_USER;
        if (method && /^unlock(_failure.*)?$/.test(action)) {
            const opened = action === 'unlock';
            emit('sensed', 'entry', {}, { method, opened, user: opened && isKnownUser ? user : null });
        }
        const [, key, change] = /^(pin|rfid)_code_(\w+)$/.exec(action) ?? [];
        if (!key || !isKnownUser) return;
        if (key === 'pin') this.keypad?.onChanged(user, { change, isAtKeypad: source === 'keypad' });
        emit('sensed', 'keysChanged', {}, { user });
    }

    /** Publishes to the device's `get` or `set`, and gives the first message from the device that `isAnswer`. */
    async #ask(verb, request, isAnswer = (_message, { isInferred }) => !isInferred) {
        const waiting = new AbortController();
        const timer = setTimeout(
            () => waiting.abort(new Error(`${this.topic} did not answer.`)),
            ANSWER_LIMIT_MS,
        ).unref();
        try {
            const messages = on(this.#answers, 'message', { signal: waiting.signal });
            await this.#link.publish(`${this.topic}/${verb}`, request);
            for await (const [message, when] of messages) if (isAnswer(message, when)) return message;
        } finally {
            clearTimeout(timer);
            waiting.abort();
        }
    }

    async #readSlot(user) {
        const ask = () => this.#ask('get', { pin_code: { user } }, ({ users, action }) => users?.[user] && !action);
        // While any message may repeat an old status for the slot, only a second answer counts.
        if (this.#mayRepeat) await ask();
        return (await ask()).users[user];
    }

    /** All that a keypad can set is a `pin_code`, so it cannot move the bolt. */
    #keypadLine() {
        const { memory, save, publish, log } = this.#link;
        return {
            ...{ save, log, slots: (memory.slots ??= {}) },
            set: (pinCode) => publish(`${this.topic}/set`, { pin_code: pinCode }),
            read: (user) => this.#readSlot(user),
            refresh: () => this.refresh(),
        };
    }
}
