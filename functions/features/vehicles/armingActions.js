import { z } from 'zod';

import { vehicleAction } from './actions.js';
import { advance } from './advance.js';
import { endAlarm } from './alarms.js';
import { armByHand, disarmByHand } from './rules/arming.js';
import { stopLinks } from './stolen/links.js';
import { noteInActivity } from '../notifications/emit.js';
import { refuseWithoutPin } from '../safetyPin/checks.js';
import { checkPinOrFingerprint, PROOF_FIELDS } from '../safetyPin/fingerprint.js';

/** Whoever takes a vehicle may have taken the phone too, so `run(tx, context)` needs the safety PIN or a fingerprint. */
export const actionWithProof = (run) =>
    vehicleAction({
        schema: z.object(PROOF_FIELDS),
        run: async (tx, proof, context) => (await checkPinOrFingerprint(tx, context.caller, proof)) ?? run(tx, context),
    });

const arm = vehicleAction({
    schema: z.object({}),
    async run(tx, _input, { device, vehicle, caller }) {
        refuseWithoutPin(caller.vault);
        await advance(tx, device, { changes: armByHand(vehicle, tx.now) });
        await noteInActivity(tx, caller, device, 'vehicleArmed', { armed: true });
    },
});

/** This is also "It's me" and "I have it back": it ends the theft, and stops its links. */
const disarm = actionWithProof(async (tx, { device, vehicle, caller }) => {
    await stopLinks(tx, device);
    await advance(tx, device, { changes: { ...disarmByHand(tx.now), theft: null } });
    const outcome = vehicle.theft?.isReported ? 'recovered' : 'itsMe';
    await endAlarm(tx, device, { kind: 'theft', outcome, by: caller.by });
    await noteInActivity(tx, caller, device, 'vehicleArmed', { armed: false });
});

const endPanic = actionWithProof((tx, { device, caller }) =>
    endAlarm(tx, device, { kind: 'panic', outcome: 'safe', by: caller.by }),
);

export const armingActions = { 'vehicles.arm': arm, 'vehicles.disarm': disarm, 'vehicles.endPanic': endPanic };
