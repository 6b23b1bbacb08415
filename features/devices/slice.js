import { createSlice } from '@reduxjs/toolkit';

export const devicesSlice = createSlice({
    name: 'devices',
    initialState: { list: [], updatedAt: null },
    reducers: { devicesReceived: (_state, { payload: { list, at } }) => ({ list, updatedAt: at }) },
    selectors: {
        selectDevices: (state) => state.list,
        selectDevice: (state, id) => state.list.find((device) => device.id === id),
        selectDevicesUpdatedAt: (state) => state.updatedAt,
    },
});

export const { devicesReceived } = devicesSlice.actions;
export const { selectDevices, selectDevice, selectDevicesUpdatedAt } = devicesSlice.selectors;
