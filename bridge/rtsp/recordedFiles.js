/**
 * Reads recorded video. A file is `{ path, from, to }`, and holds a header and then fragments, the first from a key
 * frame. A power cut can leave it empty, or ending in half a fragment or in zeros, so only whole fragments are read.
 */
import { open } from 'node:fs/promises';

import {
    BOX_HEAD_BYTES,
    framesIn,
    readHeader,
    readSamples,
    shifted,
    sizeOfPart,
    spanOf,
    VIDEO,
    writeFragment,
} from './mp4.js';

const MOST_MOOF_BYTES = 64 * 1024;

async function withReader(path, work) {
    const handle = await open(path);
    async function read({ offset, size }) {
        const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(size), 0, size, offset);
        return buffer.subarray(0, bytesRead);
    }
    try {
        return await work(read, (await handle.stat()).size);
    } finally {
        await handle.close();
    }
}

/** Lists a file's fragments as `{ file, header, offset, size, from, to, fromMs, toMs, isKey }`, reading no video. */
export const fragmentsOf = (file) =>
    withReader(file.path, async (read, fileSize) => {
        const fragments = [];
        let header = null;
        for (let offset = 0, size; offset + BOX_HEAD_BYTES < fileSize; offset += size) {
            const firstSize = Math.min((await read({ offset, size: 4 })).readUInt32BE(0), MOST_MOOF_BYTES);
            const start = await read({ offset, size: firstSize + BOX_HEAD_BYTES });
            size = sizeOfPart(start);
            if (!size || offset + size > fileSize) break;
            if (header) {
                const span = spanOf(readSamples(start));
                const timeOf = (ms) => Math.round(file.from + ms - (fragments[0] ?? span).fromMs);
                fragments.push({
                    ...span,
                    file,
                    header,
                    offset,
                    size,
                    from: timeOf(span.fromMs),
                    to: timeOf(span.toMs),
                });
            } else header = readHeader(await read({ offset, size }));
        }
        return fragments;
    });

const samplesOf = async (fragment) => readSamples(await withReader(fragment.file.path, (read) => read(fragment)));

/** The fragments that show a span, from the key frame before it. They end early if the camera's settings changed. */
async function fragmentsFor(files, { from, to }) {
    const touching = files.filter((file) => file.from < to && file.to > from);
    const all = (await Promise.all(touching.map(fragmentsOf))).flat().filter((fragment) => fragment.from < to);
    const first = all.findIndex((fragment) => fragment.to > from);
    if (first < 0) return [];
    const fragments = all.slice(all.findLastIndex(({ isKey }, index) => isKey && index <= first));
    const change = fragments.findIndex(({ header }) => !header.bytes.equals(fragments[0].header.bytes));
    return change < 0 ? fragments : fragments.slice(0, change);
}

/** `{ header, samples }` that end with the frame shown `at` that time, or null if none was recorded. */
export async function momentIn(files, at) {
    const fragments = await fragmentsFor(files, { from: at, to: at + 1 });
    if (fragments.length === 0) return null;
    const { header, from, fromMs, file } = fragments.at(-1);
    const own = fragments.filter((fragment) => fragment.file === file);
    const frames = framesIn((await Promise.all(own.map(samplesOf))).flat());
    return { header, samples: frames.filter(({ time }) => time / VIDEO.ticksPerMs <= fromMs + (at - from)) };
}

/** A span as one stream of `parts`, with any breaks closed up, for `writeClip`. Null if none of it was recorded. */
export async function videoIn(files, span) {
    const fragments = await fragmentsFor(files, span);
    if (fragments.length === 0) return null;
    const [{ header, from: firstAt }] = fragments;

    async function* parts() {
        yield header.bytes;
        let reachedMs = 0;
        for (const [index, fragment] of fragments.entries()) {
            yield writeFragment(shifted(await samplesOf(fragment), reachedMs - fragment.fromMs, header), index + 1);
            reachedMs += fragment.toMs - fragment.fromMs;
        }
    }
    const shownMs = ({ from, to }) => Math.max(0, Math.min(to, span.to) - Math.max(from, span.from));
    const lengthMs = fragments.reduce((sum, fragment) => sum + shownMs(fragment), 0);
    return { parts: parts(), skipMs: Math.max(0, span.from - firstAt), lengthMs };
}
