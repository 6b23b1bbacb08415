/** Changes a home's mode, for a person, a key or the schedule. */
import { findHome, getArming, getWorkingState, saveArming, saveWorkingState } from './records.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { devicesIn, homeFieldsOf, homeOf } from '../../records/homes.js';
import { newId } from '../../services/secrets.js';
import { armingOf, gapsIn, isLower, modeAfterBoundary, nextBoundary } from '../../shared/arming.js';
import { newEvent } from '../../shared/events/index.js';
import { maySee } from '../../shared/homes.js';
import { LOCK_KINDS } from '../../shared/locks.js';
import { saveEntry } from '../notifications/activity.js';
import { emit } from '../notifications/emit.js';

export const SCHEDULE_TASK = 'arming.scheduleDue';

// About two weeks of ordinary use. A trigger from before them counts as having happened in Off.
const PERIODS_KEPT = 60;

async function listInActivity(tx, homeRef, data) {
    const homeFields = await homeFieldsOf(tx, { ...homeRef, shownTo: 'family' });
    saveEntry(tx, homeRef.ownerId, newId(), { ...newEvent('modeChanged', { data, at: tx.now }), ...homeFields });
}

/**
 * Tells the household what was open or offline when the schedule armed the home, since nobody was at the screen to see
 * that. The owner's private devices get a separate notice, so that family hear of every gap that they may see, and of
 * no other.
 */
async function tellOfGaps(tx, { homeId }, devices, mode) {
    const gaps = gapsIn(devices, mode);
    for (const isShared of [true, false]) {
        const [first, ...others] = gaps.filter(({ device }) => maySee('family', device) === isShared);
        if (!first) continue;
        await emit(tx, first.device, 'armedWithGap', { homeId, mode, gap: first.gap, otherCount: others.length });
    }
}

/** `at` may be in the past, for a lowering that the server learns of late. `lockId` is the lock where a key was used. */
export async function changeMode(tx, homeRef, { mode, cause, byName = null, lockId = null, at = tx.now }) {
    const [home, state] = await Promise.all([findHome(tx, homeRef), getWorkingState(tx, homeRef)]);
    const { mode: previous, since: previousSince } = armingOf(home);
    if (mode === previous) return;

    const devices = await devicesIn(tx, home);
    // Two servers' clocks can differ a little, and a person's answer must come after the triggers that it answers.
    const answered = cause === 'person' ? state.pending.map(({ to }) => to + 1) : [];
    const since = Math.max(at, previousSince, ...answered);
    await saveArming(tx, homeRef, { mode, since, cause });
    saveWorkingState(tx, homeRef, {
        periods: [...state.periods, { mode, since, cause }].slice(-PERIODS_KEPT),
        lockIds: devices.filter(({ kind }) => LOCK_KINDS.includes(kind)).map(({ id }) => id),
    });
    await listInActivity(tx, homeRef, { mode, previous, cause, byName, lockId });
    for (const device of devices) await callFamilies(tx, device, 'onModeChange', { mode, previous, cause });
    if (cause === 'schedule' && isLower(previous, mode)) await tellOfGaps(tx, homeRef, devices, mode);
}

export async function planSchedule(tx, homeRef, schedule) {
    const { ownerId, homeId } = homeRef;
    const nextChangeAt = nextBoundary(schedule, tx.now);
    await saveArming(tx, homeRef, { schedule, nextChangeAt });
    if (nextChangeAt) tx.schedule({ type: SCHEDULE_TASK, key: homeId, at: nextChangeAt, ownerId, payload: { homeId } });
    else tx.unschedule(SCHEDULE_TASK, homeId);
}

/**
 * Makes every change of the schedule that is due. Call it before judging anything by the mode, since its timer may be
 * late. A late lowering counts from the time on the schedule, and a late raising only from now.
 */
export async function followSchedule(tx, homeRef) {
    const { schedule, nextChangeAt } = armingOf(await homeOf(tx, homeRef));
    if (!nextChangeAt || nextChangeAt > tx.now) return;
    for (let at = nextChangeAt; at <= tx.now; at = nextBoundary(schedule, at)) {
        const arming = await getArming(tx, homeRef);
        const mode = modeAfterBoundary(arming, at);
        await changeMode(tx, homeRef, { mode, cause: 'schedule', at: isLower(mode, arming.mode) ? at : tx.now });
    }
    await planSchedule(tx, homeRef, schedule);
}
