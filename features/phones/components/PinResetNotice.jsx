import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import SafetyPinEntry from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { confirmSafetyPin } from '../../../services/safetyPin.js';
import { showToast } from '../../../services/toast.js';
import { selectFirstPinResetAt } from '../slice.js';

export function StopPinReset({ onStopped }) {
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

export default function PinResetNotice() {
    const at = useSelector(selectFirstPinResetAt);
    const now = useNow();
    if (!at) return null;
    const when = at > now ? `from ${lagosMoment(at, now)}` : 'now';
    return (
        <Notice
            icon="shield-alert-outline"
            title="Your safety PIN is being reset"
            text={`The phone that asked can choose a new one ${when}. If it was not you, stop it.`}
        >
            <StopPinReset />
        </Notice>
    );
}
