import { useSelector } from 'react-redux';

import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import { isBehindBridge } from '../../../functions/shared/bridges.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { selectDevices } from '../../devices/slice.js';
import { deviceRoute, kindAndPlace } from '../../devices/utils/describe.js';
import { linksDown } from '../utils/bridgeStatus.js';

// A device counts as offline only two minutes after its link has failed, and must not look well until then.
const CUT_OFF = { tone: 'caution', words: 'The bridge cannot hear it' };

function DeviceRow({ device, bridge }) {
    const status = useDeviceStatus(device);
    const isCutOff = device.online && linksDown(bridge).includes(device.via.through);
    const { icon } = KIND_LOOKS[device.kind];
    return (
        <Row icon={icon} title={device.name} detail={kindAndPlace(device)} onPress={goTo(deviceRoute(device))}>
            <Status {...(isCutOff ? CUT_OFF : status)} />
        </Row>
    );
}

/** The devices in the app that a bridge reports for, newest first. */
export default function DevicesBehind({ bridge, title }) {
    const devices = useSelector(selectDevices).filter(isBehindBridge(bridge)).reverse();
    if (devices.length === 0) return null;
    return (
        <Section title={title}>
            <RowGroup>
                {devices.map((device) => (
                    <DeviceRow key={device.id} device={device} bridge={bridge} />
                ))}
            </RowGroup>
        </Section>
    );
}
