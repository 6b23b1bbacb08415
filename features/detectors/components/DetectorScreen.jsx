import DetectorControls from './DetectorControls.jsx';
import Notice from '../../../components/Notice.jsx';
import Section from '../../../components/Section.jsx';
import { isBatteryLow } from '../../../functions/shared/devices.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { devicePath } from '../../../functions/shared/paths.js';
import ChannelToggles from '../../devices/components/ChannelToggles.jsx';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import { useDescribeDetector } from '../hooks/useDescribeDetector.js';

function adviceWithoutHeartbeat({ detector, lastSeenAt }) {
    if (detector.status === 'alarm') return 'This stays until the alarm itself says that it has stopped.';
    if (!lastSeenAt) return 'Give it its addresses, then press its test button. Device settings has new ones.';
    return 'Maigadi cannot tell when its power or the Wi-Fi fails. Press its test button every week.';
}

function adviceFor(device) {
    if (reportsAlarmsOnly(device)) return adviceWithoutHeartbeat(device);
    const { status } = device.detector;
    if (status === 'alarm') return device.online ? null : 'It went silent during the alarm. Treat the danger as real.';
    if (!device.online) return 'An alarm there will not reach your phone. Check its power and the Wi-Fi router.';
    if (status === 'fault') return 'It may not sense danger. Clean it and restart it. Replace it if the fault stays.';
    return isBatteryLow(device) ? 'Change the battery soon, or it may stop in the next power cut.' : null;
}

function DetectorPanel({ device }) {
    const describe = useDescribeDetector(device.id);
    return (
        <>
            <DeviceSummary device={device} describe={describe} />
            <Notice text={adviceFor(device)} />
            <DetectorControls device={device} />
            <Section title="Advanced settings">
                <ChannelToggles path={devicePath(device)} field="channels" value={device.channels} />
            </Section>
        </>
    );
}

export default function DetectorScreen() {
    return <DeviceScreen>{(device) => <DetectorPanel device={device} />}</DeviceScreen>;
}
