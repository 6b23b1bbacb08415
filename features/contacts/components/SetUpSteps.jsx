import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import SafetyPinEntry, { NewPinEntry } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { ownNameSchema } from '../../../functions/shared/account.js';
import { userPath } from '../../../functions/shared/paths.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { savePreference } from '../../../services/liveData.js';
import { saveSafetyPin, verifySafetyPin } from '../../../services/safetyPin.js';
import { selectProfile, selectUid } from '../../../services/session.js';

export function PinStep({ need, onDone }) {
    const profile = useSelector(selectProfile);
    // The profile changes while a new PIN is being saved, which must not swap the form.
    const [hadPin] = useState(profile?.hasSafetyPin);
    const finish = () => need.renew().then(onDone);
    return hadPin ? (
        <>
            <Text ink="inkSoft">Enter your PIN once on this phone, so that it can end an SOS with no data.</Text>
            <SafetyPinEntry submit={(pin) => verifySafetyPin(profile, pin).then(finish)} />
        </>
    ) : (
        <>
            <Text ink="inkSoft">You will need it to end an SOS, so nobody who takes your phone can end one.</Text>
            <NewPinEntry save={(pin) => saveSafetyPin(pin).then(finish)} />
        </>
    );
}

export function NameStep({ onDone }) {
    const uid = useSelector(selectUid);
    const form = useSchemaForm({
        schema: ownNameSchema,
        defaultValues: { displayName: '' },
        save: (fields) => savePreference(userPath(uid), fields).then(onDone),
    });
    return (
        <>
            <Text ink="inkSoft">
                Your SOS text comes from Maigadi, so your contacts need your name to know that it is you.
            </Text>
            <Field
                form={form}
                name="displayName"
                label="Your name"
                hint="Start with your first name."
                autoFocus
                autoCapitalize="words"
                autoComplete="name"
            />
            <Notice text={form.problem} />
            <Button title="Save" busy={form.busy} onPress={form.submit} />
        </>
    );
}

function PermissionStep({ need, onDone, why, promise, ask }) {
    const [problem, setProblem] = useState(null);
    const asking = useWrite(() => need.mend().then(onDone), setProblem, { local: true });
    return (
        <>
            <Text ink="inkSoft">{why}</Text>
            <Notice tone="accent" icon="shield-lock-outline" text={promise} />
            <Notice text={problem} />
            <Button title={ask} busy={asking.busy} onPress={asking.run} />
        </>
    );
}

export function LocationStep(step) {
    return (
        <PermissionStep
            {...step}
            why="Choose “Always” or “Allow all the time”, so that an SOS shares your location even when Maigadi is closed."
            promise="Your location is read only during an SOS. It is never used for ads or to track you in secret."
            ask={step.need.remedy}
        />
    );
}

export function EvidenceStep(step) {
    return (
        <PermissionStep
            {...step}
            why="An SOS can take photos and record audio, and upload them in case the phone is taken. Allow this now, so that you are not asked in an emergency."
            promise="Both stay off until you switch them on, in SOS options or during an SOS. Your contacts never see them."
            ask="Allow camera and microphone"
        />
    );
}
