import { mkdirSync, readdirSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { fragmentsOf } from './recordedFiles.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

const FILE_MS = MINUTE_MS;
// Video is flushed to the disk this often, because the last seconds before a power cut may show who caused it.
const FLUSH_MS = 3 * SECOND_MS;
// A disk that has hung must not fill the memory.
const MOST_WAITING = 20;
// A disk that stumbles for less than this is not worth anybody's attention.
const FAULT_AFTER_MS = 30 * SECOND_MS;
const NAME = /^(?<from>\d+)(-(?<to>\d+)-(?<size>\d+))?\.(?<type>mp4|open|motion)$/;

/**
 * One camera's recordings. The names in its folder are the only index, so a power cut cannot put one out of step:
 *
 * - `<from>-<to>-<bytes>.mp4` is about a minute of video
 * - `<from>.open` is the minute that is being written
 * - `<at>.motion` is empty, and marks a moment
 */
export class Recorder {
    /** Each `{ path, from, to, size }`, oldest first. */
    files = [];
    /** The times at which there was motion, oldest first. */
    marks = [];

    #folder;
    #options;
    #writing = null;
    #queue = Promise.resolve();
    #waiting = 0;
    #lastFailure = null;
    #unwrittenMs = 0;

    /** `makeRoom()` resolves to whether another file may be begun. */
    constructor(folder, options) {
        this.#folder = folder;
        this.#options = options;
        try {
            this.#load();
        } catch (error) {
            // A missing disk must not take live video, or the rest of the bridge, with it.
            this.#fail(error);
        }
    }

    get oldestClosedFile() {
        return this.files.find((file) => file.path.endsWith('.mp4'));
    }

    /** "diskFull" or "diskFailed" while video is being lost, and otherwise null. */
    get fault() {
        if (this.#unwrittenMs < FAULT_AFTER_MS) return null;
        return this.#lastFailure === 'ENOSPC' ? 'diskFull' : 'diskFailed';
    }

    /** Takes a segment of a `LiveVideo`. */
    add(header, { at, durationMs, bytes, seq, isKey }) {
        this.#unwrittenMs += durationMs;
        if (this.#waiting >= MOST_WAITING) return this.#fail(new Error('The disk cannot keep up.'));
        return this.#inTurn(async () => {
            const { file, nextSeq, flushedAt } = this.#writing ?? {};
            const wasRedated = Math.abs(at - file?.to) > SECOND_MS / 2;
            if (seq !== nextSeq || (isKey && (wasRedated || at - file.from >= FILE_MS))) await this.#close();
            if (!this.#writing && isKey) await this.#begin(header, at);
            if (!this.#writing) return;

            await this.#append(bytes, durationMs);
            this.#writing.nextSeq = seq + 1;
            [this.#lastFailure, this.#unwrittenMs] = [null, 0];
            if (at - flushedAt < FLUSH_MS) return;
            this.#writing.flushedAt = at;
            await this.#writing.handle.sync();
        });
    }

    mark(at) {
        return this.#inTurn(() => {
            this.marks.push(at);
            return writeFile(this.#markPath(at), '');
        });
    }

    /** Moves all that has been recorded `since` a time by `shiftMs`, once the true time is known. */
    redate(since, shiftMs) {
        return this.#inTurn(async () => {
            for (const file of this.files.filter(({ from }) => from >= since).reverse()) {
                Object.assign(file, { from: file.from + shiftMs, to: file.to + shiftMs });
                await this.#rename(file);
            }
            for (const [index, at] of this.marks.entries()) {
                if (at >= since) await rename(this.#markPath(at), this.#markPath((this.marks[index] += shiftMs)));
            }
        });
    }

    async remove(file) {
        const marks = this.marks.filter((at) => at < file.to);
        this.files = this.files.filter((each) => each !== file);
        this.marks = this.marks.filter((at) => at >= file.to);
        for (const path of [file.path, ...marks.map((at) => this.#markPath(at))]) await rm(path, { force: true });
    }

    /** Resolves once all that it was given is on the disk. */
    finish() {
        return this.#inTurn(() => this.#close());
    }

    #load() {
        mkdirSync(this.#folder, { recursive: true, mode: 0o700 });
        const entries = readdirSync(this.#folder).flatMap((name) => {
            const { type, from, to = Number(from) + 2 * FILE_MS, size = 0 } = NAME.exec(name)?.groups ?? {};
            const path = join(this.#folder, name);
            return type ? [{ type, path, from: Number(from), to: Number(to), size: Number(size) }] : [];
        });
        for (const { type, ...file } of entries.sort((one, other) => one.from - other.from)) {
            if (type === 'motion') this.marks.push(file.from);
            else this.files.push(file);
            if (type === 'open') this.#inTurn(() => this.#repair(file));
        }
    }

    async #repair(file) {
        const last = (await fragmentsOf(file)).at(-1);
        if (last) return this.#rename(Object.assign(file, { to: last.to, size: last.offset + last.size }));
        this.files = this.files.filter((each) => each !== file);
        return rm(file.path);
    }

    async #begin(header, at) {
        if (!(await this.#options.makeRoom())) {
            throw Object.assign(new Error('The disk is full of other files.'), { code: 'ENOSPC' });
        }
        const file = { path: join(this.#folder, `${at}.open`), from: at, to: at, size: 0 };
        this.#writing = { file, handle: await open(file.path, 'w', 0o600) };
        this.files.push(file);
        await this.#append(header.bytes, 0);
    }

    async #append(bytes, durationMs) {
        const { file, handle } = this.#writing;
        await handle.appendFile(bytes);
        Object.assign(file, { size: file.size + bytes.length, to: file.to + durationMs });
    }

    async #close() {
        if (!this.#writing) return;
        const { file, handle } = this.#writing;
        this.#writing = null;
        await handle.sync().finally(() => handle.close());
        await this.#rename(file);
    }

    async #rename(file) {
        const { from, to, size } = file;
        const path = join(this.#folder, file === this.#writing?.file ? `${from}.open` : `${from}-${to}-${size}.mp4`);
        await rename(file.path, path);
        file.path = path;
    }

    #markPath(at) {
        return join(this.#folder, `${at}.motion`);
    }

    #inTurn(work) {
        this.#waiting++;
        return (this.#queue = this.#queue
            .then(work)
            .catch((error) => this.#fail(error))
            .finally(() => this.#waiting--));
    }

    #fail(error) {
        const failure = error.code ?? error.message;
        if (failure !== this.#lastFailure) this.#options.onError(error);
        this.#lastFailure = failure;
    }
}
