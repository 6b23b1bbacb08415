import { MOVE_LIFE_MS } from '../../../functions/shared/cameras.js';
import { pause } from '../../../functions/shared/time.js';

const REPEAT_MS = 0.3 * MOVE_LIFE_MS;

// Impatient tapping on a slow link must not keep the camera turning long afterwards.
const MAX_WAITING_TAPS = 4;

/**
 * Turns `camera` while an arrow is held, by repeating a move that runs out by itself. Commands go one at a time, so a
 * stop never overtakes a move, and the briefest tap still turns it one step.
 */
export function createSteering(camera, onError) {
    let held = null;
    let taps = [];
    let turning = false;

    async function turn() {
        turning = true;
        try {
            while (taps[0] ?? held) {
                await Promise.all([camera.move(taps.shift() ?? held), pause(REPEAT_MS)]);
                if (!(taps[0] ?? held)) await camera.stop();
            }
        } catch (error) {
            held = null;
            taps = [];
            onError(error);
        }
        turning = false;
    }

    function step(direction) {
        taps = [...taps, direction].slice(-MAX_WAITING_TAPS);
        if (!turning) turn();
    }

    return {
        hold(direction) {
            held = direction;
            step(direction);
        },
        release: () => void (held = null),
        /** For a screen reader's tap, which has no press and release. */
        nudge: (direction) => turning || step(direction),
    };
}
