import { MOVE_LIFE_MS } from '../../../functions/shared/cameras.js';
import { clamp } from '../../../functions/shared/clamp.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, 1], down: [0, -1] };

const DEGREES_PER_SEC = 30;
const REACH_DEGREES = 45;

const withinReach = (degrees) => clamp(Math.round(degrees), -REACH_DEGREES, REACH_DEGREES);

/** A pan and tilt head. It remembers its turns, so that a recording shows where it pointed at the time. */
export class Motor {
    #turns = [];

    aimAt(at) {
        const turn = this.#turns.findLast(({ from }) => from <= at);
        if (!turn) return { pan: 0, tilt: 0 };
        const degrees = ((Math.min(at, turn.until) - turn.from) / SECOND_MS) * DEGREES_PER_SEC;
        const [right, up] = DIRECTIONS[turn.direction];
        return { pan: withinReach(turn.pan + right * degrees), tilt: withinReach(turn.tilt + up * degrees) };
    }

    move(direction, now) {
        this.#turns.push({ ...this.aimAt(now), direction, from: now, until: now + MOVE_LIFE_MS });
    }

    stop(now) {
        const turn = this.#turns.at(-1);
        if (turn) turn.until = Math.min(turn.until, now);
    }

    facts(now) {
        const { pan, tilt } = this.aimAt(now);
        const turn = this.#turns.at(-1);
        return {
            Pan: `${Math.abs(pan)}° ${pan < 0 ? 'left' : 'right'}`,
            Tilt: `${Math.abs(tilt)}° ${tilt < 0 ? 'down' : 'up'}`,
            Motor: turn ? `${turn.until > now ? 'turning' : 'stopped after'} ${turn.direction}` : 'still',
        };
    }
}
