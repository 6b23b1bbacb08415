import { z } from 'zod';

import { advance } from './advance.js';
import { desiredCommands, withAnswer } from './engineLink.js';
import { NO_HISTORY } from './history.js';
import { noteListedSpeed } from './rules/cutSafety.js';
import { UNHEARD_VEHICLE } from './rules/steps.js';
import { usableFixes } from './rules/usableFixes.js';
import { updateDevice } from '../devices/records.js';

const MAX_FIXES = 1000;

const NEW_VEHICLE = { ...UNHEARD_VEHICLE, history: NO_HISTORY, timerAt: null };

const flagSchema = z.boolean().optional();

// Each fix is judged by `usableFixes`, so that one of rubbish does not fail the rest of the report.
const positionsSchema = z.array(z.unknown()).max(MAX_FIXES, `Send at most ${MAX_FIXES} fixes in a report.`);

const onReport = (tx, device, { positions, state, acks, fresh }) =>
    advance(tx, device, {
        changes: {
            engine: withAnswer(device.vehicle.engine, acks),
            ...(fresh && noteListedSpeed(positions, tx.now)),
        },
        fixes: usableFixes(positions, tx.now),
        state: fresh ? state : null,
    });

export const trackerFamily = {
    kinds: ['tracker'],
    isAlarm: ({ state }) => state.externalPower === false,
    // Traccar and a spare phone send what they kept while out of coverage one fix at a time.
    reportBurst: 10000,
    stateFields: { ignition: flagSchema, externalPower: flagSchema, engineCut: flagSchema },
    reportFields: { positions: positionsSchema.default([]) },
    onClaim: (tx, device) => updateDevice(tx, device, { vehicle: NEW_VEHICLE }),
    onReport,
    desired: desiredCommands,
};
