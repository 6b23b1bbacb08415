import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import DevicesBehind from './DevicesBehind.jsx';
import FoundDevices from './FoundDevices.jsx';
import MoveCamera from './MoveCamera.jsx';
import WaysToFind from './WaysToFind.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevicesUpdatedAt, selectOwnDevices } from '../../devices/slice.js';

const { icon: BRIDGE_ICON } = KIND_LOOKS.bridge;

const FIRST_STEPS = [
    'Get a small computer, such as a Raspberry Pi. Zigbee devices also need a Zigbee USB stick.',
    'Ask an installer to put the Maigadi bridge program on it, and to plug it into your router.',
    'The installer gives you a pairing code. Enter it here, and then add your devices.',
];

function NoBridge() {
    return (
        <>
            <EmptyState
                icon={BRIDGE_ICON}
                title="You need a bridge first"
                text="Cameras, locks, sensors and sirens from other makers cannot reach Maigadi by themselves. A bridge is a small computer in your home that connects them all."
            />
            <Card>
                <NumberedSteps steps={FIRST_STEPS} />
            </Card>
        </>
    );
}

function BridgeChoice({ bridges, onChoose }) {
    return (
        <Section title="Which bridge is the device near?">
            <RowGroup>
                {bridges.map(({ id, name, place }) => (
                    <Row key={id} icon={BRIDGE_ICON} title={name} detail={place} onPress={() => onChoose(id)} />
                ))}
            </RowGroup>
        </Section>
    );
}

function ThroughBridge({ bridge, moving, onlyCameras }) {
    return (
        <>
            {!bridge.online && (
                <Notice
                    title={`${bridge.name} is offline`}
                    text="It cannot look for devices now, and one that you add will not work until it is back. Check its power, its cable and the router."
                />
            )}
            {moving ? <MoveCamera bridge={bridge} camera={moving} /> : <FoundDevices bridge={bridge} />}
            {bridge.online && <WaysToFind bridge={bridge} moving={moving} onlyCameras={onlyCameras} />}
            <DevicesBehind bridge={bridge} title="Already added" />
        </>
    );
}

/**
 * Adds what a bridge can reach. The route's `id` may name the bridge, its `kind` may be "camera", and its `cameraId` may
 * name an older camera that is moving to a bridge.
 */
export default function AddThroughBridgeScreen() {
    const { id, kind, cameraId } = useLocalSearchParams();
    const [chosenId, choose] = useState(id);
    const isLoaded = Boolean(useSelector(selectDevicesUpdatedAt));
    const devices = useSelector(selectOwnDevices);
    const moving = devices.find((device) => device.id === cameraId && device.recorder);
    const bridges = devices.filter((device) => device.kind === 'bridge');
    const bridge = bridges.length === 1 ? bridges[0] : bridges.find((one) => one.id === chosenId);

    function body() {
        if (bridge) return <ThroughBridge bridge={bridge} moving={moving} onlyCameras={kind === 'camera'} />;
        if (bridges.length > 0) return <BridgeChoice bridges={bridges} onChoose={choose} />;
        return isLoaded ? <NoBridge /> : <Loading what="your devices" />;
    }

    function footer() {
        if (bridge) return <Button kind="plain" title="Done" onPress={() => router.dismissTo('/')} />;
        if (bridges.length > 0 || !isLoaded) return null;
        return <Button title="I have its pairing code" onPress={() => router.replace('/add-device?kind=bridge')} />;
    }
    return (
        <Screen
            title={moving ? 'Move to a bridge' : 'Add device'}
            subtitle={`Through ${bridge?.name ?? 'a bridge'}`}
            footer={footer()}
        >
            {body()}
        </Screen>
    );
}
