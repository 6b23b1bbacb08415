import { z } from 'zod';

import { advance } from './advance.js';
import { desiredCommands, withAnswer } from './engineLink.js';
import { createVehicle, forgetVehicle, latestContact, loadVehicle, spareHome, vehiclePaths } from './records.js';

const MAX_FIXES = 1000;

const flagSchema = z.boolean().optional();

// Each fix is judged by `usableFixes`, so that one of rubbish does not fail the rest of the report.
const positionsSchema = z.array(z.unknown()).max(MAX_FIXES, `Send at most ${MAX_FIXES} fixes in a report.`);

async function onReport(tx, device, { positions, state, acks, fresh, adapterNotes }) {
    const vehicle = await loadVehicle(tx, device);
    const changes = {
        engine: withAnswer(vehicle.engine, acks),
        adapterNotes: { ...vehicle.adapterNotes, ...adapterNotes },
    };
    await advance(tx, device, { changes, positions, state: fresh ? state : null });
}

export const trackerFamily = {
    kinds: ['tracker'],
    isAlarm: ({ state }) => state.externalPower === false,
    // Traccar and a spare phone send what they kept while out of coverage one fix at a time.
    reportBurst: 10000,
    stateFields: { ignition: flagSchema, externalPower: flagSchema, engineCut: flagSchema },
    reportFields: { positions: positionsSchema.default([]) },
    reads: (device, report) => (report ? vehiclePaths(device) : []),
    onClaim: createVehicle,
    latestContact,
    onReport,
    afterReport: spareHome,
    onRemove: forgetVehicle,
    desired: desiredCommands,
};
