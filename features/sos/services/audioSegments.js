import { SECOND_MS } from '../../../functions/shared/time.js';

export const SEGMENT_MS = 15 * SECOND_MS;

/**
 * Records on two `recorders` in turn until `signal` aborts, and hands each finished segment to `keep`. With `overlap`
 * the next begins before the last stops: a hidden app that lets go of the microphone is not given it back.
 */
export async function recordSegments({ recorders, prepare, keep, signal, overlap }) {
    async function begin(recorder) {
        await prepare(recorder);
        recorder.record();
        // Unlike the date, this cannot be set while the segment records.
        return { recorder, sinceMs: performance.now() };
    }

    async function finish({ recorder, sinceMs }) {
        await recorder.stop();
        const durationSec = Math.round((performance.now() - sinceMs) / SECOND_MS);
        const createdAt = Date.now() - durationSec * SECOND_MS;
        if (durationSec > 0) await keep({ uri: recorder.uri, createdAt, durationSec });
    }

    const segmentOver = () =>
        new Promise((resolve) => {
            const timer = setTimeout(done, signal.aborted ? 0 : SEGMENT_MS);
            signal.addEventListener('abort', done);
            function done() {
                clearTimeout(timer);
                signal.removeEventListener('abort', done);
                resolve();
            }
        });

    const open = [];
    try {
        for (let turn = 0; !signal.aborted; turn++) {
            open.push(await begin(recorders[turn % 2]));
            if (open.length > 1) await finish(open.shift());
            await segmentOver();
            if (!overlap) await finish(open.shift());
        }
    } finally {
        await Promise.all(open.map(finish));
    }
}
