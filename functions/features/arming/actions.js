import { z } from 'zod';

import { endBreakIn, silenceBreakIn } from './breakIn.js';
import { changeMode, followSchedule, planSchedule } from './mode.js';
import { getArming, getWorkingState, saveArming, saveWorkingState, workingStatesPath } from './records.js';
import { reviewTriggers } from './triggers.js';
import { noSuchDevice, requireVisibleDevice, updateDevice, wakeBridge } from '../../records/devices.js';
import { devicesIn } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import {
    alarmChoiceOf,
    alarmChoiceSchema,
    exitEndsAt,
    isLower,
    modeSchema,
    scheduleSchema,
} from '../../shared/arming.js';
import { idSchema } from '../../shared/fields.js';
import { incidentPath } from '../../shared/incidents.js';
import { areaOf } from '../../shared/outages.js';
import { userPath } from '../../shared/paths.js';
import { refuseWithoutPin } from '../safetyPin/checks.js';
import { allowFingerprint, checkPinOrFingerprint, PROOF_FIELDS } from '../safetyPin/fingerprint.js';

const reads = (_input, ownerId) => [workingStatesPath(ownerId), userPath(ownerId)];

/** Gives the caller's `homeRef`, and its `arming` once the schedule has caught up. */
async function enter(tx, { ownerId, home }) {
    const homeRef = { ownerId, homeId: home.id };
    await followSchedule(tx, homeRef);
    return { homeRef, arming: await getArming(tx, homeRef) };
}

/** Away is the higher mode for the house, but it disarms the vehicles that Night has armed. */
async function disarmsVehicle(tx, home, mode) {
    const isArmedByNight = ({ vehicle }) => vehicle?.arming?.by === 'night' && vehicle.arming.armedAt;
    return mode !== 'night' && (await devicesIn(tx, home)).some(isArmedByNight);
}

const setMode = {
    schema: z.object({ homeId: idSchema, mode: modeSchema, ...PROOF_FIELDS }),
    reads,
    async run(tx, { mode, ...proof }, caller) {
        const { homeRef, arming } = await enter(tx, caller);
        const lowers = isLower(mode, arming.mode);
        // Without a PIN, anybody who picked up the phone could lower it again.
        if (mode !== 'off') refuseWithoutPin(caller.vault);
        const needsProof = lowers || (arming.mode === 'night' && (await disarmsVehicle(tx, caller.home, mode)));
        const refusal = needsProof && (await checkPinOrFingerprint(tx, caller, proof));
        if (refusal) return refusal;

        await changeMode(tx, homeRef, { mode, cause: 'person', byName: caller.by.name });
        if (lowers) await silenceBreakIn(tx, homeRef, caller.by);
        await reviewTriggers(tx, homeRef);
        return { mode, watchingFrom: exitEndsAt(await getArming(tx, homeRef)) };
    },
};

/**
 * Makes an action that saves a setting. While the home is armed it takes the safety PIN or a fingerprint, because a new
 * schedule or a sensor's new choice could otherwise be used to switch the alarm off.
 */
const setting = (schema, save) => ({
    schema: schema.extend(PROOF_FIELDS),
    async run(tx, { pin, fingerprintKey, ...input }, caller) {
        const { homeRef, arming } = await enter(tx, caller);
        const refusal = arming.mode !== 'off' && (await checkPinOrFingerprint(tx, caller, { pin, fingerprintKey }));
        return refusal || save(tx, input, { ...caller, homeRef });
    },
});

const saveSchedule = setting(
    z.object({ homeId: idSchema, schedule: scheduleSchema }),
    async (tx, { schedule }, { homeRef, home, vault }) => {
        if (schedule.length > 0) refuseWithoutPin(vault);
        await planSchedule(tx, homeRef, schedule);
        // A bridge follows the schedule by itself while the internet is down.
        for (const bridge of (await devicesIn(tx, home)).filter(({ kind }) => kind === 'bridge'))
            wakeBridge(tx, bridge);
    },
);

const setChoice = setting(
    alarmChoiceSchema.partial().extend({ deviceId: idSchema }),
    async (tx, { deviceId, ...changes }, caller) => {
        const device = await requireVisibleDevice(tx, caller, deviceId);
        if (areaOf(device) !== 'home') throw noSuchDevice();
        updateDevice(tx, device, { alarmChoice: { ...alarmChoiceOf(device), ...changes } });
    },
);

/** `turnOff` also sets the home to Off, for somebody who is inside and would only set it off again. */
const finishBreakIn = {
    schema: z.object({
        incidentId: idSchema,
        falseAlarm: z.boolean(),
        turnOff: z.boolean().default(false),
        ...PROOF_FIELDS,
    }),
    reads,
    async run(tx, { incidentId: id, falseAlarm, turnOff, ...proof }, caller) {
        const path = incidentPath({ ownerId: caller.ownerId, id });
        if ((await tx.get(path))?.kind !== 'breakIn') {
            throw new Refusal('noSuchIncident', 'That break-in is not on your account.', { status: 'not-found' });
        }
        const refusal = await checkPinOrFingerprint(tx, caller, proof);
        if (refusal) return refusal;

        const { homeRef } = await enter(tx, caller);
        if (turnOff) await changeMode(tx, homeRef, { mode: 'off', cause: 'person', byName: caller.by.name });
        if (tx.current(path).status === 'ended') return;
        await endBreakIn(tx, tx.current(path), { ending: falseAlarm ? 'falseAlarm' : 'checked', by: caller.by });
        // What was still waiting belongs to the alarm that has just been explained.
        await getWorkingState(tx, homeRef);
        saveWorkingState(tx, homeRef, { pending: [] });
        await saveArming(tx, homeRef, { entryDueAt: null });
    },
};

export const armingActions = {
    'arming.allowFingerprint': allowFingerprint,
    'arming.endBreakIn': finishBreakIn,
    'arming.saveSchedule': saveSchedule,
    'arming.setChoice': setChoice,
    'arming.setMode': setMode,
};
