import { z } from 'zod';

import { countWrongEntry, doorTime, WRONG_ENTRIES } from './doorRules.js';
import { passwordPath, updateLock } from './pinTable.js';
import { idSchema, timeSchema } from '../../shared/fields.js';
import { ACCESS_METHODS } from '../../shared/locks.js';
import { devicePath } from '../../shared/paths.js';
import { ACCESS_LOG_KEPT_MS } from '../../shared/retention.js';
import { counterSchema } from '../devices/order.js';
import { emit } from '../notifications/emit.js';

const MAX_EVENTS = 100;

export const stampSchema = z.object({ boot: counterSchema, seq: counterSchema, at: timeSchema });

const eventSchema = stampSchema.extend({
    method: z.enum(ACCESS_METHODS),
    result: z.enum(['success', 'fail']),
    passwordId: idSchema.nullable().default(null),
});

export const eventsSchema = z.array(eventSchema).max(MAX_EVENTS).default([]);

// Padded, so that events of one instant sort as they happened.
const idOf = ({ boot, seq }) => [boot, seq].map((count) => String(count).padStart(8, '0')).join('-');

/** Stores the events that are not repeats, and gives each with the password that it used, oldest first. */
async function storeNewEvents(tx, device, events) {
    const pathOf = (event) => devicePath(device, 'accessEvents', idOf(event));
    const [passwords] = await Promise.all([
        Promise.all(events.map(({ passwordId }) => passwordId && tx.get(passwordPath(device, passwordId)))),
        ...events.map((event) => tx.get(pathOf(event))),
    ]);
    const stored = events.flatMap((event, index) => {
        if (tx.current(pathOf(event))) return [];
        const { method, result, passwordId } = event;
        const entry = tx.set(pathOf(event), {
            ...{ id: idOf(event), deviceId: device.id, method, result, passwordId },
            ...doorTime(event.at, device, tx.now),
            guestName: passwords[index]?.name ?? null,
            expiresAt: tx.now + ACCESS_LOG_KEPT_MS,
        });
        return { ...entry, password: passwords[index] };
    });
    return stored.sort((one, other) => one.at - other.at);
}

async function alertOnBarredUse(tx, device, entries) {
    const uses = entries.filter(
        ({ result, at, password }) => result === 'success' && password?.barredAt && at >= password.barredAt,
    );
    for (const { at, password } of new Map(uses.map((use) => [use.passwordId, use])).values()) {
        await emit(tx, device, 'barredPinUsed', { guestName: password.name, state: password.asked.state, usedAt: at });
    }
}

async function alertOnWrongEntries(tx, device, entries) {
    let { wrongEntries } = device.lock;
    let alerts = false;
    for (const { at } of entries.filter(({ result }) => result === 'fail')) {
        const { state, effects } = countWrongEntry(wrongEntries, at);
        wrongEntries = state;
        alerts ||= effects.includes('alert');
    }
    updateLock(tx, device, { wrongEntries });
    if (alerts) await emit(tx, device, 'wrongEntries', { count: WRONG_ENTRIES, triedAt: wrongEntries.alertedAt });
}

export async function logEvents(tx, device, events) {
    const entries = await storeNewEvents(tx, device, events);
    await alertOnBarredUse(tx, device, entries);
    await alertOnWrongEntries(tx, device, entries);
    return entries;
}
