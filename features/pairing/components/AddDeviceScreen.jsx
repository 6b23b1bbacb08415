import { useState } from 'react';

import KindChooser from './KindChooser.jsx';
import OwnDeviceLinks from './OwnDeviceLinks.jsx';
import PairingSteps from './PairingSteps.jsx';
import LeaveDialog from '../../../components/LeaveDialog.jsx';
import Screen from '../../../components/Screen.jsx';
import Section from '../../../components/Section.jsx';
import { claimSchema, DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { useStepBack } from '../../../hooks/useStepBack.js';
import DetailsFields from '../../devices/components/DetailsFields.jsx';
import FirstDeviceStep from '../../devices/components/FirstDeviceStep.jsx';
import { usePairing } from '../hooks/usePairing.js';
import { useSetUpTarget } from '../hooks/useSetUpTarget.js';
import { wifiClaimSchema } from '../utils/schemas.js';

export default function AddDeviceScreen() {
    const [kind, setKind] = useState(null);
    const [leaving, setLeaving] = useState(null);
    const setUp = useSetUpTarget(kind);
    const pairing = usePairing({ schema: setUp.target ? wifiClaimSchema : claimSchema, target: setUp.target });
    const { form, progress } = pairing;
    const { isDirty } = form.formState;

    const stepBack =
        (progress && pairing.cancel) ||
        setUp.forgetLock ||
        (kind && (() => setKind(null))) ||
        (isDirty && ((leave) => setLeaving({ leave })));
    useStepBack(progress?.step !== 'done' && stepBack);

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
                    <DetailsFields form={form} kind={kind} />
                </Section>
                <OwnDeviceLinks kind={kind} />
            </PairingSteps>
        );
    }
    return (
        <Screen title="Add device" subtitle="What are you adding?">
            <KindChooser onChoose={setKind} />
            <OwnDeviceLinks />
            <LeaveDialog title="Leave without adding it?" leaving={leaving} onClose={() => setLeaving(null)} />
        </Screen>
    );
}
