import { randomInt } from 'node:crypto';

import { nextOpening } from '../../functions/shared/locks.js';
import { LAGOS_OFFSET_MS, MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

const TRY_AGAIN_MS = 20 * SECOND_MS;
const OFFER_AGAIN_MS = 10 * MINUTE_MS;
// After a power cut, the router usually has the internet again within this time, and with it the bridge has a clock.
const CLOCK_WAIT_MS = 5 * MINUTE_MS;

/** A PIN's dates and hours as a lock keeps them, in its local time. */
const limitsOf = ({ validFrom, validTo, weekly = null }) => ({
    localFrom: validFrom + LAGOS_OFFSET_MS,
    localTo: validTo + LAGOS_OFFSET_MS,
    weekly,
});

/**
 * Keeps one lock's guest PINs as their owner wants them. A PIN that must not open the door is taken off the lock, since
 * not every lock can disable one. Each stored PIN has these fields:
 *
 * - `digits`, and a random `tag` by which the lock's `keypad` tells our slot from anybody else's
 * - `wanted`: the server's latest `{ state, validFrom, validTo, weekly }`
 * - `slot`: where it may be on the lock, or null. It is stored before the lock is told, so that none is ever forgotten
 * - `written`: the limits that have been read back from that slot, as text, or null
 * - `isDeleted`: somebody has deleted it at the lock, or in its maker's app
 * - `removeAt`: only if the lock has no schedule for it, so that the bridge puts it on and takes it off. It is the end
 *   of the earliest opening after which the PIN has not been seen to be off the lock
 */
export class GuestPins {
    #device;
    #pins;
    #queue = Promise.resolve();
    #isReviewing = false;
    #startedMs;
    // By id, the `{ atMs, isRefusal }` of each PIN whose latest change failed.
    #failures = new Map();

    constructor(device, pins) {
        this.#device = device;
        this.#pins = pins;
        this.#startedMs = device.clock.uptimeMs();
    }

    /** Gives `{ ok, reason }` once the lock has been read back, and throws if it cannot be reached. */
    async apply(id, { pin: digits, ...wanted }) {
        if (!this.#pins[id] && !digits)
            return wanted.state === 'revoked' ? { ok: true } : { ok: false, reason: 'unknown' };
        const unwritten = { slot: null, written: null, removeAt: null };
        const pin = (this.#pins[id] ??= { digits, tag: randomInt(1, 2 ** 31), ...unwritten });
        Object.assign(pin, { wanted, isDeleted: false });
        try {
            await this.#settleInTurn(id);
            return { ok: true };
        } catch (error) {
            if (!error.refusal) throw error;
            // The app now says that this PIN does not work, so it must not start to work later.
            if (pin.wanted === wanted) pin.wanted = { ...wanted, state: 'frozen' };
            await this.#settleInTurn(id);
            return { ok: false, reason: error.refusal };
        }
    }

    async revokeAll() {
        await Promise.all(Object.keys(this.#pins).map((id) => this.apply(id, { state: 'revoked' })));
    }

    /** Puts on and takes off what time alone has made due, and finishes what a power cut left half done. */
    async review() {
        const { isReachable, log } = this.#device;
        if (!isReachable || this.#isReviewing) return;
        const due = Object.keys(this.#pins).filter((id) => this.#isDue(id));
        this.#isReviewing = due.length > 0;
        const settle = (id) => this.#settleInTurn(id).catch((error) => log('changing a guest PIN on time', error));
        await Promise.all(due.map(settle));
        this.#isReviewing = false;
    }

    /** Somebody has changed this `user`, or "all". A guest whom they deleted is not put back until the app next asks. */
    async noticeDeletions(user) {
        const check = async (pin) => {
            if (pin.written === null || (await this.#device.outside.keypad.holds(pin.slot, pin))) return;
            Object.assign(pin, { slot: null, written: null, removeAt: null, isDeleted: true });
            await this.#device.save();
        };
        const affected = Object.values(this.#pins).filter(({ slot }) => user === 'all' || slot?.user === user);
        await Promise.all(affected.map((pin) => this.#inTurn(() => check(pin))));
    }

    /** The report's `timedPins`, from which the server can tell by itself that a removal is overdue. */
    timed() {
        return Object.entries(this.#pins)
            .filter(([, { removeAt, isDeleted }]) => removeAt !== null || isDeleted)
            .map(([id, { removeAt, written, isDeleted }]) => ({
                ...{ id, removeAt },
                missing: isDeleted || (!written && this.#failures.has(id)),
            }));
    }

    idOfUser(user) {
        return Object.keys(this.#pins).find((id) => this.#pins[id].slot?.user === user);
    }

    /** What should be on the lock now: the `written` and `removeAt` that the PIN should have, and its `limits`. */
    #planFor(pin) {
        const { clock, outside } = this.#device;
        const [{ wanted }, now] = [pin, clock.now()];
        if (wanted.state !== 'active' || pin.isDeleted) return { written: null, removeAt: null };

        const limits = limitsOf(wanted);
        if (outside.keypad.canEnforce(limits)) {
            // Taking it off at its end as well covers a lock whose own clock is wrong.
            const isOver = now === null ? pin.slot === null : now >= wanted.validTo;
            return { written: isOver ? null : JSON.stringify(limits), removeAt: null, limits };
        }
        if (now === null) {
            const isWaiting = clock.uptimeMs() - this.#startedMs < CLOCK_WAIT_MS;
            return { written: isWaiting ? pin.written : null, removeAt: pin.removeAt, limits: null };
        }
        const opening = nextOpening(wanted, now);
        return { written: opening?.from <= now ? 'always' : null, removeAt: opening?.to ?? null, limits: null };
    }

    #isDue(id) {
        const [pin, failure] = [this.#pins[id], this.#failures.get(id)];
        const { written, removeAt } = this.#planFor(pin);
        // Offering a refused PIN every few seconds would drain the lock's battery, but taking one off cannot wait.
        const waitMs = failure?.isRefusal && written !== null ? OFFER_AGAIN_MS : TRY_AGAIN_MS;
        if (this.#device.clock.uptimeMs() - failure?.atMs < waitMs) return false;
        const isHalfDone = pin.slot !== null && pin.written === null;
        return written !== pin.written || removeAt !== pin.removeAt || isHalfDone || pin.wanted.state === 'revoked';
    }

    /** One change at a time, so that two PINs never choose the same slot. */
    #inTurn(work) {
        return (this.#queue = this.#queue.then(work, work));
    }

    async #settleInTurn(id) {
        try {
            await this.#inTurn(() => this.#settle(id));
            this.#failures.delete(id);
        } catch (error) {
            this.#failures.set(id, { atMs: this.#device.clock.uptimeMs(), isRefusal: Boolean(error.refusal) });
            throw error;
        }
    }

    async #settle(id) {
        const [device, pin] = [this.#device, this.#pins[id]];
        if (!pin) return;
        // A full disk must not keep a PIN on the lock, so this save is not waited for.
        device.save();
        const needsLock = pin.slot !== null || pin.wanted.state === 'active';
        if (needsLock && !device.isReachable) throw new Error('The lock cannot be reached.');

        const [{ written, removeAt, limits }, { state }] = [this.#planFor(pin), pin.wanted];
        if (pin.slot !== null && (written === null || written !== pin.written)) await this.#takeOff(pin);
        pin.removeAt = removeAt;
        if (written !== null && pin.slot === null) await this.#putOn(pin, written, limits);
        if (state === 'revoked') delete this.#pins[id];
        await device.save();
    }

    async #takeOff(pin) {
        pin.written = null;
        await Promise.allSettled([this.#device.save()]);
        await this.#device.outside.keypad.clear(pin.slot, pin);
        pin.slot = null;
    }

    async #putOn(pin, written, limits) {
        const { keypad } = this.#device.outside;
        pin.slot = await keypad.findFreeSlot(Object.values(this.#pins).flatMap(({ slot }) => slot ?? []));
        await this.#device.save();
        await keypad.write(pin.slot, pin, limits);
        pin.written = written;
    }
}
