import { createSlice } from '@reduxjs/toolkit';

export const contactsSlice = createSlice({
    name: 'contacts',
    initialState: { list: [], updatedAt: null },
    reducers: { contactsReceived: (_state, { payload: { list, at } }) => ({ list, updatedAt: at }) },
});

export const { contactsReceived } = contactsSlice.actions;

/** Null until the server has been heard, so that an unknown list never passes for an empty one. */
export const selectKnownContacts = ({ contacts }) => (contacts.updatedAt ? contacts.list : null);
