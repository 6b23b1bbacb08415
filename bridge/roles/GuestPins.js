import { randomInt } from 'node:crypto';

import { nextOpening } from '../../functions/shared/locks.js';
import { LAGOS_OFFSET_MS, MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

const TRY_AGAIN_MS = 20 * SECOND_MS;
const OFFER_AGAIN_MS = 10 * MINUTE_MS;
// A bridge that starts without the time leaves timed PINs alone for this long, and then takes them off. After a power
// cut, the internet and with it the time are usually back sooner.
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
 * - `once`, `isUsed`: it may open the door only once, and it has
 * - `wanted`: the server's latest `{ state, validFrom, validTo, weekly }`
 * - `slot`: where it may be on the lock, or null. It is stored before the lock is told, so that none is ever forgotten
 * - `written`: the limits that have been read back from that slot, as text, or null
 * - `isDeleted`: somebody has deleted or replaced it, at the lock or in its maker's app. It is not put back until the app
 *   next asks
 * - `removeAt`: only if the lock has no schedule for it, so that the bridge puts it on and takes it off. It is when the
 *   PIN is next due off the lock, and it does not move on until the PIN has been seen to be off
 */
export class GuestPins {
    #device;
    #pins;
    #queue = Promise.resolve();
    #isReviewing = false;
    #startedMs;
    // By id, the `{ atMs, isRefusal }` of each PIN whose latest change failed.
    #failures = new Map();
    // The ids of those that must be read back, because somebody else may have changed them.
    #doubted = new Set();

    constructor(device, pins) {
        this.#device = device;
        this.#pins = pins;
        this.#startedMs = device.clock.uptimeMs();
    }

    /** Gives `{ ok, reason }` once the lock has been read back, and throws if it cannot be reached. */
    async apply(id, { pin: digits, once = false, ...wanted }) {
        if (!this.#pins[id] && !digits)
            return wanted.state === 'revoked' ? { ok: true } : { ok: false, reason: 'unknown' };
        const unwritten = { slot: null, written: null, removeAt: null };
        const pin = (this.#pins[id] ??= { digits, once, tag: randomInt(1, 2 ** 31), ...unwritten });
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
        const { isReachable, log, clock } = this.#device;
        // A used PIN is due off the lock at once, so the owner is warned if it stays on.
        for (const pin of Object.values(this.#pins).filter(({ isUsed, removeAt }) => isUsed && removeAt)) {
            pin.removeAt = Math.min(pin.removeAt, clock.now() ?? Infinity);
        }
        if (!isReachable || this.#isReviewing) return;
        const due = Object.keys(this.#pins).filter((id) => this.#isDue(id));
        this.#isReviewing = due.length > 0;
        const settle = (id) => this.#settleInTurn(id).catch((error) => log('changing a guest PIN on time', error));
        await Promise.all(due.map(settle));
        this.#isReviewing = false;
    }

    /** Has the next review read back the PIN of this `user`, or of "all". */
    doubt(user) {
        for (const [id, { slot }] of Object.entries(this.#pins)) {
            if (slot && (user === 'all' || slot.user === user)) this.#doubted.add(id);
        }
    }

    /** The lock should now refuse a one-time PIN by itself. The bridge takes it off too, in case it does not. */
    noteUse(id) {
        if (!this.#pins[id].once) return;
        this.#pins[id].isUsed = true;
        this.review();
    }

    usedIds() {
        return Object.keys(this.#pins).filter((id) => this.#pins[id].isUsed);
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
        if (wanted.state !== 'active' || pin.isDeleted || pin.isUsed) return { written: null, removeAt: null };

        const limits = limitsOf(wanted);
        // A lock's user is either for one use or on a schedule, so the bridge keeps the dates of a one-time PIN.
        if (!pin.once && outside.keypad.canEnforce(limits)) {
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
        const isUnsure = isHalfDone || this.#doubted.has(id);
        return written !== pin.written || removeAt !== pin.removeAt || isUnsure || pin.wanted.state === 'revoked';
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
        await this.#readBack(id);

        const [{ written, removeAt, limits }, { state }] = [this.#planFor(pin), pin.wanted];
        if (pin.slot !== null && (written === null || written !== pin.written)) await this.#takeOff(pin);
        pin.removeAt = removeAt;
        if (written !== null && pin.slot === null) await this.#putOn(pin, written, limits);
        if (state === 'revoked') delete this.#pins[id];
        await device.save();
    }

    /** A one-time PIN is read before every change, since putting a used one back would give it a second use. */
    async #readBack(id) {
        const [pin, wasDoubted] = [this.#pins[id], this.#doubted.delete(id)];
        if (pin.slot === null || !(wasDoubted || pin.once)) return;
        const found = await this.#device.outside.keypad.inspect(pin.slot, pin).catch((error) => {
            this.#doubted.add(id);
            throw error;
        });
        if (found === 'used') pin.isUsed = true;
        if (found === 'gone' && pin.written !== null)
            Object.assign(pin, { slot: null, written: null, isDeleted: true });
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
