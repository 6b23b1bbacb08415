/** All that the bridge asks of ffmpeg. Video is only ever copied, and decoded for pictures. It is never encoded. */
import { spawn } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { GLIMPSE } from './MotionDetector.js';
import { framesIn, partsOf, readHeader, readSamples, shifted, spanOf, VIDEO, writeFragment } from './mp4.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

// Nothing comes until the first key frame, and those can be 10 s apart.
const FIRST_VIDEO_LIMIT_MS = 30 * SECOND_MS;
const STALL_LIMIT_MS = 10 * SECOND_MS;
const LONGEST_FIRST_FRAME_MS = 100;
const JOB_LIMIT_MS = MINUTE_MS;
const KEPT_COMPLAINT_CHARS = 4000;

const FAILURES = {
    noFfmpeg: /spawn ffmpeg ENOENT/,
    wrongLogin: /\b40[13] (Unauthorized|Forbidden)/i,
    noStream: /\b(400|404|454) [A-Z]/,
    unreachable: /Connection (refused|timed out)|No route to host|unreachable|Failed to resolve/,
};

const words = (text) => text.trim().split(/\s+/);

const seconds = (spanMs) => (spanMs / SECOND_MS).toFixed(3);

/** The app has words for each `reason`. */
export const failure = (reason, message) => Object.assign(new Error(message), { reason });

/** `ended` gives nothing if all went well, and otherwise an error that has a `reason`. */
function run(args, signal) {
    const child = spawn('ffmpeg', [...words('-nostdin -loglevel error -filter_threads 1 -threads 1'), ...args], {
        ...{ signal, killSignal: 'SIGKILL' },
        stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
    });
    let complaints = '';
    const note = (text) => (complaints = (complaints + text).slice(-KEPT_COMPLAINT_CHARS));
    child.on('error', ({ message }) => note(message)).stderr.on('data', note);

    function explain() {
        const reason = Object.keys(FAILURES).find((name) => FAILURES[name].test(complaints)) ?? 'noVideo';
        // ffmpeg quotes the address, with the password in it.
        const lastLine = complaints
            .replace(/rtsp:\S+/g, 'The camera said:')
            .trim()
            .split('\n')
            .at(-1);
        return failure(reason, lastLine || 'ffmpeg was stopped.');
    }
    const ended = new Promise((resolve) => child.on('close', (code) => resolve(code === 0 ? undefined : explain())));
    return { child, ended };
}

// Phones cannot play the G.711 sound that most cameras send, and sound costs little to encode.
const AS_AAC = '-map 0:a:0? -af aresample=16000:async=1 -ac 1 -c:a aac -aac_coder fast -b:a 24k';

const AS_GLIMPSES = `-map 0:v:0 -threads 1 -f rawvideo -pix_fmt gray -flush_packets 1
    -vf fps=${GLIMPSE.eachSecond},scale=${GLIMPSE.width}:${GLIMPSE.height}:flags=area pipe:3`;

const captureArgs = ({ url, withSound, onGlimpses }) => [
    ...words('-protocol_whitelist rtsp,rtp,tcp -rtsp_transport tcp -skip_loop_filter all'),
    ...words(`-allowed_media_types video${withSound ? '+audio' : ''} -fpsprobesize 0 -analyzeduration 12M`),
    ...['-i', url],
    ...words(`-map 0:v:0 -c:v copy ${withSound ? AS_AAC : ''} -max_interleave_delta 500k -flush_packets 1
        -f mp4 -movflags empty_moov+default_base_moof+frag_keyframe+skip_trailer -frag_duration 200k
        -video_track_timescale ${VIDEO.ticksPerMs * SECOND_MS} pipe:1 ${onGlimpses ? AS_GLIMPSES : ''}`),
];

/** ffmpeg stretches the first frame back over the wait for it, which would pass for seconds of recorded stillness. */
function shortenFirstFrame(samples) {
    const [first] = framesIn(samples);
    const excess = first?.duration - LONGEST_FIRST_FRAME_MS * VIDEO.ticksPerMs;
    if (excess > 0) Object.assign(first, { time: first.time + excess, duration: first.duration - excess });
}

/**
 * Yields `{ header, samples }` from the RTSP stream at `url`, several times a second. A key frame is always the first
 * of its `samples`. `onGlimpses` is given the bytes of small grey pictures. It ends only by throwing, with a `reason`.
 */
export async function* capture(stream, signal) {
    const { child, ended } = run(captureArgs(stream), signal);
    child.stdio[3].on('data', (bytes) => stream.onGlimpses(bytes));
    const stopIn = (limitMs) => setTimeout(() => child.kill('SIGKILL'), limitMs);
    let [header, reachedMs, watchdog] = [null, -Infinity, stopIn(FIRST_VIDEO_LIMIT_MS)];
    try {
        for await (const part of partsOf(child.stdout)) {
            if (!header) {
                header = readHeader(part);
                if (!header.isH264) throw failure('notH264', 'Its video is not H.264. Change that in its settings.');
                continue;
            }
            const samples = readSamples(part);
            if (reachedMs === -Infinity) shortenFirstFrame(samples);
            const { fromMs, toMs } = spanOf(samples) ?? {};
            // A camera that sets its clock can make its stream's time leap or stand still. Connecting again mends both.
            if (toMs - fromMs > STALL_LIMIT_MS) throw failure('noVideo', 'The time in its video jumped.');
            if (toMs > reachedMs + SECOND_MS) {
                clearTimeout(watchdog);
                [reachedMs, watchdog] = [toMs, stopIn(STALL_LIMIT_MS)];
            }
            yield { header, samples };
        }
        throw (!child.killed && (await ended)) || failure('noVideo', 'No video is arriving.');
    } finally {
        clearTimeout(watchdog);
        child.kill('SIGKILL');
    }
}

async function convert(parts, args) {
    const { child, ended } = run(args, AbortSignal.timeout(JOB_LIMIT_MS));
    // ffmpeg stops reading once it has what it needs, so only its own verdict counts.
    const [output, error] = await Promise.all([
        buffer(child.stdout),
        ended,
        Promise.allSettled([pipeline(parts, child.stdin)]),
    ]);
    if (error) throw error;
    return output;
}

/** A JPEG of the last frame in `samples`, which begin with a key frame. Null if that cannot be decoded. */
export async function pictureOf({ header, samples }, maxWidth) {
    const frames = shifted(framesIn(samples), -spanOf(samples).fromMs, header);
    const skipMs = Math.max(0, Math.floor(frames.at(-1).time / VIDEO.ticksPerMs) - 1);
    const picture = await convert(
        [header.bytes, writeFragment(frames)],
        words(`-f mp4 -i pipe:0 -an -ss ${seconds(skipMs)} -frames:v 1 -vf scale=min(iw\\,${maxWidth}):-2
            -threads 1 -q:v 6 -f mjpeg pipe:1`),
    );
    return picture.length > 0 ? picture : null;
}

/** Writes an ordinary MP4, in which a phone can seek. It shows `lengthMs` of the `parts`, from `skipMs` into them. */
export async function writeClip({ parts, skipMs, lengthMs }, path) {
    const args = `-itsoffset -${seconds(skipMs)} -f mp4 -i pipe:0 -t ${seconds(lengthMs)} -c copy -movflags faststart`;
    await convert(parts, [...words(args), '-y', `file:${path}`]);
}
