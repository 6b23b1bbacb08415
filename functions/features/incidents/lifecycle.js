/**
 * An incident is one emergency, from its alarm to its all-clear. Features call `raise`, `clear`, `join` and `end`.
 *
 * A `scope` is `{ ownerId, kind, subjectId }`. Its subject is whatever can have one open incident of each kind. That is
 * the detector for gas, smoke and carbon monoxide, the tracker for a theft or a panic, and the home for a break-in.
 */
import { applyCleared, applyRaised, takeDueSteps, endDueAt, ladderDueAt, standDown } from './ladder.js';
import { followWithSirens } from './sirens.js';
import { findDevice } from '../../records/devices.js';
import { homeFieldsOf, homeOf } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { newId } from '../../services/secrets.js';
import { EVENT_TYPES } from '../../shared/events/index.js';
import { LATEST_TIME } from '../../shared/fields.js';
import { asShownToAll } from '../../shared/homes.js';
import { INCIDENT_KINDS, incidentPath, personIn } from '../../shared/incidents.js';
import { areaOf } from '../../shared/outages.js';
import { ACTIVITY_KEPT_MS } from '../../shared/retention.js';
import { saveEntry } from '../notifications/activity.js';
import { addressOf, peopleToTell } from '../notifications/audience.js';

export const ALERT_MESSAGE = 'incidents.alert';
export const DUE_TASK = 'incidents.due';
export const REVIEW_TASK = 'incidents.review';

const STEP_CHANNELS = { ring: 'push', text: 'sms', allClearPush: 'push', allClearText: 'sms' };
const MOST_EVENTS = 40;

/**
 * `users/{ownerId}/incidents/{id}`, before its first alarm is applied. `sirens.js` adds `sirensUntil`. A break-in, a
 * theft and a panic have more fields: see `arming/breakIn.js` and `vehicles/alarms.js`.
 */
export const newIncident = ({ ownerId, kind, subjectId }, id, { at, deviceId, device }) => ({
    id,
    ownerId,
    kind,
    subjectId,
    // The device that raised it, and its `{ kind, name, place }` as last known.
    deviceId,
    device,
    // What `homeFieldsOf` gives for that device, the home's address and who to call there, and who may read this.
    homeId: ownerId,
    home: null,
    shownTo: 'owner',
    address: '',
    contact: null,
    readerIds: [],
    // "active" while the alarm is on, "cleared" while it may still return, and then "ended".
    status: 'active',
    startedAt: at,
    // How often the alarm has been raised, when last, and when it cleared after that.
    alarmCount: 0,
    activeSince: at,
    clearedAt: null,
    // How it ended: "cleared" by its device, "checked" or called a "falseAlarm" by the person `endedBy`, "removed" with
    // its device, "replaced" by a new incident, or "keyUsed" if a lock has explained a break-in.
    ending: null,
    endedAt: null,
    endedBy: null,
    // The ladder's present round, when it began, and whether the alarm has been raised since.
    round: 0,
    roundAt: at,
    needsRound: false,
    // What happened, oldest first, and who is told of it: see `newPerson` in `ladder.js`.
    events: [],
    people: [],
    // When its one timer fires.
    timerAt: null,
    // An open incident never expires, so the app lists by this field to get the open ones first.
    expiresAt: LATEST_TIME,
});

const isWholeHomeKind = ({ kind }) => Boolean(INCIDENT_KINDS[kind]?.wholeHome);

/**
 * A map from kind to the id of the subject's open incident. Read it with the device, and an alarm takes one trip. For the
 * same reason an owner's homes share one map, since which home a device is in is not known until it has been read.
 */
export const openIncidentsPath = (scope) =>
    vaultPath(scope.ownerId, 'openIncidents', isWholeHomeKind(scope) ? 'homes' : scope.subjectId);

const keyOf = (scope) => (isWholeHomeKind(scope) ? `${scope.kind}-${scope.subjectId}` : scope.kind);

export async function findOpen(tx, scope) {
    const id = (await tx.get(openIncidentsPath(scope)))?.[keyOf(scope)];
    return id ? tx.get(incidentPath({ ownerId: scope.ownerId, id })) : null;
}

async function listOpen(tx, ownerId) {
    const ids = (await tx.list(vaultPath(ownerId, 'openIncidents'))).flatMap(Object.values);
    return (await Promise.all(ids.map((id) => tx.get(incidentPath({ ownerId, id }))))).filter(Boolean);
}

/**
 * The open incident, if any, that would make the all-clear of an `ended` one untrue for this `person`. That is a newer one
 * of the same device, or the same danger at another device of that home.
 */
export async function findOngoingDanger(tx, ended, person) {
    const newer = await findOpen(tx, ended);
    if (newer || isWholeHomeKind(ended) || areaOf(ended.device) !== 'home') return newer;
    const isSameDanger = ({ homeId, kind, status }) =>
        homeId === ended.homeId && kind === ended.kind && status === 'active';
    return (await listOpen(tx, ended.ownerId)).find((other) => isSameDanger(other) && personIn(other, person.id));
}

export async function markOpen(tx, incident, id) {
    const { [keyOf(incident)]: _last, ...open } = (await tx.get(openIncidentsPath(incident))) ?? {};
    if (id) open[keyOf(incident)] = id;
    tx.set(openIncidentsPath(incident), Object.keys(open).length > 0 ? open : null);
}

/**
 * Gives the incident under its device's present name and home, and the `audience` that is to be told of it at this
 * moment. `withToggles` also reads each member's channel choices, which costs a trip.
 */
export async function loadContext(tx, incident, { withToggles = false } = {}) {
    const { ownerId, homeId, shownTo } = incident;
    const source = (await findDevice(tx, incident)) ?? { ...incident.device, ownerId, homeId, shownTo };
    const device = isWholeHomeKind(incident) ? { ...asShownToAll(source), homeId: incident.subjectId } : source;
    const [audience, homeFields, { address, contact }] = await Promise.all([
        peopleToTell(tx, { ownerId, device, quick: !withToggles }),
        homeFieldsOf(tx, device),
        // A vehicle may be anywhere, so the home's address would send help to the wrong place.
        areaOf(device) === 'home' ? homeOf(tx, device) : { address: '', contact: null },
    ]);
    const readerIds = audience.filter(({ hasApp }) => hasApp).map(({ id }) => id);
    const { kind, name, place } = device;
    return {
        incident: { ...incident, ...homeFields, device: { kind, name, place }, address, contact, readerIds },
        audience,
    };
}

/** A neighbour who was taken off the list still gets their all-clear. A member who has left gets nothing more. */
export function isToBeSent(incident, audience, { personId, step }) {
    return (
        audience.some(({ id }) => id === personId) || (step === 'allClearText' && !personIn(incident, personId).hasApp)
    );
}

function sendSteps(tx, incident, audience, steps) {
    const to = steps
        .filter((step) => isToBeSent(incident, audience, step))
        .map((step) => ({ ...step, ...addressOf(personIn(incident, step.personId), STEP_CHANNELS[step.step]) }));
    tx.send(ALERT_MESSAGE, { ownerId: incident.ownerId, about: { incidentId: incident.id }, to });
}

/** The timer is only ever brought forward, so that an alarm which comes and goes does not set one each time. */
function store(tx, changed) {
    const incident = followWithSirens(tx, changed);
    const { id, ownerId, timerAt } = incident;
    const at = ladderDueAt(incident);
    if (at >= (timerAt ?? Infinity)) return tx.set(incidentPath(incident), incident);
    tx.schedule({ type: DUE_TASK, key: id, at, ownerId, payload: { id } });
    return tx.set(incidentPath(incident), { ...incident, timerAt: at });
}

function listInActivity(tx, { id, ownerId, startedAt: at, deviceId, device, homeId, home, shownTo, ...incident }) {
    const { kind, clearedAt, ending, endedAt } = incident;
    const data = { incidentId: id, kind, clearedAt, ending, endedAt };
    saveEntry(tx, ownerId, id, { type: 'incident', at, deviceId, device, homeId, home, shownTo, data });
}

/** A full list loses its middle, because its first events and their pictures show how the incident began. */
export function withEvent(incident, event) {
    const events = [...incident.events, event];
    return { ...incident, events: events.toSpliced(MOST_EVENTS / 2, events.length - MOST_EVENTS) };
}

/**
 * When an alarm returns without ringing anybody, the "back to normal" before it is dropped from the timeline. Otherwise
 * an alarm that comes and goes would fill it.
 */
function withoutClear(incident, clearedAt) {
    const isThatClear = ({ type, at }) => at === clearedAt && EVENT_TYPES[type].level === 'allClear';
    return { ...incident, events: incident.events.filter((event) => !isThatClear(event)) };
}

export async function end(tx, open, { ending, endedBy = null }) {
    const [{ incident: named, audience }] = await Promise.all([loadContext(tx, open), markOpen(tx, open, null)]);
    const ended = { status: 'ended', ending, endedBy, endedAt: tx.now, expiresAt: tx.now + ACTIVITY_KEPT_MS };
    const { incident, steps } = standDown({ ...named, ...ended });
    sendSteps(tx, incident, audience, steps);
    listInActivity(tx, incident);
    return store(tx, incident);
}

/** Stores a changed incident, after taking every step that is due. */
export async function advance(tx, changed, options) {
    if (changed.status === 'ended') return store(tx, changed);
    const { incident: named, audience } = await loadContext(tx, changed, options);
    const { incident, steps } = takeDueSteps(named, audience, tx.now);
    sendSteps(tx, incident, audience, steps);
    return endDueAt(incident) <= tx.now ? end(tx, incident, { ending: 'cleared' }) : store(tx, incident);
}

/**
 * Raises the alarm because of `event`, in the scope's open incident or else in a new one called `id`. `fields` are any
 * that its kind adds.
 */
export async function raise(tx, scope, event, id = newId(), fields = {}) {
    let open = await findOpen(tx, scope);
    // Its timer may be late, and an alarm after five clear minutes must not be treated as a return.
    if (open && endDueAt(open) <= tx.now) {
        await advance(tx, open);
        open = null;
    }
    const before = open ?? newIncident(scope, id, event);
    await markOpen(tx, before, before.id);
    const raised = await advance(tx, applyRaised({ ...before, ...fields }, tx.now));
    listInActivity(tx, raised);
    return store(tx, raised.round > before.round ? withEvent(raised, event) : withoutClear(raised, before.clearedAt));
}

/** The device says, in `event`, that the alarm has stopped. */
export async function clear(tx, scope, event) {
    const open = await findOpen(tx, scope);
    if (open?.status !== 'active') return;
    const cleared = withEvent(applyCleared(open, tx.now), event);
    listInActivity(tx, await advance(tx, cleared));
}

/** Adds `event` to the scope's open incident, if there is one, without ringing anybody. */
export async function join(tx, scope, event) {
    const open = await findOpen(tx, scope);
    return open && store(tx, withEvent(open, event));
}

export async function onDue(tx, ids) {
    const incident = await tx.get(incidentPath(ids));
    if (incident) await advance(tx, { ...incident, timerAt: null });
}

/** For a change in who is to be told. An alarm that has stood for a while has no timer left that would notice it. */
export const reviewSoon = (tx, ownerId) => tx.schedule({ type: REVIEW_TASK, key: newId(), at: tx.now, ownerId });

export async function reviewOpen(tx, { ownerId }) {
    for (const incident of await listOpen(tx, ownerId)) await advance(tx, incident);
}

export async function endWithDevice(tx, { ownerId, id: subjectId }) {
    for (const kind of Object.keys((await tx.get(openIncidentsPath({ ownerId, subjectId }))) ?? {})) {
        await end(tx, await findOpen(tx, { ownerId, subjectId, kind }), { ending: 'removed' });
    }
}
