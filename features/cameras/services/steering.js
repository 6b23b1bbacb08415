import { MOVE_LIFE_MS } from '../../../functions/shared/cameras.js';

const REPEAT_MS = 0.3 * MOVE_LIFE_MS;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Turns `camera` while an arrow is held, by repeating a move that runs out by itself. Commands go one at a time, so a
 * stop never overtakes a move, and the briefest tap still turns it one step.
 */
export function createSteering(camera, onError) {
    let held = null;
    let tapped = null;
    let turning = false;

    async function turn() {
        turning = true;
        try {
            while (tapped ?? held) {
                const direction = tapped ?? held;
                tapped = null;
                await Promise.all([camera.move(direction), pause(REPEAT_MS)]);
                if (!(tapped ?? held)) await camera.stop();
            }
        } catch (error) {
            held = tapped = null;
            onError(error);
        }
        turning = false;
    }

    function step(direction) {
        tapped = direction;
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
