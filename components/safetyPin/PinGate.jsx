import { useSelector } from 'react-redux';

import SafetyPinEntry from './SafetyPinEntry.jsx';
import { selectProfile } from '../../services/session.js';
import Dialog from '../overlays/Dialog.jsx';
import Sheet from '../overlays/Sheet.jsx';
import Text from '../Text.jsx';

/** Asks before `onConfirm(pin)`, whose PIN the server checks. An account with no PIN is asked only to confirm. */
export default function PinGate({ open, title, text, onConfirm, onClose, ...dialog }) {
    if (!useSelector(selectProfile)?.hasSafetyPin) {
        return <Dialog open={open} title={title} text={text} onConfirm={onConfirm} onClose={onClose} {...dialog} />;
    }
    return (
        <Sheet open={open} title={title} onClose={onClose}>
            <Text ink="inkSoft">{text}</Text>
            {dialog.children}
            <SafetyPinEntry submit={(pin) => onConfirm(pin).then(onClose)} />
        </Sheet>
    );
}
