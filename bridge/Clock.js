/**
 * The server's time. A small computer has no battery for its clock and starts with a wrong one, so the bridge never
 * reads it. It counts from the server's last answer instead, with a timer that only runs forwards.
 *
 * A stamp is a moment in a form that can be stored: `{ boot, uptimeMs, at }`. `at` is null if the time was not known.
 */
export class Clock {
    #offsetMs = null;

    constructor(boot, uptimeMs = () => performance.now()) {
        this.boot = boot;
        this.uptimeMs = uptimeMs;
    }

    /** Null until the server has answered once since the start. */
    now() {
        return this.#offsetMs === null ? null : Math.round(this.uptimeMs() + this.#offsetMs);
    }

    /** The server read `time` between the uptime `sentMs` and now, so the clock moves only as far as that requires. */
    set(time, sentMs) {
        const [least, most] = [time - this.uptimeMs(), time - sentMs];
        this.#offsetMs = Math.min(Math.max(this.#offsetMs ?? least, least), most);
    }

    /** Takes how long ago something happened, or else the time `at` which it did, which is null if nobody knows. */
    stamp({ ageMs = 0, at } = {}) {
        if (at !== undefined) return { boot: null, uptimeMs: null, at };
        const now = this.now();
        return {
            boot: this.boot,
            uptimeMs: this.uptimeMs() - ageMs,
            at: now === null ? null : Math.round(now - ageMs),
        };
    }

    /** Null if it cannot be told. A stamp that was never dated may have a `notBefore`, which gives its greatest age. */
    ageOf({ boot, uptimeMs, at, notBefore = null }) {
        if (boot === this.boot) return Math.round(this.uptimeMs() - uptimeMs);
        const earliest = at ?? notBefore;
        return earliest === null || this.now() === null ? null : Math.max(0, this.now() - earliest);
    }

    /** Null if it cannot be told. */
    timeOf(stamp) {
        return stamp.at ?? (stamp.boot === this.boot && this.now() !== null ? this.now() - this.ageOf(stamp) : null);
    }
}
