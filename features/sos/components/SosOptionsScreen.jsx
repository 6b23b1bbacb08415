import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import BeaconToggles from './BeaconToggles.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import DuressPinSection from '../../../components/safetyPin/DuressPinSection.jsx';
import PinGate from '../../../components/safetyPin/PinGate.jsx';
import SafetyPinOffer from '../../../components/safetyPin/SafetyPinOffer.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { usePhoneReading } from '../../../hooks/usePhoneReading.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { allowCapture, captureAccess } from '../../../services/capturePermissions.js';
import { wordsDuringSos } from '../../../services/discreetSos.js';
import { platform } from '../../../services/platform.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { optionsChosen, selectDuringSos, selectOptions } from '../slice.js';
import { EVIDENCE_KINDS } from '../utils/words.js';

const ADD_WIDGET_YOURSELF = 'Hold an empty part of your home screen, tap Widgets, and choose Maigadi.';

/** The permission is asked for now, so that no dialog gets in the way during the emergency. */
function EvidenceOption({ type, onProblem }) {
    const dispatch = useDispatch();
    const chosen = useSelector(selectOptions)[type];
    const [access, renewAccess] = usePhoneReading(useCallback(() => captureAccess(type), [type]));
    const { icon, title, detail, notAllowed } = EVIDENCE_KINDS[type];

    async function choose(wanted) {
        const on = wanted && (await allowCapture(type));
        await renewAccess();
        onProblem(on === wanted ? null : notAllowed);
        dispatch(optionsChosen({ [type]: on }));
    }
    const choosing = useWrite(choose, undefined, { local: true });

    return (
        <ToggleRow {...{ icon, title, detail }} value={chosen} onChange={choosing.run}>
            {chosen && access?.granted === false && <Status tone="caution" words={notAllowed} />}
        </ToggleRow>
    );
}

function HomeScreenOptions() {
    const { hasWidget, addWidget } = platform.homeScreen;
    const [advice, setAdvice] = useState(null);
    const adding = useWrite(async () => setAdvice((await addWidget()) ? null : ADD_WIDGET_YOURSELF), setAdvice, {
        local: true,
    });
    // Android can lose a shortcut's tap when it has closed the app to save memory. It never loses the widget's.
    const caveat = hasWidget ? ' If no countdown appears, tap SOS in the app.' : '';
    return (
        <Section title="Start from the home screen">
            <RowGroup>
                {hasWidget && (
                    <Row
                        icon="widgets-outline"
                        title="Add the SOS widget"
                        detail="One tap on it starts the countdown."
                        onPress={adding.run}
                    />
                )}
                <Row
                    icon="gesture-tap-hold"
                    title="Press and hold Maigadi’s icon"
                    detail={`Then choose “Start SOS”.${caveat}`}
                />
            </RowGroup>
            <Notice tone="accent" text={advice} />
        </Section>
    );
}

/** How an SOS starts on this phone. These choices stay on the phone, so they can be changed offline. */
function StartingOptions() {
    const dispatch = useDispatch();
    const { discreet } = useSelector(selectOptions);
    const [problem, setProblem] = useState(null);
    const settings = useWrite(openSettings, undefined, { local: true });
    return (
        <>
            <Section title="When an SOS starts">
                <Notice text={problem}>
                    <Button kind="caution" size="small" title="Open settings" onPress={settings.run} />
                </Notice>
                <RowGroup>
                    <EvidenceOption type="audio" onProblem={setProblem} />
                    <EvidenceOption type="photo" onProblem={setProblem} />
                    <ToggleRow
                        icon="eye-off-outline"
                        title="Discreet mode"
                        detail="It hides your SOS after the countdown. Tap SOS again to see or end it."
                        value={discreet}
                        onChange={(wanted) => dispatch(optionsChosen({ discreet: wanted }))}
                    />
                </RowGroup>
                <Text variant="small" ink="inkSoft">
                    In case you are hiding, a discreet SOS silences Maigadi on this phone for up to two hours. Gas,
                    smoke and carbon monoxide alarms still ring.
                </Text>
            </Section>
            <HomeScreenOptions />
        </>
    );
}

function BiometricToggle({ allowed }) {
    // The profile changes while the sheet is open, which must not turn its question round.
    const [wanted, setWanted] = useState(null);
    return (
        <>
            <ToggleRow
                icon="fingerprint"
                title="Fingerprint or face"
                detail={
                    allowed
                        ? 'It is faster than a PIN, but someone could force you to use it.'
                        : 'Only your PIN can end an SOS.'
                }
                value={allowed}
                onChange={setWanted}
            />
            <PinGate
                open={wanted !== null}
                title={wanted ? 'Allow fingerprint or face?' : 'End an SOS only with your PIN?'}
                text="Someone can force your finger onto the phone, and your contacts would not know."
                onConfirm={(pin) => callOwner('account.setEndsByPinOnly', { pin, endsByPinOnly: !wanted })}
                onClose={() => setWanted(null)}
            />
        </>
    );
}

function Options({ profile }) {
    return (
        <>
            <StartingOptions />
            <SafetyPinOffer title="You have no safety PIN" />
            {profile.hasSafetyPin && (
                <>
                    <Section title="Ending an SOS">
                        <RowGroup>
                            <BiometricToggle allowed={!profile.endsByPinOnly} />
                        </RowGroup>
                    </Section>
                    <DuressPinSection />
                </>
            )}
            <BeaconToggles>
                <Row icon="plus" title="Add a tracker" onPress={() => router.navigate('/add-device')} />
            </BeaconToggles>
        </>
    );
}

/** It is locked during an SOS, so that whoever has the phone reads nothing of a duress PIN just before asking for the PIN. */
export default function SosOptionsScreen() {
    const profile = useSelector(selectProfile);
    const duringSos = useSelector(selectDuringSos);
    const reason = useSelector((state) => wordsDuringSos(state, 'They cannot be changed during an SOS. End it first.'));
    const options = profile ? <Options profile={profile} /> : <Loading what="your options" />;
    return (
        <Screen title="SOS options">
            {duringSos ? (
                <EmptyState icon="lock-outline" tone="neutral" title="These options are locked" text={reason} />
            ) : (
                options
            )}
        </Screen>
    );
}
