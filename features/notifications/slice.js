import { createSlice } from '@reduxjs/toolkit';

import { noticeTapped } from '../../services/pushService.js';
import { selectProfile } from '../../services/session.js';

export const ACTIVITY_PAGE_ROWS = 50;

/** The newest page of Activity, and the entries that were read on this phone by tapping their push. */
export const activitySlice = createSlice({
    name: 'activity',
    initialState: { list: [], updatedAt: null, tappedIds: [] },
    reducers: { activityReceived: (state, { payload: { list, at } }) => ({ ...state, list, updatedAt: at }) },
    extraReducers: (builder) =>
        builder.addCase(noticeTapped, (state, { payload: { entryId } }) => {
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

export const trayPromptSlice = createSlice({
    name: 'trayPrompt',
    initialState: { shown: false },
    reducers: { trayPrompted: () => ({ shown: true }) },
    selectors: { selectTrayPrompted: (state) => state.shown },
});

export const { activityReceived } = activitySlice.actions;
export const { reachFound, silencerFound, noticeOpened } = pushSlice.actions;
export const { selectReach, selectSilencer, selectTapped } = pushSlice.selectors;
export const { trayPrompted } = trayPromptSlice.actions;
export const { selectTrayPrompted } = trayPromptSlice.selectors;

export const selectActivity = (state) => state.activity;

export const selectReadAt = (state) => selectProfile(state)?.activityReadAt ?? 0;

export const selectUnread = (state) =>
    state.activity.list.filter(({ id, at }) => at > selectReadAt(state) && !state.activity.tappedIds.includes(id));

export const selectUnreadCount = (state) => selectUnread(state).length;
