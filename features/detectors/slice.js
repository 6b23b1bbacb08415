import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectDevices } from '../devices/slice.js';

/** The episode last dismissed on this phone, by detector. Kept here so that Dismiss works with no connection. */
export const alarmsSlice = createSlice({
    name: 'alarms',
    initialState: { dismissed: {} },
    reducers: {
        alertsDismissed(state, { payload: devices }) {
            for (const { id, detector } of devices) state.dismissed[id] = detector.alarmSince;
        },
    },
});

export const { alertsDismissed } = alarmsSlice.actions;

export const selectAlarms = createSelector(selectDevices, (devices) =>
    devices.filter((device) => device.detector?.status === 'alarm'),
);

export const selectHasUnseenAlarm = (state) =>
    selectAlarms(state).some(({ id, detector }) => state.alarms.dismissed[id] !== detector.alarmSince);
