import { MINUTE_MS } from '../../functions/shared/time.js';

// Written from the protocol's page, not with the server's own rule, so that tests compare two readings of it.
function isWithinHours({ days, startMin, endMin, utcOffsetMin }, now) {
    const local = new Date(now + utcOffsetMin * MINUTE_MS);
    const minute = local.getUTCHours() * 60 + local.getUTCMinutes();
    const today = local.getUTCDay() || 7;
    if (startMin < endMin) return days.includes(today) && minute >= startMin && minute < endMin;
    return (days.includes(today) && minute >= startMin) || (days.includes(today - 1 || 7) && minute < endMin);
}

function reasonToRefuse({ state, used, validFrom, validTo, weekly }, now) {
    if (used) return 'used';
    if (state === 'frozen') return 'frozen';
    if (now === null) return 'clockUnset';
    if (now < validFrom || now >= validTo) return 'outsideDates';
    if (weekly && !isWithinHours(weekly, now)) return 'outsideHours';
}

/** A lock's own table of guest PINs, kept in flash. It enforces their limits with no help from the server. */
export class PinSlots {
    #slots = new Map();

    constructor(capacity) {
        this.capacity = capacity;
    }

    get size() {
        return this.#slots.size;
    }

    get usedIds() {
        return [...this.#slots].filter(([, { used }]) => used).map(([id]) => id);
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

    /** `{ passwordId, opens, reason }` for digits that are in the table. `now` is null while the clock is unset. */
    match(digits, now) {
        const [passwordId, slot] = [...this.#slots].find(([, { pin }]) => pin === digits) ?? [];
        if (!slot) return undefined;
        const reason = reasonToRefuse(slot, now);
        return { passwordId, opens: !reason, reason };
    }

    /** The PIN has opened the door, which uses it up if it works only once. */
    noteOpening(id) {
        const slot = this.#slots.get(id);
        if (slot.once) slot.used = true;
    }

    clear() {
        this.#slots.clear();
    }
}
