import { useState } from 'react';

import { confirmSafetyPin, saveDuressPin } from '../../services/safetyPin.js';
import { showToast } from '../../services/toast.js';
import Sheet from '../overlays/Sheet.jsx';
import Row from '../rows/Row.jsx';
import RowGroup from '../rows/RowGroup.jsx';
import Section from '../Section.jsx';
import Notice from '../states/Notice.jsx';
import Text from '../Text.jsx';
import PinGate from './PinGate.jsx';
import SafetyPinEntry, { NewPinEntry } from './SafetyPinEntry.jsx';

function DuressPinSteps({ onSaved }) {
    const [pin, setPin] = useState(null);
    const check = (typed) => confirmSafetyPin(typed).then(() => setPin(typed));
    if (!pin) return <SafetyPinEntry prompt="First, type your safety PIN" submit={check} />;
    return (
        <>
            <NewPinEntry label="Duress PIN" save={(duressPin) => saveDuressPin(duressPin, pin).then(onSaved)} />
            <Notice
                tone="accent"
                title="Do not test this PIN"
                text="Using it warns your contacts, and shows them your chosen vehicles for 24 hours. Nobody can cancel that warning."
            />
        </>
    );
}

/**
 * This never shows whether a duress PIN is set. The server keeps that from the phone, so that a robber cannot find out.
 */
export default function DuressPinSection() {
    const [showing, setShowing] = useState(null);
    const close = () => setShowing(null);

    function finish() {
        close();
        showToast('Duress PIN saved');
    }

    return (
        <Section title="Duress PIN">
            <Text variant="small" ink="inkSoft">
                Type a duress PIN if someone forces you to give your PIN. It works like your safety PIN, and secretly
                warns your contacts. Maigadi never shows whether you have one.
            </Text>
            <RowGroup>
                <Row
                    icon="shield-key-outline"
                    title="Set a duress PIN"
                    detail="A new one replaces any that you have."
                    onPress={() => setShowing('set')}
                />
                <Row
                    icon="shield-off-outline"
                    tone="neutral"
                    title="Remove the duress PIN"
                    detail="If you have one, it stops working."
                    onPress={() => setShowing('remove')}
                />
            </RowGroup>
            <Sheet open={showing === 'set'} title="Set a duress PIN" onClose={close}>
                <DuressPinSteps onSaved={finish} />
            </Sheet>
            <PinGate
                open={showing === 'remove'}
                title="Remove the duress PIN?"
                text="If you have one, it stops working."
                onConfirm={(pin) => saveDuressPin(null, pin).then(() => showToast('You have no duress PIN now'))}
                onClose={close}
            />
        </Section>
    );
}
