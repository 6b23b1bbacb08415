import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import { INCIDENT_KINDS } from '../../../functions/shared/incidents.js';
import { selectMay } from '../../../services/memberships.js';
import { callOwner } from '../../../services/server.js';
import { selectDevice } from '../../devices/slice.js';

const CONSEQUENCE = 'This ends the alarm in Maigadi, and sends the all-clear to everyone who was texted.';

/** Ends an incident by hand. It draws nothing for staff, or while only the device itself may end the alarm. */
export default function MarkChecked({ alarm, cleared, ...button }) {
    const device = useSelector((state) => selectDevice(state, alarm.deviceId));
    // This holds the alarm as it was at the tap, so that "Yes" cannot end a newer one that went off behind the dialog.
    const [asked, setAsked] = useState(null);
    const mayEnd = useSelector((state) => Boolean(device) && selectMay(state, device, 'control'));
    if (!mayEnd) return null;
    if (!cleared && !INCIDENT_KINDS[alarm.kind].canEndWhileActive(device)) return null;

    const warning = cleared ? '' : 'The alarm has not said that it has stopped, so be sure that the place is safe. ';
    return (
        <>
            <Button
                icon="clipboard-check-outline"
                title="Mark as checked"
                onPress={() => setAsked(alarm)}
                {...button}
            />
            <Dialog
                open={Boolean(asked)}
                icon="clipboard-check-outline"
                title="Has somebody checked the place?"
                text={warning + CONSEQUENCE}
                confirm="Yes, it is safe"
                onConfirm={() =>
                    callOwner('incidents.markChecked', { incidentId: asked.incidentId, since: asked.since })
                }
                onClose={() => setAsked(null)}
            />
        </>
    );
}
