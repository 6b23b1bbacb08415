/** A home's sirens follow its incidents. They are set by a task of their own, so that the push never waits for them. */
import { vaultPath } from '../../services/privatePaths.js';
import { SIREN_MS } from '../../shared/arming.js';
import { homeIdOf } from '../../shared/homes.js';
import { INCIDENT_KINDS, incidentPath } from '../../shared/incidents.js';
import { userPath } from '../../shared/paths.js';
import { askDevice } from '../devices/requests.js';
import { getHousehold, householdPath } from '../homes/records.js';

export const SIRENS_TASK = 'incidents.sirensDue';

// A door that swings in the wind must not keep the street awake all night.
const MOST_SOUNDINGS_FOR_A_BREAK_IN = 3;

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

export async function sirensDue(tx, { ownerId }) {
    const [open, devices] = await Promise.all([
        tx.list(vaultPath(ownerId, 'openIncidents')),
        tx.list(userPath(ownerId, 'devices'), { peek: true }),
    ]);
    const incidents = await Promise.all(open.flatMap(Object.values).map((id) => tx.get(incidentPath({ ownerId, id }))));
    const sounding = incidents.filter((incident) => soundsUntil(incident) > tx.now);

    for (const siren of devices.filter(({ kind }) => kind === 'siren')) {
        const expiresAt = Math.max(0, ...sounding.filter(({ homeId }) => homeId === homeIdOf(siren)).map(soundsUntil));
        if (expiresAt === (siren.requests.siren?.value.expiresAt ?? 0)) continue;
        askDevice(tx, siren, { item: 'siren', value: expiresAt ? { sounding: true, expiresAt } : { sounding: false } });
    }
    if (sounding.length > 0) setSirensAt(tx, ownerId, Math.min(...sounding.map(soundsUntil)));
}
