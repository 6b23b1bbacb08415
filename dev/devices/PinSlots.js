/** A lock's own table of guest PINs. It enforces dates and freezes with no help from the server. */
export class PinSlots {
    #slots = new Map();

    constructor(capacity) {
        this.capacity = capacity;
    }

    get size() {
        return this.#slots.size;
    }

    stateOf(id) {
        return this.#slots.get(id)?.state ?? 'revoked';
    }

    apply(id, value) {
        if (value.state === 'revoked') {
            this.#slots.delete(id);
            return { ok: true };
        }
        const held = this.#slots.get(id);
        if (!held && !value.pin) return { ok: false, reason: 'unknown' };
        if (!held && this.size >= this.capacity) return { ok: false, reason: 'full' };
        this.#slots.set(id, { ...held, ...value });
        return { ok: true };
    }

    /** `{ passwordId, opens }` for digits that are in the table. */
    match(digits, now) {
        const [passwordId, slot] = [...this.#slots].find(([, { pin }]) => pin === digits) ?? [];
        return slot && { passwordId, opens: slot.state === 'active' && now >= slot.validFrom && now < slot.validTo };
    }

    clear() {
        this.#slots.clear();
    }
}
