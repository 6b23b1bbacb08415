import { Redirect } from 'expo-router';
import { memo } from 'react';

import DevicesBehind from './DevicesBehind.jsx';
import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useMay } from '../../../hooks/useMay.js';
import { goTo } from '../../../services/navigation.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { BRIDGE_ADVICE, deviceRoute } from '../../devices/utils/describe.js';
import { bridgeStatus, linkAdvice, linksDown } from '../utils/bridgeStatus.js';

export const BridgeTile = memo(function BridgeTile({ device }) {
    return <DeviceTile device={device} describe={bridgeStatus} />;
});

export function AddItsDevices({ bridge, kind }) {
    const { length } = bridge.bridge.found;
    const title = ['Add a device to it', 'Add the device it found'][length] ?? `Add the ${length} devices it found`;
    return <Button kind={kind} icon="plus" title={title} onPress={goTo(`/through-bridge?id=${bridge.id}`)} />;
}

function BridgePanel({ device }) {
    const may = useMay(device);
    return (
        <>
            <DeviceSummary device={device} describe={bridgeStatus} />
            {!device.online && <Notice text={BRIDGE_ADVICE} />}
            {linksDown(device).length > 0 && <Notice text={linkAdvice(device)} />}
            {may('manage') && <AddItsDevices bridge={device} kind={device.online ? 'main' : 'plain'} />}
            <DevicesBehind bridge={device} title="Devices that use this bridge" />
            <Notice
                tone="neutral"
                icon="power-plug-battery-outline"
                text="Keep the bridge on an inverter or a small UPS. While it has power, it sounds its sirens for smoke, gas or a break-in. With no internet, it does so only for the detectors, sensors and locks that use this bridge. It cannot unlock a door."
            />
        </>
    );
}

export default function BridgeScreen() {
    return (
        <DeviceScreen>
            {(device) => (device.bridge ? <BridgePanel device={device} /> : <Redirect href={deviceRoute(device)} />)}
        </DeviceScreen>
    );
}
