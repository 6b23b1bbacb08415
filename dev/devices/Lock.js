import { PinSlots } from './PinSlots.js';
import { button, SimulatedDevice } from './SimulatedDevice.js';
import { pinLengthOf } from '../../functions/shared/locks.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const RELOCK_MS = 5 * SECOND_MS;
const MAX_EVENTS = 100;
const OWNER_DIGITS = '7391582';

function modelOf({ kind, pinLength }) {
    if (kind === 'videoLock') return 'MG-V7';
    return Number(pinLength) === 6 ? 'MG-L6' : 'MG-L7';
}

export class Lock extends SimulatedDevice {
    #bolt = 'locked';
    #pins;
    #ownerPin;
    #events = [];
    #eventCount = 0;
    #unlockRequest;
    #lastTry = 'none';
    #relock;

    constructor({ pinSlots = 20, ...options }) {
        const traits = { model: modelOf(options), capabilities: ['battery'], batteryPct: 78, heartbeatSec: 10 };
        super({ ...traits, listens: true, ...options });
        this.#pins = new PinSlots(pinSlots);
        this.#ownerPin = OWNER_DIGITS.slice(0, pinLengthOf(this.model));
    }

    report() {
        return {
            state: { bolt: this.#bolt },
            events: this.#events.slice(0, MAX_EVENTS),
            unlockRequest: this.#unlockRequest,
        };
    }

    delivered({ events, unlockRequest }) {
        this.#events = this.#events.filter((event) => !events.includes(event));
        if (unlockRequest === this.#unlockRequest) this.#unlockRequest = undefined;
    }

    obey(desired) {
        const [item, id] = desired.item.split(':');
        if (item === 'unlockRefused') {
            this.#lastTry = 'remote unlock: refused';
            return { ok: true };
        }
        if (item !== 'pin') return super.obey(desired);
        if (desired.value.pin === this.#ownerPin) return { ok: false, reason: 'duplicate' };
        return this.#pins.apply(id, desired.value);
    }

    erase() {
        this.#pins.clear();
        this.#events = [];
    }

    /** `card` and `fingerprint` are true for one that the lock knows. */
    react({ keypad, card, fingerprint, jammed, askUnlock, pinSlots }) {
        if (pinSlots !== undefined) this.#pins.capacity = pinSlots;
        if (jammed !== undefined) this.#bolt = jammed ? 'jammed' : 'locked';
        if (askUnlock) this.#unlockRequest = this.#stamp();
        if (keypad !== undefined) return this.#key(keypad);
        if (card !== undefined) return this.#try({ method: 'card', opens: card });
        if (fingerprint !== undefined) return this.#try({ method: 'fingerprint', opens: fingerprint });
    }

    facts() {
        return {
            Bolt: this.#bolt,
            'Owner’s PIN': this.#ownerPin,
            'Guest PINs': `${this.#pins.size} of ${this.#pins.capacity}`,
            'Last try': this.#lastTry,
        };
    }

    controls() {
        const jammed = this.#bolt === 'jammed';
        const { size, capacity } = this.#pins;
        return [
            { type: 'text', label: 'Keypad', field: 'keypad' },
            button('Fingerprint', { fingerprint: true }),
            button('Stranger’s finger', { fingerprint: false }),
            button('Card', { card: true }),
            button(jammed ? 'Free the bolt' : 'Jam the bolt', { jammed: !jammed }),
            button('Ask for remote unlock', { askUnlock: true }),
            size < capacity
                ? button('Fill memory', { pinSlots: size })
                : button('Free memory', { pinSlots: size + 20 }),
        ];
    }

    #stamp() {
        return { boot: this.boot, seq: ++this.#eventCount };
    }

    #key(digits) {
        const guest = this.#pins.match(digits, Date.now());
        return this.#try(
            guest ? { method: 'guestPin', ...guest } : { method: 'pin', opens: digits === this.#ownerPin },
        );
    }

    #try({ opens, ...entry }) {
        if (!this.powered) return { opened: false };
        this.#events.push({ ...entry, ...this.#stamp(), at: Date.now(), result: opens ? 'success' : 'fail' });
        const opened = Boolean(opens) && this.#bolt !== 'jammed';
        this.#lastTry = `${entry.method}: ${opened ? 'opened' : 'stayed shut'}`;
        if (opened) this.#drawBolt();
        return { opened };
    }

    #drawBolt() {
        this.#bolt = 'unlocked';
        clearTimeout(this.#relock);
        this.#relock = setTimeout(() => {
            if (this.#bolt === 'unlocked') this.#bolt = 'locked';
            this.reportNow();
        }, RELOCK_MS);
    }
}
