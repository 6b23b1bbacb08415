import { createSlice, original } from '@reduxjs/toolkit';

/** Keeps the stored list under 1 MB. */
export const MAX_MEDIA_ITEMS = 3000;

const without = (list, ids) => list.filter(({ id }) => !ids.includes(id));

/**
 * The clips and snapshots on this phone, newest first. It sits below the features because cameras fill it and the
 * media centre shows it. `loose` items may have files but are not shown: they are being saved or deleted.
 */
export const mediaSlice = createSlice({
    name: 'media',
    initialState: { items: [], loose: [], deviceNames: {} },
    reducers: {
        savingBegan(state, { payload: item }) {
            state.loose.push(item);
        },
        mediaSaved(state, { payload: { item, deviceName } }) {
            state.loose = without(state.loose, [item.id]);
            state.items.unshift(item);
            state.deviceNames[item.deviceId] = deviceName;
        },
        deletingBegan(state, { payload: ids }) {
            state.loose.push(...state.items.filter(({ id }) => ids.includes(id)));
            state.items = without(state.items, ids);
        },
        filesRemoved(state, { payload: ids }) {
            state.loose = without(state.loose, ids);
            const inUse = new Set(original(state).items.map(({ deviceId }) => deviceId));
            for (const deviceId of Object.keys(state.deviceNames)) {
                if (!inUse.has(deviceId)) delete state.deviceNames[deviceId];
            }
        },
    },
    selectors: {
        selectMedia: (state) => state.items,
        selectMediaItem: (state, id) => state.items.find((item) => item.id === id),
        selectSavedMediaWords: ({ items }) => items.length > 0 && `Saved clips and snapshots:\u00a0${items.length}`,
        selectLooseMedia: (state) => state.loose,
        selectSavedNames: (state) => state.deviceNames,
    },
});

export const { savingBegan, mediaSaved, deletingBegan, filesRemoved } = mediaSlice.actions;
export const { selectMedia, selectMediaItem, selectSavedMediaWords, selectLooseMedia, selectSavedNames } =
    mediaSlice.selectors;
