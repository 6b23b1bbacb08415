import { useState } from 'react';

import NewPinEntry from '../../../components/NewPinEntry.jsx';
import Row from '../../../components/Row.jsx';
import SafetyPinEntry from '../../../components/SafetyPinEntry.jsx';
import Sheet from '../../../components/Sheet.jsx';
import { saveSafetyPin } from '../../../services/safetyPin.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';

function PinSteps({ hasPin, onSaved }) {
    const [needsOldPin] = useState(hasPin);
    const [oldPin, setOldPin] = useState();

    async function checkOldPin(pin) {
        await callOwner('account.confirmSafetyPin', { pin });
        setOldPin(pin);
    }

    if (needsOldPin && !oldPin) return <SafetyPinEntry prompt="Type your current PIN" submit={checkOldPin} />;
    const label = oldPin ? 'New safety PIN' : 'Safety PIN';
    return <NewPinEntry label={label} save={(pin) => saveSafetyPin(pin, oldPin).then(onSaved)} />;
}

export default function SafetyPinRow({ hasPin, unlessSos }) {
    const [open, setOpen] = useState(false);
    const title = hasPin ? 'Change safety PIN' : 'Set safety PIN';

    function finish() {
        setOpen(false);
        showToast('Safety PIN saved');
    }

    return (
        <>
            <Row
                icon="shield-key-outline"
                tone={hasPin ? 'accent' : 'caution'}
                title={title}
                detail={hasPin ? 'It ends an SOS' : 'So that only you can end an SOS'}
                onPress={unlessSos(() => setOpen(true))}
            />
            <Sheet open={open} title={title} onClose={() => setOpen(false)}>
                <PinSteps hasPin={hasPin} onSaved={finish} />
            </Sheet>
        </>
    );
}
