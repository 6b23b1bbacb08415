/** A glimpse is a grey picture so small that each of its cells averages away a camera's noise. */
export const GLIMPSE = { width: 64, height: 36, eachSecond: 3 };

const CELLS = GLIMPSE.width * GLIMPSE.height;
// In levels of grey, out of 255.
const LEAST_CHANGE = 14;
// Somebody who is a sixth of the picture's height changes this many cells with each step. A printed clock changes fewer.
const LEAST_CELLS = 10;
// More than this is a light going on or off, night vision switching, or the camera turning.
const MOST_CELLS = CELLS / 2;
const GLIMPSES_IN_A_ROW = 3;
// A cell that always changes, as a tree's does in the wind, must change this many times more than it usually does.
const TIMES_USUAL = 4;
const LEARNING_GLIMPSES = 60 * GLIMPSE.eachSecond;
const WARM_UP_GLIMPSES = 3 * GLIMPSE.eachSecond;

/** Notices movement in a camera's glimpses, and calls `onMotion` at each one for as long as it lasts. */
export class MotionDetector {
    #onMotion;
    #waiting = Buffer.alloc(0);
    #last = null;
    #usualChange = new Float32Array(CELLS);
    #seen = 0;
    #inARow = 0;

    constructor(onMotion) {
        this.#onMotion = onMotion;
    }

    /** Takes glimpses end to end, cut anywhere. */
    take(bytes) {
        this.#waiting = Buffer.concat([this.#waiting, bytes]);
        for (; this.#waiting.length >= CELLS; this.#waiting = this.#waiting.subarray(CELLS)) {
            const glimpse = this.#waiting.subarray(0, CELLS);
            const changed = this.#last ? this.#countChanges(glimpse) : 0;
            this.#last = glimpse;
            this.#inARow = changed >= LEAST_CELLS && changed <= MOST_CELLS ? this.#inARow + 1 : 0;
            if (this.#inARow >= GLIMPSES_IN_A_ROW && this.#seen > WARM_UP_GLIMPSES) this.#onMotion();
        }
    }

    #countChanges(glimpse) {
        const changes = Int16Array.from(glimpse, (level, cell) => level - this.#last[cell]);
        // A cloud or the camera's own exposure changes every cell alike.
        const overall = changes.toSorted()[CELLS / 2];
        const weight = 1 / Math.min(++this.#seen, LEARNING_GLIMPSES);
        let count = 0;
        changes.forEach((signed, cell) => {
            const change = Math.min(Math.abs(signed), Math.abs(signed - overall));
            if (change > LEAST_CHANGE + TIMES_USUAL * this.#usualChange[cell]) count++;
            this.#usualChange[cell] += weight * (change - this.#usualChange[cell]);
        });
        return count;
    }
}
