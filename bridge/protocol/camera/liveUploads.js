/** Chooses and packs the live video that a camera sends to the relay. */
import { PIECE_BYTES } from '../../../functions/shared/cameras.js';
import { isEnoughToStart, isLeadInRelayed } from '../../../functions/shared/playlists.js';

/**
 * The `segments` that follow the one that was `sent` last, but no more than a player needs to start. On a link that
 * cannot keep up, the picture then jumps ahead and does not fall ever further behind.
 */
export function segmentsToSend(segments, sent) {
    const sentIndex = segments.findIndex(({ seq, at }) => seq === sent?.seq && at === sent.at);
    const unsent = segments.slice(sentIndex + 1);
    // It skips ahead only to a key frame. Any other segment needs a lead-in, which is larger than what is skipped.
    const mayJumpTo = ({ leadInBytes }) => sentIndex < 0 || !leadInBytes;
    const from = unsent.findLastIndex((segment, index) => mayJumpTo(segment) && isEnoughToStart(unsent.slice(index)));
    return unsent.slice(Math.max(0, from));
}

/**
 * A `segment` of `view` as a file to pack, or null if it has gone. `isFirst` means that the segment before it was not
 * sent, so it may need its lead-in.
 */
export async function fileOf(source, view, segment, isFirst) {
    const { seq, at, durationMs, leadInBytes } = segment;
    const hasLeadIn = isFirst && isLeadInRelayed(segment);
    const bytes = await (hasLeadIn ? source.withLeadIn(view, seq) : source.segment(view, seq));
    const leadIn = leadInBytes > 0 && { leadInBytes, hasLeadIn };
    return bytes && { seq, at: Math.round(at), durationMs: Math.round(durationMs), ...leadIn, bytes };
}

/** Packs `files`, each with its `bytes`, end to end into uploads. An upload is `{ chunks, body }`. */
export function packUploads(files) {
    const uploads = [];
    for (const { bytes, ...facts } of files) {
        for (let offset = 0; offset < bytes.length;) {
            if (!(uploads.at(-1)?.body.length < PIECE_BYTES)) uploads.push({ chunks: [], body: Buffer.alloc(0) });
            const upload = uploads.at(-1);
            const part = bytes.subarray(offset, offset + PIECE_BYTES - upload.body.length);
            upload.chunks.push({ ...facts, size: bytes.length, offset, length: part.length });
            upload.body = Buffer.concat([upload.body, part]);
            offset += part.length;
        }
    }
    return uploads;
}
