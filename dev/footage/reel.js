// Cuts endless video from the looping clips by rewriting the times in their fragments.
import { readFileSync } from 'node:fs';

import { LOOP_SEC, TICKS_PER_SEC } from './drawing.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const LIVE_WINDOW_SEC = 4;
const BOX_HEADER_BYTES = 8;
// In `mfhd` and `tfdt`, the one value follows the header, a version and flags.
const VALUE_AT = 12;

const read = (file) => readFileSync(new URL(`clips/${file}`, import.meta.url));

/** The MP4 boxes of `type` that lie directly in `bytes`, as views of the same memory. */
function boxes(bytes, type, start = BOX_HEADER_BYTES) {
    const found = [];
    for (let at = start; at < bytes.length; at += bytes.readUInt32BE(at)) {
        const box = bytes.subarray(at, at + bytes.readUInt32BE(at));
        if (box.toString('latin1', 4, BOX_HEADER_BYTES) === type) found.push(box);
    }
    return found;
}

function load(scene) {
    const file = read(`${scene}.mp4`);
    const [ftyp, moov, moofs, mdats] = ['ftyp', 'moov', 'moof', 'mdat'].map((type) => boxes(file, type, 0));
    return { header: Buffer.concat([...ftyp, ...moov]), moofs, mdats };
}

const reels = {};
const reelOf = (scene) => (reels[scene] ??= load(scene));

export const stillOf = (scene) => read(`${scene}.jpg`);

export const headerOf = (scene) => reelOf(scene).header;

/** The scene's `second`, timed for a video that began at `firstSecond`. */
export function fragmentOf(scene, second, firstSecond) {
    const { moofs, mdats } = reelOf(scene);
    const index = second % LOOP_SEC;
    const moof = Buffer.from(moofs[index]);
    const shift = (second - index - firstSecond) * TICKS_PER_SEC;
    boxes(moof, 'mfhd')[0].writeUInt32BE(second - firstSecond + 1, VALUE_AT);
    for (const tfdt of boxes(moof, 'traf').flatMap((traf) => boxes(traf, 'tfdt'))) {
        tfdt.writeBigUInt64BE(BigInt(Math.max(0, Number(tfdt.readBigUInt64BE(VALUE_AT)) + shift)), VALUE_AT);
    }
    return Buffer.concat([moof, mdats[index]]);
}

export const secondOf = (at) => Math.floor(at / SECOND_MS);

export const firstLiveSecond = (startedAt) => secondOf(startedAt) - LIVE_WINDOW_SEC;

/** The segments of a live video as it stands `at` some time. Each is named for its second, whose scene `sceneAt` gives. */
export const liveSegmentsOf = (sceneAt, at) =>
    Array.from({ length: LIVE_WINDOW_SEC }, (_, index) => {
        const seq = firstLiveSecond(at) + index;
        const { moofs, mdats } = reelOf(sceneAt(seq));
        const size = moofs[seq % LOOP_SEC].length + mdats[seq % LOOP_SEC].length;
        return { seq, at: seq * SECOND_MS, durationMs: SECOND_MS, size };
    });

/** A `sidx` box, without which Android cannot seek in a fragmented file. */
function indexOf(fragments) {
    const startsWithKeyFrame = 0x90000000;
    const entries = fragments.flatMap(({ length }) => [length, TICKS_PER_SEC, startsWithKeyFrame]);
    const words = [0, 1, TICKS_PER_SEC, 0, 0, fragments.length, ...entries];
    const box = Buffer.alloc(BOX_HEADER_BYTES + 4 * words.length);
    box.writeUInt32BE(box.length);
    box.write('sidx', 4);
    words.forEach((word, index) => box.writeUInt32BE(word, BOX_HEADER_BYTES + 4 * index));
    return box;
}

/** One MP4 file of `seconds`. `sceneAt(second)` says what the camera was looking at. */
export function clipOf(sceneAt, firstSecond, seconds) {
    const fragments = Array.from({ length: seconds }, (_, index) =>
        fragmentOf(sceneAt(firstSecond + index), firstSecond + index, firstSecond),
    );
    return Buffer.concat([headerOf(sceneAt(firstSecond)), indexOf(fragments), ...fragments]);
}
