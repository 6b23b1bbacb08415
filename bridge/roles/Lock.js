import { GuestPins } from './GuestPins.js';

const MAX_EVENTS = 100;
// About a month of a busy door. Beyond that, the oldest unsent entries give way.
const MAX_KEPT_ENTRIES = 2000;

/**
 * A lock's bolt, log and guest PINs. It has no way to open the door. Its memory holds:
 *
 * - `pins`: see `GuestPins.js`
 * - `entries`: the log entries that the server has yet to answer, each with a `stamp`
 * - `enrolments`: by the lock's number for a user, how often that user's keys have changed; "all" is for every user
 */
class Lock {
    #device;
    #memory;
    #pins;
    #entrySeq = 0;
    #toldTimedPins = null;
    #listeningSinceMs = null;
    #logRequest = null;

    constructor(device) {
        this.#device = device;
        this.#memory = Object.assign(device.memory, { pins: {}, entries: [], enrolments: {}, ...device.memory });
        this.#pins = new GuestPins(device, this.#memory.pins);
    }

    state() {
        const { bolt } = this.#device.reading;
        return bolt ? { bolt, usedPins: this.#pins.usedIds() } : null;
    }

    hasNews() {
        return this.#memory.entries.length > 0 || JSON.stringify(this.#pins.timed()) !== this.#toldTimedPins;
    }

    report() {
        const { clock, outside, client } = this.#device;
        const timedPins = this.#pins.timed();
        const events = this.#memory.entries.slice(0, MAX_EVENTS).map(({ stamp, ...entry }) => {
            // The time is worked out once and stored, because the server recognises a repeated entry by its time.
            stamp.at ??= clock.timeOf(stamp);
            return { ...entry, at: stamp.at ?? 0 };
        });
        const listeningMs = outside?.log === 'live' ? clock.uptimeMs() - (this.#listeningSinceMs ?? Infinity) : 0;
        return {
            events,
            ...((client.hasAnswers || JSON.stringify(timedPins) !== this.#toldTimedPins) && { timedPins }),
            ...(outside?.log !== 'kept' && { logUnbrokenMs: Math.max(0, Math.round(listeningMs)) }),
        };
    }

    delivered({ events, timedPins }) {
        const isSent = (entry) => events.some(({ boot, seq }) => boot === entry.boot && seq === entry.seq);
        this.#memory.entries = this.#memory.entries.filter((entry) => !isSent(entry));
        if (timedPins) this.#toldTimedPins = JSON.stringify(timedPins);
    }

    async obey({ item, value }) {
        if (item.startsWith('pin:')) return this.#pins.apply(item.slice('pin:'.length), value);
        if (item !== 'log') return undefined;
        // The server wants to know that nobody came in, so the lock must be heard at or after `value.at`.
        if (this.#device.clock.now() < value.at) {
            await new Promise((resolve) => (this.#logRequest = { at: value.at, resolve }));
        }
        await this.#device.outside.refresh();
        return { ok: true };
    }

    onSensed(type, when, details) {
        if (type === 'forced' || type === 'tampered') this.#device.trigger(type, when);
        if (type === 'entry') this.#logEntry(details, when);
        if (type === 'keysChanged') this.#onKeysChanged(details);
        this.#device.save();
    }

    review() {
        const { clock, isReachable } = this.#device;
        // Every PIN is read back after a break, because a lock runs on batteries and may have been used meanwhile.
        if (isReachable && this.#listeningSinceMs === null) this.#pins.doubt('all');
        this.#listeningSinceMs = isReachable ? (this.#listeningSinceMs ?? clock.uptimeMs()) : null;
        if (clock.now() >= this.#logRequest?.at) this.#logRequest.resolve();
        this.#pins.review();
    }

    retire() {
        return this.#pins.revokeAll();
    }

    #onKeysChanged({ user }) {
        const { enrolments } = this.#memory;
        enrolments[user] = (enrolments[user] ?? 0) + 1;
        this.#pins.doubt(user);
        this.#pins.review();
    }

    #logEntry({ method, opened, user = null, key = 0, reason }, when) {
        const { clock, alarm } = this.#device;
        const { entries, enrolments } = this.#memory;
        const passwordId = method === 'pin' ? this.#pins.idOfUser(user) : undefined;
        // A lock gives a deleted user's number to the next person, who must not inherit the name.
        const credentialId = user === null ? null : [user, key, enrolments.all ?? 0, enrolments[user] ?? 0].join('-');
        const entry = {
            ...{ boot: clock.boot, seq: ++this.#entrySeq, stamp: clock.stamp(when), reason },
            ...(passwordId ? { method: 'guestPin', passwordId } : { method, credentialId }),
            result: opened ? 'success' : 'fail',
        };
        this.#memory.entries = [...entries, entry].slice(-MAX_KEPT_ENTRIES);
        if (opened && passwordId) this.#pins.noteUse(passwordId);
        this.#device.reportNow();
        if (opened && entry.stamp.boot) alarm.onKey({ isGuest: Boolean(passwordId) });
    }
}

export const lockRole = {
    kind: 'lock',
    traits: ({ keypad }) =>
        keypad && {
            capabilities: ['guestPins', 'weeklyPins', ...(keypad.takesOneTimePins ? ['oneTimePins'] : [])],
            pinLength: keypad.pinLength,
        },
    create: (device) => new Lock(device),
};
