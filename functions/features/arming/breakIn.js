/**
 * A home's break-in, as an incident. No sensor can say that a burglar has gone, so it stands until a person ends it as
 * "checked" or a "falseAlarm", or until a lock shows that it was a "keyUsed". It adds these fields:
 *
 * - `cause`: the `{ trigger, happenedAt }` that last rang it
 * - `explainable`: its first trigger, for as long as nothing has happened that a key could not explain
 * - `silencedAt`: when somebody stopped its sirens by lowering the mode
 */
import { getArming, getWorkingState, homeRefOf, saveArming, saveWorkingState } from './records.js';
import { happenedAtOf, isExplainedByKey } from './triggerRules.js';
import { homeOf } from '../../records/homes.js';
import { newId } from '../../services/secrets.js';
import { armingOf, isPassage, SIREN_MS } from '../../shared/arming.js';
import { newEvent } from '../../shared/events/index.js';
import { asShownToAll, may, shownToOf } from '../../shared/homes.js';
import { incidentPath } from '../../shared/incidents.js';
import { areaOf } from '../../shared/outages.js';
import { HOUR_MS, MINUTE_MS } from '../../shared/time.js';
import { applySeen } from '../incidents/ladder.js';
import { advance, end, findOpen, join, raise, withEvent } from '../incidents/lifecycle.js';

// Somebody who walks about sets off one sensor many times, and the timeline keeps only so many lines.
const SAME_EVENT_MS = MINUTE_MS;
const STALE_MS = HOUR_MS;
// A camera sees a burglar arrive before a door does, and may have been smashed by the time that the entry delay is up.
const LEAD_UP_MS = 3 * MINUTE_MS;
const LEAD_UP_PICTURES = 6;

const scopeOf = ({ ownerId, homeId }) => ({ ownerId, kind: 'breakIn', subjectId: homeId });

export const triggerData = (trigger) => ({ trigger: trigger.type, happenedAt: happenedAtOf(trigger) });

export const intrusionEvent = (tx, device, trigger) =>
    newEvent('intrusion', { device: asShownToAll(device), data: triggerData(trigger), at: tx.now });

/** The home's open break-in, or null. When there is none, only the home is read. */
export async function findBreakIn(tx, homeRef) {
    return armingOf(await homeOf(tx, homeRef)).breakInId ? findOpen(tx, scopeOf(homeRef)) : null;
}

const holdsAName = (data) =>
    Object.entries(data ?? {}).some(
        ([key, value]) => /name$/i.test(key) || (typeof value === 'object' && holdsAName(value)),
    );

/**
 * Everybody in the home reads the incident. So a device that is shown only to the owner adds only its triggers, and where
 * there are staff, who have no history or PINs, nothing is added that names a guest or somebody who came in.
 */
function mayAllRead({ people }, device, { type, data }) {
    if (shownToOf(device) === 'owner') return type === 'intrusion';
    return !holdsAName(data) || people.every(({ role }) => may(role, 'history'));
}

/**
 * A break-in that nobody ended is stale after an hour, or once the home has been armed again. It must not muffle the next
 * one, which gets its own texts and sirens, and it must not go on showing staff all that happens in the home.
 */
async function isStale(tx, homeRef, { activeSince, silencedAt }) {
    const { mode, since } = armingOf(await homeOf(tx, homeRef));
    return tx.now - activeSince >= STALE_MS || (mode !== 'off' && since > (silencedAt ?? Infinity));
}

async function keepForLeadUp(tx, homeRef, event) {
    if (!event.data.stillId || armingOf(await homeOf(tx, homeRef)).mode === 'off') return;
    const { pictures } = await getWorkingState(tx, homeRef);
    saveWorkingState(tx, homeRef, { pictures: [...pictures, event].slice(-LEAD_UP_PICTURES) });
}

async function joinLeadUp(tx, homeRef) {
    const { pictures } = await getWorkingState(tx, homeRef);
    for (const event of pictures.filter(({ at }) => tx.now - at <= LEAD_UP_MS)) await join(tx, scopeOf(homeRef), event);
}

/** Adds a device's `event` to its home's break-in, if there is one. A vehicle may be anywhere, so it adds nothing. */
export async function joinBreakIn(tx, device, event) {
    if (areaOf(device) !== 'home' || !mayAllRead(await homeOf(tx, device), device, event)) return;
    const homeRef = homeRefOf(device);
    const open = await findBreakIn(tx, homeRef);
    if (!open || (await isStale(tx, homeRef, open))) return keepForLeadUp(tx, homeRef, event);
    const isSame = ({ type, deviceId, data, at }) =>
        type === event.type &&
        deviceId === event.deviceId &&
        data.trigger === event.data.trigger &&
        at >= open.startedAt &&
        event.at - at < SAME_EVENT_MS;
    if (!open.events.some(isSame)) await join(tx, scopeOf(homeRef), event);
}

export const isSounding = (open, now) => Boolean(open) && !open.silencedAt && now - open.activeSince < SIREN_MS;

/** Rings for `trigger`. While the sirens of the last one are still sounding, it only joins the timeline. */
export async function raiseBreakIn(tx, homeRef, device, trigger) {
    const event = intrusionEvent(tx, device, trigger);
    let open = await findBreakIn(tx, homeRef);
    if (open && (await isStale(tx, homeRef, open))) {
        await end(tx, open, { ending: 'replaced' });
        open = null;
    }
    const { type, from, to, choice } = trigger;
    const firstTrigger = open ? open.explainable : { type, from, to, choice };
    const explainable = isPassage(type) && choice.wayIn ? firstTrigger : null;
    if (isSounding(open, tx.now)) {
        tx.update(incidentPath(open), { explainable });
        return joinBreakIn(tx, device, event);
    }
    const cause = { trigger: type, happenedAt: happenedAtOf(trigger) ?? 0 };
    const fields = {
        deviceId: device.id,
        device: event.device,
        shownTo: 'everybody',
        cause,
        explainable,
        silencedAt: null,
    };
    const { id: breakInId } = await raise(tx, scopeOf(homeRef), event, newId(), fields);
    await saveArming(tx, homeRef, { breakInId });
    if (!open) await joinLeadUp(tx, homeRef);
}

const seenBy = (incident, { id }, now) => applySeen(incident, { personId: id, round: incident.round }, now);

export async function endBreakIn(tx, open, { ending, by = null }) {
    const homeRef = { ownerId: open.ownerId, homeId: open.subjectId };
    const data = { falseAlarm: ending === 'falseAlarm' };
    const told = by && withEvent(seenBy(open, by, tx.now), { ...newEvent('breakInEnded', { data, at: tx.now }), by });
    await end(tx, told ?? open, { ending, endedBy: by?.id });
    if ((await getArming(tx, homeRef)).breakInId === open.id) await saveArming(tx, homeRef, { breakInId: null });
}

/** Somebody has lowered the mode. That stops the sirens, but does not tell the others that all is well. */
export async function silenceBreakIn(tx, homeRef, by) {
    const [open, { since }] = await Promise.all([findBreakIn(tx, homeRef), getArming(tx, homeRef)]);
    if (open) await advance(tx, { ...seenBy(open, by, tx.now), silencedAt: Math.max(tx.now, since) });
}

/** Ends a break-in that rang only because a lock was slow to say that it had accepted a key. */
export async function withdrawIfExplained(tx, homeRef, state) {
    const open = await findBreakIn(tx, homeRef);
    if (open?.explainable && isExplainedByKey(open.explainable, state))
        await endBreakIn(tx, open, { ending: 'keyUsed' });
}
