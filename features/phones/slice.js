import { createSlice } from '@reduxjs/toolkit';

export const phonesSlice = createSlice({
    name: 'phones',
    initialState: { list: null, updatedAt: null },
    reducers: { phonesReceived: (_state, { payload: { list, at } }) => ({ list, updatedAt: at }) },
    selectors: {
        selectPhones: (state) => state.list,
        selectPhonesUpdatedAt: (state) => state.updatedAt,
        selectFirstPinResetAt: (state) =>
            state.list?.flatMap(({ pinResetAt }) => pinResetAt ?? []).sort((a, b) => a - b)[0],
    },
});

export const { phonesReceived } = phonesSlice.actions;
export const { selectPhones, selectPhonesUpdatedAt, selectFirstPinResetAt } = phonesSlice.selectors;
