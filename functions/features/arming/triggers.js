/** Acts on what `triggerRules.js` decides: it rings, runs the entry delay, or tells of something earlier. */
import { findBreakIn, intrusionEvent, isSounding, joinBreakIn, raiseBreakIn, triggerData } from './breakIn.js';
import { followSchedule } from './mode.js';
import { findHome, getLog, houseOf, logsPath, peekLog, saveArming, saveLog } from './records.js';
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
    logsPath(ownerId),
    userPath(ownerId),
    openIncidentsPath({ ownerId, kind: 'breakIn' }),
    ...audiencePaths(ownerId),
];

const peekDevice = (tx, { ownerId }, id) => tx.peek(devicePath({ ownerId, id }));

async function locksHeardAt(tx, house, { lockIds }) {
    const locks = await Promise.all(lockIds.map((id) => peekDevice(tx, house, id)));
    return Math.min(...locks.filter(Boolean).map(({ lastSeenAt }) => lastSeenAt));
}

/** The first trigger of each type from each device, each with its `device`. */
async function withDevices(tx, house, triggers) {
    const isFirst = (one) =>
        one === triggers.find(({ deviceId, type }) => deviceId === one.deviceId && type === one.type);
    const withDevice = async (trigger) => ({ trigger, device: await peekDevice(tx, house, trigger.deviceId) });
    return (await Promise.all(triggers.filter(isFirst).map(withDevice))).filter(({ device }) => device);
}

async function runEntryDelay(tx, house, entry, { entryToldFor }) {
    await saveArming(tx, house, { entryDueAt: entry?.dueAt ?? null });
    if (!entry || entry.awaitsKey || entry.dueAt === entryToldFor) return;
    saveLog(tx, house, { entryToldFor: entry.dueAt });
    const device = await peekDevice(tx, house, entry.deviceId);
    if (device)
        await emit(tx, device, 'entryDelay', { ...triggerData(entry), homeId: house.homeId, dueAt: entry.dueAt });
}

/** Judges the home's pending triggers again, with any that are `added`. Call it whenever the mode or the keys change. */
export async function reviewTriggers(tx, { ownerId, homeId }, added = []) {
    const house = { ownerId, homeId };
    const [home] = await Promise.all([findHome(tx, house), getLog(tx, house)]);
    if (!home) return;
    await followSchedule(tx, house);
    const log = await getLog(tx, house);
    const triggers = [...log.pending, ...added];
    if (triggers.length === 0) return;

    const heardAt = triggers.some(isLate) ? await locksHeardAt(tx, house, log) : tx.now;
    const sorted = sortTriggers(triggers, log, { now: tx.now, locksHeardAt: heardAt });
    saveLog(tx, house, { pending: sorted.pending.slice(0, MAX_PENDING) });
    if (sorted.pending.length > 0) {
        tx.schedule({ type: REVIEW_TASK, key: homeId, at: sorted.reviewAt, ownerId, payload: { homeId } });
    }

    for (const { device, trigger } of await withDevices(tx, house, sorted.ringing)) {
        await raiseBreakIn(tx, house, device, trigger);
    }
    for (const { device, trigger } of await withDevices(tx, house, sorted.ringing.length > 0 ? sorted.pending : [])) {
        await joinBreakIn(tx, device, intrusionEvent(tx, device, trigger));
    }
    const [earlier] = await withDevices(tx, house, sorted.earlier);
    if (earlier) {
        const { mode, verdict } = earlier.trigger;
        const data = { ...triggerData(earlier.trigger), mode, certain: verdict === 'earlier' };
        await emit(tx, earlier.device, 'earlierTrigger', data);
    }
    // Nobody needs a countdown to an alarm that is already sounding.
    await runEntryDelay(tx, house, isSounding(await findBreakIn(tx, house), tx.now) ? null : sorted.entry, log);
}

/**
 * Takes what a device has sensed, each a `{ type, from, to }`, and gives those that the mode ignores. In a home that is
 * Off it reads without checking, because a motion sensor reports all day.
 */
export async function applyTriggers(tx, device, sensed) {
    if (sensed.length === 0 || areaOf(device) !== 'home') return sensed;
    const house = houseOf(device);
    await Promise.all([peekLog(tx, house), tx.peek(householdPath(house.ownerId))]);
    await followSchedule(tx, house);

    const log = await peekLog(tx, house);
    const source = { deviceId: device.id, choice: alarmChoiceOf(device), heardAt: tx.now };
    const triggers = sensed.map((one) => ({ ...one, ...source, dueAt: null }));
    const ignored = triggers.filter((trigger) => judge(trigger, log).verdict === 'none');

    if (ignored.length < triggers.length) await reviewTriggers(tx, house, triggers);
    for (const trigger of triggers) await joinBreakIn(tx, device, intrusionEvent(tx, device, trigger));
    return ignored;
}
