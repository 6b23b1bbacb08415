import { HouseholdKeys } from './HouseholdKeys.js';
import { PinSlots } from './PinSlots.js';
import { button, SimulatedDevice } from './SimulatedDevice.js';
import { supports } from '../../functions/shared/devices.js';
import { pinLengthOf } from '../../functions/shared/locks.js';
import { formatLagos, HOUR_MS, SECOND_MS } from '../../functions/shared/time.js';

export const LOCK_CAPABILITIES = ['battery', 'oneTimePins', 'weeklyPins', 'handOver'];

const RELOCK_MS = 5 * SECOND_MS;
const MAX_EVENTS = 100;

function modelOf({ kind, pinLength }) {
    if (kind === 'videoLock') return 'MG-V7';
    return Number(pinLength) === 6 ? 'MG-L6' : 'MG-L7';
}

export class Lock extends SimulatedDevice {
    #bolt = 'locked';
    #pins;
    #household;
    #events = [];
    #eventCount = 0;
    #unlockRequest;
    #lastTry = 'none';
    #relock;
    // The clock has a cell of its own, so it runs through a power cut. This is null once it has lost the time.
    #clockAheadMs = 0;

    constructor({ pinSlots = 20, ...options }) {
        const traits = { model: modelOf(options), capabilities: LOCK_CAPABILITIES, batteryPct: 78, heartbeatSec: 10 };
        super({ ...traits, listens: true, ...options });
        this.#pins = new PinSlots(pinSlots);
        this.#household = new HouseholdKeys(pinLengthOf(this.model));
    }

    report() {
        return {
            state: {
                bolt: this.#bolt,
                ...(supports(this, 'oneTimePins') && { usedPins: this.#pins.usedIds }),
                ...(supports(this, 'handOver') && { householdKeys: this.#household.count }),
            },
            events: this.#events.slice(0, MAX_EVENTS),
            unlockRequest: this.#unlockRequest,
        };
    }

    delivered({ events, unlockRequest }) {
        this.#events = this.#events.filter((event) => !events.includes(event));
        if (unlockRequest === this.#unlockRequest) this.#unlockRequest = undefined;
        // Each reply sets the clock to the server's, which is this machine's.
        if (this.reachesServer) this.#clockAheadMs = 0;
    }

    obey(desired) {
        const [item, id] = desired.item.split(':');
        if (item === 'unlockRefused') {
            this.#lastTry = 'remote unlock: refused';
            return { ok: true };
        }
        if (item === 'owner') {
            this.#household.takeOwner(desired.value);
            return { ok: true };
        }
        if (item !== 'pin') return super.obey(desired);
        if (desired.value.pin === this.#household.pin) return { ok: false, reason: 'duplicate' };
        return this.#pins.apply(id, desired.value);
    }

    /** The household's own keys outlast a removal, so that nobody is locked out of their home from afar. */
    erase() {
        this.#pins.clear();
        this.#events = [];
        this.#household.noteRemoval();
    }

    /** `card` and `fingerprint` are the number of one that the household enrolled, true for the first, or false. */
    react({
        keypad,
        card,
        fingerprint,
        jammed,
        forced,
        askUnlock,
        pinSlots,
        factoryReset,
        enrol,
        clock,
        skipHours,
        brownOut,
    }) {
        if (forced) this.triggers.add('forced');
        if (brownOut) this.#eventCount = 0;
        if (factoryReset) this.#household.factoryReset();
        if (enrol) this.#household.enrol();
        if (clock !== undefined) this.#clockAheadMs = clock === null ? null : new Date(clock) - Date.now();
        if (skipHours && this.#clockAheadMs !== null) this.#clockAheadMs += skipHours * HOUR_MS;
        if (pinSlots !== undefined) this.#pins.capacity = pinSlots;
        if (jammed !== undefined) this.#bolt = jammed ? 'jammed' : 'locked';
        if (askUnlock) this.#unlockRequest = this.#stamp();
        if (keypad !== undefined) return this.#key(keypad);
        if (card !== undefined) return this.#tryHouseholdKey('card', card);
        if (fingerprint !== undefined) return this.#tryHouseholdKey('fingerprint', fingerprint);
    }

    facts() {
        return {
            Bolt: this.#bolt,
            Clock: this.#now === null ? 'not set' : formatLagos(this.#now, 'EEE HH:mm'),
            'Owner’s PIN': this.#household.pin ?? 'erased',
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
            button('Second finger', { fingerprint: 2 }),
            button('Stranger’s finger', { fingerprint: false }),
            button('Card', { card: true }),
            this.#household.count === 0 && button('Enrol new keys', { enrol: true }),
            button(jammed ? 'Free the bolt' : 'Jam the bolt', { jammed: !jammed }),
            button('Force the lock', { forced: true }),
            button('Ask for remote unlock', { askUnlock: true }),
            size < capacity
                ? button('Fill memory', { pinSlots: size })
                : button('Free memory', { pinSlots: size + 20 }),
            // Both go offline, because a sync would put the clock right at once.
            button('Skip 6 hours offline', { internet: false, skipHours: 6 }),
            button('Lose the time offline', { internet: false, clock: null }),
        ].filter(Boolean);
    }

    get #now() {
        return this.#clockAheadMs === null ? null : Date.now() + this.#clockAheadMs;
    }

    #stamp() {
        return { boot: this.boot, seq: ++this.#eventCount };
    }

    #key(digits) {
        const guest = this.#pins.match(digits, this.#now);
        if (!guest) return this.#tryHouseholdKey('pin', digits === this.#household.pin);
        const outcome = this.#try({ method: 'guestPin', ...guest });
        if (outcome.opened) this.#pins.noteOpening(guest.passwordId);
        return outcome;
    }

    #tryHouseholdKey(method, number) {
        const credentialId = this.#household.idOf(method, Number(number));
        return this.#try({ method, credentialId, opens: Boolean(credentialId) });
    }

    #try({ opens, ...entry }) {
        if (!this.powered) return { opened: false };
        const opened = opens && this.#bolt !== 'jammed';
        const outcome = { result: opened ? 'success' : 'fail', ...(opens && !opened && { reason: 'jammed' }) };
        this.#events.push({ ...entry, ...this.#stamp(), at: this.#now ?? 0, ...outcome });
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
