import { z } from 'zod';

import { adoptAlarmById } from './format1.js';
import { applySeen, changePerson } from './ladder.js';
import { advance, end, withEvent } from './lifecycle.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { findDevice } from '../../records/devices.js';
import { Refusal } from '../../services/refusal.js';
import { idSchema, timeSchema } from '../../shared/fields.js';
import { INCIDENT_KINDS, incidentPath } from '../../shared/incidents.js';
import { emit } from '../notifications/emit.js';

async function requireIncident(tx, { ownerId }, id) {
    const incident = (await tx.get(incidentPath({ ownerId, id }))) ?? (await adoptAlarmById(tx, { ownerId, id }));
    if (incident) return incident;
    throw new Refusal('noSuchIncident', 'That alarm is not on your account.', { status: 'not-found' });
}

/** The caller tapped the push, dismissed the alert, called 112 or acknowledged the incident on its screen. */
const markSeen = {
    schema: z.object({ incidentId: idSchema, round: z.int().min(1), dismissed: z.boolean() }),
    repeatable: true,
    async run(tx, { incidentId, round, dismissed }, caller) {
        const incident = await requireIncident(tx, caller, incidentId);
        await advance(tx, applySeen(incident, { personId: caller.uid, round }, tx.now));
        const dismissesAlert = dismissed && incident.status === 'active' && round >= incident.round;
        const device = dismissesAlert && (await findDevice(tx, incident));
        if (device) await callFamilies(tx, device, 'onAlertDismissed');
    },
};

/** Tells the others that the caller is on the way there, or no longer is. It counts as seeing the alarm. */
const setGoing = {
    schema: z.object({ incidentId: idSchema, going: z.boolean() }),
    async run(tx, { incidentId, going }, caller) {
        const incident = await requireIncident(tx, caller, incidentId);
        const seen = applySeen(incident, { personId: caller.uid, round: incident.round }, tx.now);
        await advance(
            tx,
            changePerson(seen, caller.uid, ({ goingAt }) => ({ goingAt: going ? (goingAt ?? tx.now) : null })),
        );
    },
};

/** The caller has looked at the place, which ends the incident. `since` is the start of the alarm that they checked. */
const markChecked = {
    schema: z.object({ incidentId: idSchema, since: timeSchema }),
    repeatable: true,
    async run(tx, { incidentId, since }, caller) {
        const incident = await requireIncident(tx, caller, incidentId);
        if (incident.status === 'ended') return;
        const device = await findDevice(tx, incident);
        if (incident.status === 'active') {
            if (since !== incident.activeSince) {
                throw new Refusal('alarmReturned', 'The alarm has gone off again since then. Check the place again.');
            }
            if (!INCIDENT_KINDS[incident.kind].canEndWhileActive(device)) {
                throw new Refusal('inAlarm', 'This alarm ends only when the device reports that it is normal.');
            }
        }
        const seen = applySeen(incident, { personId: caller.uid, round: incident.round }, tx.now);
        const event = await emit(tx, device, 'markedChecked', { incidentId }, { by: caller.by });
        await end(tx, withEvent(seen, event), { ending: 'checked', endedBy: caller.uid });
        await callFamilies(tx, device, 'onChecked');
    },
};

export const incidentActions = {
    'incidents.markSeen': markSeen,
    'incidents.markChecked': markChecked,
    'incidents.setGoing': setGoing,
};
