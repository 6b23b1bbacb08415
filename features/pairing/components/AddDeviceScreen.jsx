import { useState } from 'react';

import KindChooser from './KindChooser.jsx';
import OwnDeviceLinks from './OwnDeviceLinks.jsx';
import PairingSteps from './PairingSteps.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import { claimSchema, DEVICE_KINDS } from '../../../functions/shared/devices.js';
import DetailsFields from '../../devices/components/DetailsFields.jsx';
import FirstDeviceStep from '../../devices/components/FirstDeviceStep.jsx';
import { usePairing } from '../hooks/usePairing.js';
import { usePairingBack } from '../hooks/usePairingBack.js';
import { useSetUpTarget } from '../hooks/useSetUpTarget.js';
import { wifiClaimSchema } from '../utils/schemas.js';

export default function AddDeviceScreen() {
    const [kind, setKind] = useState(null);
    const setUp = useSetUpTarget(kind);
    const pairing = usePairing({ schema: setUp.target ? wifiClaimSchema : claimSchema, target: setUp.target });
    const leave = usePairingBack({ pairing, setUp, toStart: kind && (() => setKind(null)) });

    if (kind) {
        return (
            <PairingSteps
                title="Add device"
                subtitle={DEVICE_KINDS[kind].label}
                setUp={setUp}
                pairing={pairing}
                doneWords="was added"
                lastStep={<FirstDeviceStep />}
            >
                <Section title="In the app">
                    <DetailsFields form={pairing.form} kind={kind} />
                </Section>
                <OwnDeviceLinks kind={kind} />
            </PairingSteps>
        );
    }
    return (
        <Screen title="Add device" subtitle="What are you adding?">
            <KindChooser onChoose={setKind} />
            <OwnDeviceLinks />
            <LeaveDialog title="Leave without adding it?" {...leave} />
        </Screen>
    );
}
