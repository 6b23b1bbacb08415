import { createSlice } from '@reduxjs/toolkit';

import { phoneClockChanged, redate } from './slice.js';

const NO_COUNT = { uploaded: 0, dropped: 0 };

/**
 * `waiting` is the upload queue, whose bytes are in the phone's files. `tally` counts what has left it in the latest SOS.
 * `recording` lists the audio clips that are not finished, so that the next start can keep them if the app is killed.
 */
export const evidenceSlice = createSlice({
    name: 'evidence',
    initialState: { waiting: [], tally: null, recording: [] },
    reducers: {
        clipBegun(state, { payload: item }) {
            state.recording.push(item);
        },
        clipClosed(state, { payload: id }) {
            state.recording = state.recording.filter((item) => item.id !== id);
        },
        evidenceQueued(state, { payload: item }) {
            state.waiting.push({ ...item, tries: 0 });
            if (state.tally?.sessionId === item.sessionId) return;
            state.tally = { sessionId: item.sessionId, photo: NO_COUNT, audio: NO_COUNT };
        },
        uploadFailed(state, { payload: id }) {
            const item = state.waiting.find((waiting) => waiting.id === id);
            if (item) item.tries++;
        },
        /** `outcome` is "uploaded" or "dropped". */
        evidenceLeft(state, { payload: { id, outcome } }) {
            const item = state.waiting.find((waiting) => waiting.id === id);
            state.waiting = state.waiting.filter((waiting) => waiting.id !== id);
            if (item && state.tally.sessionId === item.sessionId) state.tally[item.type][outcome]++;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(phoneClockChanged, ({ waiting }, { payload: change }) => {
            const affected = waiting.filter(({ sessionId }) => change.sessionIds.includes(sessionId));
            for (const item of affected) item.createdAt = redate(item.createdAt, change);
        }),
    selectors: {
        selectRecording: (state) => state.recording,
        selectWaiting: (state) => state.waiting,
        selectUnsentEvidenceWords: ({ waiting }) =>
            waiting.length > 0 && `SOS photos and audio not yet uploaded:\u00a0${waiting.length}`,
        selectTally: ({ tally }, sessionId, type) => (tally?.sessionId === sessionId ? tally[type] : NO_COUNT),
    },
});

export const { clipBegun, clipClosed, evidenceQueued, uploadFailed, evidenceLeft } = evidenceSlice.actions;
export const { selectRecording, selectWaiting, selectUnsentEvidenceWords, selectTally } = evidenceSlice.selectors;
