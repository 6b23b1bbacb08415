import { armingActions } from './actions.js';
import { joinBreakIn } from './breakIn.js';
import { onKeysAccepted, onWrongEntries } from './keys.js';
import { SCHEDULE_TASK } from './mode.js';
import { getWorkingState, homeRefOf, saveWorkingState } from './records.js';
import { REVIEW_TASK, reviewTriggers } from './triggers.js';
import { homeOf } from '../../records/homes.js';
import { armingOf } from '../../shared/arming.js';
import { DEVICE_KINDS } from '../../shared/devices.js';
import { newEvent } from '../../shared/events/index.js';
import { LOCK_KINDS } from '../../shared/locks.js';

/** Each change of mode lists the home's locks afresh, so only one that is added while it is armed needs noting. */
async function onClaim(tx, device) {
    if (!LOCK_KINDS.includes(device.kind) || armingOf(await homeOf(tx, device)).mode === 'off') return;
    const { lockIds } = await getWorkingState(tx, homeRefOf(device));
    saveWorkingState(tx, homeRefOf(device), { lockIds: [...lockIds, device.id] });
}

async function onRemove(tx, device) {
    const { pictures } = await getWorkingState(tx, homeRefOf(device));
    const others = pictures.filter(({ deviceId }) => deviceId !== device.id);
    if (others.length < pictures.length) saveWorkingState(tx, homeRefOf(device), { pictures: others });
}

function onSilence(tx, device) {
    const event = newEvent('silentInBreakIn', { device, data: { since: device.lastSeenAt }, at: tx.now });
    return joinBreakIn(tx, device, event);
}

/** An event that names an incident already has its place. The device is null if this transaction has removed it. */
const onEvent = (tx, device, event) => device && !event.data.incidentId && joinBreakIn(tx, device, event);

const review = (tx, homeRef) => reviewTriggers(tx, homeRef);

export const arming = {
    actions: armingActions,
    tasks: { [REVIEW_TASK]: review },
    timetableTasks: { [SCHEDULE_TASK]: review },
    // Each run sets the next, so a schedule that was set aside would never arm the home again.
    neverSetAside: [REVIEW_TASK, SCHEDULE_TASK],
    deviceFamily: {
        kinds: Object.keys(DEVICE_KINDS),
        onClaim,
        onRemove,
        onSilence,
        onEvent,
        onKeysAccepted,
        onWrongEntries,
    },
};
