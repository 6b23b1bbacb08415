import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import CodeEntry from '../../../components/CodeEntry.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Notice from '../../../components/Notice.jsx';
import Screen from '../../../components/Screen.jsx';
import Sheet from '../../../components/Sheet.jsx';
import { SAFETY_PIN_DIGITS } from '../../../functions/shared/account.js';
import { stopwatch } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { callEmergency } from '../../../services/emergencyCall.js';
import { goBack } from '../../../services/navigation.js';
import { isSafetyPin } from '../../../services/safetyPin.js';
import { sosMoved, sosSlice } from '../slice.js';

export default function SosScreen() {
    const dispatch = useDispatch();
    const { session, unsent } = useSelector(sosSlice.selectSlice);
    const now = useNow(250);
    const [ending, setEnding] = useState(false);
    const [problem, setProblem] = useState(null);

    function finish(status) {
        dispatch(sosMoved(status));
        goBack();
    }

    const end = async (pin) => ((await isSafetyPin(pin)) ? finish('ended') : setProblem('Wrong PIN.'));

    return (
        <Screen footer={<Button kind="alarm" icon="phone" title="Call 112" onPress={callEmergency} />}>
            {!session && (
                <EmptyState
                    icon="account-heart-outline"
                    title="SOS needs a contact"
                    text="Add someone to send your location to."
                >
                    <Button title="Add a contact" onPress={() => router.dismissTo('/contacts')} />
                </EmptyState>
            )}
            {session?.status === 'countdown' && (
                <EmptyState
                    icon="timer-outline"
                    tone="alarm"
                    title={stopwatch(session.startedAt - now)}
                    text="Your contacts are about to be texted."
                >
                    <Button kind="plain" size="large" title="Cancel" onPress={() => finish('cancelled')} />
                </EmptyState>
            )}
            {session?.status === 'active' && (
                <EmptyState
                    icon="access-point"
                    tone="alarm"
                    title="SOS active"
                    text={stopwatch(now - session.startedAt)}
                >
                    <Button kind="plain" size="large" title="End SOS" onPress={() => setEnding(true)} />
                </EmptyState>
            )}
            {unsent && <Notice title="Unsent" text="Trying again every 10 seconds." />}
            <Sheet open={ending} title="End SOS" onClose={() => setEnding(false)}>
                <CodeEntry label="Safety PIN" digits={SAFETY_PIN_DIGITS} secret problem={problem} onComplete={end} />
            </Sheet>
        </Screen>
    );
}
