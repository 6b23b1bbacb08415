import { nameAndPlace } from '../devices.js';
import { INCIDENT_KINDS, outcomeOf } from '../incidents.js';
import { lagosMoment } from '../time.js';

// The ladder has already texted the owner about the alarm itself.
const ABOUT_A_NEIGHBOUR = { level: 'security', channels: { sms: false } };

const unseen = (device) => `Nobody saw the alarm from ${nameAndPlace(device)}`;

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
        words: ({ device }) => ({
            title: 'Marked as checked',
            body: `The alarm from ${nameAndPlace(device)} was marked as checked in the app.`,
        }),
    },
    neighbourTexted: {
        ...ABOUT_A_NEIGHBOUR,
        words: ({ device, data }) => ({
            title: 'Neighbour texted',
            body: `${unseen(device)}, so ${data.name} was texted.`,
        }),
    },
    neighbourNotTexted: {
        ...ABOUT_A_NEIGHBOUR,
        words: ({ device, data }) => ({
            title: 'Neighbour not texted',
            body: data.name
                ? `${unseen(device)}, and the text to ${data.name} could not be sent.`
                : `${unseen(device)}, and the contact chosen for it was deleted.`,
        }),
    },
};
