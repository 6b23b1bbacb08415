import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { AUDIO_BITS_PER_SEC } from '../../functions/shared/sos.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const STALLED_AFTER_MS = 2 * SECOND_MS;
const IS_ANDROID = Platform.OS === 'android';

// A plain AAC stream plays up to where it was cut off. An MP4 file is unreadable if the app dies before it is closed.
const SPEECH = {
    ...RecordingPresets.HIGH_QUALITY,
    extension: '.aac',
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
    sampleRate: 16000,
    numberOfChannels: 1,
    bitRate: AUDIO_BITS_PER_SEC,
};

const PLAYING_MODE = { playsInSilentMode: true };
// On Android, background recording would start expo-audio's own service, whose notification says "Recording audio" and
// has a Stop button. Our foreground service holds the microphone instead.
const RECORDING_MODE = { ...PLAYING_MODE, allowsRecording: true, allowsBackgroundRecording: !IS_ANDROID };

// Two recorders take turns, and are kept for as long as the app runs.
let recorders = null;
const inUse = new Set();

async function finish(recorder) {
    try {
        await recorder.stop();
    } finally {
        inUse.delete(recorder);
    }
}

function clipOn(recorder) {
    const { uri } = recorder;
    // Unlike the date, this clock cannot be set while the clip records.
    const startedMs = performance.now();
    let progress = { seconds: 0, seenMs: startedMs };

    function keepGoing() {
        // Without its own service, expo-audio pauses each recorder when the app leaves the screen.
        if (IS_ANDROID && !recorder.isRecording) recorder.record();
        if (recorder.isRecording && recorder.currentTime !== progress.seconds) {
            progress = { seconds: recorder.currentTime, seenMs: performance.now() };
        }
        return recorder.isRecording && performance.now() - progress.seenMs < STALLED_AFTER_MS;
    }

    return {
        uri,
        format: 'aac',
        /** False once iOS has taken the microphone away, as it does for a call, a video or talk through a camera. */
        keepGoing,
        async stop() {
            await finish(recorder);
            return { uri, durationSec: Math.round((progress.seenMs - startedMs) / SECOND_MS) };
        },
    };
}

/** Records SOS audio in clips, with no screen. */
export const audioRecorder = {
    /** Whether a clip can start before the last has stopped. Before Android 10, two cannot share the microphone. */
    overlaps: !IS_ANDROID || Platform.Version >= 29,

    /** Android makes a recorder only while the app has a screen, and it can be swiped away in the countdown. */
    async getReady() {
        recorders ??= [0, 1].map(() => new AudioModule.AudioRecorder({ ...SPEECH, ...SPEECH[Platform.OS] }));
    },

    async startClip() {
        await audioRecorder.getReady();
        const recorder = recorders.find((each) => !inUse.has(each));
        inUse.add(recorder);
        try {
            await setAudioModeAsync(RECORDING_MODE);
            // Without options, iOS records over the last clip's file.
            await recorder.prepareToRecordAsync(SPEECH);
            recorder.record();
            // iOS reports no error when it refuses.
            if (!recorder.isRecording) throw new Error('The microphone did not start.');
        } catch (error) {
            await finish(recorder);
            throw error;
        }
        return clipOn(recorder);
    },

    /** Lets sound play on an iPhone that is on silent. The recording mode does too, and changing it would stop a clip. */
    allowPlayback: async () => void (inUse.size === 0 && (await setAudioModeAsync(PLAYING_MODE))),
};
