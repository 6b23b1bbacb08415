import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { PIN_REFUSALS } from '../../functions/shared/wrongPins.js';
import { selectDiscreetSos } from '../../services/discreetSos.js';
import { onPinNeeded } from '../../services/server.js';
import { Problem } from '../../utils/problemWords.js';
import Sheet from '../overlays/Sheet.jsx';
import Text from '../Text.jsx';
import SafetyPinEntry from './SafetyPinEntry.jsx';

const FIELD_DELAY_MS = 100;

const declined = () => new Problem('pinDeclined', { message: 'This needs your safety PIN, so nothing was changed.' });

/** A sheet or dialog underneath holds on to the focus until this one has opened, so the field comes a moment later. */
function LateEntry({ submit }) {
    const [ready, setReady] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setReady(true), FIELD_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);
    return ready && <SafetyPinEntry submit={submit} />;
}

/** Asks for the safety PIN whenever the server wants it for a change that usually takes none, so that no screen has to. */
export default function PinPrompt() {
    const [request, setRequest] = useState(null);
    const discreet = useSelector(selectDiscreetSos);
    const pathname = usePathname();

    useEffect(() => {
        let decline;
        const stopListening = onPinNeeded((sendWith, why) =>
            new Promise((resolve, reject) => {
                decline?.();
                decline = () => reject(declined());
                setRequest({ sendWith, why, resolve, reject });
            }).finally(() => setRequest((shown) => (shown?.sendWith === sendWith ? null : shown))),
        );
        // The prompt belongs to the screen that asked, and must not cover an alarm that opens over it.
        return () => {
            stopListening();
            decline?.();
        };
    }, [pathname]);

    // A wrong PIN is shown here. Any other outcome goes back to the screen that asked.
    const submit = (pin) =>
        request.sendWith(pin).then(request.resolve, (error) => {
            if (error.reason in PIN_REFUSALS) throw error;
            request.reject(error);
        });

    return (
        <Sheet open={Boolean(request)} title="Enter your safety PIN" onClose={() => request.reject(declined())}>
            <Text ink="inkSoft">{discreet ? 'This change needs your safety PIN.' : request?.why}</Text>
            <LateEntry submit={submit} />
        </Sheet>
    );
}
