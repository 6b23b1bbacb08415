import { AUDIO_BITS_PER_SEC } from '../../functions/shared/sos.js';
import { SECOND_MS } from '../../functions/shared/time.js';

export const audioRecorder = {
    overlaps: true,
    async getReady() {},
    async allowPlayback() {},

    /** A browser keeps a clip in memory, so it has no `uri` until it stops, and a reload loses it. */
    async startClip() {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
        const recorder = new MediaRecorder(stream, { audioBitsPerSecond: AUDIO_BITS_PER_SEC });
        const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
        const startedMs = performance.now();
        recorder.start();
        return {
            format: 'webm',
            keepGoing: () => recorder.state === 'recording',
            async stop() {
                recorder.stop();
                stream.getTracks().forEach((track) => track.stop());
                const durationSec = Math.round((performance.now() - startedMs) / SECOND_MS);
                return { uri: URL.createObjectURL(await recorded), durationSec };
            },
        };
    },
};
