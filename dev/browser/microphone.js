import { clamp } from '../../functions/shared/clamp.js';

const BUFFER_SAMPLES = 2048;
const LOUDEST = 0x7fff;

const capture = () => navigator.mediaDevices.getUserMedia({ audio: true });
const release = (stream) => stream.getTracks().forEach((track) => track.stop());

export const microphone = {
    async allow() {
        const stream = await capture().catch(() => null);
        if (stream) release(stream);
        return Boolean(stream);
    },

    async open(sampleRate, onSound) {
        const stream = await capture();
        const context = new AudioContext({ sampleRate });
        const tap = context.createScriptProcessor(BUFFER_SAMPLES, 1, 1);
        tap.onaudioprocess = ({ inputBuffer }) => {
            const levels = inputBuffer.getChannelData(0);
            const samples = Int16Array.from(levels, (level) => clamp(level, -1, 1) * LOUDEST);
            onSound({ bytes: new Uint8Array(samples.buffer), rate: sampleRate });
        };
        context.createMediaStreamSource(stream).connect(tap).connect(context.destination);
        return () => {
            tap.onaudioprocess = null;
            release(stream);
            context.close();
        };
    },
};
