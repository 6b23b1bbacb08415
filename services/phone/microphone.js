import { AudioModule } from 'expo-audio';

import { allowCapture } from '../capturePermissions.js';

/** The live microphone, for talking through a camera. */
export const microphone = {
    allow: () => allowCapture('audio'),

    /** Gives `onSound` each `{ bytes, rate }` of 16-bit mono sound. Resolves to the function that closes it. */
    async open(sampleRate, onSound) {
        const stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: 'int16' });
        const listener = stream.addListener('audioStreamBuffer', (buffer) =>
            onSound({ bytes: new Uint8Array(buffer.data).slice(), rate: buffer.sampleRate }),
        );
        function close() {
            listener.remove();
            stream.stop();
            stream.release();
        }
        await stream.start().catch((error) => {
            close();
            throw error;
        });
        return close;
    },
};
