import { createSlice } from '@reduxjs/toolkit';

export const contactsSlice = createSlice({
    name: 'contacts',
    initialState: { list: [], updatedAt: null },
    reducers: { contactsReceived: (_state, { payload: { list, at } }) => ({ list, updatedAt: at }) },
});

export const { contactsReceived } = contactsSlice.actions;
