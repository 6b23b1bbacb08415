import { useSelector } from 'react-redux';

import DetectorControls from './DetectorControls.jsx';
import { useDescribeDetector } from './DetectorTile.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { goTo } from '../../../services/navigation.js';
import ChannelToggles from '../../devices/components/ChannelToggles.jsx';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import { WhoIsTold } from '../../homes/components/DeviceSharing.jsx';
import MarkChecked from '../../incidents/components/MarkChecked.jsx';
import { selectIncidents } from '../../incidents/slice.js';
import { incidentRoute, standingAlarm } from '../../incidents/utils/alarms.js';
import { adviceFor } from '../utils/detectorStatus.js';

function DetectorPanel({ device }) {
    const describe = useDescribeDetector(device.id);
    const alarm = standingAlarm(device);
    const incident = useSelector((state) => selectIncidents(state).find(({ deviceId }) => deviceId === device.id));
    return (
        <>
            <DeviceSummary device={device} describe={describe} />
            <Notice text={adviceFor(device)} />
            {alarm && <MarkChecked alarm={alarm} />}
            {incident && (
                <RowGroup>
                    <Row
                        icon="history"
                        title={alarm ? 'This alarm' : 'The last alarm'}
                        detail="What happened, and who was told"
                        onPress={goTo(incidentRoute(incident.id))}
                    />
                </RowGroup>
            )}
            <DetectorControls device={device} />
            <WhoIsTold device={device} />
            <Section title="Advanced settings">
                <ChannelToggles device={device} />
            </Section>
        </>
    );
}

export default function DetectorScreen() {
    return <DeviceScreen>{(device) => <DetectorPanel device={device} />}</DeviceScreen>;
}
