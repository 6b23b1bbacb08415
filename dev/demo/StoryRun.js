import { setTimeout as sleep } from 'node:timers/promises';

import { STORIES } from './stories.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const LOOK_EVERY_MS = 500;

/** One playing of a story. It runs here and not in the page, so it tidies up even if the page is closed. */
export class StoryRun {
    #story;
    #stage;
    #stepIndex = null;
    #goesOnAt = Infinity;
    #isStopped = false;
    // "acting" while a step is being set up, then "watching", and in the end "tidying" and "over".
    #phase = 'acting';
    #problem = null;

    /** It begins once the run `before` it, if there is one, has been stopped and has tidied up. */
    constructor(id, stage, before) {
        this.id = id;
        [this.#story, this.#stage] = [STORIES[id], stage];
        before?.stop();
        this.finished = Promise.resolve(before?.finished).then(() => this.#play());
    }

    /** A step that is waiting for the server or a device cannot be skipped, since the next one builds on it. */
    next() {
        if (this.#step?.lastsSec) this.#goesOnAt = 0;
    }

    wait() {
        this.#goesOnAt = Infinity;
    }

    stop() {
        this.#isStopped = true;
    }

    describe() {
        const { watch = null, cue = null, lastsSec } = this.#step ?? {};
        const canSkip = this.#phase === 'watching' && Boolean(lastsSec);
        const leftSec = Math.max(0, Math.ceil((this.#goesOnAt - Date.now()) / SECOND_MS));
        return {
            ...{ id: this.id, phase: this.#phase, problem: this.#problem, watch, cue, canSkip },
            step: (this.#stepIndex ?? 0) + 1,
            stepCount: this.#story.steps.length,
            goesOnInSec: canSkip && leftSec < Infinity ? leftSec : null,
        };
    }

    get #step() {
        return this.#story.steps[this.#stepIndex];
    }

    async #play() {
        const noteProblem = (error) => (this.#problem ??= error.message);
        await this.#playSteps().catch(noteProblem);
        this.#phase = 'tidying';
        await this.#story.tidy?.(this.#stage).catch(noteProblem);
        await this.#stage.catchUp().catch(noteProblem);
        this.#phase = 'over';
    }

    async #playSteps() {
        await this.#stage.prepare();
        for (const [index, { act, until, lastsSec = Infinity }] of this.#story.steps.entries()) {
            if (this.#isStopped) return;
            this.#phase = 'acting';
            await act?.(this.#stage);
            [this.#stepIndex, this.#phase] = [index, 'watching'];
            this.#goesOnAt = Date.now() + lastsSec * SECOND_MS;
            const isOver = async () => this.#isStopped || Date.now() >= this.#goesOnAt || until?.(this.#stage);
            while (!(await isOver())) await sleep(LOOK_EVERY_MS);
        }
    }
}
