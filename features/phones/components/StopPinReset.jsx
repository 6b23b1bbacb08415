import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import SafetyPinEntry from '../../../components/safetyPin/SafetyPinEntry.jsx';
import { confirmSafetyPin } from '../../../services/safetyPin.js';
import { showToast } from '../../../services/toast.js';

export default function StopPinReset({ onStopped }) {
    const [open, setOpen] = useState(false);

    async function stop(pin) {
        await confirmSafetyPin(pin);
        setOpen(false);
        showToast('The reset was stopped');
        onStopped?.();
    }

    return (
        <>
            <Button kind="caution" size="small" title="Stop the reset" onPress={() => setOpen(true)} />
            <Sheet open={open} title="Stop the reset" onClose={() => setOpen(false)}>
                <SafetyPinEntry submit={stop} />
            </Sheet>
        </>
    );
}
