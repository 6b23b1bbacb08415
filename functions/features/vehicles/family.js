import { z } from 'zod';

import { advance, onOffline } from './advance.js';
import { tellOfSosButton } from './alarms.js';
import { desiredCommands, withAnswer } from './engineLink.js';
import {
    createVehicle,
    forgetVehicle,
    keepContact,
    latestContact,
    LIVE_DOCUMENTS,
    loadVehicle,
    vehiclePaths,
} from './records.js';
import { followNight } from './rules/arming.js';
import { stopLinksOfOutsiders } from './stolen/links.js';
import { silentAt } from '../../records/devices.js';
import { homeOf } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import { armingOf } from '../../shared/arming.js';
import { TRACKER_ALARMS } from '../../shared/theft.js';
import { emit } from '../notifications/emit.js';

const MAX_FIXES = 1000;

const flagSchema = z.boolean().optional();

// Each fix is judged by `usableFixes`, so that one of rubbish does not fail the rest of the report.
const positionsSchema = z.array(z.unknown()).max(MAX_FIXES, `Send at most ${MAX_FIXES} fixes in a report.`);

async function onReport(tx, device, { positions, state, acks, fresh, adapterNotes, startedAt, repeatsPowerLoss }) {
    const vehicle = await loadVehicle(tx, device);
    const changes = {
        engine: withAnswer(vehicle.engine, acks),
        adapterNotes: { ...vehicle.adapterNotes, ...adapterNotes },
    };
    const times = { startedAt, nextReportDueAt: device.lastSeenAt === tx.now && silentAt(device) };
    await advance(tx, device, { changes, positions, state: fresh ? state : null, repeatsPowerLoss, ...times });
}

async function onSensed(tx, device, triggers) {
    const alarms = triggers
        .filter(({ type }) => TRACKER_ALARMS.includes(type))
        .map(({ type, to }) => ({ type, at: to }));
    const [press, sensed] = [alarms.find(({ type }) => type === 'sos'), alarms.filter(({ type }) => type !== 'sos')];
    if (press) await tellOfSosButton(tx, device, press.at);
    if (sensed.length > 0) await advance(tx, device, { sensed, state: {}, nextReportDueAt: silentAt(device) });
}

const isNightAt = async (tx, device) => armingOf(await homeOf(tx, device)).mode === 'night';

async function followMode(tx, device, change) {
    const [vehicle, isNight] = await Promise.all([loadVehicle(tx, device), isNightAt(tx, device)]);
    if (isNight === vehicle.isNight) return;
    const isScheduled = change?.cause === 'schedule';
    await advance(tx, device, { changes: followNight(vehicle, isNight, tx.now, { isScheduled }) });
}

/**
 * Warns that an armed vehicle has gone silent. During a theft, `noteTheftSilence` does that instead, on an urgent
 * timer.
 */
async function onSilence(tx, device) {
    const { arming, theft } = device.vehicle;
    if (arming?.armedAt && !theft) await emit(tx, device, 'armedVehicleSilent', { since: device.lastSeenAt });
    await onOffline(tx, device);
}

/** Removing the tracker would do all that disarming it does, and with no PIN. */
function refuseWhileArmed(_tx, { vehicle: { arming, theft } }) {
    if (theft) throw new Refusal('inTheft', 'End this vehicle’s theft alarm first, on its own screen.');
    if (arming?.armedAt) throw new Refusal('armed', 'This vehicle is armed. Disarm it first, on its own screen.');
}

export const trackerFamily = {
    kinds: ['tracker'],
    isAlarm: ({ state, triggers = [] }) => state.externalPower === false || triggers.length > 0,
    // Traccar and a spare phone send what they kept while out of coverage one fix at a time.
    reportBurst: 10000,
    stateFields: { ignition: flagSchema, externalPower: flagSchema, engineCut: flagSchema },
    reportFields: { positions: positionsSchema.default([]) },
    reads: (device, report) => (report ? vehiclePaths(device) : []),
    onClaim: async (tx, device) => createVehicle(tx, device, { isNight: await isNightAt(tx, device) }),
    latestContact,
    onReport,
    afterReport: keepContact,
    keepsContactIn: LIVE_DOCUMENTS,
    onSensed,
    onSilence,
    onCutOff: onOffline,
    onReset: onOffline,
    onModeChange: followMode,
    onHomeChange: followMode,
    onAccessLost: stopLinksOfOutsiders,
    refuseRemoval: refuseWhileArmed,
    onRemove: forgetVehicle,
    desired: desiredCommands,
};
