import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import DeletionRisks from './DeletionRisks.jsx';
import DeletionSummary from './DeletionSummary.jsx';
import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import SafetyPinEntry from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { wordsDuringSos } from '../../../services/discreetSos.js';
import { selectProfile } from '../../../services/session.js';
import { selectOwnDevices } from '../../devices/slice.js';
import { deleteAccount, refuseWhileEvidenceIsHeld } from '../services/leave.js';

/** The `risks` that the server named, without those that a device has since confirmed to be over. */
export function risksStillOpen(risks, devices) {
    return risks.filter(({ deviceId, engineCut }) => {
        const device = devices.find(({ id }) => id === deviceId);
        // One that was removed meanwhile has confirmed nothing.
        if (!device) return true;
        return engineCut ? mayEngineBeCut(device) : device.lock.pinCount > 0;
    });
}

const selectRefusal = (state) => wordsDuringSos(state, 'Your account cannot be deleted during an SOS. End it first.');

export default function DeleteAccountScreen({ sosUnderway }) {
    const dispatch = useDispatch();
    const devices = useSelector(selectOwnDevices);
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    const refusal = useSelector(selectRefusal);
    const [confirming, setConfirming] = useState(false);
    const [askingPin, setAskingPin] = useState(false);
    const [heldBack, setHeldBack] = useState(null);
    const risks = heldBack && risksStillOpen(heldBack.risks, devices);

    async function tryToDelete(pin, accepted) {
        const found = await dispatch(deleteAccount(pin, accepted));
        setAskingPin(false);
        if (found) setHeldBack({ pin, risks: found });
    }
    const finish = useWrite(() => tryToDelete(heldBack.pin, risks));

    function begin() {
        // This comes before the PIN is asked for, since a duress PIN that never left the phone would warn nobody.
        dispatch(refuseWhileEvidenceIsHeld);
        return hasPin ? setAskingPin(true) : tryToDelete();
    }

    const footer = sosUnderway ? (
        <Notice text={refusal} />
    ) : (
        <Button
            kind="caution"
            icon="trash-can-outline"
            title={risks?.length > 0 ? 'Delete anyway' : 'Delete account'}
            busy={finish.busy}
            onPress={heldBack ? finish.run : () => setConfirming(true)}
        />
    );

    return (
        <Screen title="Delete account" footer={footer}>
            {heldBack ? <DeletionRisks risks={risks} devices={devices} /> : <DeletionSummary devices={devices} />}
            <Dialog
                open={confirming}
                icon="trash-can-outline"
                title="Delete your account?"
                text="Your guest PINs and all your data are erased. Nobody can undo this."
                confirm="Delete"
                onConfirm={begin}
                onClose={() => setConfirming(false)}
            />
            <Sheet open={askingPin} title="Confirm that it is you" onClose={() => setAskingPin(false)}>
                <SafetyPinEntry prompt="Type your safety PIN to delete" submit={(pin) => tryToDelete(pin)} />
            </Sheet>
        </Screen>
    );
}
