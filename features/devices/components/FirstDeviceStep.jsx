import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { NewPinEntry, PinCard } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import { saveFirstPin, WHY_A_PIN } from '../../../components/safetyPin/SafetyPinOffer.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import { useStepBack } from '../../../hooks/useStepBack.js';
import { selectOffline } from '../../../services/connection.js';
import { selectProfile } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { selectOwnDevices } from '../slice.js';

/** Whether adding a device must end in `FirstDeviceStep`. No PIN can be set during an SOS, so none is asked for then. */
export function selectOwesFirstPin(state) {
    const profile = selectProfile(state);
    return Boolean(profile) && !profile.hasSafetyPin && !profile.activeSosId && selectOwnDevices(state).length <= 1;
}

/** Goes to Home once a set-up `isDone`. Gives true while `FirstDeviceStep` has to be shown first. */
export function useFinishAdding(isDone) {
    const owesPin = useSelector(selectOwesFirstPin);
    const inFront = useIsFocused();
    useEffect(() => {
        if (isDone && !owesPin && inFront) router.dismissTo('/');
    }, [isDone, owesPin, inFront]);
    return isDone && owesPin;
}

/**
 * The last step of adding a first device, which sets the safety PIN. It cannot be skipped while the phone is online,
 * but an SOS or an alarm still opens over it.
 */
export default function FirstDeviceStep() {
    // Offline the PIN cannot be saved, so Back works, and Home asks for the PIN later.
    useStepBack(!useSelector(selectOffline) && (() => showToast('Choose your safety PIN to finish.', 'caution')));
    return (
        <Screen title="Add device" subtitle="Last step">
            <PinCard
                title="Protect it with a safety PIN"
                text={WHY_A_PIN}
                note="You will type it to let a new phone in, and to end an SOS. Tell it to nobody."
            >
                <NewPinEntry save={saveFirstPin} />
            </PinCard>
        </Screen>
    );
}
