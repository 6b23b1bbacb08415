import { followKeyHolders, followLocks } from './services/followLock.js';
import { forgetPinsExcept, loadUnseenPins } from './services/unseenPins.js';
import { keyHoldersSlice, locksSlice, pendingRevocationsSlice, unseenPinsSlice } from './slice.js';
import { lockConcerns } from './utils/concerns.js';
import { whenDevicesSettle } from '../devices/services/followDevices.js';

export const locksFeature = {
    slices: [
        { slice: locksSlice, version: 1 },
        { slice: keyHoldersSlice, version: 1 },
        { slice: pendingRevocationsSlice },
        { slice: unseenPinsSlice },
    ],
    whileSignedIn(session) {
        const { store } = session;
        loadUnseenPins(store);
        const stops = [
            followLocks(session),
            followKeyHolders(session),
            whenDevicesSettle(store, (devices) => forgetPinsExcept(store, devices)),
        ];
        return () => stops.forEach((stop) => stop());
    },
    concerns: lockConcerns,
};
