import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';

import { pictureOf, writeClip } from './ffmpeg.js';
import { videoIn } from './recordedFiles.js';
import { Recorder } from './Recorder.js';

// This much of the disk is left free, so that the bridge can always save its own state, and a clip.
const LEFT_FREE_BYTES = 1e9;
// The last few clips are kept, because a player asks for a clip again with each range of bytes.
const KEPT_CLIPS = 4;
const MOST_WAITING = 40;

/** Gives a function that runs work one piece at a time, since each piece starts an ffmpeg. */
function oneAtATime() {
    let [last, waiting] = [Promise.resolve(), 0];
    return (work) => {
        if (waiting >= MOST_WAITING) return Promise.reject(new Error('Too many pictures or clips are waiting.'));
        waiting++;
        return (last = last.then(work, work).finally(() => waiting--));
    };
}

/** What all the cameras share: a budget of disk for their recordings, and turns at making pictures and clips. */
export class VideoStore {
    #folder;
    #budgetBytes;
    #recorders = new Map();
    #clips = new Map();
    // The queues are separate, so that an alert's picture does not wait behind somebody who is looking through
    // yesterday.
    #turns = { present: oneAtATime(), past: oneAtATime(), pruning: oneAtATime() };

    constructor({ folder, budgetBytes }) {
        this.#folder = folder;
        this.#budgetBytes = budgetBytes;
    }

    openRecorder(id, onError) {
        const makeRoom = () => this.#turns.pruning(() => this.#makeRoom());
        return this.#recorders.set(id, new Recorder(join(this.#folder, id), { makeRoom, onError })).get(id);
    }

    async erase(id) {
        this.#recorders.delete(id);
        this.#clips.clear();
        for (const name of [id, 'maigadi-clips']) await rm(join(this.#folder, name), { recursive: true, force: true });
    }

    /** A JPEG of what `findMoment()` gives, which is called only when its turn comes. */
    picture(findMoment, { maxWidth, isUrgent }) {
        return this.#turns[isUrgent ? 'present' : 'past'](async () => {
            const moment = await findMoment();
            return moment?.samples.length > 0 ? pictureOf(moment, maxWidth) : null;
        });
    }

    /** An MP4 of a camera's `{ from, to }` as a Blob on the disk, or null if none of it was recorded. */
    async clip(id, span) {
        const key = `${id}:${span.from}:${span.to}`;
        const made = () => this.#clips.get(key)?.blob;
        return made() ?? this.#turns.past(() => made() ?? this.#makeClip(key, this.#recorders.get(id), span));
    }

    async #makeClip(key, { files }, span) {
        const video = await videoIn(files, span);
        if (!video) return null;
        const folder = join(this.#folder, 'maigadi-clips');
        if (this.#clips.size === 0) await rm(folder, { recursive: true, force: true });
        await mkdir(folder, { recursive: true, mode: 0o700 });
        for (const [oldKey, { path }] of [...this.#clips].slice(0, 1 - KEPT_CLIPS)) {
            this.#clips.delete(oldKey);
            await rm(path, { force: true });
        }
        // Listed before it is written, so that one which fails half-way is deleted in its turn too.
        const clip = this.#clips.get(key) ?? { path: join(folder, `${randomUUID()}.mp4`) };
        this.#clips.set(key, clip);
        await writeClip(video, clip.path);
        return (clip.blob = await openAsBlob(clip.path));
    }

    /** Deletes the oldest video of any camera until each has room for its next file. */
    async #makeRoom() {
        const { bavail, bsize } = await statfs(this.#folder);
        const recorders = [...this.#recorders.values()];
        const sizes = recorders.flatMap(({ files }) => [...files, ...files.slice(-2)].map(({ size }) => size));
        let overBudget = sizes.reduce((sum, size) => sum + size, 0) - this.#budgetBytes;
        let tooFull = LEFT_FREE_BYTES - bavail * bsize;
        while (overBudget > 0 || tooFull > 0) {
            const [oldest] = recorders
                .filter(({ oldestClosedFile }) => oldestClosedFile)
                .sort((one, other) => one.oldestClosedFile.from - other.oldestClosedFile.from);
            if (!oldest) break;
            const file = oldest.oldestClosedFile;
            await oldest.remove(file);
            [overBudget, tooFull] = [overBudget - file.size, tooFull - file.size];
        }
        return tooFull <= 0;
    }
}
