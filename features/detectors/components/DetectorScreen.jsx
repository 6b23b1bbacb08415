import DetectorControls from './DetectorControls.jsx';
import NeighbourChoice from './NeighbourChoice.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { devicePath } from '../../../functions/shared/paths.js';
import ChannelToggles from '../../devices/components/ChannelToggles.jsx';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import { useDescribeDetector } from '../hooks/useDescribeDetector.js';
import { adviceFor } from '../utils/detectorStatus.js';

function DetectorPanel({ device, contacts }) {
    const describe = useDescribeDetector(device.id);
    return (
        <>
            <DeviceSummary device={device} describe={describe} />
            <Notice text={adviceFor(device)} />
            <DetectorControls device={device} />
            <NeighbourChoice device={device} contacts={contacts} />
            <Section title="Advanced settings">
                <ChannelToggles path={devicePath(device)} field="channels" value={device.channels} device={device} />
            </Section>
        </>
    );
}

export default function DetectorScreen({ contacts }) {
    return <DeviceScreen>{(device) => <DetectorPanel device={device} contacts={contacts} />}</DeviceScreen>;
}
