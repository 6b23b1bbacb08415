import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.jsx';
import Status from '../../../components/Status.jsx';
import { RADIUS, SPACE } from '../../../constants/metrics.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { selectLive } from '../../../services/connection.js';
import { selectDevices } from '../slice.js';

export default function ReportingPill() {
    // One with no heartbeat can be counted neither as reporting nor as silent.
    const devices = useSelector(selectDevices).filter((device) => !reportsAlarmsOnly(device) && !device.recorder);
    if (!useSelector(selectLive) || devices.length === 0) return null;
    const reporting = devices.filter((device) => device.online).length;
    return (
        <Card style={styles.pill}>
            <Status
                tone={reporting === devices.length ? 'live' : 'caution'}
                words={`${reporting} of ${devices.length} reporting`}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    pill: { alignSelf: 'flex-start', paddingVertical: SPACE.md, borderRadius: RADIUS.xl },
});
