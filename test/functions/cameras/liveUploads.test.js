import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { packUploads, segmentsToSend } from '../../../bridge/protocol/camera/liveUploads.js';
import { chunksSchema, withUpload } from '../../../functions/features/cameras/relay/live.js';
import { PIECE_BYTES } from '../../../functions/shared/cameras.js';
import { readPlaylist, writePlaylist } from '../../../functions/shared/playlists.js';
import { bytesOf } from '../../support/cameraRig.js';
import { check } from '../../support/properties.js';

const EMPTY = { next: 0, header: null, segments: [], partial: null, nextSeq: 100, breaks: 0 };

const segment = (seq, durationMs = 1000) => ({ seq, at: seq * durationMs, durationMs, size: 25 * durationMs });

test('whichever uploads are lost or repeated, every listed segment is whole and every gap is marked', () => {
    const sizes = fc.array(fc.integer({ min: 1, max: 3 * PIECE_BYTES }), { minLength: 1, maxLength: 6 });
    const timesSent = fc.infiniteStream(fc.constantFrom(1, 1, 1, 1, 0, 2));
    const property = fc.property(sizes, timesSent, fc.boolean(), (lengths, times, isFaultless) => {
        const files = lengths.map((size, seq) => ({ ...segment(seq), bytes: bytesOf(seq, size) }));
        const pieces = [];
        let live = EMPTY;
        for (const { chunks, body } of packUploads([{ header: true, bytes: bytesOf('header', 900) }, ...files])) {
            assert.ok(body.length <= PIECE_BYTES);
            for (let left = isFaultless ? 1 : times.next().value; left > 0; left--) {
                pieces.push(body);
                live = withUpload(live, chunksSchema.parse(chunks), body);
            }
        }
        if (isFaultless) assert.equal(live.segments.length, files.length);
        live.segments.forEach(({ cameraSeq, spans, seq, breaks }, index) => {
            const bytes = Buffer.concat(spans.map(({ piece, from, to }) => pieces[piece].subarray(from, to)));
            assert.ok(bytes.equals(files[cameraSeq].bytes));
            const before = live.segments[index - 1];
            if (!before) return;
            assert.ok(cameraSeq > before.cameraSeq && seq === before.seq + 1);
            assert.equal(breaks - before.breaks, cameraSeq === before.cameraSeq + 1 ? 0 : 1);
        });
    });
    check(property);
});

test('a camera that has fallen behind skips ahead, and starts a viewer on one long segment', () => {
    const numbers = (...inputs) => segmentsToSend(...inputs).map(({ seq }) => seq);
    const short = [5, 6, 7, 8].map((seq) => segment(seq));
    assert.deepEqual(
        [numbers(short), numbers(short, segment(1))],
        [
            [6, 7, 8],
            [6, 7, 8],
        ],
    );
    assert.deepEqual([numbers(short, segment(7)), numbers(short, segment(8))], [[8], []]);
    assert.deepEqual(numbers([5, 6].map((seq) => segment(seq, 10_000))), [6]);
});

test('a camera whose key frames are far apart skips ahead only to one of them', () => {
    const numbers = (from, sent) => {
        const kept = [0, 1, 2, 3, 4, 5, 6, 7].map((later) => ({
            ...segment(from + later),
            leadInBytes: (from + later) % 10,
        }));
        return segmentsToSend(kept, segment(sent)).map(({ seq }) => seq);
    };
    assert.deepEqual(numbers(1, 2), [3, 4, 5, 6, 7, 8]);
    assert.deepEqual(numbers(6, 7), [10, 11, 12, 13]);
    assert.deepEqual(numbers(11, 2), [16, 17, 18]);
});

test('a playlist tells the app where a player starts and how much data it uses', () => {
    const text = writePlaylist([5, 6, 7, 8, 9].map((seq) => segment(seq)));
    assert.deepEqual(readPlaylist(text), { count: 10, bytesPerMs: 25, startsAt: 7000, startBytes: 75000 });
    assert.deepEqual(readPlaylist('#EXTM3U\n#EXTINF:1,\n0.m4s\n'), {
        count: 1,
        bytesPerMs: null,
        startsAt: null,
        startBytes: 0,
    });
    assert.equal(readPlaylist('<html>'), null);
});
