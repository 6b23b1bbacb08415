import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../Button.jsx';
import NewPinEntry from './NewPinEntry.jsx';
import { saveSafetyPin } from '../../services/safetyPin.js';
import { selectProfile } from '../../services/session.js';
import { showToast } from '../../services/toast.js';
import Sheet from '../overlays/Sheet.jsx';
import Notice from '../states/Notice.jsx';

const WHY = 'Without one, whoever gets your SIM can sign in and open your home.';

/** Shows nothing once the account has a safety PIN. */
export default function SafetyPinOffer({ title }) {
    const profile = useSelector(selectProfile);
    const [open, setOpen] = useState(false);
    if (!profile || profile.hasSafetyPin) return null;
    return (
        <Notice tone="accent" icon="shield-key-outline" title={title} text={WHY}>
            <Button kind="plain" size="small" title="Set safety PIN" onPress={() => setOpen(true)} />
            <Sheet open={open} title="Set safety PIN" onClose={() => setOpen(false)}>
                <NewPinEntry save={(pin) => saveSafetyPin(pin).then(() => showToast('Safety PIN saved'))} />
            </Sheet>
        </Notice>
    );
}
