import { setImmediate as settle } from 'node:timers/promises';

import { configureStore } from '@reduxjs/toolkit';

import { createFakeMediaStore } from './fakeWorld.js';
import { sosIdentity } from './sosClient.js';
import { evidenceSlice } from '../../features/sos/evidenceSlice.js';
import { joinQueue } from '../../features/sos/services/evidenceQueue.js';
import { startSosRunner } from '../../features/sos/services/runner.js';
import { sosEnded, sosSlice, sosTapped } from '../../features/sos/slice.js';
import { COUNTDOWN_MS } from '../../functions/shared/sos.js';

const PHOTO = { sessionId: 's', type: 'photo', format: 'jpg', uri: 'bytes' };

function createFakeFiles() {
    const kept = new Map();
    return {
        kept,
        adopt: async (path, bytes) => kept.set(path, bytes) && bytes.length,
        read: async (path) => kept.get(path),
        remove: async (path) => void kept.delete(path),
    };
}

function createFakeLocation() {
    const location = {
        listener: null,
        starts: 0,
        access: async () => ({ level: 'always' }),
        lastKnown: async () => null,
        current: async () => null,
        start: async (listener) => void Object.assign(location, { listener, starts: location.starts + 1 }),
        stop: async () => void (location.listener = null),
    };
    return location;
}

/** The app's own SOS state and runner in plain Node, on a clock that moves only in `pass`. */
export function createSosPhone({ call, mediaStore, now = Date.UTC(2027, 0, 8, 9), afterEachStep = settle }) {
    const waiting = new Set();
    const timers = {
        setTimeout(fire, delayMs) {
            const timer = { fire, leftMs: delayMs };
            waiting.add(timer);
            return timer;
        },
        clearTimeout: (timer) => waiting.delete(timer),
    };
    const phone = {
        location: createFakeLocation(),
        files: createFakeFiles(),
        foregroundService: { hold() {}, release() {} },
        vibrate() {},
        now: () => now,
        isAppActive: () => false,
        knownPast: () => 0,
        state: () => phone.store.getState(),
        tap: () => phone.store.dispatch(sosTapped(sosIdentity(now + COUNTDOWN_MS))),
        end: () => phone.store.dispatch(sosEnded({ at: now })),
        capture: (id, fields) => joinQueue(phone, { ...PHOTO, id, createdAt: now, ...fields }),
        feelFix: (fix) => phone.location.listener?.({ lat: 6.4541, lng: 3.3947, accuracyM: 10, at: now, ...fix }),

        /** Moves the clock and fires no timer, as when the app is hidden or the clock is set. */
        jump: (spanMs) => void (now += spanMs),

        async pass(spanMs, stepMs = 500) {
            await afterEachStep();
            for (let passedMs = 0; passedMs < spanMs; passedMs += stepMs) {
                now += stepMs;
                for (const timer of [...waiting]) {
                    timer.leftMs -= stepMs;
                    if (timer.leftMs <= 0 && waiting.delete(timer)) timer.fire();
                }
                await afterEachStep();
            }
        },

        /** Starts the app from what it had stored. */
        restart() {
            phone.runner?.stop();
            phone.store = configureStore({
                reducer: { sos: sosSlice.reducer, evidence: evidenceSlice.reducer },
                preloadedState: phone.store && JSON.parse(JSON.stringify(phone.state())),
                middleware: () => [],
            });
            const parts = { call, mediaStore, timers, clock: phone, battery: { percent: async () => 64 } };
            phone.runner = startSosRunner({ ...phone, ...parts });
        },
    };
    phone.restart();
    return phone;
}

export const hang = () => new Promise(() => {});

export const refuse = (reason) => () => Promise.reject(Object.assign(new Error(reason), { reason }));

/** A phone whose server agrees with whatever it is told. `link.fault`, such as `hang`, stands between them. */
export function createLinkedPhone(options) {
    const link = { fault: null, tries: [], heard: [] };
    const mediaStore = createFakeMediaStore();
    async function call(action, input) {
        if (action === 'sos.report') link.tries.push(input);
        await link.fault?.();
        if (action !== 'sos.report') return { storagePath: input.id };
        link.heard.push(input);
        return { status: link.status ?? input.status, texts: {} };
    }
    return { link, mediaStore, phone: createSosPhone({ call, mediaStore, ...options }) };
}
