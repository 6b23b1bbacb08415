import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import AudioWitness from '../../../../features/sos/components/evidence/AudioWitness.jsx';
import CaptureToggles from '../../../../features/sos/components/evidence/CaptureToggles.jsx';
import PhotoWitness from '../../../../features/sos/components/evidence/PhotoWitness.jsx';
import { captureSet, countdownFinished, selectSession, sosTapped } from '../../../../features/sos/slice.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

const mockMode = {};
const mockRecorder = {
    async prepareToRecordAsync() {
        if (mockMode.allowsBackgroundRecording) throw new Error('Notifications are off');
    },
    record: jest.fn(),
    stop() {},
};

jest.mock('expo-audio', () => ({
    RecordingPresets: {},
    setAudioModeAsync: async (mode) => Object.assign(mockMode, mode),
    useAudioRecorder: () => mockRecorder,
}));

jest.mock('expo-camera', () => ({ Camera: {}, CameraView: () => null }));

function Evidence() {
    return (
        <>
            <AudioWitness />
            <CaptureToggles session={useSelector(selectSession)} />
        </>
    );
}

test('a phone that refuses to record from a pocket records on screen, and says so', async () => {
    const tapped = sosTapped({ id: 'first', startedAt: 1 });
    renderScreen(<Evidence />, [tapped, countdownFinished(1), captureSet({ type: 'audio', on: true })]);
    await screen.findByText(/Audio pauses when Maigadi is off screen/);
    expect(mockRecorder.record).toHaveBeenCalled();
});

test('a camera that never opens does not pass for one that is taking photos', async () => {
    jest.useFakeTimers();
    AppState.currentState = 'active';
    const fail = jest.fn();
    renderScreen(<PhotoWitness capture={{ fail }} />);
    for (let second = 0; second < 60; second++) await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(fail.mock.calls).toEqual([[expect.stringContaining('Photos stopped')]]);
});
