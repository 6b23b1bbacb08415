import { z } from 'zod';

import { countWrongEntry, doorTime, isRepeatOf, WRONG_ENTRIES } from './doorRules.js';
import { passwordPath, updateLock } from './pinTable.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { idSchema, timeSchema } from '../../shared/fields.js';
import { credentialIdSchema } from '../../shared/keyHolders.js';
import { ACCESS_METHODS } from '../../shared/locks.js';
import { devicePath } from '../../shared/paths.js';
import { ACCESS_LOG_KEPT_MS } from '../../shared/retention.js';
import { DAY_MS } from '../../shared/time.js';
import { counterSchema, hasSameCounters } from '../devices/order.js';
import { emit } from '../notifications/emit.js';

const MAX_EVENTS = 100;
// These refusals are the lock's own fault, not a sign that somebody is guessing.
const LOCK_FAULTS = ['clockUnset', 'jammed'];

export const stampSchema = z.object({ boot: counterSchema, seq: counterSchema, at: timeSchema });

const eventSchema = stampSchema.extend({
    method: z.enum(ACCESS_METHODS),
    result: z.enum(['success', 'fail']),
    passwordId: idSchema.nullable().default(null),
    credentialId: credentialIdSchema.nullable().default(null),
    reason: z.string().max(40).nullable().default(null),
});

export const eventsSchema = z.array(eventSchema).max(MAX_EVENTS).default([]);

// Padded, so that events of one instant sort as they happened. A lock's counts may start again after a factory reset.
const idOf = ({ resets }, { boot, seq }) =>
    [...(resets ? [resets] : []), boot, seq].map((count) => String(count).padStart(8, '0')).join('-');

const entryPath = (device, id) => devicePath(device, 'accessEvents', id);

/** Gives each event the id of its entry, and reads that. One whose counters another event has used gets a longer id. */
function identifyEvents(tx, device, events) {
    async function identify(event) {
        const shortId = idOf(device, event);
        const first = events.find((other) => hasSameCounters(other, event));
        if (isRepeatOf((await tx.get(entryPath(device, shortId))) ?? first, event, device, tx.now)) return shortId;
        const id = [shortId, event.at, event.method, event.result].join('-');
        await tx.get(entryPath(device, id));
        return id;
    }
    return Promise.all(events.map(identify));
}

/**
 * Stores the events that are not repeats, and gives each with the password that it used, oldest first. An entry has the
 * fields of its event, the `guestName` on that password, and `clockWrong` if its `at` is only when it was heard. The
 * lock's own time is then in `reportedAt`.
 */
async function storeNewEvents(tx, device, events) {
    const [passwords, ids] = await Promise.all([
        Promise.all(events.map(({ passwordId }) => passwordId && tx.get(passwordPath(device, passwordId)))),
        identifyEvents(tx, device, events),
    ]);
    const stored = events.flatMap((event, index) => {
        const id = ids[index];
        if (tx.current(entryPath(device, id))) return [];
        const { method, result, passwordId, credentialId, reason } = event;
        const entry = tx.set(entryPath(device, id), {
            ...{ id, deviceId: device.id, method, result, passwordId, credentialId, reason },
            ...doorTime(event.at, device, tx.now),
            guestName: passwords[index]?.name ?? null,
            // Whole days, because every lock shares this index, and one of rising times takes only 500 writes a second.
            expiresAt: tx.now - (tx.now % DAY_MS) + ACCESS_LOG_KEPT_MS,
        });
        return { ...entry, password: passwords[index] };
    });
    return stored.sort((one, other) => one.at - other.at);
}

const isBarred = ({ at, password }) => password?.barredAt && at >= password.barredAt;

export const isAccepted = (entry) => entry.result === 'success' && !isBarred(entry);

async function alertOnBarredUse(tx, device, entries) {
    const uses = entries.filter((entry) => entry.result === 'success' && isBarred(entry));
    for (const { at, password } of new Map(uses.map((use) => [use.passwordId, use])).values()) {
        await emit(tx, device, 'barredPinUsed', { guestName: password.name, state: password.asked.state, usedAt: at });
    }
}

async function alertOnWrongEntries(tx, device, entries, report) {
    let { wrongEntries } = device.lock;
    const runEnds = [];
    for (const entry of entries.filter(({ result, reason }) => result === 'fail' && !LOCK_FAULTS.includes(reason))) {
        const { state, effects } = countWrongEntry(wrongEntries, entry.at);
        wrongEntries = state;
        if (effects.includes('alert')) runEnds.push(entry);
    }
    updateLock(tx, device, { wrongEntries });
    let triedAt = null;
    for (const entry of runEnds) {
        const isTold = (await callFamilies(tx, device, 'onWrongEntries', entry, report)).includes(true);
        if (!isTold) triedAt = entry.at;
    }
    if (triedAt) await emit(tx, device, 'wrongEntries', { count: WRONG_ENTRIES, triedAt });
}

export async function logEvents(tx, device, report) {
    const entries = await storeNewEvents(tx, device, report.events);
    await alertOnBarredUse(tx, device, entries);
    await alertOnWrongEntries(tx, device, entries, report);
    return entries;
}
