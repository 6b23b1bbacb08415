/**
 * A vehicle's two incidents: a "theft", and the "panic" of its SOS button. Neither holds a position, and only those who
 * are shown the vehicle are told. Each stands until a person ends it.
 *
 * Each adds the field `cause`, the `{ trigger, happenedAt }` of the sign that its next push or text will give.
 */
import { homeOf } from '../../records/homes.js';
import { newId } from '../../services/secrets.js';
import { armingOf, nextScheduledChange } from '../../shared/arming.js';
import { newEvent } from '../../shared/events/index.js';
import { incidentPath } from '../../shared/incidents.js';
import { THEFT_SIGNS } from '../../shared/theft.js';
import { HOUR_MS, MINUTE_MS } from '../../shared/time.js';
import { applySeen } from '../incidents/ladder.js';
import { end, findOpen, join, openIncidentsPath, raise, withEvent } from '../incidents/lifecycle.js';
import { audiencePaths } from '../notifications/audience.js';
import { emit } from '../notifications/emit.js';

// Starting a car, driving it off and pulling its tracker out are one event, and ring once.
const ONE_EVENT_MS = 5 * MINUTE_MS;
// After this long, a new sign begins a new incident, because an old one that nobody ended has used up its texts.
const STALE_MS = 6 * HOUR_MS;

const scopeOf = ({ ownerId, id }, kind) => ({ ownerId, kind, subjectId: id });

/** What a new theft reads before it can ring. */
export const theftPaths = (device) => [openIncidentsPath(scopeOf(device, 'theft')), ...audiencePaths(device.ownerId)];

/** Reads in one trip all that raising or ending an incident needs. */
async function loadAlarm(tx, device, kind) {
    const [open, home] = await Promise.all([findOpen(tx, scopeOf(device, kind)), homeOf(tx, device)]);
    return { open, home, isRinging: Boolean(open) && tx.now - open.activeSince < ONE_EVENT_MS };
}

async function ring(tx, scope, event, fields) {
    const open = await findOpen(tx, scope);
    if (open && tx.now - open.activeSince >= STALE_MS) await end(tx, open, { ending: 'replaced' });
    await raise(tx, scope, event, newId(), fields);
}

/** When the schedule ends Night in the vehicle's home. Its timer may be late, so this can be in the past. */
export async function nightEndsAt(tx, device) {
    const { home } = await loadAlarm(tx, device, 'theft');
    return nextScheduledChange(armingOf(home))?.at ?? Infinity;
}

export async function tellOfTheftSign(tx, device, cause) {
    const { open, isRinging } = await loadAlarm(tx, device, 'theft');
    const { question, isQuiet } = THEFT_SIGNS[cause.trigger];
    const event = newEvent('theftSign', { device, data: cause, at: tx.now });
    const rings = question ? open?.activeSince !== tx.now : !isQuiet && !isRinging;
    if (rings) return ring(tx, scopeOf(device, 'theft'), event, { cause });

    if (cause.trigger === 'silent') await emit(tx, device, 'silentInTheft', { since: cause.happenedAt });
    if (!open) return;
    const withdrawsQuestion = isQuiet && THEFT_SIGNS[open.cause.trigger].question;
    // A ring that asks the question may still be waiting. The question no longer holds, so the ring is called off.
    if (withdrawsQuestion) tx.update(incidentPath(open), { cause, needsRound: false });
    else if (!isQuiet) tx.update(incidentPath(open), { cause });
    await join(tx, scopeOf(device, 'theft'), event);
}

export async function tellOfSosButton(tx, device, pressedAt) {
    const { isRinging } = await loadAlarm(tx, device, 'panic');
    const cause = { trigger: 'sos', happenedAt: pressedAt };
    const event = newEvent('theftSign', { device, data: cause, at: tx.now });
    await (isRinging ? join : ring)(tx, scopeOf(device, 'panic'), event, { cause });
}

/** `outcome` is a key of `ALARM_OUTCOMES` in `shared/events/theft.js`. */
export async function endAlarm(tx, device, { kind, outcome, by }) {
    const { open } = await loadAlarm(tx, device, kind);
    if (!open) return;
    const seen = applySeen(open, { personId: by.id, round: open.round }, tx.now);
    const event = { ...newEvent('vehicleAlarmEnded', { device, data: { outcome }, at: tx.now }), by };
    await end(tx, withEvent(seen, event), { ending: outcome === 'itsMe' ? 'falseAlarm' : 'checked', endedBy: by.id });
}
