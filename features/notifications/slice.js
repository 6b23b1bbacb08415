import { createSelector, createSlice } from '@reduxjs/toolkit';

import { may } from '../../functions/shared/homes.js';
import { noticeTapped } from '../../services/pushService.js';
import { profileReceived, selectProfile, selectUid } from '../../services/session.js';
import { devicesSettled } from '../devices/slice.js';
import { selectJoinedAt } from '../homes/selectors.js';

export const ACTIVITY_PAGE_ROWS = 50;

function dropUnreadableHomes(state, { payload: { memberships = {} } }) {
    for (const homeId of Object.keys(state.joined)) {
        if (!may(memberships[homeId]?.role, 'history')) delete state.joined[homeId];
    }
}

function dropUnshownDevices(state, { payload: { historyIds } }) {
    const isShown = ({ deviceId }) => !deviceId || historyIds.includes(deviceId);
    for (const [homeId, list] of Object.entries(state.joined)) {
        if (!list.every(isShown)) state.joined[homeId] = list.filter(isShown);
    }
}

/**
 * The newest page of this account's Activity as `list`, the same for each home that it has `joined`, and the entries
 * that were read on this phone by tapping their push.
 */
export const activitySlice = createSlice({
    name: 'activity',
    initialState: { list: [], joined: {}, updatedAt: null, tappedIds: [] },
    reducers: {
        activityReceived(state, { payload: { list, at, homeId } }) {
            if (homeId) state.joined[homeId] = list;
            else state.list = list;
            if (state.updatedAt || !homeId) state.updatedAt = at;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(profileReceived, dropUnreadableHomes)
            .addCase(devicesSettled, dropUnshownDevices)
            .addCase(noticeTapped, (state, { payload: { entryId } }) => {
                if (entryId) state.tappedIds = [...state.tappedIds, entryId].slice(-ACTIVITY_PAGE_ROWS);
            }),
});

/** Whether a push can reach this phone, what could still silence an alarm, and the tapped notice that is waiting for its screen. */
export const pushSlice = createSlice({
    name: 'push',
    initialState: { reach: 'checking', silencer: null, tapped: null },
    reducers: {
        reachFound: (state, { payload: reach }) => ({ ...state, reach }),
        silencerFound: (state, { payload: silencer }) => ({ ...state, silencer }),
        noticeOpened: (state) => ({ ...state, tapped: null }),
    },
    extraReducers: (builder) => builder.addCase(noticeTapped, (state, { payload: tapped }) => ({ ...state, tapped })),
    selectors: {
        selectReach: (state) => state.reach,
        selectSilencer: (state) => state.silencer,
        selectTapped: (state) => state.tapped,
    },
});

/** Whether this phone has been asked to allow notifications. Its name is the key under which format 1 stored it. */
export const permissionPromptSlice = createSlice({
    name: 'trayPrompt',
    initialState: { shown: false },
    reducers: { permissionPrompted: () => ({ shown: true }) },
    selectors: { selectPermissionPrompted: (state) => state.shown },
});

export const { activityReceived } = activitySlice.actions;
export const { reachFound, silencerFound, noticeOpened } = pushSlice.actions;
export const { selectReach, selectSilencer, selectTapped } = pushSlice.selectors;
export const { permissionPrompted } = permissionPromptSlice.actions;
export const { selectPermissionPrompted } = permissionPromptSlice.selectors;

export const selectActivity = (state) => state.activity;

export const selectReadAt = (state) => selectProfile(state)?.activityReadAt ?? 0;

export const newestOf = (lists, rows) =>
    lists
        .flat()
        .sort((one, other) => other.at - one.at)
        .slice(0, rows);

export const selectNewestEntries = createSelector([selectActivity], ({ list, joined }) =>
    newestOf([list, ...Object.values(joined)], ACTIVITY_PAGE_ROWS),
);

/** A home has one Activity for everybody, so an entry names those whose In-app choice was off. */
export const isForReader = ({ hiddenFrom }, uid) => !hiddenFrom?.includes(uid);

/** What this person did is no news to them, and nor is what happened in a home before they joined it. */
export function selectIsNews(state, entry) {
    const uid = selectUid(state);
    const isOwnDoing = entry.level === 'record' && entry.by?.id === uid;
    return isForReader(entry, uid) && !isOwnDoing && entry.at >= selectJoinedAt(state, entry.homeId);
}

export const selectUnread = (state) =>
    selectNewestEntries(state).filter(
        (entry) =>
            entry.at > selectReadAt(state) &&
            !state.activity.tappedIds.includes(entry.id) &&
            selectIsNews(state, entry),
    );

export const selectUnreadCount = (state) => selectUnread(state).length;
