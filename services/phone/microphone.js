import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

/** The live microphone, for talking through a camera. */
export const microphone = {
    // Asking again would send Android's activity to the background for a moment, which ends the talk.
    allow: async () =>
        (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted,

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
