// Some locks keep their master codes in the first three slots, and none that Zigbee2MQTT knows needs more than this.
const FIRST_SLOT = 3;
const LAST_SLOT = 249;

const refusal = (reason) => Object.assign(new Error(`The lock refused the PIN: ${reason}.`), { refusal: reason });

const isEnabled = ({ status }) => status === 'enabled';

/** Digits are given only if `expose_pin` is on in Zigbee2MQTT, and some locks mask them even then. */
const hasOtherDigits = ({ pin_code: shown }, digits) => /^\d+$/.test(shown) && String(shown) !== digits;

/**
 * The PIN slots of a Zigbee lock. A slot is `{ user }`. The lock cannot say who filled one, so `line.slots` remembers
 * the tag of the PIN that the bridge put in each. Zigbee2MQTT has no way to set a lock's schedules.
 */
export class ZigbeeKeypad {
    pinLength = 6;

    #line;

    constructor(line) {
        this.#line = line;
    }

    canEnforce() {
        return false;
    }

    async findFreeSlot(taken) {
        let hasAnswered = taken.length > 0 && Boolean(await this.#read(taken[0].user));
        for (let user = FIRST_SLOT; user <= LAST_SLOT; user++) {
            if (taken.some((slot) => slot.user === user)) continue;
            const [{ value: slot, reason }] = await Promise.allSettled([this.#read(user)]);
            if (slot?.status === 'available') return { user };
            if (!slot && !hasAnswered) throw reason;
            // Zigbee2MQTT does not say how many slots there are, and gives no answer for one past the last.
            if (!slot && (await this.#read(user - 1))) break;
            hasAnswered = true;
        }
        throw refusal('full');
    }

    async write({ user }, { digits, tag }) {
        const { slots, save, set } = this.#line;
        slots[user] = tag;
        await save();
        await set({ user, user_type: 'unrestricted', user_enabled: true, pin_code: digits });
        const slot = await this.#readUntil(user, isEnabled);
        // A lock gives no reason, but this is what it does with a PIN that it has already, or of a length that it lacks.
        if (!isEnabled(slot) || hasOtherDigits(slot, digits)) throw refusal('notTaken');
    }

    async clear({ user }, { digits, tag }) {
        const { slots, save, set } = this.#line;
        if (!this.holds({ user }, { tag })) return;
        if (!hasOtherDigits(await this.#read(user), digits)) {
            await set({ user });
            const slot = await this.#readUntil(user, (one) => !isEnabled(one));
            if (isEnabled(slot)) throw new Error('The lock still has the PIN.');
        }
        delete slots[user];
        await save();
    }

    holds({ user }, { tag }) {
        return this.#line.slots[user] === tag;
    }

    /** Somebody has changed this slot at the lock, so whatever is in it now is theirs. */
    disown(user) {
        const { slots, save, log } = this.#line;
        delete slots[user];
        save().catch((error) => log('saving to the disk', error));
    }

    /** Any message may repeat an old status for the slot, so the lock is asked twice and the second answer counts. */
    async #read(user) {
        await this.#line.get(user);
        return this.#line.get(user);
    }

    /** A status that differs from the one before a change cannot be an old one, so it needs no second answer. */
    async #readUntil(user, isChanged) {
        const slot = await this.#line.get(user);
        return isChanged(slot) ? slot : this.#read(user);
    }
}
