/**
 * Reads and writes fragmented MP4, so that video can be cut and joined without being decoded.
 *
 * A header is `{ bytes, isH264, soundTicksPerMs }`. A sample is one frame of video or sound:
 * `{ track, time, duration, delay, flags, bytes }`, with times in its track's ticks.
 */

/** ffmpeg is told to write the video first, and to count its time in these ticks. */
export const VIDEO = { track: 1, ticksPerMs: 90 };

export const BOX_HEAD_BYTES = 8;

const NOT_A_KEY_FRAME = 0x10000;
const OFFSETS_FROM_MOOF = 0x20000;
const VERSION_1 = 0x1000000;
// The optional fields of these boxes, in their order, each with the flag that says it is there.
const TFHD_FIELDS = { description: 0x2, duration: 0x8, size: 0x10, flags: 0x20 };
const TRUN_FIELDS = { dataOffset: 0x1, firstFlags: 0x4 };
const SAMPLE_FIELDS = { duration: 0x100, size: 0x200, flags: 0x400, delay: 0x800 };
const OFFSET_AND_EVERY_SAMPLE_FIELD = 0xf01;

const typeOf = (box) => box.toString('latin1', 4, BOX_HEAD_BYTES);

function boxesIn(bytes, type) {
    const found = [];
    for (let at = 0, size; at + BOX_HEAD_BYTES <= bytes.length; at += Math.max(size, BOX_HEAD_BYTES)) {
        size = bytes.readUInt32BE(at);
        if (typeOf(bytes.subarray(at)) === type) found.push(bytes.subarray(at + BOX_HEAD_BYTES, at + size));
    }
    return found;
}

const boxAt = (bytes, ...path) => path.reduce((parent, type) => parent && boxesIn(parent, type)[0], bytes);

export function readHeader(bytes) {
    const [video, sound] = boxesIn(boxAt(bytes, 'moov'), 'trak');
    const soundFacts = boxAt(sound, 'mdia', 'mdhd');
    return {
        bytes,
        isH264: Boolean(boxAt(video, 'mdia', 'minf', 'stbl', 'stsd')?.includes('avcC')),
        soundTicksPerMs: soundFacts && soundFacts.readUInt32BE(soundFacts[0] === 1 ? 20 : 12) / 1000,
    };
}

/** Gives a function that reads the next of those `fields` that the box's flags say it has. */
function fieldReader(box) {
    let at = 4;
    return (fields) => {
        const present = Object.keys(fields).filter((name) => box.readUInt32BE(0) & fields[name]);
        return Object.fromEntries(present.map((name) => [name, box.readInt32BE((at += 4))]));
    };
}

/** The samples of one moof and its mdat. Given the moof alone, they have no `bytes`. */
export function readSamples(fragment) {
    return boxesIn(boxAt(fragment, 'moof'), 'traf').flatMap((traf) => {
        const tfhd = boxAt(traf, 'tfhd');
        const [track, defaults] = [tfhd.readUInt32BE(4), fieldReader(tfhd)(TFHD_FIELDS)];
        let nextTime = Number(boxAt(traf, 'tfdt').readBigUInt64BE(4));
        return boxesIn(traf, 'trun').flatMap((trun) => {
            const read = fieldReader(trun);
            const { dataOffset, firstFlags = defaults.flags } = read(TRUN_FIELDS);
            let offset = dataOffset;
            return Array.from({ length: trun.readUInt32BE(4) }, (_, index) => {
                const first = index === 0 && { flags: firstFlags };
                const { duration, size, flags, delay = 0 } = { ...defaults, ...first, ...read(SAMPLE_FIELDS) };
                const time = (nextTime += duration) - duration;
                return { track, time, duration, delay, flags, bytes: fragment.subarray(offset, (offset += size)) };
            });
        });
    });
}

export const framesIn = (samples) => samples.filter(({ track }) => track === VIDEO.track);

/** Where the video in `samples` lies in its stream, and whether it can be decoded alone. Null if there is none. */
export function spanOf(samples) {
    const frames = framesIn(samples);
    if (frames.length === 0) return null;
    const [first, last] = [frames[0], frames.at(-1)];
    return {
        fromMs: first.time / VIDEO.ticksPerMs,
        toMs: (last.time + last.duration) / VIDEO.ticksPerMs,
        isKey: !(first.flags & NOT_A_KEY_FRAME),
    };
}

function numbers(...values) {
    const bytes = Buffer.alloc(4 * values.length);
    values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, 4 * index));
    return bytes;
}

const lengthOf = (parts) => parts.reduce((sum, { length }) => sum + length, 0);

const box = (type, ...parts) => Buffer.concat([numbers(BOX_HEAD_BYTES + lengthOf(parts)), Buffer.from(type), ...parts]);

function writeTrack(samples, dataOffset) {
    const [{ track, time: start }] = samples;
    const rows = samples.map(({ time, duration, bytes, flags, delay }, index) => {
        const end = samples[index + 1]?.time ?? time + duration;
        return numbers(Math.max(1, end - time), bytes.length, flags, delay);
    });
    return box(
        'traf',
        box('tfhd', numbers(OFFSETS_FROM_MOOF, track)),
        box('tfdt', numbers(VERSION_1, Math.floor(start / 2 ** 32), start)),
        box('trun', numbers(VERSION_1 | OFFSET_AND_EVERY_SAMPLE_FIELD, samples.length, dataOffset), ...rows),
    );
}

/** One moof and its mdat. */
export function writeFragment(samples, number = 1) {
    const ids = [...new Set(samples.map(({ track }) => track))].sort();
    const tracks = ids.map((id) => samples.filter(({ track }) => track === id));
    const data = tracks.map((track) => track.map(({ bytes }) => bytes));
    const moofWith = (dataOffset) =>
        box(
            'moof',
            box('mfhd', numbers(0, number)),
            ...tracks.map((track, index) => writeTrack(track, dataOffset + lengthOf(data.slice(0, index).flat()))),
        );
    return Buffer.concat([moofWith(moofWith(0).length + BOX_HEAD_BYTES), box('mdat', ...data.flat())]);
}

/** The same samples, `shiftMs` later in their stream. */
export function shifted(samples, shiftMs, { soundTicksPerMs }) {
    const ticksOf = ({ track }) => Math.round(shiftMs * (track === VIDEO.track ? VIDEO.ticksPerMs : soundTicksPerMs));
    return samples
        .map((sample) => ({ ...sample, time: sample.time + ticksOf(sample) }))
        .filter(({ time }) => time >= 0);
}

/**
 * The size of the header or fragment that `bytes` begin with, which is two boxes. Undefined until the head of the second
 * is there, and null if they begin with something else.
 */
export function sizeOfPart(bytes) {
    if (bytes.length < BOX_HEAD_BYTES) return undefined;
    const [firstSize, secondType] = [bytes.readUInt32BE(0), { ftyp: 'moov', moof: 'mdat' }[typeOf(bytes)]];
    if (!secondType) return null;
    const second = bytes.subarray(firstSize);
    if (second.length < BOX_HEAD_BYTES) return undefined;
    return typeOf(second) === secondType ? firstSize + second.readUInt32BE(0) : null;
}

/** Yields the header of a stream of `chunks`, and then each whole fragment. */
export async function* partsOf(chunks) {
    let waiting = Buffer.alloc(0);
    for await (const chunk of chunks) {
        waiting = Buffer.concat([waiting, chunk]);
        for (let size; (size = sizeOfPart(waiting)) <= waiting.length; waiting = waiting.subarray(size)) {
            if (size === null) return;
            yield waiting.subarray(0, size);
        }
    }
}
