import { router } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import BeaconToggles from './BeaconToggles.jsx';
import DuressPinSection from './DuressPinSection.jsx';
import StartingOptions from './StartingOptions.jsx';
import Row from '../../../../components/rows/Row.jsx';
import RowGroup from '../../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../../components/rows/ToggleRow.jsx';
import PinGate from '../../../../components/safetyPin/PinGate.jsx';
import SafetyPinOffer from '../../../../components/safetyPin/SafetyPinOffer.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Section from '../../../../components/Section.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Loading from '../../../../components/states/Loading.jsx';
import { wordsDuringSos } from '../../../../services/discreetSos.js';
import { callOwner } from '../../../../services/server.js';
import { selectProfile } from '../../../../services/session.js';
import { selectDuringSos } from '../../slice.js';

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
                        : 'Only a PIN ends your SOS.'
                }
                value={allowed}
                onChange={setWanted}
            />
            <PinGate
                open={wanted !== null}
                title={wanted ? 'Allow fingerprint or face?' : 'End by PIN only?'}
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
            <SafetyPinOffer title="No safety PIN" />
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
