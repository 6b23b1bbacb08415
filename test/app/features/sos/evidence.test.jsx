import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { AudioPlayer } from '../../../../features/sos/components/history/EvidenceSheet.jsx';
import { EvidenceCamera } from '../../../../features/sos/components/SosCompanion.jsx';
import { selectWaiting } from '../../../../features/sos/evidenceSlice.js';
import { createClipRecorder, createPhotoRecorder } from '../../../../features/sos/services/recorders.js';
import { countdownFinished, optionsChosen, selectSosSession, sosTapped } from '../../../../features/sos/slice.js';
import { newId } from '../../../../services/ids.js';
import { audioRecorder } from '../../../../services/phone/audioRecorder.js';
import { provide } from '../../../../services/platform.js';
import { storeAfter } from '../../../support/renderScreen.jsx';

// An iPhone's one audio session, as expo-audio's AudioModule.swift and AudioRecorder.swift use it.
const mockSession = { category: 'soloAmbient', inCall: false, recorders: [], playedIn: [] };
const mockCamera = { opens: true };

jest.mock('expo-audio', () => {
    class AudioRecorder {
        constructor() {
            mockSession.recorders.push(this);
        }
        async prepareToRecordAsync() {
            if (mockSession.inCall) throw new Error('Failed to configure audio session');
            mockSession.category = 'playAndRecord';
            Object.assign(this, { uri: 'file:///clip', currentTime: 0 });
        }
        record() {
            this.isRecording = true;
        }
        async stop() {
            this.isRecording = false;
        }
    }
    const player = { play: () => mockSession.playedIn.push(mockSession.category) };
    return {
        AudioModule: { AudioRecorder },
        RecordingPresets: {},
        async setAudioModeAsync({ allowsRecording, playsInSilentMode }) {
            if (!allowsRecording) mockSession.recorders.forEach((recorder) => recorder.stop());
            mockSession.category = playsInSilentMode ? (allowsRecording ? 'playAndRecord' : 'playback') : 'ambient';
        },
        useAudioPlayer: () => player,
        useAudioPlayerStatus: () => ({ currentTime: 0 }),
    };
});

jest.mock('expo-camera', () => {
    const { useEffect, useImperativeHandle } = require('react');
    return {
        CameraView({ ref, facing, onCameraReady }) {
            useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: facing }) }));
            useEffect(() => void (mockCamera.opens && onCameraReady()), [onCameraReady]);
            return null;
        },
    };
});

jest.useFakeTimers();

/** One of the runner's recorders, in an SOS that has its `type` of evidence switched on. */
function record(type, create, given) {
    const store = storeAfter([
        optionsChosen({ [type]: true }),
        sosTapped({ id: 'first', startedAt: 1 }),
        countdownFinished(1),
    ]);
    const files = { adopt: jest.fn(async () => 1000) };
    const clock = { now: () => Date.now(), isAppActive: () => true };
    const recorder = create({ store, files, clock, newId, ...given });

    async function pass(seconds) {
        for (let second = 0; second < seconds; second++) {
            await act(async () => recorder.tick());
            await act(() => jest.advanceTimersByTimeAsync(1000));
            const hearing = mockSession.category === 'playAndRecord' ? mockSession.recorders : [];
            for (const each of hearing) if (each.isRecording) each.currentTime++;
        }
    }
    return {
        ...{ pass, clock, files, recorder },
        problem: () => selectSosSession(store.getState()).captureProblems[type],
        lengths: () => selectWaiting(store.getState()).map(({ durationSec }) => durationSec),
    };
}

test('evidence is heard on an iPhone that is on silent, and playing it stops no recording', async () => {
    provide({ audioRecorder });
    const play = async () => {
        render(<AudioPlayer uri="file:///clip" durationSec={15} />);
        await act(async () => {});
    };
    await play();
    const clip = await audioRecorder.startClip();
    await play();
    expect(mockSession.playedIn).toEqual(['playback', 'playAndRecord']);
    expect(mockSession.recorders[0].isRecording).toBe(true);
    await clip.stop();
});

if (Platform.OS === 'ios') {
    test('an iPhone keeps the clip and records again after a camera’s video, a call, and a change of clock', async () => {
        const audio = record('audio', createClipRecorder, { audioRecorder });
        await audio.pass(6);
        // This is what expo-video's VideoManager.swift does, even for a muted picture.
        mockSession.category = 'playback';
        await audio.pass(10);
        expect([audio.lengths(), mockSession.category]).toEqual([[6], 'playAndRecord']);

        mockSession.inCall = true;
        mockSession.recorders.forEach((recorder) => recorder.stop());
        await audio.pass(30);
        expect([audio.lengths(), audio.problem()]).toEqual([[6, 7], expect.stringMatching(/^Audio is paused/)]);

        mockSession.inCall = false;
        await audio.pass(20);
        jest.setSystemTime(Date.now() - 3600000);
        await audio.pass(1);
        expect([audio.lengths(), audio.problem()]).toEqual([[6, 7, 15, 5], null]);
    });
}

test('photos use both cameras in turn while on screen, and a camera that never opens is noticed', async () => {
    const camera = createRef();
    render(<EvidenceCamera ref={camera} />);
    const photos = record('photo', createPhotoRecorder, { camera });
    const taken = () => photos.files.adopt.mock.calls.map(([, uri]) => uri);
    await photos.pass(25);
    photos.clock.isAppActive = () => false;
    await photos.pass(60);
    expect([taken(), photos.problem()]).toEqual([['back', 'front'], null]);

    photos.clock.isAppActive = () => true;
    mockCamera.opens = false;
    await photos.pass(45);
    expect(photos.problem()).toMatch(/^Photos are paused/);
    mockCamera.opens = true;
    await photos.pass(20);
    expect([taken().length, photos.problem()]).toEqual([3, null]);
});
