import { createSlice } from '@reduxjs/toolkit';

export const checkInSlice = createSlice({
    name: 'checkIn',
    initialState: { current: null, updatedAt: null },
    reducers: { checkInReceived: (_state, { payload: { current = null, at } }) => ({ current, updatedAt: at }) },
    selectors: { selectCheckIn: (state) => state.current },
});

export const { checkInReceived } = checkInSlice.actions;
export const { selectCheckIn } = checkInSlice.selectors;
