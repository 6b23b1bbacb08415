import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import PinOrFingerprintEntry from '../../../components/safetyPin/PinOrFingerprintEntry.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { armingOf, MODES } from '../../../functions/shared/arming.js';
import { useMay } from '../../../hooks/useMay.js';
import { callOwner } from '../../../services/server.js';
import { selectHome } from '../../homes/selectors.js';
import { selectIncident } from '../slice.js';

const TITLE = 'End this alarm';
const REASONS = { falseAlarm: 'False alarm', real: 'It was real' };

function EndingForm({ incident, onDone }) {
    const { mode } = armingOf(useSelector((state) => selectHome(state, incident.homeId)));
    const [reason, setReason] = useState('falseAlarm');
    // Somebody who was too slow to turn Away off is inside, and would only set it off again.
    const [turnOff, setTurnOff] = useState(mode === 'away');
    const ending = { incidentId: incident.id, falseAlarm: reason === 'falseAlarm', turnOff };
    return (
        <>
            <Text ink="inkSoft">
                This stops the sirens, and sends “All clear” to everyone who was told, neighbours included.
            </Text>
            <Segments label="What it was" options={REASONS} value={reason} onChange={setReason} />
            {reason === 'real' && (
                <Notice text="End it only when you are sure that the intruder has gone. People who read “All clear” may come to the house." />
            )}
            {mode !== 'off' && (
                <RowGroup>
                    <ToggleRow title={`Also turn ${MODES[mode]} off`} value={turnOff} onChange={setTurnOff} />
                </RowGroup>
            )}
            <PinOrFingerprintEntry
                purpose={TITLE}
                submit={(proof) => callOwner('arming.endBreakIn', { ...ending, ...proof }).then(onDone)}
            />
        </>
    );
}

/** It draws nothing for any other kind of alarm, or for somebody who may not end one. */
export default function EndBreakIn({ incidentId, ...button }) {
    const incident = useSelector((state) => selectIncident(state, incidentId));
    const may = useMay(incident);
    const [open, setOpen] = useState(false);
    if (incident?.kind !== 'breakIn' || incident.status !== 'active' || !may('control')) return null;
    const close = () => setOpen(false);
    return (
        <>
            <Button title="End this alarm for everybody" onPress={() => setOpen(true)} {...button} />
            <Sheet open={open} title={TITLE} onClose={close}>
                <EndingForm incident={incident} onDone={close} />
            </Sheet>
        </>
    );
}
