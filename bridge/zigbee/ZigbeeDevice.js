import { EventEmitter, on } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import { ZigbeeKeypad } from './ZigbeeKeypad.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

// Zigbee2MQTT calls a battery device offline after 25 hours, which is two of these. A lock is asked more often.
const SLEEPY_HEARTBEAT_SEC = 45000;
const LOCK_HEARTBEAT_SEC = 1500;
// A sleeping lock collects its messages every 7.5 s at the slowest, and Zigbee2MQTT gives up after 10.
const ANSWER_LIMIT_MS = 12 * SECOND_MS;
const STILL_NEWS_MS = MINUTE_MS;

const METHODS = { keypad: 'pin', rfid: 'card', fingerprint: 'fingerprint' };

const timeOf = ({ last_seen: lastSeen }) => (lastSeen ? new Date(lastSeen).getTime() || null : null);

/**
 * One device of Zigbee2MQTT. Every message repeats all that Zigbee2MQTT remembers of it, so the work here is to tell
 * what is new. Its `memory` holds its last `reading`, the `lastSeen` of that message, and its keypad's `slots`.
 */
export class ZigbeeDevice {
    isReachable = true;

    #link;
    #profile;
    #answers = new EventEmitter();

    constructor(id, link) {
        this.id = id;
        this.#link = link;
    }

    /** Takes its entry in `bridge/devices`, and what `recognise` made of that. */
    describe({ friendly_name: topic, definition }, profile) {
        const { roles, hasKeypad, tellsWhoOpened } = profile;
        this.#profile = profile;
        if (hasKeypad) this.keypad ??= new ZigbeeKeypad(this.#keypadLine());
        return Object.assign(this, {
            ...{ topic, roles, log: tellsWhoOpened ? 'live' : 'none' },
            // Until somebody renames a device, Zigbee2MQTT calls it by its address.
            name: topic === this.id ? '' : topic,
            model: [definition.vendor, definition.model].filter(Boolean).join(' '),
            heartbeatSec: roles.includes('lock') ? LOCK_HEARTBEAT_SEC : SLEEPY_HEARTBEAT_SEC,
        });
    }

    onMessage(message, origin) {
        const { memory, save, emit, log } = this.#link;
        const [before, { motion, ...reading }] = [memory.reading ?? {}, this.#profile.read(message)];
        const when = this.#whenOf(message, reading, origin);
        // Movement that was only remembered is repeated in the next real message too, and is not new then either.
        const hasMoved = motion && !memory.motion;
        const isChanged =
            (motion ?? memory.motion) !== memory.motion || !isDeepStrictEqual(before, { ...before, ...reading });
        Object.assign(memory, {
            reading: { ...before, ...reading },
            motion: motion ?? memory.motion,
            lastSeen: timeOf(message),
        });
        if (isChanged) save().catch((error) => log('saving to the disk', error));
        if (!when) return;

        if (!when.isInferred) this.isReachable = true;
        emit('heard', reading, when);
        const { ageMs } = when;
        if (hasMoved) emit('sensed', 'motion', { ageMs });
        // With no earlier reading there is no change to see, yet a door that says it is open has been opened.
        if (reading.open && before.open === undefined) emit('sensed', 'opened', { ageMs });
        if (origin.isRetained) return;
        if (this.roles.includes('lock')) this.#onLockAction(message);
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

    /** How to date a message, or null if it is old news. */
    #whenOf(message, reading, { isRetained, mayBeReplay }) {
        const { memory } = this.#link;
        const lastSeen = timeOf(message);
        if (lastSeen === null) {
            const isSame = memory.reading && isDeepStrictEqual(memory.reading, { ...memory.reading, ...reading });
            const isNothingNew = isSame && !message.action && !(this.#profile.read(message).motion && !memory.motion);
            return isRetained ? null : { isInferred: mayBeReplay && isNothingNew };
        }
        // Zigbee2MQTT also publishes by itself, as when it decides that movement has ended.
        if (!isRetained && !mayBeReplay) return { isInferred: lastSeen === memory.lastSeen };
        if (lastSeen === memory.lastSeen) return message.action && !isRetained ? {} : null;
        // Something that happened just before the bridge started is still worth an alarm.
        const ageMs = Date.now() - lastSeen;
        return Math.abs(ageMs) < STILL_NEWS_MS ? { ageMs: Math.max(0, ageMs) } : null;
    }

    #onLockAction({ action, action_user: user, action_source_name: source, door_state: door }) {
        const { memory, emit } = this.#link;
        if (door === 'error_forced_open' && memory.door !== door) emit('sensed', 'forced');
        memory.door = door;
        const method = Object.hasOwn(METHODS, String(source)) && METHODS[source];
        if (method && /^unlock(_failure.*)?$/.test(action)) {
            const opened = action === 'unlock';
            // Locks give 0xFFFF when they know of no user.
            const isKnown = opened && Number.isInteger(user) && user < 0xffff;
            emit('sensed', 'entry', {}, { method, opened, user: isKnown ? user : null });
        }
        // A change over the radio is the bridge's own.
        if (/^(pin|rfid)_code_/.test(action) && Number.isInteger(user) && source === 'keypad') {
            if (action.startsWith('pin')) this.keypad?.disown(user);
            emit('sensed', 'keysChanged', {}, { user });
        }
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

    /** All that a keypad can send is a `pin_code`, so it cannot move the bolt. */
    #keypadLine() {
        const { memory, save, publish, log } = this.#link;
        return {
            ...{ save, log, slots: (memory.slots ??= {}) },
            set: (pinCode) => publish(`${this.topic}/set`, { pin_code: pinCode }),
            get: async (user) => {
                const answers = ({ users, action }) => Boolean(users?.[user]) && !action;
                return (await this.#ask('get', { pin_code: { user } }, answers)).users[user];
            },
        };
    }
}
