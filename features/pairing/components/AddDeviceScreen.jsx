import { useState } from 'react';
import { useSelector } from 'react-redux';

import KindChooser from './KindChooser.jsx';
import LabelScanner from './LabelScanner.jsx';
import OwnDeviceLinks from './OwnDeviceLinks.jsx';
import PairingSteps from './PairingSteps.jsx';
import Button from '../../../components/Button.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import DetailsFields from '../../devices/components/DetailsFields.jsx';
import FirstDeviceStep, { selectOwesFirstPin } from '../../devices/components/FirstDeviceStep.jsx';
import HomeForNewDevice from '../../homes/components/HomeForNewDevice.jsx';
import { usePairing } from '../hooks/usePairing.js';

function OneDevice({ onAnother, children }) {
    const pairing = usePairing();
    const { kind, scanner, label } = pairing;
    const owesPin = useSelector(selectOwesFirstPin);

    const done = (device) => (
        <>
            {children?.(device)}
            <Button kind="plain" icon="plus" title="Add another device" onPress={onAnother} />
        </>
    );

    if (pairing.progress?.outcome && owesPin) return <FirstDeviceStep />;
    if (kind) {
        const { label: subtitle } = DEVICE_KINDS[pairing.progress?.outcome?.kind ?? kind];
        return (
            <PairingSteps title="Add device" subtitle={subtitle} pairing={pairing} done={done}>
                <Section title="Name and place">
                    <DetailsFields form={pairing.form} kind={kind} />
                    <HomeForNewDevice />
                </Section>
                {!label && <OwnDeviceLinks kind={kind} />}
            </PairingSteps>
        );
    }
    if (scanner.isOpen) return <LabelScanner scanner={scanner} />;
    return (
        <Screen title="Add device" subtitle="What are you adding?">
            {label ? (
                <Notice
                    tone="safe"
                    title="The code was read"
                    text="Its label does not say what it is, so choose below."
                />
            ) : (
                <Button icon="qrcode-scan" title="Scan the label" onPress={scanner.open} />
            )}
            <Section title={label ? 'Choose its type' : 'Or choose its type'}>
                <KindChooser onChoose={pairing.chooseKind} />
            </Section>
            <OwnDeviceLinks />
            <LeaveDialog title="Leave without adding it?" {...pairing.leaveDialog} />
        </Screen>
    );
}

/** `children(device)` draws whatever other features have to say about a device that was just added. */
export default function AddDeviceScreen({ children }) {
    const [count, setCount] = useState(0);
    return (
        <OneDevice key={count} onAnother={() => setCount(count + 1)}>
            {children}
        </OneDevice>
    );
}
