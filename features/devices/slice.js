import { createAction, createSelector, createSlice, original } from '@reduxjs/toolkit';

import { maySee } from '../../functions/shared/homes.js';
import { roleFor, selectMemberships } from '../../services/memberships.js';
import { profileReceived } from '../../services/session.js';

// Devices come in several lists: one for all of this person's own homes, and one for each home that they have joined.
const OWN_LIST = 'own';

const byId = (list) => Object.fromEntries(list.map((device) => [device.id, device]));

const listOf = (state, { homeId }) => (homeId in state.listedAt ? homeId : OWN_LIST);

function dropWhere(state, isGone) {
    for (const device of Object.values(original(state).byId)) if (isGone(device)) delete state.byId[device.id];
}

function dropUnshown(state, { payload: { memberships = {} } }) {
    const isShown = (device) => listOf(state, device) === OWN_LIST || maySee(memberships[device.homeId]?.role, device);
    dropWhere(state, (device) => !isShown(device));
    for (const list of Object.keys(state.listedAt)) {
        if (list !== OWN_LIST && !memberships[list]) delete state.listedAt[list];
    }
}

/** Every device that this person may see, and when each list last came from the server. */
export const devicesSlice = createSlice({
    name: 'devices',
    initialState: { byId: {}, listedAt: {} },
    reducers: {
        /** Takes one whole list. `homeId` is given only for a home that this person has joined. */
        devicesReceived(state, { payload: { list, at, homeId = OWN_LIST } }) {
            const received = byId(list);
            state.listedAt[homeId] = at;
            dropWhere(state, (device) => !received[device.id] && listOf(state, device) === homeId);
            Object.assign(state.byId, received);
        },
    },
    extraReducers: (builder) => builder.addCase(profileReceived, dropUnshown),
    selectors: { selectDevice: (state, id) => (Object.hasOwn(state.byId, id) ? state.byId[id] : undefined) },
});

/** Version 1 kept one list, of the account's own devices. */
export const DEVICE_MIGRATIONS = {
    2: ({ list, updatedAt, _persist }) => ({ byId: byId(list), listedAt: { [OWN_LIST]: updatedAt }, _persist }),
};

export const { devicesReceived } = devicesSlice.actions;
export const { selectDevice } = devicesSlice.selectors;

/**
 * Says that the server has confirmed which devices this person sees, as `ids`, and whose history they may read, as
 * `historyIds`. A slice that keeps something about devices drops the rest.
 */
export const devicesSettled = createAction('devices/settled');

/** The devices of every home, oldest first. */
export const selectDevices = createSelector([(state) => state.devices.byId], (devices) =>
    Object.values(devices).sort((one, other) => one.addedAt - other.addedAt),
);

export const selectOwnDevices = createSelector([selectDevices, selectMemberships], (devices, memberships) =>
    devices.filter((device) => roleFor(memberships, device) === 'owner'),
);

/** For each list that this person should have, its name and when it last came. */
export const selectListTimes = (state) =>
    [OWN_LIST, ...Object.keys(selectMemberships(state))].map((list) => [list, state.devices.listedAt[list]]);

/**
 * When the devices were last known to be current, or null until every list has come. The lists share one connection, so
 * the newest answer to any of them counts for all.
 */
export function selectDevicesUpdatedAt(state) {
    const times = selectListTimes(state).map(([, at]) => at);
    return times.every(Boolean) ? Math.max(...times) : null;
}
