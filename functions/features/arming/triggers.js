/** Acts on what `triggerRules.js` decides: it rings, runs the entry delay, or tells of something earlier. */
import { findBreakIn, intrusionEvent, isSounding, joinBreakIn, raiseBreakIn, triggerData } from './breakIn.js';
import { followSchedule } from './mode.js';
import {
    findHome,
    getWorkingState,
    homeRefOf,
    peekWorkingState,
    saveArming,
    saveWorkingState,
    workingStatesPath,
} from './records.js';
import { isLate, judge, sortTriggers } from './triggerRules.js';
import { householdPath } from '../../records/homes.js';
import { alarmChoiceOf } from '../../shared/arming.js';
import { areaOf } from '../../shared/outages.js';
import { devicePath, userPath } from '../../shared/paths.js';
import { openIncidentsPath } from '../incidents/lifecycle.js';
import { audiencePaths } from '../notifications/audience.js';
import { emit } from '../notifications/emit.js';

export const REVIEW_TASK = 'arming.triggersDue';

const MAX_PENDING = 300;

/** All that a break-in needs, so that it takes one read trip before its commit. */
export const breakInPaths = (ownerId) => [
    workingStatesPath(ownerId),
    userPath(ownerId),
    openIncidentsPath({ ownerId, kind: 'breakIn' }),
    ...audiencePaths(ownerId),
];

const peekDevice = (tx, { ownerId }, id) => tx.peek(devicePath({ ownerId, id }));

async function locksHeardAt(tx, homeRef, { lockIds }) {
    const locks = await Promise.all(lockIds.map((id) => peekDevice(tx, homeRef, id)));
    return Math.min(...locks.filter(Boolean).map(({ lastSeenAt }) => lastSeenAt));
}

/** The first trigger of each type from each device, each with its `device`. */
async function withDevices(tx, homeRef, triggers) {
    const isFirst = (one) =>
        one === triggers.find(({ deviceId, type }) => deviceId === one.deviceId && type === one.type);
    const withDevice = async (trigger) => ({ trigger, device: await peekDevice(tx, homeRef, trigger.deviceId) });
    return (await Promise.all(triggers.filter(isFirst).map(withDevice))).filter(({ device }) => device);
}

async function runEntryDelay(tx, homeRef, entry, { entryToldFor }) {
    await saveArming(tx, homeRef, { entryDueAt: entry?.dueAt ?? null });
    if (!entry || entry.awaitsKey || entry.dueAt === entryToldFor) return;
    saveWorkingState(tx, homeRef, { entryToldFor: entry.dueAt });
    const device = await peekDevice(tx, homeRef, entry.deviceId);
    if (device)
        await emit(tx, device, 'entryDelay', { ...triggerData(entry), homeId: homeRef.homeId, dueAt: entry.dueAt });
}

/** Judges the home's pending triggers again, with any that are `added`. Call it whenever the mode or the keys change. */
export async function reviewTriggers(tx, { ownerId, homeId }, added = []) {
    const homeRef = { ownerId, homeId };
    const [home] = await Promise.all([findHome(tx, homeRef), getWorkingState(tx, homeRef)]);
    if (!home) return;
    await followSchedule(tx, homeRef);
    const state = await getWorkingState(tx, homeRef);
    const triggers = [...state.pending, ...added];
    if (triggers.length === 0) return;

    const heardAt = triggers.some(isLate) ? await locksHeardAt(tx, homeRef, state) : tx.now;
    const sorted = sortTriggers(triggers, state, { now: tx.now, locksHeardAt: heardAt });
    saveWorkingState(tx, homeRef, { pending: sorted.pending.slice(0, MAX_PENDING) });
    if (sorted.pending.length > 0) {
        tx.schedule({ type: REVIEW_TASK, key: homeId, at: sorted.reviewAt, ownerId, payload: { homeId } });
    }

    for (const { device, trigger } of await withDevices(tx, homeRef, sorted.ringing)) {
        await raiseBreakIn(tx, homeRef, device, trigger);
    }
    for (const { device, trigger } of await withDevices(tx, homeRef, sorted.ringing.length > 0 ? sorted.pending : [])) {
        await joinBreakIn(tx, device, intrusionEvent(tx, device, trigger));
    }
    const [earlier] = await withDevices(tx, homeRef, sorted.earlier);
    if (earlier) {
        const { mode, verdict } = earlier.trigger;
        const data = { ...triggerData(earlier.trigger), mode, certain: verdict === 'earlier' };
        await emit(tx, earlier.device, 'earlierTrigger', data);
    }
    // Nobody needs a countdown to an alarm that is already sounding.
    await runEntryDelay(tx, homeRef, isSounding(await findBreakIn(tx, homeRef), tx.now) ? null : sorted.entry, state);
}

/**
 * Takes what a device has sensed, each a `{ type, from, to }`, and gives those that the mode ignores. In a home that is
 * Off it reads without checking, because a motion sensor reports all day.
 */
export async function applyTriggers(tx, device, sensed) {
    if (sensed.length === 0 || areaOf(device) !== 'home') return sensed;
    const homeRef = homeRefOf(device);
    await Promise.all([peekWorkingState(tx, homeRef), tx.peek(householdPath(homeRef.ownerId))]);
    await followSchedule(tx, homeRef);

    const state = await peekWorkingState(tx, homeRef);
    const source = { deviceId: device.id, choice: alarmChoiceOf(device), heardAt: tx.now };
    const triggers = sensed.map((one) => ({ ...one, ...source, dueAt: null }));
    const ignored = triggers.filter((trigger) => judge(trigger, state).verdict === 'none');

    if (ignored.length < triggers.length) await reviewTriggers(tx, homeRef, triggers);
    for (const trigger of triggers) await joinBreakIn(tx, device, intrusionEvent(tx, device, trigger));
    return ignored;
}
