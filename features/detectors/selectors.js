import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { standingAlarm } from './utils/detectorStatus.js';
import { alarmOf } from '../../functions/shared/detectors.js';
import { selectDevices, selectDevicesUpdatedAt } from '../devices/slice.js';

// Every heartbeat changes the list of devices, and must not redraw the banner on each open screen.
const sameAlerts = (one, other) =>
    one.length === other.length && one.every((alert, at) => shallowEqual(alert, other[at]));
const STABLE = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: sameAlerts } };

function findAlarms(devices, { pushed, sightings }, listedAt) {
    const alarms = new Map(
        devices.flatMap((device) => standingAlarm(device) ?? []).map((alarm) => [alarm.deviceId, alarm]),
    );
    for (const alarm of Object.values(pushed)) {
        const device = devices.find(({ id }) => id === alarm.deviceId);
        // A detector that is missing from a list newer than its alarm has been removed.
        const isNews = device ? alarm.episode > device.detector?.episode : alarm.since > (listedAt ?? 0);
        if (isNews) alarms.set(alarm.deviceId, alarm);
    }
    return [...alarms.values()]
        .map((alarm) => {
            const seen = sightings[alarm.deviceId]?.episode === alarm.episode;
            return { ...alarm, seen, dismissed: seen && sightings[alarm.deviceId].dismissed };
        })
        .sort((one, other) => other.since - one.since);
}

function findTests(devices, { dismissedTests }) {
    return devices
        .filter(({ id, detector }) => detector?.testing && detector.testedAt > (dismissedTests[id] ?? 0))
        .map((device) => ({ ...alarmOf(device), since: device.detector.testedAt, test: true }));
}

const selectKept = (state) => state.alarms;

/** Every real alarm, newest first: an `alarmSchema` value with `lostAt`, and `seen` and `dismissed` on this phone. */
export const selectAlarms = createSelector([selectDevices, selectKept, selectDevicesUpdatedAt], findAlarms, STABLE);

const selectTests = createSelector([selectDevices, selectKept], findTests, STABLE);

/** What the alert screen shows. A test gets it only while there is no real alarm. */
export const selectAlerts = (state) => (selectAlarms(state).length > 0 ? selectAlarms(state) : selectTests(state));

export const selectHasOpenAlert = (state) => selectAlerts(state).some((alert) => !alert.dismissed);

export const selectUnreportedSighting = (state) => Object.values(state.alarms.sightings).find((one) => !one.reported);
