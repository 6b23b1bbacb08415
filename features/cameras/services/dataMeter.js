/** Counts the data that each camera has used since the app started. What stays on the home's own Wi-Fi is not counted. */
import { useState, useSyncExternalStore } from 'react';

// The figure on screen moves in steps of this size, so that it is not redrawn several times a second.
const STEP_BYTES = 100e3;

const totals = new Map();
const listeners = new Set();

const totalOf = (deviceId) => totals.get(deviceId) ?? 0;

export function countData(deviceId, bytes) {
    totals.set(deviceId, totalOf(deviceId) + bytes);
    for (const listener of listeners) listener();
}

function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** The bytes that a camera has used since the calling component appeared, rounded up. */
export function useDataUsed(deviceId) {
    const [before] = useState(() => totalOf(deviceId));
    return useSyncExternalStore(subscribe, () => Math.ceil((totalOf(deviceId) - before) / STEP_BYTES) * STEP_BYTES);
}
