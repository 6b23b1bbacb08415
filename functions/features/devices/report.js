import { z } from 'zod';

import { callFamilies, familiesOf, withLatestContact } from './families.js';
import { comesAfter, counterSchema } from './order.js';
import { paceAfter } from './pace.js';
import { updateDevice } from './records.js';
import { applyAcks } from './requests.js';
import { watchForSilence } from './silence.js';
import { reportsAlarmsOnly } from '../../shared/hardware.js';
import { devicePath } from '../../shared/paths.js';

// Each sync is a write, so a device that listens all day costs less the longer that it may wait.
export const MAX_WAIT_SEC = 120;
const MAX_ACKS = 100;

const ackSchema = z.object({
    item: z.string().max(80),
    rev: counterSchema,
    ok: z.boolean(),
    reason: z.string().max(40).optional(),
});

function buildSchema(families) {
    const fields = (part) => Object.assign({}, ...families.map((family) => family[part]));
    return z.object({
        boot: counterSchema,
        seq: counterSchema,
        waitSec: z.int().min(0).max(MAX_WAIT_SEC).default(0),
        state: z.object({ batteryPct: z.int().min(0).max(100).optional(), ...fields('stateFields') }).prefault({}),
        acks: z.array(ackSchema).max(MAX_ACKS).default([]),
        ...fields('reportFields'),
    });
}

const schemas = {};

export const reportSchema = (server, kind) => (schemas[kind] ??= buildSchema(familiesOf(server, kind)));

/** Applies one parsed report, from our protocol or an adapter, and gives the device as it then stands. */
export async function applyReport(tx, stored, report) {
    const device = tx.set(devicePath(stored), await withLatestContact(tx, tx.current(devicePath(stored))));
    tx.resumeFrom(devicePath(device));
    const { seq, state, acks } = report;
    const boot = report.boot + (device.bootOffset ?? 0);
    const fresh = comesAfter({ boot, seq }, device.lastReport);
    const heard = updateDevice(tx, device, {
        online: !reportsAlarmsOnly(device),
        lastSeenAt: tx.now,
        pace: paceAfter(tx, device, { ...report, fresh }),
        ...(fresh && { lastReport: { boot, seq }, batteryPct: state.batteryPct ?? device.batteryPct }),
    });
    if (report.waitSec > 0) updateDevice(tx, device, { holdCount: (device.holdCount ?? 0) + 1 });
    if (heard.online) watchForSilence(tx, heard);
    applyAcks(tx, heard, acks);
    await callFamilies(tx, device, 'onReport', { ...report, boot, fresh });
    await callFamilies(tx, device, 'afterReport', stored);
    return tx.current(devicePath(device));
}
