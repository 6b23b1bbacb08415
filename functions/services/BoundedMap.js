/** What one instance remembers between requests. Past `max` entries, it forgets the oldest. */
export class BoundedMap extends Map {
    constructor(max) {
        super();
        this.max = max;
    }

    set(key, value) {
        if (this.size >= this.max) this.delete(this.keys().next().value);
        return super.set(key, value);
    }
}
