// A household numbers its own PINs from the bottom, so those slots are used last. Some locks keep master codes in 0 to 2.
const SLOT_RANGES = [
    [10, 249],
    [3, 9],
];

const refusal = (reason) => Object.assign(new Error(`The lock refused the PIN: ${reason}.`), { refusal: reason });

const isEnabled = ({ status }) => status === 'enabled';

// Some locks hide a PIN behind stars or zeros. No guest PIN is one repeated digit, so that can only be such a mask.
const isMask = (shown) => !/^\d+$/.test(shown) || /^(\d)\1*$/.test(shown);

const isFilled = ({ status }) => status !== 'available';

/**
 * The PIN slots of a Zigbee lock. A slot is `{ user }`. The lock cannot say who filled one, so `line.slots` holds these
 * for each that the bridge has filled:
 *
 * - `tag`: that of the PIN which it put there
 * - `showedDigits`: the lock read back that PIN's true digits. Some locks give stars, zeros or nothing
 * - `hasAnnounced`, `isChangedAtKeypad`: the lock has told of that PIN being added, and of a change at its keypad since
 */
export class ZigbeeKeypad {
    pinLength = 6;
    // The bridge never hears of a PIN that is used during a power cut, so it cannot promise that one works only once.
    takesOneTimePins = false;

    #line;

    constructor(line) {
        this.#line = line;
    }

    /** Zigbee2MQTT has no way to set a lock's schedules. */
    canEnforce() {
        return false;
    }

    async findFreeSlot(taken) {
        let [hasAnswered, silence] = [taken.length > 0, null];
        for (const [first, last] of SLOT_RANGES) {
            for (let user = first; user <= last; user++) {
                if (taken.some((slot) => slot.user === user)) continue;
                const slot = await this.#line.read(user).catch((error) => void (silence = error));
                // Zigbee2MQTT does not say how many slots there are, and gives no answer for one past the last.
                if (!slot) break;
                if (!isFilled(slot)) return { user };
                hasAnswered = true;
            }
        }
        if (!hasAnswered) throw silence;
        // A slot may have gone unanswered because the lock is out of reach, and not because it is full. This throws if
        // so.
        await this.#line.refresh();
        throw refusal('full');
    }

    async write({ user }, { digits, tag }) {
        const { slots, save, set } = this.#line;
        slots[user] = { tag, showedDigits: false, hasAnnounced: false, isChangedAtKeypad: false };
        await save();
        await set({ user, user_type: 'unrestricted', user_enabled: true, pin_code: digits });
        const slot = await this.#readExpecting(user, isEnabled);
        const showedDigits = slot.pin_code === digits;
        // A lock silently ignores a PIN that it already has, or whose length it does not accept.
        if (!isEnabled(slot) || !(showedDigits || isMask(slot.pin_code))) throw refusal('notTaken');
        slots[user].showedDigits = showedDigits;
        await save();
    }

    /** "held" if the slot still has this PIN, and otherwise "gone". */
    async inspect({ user }, pin) {
        const slot = await this.#readExpecting(user, isFilled);
        return isFilled(slot) && this.#isOurs(user, slot, pin) ? 'held' : 'gone';
    }

    async clear({ user }, pin) {
        if ((await this.inspect({ user }, pin)) === 'held') {
            await this.#line.set({ user });
            const slot = await this.#readExpecting(user, (one) => !isEnabled(one));
            if (isEnabled(slot)) throw new Error('The lock still has the PIN.');
        }
        delete this.#line.slots[user];
        await this.#line.save();
    }

    /** The lock says that a slot's PIN was "added", "changed" or "deleted". */
    onChanged(user, { change, isAtKeypad }) {
        const filled = this.#line.slots[user];
        if (!filled) return;
        // The first addition is the bridge's own, whatever source the lock gives for it.
        if (change === 'added' && !filled.hasAnnounced) filled.hasAnnounced = true;
        else if (isAtKeypad) filled.isChangedAtKeypad = true;
        this.#line.save().catch((error) => this.#line.log('saving to the disk', error));
    }

    /**
     * The digits decide, where the lock shows them. Otherwise a slot that the bridge filled is its own until it hears of
     * a change, because leaving a revoked PIN on the lock is worse than clearing one that can be entered again.
     */
    #isOurs(user, { pin_code: shown }, { digits, tag }) {
        const filled = this.#line.slots[user];
        if (filled?.tag !== tag) return false;
        return filled.showedDigits && /^\d+$/.test(shown) ? shown === digits : !filled.isChangedAtKeypad;
    }

    /** A lock can be slow to store a change, so an answer that is not the expected one is checked by a second. */
    async #readExpecting(user, isExpected) {
        const slot = await this.#line.read(user);
        return isExpected(slot) ? slot : this.#line.read(user);
    }
}
