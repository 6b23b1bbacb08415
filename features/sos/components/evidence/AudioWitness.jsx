import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useCapture } from '../../hooks/useCapture.js';
import { recordSegments } from '../../services/audioSegments.js';

// About 45 KB a segment, which is clear speech and still goes up on 2G.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, sampleRate: 16000, numberOfChannels: 1, bitRate: 24000, web: {} };
const FORMAT = Platform.select({ web: 'webm', default: 'm4a' });
// Before Android 10 two recorders cannot share the microphone, but a hidden app may take it up again.
const OVERLAP = Platform.OS !== 'android' || Platform.Version >= 29;

async function prepareIn(recorder, allowsBackgroundRecording) {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, allowsBackgroundRecording });
    // Without options, iOS records over the last segment's file.
    await recorder.prepareToRecordAsync(SPEECH);
}

// Android refuses to record in the background for an app whose notifications are off.
const prepareFor = (capture) => (recorder) =>
    prepareIn(recorder, true).catch(async () => {
        await prepareIn(recorder, false);
        capture.warn('Audio pauses when Maigadi is off screen. Allow its notifications to record from a pocket.');
    });

// Left in recording mode, iOS would play an alarm through the earpiece.
const release = () => setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });

const record = (run) => recordSegments({ ...run, overlap: OVERLAP }).finally(release);

function Recorders({ capture }) {
    const first = useAudioRecorder(SPEECH);
    const second = useAudioRecorder(SPEECH);
    const lastRun = useRef(null);

    useEffect(() => {
        if (!capture) return;
        const stop = new AbortController();
        const keep = (segment) => capture.keep({ ...segment, format: FORMAT });
        lastRun.current = Promise.resolve(lastRun.current)
            .then(() => record({ recorders: [first, second], prepare: prepareFor(capture), keep, signal: stop.signal }))
            .catch(
                () =>
                    stop.signal.aborted || capture.fail('Audio stopped. The microphone is busy, or the phone is full.'),
            );
        return () => stop.abort();
    }, [capture, first, second]);

    return null;
}

/** Takes no recorder until audio is first chosen. It then keeps them, so that the last segment can finish. */
export default function AudioWitness() {
    const capture = useCapture('audio');
    const [needed, setNeeded] = useState(false);
    if (capture && !needed) setNeeded(true);
    return needed ? <Recorders capture={capture} /> : null;
}
