import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
    name: 'storage',
    initialState: { working: true },
    reducers: { storageHealthChanged: (_state, { payload: working }) => ({ working }) },
    selectors: { selectStorageWorking: (state) => state.working },
});

export const { storageHealthChanged } = storageSlice.actions;
export const { selectStorageWorking } = storageSlice.selectors;
