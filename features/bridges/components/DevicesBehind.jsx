import { useSelector } from 'react-redux';

import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import { isBehind } from '../../../functions/shared/bridges.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { selectDevices } from '../../devices/slice.js';
import { deviceRoute, kindAndPlace } from '../../devices/utils/describe.js';

function DeviceRow({ device }) {
    const { icon } = KIND_LOOKS[device.kind];
    return (
        <Row icon={icon} title={device.name} detail={kindAndPlace(device)} onPress={goTo(deviceRoute(device))}>
            <Status {...useDeviceStatus(device)} />
        </Row>
    );
}

/** The devices in the app that a bridge reports for, newest first. */
export default function DevicesBehind({ bridge, title }) {
    const devices = useSelector(selectDevices).filter(isBehind(bridge)).reverse();
    if (devices.length === 0) return null;
    return (
        <Section title={title}>
            <RowGroup>
                {devices.map((device) => (
                    <DeviceRow key={device.id} device={device} />
                ))}
            </RowGroup>
        </Section>
    );
}
