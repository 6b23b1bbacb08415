import { createSlice } from '@reduxjs/toolkit';

import { devicesSettled } from '../devices/slice.js';

/**
 * The clips and snapshots that somebody has asked for and that are not yet in Media. Each stays, through a restart too,
 * until it is saved or discarded. A save is `{ deviceId, view, from, to, status, problem }`. A snapshot has no `to`.
 * `status` is "marking" while Record is on, then "saving", and "unsaved" after a `problem`.
 */
export const savesSlice = createSlice({
    name: 'cameraSaves',
    initialState: { list: [] },
    reducers: {
        saveChanged(state, { payload: save }) {
            const index = state.list.findIndex((other) => isSameSave(other, save));
            state.list[index < 0 ? state.list.length : index] = save;
        },
        saveEnded(state, { payload: save }) {
            state.list = state.list.filter((other) => !isSameSave(other, save));
        },
        savesInterrupted(state) {
            for (const save of state.list.filter(({ status }) => status !== 'unsaved')) {
                Object.assign(save, { status: 'unsaved', problem: 'The app closed before it was saved.' });
            }
        },
    },
    extraReducers: (builder) =>
        builder.addCase(devicesSettled, (state, { payload: { ids, historyIds } }) => {
            const allowed = state.list.filter(({ deviceId, to }) => (to ? historyIds : ids).includes(deviceId));
            if (allowed.length < state.list.length) state.list = allowed;
        }),
    selectors: { selectSaves: (state) => state.list },
});

export const saveKey = ({ deviceId, view, from, to }) => [deviceId, view, from, to ? 'clip' : 'snapshot'].join(':');

export const isSameSave = (one, other) => saveKey(one) === saveKey(other);

export const saveTitle = ({ to }) => (to ? 'Clip' : 'Snapshot');

export const { saveChanged, saveEnded, savesInterrupted } = savesSlice.actions;
export const { selectSaves } = savesSlice.selectors;
