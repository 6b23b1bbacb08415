/** A home's sirens follow its incidents. They are set by a task of their own, so that the push never waits for them. */
import { getHousehold, householdPath } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { SIREN_MS } from '../../shared/arming.js';
import { homeIdOf } from '../../shared/homes.js';
import { INCIDENT_KINDS, incidentPath } from '../../shared/incidents.js';
import { userPath } from '../../shared/paths.js';
import { MINUTE_MS } from '../../shared/time.js';
import { askDevice } from '../devices/requests.js';

export const SIRENS_TASK = 'incidents.sirensDue';

// A door that swings in the wind must not keep the street awake all night.
const MOST_SOUNDINGS_FOR_A_BREAK_IN = 3;
const LATEST_START_MS = 20 * MINUTE_MS;

/** When an incident's sirens stop. It is 0 for one that sounds none. */
function soundsUntil(incident) {
    if (incident?.status !== 'active' || !INCIDENT_KINDS[incident.kind].soundsSirens || incident.silencedAt) return 0;
    const isSpent = incident.kind === 'breakIn' && incident.alarmCount > MOST_SOUNDINGS_FOR_A_BREAK_IN;
    return isSpent ? 0 : incident.activeSince + SIREN_MS;
}

const setSirensAt = (tx, ownerId, at) => tx.schedule({ type: SIRENS_TASK, key: ownerId, at, ownerId });

/** The household's `hasSirens` spares everybody who has never had one a task at each alarm. */
export async function noteSiren(tx, { ownerId }) {
    await getHousehold(tx, ownerId);
    tx.update(householdPath(ownerId), { hasSirens: true });
}

/** Gives an incident that is about to be stored its `sirensUntil`, and has the sirens follow any change in that. */
export function followWithSirens(tx, incident) {
    const [{ ownerId }, sirensUntil] = [incident, soundsUntil(incident)];
    if (sirensUntil === (incident.sirensUntil ?? 0)) return incident;
    if (tx.current(householdPath(ownerId))?.hasSirens) setSirensAt(tx, ownerId, tx.now);
    return { ...incident, sirensUntil };
}

/** A task that runs only after the sirens should have stopped still sounds them once, since the alarm is still on. */
function endFor({ addedAt, requests: { siren: last } }, incident, now) {
    const until = soundsUntil(incident);
    if (now < until || now > until + LATEST_START_MS + SIREN_MS) return until;
    if (last?.askedAt >= until) return last.value.expiresAt ?? 0;
    const wasMissed = (last?.askedAt ?? addedAt) < incident.activeSince && now <= until + LATEST_START_MS;
    return wasMissed ? now + SIREN_MS : 0;
}

export async function sirensDue(tx, { ownerId }) {
    const [open, devices] = await Promise.all([
        tx.list(vaultPath(ownerId, 'openIncidents')),
        tx.list(userPath(ownerId, 'devices'), { peek: true }),
    ]);
    const incidents = await Promise.all(open.flatMap(Object.values).map((id) => tx.get(incidentPath({ ownerId, id }))));

    const ends = [];
    for (const siren of devices.filter(({ kind }) => kind === 'siren')) {
        const inItsHome = incidents.filter((incident) => incident?.homeId === homeIdOf(siren));
        const running = inItsHome.map((incident) => endFor(siren, incident, tx.now)).filter((at) => at > tx.now);
        const expiresAt = Math.max(0, ...running);
        if (expiresAt) ends.push(expiresAt);
        if (expiresAt === (siren.requests.siren?.value.expiresAt ?? 0)) continue;
        askDevice(tx, siren, { item: 'siren', value: expiresAt ? { sounding: true, expiresAt } : { sounding: false } });
    }
    if (ends.length > 0) setSirensAt(tx, ownerId, Math.min(...ends));
}
