/** Chooses and packs the live video that a camera sends to the relay. */
import { PIECE_BYTES, RELAY_START_MS } from '../../../functions/shared/cameras.js';
import { durationOf } from '../../../functions/shared/playlists.js';

/**
 * The `segments` that follow the one that was `sent` last, but no more than a player needs to start. On a link that
 * cannot keep up, the picture then jumps ahead and does not fall ever further behind.
 */
export function segmentsToSend(segments, sent) {
    const unsent = segments.slice(segments.findIndex(({ seq, at }) => seq === sent?.seq && at === sent.at) + 1);
    while (unsent.length > 1 && durationOf(unsent.slice(1)) >= RELAY_START_MS) unsent.shift();
    return unsent;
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
