import { router } from 'expo-router';
import { useState } from 'react';

import { useUnlessSos } from '../../services/discreetSos.js';
import { confirmSafetyPin, saveSafetyPin } from '../../services/safetyPin.js';
import { showToast } from '../../services/toast.js';
import Button from '../Button.jsx';
import SafetyPinEntry, { NewPinEntry } from './SafetyPinEntry.jsx';
import Sheet from '../overlays/Sheet.jsx';
import Row from '../rows/Row.jsx';

function PinSteps({ hasPin, onSaved, onForgotten }) {
    const [needsOldPin] = useState(hasPin);
    const [oldPin, setOldPin] = useState();

    async function checkOldPin(pin) {
        await confirmSafetyPin(pin);
        setOldPin(pin);
    }

    if (needsOldPin && !oldPin) {
        return (
            <>
                <SafetyPinEntry prompt="Type your current PIN" submit={checkOldPin} />
                <Button kind="quiet" title="Forgot your PIN?" onPress={onForgotten} />
            </>
        );
    }
    const label = oldPin ? 'New safety PIN' : 'Safety PIN';
    return <NewPinEntry label={label} save={(pin) => saveSafetyPin(pin, oldPin).then(onSaved)} />;
}

export default function SafetyPinRow({ hasPin, sosUnderway }) {
    const unlessSos = useUnlessSos(sosUnderway);
    const [open, setOpen] = useState(false);
    const title = hasPin ? 'Change safety PIN' : 'Set safety PIN';

    function finish() {
        setOpen(false);
        showToast('Safety PIN saved');
    }

    function reset() {
        setOpen(false);
        router.navigate('/forgot-pin');
    }

    return (
        <>
            <Row
                icon="shield-key-outline"
                tone={hasPin ? 'accent' : 'caution'}
                title={title}
                detail="You need it to end an SOS or use a new phone"
                onPress={unlessSos(() => setOpen(true))}
            />
            <Sheet open={open} title={title} onClose={() => setOpen(false)}>
                <PinSteps hasPin={hasPin} onSaved={finish} onForgotten={reset} />
            </Sheet>
        </>
    );
}
