import { createSlice } from '@reduxjs/toolkit';

import { alarmOfEpisode, alarmOfPush } from './utils/alarms.js';
import { episodeId } from '../../functions/shared/detectors.js';
import { DAY_MS } from '../../functions/shared/time.js';
import { noticeTapped, pushArrived } from '../../services/pushService.js';
import { profileReceived } from '../../services/session.js';

export const KEPT_INCIDENTS = 12;

/**
 * A list replaces only its own incidents: those of all this person's own homes, or with a `homeId`, of one that they
 * have joined.
 */
function receive(state, { payload: { list, at, ownerId, homeId } }) {
    const others = state.list.filter((one) => one.ownerId !== ownerId || (homeId && one.homeId !== homeId));
    state.list = [...list, ...others].sort((one, other) => other.expiresAt - one.expiresAt);
    state.updatedAt = at;
}

function forgetLeftHomes(state, { payload: { id, memberships } }) {
    const isKept = ({ ownerId, homeId }) => ownerId === id || memberships?.[homeId];
    if (!state.list.every(isKept)) state.list = state.list.filter(isKept);
}

/** The open incidents, and then those that ended most recently. */
export const incidentsSlice = createSlice({
    name: 'incidents',
    initialState: { list: [], updatedAt: null },
    reducers: { incidentsReceived: receive },
    extraReducers: (builder) => builder.addCase(profileReceived, forgetLeftHomes),
    selectors: {
        selectIncidents: (state) => state.list,
        selectIncident: (state, id) => state.list.find((incident) => incident.id === id),
        selectIncidentsUpdatedAt: (state) => state.updatedAt,
    },
});

export const { incidentsReceived } = incidentsSlice.actions;
export const { selectIncidents, selectIncident, selectIncidentsUpdatedAt } = incidentsSlice.selectors;

function keepPushed(state, data) {
    const alarm = alarmOfPush(data);
    if (alarm && alarm.ring >= (state.pushed[alarm.incidentId]?.ring ?? 0)) state.pushed[alarm.incidentId] = alarm;
    return alarm;
}

function see(state, { incidentId, round }, dismissed) {
    const known = state.sightings[incidentId];
    const isNews = !known || round > known.round || (round === known.round && dismissed && !known.dismissed);
    if (isNews) state.sightings[incidentId] = { incidentId, round, dismissed, reported: false };
}

function onTap(state, { payload: data }) {
    // A notification about an earlier alarm carries no alarm, only its incident and round. Tapping it also counts as
    // seeing it.
    const tapped = keepPushed(state, data) ?? { incidentId: data.incidentId, round: Number(data.round) };
    if (tapped.incidentId && tapped.round > 0) see(state, tapped, false);
}

function forgetOutdated(state, { payload: { list, at } }) {
    const incidentOf = (id) => list.find((incident) => incident.id === id);
    for (const { incidentId, since } of Object.values(state.pushed)) {
        // One that this list lacks may belong to another home's list, so it is kept for a day.
        if (since <= (incidentOf(incidentId)?.activeSince ?? at - DAY_MS)) delete state.pushed[incidentId];
    }
    for (const { incidentId, reported } of Object.values(state.sightings)) {
        if (reported && incidentOf(incidentId)?.status === 'ended') delete state.sightings[incidentId];
    }
}

/**
 * What this phone knows of alarms. It is stored, so that the alert screen and Dismiss work with no connection.
 * - `pushed`: by incident, an alarm that only a push has told of so far.
 * - `sightings`: by incident, the last round that was tapped or dismissed here. A new round begins when an alarm
 *   returns.
 * - `dismissedTests`: by detector, the time of the last test that was dismissed.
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
        sightingReported(state, { payload: { incidentId, round, dismissed } }) {
            const known = state.sightings[incidentId];
            if (known?.round === round && known.dismissed === dismissed) known.reported = true;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(incidentsReceived, forgetOutdated)
            .addCase(pushArrived, (state, { payload }) => void keepPushed(state, payload))
            .addCase(noticeTapped, onTap),
});

export const { alarmSeen, alertDismissed, sightingReported } = alarmsSlice.actions;

const byIncident = (records) => Object.fromEntries(records.map((record) => [record.incidentId, record]));

const sightingOfEpisode = ({ deviceId, episode, ...sighting }) => ({
    ...sighting,
    incidentId: episodeId(deviceId, episode),
    round: 1,
});

/** Version 1 kept these by detector and episode. */
export const ALARM_MIGRATIONS = {
    2: (stored) => ({
        ...stored,
        pushed: byIncident(Object.values(stored.pushed).map(alarmOfEpisode)),
        sightings: byIncident(Object.values(stored.sightings).map(sightingOfEpisode)),
    }),
};
