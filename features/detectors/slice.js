import { createSlice } from '@reduxjs/toolkit';

import { alarmSchema } from '../../functions/shared/detectors.js';
import { noticeTapped, pushArrived } from '../../services/pushService.js';
import { devicesReceived } from '../devices/slice.js';

function keepPushed(state, data) {
    const alarm = data.level === 'alarm' && alarmSchema.safeParse(data).data;
    if (alarm && alarm.episode > (state.pushed[alarm.deviceId]?.episode ?? 0)) state.pushed[alarm.deviceId] = alarm;
    return alarm;
}

function see(state, { deviceId, episode }, dismissed) {
    const known = state.sightings[deviceId];
    const isNews = !known || episode > known.episode || (episode === known.episode && dismissed && !known.dismissed);
    if (isNews) state.sightings[deviceId] = { deviceId, episode, dismissed, reported: false };
}

function forgetOutdated(state, { payload: { list } }) {
    const detectorOf = (id) => list.find((device) => device.id === id)?.detector;
    for (const records of [state.pushed, state.sightings, state.dismissedTests]) {
        for (const id of Object.keys(records)) if (!detectorOf(id)) delete records[id];
    }
    for (const { deviceId, episode } of Object.values(state.pushed)) {
        if (detectorOf(deviceId).episode >= episode) delete state.pushed[deviceId];
    }
}

/**
 * By detector: the alarm that only a push has told of so far, the episode last tapped or dismissed here, and the test
 * last dismissed. Kept on the phone, so that the alert screen and Dismiss work with no connection.
 */
export const alarmsSlice = createSlice({
    name: 'alarms',
    initialState: { pushed: {}, sightings: {}, dismissedTests: {} },
    reducers: {
        alarmSeen: (state, { payload: alarm }) => see(state, alarm, false),
        alertDismissed(state, { payload: alert }) {
            if (alert.test) state.dismissedTests[alert.deviceId] = alert.since;
            else see(state, alert, true);
        },
        sightingReported(state, { payload: { deviceId, episode, dismissed } }) {
            const known = state.sightings[deviceId];
            if (known?.episode === episode && known.dismissed === dismissed) known.reported = true;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(devicesReceived, forgetOutdated)
            .addCase(pushArrived, (state, { payload }) => void keepPushed(state, payload))
            .addCase(noticeTapped, (state, { payload }) => {
                const alarm = keepPushed(state, payload);
                if (alarm) see(state, alarm, false);
            }),
});

export const { alarmSeen, alertDismissed, sightingReported } = alarmsSlice.actions;
