/** The bridge's handling of video, with no ffmpeg. `test/interop` tries it with a real one. */
import assert from 'node:assert/strict';
import {
    createReadStream,
    mkdirSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
    writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';

import fc from 'fast-check';

import { timelineOf } from '../../../bridge/cameras/timeline.js';
import { answerRequest } from '../../../bridge/protocol/camera/answers.js';
import { CameraEndpoint } from '../../../bridge/protocol/camera/CameraEndpoint.js';
import { liveSourceOf } from '../../../bridge/roles/Camera.js';
import { LiveVideo } from '../../../bridge/rtsp/LiveVideo.js';
import { GLIMPSE, MotionDetector } from '../../../bridge/rtsp/MotionDetector.js';
import { framesIn, partsOf, readHeader, readSamples, spanOf, VIDEO, writeFragment } from '../../../bridge/rtsp/mp4.js';
import { fragmentsOf, momentIn, videoIn } from '../../../bridge/rtsp/recordedFiles.js';
import { Recorder } from '../../../bridge/rtsp/Recorder.js';
import { VideoStore } from '../../../bridge/rtsp/VideoStore.js';
import { recordingsSchema } from '../../../functions/shared/cameras.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';

const START = Date.UTC(2027, 0, 9);
const FRAME_MS = 200;

const root = mkdtempSync(join(tmpdir(), 'maigadi-video-'));
after(() => rmSync(root, { recursive: true }));

const footage = [];
for await (const part of partsOf(createReadStream('dev/footage/clips/gate-1-1.mp4'))) footage.push(part);
const header = readHeader(footage[0]);

/** Each frame holds only its own number. */
const numbersIn = (samples) => framesIn(samples).map(({ bytes }) => Number(bytes));

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/** Films for `seconds` from `startAt`. Each second by the camera's clock really lasts `pace` seconds. */
async function film({ seconds, keyMs = SECOND_MS, startAt = START, pace = 1, recorder }) {
    let [now, number, written] = [startAt, 0, null];
    const onSegment = (segment) => (written = recorder?.add(header, segment));
    const live = new LiveVideo({ header, firstSeq: 0, now: () => now, onSegment });
    async function filmUntil(second) {
        for (; number * FRAME_MS <= second * SECOND_MS; number++) {
            const [duration, flags] = [FRAME_MS * VIDEO.ticksPerMs, (number * FRAME_MS) % keyMs ? 0x10000 : 0];
            const bytes = Buffer.from(`${number}`);
            now += FRAME_MS * pace;
            live.add([{ track: VIDEO.track, time: number * duration, duration, flags, delay: 0, bytes }]);
            await written;
        }
    }
    await filmUntil(seconds);
    return { live, now, filmUntil };
}

const newStore = (budgetBytes = 1e9, folder = mkdtempSync(join(root, 'store-'))) => ({
    folder,
    store: new VideoStore({ folder, budgetBytes }),
});

describe('an MP4 fragment', () => {
    test('that ffmpeg wrote reads the same after the bridge has written it again', () => {
        const samples = readSamples(footage[2]);
        assert.deepEqual([header.isH264, framesIn(samples).length, spanOf(samples).isKey], [true, 16, true]);
        assert.deepEqual(readSamples(writeFragment(samples)), samples);
    });
});

describe('live video', () => {
    test('gives the frame that a viewer is a few seconds behind on, with no disk', async () => {
        const { live } = await film({ seconds: 70, keyMs: 10000 });
        assert.deepEqual(numbersIn(live.momentAt(START + 63500).samples), range(300, 318));
        assert.deepEqual([live.momentAt(START + 30000), live.momentAt(START + 80000)], [null, null]);
    });

    test('with key frames 2 s apart is cut only at them', async () => {
        const { live } = await film({ seconds: 20, keyMs: 2000 });
        assert.ok(live.segments.every(({ isKey, durationMs }) => isKey && durationMs === 2000));
    });

    test('with key frames 10 s apart starts any player at once and about 3 s behind, whatever else was fetched', async () => {
        for (const seconds of range(20, 30)) {
            const { live, now, filmUntil } = await film({ seconds, keyMs: 10000 });
            const source = { kind: 'camera', ...liveSourceOf({ live }) };
            const endpoint = new CameraEndpoint({ source, onError: assert.ifError });
            async function get(name, query = {}) {
                const { body } = await answerRequest(
                    endpoint,
                    { method: 'GET', path: `main/${name}`, query },
                    'viewer',
                );
                return Buffer.from(await body.arrayBuffer());
            }
            const namesFor = async (player) => String(await get('live.m3u8', { player })).match(/^\S+\.m4s$/gm);

            for (const [player, startSec] of Object.entries({ first: seconds - 3, second: seconds - 2 })) {
                const names = await namesFor(player);
                // Chromium fetches the first segment once to learn its format, and players retry.
                for (const name of [names[0], ...names]) await get(name);
                const samples = (await Promise.all(names.map((name) => get(name)))).flatMap(readSamples);
                assert.deepEqual(spanOf(samples), {
                    fromMs: startSec * 1000,
                    toMs: startSec * 1000 + 3000,
                    isKey: true,
                });
                assert.deepEqual(numbersIn(samples), range(5 * (startSec - (startSec % 10)), 5 * (startSec + 3)));

                // An iPhone stops if a segment that it has seen listed changes its name.
                await filmUntil(startSec + 4);
                assert.deepEqual(await namesFor(player), [...names, `${live.segments.at(-1).seq}.m4s`]);
            }
            assert.equal(now - live.segments.at(-5).at, 3000 + FRAME_MS);
        }
    });

    test('keeps to the true time when the camera’s clock runs fast or slow', async () => {
        for (const pace of [0.99, 1.01]) {
            const { live, now } = await film({ seconds: 1200, pace });
            const { at, durationMs } = live.segments.at(-1);
            assert.ok(now - at - durationMs >= 0 && now - at - durationMs < 2000, `${now - at} at a pace of ${pace}`);
        }
    });
});

describe('recordings', () => {
    test('give the frame of any moment, and a clip across files and a break', async () => {
        const recorder = newStore().store.openRecorder('gate', assert.ifError);
        await film({ seconds: 70, keyMs: 10000, recorder });
        await film({ seconds: 10, startAt: START + 100000, recorder });
        assert.deepEqual(numbersIn((await momentIn(recorder.files, START + 63500)).samples), range(300, 318));
        assert.equal(await momentIn(recorder.files, START + 80000), null);

        const { parts, ...shown } = await videoIn(recorder.files, { from: START + 55000, to: START + 102000 });
        const written = [];
        for await (const part of parts) written.push(part);
        const samples = written.slice(1).flatMap(readSamples);
        assert.deepEqual(numbersIn(samples), [...range(250, 350), ...range(0, 10)]);
        assert.deepEqual([shown, spanOf(samples).toMs], [{ skipMs: 5000, lengthMs: 17000 }, 22000]);
        await recorder.finish();
    });

    test('keep every whole second of a file that a power cut ended anywhere', async () => {
        const recorder = newStore().store.openRecorder('gate', assert.ifError);
        await film({ seconds: 10, recorder });
        await recorder.finish();
        const [bytes, fragments] = [readFileSync(recorder.files[0].path), await fragmentsOf(recorder.files[0])];

        async function secondsLeftIn(content) {
            const { store, folder } = newStore();
            mkdirSync(join(folder, 'gate'));
            writeFileSync(join(folder, 'gate', `${START}.open`), content);
            await store.openRecorder('gate', assert.ifError).finish();
            return store.openRecorder('gate', assert.ifError).files.map(({ from, to }) => (to - from) / SECOND_MS);
        }
        const keepsWholeSeconds = async (length) => {
            const whole = fragments.filter(({ offset, size }) => offset + size <= length).length;
            assert.deepEqual(await secondsLeftIn(bytes.subarray(0, length)), whole ? [whole] : []);
        };
        await check(fc.asyncProperty(fc.nat(bytes.length), keepsWholeSeconds), { numRuns: 40 });
        assert.deepEqual(await secondsLeftIn(Buffer.from(bytes).fill(0, fragments[4].offset)), [4]);
        assert.deepEqual(await secondsLeftIn(Buffer.from(bytes).fill(0, 100)), []);
    });

    test('stay within the budget, losing the oldest of any camera first', async () => {
        const { store, folder } = newStore(120000);
        const [gate, porch] = ['gate', 'porch'].map((id) => store.openRecorder(id, assert.ifError));
        await film({ seconds: 120, recorder: gate });
        await Promise.all([gate.mark(START + 5000), gate.finish()]);
        await film({ seconds: 720, keyMs: 2000, startAt: START + HOUR_MS, recorder: porch });
        await porch.finish();
        const sizes = readdirSync(join(folder, 'porch')).map((name) => statSync(join(folder, 'porch', name)).size);
        const used = sizes.reduce((sum, size) => sum + size);
        assert.ok(used > 80000 && used <= 120000, `${used} bytes`);
        assert.deepEqual([readdirSync(join(folder, 'gate')), porch.files.at(-1).to], [[], START + HOUR_MS + 720000]);
    });

    test('tell of a full or a missing disk, but not of a stumble, and go on once it is mended', async () => {
        let hasRoom = false;
        const { folder } = newStore();
        const recorder = new Recorder(folder, { makeRoom: () => hasRoom, onError() {} });
        const faultAfter = (seconds) => film({ seconds, recorder }).then(() => recorder.fault);
        assert.deepEqual([await faultAfter(20), await faultAfter(20)], [null, 'diskFull']);
        hasRoom = true;
        assert.equal(await faultAfter(2), null);
        rmSync(folder, { recursive: true });
        assert.equal(await faultAfter(40), 'diskFailed');
    });

    test('made before the bridge knew the time are given their true times', async () => {
        const { store } = newStore();
        const recorder = store.openRecorder('gate', assert.ifError);
        await film({ seconds: 70, recorder });
        await Promise.all([recorder.mark(START + 20000), recorder.redate(START, DAY_MS), recorder.finish()]);
        const from = START + DAY_MS;
        const { recordings } = timelineOf(store.openRecorder('gate', assert.ifError), { from, to: from + DAY_MS });
        assert.deepEqual(
            recordings.map((each) => `${each.trigger} ${each.from - from} ${each.to - from}`),
            ['loop 0 15000', 'motion 15000 50000', 'loop 50000 70000'],
        );
    });

    test('are listed with no overlap and no gap, in pieces that the app takes', () => {
        const minutes = fc.uniqueArray(fc.nat(40), { maxLength: 40 });
        const listsWhatWasRecorded = (recorded, marks) => {
            const files = recorded.map((minute) => ({ from: minute * MINUTE_MS, to: (minute + 1) * MINUTE_MS }));
            const timeline = timelineOf({ files, marks: marks.map((mark) => mark * 5000) }, { from: 0, to: HOUR_MS });
            const { recordings } = recordingsSchema.parse(timeline);
            for (let at = 0; at < HOUR_MS; at += 5000) {
                const holding = recordings.filter(({ from, to }) => from <= at && at < to);
                assert.equal(holding.length, Number(recorded.includes(Math.floor(at / MINUTE_MS))));
                if (marks.includes(at / 5000)) assert.ok(holding.every(({ trigger }) => trigger === 'motion'));
            }
        };
        check(fc.property(minutes, fc.array(fc.nat(500)), listsWhatWasRecorded));
    });
});

describe('the motion detector', () => {
    const scene = (x, y, step) => 90 + ((x * 7 + y * 13) % 60) + ((x * 31 + y * 17 + step * 11) % 5);
    const walker = (x, y, step) => step > 30 && x >= step - 30 && x < step - 28 && y >= 20 && y < 27;
    const tree = (x, y, step) => (x > 50 && y < 15 ? ((x + y + step) % 3) * 30 : 0);

    function notices(levelAt) {
        let hasNoticed = false;
        const detector = new MotionDetector(() => (hasNoticed = true));
        for (const step of range(0, 60)) {
            for (const y of range(0, GLIMPSE.height)) {
                detector.take(Buffer.from(range(0, GLIMPSE.width).map((x) => levelAt(x, y, step))));
            }
        }
        return hasNoticed;
    }

    test('notices somebody who walks past, even beside a tree in the wind', () => {
        assert.ok(notices((...at) => (walker(...at) ? 20 : scene(...at) + tree(...at))));
    });

    test('ignores noise, a tree, a passing cloud and the lights going out', () => {
        assert.ok(!notices((...at) => scene(...at) + tree(...at)));
        assert.ok(!notices((x, y, step) => scene(x, y, step) - 20 * Math.min(4, Math.max(0, step - 30))));
        assert.ok(!notices((x, y, step) => scene(x, y, step) / (step > 30 ? 8 : 1)));
    });
});
