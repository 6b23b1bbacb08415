import { nameAndPlace } from '../devices.js';
import { INCIDENT_KINDS, outcomeOf } from '../incidents.js';
import { lagosMoment } from '../time.js';

/** The `data` of each of these has an `incidentId`, so a tap opens that incident. */
export const incidentEvents = {
    /** An incident's one entry in Activity, which is rewritten as the incident goes on. */
    incident: {
        level: 'alarm',
        words: ({ at, device, data }, now) => ({
            title: INCIDENT_KINDS[data.kind].title,
            body: `${nameAndPlace(device)} at ${lagosMoment(at, now)}. ${outcomeOf(data, now)}`,
        }),
    },
    markedChecked: {
        level: 'record',
        words: ({ by, device }) => ({
            title: 'Marked as checked',
            body: `${by.name} marked the alarm from ${nameAndPlace(device)} as checked.`,
        }),
    },
    neighbourTexted: {
        level: 'record',
        icon: 'message-text-outline',
        words: ({ device, data }) => ({
            title: 'Neighbour texted',
            body: `${data.name} was texted about the alarm from ${nameAndPlace(device)}.`,
        }),
    },
    neighbourNotTexted: {
        level: 'security',
        // The ladder does the texting about an alarm.
        channels: { sms: false },
        words: ({ device, data }) => ({
            title: 'Neighbour not texted',
            body: `The text to ${data.name} about the alarm from ${nameAndPlace(device)} could not be sent.`,
        }),
    },
};
