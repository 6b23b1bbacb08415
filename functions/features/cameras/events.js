/**
 * Turns the events in a camera's report into Maigadi's events. `device.camera.events` holds:
 *
 * - `heard`: the ids of the last few events, so that a repeated report tells nobody twice
 * - `alertedAt`: when motion was last pushed
 * - `motionAt`: when the last motion that was kept happened
 * - `alarmId`: the break-in or entry delay that the home was in at the last event, if any
 */
import { z } from 'zod';

import { expectStill, stillIdOf } from './stills.js';
import { updatePart } from '../../records/devices.js';
import { homeOf } from '../../records/homes.js';
import { armingOf, exitEndsAt } from '../../shared/arming.js';
import { MAX_CAMERA_EVENTS, motionAlertsOf } from '../../shared/cameras.js';
import { timeSchema } from '../../shared/fields.js';
import { areaOf } from '../../shared/outages.js';
import { STILL_KEPT_MS } from '../../shared/retention.js';
import { MINUTE_MS } from '../../shared/time.js';
import { homeRefOf, peekWorkingState } from '../arming/records.js';
import { periodAt } from '../arming/triggerRules.js';
import { emit } from '../notifications/emit.js';

export const ALERT_GAP_MS = 3 * MINUTE_MS;
// Motion that is not pushed is kept this far apart, so that a busy gate does not bury everything else in Activity.
const SEEN_GAP_MS = { ordinary: 10 * MINUTE_MS, breakIn: MINUTE_MS };
// After an outage, a report may hold one impatient visitor's every press of the bell.
const SAME_VISIT_MS = MINUTE_MS;

const eventSchema = z.object({
    id: z.union([z.string().regex(/^[\w-]{1,32}$/), z.int().min(0).transform(String)]),
    type: z.enum(['motion', 'doorbell', 'impact']),
    ageMs: z.number().min(0).nullish(),
    at: timeSchema.nullish(),
});

export const cameraEventsSchema = z.array(eventSchema).max(MAX_CAMERA_EVENTS).default([]);

/** An event's age needs no clock, so it comes first. A camera's clock is believed only where it could be right. */
function happenedAtOf({ ageMs, at }, now) {
    if (typeof ageMs === 'number') return ageMs < now ? now - Math.round(ageMs) : null;
    return at > now - STILL_KEPT_MS && at <= now + MINUTE_MS ? Math.min(at, now) : null;
}

/** After an outage one report may hold hours of motion. It earns one push, which should be about the latest. */
function isLatestOfItsType(event, reported, now) {
    const happenedAt = happenedAtOf(event, now) ?? 0;
    const isNewer = (other) =>
        other.type === event.type && other.id !== event.id && (happenedAtOf(other, now) ?? now) >= happenedAt;
    return !reported.slice(reported.indexOf(event)).some(isNewer);
}

const alarmIdOf = ({ entryDueAt, breakInId }) => entryDueAt ?? breakInId;

/** A report can come hours late, so motion is judged by the mode that the home was in when it happened. */
function wantsMotionAlert(device, armingState, happenedAt) {
    const period = periodAt(armingState, happenedAt);
    const wasArmed = areaOf(device) === 'home' && period.mode !== 'off' && happenedAt >= exitEndsAt(period);
    return { armed: wasArmed, always: true }[motionAlertsOf(device)];
}

/** Gives "motionAlert", "motionSeen", or null for motion that comes too soon after the last. */
function judgeMotion({ device, arming, alertedAt, motionAt, deservesAlert }, happenedAt, now) {
    if (deservesAlert && now - alertedAt >= ALERT_GAP_MS) return 'motionAlert';
    const gapMs = SEEN_GAP_MS[areaOf(device) === 'home' && alarmIdOf(arming) ? 'breakIn' : 'ordinary'];
    return Math.abs(happenedAt - motionAt) >= gapMs ? 'motionSeen' : null;
}

export async function applyCameraEvents(tx, device, reported) {
    if (reported.length === 0) return;
    const memory = { heard: [], alertedAt: 0, motionAt: 0, alarmId: null, ...device.camera.events };
    const [arming, armingState] = [armingOf(await homeOf(tx, device)), await peekWorkingState(tx, homeRefOf(device))];
    const isWanted = (event) => wantsMotionAlert(device, armingState, happenedAtOf(event, tx.now) ?? tx.now);
    const wanted = reported.filter(isWanted);
    // The first motion of a break-in or of an entry delay is always kept, however recent the last was.
    const alarmId = alarmIdOf(arming);
    if (alarmId && alarmId !== memory.alarmId) memory.motionAt = 0;
    const heardBefore = memory.heard;
    // By type: when the last event that this report has told of happened.
    const toldAt = {};

    for (const event of reported) {
        const stillId = stillIdOf({ deviceId: device.id, resets: device.resets }, event.id);
        if (heardBefore.includes(stillId) || memory.heard.includes(stillId)) continue;
        memory.heard = [...memory.heard, stillId].slice(-MAX_CAMERA_EVENTS);

        const happenedAt = happenedAtOf(event, tx.now);
        const at = happenedAt ?? tx.now;
        const deservesAlert = wanted.includes(event) && isLatestOfItsType(event, wanted, tx.now);
        const facts = { ...memory, device, arming, deservesAlert };
        const type = event.type === 'motion' ? judgeMotion(facts, at, tx.now) : event.type;
        if (!type || Math.abs(at - toldAt[type]) < SAME_VISIT_MS) continue;
        toldAt[type] = at;
        if (event.type === 'motion') memory.motionAt = at;
        if (type === 'motionAlert') memory.alertedAt = tx.now;

        if (tx.server.mediaStore) expectStill(tx, device, stillId);
        await emit(tx, device, type, { stillId, happenedAt });
    }
    updatePart(tx, device, 'camera', { events: { ...memory, alarmId } });
}
